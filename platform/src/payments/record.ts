import {dayIn} from '@guiche/core/dates/day';
import type {Db} from '@guiche/kit/database/types';
import {and, eq, sql} from 'drizzle-orm';
import {writeCity, type CityWrite} from '../cities/write';
import type {PlatformContext} from '../context';
import {retireSlipsOf} from '../slips/retire';
import {savePayment, settle} from './effects';
import {reviewReasonOf, type Charge} from './judge';
import {chargeOf, earlierReportOf} from './match';
import {publish} from './publish';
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

const OUTCOMES = ['settled', 'review', 'unmatched', 'repeat'] as const;

export type PaymentOutcome = (typeof OUTCOMES)[number];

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

type Applied = Payment & {state: PaymentOutcome};

async function judge(
  write: CityWrite,
  waiting: Payment,
  charge: Charge,
): Promise<Applied> {
  const matched = {
    ...waiting,
    slipId: charge.slip?.id ?? null,
    debtIds: charge.debts.map(debt => debt.id),
  };
  if (matched.refundedCents > 0) {
    return {...matched, state: 'review', reason: matched.reason ?? 'short'};
  }
  const earlier = await earlierReportOf(write, matched);
  if (earlier) return {...matched, state: 'repeat', sameAs: earlier.id};
  const paidOn = dayIn(write.city.settings.timeZone, matched.paidAt);
  const reason = reviewReasonOf(charge, matched.amountCents, paidOn);
  return {...matched, state: reason ? 'review' : 'settled', reason};
}

async function apply(write: CityWrite, waiting: Payment): Promise<Applied> {
  const charge = await chargeOf(write, waiting);
  const payment: Applied = charge
    ? await judge(write, waiting, charge)
    : {...waiting, state: 'unmatched'};
  await savePayment(write, payment);
  if (payment.state === 'settled') await settle(write, payment, charge?.slip);
  if (payment.state === 'review') {
    await retireSlipsOf(write, payment.debtIds, 'review');
  }
  return payment;
}

const DEBT_IS_KNOWN = sql`exists(
  select from debts
  where debts.ibge_code = payments.ibge_code and debts.id = payments.debt_id)`;

/** Applies the stored reports that are in this state, oldest payment first. */
export async function applyWaitingPayments(
  write: CityWrite,
  state: 'received' | 'unmatched',
): Promise<void> {
  const waiting = await write.tx
    .select()
    .from(payments)
    .where(
      and(
        eq(payments.ibgeCode, write.city.ibgeCode),
        eq(payments.state, state),
        // A slip exists before its codes do, so only a debt can turn up later.
        state === 'unmatched' ? DEBT_IS_KNOWN : undefined,
      ),
    )
    .orderBy(payments.paidAt, payments.id)
    .for('update');
  const applied: Applied[] = [];
  for (const payment of waiting) applied.push(await apply(write, payment));
  await publish(
    write,
    applied.filter(({state}) => state === 'settled' || state === 'review'),
  );
}

async function applyReports(
  write: CityWrite,
  reports: PaymentReport[],
  news: boolean[],
): Promise<PaymentOutcome[]> {
  await applyWaitingPayments(write, 'received');
  // Read back, as a write that had its turn first may have applied them.
  const stored = await write.tx
    .select({id: payments.id, state: payments.state})
    .from(payments)
    .where(
      and(
        eq(payments.ibgeCode, write.city.ibgeCode),
        sql`id = any(${sql.param(reports.map(({id}) => id))}::text[])`,
      ),
    );
  const states = new Map(stored.map(({id, state}) => [id, state]));
  return reports.map(({id}, index) => {
    if (!news[index]) return 'repeat';
    return OUTCOMES.find(outcome => outcome === states.get(id)) ?? 'review';
  });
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
