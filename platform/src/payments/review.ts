import {SetupError} from '@guiche/kit/config/setup-error';
import type {Db} from '@guiche/kit/database/types';
import {and, eq, inArray, type SQL} from 'drizzle-orm';
import {writeCity, type CityWrite} from '../cities/write';
import type {PlatformContext} from '../context';
import {reopen, savePayment, settle} from './effects';
import {chargeOf} from './match';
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
  const charge = payment.debtIds.length > 0 && (await chargeOf(write, payment));
  if (!charge) {
    throw new SetupError(
      'This payment names no known slip or debt, so it can only be rejected.',
    );
  }
  await settle(write, payment, charge.slip);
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
    await savePayment(write, payment);
    await (decision === 'accepted' ? accept : reopen)(write, payment);
    await publish(write, [payment]);
  });
}
