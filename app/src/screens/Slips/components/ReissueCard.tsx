import type {Slip} from '@guiche/core/api/records';
import {formatCents} from '@guiche/core/money/cents';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@/components/atoms/Card';
import {Stack} from '@/components/atoms/Stack';
import {Text} from '@/components/atoms/Text';
import {Fact} from '@/components/molecules/Fact';
import {Segmented} from '@/components/molecules/Segmented';
import {PayButton} from '@/screens/Debts/components/PayButton';
import type {Reissue} from '../use-reissue';
import {CityContacts} from './CityContacts';
import {PaidAlready} from './PaidAlready';

interface Props {
  slip: Slip;
  reissue: Reissue;
}

/** A barcode payment takes days to show, so this asks before charging again. */
export function ReissueCard({slip, reissue}: Props): ReactElement {
  const {t} = useTranslation('slips');
  const [answer, setAnswer] = useState<'yes' | 'no' | ''>('');
  const {choice, amountCents} = reissue;
  const {municipalityId} = slip;
  const options = (['yes', 'no'] as const).map(value => ({
    value,
    label: t(`reissue.${value}`),
  }));

  return (
    <Card>
      <Stack gap="xs">
        <Text variant="subheading" heading={2}>
          {t('reissue.question')}
        </Text>
        <Text variant="small" tone="secondary">
          {t('reissue.why')}
        </Text>
      </Stack>
      <Segmented<typeof answer>
        label={t('reissue.question')}
        options={options}
        value={answer}
        onChange={setAnswer}
      />
      {answer === 'yes' && (
        <>
          <PaidAlready tone="warning" municipalityId={municipalityId} />
          <Text variant="small">{t('reissue.wait')}</Text>
          <CityContacts municipalityId={municipalityId} />
        </>
      )}
      {answer === 'no' && (
        <>
          <Fact
            strong
            label={t('reissue.amount')}
            value={formatCents(amountCents)}
          />
          {amountCents !== slip.amountCents && (
            <Text variant="small" tone="secondary">
              {t(causeOf(slip, reissue))}
            </Text>
          )}
          <PayButton
            {...choice}
            label={t('reissue.action')}
            liveLabel={t('reissue.current')}
          />
        </>
      )}
    </Card>
  );
}

function causeOf(
  slip: Slip,
  {choice}: Reissue,
): `reissue.${'fewer' | 'offerEnded' | 'updated'}` {
  if (choice.debtIds.length < slip.debtIds.length) return 'reissue.fewer';
  return slip.offerId && !choice.offerId
    ? 'reissue.offerEnded'
    : 'reissue.updated';
}
