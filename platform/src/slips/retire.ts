import {rowsOf} from '@guiche/kit/database/types';
import {sql, type SQL} from 'drizzle-orm';
import type {CityWrite} from '../cities/write';
import {announce} from '../feed/audience';
import {AMOUNT_COLUMNS} from '../register/kinds';
import type {SlipRow} from './tables';

/** What a slip relies on, from a row of `debts`. */
export const DEBT_TERMS = sql.raw(
  `jsonb_build_object(${[...AMOUNT_COLUMNS, 'due_date', 'relationship_id']
    .map(column => `'${column}', debts.${column}`)
    .join(', ')})`,
);

/** Ends the live slips among `endings`, a query of (slip_id, reason). */
async function retire(
  write: CityWrite,
  endings: SQL,
  urgent: boolean,
): Promise<void> {
  const retired = await rowsOf<{id: string; document: string}>(
    write.tx,
    sql`
      with retired as (
        update slips set state = 'expired', version = ${write.version},
          retired_by = case when due_date >= ${write.today} then reason end
        from (${endings}) endings
        where id = slip_id and state = 'issued'
        returning id, document
      ), released as (
        update slip_debts set live = false
        where slip_id = any(array(select id from retired))
      )
      select * from retired`,
  );
  await announce(write, {topics: ['slips'], urgent}, retired);
}

/** Ends every live slip that holds one of these debts. */
export function retireSlipsOf(
  write: CityWrite,
  debtIds: string[],
  reason: SlipRow['retiredBy'],
): Promise<void> {
  const endings = sql`
    select distinct slip_id, ${reason}::text as reason from slip_debts
    where live and ibge_code = ${write.city.ibgeCode}
      and debt_id = any(${sql.param(debtIds)}::text[])`;
  return retire(write, endings, true);
}

/**
 * Ends the slips whose day has passed, or whose debts or offer the city has
 * changed. Its cost follows the live slips, not the size of the import.
 */
export function retireOutdatedSlips(write: CityWrite): Promise<void> {
  const endings = sql`
    select held.slip_id, case
        when bool_or(debts.status = 'paid') then 'debt_paid'
        when bool_or(debts.status = 'canceled') then 'debt_canceled'
        else 'debt_changed' end as reason
    from slip_debts held
    join slips on slips.id = held.slip_id
    join debts on (debts.ibge_code, debts.id) = (held.ibge_code, held.debt_id)
    left join offers
      on (offers.ibge_code, offers.id) = (slips.ibge_code, slips.offer_id)
    where held.live and held.ibge_code = ${write.city.ibgeCode} and (
      slips.due_date < ${write.today}
      or debts.status <> 'pending' or debts.withdrawn
      or debts.amount_valid_until < slips.due_date
      or ${DEBT_TERMS} <> held.terms
      or offers.withdrawn or offers.valid_until < slips.due_date
      or offers.amount_cents <> slips.amount_cents
      or not (offers.debt_ids @> slips.debt_ids
        and offers.debt_ids <@ slips.debt_ids))
    group by held.slip_id`;
  return retire(write, endings, false);
}
