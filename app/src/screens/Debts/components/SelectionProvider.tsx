import type {Debt} from '@guiche/core/api/records';
import {selectionObstacleOf} from '@guiche/core/debts/selection';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useDeferredValue,
  useState,
  useSyncExternalStore,
} from 'react';
import {useStore} from 'react-redux';
import {useAppSelector} from '@/hooks/store';
import {selectTodayByCity} from '@/store/clock/selectors';
import type {RootState} from '@/store/types';
import {createSelection} from '../selection';
import {AdmitsContext, SelectionContext} from '../use-selection';

export function SelectionProvider(props: {children: ReactNode}): ReactElement {
  const store = useStore<RootState>();
  const [selection] = useState(() => createSelection(store));
  const debts = useSyncExternalStore(selection.subscribe, selection.debts);
  const calendar = useAppSelector(selectTodayByCity);
  // A first tick bars every other city's box; those follow it, in slices.
  const admits = useDeferredValue(
    useCallback(
      (debt: Debt) => selectionObstacleOf(debt, debts, calendar) === null,
      [debts, calendar],
    ),
  );
  return (
    <SelectionContext value={selection}>
      <AdmitsContext value={admits}>{props.children}</AdmitsContext>
    </SelectionContext>
  );
}
