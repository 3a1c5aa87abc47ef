import {deleteFiles} from '@/services/device/files';
import {selectLinks} from '../account/selectors';
import {cityDropped} from '../actions';
import type {AppStore, RootState} from '../types';
import {watch} from '../watch';

function strayCityOf(state: RootState): string | undefined {
  const linked = selectLinks(state).map(link => link.municipalityId);
  return Object.values(state.records.shelves)
    .flatMap(cities => Object.keys(cities))
    .find(city => !linked.includes(city));
}

/** A city's records and files leave with its link, whoever removed it. */
export function dropUnlinkedCities(store: AppStore): () => void {
  function drop(municipalityId: string): void {
    store.dispatch(cityDropped(municipalityId));
    // A folder that resists is deleted with all the others by the next wipe.
    deleteFiles(municipalityId).catch(() => {});
  }

  const stops = [
    watch(store, selectLinks, (links, before) => {
      for (const old of before) {
        if (!links.some(({id}) => id === old.id)) drop(old.municipalityId);
      }
    }),
    // A write can be answered after its city was unlinked.
    watch(
      store,
      state => state.records.editCount,
      () => {
        const stray = strayCityOf(store.getState());
        if (stray) drop(stray);
      },
    ),
  ];
  return () => stops.forEach(stop => stop());
}
