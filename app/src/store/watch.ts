import type {AppStore, RootState} from './types';

/** Calls back when the selected value changes. Gives the way to stop. */
export function watch<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  onChange: (value: Value, previous: Value) => void,
): () => void {
  let last = select(store.getState());
  return store.subscribe(() => {
    const previous = last;
    last = select(store.getState());
    if (last !== previous) onChange(last, previous);
  });
}
