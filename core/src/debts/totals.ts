import type {Debt} from '../api/records';
import type {DebtStatus} from '../records/taxes';

export interface StatusTotal {
  cents: number;
  count: number;
  /** Its share of all three amounts, in tenths of a percent. */
  tenths: number;
}

export type Totals = Record<DebtStatus, StatusTotal>;

/** Rounds half up in integers, where a float would turn 0.35% into 0.3%. */
export function tenthsOfPercent(part: number, whole: number): number {
  if (whole === 0) return 0;
  const doubled = BigInt(part) * 2000n + BigInt(whole);
  return Number(doubled / (BigInt(whole) * 2n));
}

/** Offers are another price for the same debts, so they are never added. */
export function totalsOf(
  debts: readonly Pick<Debt, 'status' | 'amountCents'>[],
): Totals {
  const none = (): StatusTotal => ({cents: 0, count: 0, tenths: 0});
  const totals = {paid: none(), pending: none(), canceled: none()};
  let whole = 0;
  for (const {status, amountCents} of debts) {
    totals[status].cents += amountCents;
    totals[status].count += 1;
    whole += amountCents;
  }
  for (const total of Object.values(totals)) {
    total.tenths = tenthsOfPercent(total.cents, whole);
  }
  return totals;
}
