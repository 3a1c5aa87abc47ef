import type {Writable} from 'node:stream';
import {dayIn, type Day} from '@guiche/core/dates/day';
import {sql, type SQL} from 'drizzle-orm';
import {getCity} from '../cities/store';
import type {PlatformContext} from '../context';
import {pagesOf} from '../cursor';
import {writeCsv, type CsvCell} from './csv';
import {PAYMENT_HEADERS, paymentRows, SLIP_HEADERS, slipRows} from './ledgers';

export const LEDGERS = ['slips', 'payments'] as const;

export interface ExportRequest {
  ibgeCode: string;
  ledger: (typeof LEDGERS)[number];
  /** The city's days of issue or of payment, both included. */
  from?: Day;
  to?: Day;
}

interface Scope extends ExportRequest {
  timeZone: string;
  today: Day;
}

function local(column: string, {timeZone}: Scope): SQL {
  return sql`(${sql.raw(column)} at time zone ${timeZone})`;
}

function written(column: string, scope: Scope): SQL {
  return sql`to_char(${local(column, scope)}, 'DD/MM/YYYY HH24:MI:SS')`;
}

function inPeriod(column: string, scope: Scope): SQL {
  const {from = '-infinity', to = 'infinity'} = scope;
  return sql`${local(column, scope)}::date between ${from}::text::date and ${to}::text::date`;
}

function slipEntries(scope: Scope): SQL {
  return sql`
    select id, txid, document, items, offer_id as "offerId",
      barcode_line as "barcodeLine", amount_cents as "amountCents",
      due_date as "dueDate", ${written('issued_at', scope)} as "issuedAt",
      ${written('paid_at', scope)} as "paidAt",
      case when state = 'issued' and due_date < ${scope.today}
        then 'expired' else state end as state
    from slips
    where ibge_code = ${scope.ibgeCode} and ${inPeriod('issued_at', scope)}
    order by issued_at, id`;
}

/** A repeat is a second report of a payment, not more money. */
function paymentEntries(scope: Scope): SQL {
  return sql`
    select p.id, source, p.state, reason, note, slip_id as "slipId", items,
      coalesce(slips.txid, p.txid) as txid, p.barcode,
      case when cardinality(p.debt_ids) > 0 then p.debt_ids
        else array_remove(array[debt_id], null) end as "debtIds",
      p.amount_cents as "amountCents", refunded_cents as "refundedCents",
      ${written('p.paid_at', scope)} as "paidAt"
    from payments p left join slips on slips.id = slip_id
    where p.ibge_code = ${scope.ibgeCode} and p.state <> 'repeat'
      and ${inPeriod('p.paid_at', scope)}
    order by p.paid_at, p.id`;
}

const FORMS = {
  slips: {headers: SLIP_HEADERS, entries: slipEntries, rows: slipRows},
  payments: {
    headers: PAYMENT_HEADERS,
    entries: paymentEntries,
    rows: paymentRows,
  },
};

/** Streams a ledger as CSV, and returns how many slips or payments it holds. */
export async function exportLedger(
  {db, clock}: PlatformContext,
  request: ExportRequest,
  out: Writable,
): Promise<number> {
  const {timeZone} = (await getCity(db, request.ibgeCode)).settings;
  const scope = {...request, timeZone, today: dayIn(timeZone, clock())};
  const {headers, entries, rows} = FORMS[request.ledger];
  // As JSON, both engines give numbers and days alike.
  const query = sql`select to_jsonb(entry) as entry from (${entries(scope)}) entry`;
  let count = 0;
  await db.transaction(tx => {
    async function* allRows(): AsyncGenerator<CsvCell[]> {
      for await (const page of pagesOf<{entry: never}>(tx, query)) {
        count += page.length;
        yield* page.flatMap(({entry}) => rows(entry));
      }
    }
    return writeCsv(out, headers, allRows());
  });
  return count;
}
