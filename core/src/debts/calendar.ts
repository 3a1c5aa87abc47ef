import type {Debt} from '../api/records';
import type {Day} from '../dates/day';
import type {DebtStatus} from '../records/taxes';
import {isOverdue, slipObstacleOf} from './standing';

/** Today in each linked municipality, which may differ between them. */
export type Calendar = Readonly<Record<string, Day>>;

export type Standing = DebtStatus | 'overdue';

export function standingOf(debt: Debt, calendar: Calendar): Standing {
  const today = calendar[debt.municipalityId];
  return today && isOverdue(debt, today) ? 'overdue' : debt.status;
}

export function isPayable(debt: Debt, calendar: Calendar): boolean {
  const today = calendar[debt.municipalityId];
  return today !== undefined && slipObstacleOf(debt, today) === null;
}

/** Ties are broken so that a refresh never shuffles a list. */
export function byDueDate(a: Debt, b: Debt): number {
  if (a.dueDate !== b.dueDate) return a.dueDate < b.dueDate ? -1 : 1;
  if (a.description !== b.description) {
    return a.description < b.description ? -1 : 1;
  }
  return a.id < b.id ? -1 : Number(a.id > b.id);
}
