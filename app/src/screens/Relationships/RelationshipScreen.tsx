import type {Relationship} from '@guiche/core/api/records';
import {formatTaxId, isCompany} from '@guiche/core/documents/tax-id';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '@/components/atoms/Badge';
import {Card} from '@/components/atoms/Card';
import {Divider} from '@/components/atoms/Divider';
import {Text} from '@/components/atoms/Text';
import {Fact} from '@/components/molecules/Fact';
import {Screen} from '@/components/molecules/Screen';
import {MissingRecord} from '@/components/organisms/MissingRecord';
import {useCityLabel} from '@/components/organisms/use-city-label';
import {useAppSelector} from '@/hooks/store';
import type {ScreenProps} from '@/navigation/types';
import {DebtBrowser} from '@/screens/Debts/components/DebtBrowser';
import {selectRecord} from '@/store/records/selectors';
import {useStanding} from './use-standing';

function About({relationship}: {relationship: Relationship}): ReactElement {
  const {t} = useTranslation('relationships');
  const city = useCityLabel(relationship.municipalityId);
  const standing = useStanding(relationship);
  const {name, document} = relationship.taxpayer;
  return (
    <Card>
      <Text variant="heading" heading={2}>
        {relationship.label}
      </Text>
      <Badge {...standing} />
      <Divider />
      <Fact label={t('registration')} value={relationship.registration} />
      <Fact label={t('city')} value={city} />
      <Fact label={t('taxpayer')} value={name} />
      {isCompany(document) && (
        <Fact label={t('cnpj')} value={formatTaxId(document)} />
      )}
    </Card>
  );
}

export function RelationshipScreen({
  route,
}: ScreenProps<'Relationship'>): ReactElement {
  const {t} = useTranslation('relationships');
  const {relationshipId} = route.params;
  const filter = useMemo(() => ({relationshipId}), [relationshipId]);
  const relationship = useAppSelector(state =>
    selectRecord(state, 'relationships', relationshipId),
  );
  if (!relationship) {
    return <MissingRecord title={t('title')} collection="relationships" />;
  }
  return (
    <Screen title={t(`kind.${relationship.kind}`)} scroll={false}>
      <DebtBrowser
        key={relationshipId}
        municipalityId={relationship.municipalityId}
        filter={filter}
        header={<About relationship={relationship} />}
      />
    </Screen>
  );
}
