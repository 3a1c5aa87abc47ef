import type {Collection} from '@guiche/core/records/collections';
import type {SealedStorage} from '@/services/device/storage';
import {selectLink} from '../account/selectors';
import type {AppStore} from '../types';
import {watch} from '../watch';
import {pack, unpack} from './packing';
import {shelfKey, shelvesFilled, type PlacedShelf} from './slice';

// Not redux-persist's job: it saves a slice whole, so one paid debt would
// encrypt and write every city's records again.

const SHELF_KEY = /^records\/(\d+)\/(\w+)$/;

type StoredShelf = PlacedShelf & {linkId: string};

export async function readShelves(
  vault: SealedStorage,
): Promise<StoredShelf[]> {
  const reads = (await vault.keys()).map(async key => {
    const [, municipalityId, collection] = SHELF_KEY.exec(key) ?? [];
    if (!municipalityId) return [];
    const stored = unpack((await vault.getItem(key)) ?? '');
    if (!stored) await vault.removeItem(key);
    return stored ? [{...stored, municipalityId, collection}] : [];
  });
  return (await Promise.all(reads)).flat() as StoredShelf[];
}

/** Shelves of a link that is gone are deleted instead. */
export function restoreShelves(
  store: AppStore,
  vault: SealedStorage,
  shelves: StoredShelf[],
): void {
  const kept = shelves.filter(({collection, municipalityId, linkId}) => {
    const linked = selectLink(store.getState(), municipalityId)?.id === linkId;
    if (!linked) void vault.removeItem(shelfKey(collection, municipalityId));
    return linked;
  });
  store.dispatch(shelvesFilled(kept));
}

export function saveShelvesAsTheyChange(
  store: AppStore,
  vault: SealedStorage,
): () => void {
  return watch(
    store,
    state => state.records.shelves,
    (now, before) => {
      for (const collection of Object.keys(now) as Collection[]) {
        const cities = {...before[collection], ...now[collection]};
        for (const city of Object.keys(cities)) {
          const shelf = now[collection]?.[city];
          if (shelf === before[collection]?.[city]) continue;
          const key = shelfKey(collection, city);
          const link = selectLink(store.getState(), city);
          if (shelf && link) void vault.setItem(key, pack(shelf, link.id));
          else void vault.removeItem(key);
        }
      }
    },
  );
}
