import {rowsOf, type Db} from '@guiche/kit/database/types';
import {and, eq, sql, type Param} from 'drizzle-orm';
import {writeCity, type CityWrite} from '../cities/write';
import type {PlatformContext} from '../context';
import {applyInOrder} from './apply';
import {firstRound} from './rounds';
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

/** Keeps reports with different ids. Gives those that are news: first ones, or refunds. */
async function store(
  db: Db,
  ibgeCode: string,
  reports: PaymentReport[],
  receivedAt: Date,
): Promise<PaymentReport[]> {
  const each = (field: (report: PaymentReport) => unknown): Param =>
    sql.param(reports.map(report => field(report) ?? null));
  // Giving back what the city rejected is what should happen.
  const stored = await rowsOf<Pick<Payment, 'id' | 'state'>>(
    db,
    sql`
      insert into payments as old (ibge_code, received_at, state, id, source,
        txid, barcode, debt_id, amount_cents, refunded_cents, paid_at)
      select ${ibgeCode}, ${receivedAt.toISOString()}::timestamptz, 'received',
        * from unnest(
        ${each(report => report.id)}::text[],
        ${each(report => report.source)}::text[],
        ${each(report => report.txid)}::text[],
        ${each(report => report.barcode)}::text[],
        ${each(report => report.debtId)}::text[],
        ${each(report => report.amountCents)}::bigint[],
        ${each(report => report.refundedCents ?? 0)}::bigint[],
        ${each(report => report.paidAt.toISOString())}::timestamptz[])
      on conflict (ibge_code, id) do update
      set refunded_cents = excluded.refunded_cents,
        state = case old.state when 'rejected' then 'rejected' else 'received' end
      where excluded.refunded_cents > old.refunded_cents
      returning id, state`,
  );
  const states = new Map(stored.map(({id, state}) => [id, state]));
  return reports.filter(({id}) => states.get(id) === 'received');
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
  await applyInOrder(write, waiting);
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
  const {tx, city} = write;
  const news = new Set<PaymentReport>();
  for (let left = reports; left.length > 0;) {
    const {now, later} = firstRound(left, ({id}) => [id]);
    const stored = await store(tx, city.ibgeCode, now, write.now);
    for (const report of stored) news.add(report);
    left = later;
  }
  return applyReports(
    write,
    reports,
    reports.map(report => news.has(report)),
  );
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
    const stored = await store(context.db, ibgeCode, [report], context.clock());
    news.push(stored.length > 0);
  }
  return writeCity(context, ibgeCode, write =>
    applyReports(write, reports, news),
  );
}
