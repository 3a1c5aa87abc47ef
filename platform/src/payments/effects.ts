import {rowsOf} from '@guiche/kit/database/types';
import {and, eq, ne, sql} from 'drizzle-orm';
import type {CityWrite} from '../cities/write';
import {AMOUNT_COLUMNS} from '../register/kinds';
import {retireSlipsOf} from '../slips/retire';
import {slipDebts, slips, type SlipRow} from '../slips/tables';
import {payments, type Payment} from './tables';

// What a payment does to debts and slips.

export async function savePayment(
  {tx}: CityWrite,
  payment: Payment,
): Promise<void> {
  const {ibgeCode, id, refundedCents: _, ...fields} = payment;
  await tx
    .update(payments)
    .set(fields)
    .where(and(eq(payments.ibgeCode, ibgeCode), eq(payments.id, id)));
}

/** Closes the debts that are still open, at the amounts that were charged. */
export async function settle(
  write: CityWrite,
  payment: Payment,
  slip: SlipRow | undefined,
): Promise<void> {
  const {tx, version} = write;
  const items = slip?.items ?? [{debtId: payment.debtId}];
  await tx.execute(sql`
    update debts set status = 'paid', withdrawn = false, version = ${version},
      paid_at = ${payment.paidAt.toISOString()}, payment_id = ${payment.id},
      amount_cents = coalesce("amountCents", amount_cents),
      principal_cents = coalesce("principalCents", principal_cents),
      interest_cents = coalesce("interestCents", interest_cents),
      fine_cents = coalesce("fineCents", fine_cents),
      discount_cents = coalesce("discountCents", discount_cents)
    from jsonb_to_recordset(${JSON.stringify(items)}::text::jsonb) as item(
      "debtId" text, "amountCents" bigint, "principalCents" bigint,
      "interestCents" bigint, "fineCents" bigint, "discountCents" bigint)
    where ibge_code = ${payment.ibgeCode} and id = "debtId"
      and id = any(${sql.param(payment.debtIds)}::text[])
      and (status = 'pending'
        or (status = 'paid' and payment_id is null and ${!slip}::boolean))`);
  if (slip) {
    await tx
      .update(slips)
      .set({state: 'paid', retiredBy: null, paidAt: payment.paidAt, version})
      .where(and(eq(slips.id, slip.id), ne(slips.state, 'paid')));
    await tx
      .update(slipDebts)
      .set({live: false})
      .where(eq(slipDebts.slipId, slip.id));
  }
  await retireSlipsOf(write, payment.debtIds, 'debt_paid');
}

/** Undoes `settle`, for a payment that the bank gave back. */
export async function reopen(
  write: CityWrite,
  payment: Payment,
): Promise<void> {
  const {tx, version} = write;
  const before = (column: string): string =>
    `coalesce((held.terms ->> '${column}')::bigint, debts.${column})`;
  const reopened = await rowsOf(
    tx,
    sql`
      update debts set status = 'pending', paid_at = null, payment_id = null,
        version = ${version}, (${sql.raw(AMOUNT_COLUMNS.join())})
          = (${sql.raw(AMOUNT_COLUMNS.map(before).join())})
      from unnest(${sql.param(payment.debtIds)}::text[]) meant
      left join slip_debts held
        on held.slip_id = ${payment.slipId} and held.debt_id = meant
      where debts.ibge_code = ${payment.ibgeCode} and debts.id = meant
        and payment_id = ${payment.sameAs ?? payment.id}
      returning id`,
  );
  if (payment.sameAs) {
    const {ibgeCode, sameAs, resolvedAt, note} = payment;
    await tx
      .update(payments)
      .set({state: 'rejected', resolvedAt, note})
      .where(and(eq(payments.ibgeCode, ibgeCode), eq(payments.id, sameAs)));
  }
  if (reopened.length === 0 || !payment.slipId) return;
  await tx
    .update(slips)
    .set({state: 'expired', retiredBy: 'review', paidAt: null, version})
    .where(eq(slips.id, payment.slipId));
}
