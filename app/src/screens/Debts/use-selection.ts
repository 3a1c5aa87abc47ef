import type {Debt} from '@guiche/core/api/records';
import {
  currentSelection,
  extendSelection,
  type SelectionObstacle,
  selectionObstacleOf,
} from '@guiche/core/debts/selection';
import {MAX_DEBTS_PER_SLIP} from '@guiche/core/records/taxes';
import {createContext, useMemo, useRef, useState} from 'react';
import {showToast} from '@/components/molecules/toast';
import {useAppSelector} from '@/hooks/store';
import {i18n} from '@/i18n/i18n';
import {problemText} from '@/i18n/messages';
import {selectTodayByCity} from '@/store/clock/selectors';
import {selectRecordsById} from '@/store/records/selectors';

export interface Selection {
  debts: Debt[];
  has(debt: Debt): boolean;
  admits(debt: Debt): boolean;
  /** Says why when one of them cannot join. */
  add(debts: Debt[]): void;
  remove(debts: Debt[]): void;
  /** Says whether the debt is now selected. */
  toggle(debt: Debt): boolean;
}

/** Only the check boxes read it, so a tick does not redraw the rows. */
export const SelectionContext = createContext<Selection | null>(null);

function explain(obstacle: SelectionObstacle): string {
  if (obstacle === 'too_many') {
    return i18n.t('debts:selection.tooMany', {limit: MAX_DEBTS_PER_SLIP});
  }
  return obstacle === 'mixed_municipalities'
    ? i18n.t('debts:selection.otherCity')
    : problemText({code: obstacle});
}

export function useSelection(): Selection {
  const [chosen, setChosen] = useState<string[]>([]);
  // The list holds a selection that may be a tick behind, so acts read this.
  const latest = useRef(chosen);
  const calendar = useAppSelector(selectTodayByCity);
  const byId = useAppSelector(state => selectRecordsById(state, 'debts'));

  return useMemo(() => {
    const now = (): Debt[] => currentSelection(latest.current, byId, calendar);
    function choose(selected: Debt[]): void {
      latest.current = selected.map(debt => debt.id);
      setChosen(latest.current);
    }
    function add(candidates: Debt[]): void {
      const {selected, obstacle} = extendSelection(now(), candidates, calendar);
      choose(selected);
      if (obstacle) showToast(explain(obstacle), 'error');
    }
    function remove(unwanted: Debt[]): void {
      const gone = new Set(unwanted.map(debt => debt.id));
      choose(now().filter(debt => !gone.has(debt.id)));
    }

    const debts = currentSelection(chosen, byId, calendar);
    const ids = new Set(debts.map(debt => debt.id));
    return {
      debts,
      has: debt => ids.has(debt.id),
      admits: debt => selectionObstacleOf(debt, debts, calendar) === null,
      add,
      remove,
      toggle(debt) {
        const ticked = (): boolean => now().some(({id}) => id === debt.id);
        (ticked() ? remove : add)([debt]);
        return ticked();
      },
    };
  }, [chosen, byId, calendar]);
}
