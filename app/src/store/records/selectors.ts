import type {CitizenRecord} from '@guiche/core/api/records';
import type {Collection} from '@guiche/core/records/collections';
import {weakMapMemoize} from '@reduxjs/toolkit';
import {selectAccountLoaded, selectLinks} from '../account/selectors';
import type {RootState} from '../types';
import type {Shelf} from './slice';

type Cities = Record<string, Shelf>;

const NO_CITIES: Cities = {};
const NO_RECORDS: never[] = [];

const citiesOf = (state: RootState, collection: Collection): Cities =>
  state.records.shelves[collection] ?? NO_CITIES;

const allOf = weakMapMemoize((cities: Cities) =>
  Object.values(cities).flatMap(({items}) => items),
);

const indexOf = weakMapMemoize(
  (cities: Cities) => new Map(allOf(cities).map(item => [item.id, item])),
);

export function selectShelf(
  state: RootState,
  collection: Collection,
  municipalityId: string,
): Shelf | undefined {
  return citiesOf(state, collection)[municipalityId];
}

/** One city's records, or every city's. The array changes only with them. */
export function selectRecords<C extends Collection>(
  state: RootState,
  collection: C,
  municipalityId?: string,
): CitizenRecord<C>[] {
  const items = municipalityId
    ? selectShelf(state, collection, municipalityId)?.items
    : allOf(citiesOf(state, collection));
  return (items ?? NO_RECORDS) as CitizenRecord<C>[];
}

export function selectRecordsById<C extends Collection>(
  state: RootState,
  collection: C,
): Map<string, CitizenRecord<C>> {
  return indexOf(citiesOf(state, collection)) as Map<string, CitizenRecord<C>>;
}

export function selectRecord<C extends Collection>(
  state: RootState,
  collection: C,
  id: string,
): CitizenRecord<C> | undefined {
  return selectRecordsById(state, collection).get(id);
}

/** Whether an empty list means that there are none, in one city or in all. */
export function selectRecordsLoaded(
  state: RootState,
  collection: Collection,
  municipalityId?: string,
): boolean {
  const isListed = (city: string): boolean =>
    selectShelf(state, collection, city)?.listed ?? false;
  if (municipalityId) return isListed(municipalityId);
  return (
    selectAccountLoaded(state) &&
    selectLinks(state).every(link => isListed(link.municipalityId))
  );
}

export function selectNextCursor(
  state: RootState,
  collection: Collection,
  municipalityId: string,
): string | null {
  return selectShelf(state, collection, municipalityId)?.nextCursor ?? null;
}
