import type {Offer} from '@guiche/core/api/records';
import {formatCents} from '@guiche/core/money/cents';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Amount} from '@/components/atoms/Amount';
import {Badge} from '@/components/atoms/Badge';
import {Stack} from '@/components/atoms/Stack';
import {Text} from '@/components/atoms/Text';
import {useCityLabel} from '@/components/organisms/use-city-label';
import {useAppSelector} from '@/hooks/store';
import {dotted, formatDay} from '@/i18n/format';
import {selectRecord} from '@/store/records/selectors';
import {PayButton} from './PayButton';

interface Props {
  offer: Offer;
  /** It stands beside one of its own instalments, which names the place. */
  alternative: boolean;
}

export function OfferPanel({offer, alternative}: Props): ReactElement {
  const {t} = useTranslation('debts');
  const city = useCityLabel(offer.municipalityId);
  const relationship = useAppSelector(state =>
    selectRecord(state, 'relationships', offer.relationshipId),
  );
  return (
    <Stack>
      <Stack accessible gap="xs">
        <Text variant="strong">
          {alternative ? t('offer.instead') : offer.description}
        </Text>
        {!alternative && (
          <Text variant="small" tone="secondary">
            {dotted(relationship?.label, city)}
          </Text>
        )}
        <Stack row wrap gap="sm" justify="space-between">
          <Amount variant="heading" cents={offer.amountCents} />
          <Badge
            tone="paid"
            label={t('offer.saving', {amount: formatCents(offer.savingCents)})}
          />
        </Stack>
        <Text variant="small" tone="secondary">
          {t('offer.terms', {
            count: offer.debtIds.length,
            day: formatDay(offer.validUntil),
          })}
        </Text>
      </Stack>
      <PayButton
        variant="secondary"
        label={t('offer.pay')}
        liveLabel={t('offer.view')}
        debtIds={offer.debtIds}
        offerId={offer.id}
      />
    </Stack>
  );
}
