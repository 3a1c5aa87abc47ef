import type {Relationship} from '@guiche/core/api/records';
import {compareNames} from '@guiche/core/municipalities/order';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '@/components/molecules/Screen';
import {RecordList} from '@/components/organisms/RecordList';
import {RelationshipCard} from './components/RelationshipCard';

const KINDS = ['property', 'business', 'purchase_order'];

const byKindAndLabel = (relationships: Relationship[]): Relationship[] =>
  [...relationships].sort(
    (a, b) =>
      KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind) ||
      compareNames({name: a.label}, {name: b.label}),
  );

export function RelationshipList({
  municipalityId,
}: {
  municipalityId?: string;
}): ReactElement {
  const {t} = useTranslation('relationships');
  return (
    <RecordList
      collection="relationships"
      municipalityId={municipalityId}
      select={byKindAndLabel}
      empty={{icon: 'home-work', title: t('none'), message: t('noneHint')}}
      renderItem={item => (
        <RelationshipCard relationship={item} namesCity={!municipalityId} />
      )}
    />
  );
}

export function RelationshipsScreen(): ReactElement {
  const {t} = useTranslation('relationships');
  return (
    <Screen title={t('title')} scroll={false}>
      <RelationshipList />
    </Screen>
  );
}
