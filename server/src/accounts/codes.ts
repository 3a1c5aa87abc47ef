import {randomInt} from 'node:crypto';
import {Refusal} from '@guiche/core/contract/problem';
import {sameSecret} from '@guiche/kit/secrets';
import {millisecondsInMinute} from 'date-fns/constants';
import {and, eq, gt, sql} from 'drizzle-orm';
import type {ServerContext} from '../context';
import type {Asker} from '../limits/asker';
import {keyedHash} from '../limits/keyed-hash';
import {countingFailures, giveBack, spend} from '../limits/limiter';
import {CODES_PER_MAILBOX, sentCodes, wrongCodes} from '../limits/policy';
import {codeMail, CODE_MINUTES, type CodePurpose} from '../mail/code-mail';
import {emailCodes} from './tables';

const TRIES = 5;

/**
 * A code works only for the device that asked for it, so a stranger who asks
 * for another, or guesses, neither replaces nor uses up the owner's.
 */
export interface CodeSlot {
  purpose: CodePurpose;
  /** What a right guess would win, such as a CPF. Limits count by it. */
  target: string;
  asker: Asker;
}

export interface Recipient {
  userId: string;
  to: string;
}

function slotHash(context: ServerContext, slot: CodeSlot): string {
  const {purpose, target, asker} = slot;
  return keyedHash(context, 'slot', purpose, target, asker.device);
}

const targetOf = ({purpose, target}: CodeSlot): string =>
  `${purpose}:${target}`;

async function storeCode(
  context: ServerContext,
  slot: CodeSlot,
  recipient: Recipient | undefined,
): Promise<string> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const key = slotHash(context, slot);
  const issued = {
    userId: recipient?.userId ?? null,
    sentTo: recipient?.to ?? null,
    codeHash: keyedHash(context, 'code', key, code),
    triesLeft: TRIES,
    expiresAt: new Date(+context.clock() + CODE_MINUTES * millisecondsInMinute),
  };
  await context.db
    .insert(emailCodes)
    .values({slot: key, ...issued})
    .onConflictDoUpdate({target: emailCodes.slot, set: issued});
  return code;
}

/** With no recipient it does the same work for a decoy that nothing redeems. */
export async function issueCode(
  context: ServerContext,
  slot: CodeSlot,
  recipient: Recipient | undefined,
): Promise<string> {
  await spend(context, sentCodes(targetOf(slot), slot.asker));
  return storeCode(context, slot, recipient);
}

/** Codes skip the outbox: they are never stored, and someone is waiting. */
export async function mailCode(
  context: ServerContext,
  slot: CodeSlot,
  recipient: Recipient,
  /** Names the municipality of a `link` code. */
  place?: string,
): Promise<void> {
  const {to} = recipient;
  const counted = await spend(context, [
    [CODES_PER_MAILBOX, to, slot.asker.network],
    ...sentCodes(targetOf(slot), slot.asker),
  ]);
  const code = await storeCode(context, slot, recipient);
  await context.mailer
    .send({to, ...codeMail(slot.purpose, code, place)})
    .catch(async (err: NodeJS.ErrnoException) => {
      context.log.warn({err}, 'code not mailed');
      // Our outage must not lock the citizen out; a refused address counts.
      if (err.code !== 'EENVELOPE') await giveBack(context, counted);
      throw new Refusal('mail_unavailable');
    });
}

/** Uses one try, and the code itself if it is right. Applies no rate limit. */
export async function takeCode(
  context: ServerContext,
  slot: CodeSlot,
  code: string,
): Promise<Recipient | undefined> {
  const {db, clock} = context;
  const key = slotHash(context, slot);
  const inSlot = eq(emailCodes.slot, key);
  const [issued] = await db
    .update(emailCodes)
    .set({triesLeft: sql`${emailCodes.triesLeft} - 1`})
    .where(
      and(
        inSlot,
        gt(emailCodes.triesLeft, 0),
        gt(emailCodes.expiresAt, clock()),
      ),
    )
    .returning();
  const codeHash = keyedHash(context, 'code', key, code);
  if (!issued || !sameSecret(codeHash, issued.codeHash)) return undefined;
  // Of two right answers at once, only one finds the row to delete.
  const [taken] = await db
    .delete(emailCodes)
    .where(and(inSlot, eq(emailCodes.codeHash, codeHash)))
    .returning();
  if (!taken?.userId || !taken.sentTo) return undefined;
  return {userId: taken.userId, to: taken.sentTo};
}

/** Says whom the code went to, or refuses with `invalid_code`. */
export function redeemCode(
  context: ServerContext,
  slot: CodeSlot,
  code: string,
): Promise<Recipient> {
  const quotas = wrongCodes(targetOf(slot), slot.asker);
  return countingFailures(context, quotas, async () => {
    const recipient = await takeCode(context, slot, code);
    if (!recipient) throw new Refusal('invalid_code');
    return recipient;
  });
}
