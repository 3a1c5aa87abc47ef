import type {Day} from '@guiche/core/dates/day';
import type {PaymentReview} from '@guiche/core/records/taxes';
import type {DebtRow} from '../register/tables';
import type {SlipRow} from '../slips/tables';

/** What a payment was meant for: a slip, or one debt paid without any. */
export interface Charge {
  slip?: SlipRow;
  debts: DebtRow[];
  amountCents: number;
  payableUntil: Day;
}

/** Why the city must look at a payment, or null when it settles the charge. */
export function reviewReasonOf(
  {slip, debts, amountCents, payableUntil}: Charge,
  paidCents: number,
  paidOn: Day,
): PaymentReview['reason'] | null {
  // The city's books may close a debt before its payment is listed by id.
  const closedByBooks = !slip && debts.every(debt => !debt.paymentId);
  const paid = debts.some(debt => debt.status === 'paid');
  if (paid && !closedByBooks) return 'duplicate';
  const notOwed = (debt: DebtRow): boolean =>
    debt.status === 'canceled' || (debt.withdrawn && !closedByBooks);
  if (debts.some(notOwed)) return 'excess';
  if (paidOn > payableUntil && !paid) return 'late';
  if (paidCents < amountCents) return 'short';
  return paidCents > amountCents ? 'excess' : null;
}
