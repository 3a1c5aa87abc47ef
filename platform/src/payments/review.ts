import {SetupError} from '@guiche/kit/config/setup-error';
import type {Db} from '@guiche/kit/database/types';
import {and, arrayOverlaps, eq, inArray, type SQL} from 'drizzle-orm';
import {writeCity, type CityWrite} from '../cities/write';
import type {PlatformContext} from '../context';
import {reopen, savePayments, settle} from './effects';
import {chargesOf} from './match';
import {publish} from './publish';
import {payments, type Payment} from './tables';

export interface Resolution {
  /** Accepting settles its debts. Rejecting leaves them owed. */
  decision: 'accepted' | 'rejected';
  note: string;
}

function awaitingTheCity(ibgeCode: string): SQL | undefined {
  return and(
    eq(payments.ibgeCode, ibgeCode),
    inArray(payments.state, ['review', 'unmatched']),
  );
}

export function listReviews(db: Db, ibgeCode: string): Promise<Payment[]> {
  return db
    .select()
    .from(payments)
    .where(awaitingTheCity(ibgeCode))
    .orderBy(payments.paidAt, payments.id);
}

async function accept(write: CityWrite, payment: Payment): Promise<void> {
  const [charge] = await chargesOf(write, [payment]);
  if (!charge || payment.debtIds.length === 0) {
    throw new SetupError(
      'This payment names no known slip or debt, so it can only be rejected.',
    );
  }
  await settle(write, [{payment, slip: charge.slip}]);
}

/** A payment that the city has accepted takes the place of one given back. */
async function reject(write: CityWrite, payment: Payment): Promise<void> {
  await reopen(write, payment);
  if (payment.refundedCents === 0 || payment.debtIds.length === 0) return;
  const kept = await write.tx
    .select()
    .from(payments)
    .where(
      and(
        eq(payments.ibgeCode, payment.ibgeCode),
        eq(payments.state, 'accepted'),
        arrayOverlaps(payments.debtIds, payment.debtIds),
      ),
    )
    .orderBy(payments.paidAt, payments.id);
  for (const other of kept) await accept(write, other);
  await publish(write, kept);
}

export function resolveReview(
  context: PlatformContext,
  ibgeCode: string,
  paymentId: string,
  {decision, note}: Resolution,
): Promise<void> {
  return writeCity(context, ibgeCode, async write => {
    const [open] = await write.tx
      .select()
      .from(payments)
      .where(and(awaitingTheCity(ibgeCode), eq(payments.id, paymentId)))
      .for('update');
    if (!open) throw new SetupError(`No payment ${paymentId} is under review.`);
    const payment = {...open, state: decision, note, resolvedAt: write.now};
    await savePayments(write, [payment]);
    await (decision === 'accepted' ? accept : reject)(write, payment);
    await publish(write, [payment]);
  });
}
