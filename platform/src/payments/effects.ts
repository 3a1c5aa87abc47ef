import {rowsOf} from '@guiche/kit/database/types';
import {and, eq, sql, type SQL} from 'drizzle-orm';
import type {CityWrite} from '../cities/write';
import {AMOUNT_COLUMNS} from '../register/kinds';
import {retireSlipsOf} from '../slips/retire';
import {slips, type SlipRow} from '../slips/tables';
import {payments, type Payment} from './tables';

// What a payment does to debts and slips.

export interface Settlement {
  payment: Payment;
  slip?: SlipRow;
}

const jsonOf = (rows: object[]): SQL =>
  sql`${JSON.stringify(rows)}::text::jsonb`;

/** Saves what was decided about each payment. */
export async function savePayments(
  {tx, city}: CityWrite,
  decided: Payment[],
): Promise<void> {
  await tx.execute(sql`
    update payments set state = given.state, reason = given.reason,
      slip_id = "slipId", debt_ids = "debtIds", same_as = "sameAs",
      resolved_at = "resolvedAt", note = given.note
    from jsonb_to_recordset(${jsonOf(decided)}) as given(
      id text, state text, reason text, "slipId" text, "debtIds" text[],
      "sameAs" text, "resolvedAt" timestamptz, note text)
    where ibge_code = ${city.ibgeCode} and payments.id = given.id
      and payments.id = any(${sql.param(decided.map(({id}) => id))}::text[])`);
}

async function closeDebts(
  {tx, city, version}: CityWrite,
  settlements: Settlement[],
  debtIds: string[],
): Promise<void> {
  const items = settlements.flatMap(({payment, slip}) =>
    (slip?.items ?? [{debtId: payment.debtId}]).map(item => ({
      ...item,
      paymentId: payment.id,
      paidAt: payment.paidAt,
      bySlip: Boolean(slip),
    })),
  );
  await tx.execute(sql`
    update debts set status = 'paid', withdrawn = false, version = ${version},
      paid_at = "paidAt", payment_id = "paymentId",
      amount_cents = coalesce("amountCents", amount_cents),
      principal_cents = coalesce("principalCents", principal_cents),
      interest_cents = coalesce("interestCents", interest_cents),
      fine_cents = coalesce("fineCents", fine_cents),
      discount_cents = coalesce("discountCents", discount_cents)
    from jsonb_to_recordset(${jsonOf(items)}) as item(
      "debtId" text, "amountCents" bigint, "principalCents" bigint,
      "interestCents" bigint, "fineCents" bigint, "discountCents" bigint,
      "paymentId" text, "paidAt" timestamptz, "bySlip" boolean)
    where ibge_code = ${city.ibgeCode} and id = "debtId"
      and id = any(${sql.param(debtIds)}::text[])
      and (status = 'pending'
        or (status = 'paid' and payment_id is null and not "bySlip"))`);
}

async function closeSlips(
  {tx, version}: CityWrite,
  settlements: Settlement[],
): Promise<void> {
  const paid = settlements.flatMap(({payment, slip}) =>
    slip ? {slipId: slip.id, paidAt: payment.paidAt} : [],
  );
  if (paid.length === 0) return;
  const ids = sql`any(${sql.param(paid.map(({slipId}) => slipId))}::text[])`;
  await tx.execute(sql`
    with released as (update slip_debts set live = false where slip_id = ${ids})
    update slips set state = 'paid', retired_by = null, paid_at = "paidAt",
      version = ${version}
    from jsonb_to_recordset(${jsonOf(paid)})
      as paid("slipId" text, "paidAt" timestamptz)
    where id = "slipId" and id = ${ids} and state <> 'paid'`);
}

/**
 * Closes the debts that are still open, at the amounts that were charged. No
 * two of the payments may share a debt.
 */
export async function settle(
  write: CityWrite,
  settlements: Settlement[],
): Promise<void> {
  if (settlements.length === 0) return;
  const debtIds = settlements.flatMap(({payment}) => payment.debtIds);
  await closeDebts(write, settlements, debtIds);
  await closeSlips(write, settlements);
  await retireSlipsOf(write, debtIds, 'debt_paid');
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
