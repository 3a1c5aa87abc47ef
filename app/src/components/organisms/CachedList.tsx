import type {Collection} from '@guiche/core/records/collections';
import type {ReactElement} from 'react';
import {List, type Props as ListProps} from '../molecules/List';
import {SyncBanner} from './SyncBanner';
import {useCachedList} from './use-cached-list';

export interface Props<Item> extends Omit<
  ListProps<Item>,
  'loading' | 'error' | 'onRetry'
> {
  collection: Collection;
  municipalityId?: string;
}

/** A list of items made from a cached collection, whose states it shows. */
export function CachedList<Item>({
  collection,
  municipalityId,
  header,
  empty,
  ...list
}: Props<Item>): ReactElement {
  const {error, unavailable, ...state} = useCachedList(
    collection,
    municipalityId,
  );
  const failed = error !== null && list.items.length === 0;
  return (
    <List
      {...state}
      {...list}
      error={failed ? error : null}
      empty={unavailable ?? empty}
      header={
        <>
          {!failed && <SyncBanner municipalityId={municipalityId} />}
          {!unavailable && header}
        </>
      }
    />
  );
}
