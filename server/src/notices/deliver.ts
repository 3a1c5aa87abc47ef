import {takeNotice} from '@guiche/core/connector/routes';
import {isRefusal} from '@guiche/core/contract/problem';
import {and, eq} from 'drizzle-orm';
import type {ServerContext} from '../context';
import {faultOf} from '../municipalities/platform-client';
import {isDue, leaseEnd, retryTime} from '../sync/retry';
import type {Workers} from '../sync/workers';
import {notices} from './tables';

/** A notice leaves the outbox only once its platform has taken it. */
async function deliverNext(
  {db, clock, log, connectors}: ServerContext,
  municipalityId: string,
): Promise<boolean> {
  const due = isDue(notices.notBefore, clock());
  const oldest = db
    .select({id: notices.id})
    .from(notices)
    .where(and(eq(notices.municipalityId, municipalityId), due))
    .orderBy(notices.queuedAt)
    .limit(1)
    .for('update', {skipLocked: true});
  const [claimed] = await db
    .update(notices)
    .set({notBefore: leaseEnd(clock())})
    .where(eq(notices.id, oldest))
    .returning();
  if (!claimed) return false;
  const {id, notice, failures} = claimed;
  try {
    const city = await connectors.get(municipalityId);
    await city.call(takeNotice, {body: notice});
  } catch (error) {
    log.warn({municipalityId, fault: faultOf(error)}, 'notice not delivered');
    await db
      .update(notices)
      .set({failures: failures + 1, notBefore: retryTime(clock(), failures)})
      .where(eq(notices.id, id));
    return !isRefusal(error, 'platform_unreachable');
  }
  await db.delete(notices).where(eq(notices.id, id));
  return true;
}

export async function deliverNotices(
  context: ServerContext,
  workers: Workers,
): Promise<void> {
  const waiting = await context.db
    .selectDistinct({id: notices.municipalityId})
    .from(notices)
    .where(isDue(notices.notBefore, context.clock()));
  for (const {id} of waiting) {
    workers.wake(`notices:${id}`, 1, () => deliverNext(context, id));
  }
}
