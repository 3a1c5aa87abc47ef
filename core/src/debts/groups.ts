import type {Debt} from '../api/records';
import {sumCents} from '../money/cents';
import {byDueDate, type Calendar, type Standing, standingOf} from './calendar';

export interface DebtGroup {
  /** The standing or, for debts not yet due, their month as `YYYY-MM`. */
  id: string;
  standing: Standing;
  debts: Debt[];
  amountCents: number;
}

const ORDER: Standing[] = ['overdue', 'pending', 'paid', 'canceled'];

/**
 * Overdue debts from the oldest, then those to come month by month, then the
 * paid and the canceled from the newest.
 */
export function groupDebts(
  debts: readonly Debt[],
  calendar: Calendar,
): DebtGroup[] {
  const groups = new Map<string, DebtGroup>();
  for (const debt of debts) {
    const standing = standingOf(debt, calendar);
    const id = standing === 'pending' ? debt.dueDate.slice(0, 7) : standing;
    const group = groups.get(id) ?? {id, standing, debts: [], amountCents: 0};
    group.debts.push(debt);
    groups.set(id, group);
  }
  for (const group of groups.values()) {
    group.amountCents = sumCents(group.debts);
    group.debts.sort(byDueDate);
    if (group.debts[0]?.status !== 'pending') group.debts.reverse();
  }
  return [...groups.values()].sort(
    (a, b) =>
      ORDER.indexOf(a.standing) - ORDER.indexOf(b.standing) ||
      (a.id < b.id ? -1 : 1),
  );
}
