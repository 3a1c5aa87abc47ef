import type {Relationship} from '@guiche/core/api/records';
import {formatTaxId, isCompany} from '@guiche/core/documents/tax-id';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '@/components/atoms/Badge';
import {RowCard} from '@/components/molecules/RowCard';
import {useCityLabel} from '@/components/organisms/use-city-label';
import {dotted, spoken} from '@/i18n/format';
import {useStanding} from '../use-standing';

const ICONS = {
  property: 'home',
  business: 'storefront',
  purchase_order: 'shopping-cart',
} as const;

interface Props {
  relationship: Relationship;
  /** In a list that spans cities. */
  namesCity?: boolean;
}

export function RelationshipCard({
  relationship,
  namesCity,
}: Props): ReactElement {
  const {t} = useTranslation('relationships');
  const navigation = useNavigation();
  const {id, kind, label, registration, taxpayer} = relationship;
  const city = useCityLabel(relationship.municipalityId);
  const standing = useStanding(relationship);
  const subtitle = dotted(t(`kind.${kind}`), registration, namesCity && city);
  const detail = isCompany(taxpayer.document)
    ? dotted(
        taxpayer.name !== label && taxpayer.name,
        `${t('cnpj')} ${formatTaxId(taxpayer.document)}`,
      )
    : undefined;
  return (
    <RowCard
      icon={ICONS[kind]}
      title={label}
      subtitle={subtitle}
      detail={detail}
      label={spoken(label, subtitle, detail, standing.label)}
      onPress={() => navigation.navigate('Relationship', {relationshipId: id})}>
      <Badge tone={standing.tone} label={standing.label} />
    </RowCard>
  );
}
