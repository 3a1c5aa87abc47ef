import type {Link} from '@guiche/core/api/municipalities';
import {COLLECTIONS, type Collection} from '@guiche/core/records/collections';
import {selectLinks} from '../account/selectors';
import {selectShelf} from '../records/selectors';
import {shelfKey} from '../records/slice';
import type {RootState} from '../types';

export interface Outdated {
  key: string;
  link: Link;
  collection: Collection;
}

const IN_ORDER_OF_NEED = [
  ...new Set<Collection>(['debts', 'slips', ...COLLECTIONS]),
];

/** The shelves that differ from the server's, debts first. */
export function outdatedShelves(state: RootState): Outdated[] {
  return IN_ORDER_OF_NEED.flatMap(collection =>
    selectLinks(state)
      .filter(({municipalityId, versions}) => {
        const shelf = selectShelf(state, collection, municipalityId);
        const pulled = versions[collection] > 0;
        return pulled && shelf?.version !== versions[collection];
      })
      .map(link => ({
        key: shelfKey(collection, link.municipalityId),
        link,
        collection,
      })),
  );
}
