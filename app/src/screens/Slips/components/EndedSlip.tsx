import type {Slip} from '@guiche/core/api/records';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@/components/atoms/Card';
import {Text} from '@/components/atoms/Text';
import {Banner} from '@/components/molecules/Banner';
import {problemText} from '@/i18n/messages';
import {useReissue} from '../use-reissue';
import type {SlipCheck} from '../use-slip-check';
import {CheckStatus} from './CheckStatus';
import {CityContacts} from './CityContacts';
import {ReissueCard} from './ReissueCard';
import {SlipSummary} from './SlipSummary';

export function EndedSlip({
  slip,
  check,
}: {
  slip: Slip;
  check: SlipCheck;
}): ReactElement {
  const {t} = useTranslation('slips');
  const reissue = useReissue(slip);
  const owed = reissue.choice.debtIds.length > 0;
  return (
    <>
      <Card>
        <SlipSummary slip={slip} />
        <Text variant="small">{t(`ended.${slip.retiredBy ?? 'due'}`)}</Text>
        <CheckStatus check={check} municipalityId={slip.municipalityId} />
      </Card>
      {!owed && <Banner message={t('ended.nothingOwed')} />}
      {owed && !reissue.underReview && (
        <ReissueCard slip={slip} reissue={reissue} />
      )}
      {reissue.underReview && (
        <Card gap="lg">
          <Banner
            tone="warning"
            message={problemText({code: 'payment_under_review'})}
          />
          <CityContacts municipalityId={slip.municipalityId} />
        </Card>
      )}
    </>
  );
}
