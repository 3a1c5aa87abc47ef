import {eq} from 'drizzle-orm';
import {listCities} from './cities/store';
import type {PlatformContext} from './context';
import {pruneChanges} from './feed/read';
import {reportPayments} from './payments/record';
import {payments} from './payments/tables';

/** Applies the payment reports that a crash left stored. */
export async function applyStrandedPayments(
  context: PlatformContext,
): Promise<void> {
  const stranded = await context.db
    .selectDistinct({ibgeCode: payments.ibgeCode})
    .from(payments)
    .where(eq(payments.state, 'received'));
  await Promise.all(
    stranded.map(({ibgeCode}) => reportPayments(context, ibgeCode, [])),
  );
}

export async function pruneFeeds(context: PlatformContext): Promise<void> {
  for (const {ibgeCode} of await listCities(context.db)) {
    await pruneChanges(context, ibgeCode);
  }
}
