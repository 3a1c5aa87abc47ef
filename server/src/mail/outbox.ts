import type {Db} from '@guiche/kit/database/types';
import type {Mail} from '@guiche/kit/mail/mailer';
import {seal, unseal} from '@guiche/kit/seal';
import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';
import {eq, lte, sql} from 'drizzle-orm';
import type {ServerContext} from '../context';
import type {Letter} from './code-mail';
import {mailOutbox} from './tables';

type Queued = typeof mailOutbox.$inferSelect;

const JOB = 'send-mail';
const POLL_MS = 10_000;
/** Longer than any SMTP timeout, so that no other node sends it meanwhile. */
const LEASE_MS = 2 * millisecondsInMinute;
const GIVE_UP_MS = 7 * millisecondsInDay;

/** Call it in the act's own transaction, then `hastenMail`. */
export async function enqueueMail(
  {settings, clock}: ServerContext,
  tx: Db,
  to: string,
  letter: Letter,
): Promise<void> {
  const sealed = seal(settings.secret, JOB, JSON.stringify({to, ...letter}));
  const now = clock();
  await tx.insert(mailOutbox).values({sealed, dueAt: now, createdAt: now});
}

export function hastenMail({jobs}: ServerContext): void {
  jobs.nudge(JOB);
}

async function claimNext({
  db,
  clock,
}: ServerContext): Promise<Queued | undefined> {
  const next = db
    .select({id: mailOutbox.id})
    .from(mailOutbox)
    .where(lte(mailOutbox.dueAt, clock()))
    .orderBy(mailOutbox.id)
    .limit(1)
    .for('update', {skipLocked: true});
  const [claimed] = await db
    .update(mailOutbox)
    .set({
      dueAt: new Date(+clock() + LEASE_MS),
      attempts: sql`${mailOutbox.attempts} + 1`,
    })
    .where(eq(mailOutbox.id, next))
    .returning();
  return claimed;
}

async function send(
  {settings, mailer}: ServerContext,
  {sealed}: Queued,
): Promise<void> {
  const opened = unseal(settings.secret, JOB, sealed);
  if (opened === null) throw new Error('Sealed under another secret');
  await mailer.send(JSON.parse(opened) as Mail);
}

/** Says whether the mail server is worth another mail now. */
async function deliver(
  context: ServerContext,
  queued: Queued,
): Promise<boolean> {
  const {db, clock, log} = context;
  const {id, attempts, createdAt} = queued;
  const row = eq(mailOutbox.id, id);
  try {
    await send(context, queued);
  } catch (err) {
    if (+clock() - +createdAt > GIVE_UP_MS) {
      log.error({err, id}, 'mail given up');
      await db.delete(mailOutbox).where(row);
    } else {
      log.warn({err, id}, 'mail delayed');
      const waitMs = Math.min(
        POLL_MS * 2 ** (attempts - 1),
        millisecondsInHour,
      );
      const dueAt = new Date(+clock() + waitMs);
      await db.update(mailOutbox).set({dueAt}).where(row);
    }
    return (err as NodeJS.ErrnoException).code === 'EENVELOPE';
  }
  await db.delete(mailOutbox).where(row);
  return true;
}

export function installMail(context: ServerContext): void {
  context.jobs.poll(JOB, POLL_MS, async () => {
    for (;;) {
      const queued = await claimNext(context);
      if (!queued || !(await deliver(context, queued))) return;
    }
  });
}
