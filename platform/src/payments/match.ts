import {dayIn} from '@guiche/core/dates/day';
import {and, arrayOverlaps, eq, inArray, ne, or} from 'drizzle-orm';
import type {CityWrite} from '../cities/write';
import {debts, type DebtRow} from '../register/tables';
import {liveSlipsOf} from '../slips/live';
import {slips, type SlipRow} from '../slips/tables';
import type {Charge} from './judge';
import {payments, type Payment} from './tables';

function debtsOf({tx, city}: CityWrite, ids: string[]): Promise<DebtRow[]> {
  return tx
    .select()
    .from(debts)
    .where(and(eq(debts.ibgeCode, city.ibgeCode), inArray(debts.id, ids)));
}

async function namedSlip(
  {tx, city}: CityWrite,
  {slipId, txid, barcode}: Payment,
): Promise<SlipRow | undefined> {
  const codes = or(
    slipId ? eq(slips.id, slipId) : undefined,
    txid ? eq(slips.txid, txid.toUpperCase()) : undefined,
    barcode ? eq(slips.barcode, barcode) : undefined,
  );
  if (!codes) return undefined;
  const [slip] = await tx
    .select()
    .from(slips)
    .where(and(eq(slips.ibgeCode, city.ibgeCode), codes));
  return slip;
}

/** A slip's codes name the charge before a debt's id does. */
export async function chargeOf(
  write: CityWrite,
  payment: Payment,
): Promise<Charge | undefined> {
  const ofSlip = async (slip: SlipRow): Promise<Charge> => ({
    slip,
    debts: await debtsOf(write, slip.debtIds),
    amountCents: slip.amountCents,
    payableUntil: slip.dueDate,
  });
  const named = await namedSlip(write, payment);
  if (named) return ofSlip(named);
  const [debt] = payment.debtId ? await debtsOf(write, [payment.debtId]) : [];
  if (!debt) return undefined;
  const [live] = await liveSlipsOf(write, [debt.id]);
  if (live?.debtIds.length === 1 && live.amountCents === payment.amountCents) {
    return ofSlip(live);
  }
  const {amountCents, amountValidUntil: payableUntil} = debt;
  return {debts: [debt], amountCents, payableUntil};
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
): Promise<Payment | undefined> {
  const {ibgeCode, settings} = write.city;
  const related = await write.tx
    .select()
    .from(payments)
    .where(
      and(
        eq(payments.ibgeCode, ibgeCode),
        ne(payments.id, payment.id),
        arrayOverlaps(payments.debtIds, payment.debtIds),
      ),
    );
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
