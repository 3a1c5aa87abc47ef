import type {Debt} from '../api/records';
import {addDays, type Day} from '../dates/day';

/**
 * The municipality's day on which to alert: `leadDays` before the due date, or
 * today if that day was missed. Null when there is nothing left to remind of.
 */
export function alertDayOf(
  debt: Pick<Debt, 'status' | 'dueDate' | 'underReview' | 'amountCents'>,
  leadDays: number,
  today: Day,
): Day | null {
  const owed =
    debt.status === 'pending' && !debt.underReview && debt.amountCents > 0;
  if (!owed || debt.dueDate < today) return null;
  const planned = addDays(debt.dueDate, -leadDays);
  return planned < today ? today : planned;
}
