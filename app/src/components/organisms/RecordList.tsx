import type {CitizenRecord} from '@guiche/core/api/records';
import type {Collection} from '@guiche/core/records/collections';
import {type ReactElement, useMemo} from 'react';
import {useAppSelector} from '@/hooks/store';
import {selectRecords} from '@/store/records/selectors';
import {CachedList, type Props as CachedListProps} from './CachedList';

interface Props<C extends Collection> extends Omit<
  CachedListProps<CitizenRecord<C>>,
  'items'
> {
  collection: C;
  /** Filters or orders the records. It must not change its argument. */
  select?: (records: CitizenRecord<C>[]) => CitizenRecord<C>[];
}

export function RecordList<C extends Collection>({
  select,
  ...list
}: Props<C>): ReactElement {
  const records = useAppSelector(state =>
    selectRecords(state, list.collection, list.municipalityId),
  );
  const items = useMemo(() => select?.(records) ?? records, [select, records]);
  return <CachedList {...list} items={items} />;
}
