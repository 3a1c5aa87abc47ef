import type {Debt} from '@guiche/core/api/records';
import {createContext, use, useSyncExternalStore} from 'react';
import type {Selection} from './selection';

export const SelectionContext = createContext<Selection | null>(null);

/** Whether a debt could join. It may be a tick behind, so it only picks an icon. */
export const AdmitsContext = createContext<(debt: Debt) => boolean>(() => true);

export function useSelection(): Selection {
  const selection = use(SelectionContext);
  if (!selection) throw new Error('useSelection needs a SelectionProvider');
  return selection;
}

/** Redraws its caller only when what it reads changes, so rows skip a tick. */
export function useSelected<T>(read: (selection: Selection) => T): T {
  const selection = useSelection();
  return useSyncExternalStore(selection.subscribe, () => read(selection));
}
