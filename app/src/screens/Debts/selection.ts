import type {Debt} from '@guiche/core/api/records';
import {
  currentSelection,
  extendSelection,
  type SelectionObstacle,
} from '@guiche/core/debts/selection';
import {MAX_DEBTS_PER_SLIP} from '@guiche/core/records/taxes';
import {lruMemoize, type Store} from '@reduxjs/toolkit';
import {showToast} from '@/components/molecules/toast';
import {i18n} from '@/i18n/i18n';
import {problemText} from '@/i18n/messages';
import {selectTodayByCity} from '@/store/clock/selectors';
import {selectRecordsById} from '@/store/records/selectors';
import type {RootState} from '@/store/types';

/**
 * The one source for the ticks, the total and the slip. It lives outside React,
 * since a busy phone delivers several presses before it draws any of them.
 */
export interface Selection {
  subscribe(listener: () => void): () => void;
  debts(): Debt[];
  has(debt: Debt): boolean;
  /** Says why when one of them cannot join. */
  add(debts: Debt[]): void;
  remove(debts: Debt[]): void;
}

function explain(obstacle: SelectionObstacle): string {
  if (obstacle === 'too_many') {
    return i18n.t('debts:selection.tooMany', {limit: MAX_DEBTS_PER_SLIP});
  }
  return obstacle === 'mixed_municipalities'
    ? i18n.t('debts:selection.otherCity')
    : problemText({code: obstacle});
}

const idsOf = (debts: Debt[]): Set<string> =>
  new Set(debts.map(debt => debt.id));

export function createSelection(store: Store<RootState>): Selection {
  let chosen: string[] = [];
  const listeners = new Set<() => void>();
  const current = lruMemoize(currentSelection);
  const currentIds = lruMemoize(idsOf);

  function debts(): Debt[] {
    const state = store.getState();
    const byId = selectRecordsById(state, 'debts');
    return current(chosen, byId, selectTodayByCity(state));
  }

  function choose(selected: Debt[]): void {
    chosen = selected.map(debt => debt.id);
    listeners.forEach(listener => listener());
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      const leaveStore = store.subscribe(listener);
      return () => {
        listeners.delete(listener);
        leaveStore();
      };
    },
    debts,
    has: debt => currentIds(debts()).has(debt.id),
    add(candidates) {
      const calendar = selectTodayByCity(store.getState());
      const extended = extendSelection(debts(), candidates, calendar);
      choose(extended.selected);
      if (extended.obstacle) showToast(explain(extended.obstacle), 'error');
    },
    remove(unwanted) {
      const gone = idsOf(unwanted);
      choose(debts().filter(debt => !gone.has(debt.id)));
    },
  };
}
