import type {Db} from '@guiche/kit/database/types';
import {randomText} from '@guiche/kit/secrets';
import {and, eq, isNull} from 'drizzle-orm';
import {
  accountOf,
  lockAccount,
  lockCpf,
  storePushToken,
  unconfirmedWith,
} from '../accounts/accounts';
import {revokeAccess} from '../accounts/sessions';
import {users} from '../accounts/tables';
import type {ServerContext} from '../context';
import {deletionLetter, recoveryLetter} from '../mail/announcements';
import {enqueueMail, hastenMail} from '../mail/outbox';
import {ERASE_JOB} from './erase';
import {erasures} from './tables';

export interface Receipt {
  protocol: string;
  requestedAt: Date;
}

const LETTERS = {request: deletionLetter, recovery: recoveryLetter};

// Nothing that is misread over the phone or spells a word.
const ALPHABET = '23456789BCDFGHJKMNPQRSTVWXZ';

function newProtocol(): string {
  const group = (): string => randomText(ALPHABET, 4);
  return `EXC-${group()}-${group()}-${group()}`;
}

/**
 * Shuts the account and frees its CPF, under the CPF's lock. Once the
 * transaction commits the erasure is certain; `hastenErasure` only starts it.
 */
export async function beginErasure(
  context: ServerContext,
  tx: Db,
  userId: string,
  reason: keyof typeof LETTERS,
): Promise<Receipt> {
  const {cpf, email} = await lockAccount(tx, userId);
  const receipt = {protocol: newProtocol(), requestedAt: context.clock()};
  await tx
    .update(users)
    .set({deletionRequestedAt: receipt.requestedAt})
    .where(eq(users.id, userId));
  await revokeAccess(tx, userId);
  await storePushToken(tx, userId, null);
  // Registrations that the person left unfinished hold their data too.
  await tx
    .delete(users)
    .where(and(unconfirmedWith(cpf), isNull(users.vouchedBy)));
  await tx.insert(erasures).values({...receipt, userId});
  const letter = LETTERS[reason](receipt.protocol, receipt.requestedAt);
  await enqueueMail(context, tx, email, letter);
  return receipt;
}

export async function hastenErasure(
  context: ServerContext,
  userId: string,
): Promise<void> {
  hastenMail(context);
  context.jobs.nudge(ERASE_JOB);
  await context.realtime.endSessions({userId});
}

export async function deleteAccount(
  context: ServerContext,
  userId: string,
): Promise<Receipt> {
  const {cpf} = await accountOf(context.db, userId);
  const receipt = await context.db.transaction(async tx => {
    await lockCpf(tx, cpf);
    return beginErasure(context, tx, userId, 'request');
  });
  await hastenErasure(context, userId);
  return receipt;
}
