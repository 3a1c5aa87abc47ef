import type {CitizenRecord} from '@guiche/core/api/records';
import type {Collection} from '@guiche/core/records/collections';
import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import {cityDropped} from '../actions';

/** One city's records of one kind, as the server listed them. */
export interface Shelf<C extends Collection = Collection> {
  /** The link's version of the collection; null once it was edited here. */
  version: number | null;
  /** False while it holds only what was saved here. */
  listed: boolean;
  items: readonly CitizenRecord<C>[];
  /** Where the server's list goes on, when only its start is kept. */
  nextCursor: string | null;
}

export interface RecordsState {
  /** By collection, then by municipality. */
  shelves: {[C in Collection]?: Record<string, Shelf>};
  /** Counts edits by shelf key, so that an older list is not applied. */
  edits: Record<string, number>;
  editCount: number;
}

export interface PlacedShelf {
  collection: Collection;
  municipalityId: string;
  shelf: Shelf;
}

type Saved = {
  [C in Collection]: {collection: C; record: CitizenRecord<C>};
}[Collection];

export function shelfKey(collection: string, municipalityId: string): string {
  return `records/${municipalityId}/${collection}`;
}

function place(state: RecordsState, placed: PlacedShelf): void {
  const cities = (state.shelves[placed.collection] ??= {});
  // Frozen here, Immer does not walk thousands of records to freeze them.
  cities[placed.municipalityId] = Object.freeze(placed.shelf);
}

export const recordsSlice = createSlice({
  name: 'records',
  initialState: {shelves: {}, edits: {}, editCount: 0} as RecordsState,
  reducers: {
    shelvesFilled(state, {payload}: PayloadAction<PlacedShelf[]>) {
      for (const placed of payload) place(state, placed);
    },
    recordSaved(state, {payload: {collection, record}}: PayloadAction<Saved>) {
      const {municipalityId} = record;
      const old = original(state)?.shelves[collection]?.[municipalityId];
      const items = old?.items ?? [];
      const known = items.find(({id}) => id === record.id);
      if (JSON.stringify(known) === JSON.stringify(record)) return;
      const shelf = {
        listed: false,
        nextCursor: null,
        ...old,
        // This answer may itself be older than the list, so sync asks again.
        version: null,
        items: known
          ? items.map(item => (item === known ? record : item))
          : [record, ...items],
      };
      place(state, {collection, municipalityId, shelf});
      state.edits[shelfKey(collection, municipalityId)] = ++state.editCount;
    },
  },
  extraReducers: builder =>
    builder.addCase(cityDropped, (state, {payload: municipalityId}) => {
      for (const cities of Object.values(state.shelves)) {
        delete cities[municipalityId];
      }
    }),
});

export const {shelvesFilled, recordSaved} = recordsSlice.actions;
