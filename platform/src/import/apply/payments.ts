import {rowsOf} from '@guiche/kit/database/types';
import {sql, type SQL} from 'drizzle-orm';
import {pagesOf} from '../../cursor';
import {
  recordPayments,
  type PaymentOutcome,
  type PaymentReport,
} from '../../payments/record';
import {describeProblem, MAX_PROBLEMS} from '../problems';
import type {StagedPlace} from '../staging/stage';
import type {Applying} from './step';

export type PaymentCounts = Record<PaymentOutcome, number>;

interface StagedPayment extends StagedPlace {
  report: Omit<PaymentReport, 'paidAt'> & {paidAt: string};
}

const NEEDS_ATTENTION: Partial<Record<PaymentOutcome, string>> = {
  review: 'this payment is under review.',
  unmatched: 'this payment matches no slip or debt; it is kept.',
};

/**
 * A row with no id of its own is known by what it pays, its amount and its
 * day. Two such rows in one sheet are two payments; in two sheets, one.
 */
function stagedPayments(timeZone: string, filter: SQL): SQL {
  return sql`
    select origin, file_row, jsonb_build_object(
      'id', coalesce(id, 'row-' || left(encode(sha256(convert_to(
        content || ' ' || row_number() over (
          partition by origin, id, content order by file_row),
        'UTF8')), 'hex'), 24)),
      'source', source, 'txid', txid, 'barcode', barcode, 'debtId', debt_id,
      'amountCents', amount_cents, 'paidAt', paid_at) as report
    from (
      select *, concat_ws(' ', coalesce(txid, barcode, debt_id), amount_cents,
        to_char(paid_at at time zone ${timeZone}, 'YYYY-MM-DD')) as content
      from staged_payments where ${filter}) given
    order by paid_at, origin, file_row`;
}

/** The payments that name one of our slips, or else all the others. */
type Which = 'of slips' | 'others';

function filterOf({write}: Applying, which: Which): SQL {
  const slipBy = (code: string): SQL => sql`exists (
    select from slips where ibge_code = ${write.city.ibgeCode}
      and ${sql.raw(`${code} = staged_payments.${code}`)} offset 0)`;
  const ofSlip = sql`(${slipBy('txid')} or ${slipBy('barcode')})`;
  return which === 'of slips' ? ofSlip : sql`not ${ofSlip}`;
}

export async function hasPayments(
  applying: Applying,
  which: Which,
): Promise<boolean> {
  const found = await rowsOf(
    applying.write.tx,
    sql`select from staged_payments where ${filterOf(applying, which)} limit 1`,
  );
  return found.length > 0;
}

export async function applyPayments(
  applying: Applying,
  which: Which,
  counts: PaymentCounts,
): Promise<void> {
  const {write, stage, notes} = applying;
  const {timeZone} = write.city.settings;
  const query = stagedPayments(timeZone, filterOf(applying, which));
  for await (const page of pagesOf<StagedPayment>(write.tx, query)) {
    const outcomes = await recordPayments(
      write,
      page.map(({report}) => ({...report, paidAt: new Date(report.paidAt)})),
    );
    page.forEach((row, index) => {
      const outcome = outcomes[index] ?? 'repeat';
      const note = NEEDS_ATTENTION[outcome];
      counts[outcome] += 1;
      if (note && counts[outcome] <= MAX_PROBLEMS) {
        notes.push(describeProblem(stage.placeOf(row), note));
      }
    });
  }
}
