import type {Db} from '@guiche/kit/database/types';
import {and, eq, isNull} from 'drizzle-orm';
import {users} from '../accounts/tables';
import type {ServerContext} from '../context';
import {links} from '../links/tables';
import {erasedLetter} from '../mail/announcements';
import {enqueueMail, hastenMail} from '../mail/outbox';
import {enqueueNotice} from '../notices/outbox';
import {derivedId} from '../records/ids';
import {erasures} from './tables';

export const ERASE_JOB = 'erase-accounts';

export type Erasure = Pick<
  typeof erasures.$inferSelect,
  'protocol' | 'userId' | 'requestedAt'
>;

/**
 * Tells each linked city and deletes the account, with all that cascades from
 * it. Returns the address it had, if it was still there.
 */
export async function eraseRows(
  tx: Db,
  {protocol, userId, requestedAt}: Erasure,
): Promise<string | undefined> {
  const account = eq(users.id, userId);
  // The lock keeps a link being made right now from going untold.
  await tx.select({id: users.id}).from(users).where(account).for('update');
  const linked = await tx.select().from(links).where(eq(links.userId, userId));
  for (const {municipalityId, personId} of linked) {
    await enqueueNotice(tx, municipalityId, {
      // Derived, so that a city told before a restore takes it as a repeat.
      id: derivedId(protocol, municipalityId),
      kind: 'deletion_request',
      personId,
      protocol,
      at: requestedAt.toISOString(),
    });
  }
  const [erased] = await tx.delete(users).where(account).returning();
  return erased?.email;
}

/** One transaction, so it happens wholly and once, whatever crashes. */
function eraseOnce(context: ServerContext, erasure: Erasure): Promise<void> {
  const {db, clock, settings} = context;
  const {protocol} = erasure;
  return db.transaction(async tx => {
    const claimed = await tx
      .update(erasures)
      .set({erasedAt: clock()})
      .where(and(eq(erasures.protocol, protocol), isNull(erasures.erasedAt)))
      .returning();
    if (claimed.length === 0) return;
    const email = await eraseRows(tx, erasure);
    const letter = erasedLetter(protocol, settings.info.privacyEmail);
    if (email) await enqueueMail(context, tx, email, letter);
  });
}

export async function eraseRequested(context: ServerContext): Promise<void> {
  const {db, log, jobs} = context;
  const {protocol, userId, requestedAt} = erasures;
  const waiting = await db
    .select({protocol, userId, requestedAt})
    .from(erasures)
    .where(isNull(erasures.erasedAt))
    .orderBy(requestedAt);
  for (const erasure of waiting) {
    try {
      await eraseOnce(context, erasure);
      // This line can be applied again if the database is lost with its export.
      log.info(erasure, 'account erased');
      hastenMail(context);
      jobs.nudge('notices');
    } catch (err) {
      log.error({err, protocol: erasure.protocol}, 'erasure delayed');
    }
  }
}
