import {and, eq, or, sql, type SQL} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';
import type {CityWrite} from '../cities/write';
import {debts, type DebtRow} from '../register/tables';
import {liveSlipsOf} from '../slips/live';
import {slips, type SlipRow} from '../slips/tables';
import type {Charge} from './judge';
import type {Payment} from './tables';

type Code = string | null | undefined;

function among(column: PgColumn, codes: Code[]): SQL | undefined {
  const given = codes.filter(Boolean);
  if (given.length === 0) return undefined;
  return sql`${column} = any(${sql.param(given)}::text[])`;
}

function by<Row>(rows: Row[], codeOf: (row: Row) => string): Map<Code, Row> {
  return new Map(rows.map(row => [codeOf(row), row]));
}

async function debtsOf(
  {tx, city}: CityWrite,
  ids: Code[],
): Promise<Map<Code, DebtRow>> {
  const named = among(debts.id, ids);
  if (!named) return new Map();
  const ofCity = eq(debts.ibgeCode, city.ibgeCode);
  const found = await tx.select().from(debts).where(and(ofCity, named));
  return by(found, debt => debt.id);
}

async function namedSlips(
  {tx, city}: CityWrite,
  payments: Payment[],
): Promise<(SlipRow | undefined)[]> {
  const fields = ['id', 'txid', 'barcode'] as const;
  const codes = payments.map(({slipId, txid, barcode}) => ({
    id: slipId,
    txid: txid?.toUpperCase(),
    barcode,
  }));
  const named = or(
    ...fields.map(field =>
      among(
        slips[field],
        codes.map(code => code[field]),
      ),
    ),
  );
  if (!named) return [];
  const ofCity = eq(slips.ibgeCode, city.ibgeCode);
  const found = await tx.select().from(slips).where(and(ofCity, named));
  const byId = by(found, slip => slip.id);
  const byTxid = by(found, slip => slip.txid);
  const byBarcode = by(found, slip => slip.barcode);
  return codes.map(
    ({id, txid, barcode}) =>
      byId.get(id) ?? byTxid.get(txid) ?? byBarcode.get(barcode),
  );
}

/** The live slips that hold one of these debts, and no other. */
async function soleSlips(
  write: CityWrite,
  debtIds: string[],
): Promise<Map<Code, SlipRow>> {
  const live = debtIds.length > 0 ? await liveSlipsOf(write, debtIds) : [];
  const sole = live.filter(slip => slip.debtIds.length === 1);
  return by(sole, slip => slip.debtIds.join());
}

/** Each payment's charge, if known. A slip's codes name it before a debt's id. */
export async function chargesOf(
  write: CityWrite,
  payments: Payment[],
): Promise<(Charge | undefined)[]> {
  const named = await namedSlips(write, payments);
  const unnamed = payments.flatMap(({debtId}, n) =>
    debtId && !named[n] ? debtId : [],
  );
  const live = await soleSlips(write, unnamed);
  const ofSlips = named.flatMap(slip => slip?.debtIds ?? []);
  const known = await debtsOf(write, [...unnamed, ...ofSlips]);
  const ofSlip = (slip: SlipRow): Charge => ({
    slip,
    debts: slip.debtIds.flatMap(id => known.get(id) ?? []),
    amountCents: slip.amountCents,
    payableUntil: slip.dueDate,
  });
  return payments.map((payment, n) => {
    if (named[n]) return ofSlip(named[n]);
    const debt = known.get(payment.debtId);
    if (!debt) return undefined;
    const sole = live.get(debt.id);
    if (sole?.amountCents === payment.amountCents) return ofSlip(sole);
    const {amountCents, amountValidUntil: payableUntil} = debt;
    return {debts: [debt], amountCents, payableUntil};
  });
}
