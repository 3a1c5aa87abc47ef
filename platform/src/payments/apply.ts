import {dayIn} from '@guiche/core/dates/day';
import type {CityWrite} from '../cities/write';
import {retireSlipsOf} from '../slips/retire';
import {savePayments, settle, type Settlement} from './effects';
import {reviewReasonOf, type Charge} from './judge';
import {chargesOf} from './match';
import {publish} from './publish';
import {earlierReportOf, paymentsByDebt} from './repeats';
import {firstRound} from './rounds';
import type {Payment} from './tables';

const PAYMENTS_AT_ONCE = 1000;

interface Claim {
  payment: Payment;
  charge?: Charge;
}

const debtIdsOf = ({charge}: Claim): string[] =>
  charge?.debts.map(debt => debt.id) ?? [];

async function judge(
  write: CityWrite,
  waiting: Payment,
  charge: Charge,
  byDebt: Map<string, Payment[]>,
): Promise<Payment> {
  const matched = {
    ...waiting,
    slipId: charge.slip?.id ?? null,
    debtIds: charge.debts.map(debt => debt.id),
  };
  if (matched.refundedCents > 0) {
    return {...matched, state: 'review', reason: matched.reason ?? 'short'};
  }
  const earlier = await earlierReportOf(write, matched, byDebt);
  if (earlier) return {...matched, state: 'repeat', sameAs: earlier.id};
  const paidOn = dayIn(write.city.settings.timeZone, matched.paidAt);
  const reason = reviewReasonOf(charge, matched.amountCents, paidOn);
  return {...matched, state: reason ? 'review' : 'settled', reason};
}

/** Payments that share no debt cannot affect each other, so they go together. */
async function applyRound(
  write: CityWrite,
  claims: Claim[],
): Promise<Payment[]> {
  const byDebt = await paymentsByDebt(write, claims.flatMap(debtIdsOf));
  const decided: Payment[] = [];
  const settled: Settlement[] = [];
  for (const {payment: waiting, charge} of claims) {
    const payment: Payment = charge
      ? await judge(write, waiting, charge, byDebt)
      : {...waiting, state: 'unmatched'};
    decided.push(payment);
    if (payment.state === 'settled')
      settled.push({payment, slip: charge?.slip});
  }
  await savePayments(write, decided);
  await settle(write, settled);
  const reviewed = decided.filter(({state}) => state === 'review');
  const doubted = reviewed.flatMap(payment => payment.debtIds);
  if (doubted.length > 0) await retireSlipsOf(write, doubted, 'review');
  return [...settled.map(({payment}) => payment), ...reviewed];
}

/** Applies stored payments, with the outcome of taking them one by one. */
export async function applyInOrder(
  write: CityWrite,
  waiting: Payment[],
): Promise<void> {
  for (let start = 0; start < waiting.length; start += PAYMENTS_AT_ONCE) {
    const stepped: Payment[] = [];
    let left = waiting.slice(start, start + PAYMENTS_AT_ONCE);
    while (left.length > 0) {
      const charges = await chargesOf(write, left);
      const claims = left.map((payment, n) => ({payment, charge: charges[n]}));
      const {now, later} = firstRound(claims, debtIdsOf);
      stepped.push(...(await applyRound(write, now)));
      left = later.map(({payment}) => payment);
    }
    await publish(write, stepped);
  }
}
