import {dayIn} from '@guiche/core/dates/day';
import {eq, sql} from 'drizzle-orm';
import type {CityWrite} from '../cities/write';
import {slips} from '../slips/tables';
import {payments, type Payment} from './tables';

/** The stored payments that were meant for each of these debts. */
export async function paymentsByDebt(
  {tx, city}: CityWrite,
  debtIds: string[],
): Promise<Map<string, Payment[]>> {
  const byDebt = new Map(debtIds.map(id => [id, [] as Payment[]]));
  if (debtIds.length === 0) return byDebt;
  // One look-up for each debt: an overlap with all of them at once would be
  // planned as a comparison of every stored payment with every debt.
  const addresses = sql`array(
    select address from unnest(${sql.param(debtIds)}::text[]) wanted,
      lateral (select ctid as address from payments
        where debt_ids @> array[wanted] offset 0) meant)`;
  const found = await tx
    .select()
    .from(payments)
    .where(sql`ctid = any(${addresses})`);
  for (const payment of found) {
    if (payment.ibgeCode !== city.ibgeCode) continue;
    for (const id of payment.debtIds) byDebt.get(id)?.push(payment);
  }
  return byDebt;
}

/** Whether a spreadsheet's row describes the bank's payment, or its share. */
async function describes(
  {tx}: CityWrite,
  row: Payment,
  banked: Payment,
): Promise<boolean> {
  const namesSlip = row.slipId && (row.txid || row.barcode);
  if (namesSlip || banked.debtIds.length === 1) {
    const sameSlip = !namesSlip || row.slipId === banked.slipId;
    return sameSlip && row.amountCents === banked.amountCents;
  }
  const [slip] = await tx
    .select({items: slips.items})
    .from(slips)
    .where(eq(slips.id, banked.slipId ?? ''));
  const share = slip?.items.find(item => item.debtId === row.debtId);
  return row.amountCents === share?.amountCents;
}

/**
 * A spreadsheet has no bank's id for a payment, so its row and a bank's report
 * of the same charge, amount and day are one payment. Each pairs only once.
 */
export async function earlierReportOf(
  write: CityWrite,
  payment: Payment,
  byDebt: Map<string, Payment[]>,
): Promise<Payment | undefined> {
  const {settings} = write.city;
  const related = [
    ...new Set(payment.debtIds.flatMap(id => byDebt.get(id) ?? [])),
  ].filter(({id}) => id !== payment.id);
  const isRow = ({source}: Payment): boolean => source === 'spreadsheet';
  const dayOf = ({paidAt}: Payment): string => dayIn(settings.timeZone, paidAt);
  for (const other of related) {
    const free = !other.sameAs && !related.some(p => p.sameAs === other.id);
    const alike =
      isRow(other) !== isRow(payment) && dayOf(other) === dayOf(payment);
    if (!free || !alike) continue;
    const [row, banked] = isRow(payment) ? [payment, other] : [other, payment];
    // One debt's row cannot stand for a bank's payment of several.
    if (row === other && row.debtIds.length < banked.debtIds.length) continue;
    if (await describes(write, row, banked)) return other;
  }
  return undefined;
}
