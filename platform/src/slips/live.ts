import {and, eq, inArray, sql} from 'drizzle-orm';
import type {CityWrite} from '../cities/write';
import {slipDebts, slips, type SlipRow} from './tables';

/** The slips that hold any of these debts, though their day may have passed. */
export function liveSlipsOf(
  {tx, city}: CityWrite,
  debtIds: string[],
): Promise<SlipRow[]> {
  const holders = tx
    .select({id: slipDebts.slipId})
    .from(slipDebts)
    .where(
      and(
        eq(slipDebts.ibgeCode, city.ibgeCode),
        inArray(slipDebts.debtId, debtIds),
        sql`live`,
      ),
    );
  return tx.select().from(slips).where(inArray(slips.id, holders));
}
