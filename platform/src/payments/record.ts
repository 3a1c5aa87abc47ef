import {dayIn} from '@guiche/core/dates/day';
import type {Db} from '@guiche/kit/database/types';
import {and, eq, sql} from 'drizzle-orm';
import {writeCity, type CityWrite} from '../cities/write';
import type {PlatformContext} from '../context';
import {publish, savePayment, settle} from './effects';
import {reviewReasonOf} from './judge';
import {chargeOf, earlierReportOf} from './match';
import {payments, type Payment} from './tables';

export interface PaymentReport {
  /** Unique in the city, such as a Pix's endToEndId. A repeat is ignored. */
  id: string;
  source: Payment['source'];
  txid?: string | null;
  /** The 44 digits. */
  barcode?: string | null;
  debtId?: string | null;
  amountCents: number;
  /** How much of it the bank has given back so far. */
  refundedCents?: number;
  paidAt: Date;
}

export type PaymentOutcome = 'settled' | 'review' | 'unmatched' | 'repeat';

/** Keeps a report, and says whether it is news: a first one, or a refund. */
async function store(
  db: Db,
  ibgeCode: string,
  report: PaymentReport,
  receivedAt: Date,
): Promise<boolean> {
  const stored = await db
    .insert(payments)
    .values({...report, ibgeCode, receivedAt, state: 'received'})
    .onConflictDoUpdate({
      target: [payments.ibgeCode, payments.id],
      set: {
        refundedCents: sql`excluded.refunded_cents`,
        // Giving back what the city rejected is what should happen.
        state: sql`case ${payments.state}
          when 'rejected' then 'rejected' else 'received' end`,
      },
      setWhere: sql`excluded.refunded_cents > ${payments.refundedCents}`,
    })
    .returning({state: payments.state});
  return stored[0]?.state === 'received';
}

async function apply(
  write: CityWrite,
  waiting: Payment,
): Promise<PaymentOutcome> {
  const charge = await chargeOf(write, waiting);
  if (!charge) {
    await savePayment(write, {...waiting, state: 'unmatched'});
    return 'unmatched';
  }
  const matched = {
    ...waiting,
    slipId: charge.slip?.id ?? null,
    debtIds: charge.debts.map(debt => debt.id),
  };
  const refunded = matched.refundedCents > 0;
  const earlier = !refunded && (await earlierReportOf(write, matched));
  if (earlier) {
    await savePayment(write, {...matched, state: 'repeat', sameAs: earlier.id});
    return 'repeat';
  }
  const paidOn = dayIn(write.city.settings.timeZone, matched.paidAt);
  const reason = refunded
    ? (matched.reason ?? 'short')
    : reviewReasonOf(charge, matched.amountCents, paidOn);
  const state = reason ? 'review' : 'settled';
  const judged = {...matched, state, reason} as const;
  await savePayment(write, judged);
  if (!reason) await settle(write, judged, charge.slip);
  await publish(write, judged);
  return state;
}

/** Applies the stored reports that are in this state, oldest payment first. */
export async function applyWaitingPayments(
  write: CityWrite,
  state: 'received' | 'unmatched',
): Promise<Map<string, PaymentOutcome>> {
  const waiting = await write.tx
    .select()
    .from(payments)
    .where(
      and(
        eq(payments.ibgeCode, write.city.ibgeCode),
        eq(payments.state, state),
        // A slip exists before its codes do, so only a debt can turn up later.
        state === 'unmatched' ? sql`debt_id is not null` : undefined,
      ),
    )
    .orderBy(payments.paidAt, payments.id)
    .for('update');
  const outcomes = new Map<string, PaymentOutcome>();
  for (const payment of waiting) {
    outcomes.set(payment.id, await apply(write, payment));
  }
  return outcomes;
}

async function applyReports(
  write: CityWrite,
  reports: PaymentReport[],
  news: boolean[],
): Promise<PaymentOutcome[]> {
  const outcomes = await applyWaitingPayments(write, 'received');
  return reports.map(
    ({id}, index) => (news[index] && outcomes.get(id)) || 'repeat',
  );
}

/** Records payments as part of a larger write, such as an import. */
export async function recordPayments(
  write: CityWrite,
  reports: PaymentReport[],
): Promise<PaymentOutcome[]> {
  const news: boolean[] = [];
  for (const report of reports) {
    news.push(await store(write.tx, write.city.ibgeCode, report, write.now));
  }
  return applyReports(write, reports, news);
}

/**
 * A bank may never report again, so each report is committed before it waits
 * for the city's lock. What a crash leaves unapplied, the upkeep applies.
 */
export async function reportPayments(
  context: PlatformContext,
  ibgeCode: string,
  reports: PaymentReport[],
): Promise<PaymentOutcome[]> {
  const news: boolean[] = [];
  for (const report of reports) {
    news.push(await store(context.db, ibgeCode, report, context.clock()));
  }
  return writeCity(context, ibgeCode, write =>
    applyReports(write, reports, news),
  );
}
