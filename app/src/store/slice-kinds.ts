import type {Reducer} from '@reduxjs/toolkit';
import {persistReducer} from 'redux-persist';
import type {TextStorage} from '@/services/device/storage';
import {wiped} from './actions';

interface SliceLike<State> {
  name: string;
  reducer: Reducer<State>;
}

export type SliceKind<State> = (vault: TextStorage) => Reducer<State>;

/** Kept in memory, and reset by the wipe. */
export function transient<State>({
  reducer,
}: SliceLike<State>): SliceKind<State> {
  return () => (state, action) =>
    reducer(wiped.match(action) ? undefined : state, action);
}

/** The listed fields are kept encrypted, and the wipe resets them all. */
export function persisted<State>(
  slice: SliceLike<State>,
  whitelist: (keyof State & string)[],
): SliceKind<State> {
  return storage =>
    persistReducer(
      // On a timeout redux-persist would save an empty state over the cache.
      {key: slice.name, storage, whitelist, timeout: 0},
      transient(slice)(storage),
    ) as Reducer;
}
