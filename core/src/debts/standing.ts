import type {Debt, Relationship, Slip} from '../api/records';
import type {Day} from '../dates/day';

// "Overdue" and "expired" follow from the municipality's day, so a stored
// record never has to change at midnight.

type DatedDebt = Pick<Debt, 'status' | 'dueDate'>;

export function isOverdue(debt: DatedDebt, today: Day): boolean {
  return debt.status === 'pending' && debt.dueDate < today;
}

export function financialStatusOf(
  debts: readonly DatedDebt[],
  today: Day,
): Relationship['financialStatus'] {
  if (debts.some(debt => isOverdue(debt, today))) return 'overdue';
  return debts.some(debt => debt.status === 'pending') ? 'pending' : 'regular';
}

/** Why a debt cannot go on a slip today, or null when it can. */
export function slipObstacleOf(
  debt: Pick<
    Debt,
    'status' | 'underReview' | 'amountValidUntil' | 'amountCents'
  >,
  today: Day,
): 'debt_not_payable' | 'payment_under_review' | 'amount_outdated' | null {
  if (debt.status !== 'pending' || debt.amountCents === 0) {
    return 'debt_not_payable';
  }
  if (debt.underReview) return 'payment_under_review';
  return debt.amountValidUntil < today ? 'amount_outdated' : null;
}

export function slipStateOn(
  slip: Pick<Slip, 'state' | 'dueDate'>,
  today: Day,
): Slip['state'] {
  return slip.state === 'issued' && slip.dueDate < today
    ? 'expired'
    : slip.state;
}
