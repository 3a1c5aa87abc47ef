import type {Slip} from '@guiche/core/api/records';
import {formatCents} from '@guiche/core/money/cents';
import type {PaymentReview} from '@guiche/core/records/taxes';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@/components/atoms/Card';
import {Banner} from '@/components/molecules/Banner';
import {useAppSelector} from '@/hooks/store';
import {formatInstant} from '@/i18n/format';
import {selectProfile} from '../selectors';
import {CityContacts} from './CityContacts';
import {PaidSlip} from './PaidSlip';
import {SlipSummary} from './SlipSummary';

interface Props {
  slip: Slip;
  review: PaymentReview;
}

export function ReviewedSlip({slip, review}: Props): ReactElement {
  const {t} = useTranslation('slips');
  const city = useAppSelector(state =>
    selectProfile(state, slip.municipalityId),
  );
  const paid = slip.state === 'paid';
  const what = t(`review.${review.reason}`, {
    amount: formatCents(review.amountCents),
    when: formatInstant(review.paidAt, city?.timeZone),
  });
  return (
    <>
      <Card gap="lg">
        {!paid && <SlipSummary slip={slip} />}
        <Banner
          tone="warning"
          title={t('review.title')}
          message={`${what} ${t('review.advice')}`}
        />
        <CityContacts municipalityId={slip.municipalityId} />
      </Card>
      {paid && <PaidSlip slip={slip} />}
    </>
  );
}
