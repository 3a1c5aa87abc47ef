import type {User} from '@guiche/core/api/account';
import {hintOf} from '@guiche/core/documents/email-hint';
import {eq} from 'drizzle-orm';
import type {FastifyRequest} from 'fastify';
import type {Citizen, ServerContext} from '../context';
import {askerOf} from '../limits/asker';
import {newEmailLetter, newPasswordLetter} from '../mail/announcements';
import {enqueueMail, hastenMail} from '../mail/outbox';
import {recordAccess} from '../privacy/access-records';
import {
  accountOf,
  holderOf,
  lockAccount,
  storePushToken,
  toUser,
} from './accounts';
import {mailCodeIfRegistered, redeemBlindCode} from './blind-codes';
import {mailCode, redeemCode, type CodeSlot} from './codes';
import {checkPassword, hashPassword} from './passwords';
import {revokeAccess} from './sessions';
import {emailCodes, users, type Account} from './tables';

async function setPassword(
  context: ServerContext,
  userId: string,
  password: string,
  exceptSessionId?: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await context.db.transaction(async tx => {
    const {email} = await lockAccount(tx, userId);
    await tx.update(users).set({passwordHash}).where(eq(users.id, userId));
    await revokeAccess(tx, userId, exceptSessionId);
    if (!exceptSessionId) await storePushToken(tx, userId, null);
    await enqueueMail(context, tx, email, newPasswordLetter(context.clock()));
  });
  await context.realtime.endSessions({userId, exceptSessionId});
  hastenMail(context);
}

export async function changeOwnPassword(
  context: ServerContext,
  {userId, sessionId}: Citizen,
  {currentPassword, password}: {currentPassword: string; password: string},
): Promise<void> {
  await checkPassword(context, userId, currentPassword);
  await setPassword(context, userId, password, sessionId);
}

async function resetSlot(
  {db}: ServerContext,
  request: FastifyRequest,
  cpf: string,
): Promise<CodeSlot> {
  const holder = await holderOf(db, cpf);
  const asker = askerOf(request, holder?.boundDeviceId);
  return {purpose: 'reset', target: cpf, asker};
}

export async function mailResetCode(
  context: ServerContext,
  request: FastifyRequest,
  cpf: string,
): Promise<void> {
  await mailCodeIfRegistered(context, await resetSlot(context, request, cpf));
}

export async function resetWithCode(
  context: ServerContext,
  request: FastifyRequest,
  {cpf, code, password}: {cpf: string; code: string; password: string},
): Promise<void> {
  const slot = await resetSlot(context, request, cpf);
  const {userId} = await redeemBlindCode(context, slot, code);
  await setPassword(context, userId, password);
  await recordAccess(context, request, userId);
}

// Not trusted, though it is the bound device: a guessed code would pass off
// someone else's address as proved, and cities link on that. Counted per CPF,
// so that deleting the account and starting afresh buys no more guesses.
function emailSlot(request: FastifyRequest, {cpf}: Account): CodeSlot {
  return {purpose: 'email', target: cpf, asker: askerOf(request)};
}

export async function mailEmailChangeCode(
  context: ServerContext,
  request: FastifyRequest,
  {userId}: Citizen,
  {email, password}: {email: string; password: string},
): Promise<void> {
  const account = await checkPassword(context, userId, password);
  await mailCode(context, emailSlot(request, account), {userId, to: email});
}

export async function confirmEmailChange(
  context: ServerContext,
  request: FastifyRequest,
  {userId}: Citizen,
  code: string,
): Promise<User> {
  const slot = emailSlot(request, await accountOf(context.db, userId));
  const {to: email} = await redeemCode(context, slot, code);
  const before = await context.db.transaction(async tx => {
    const account = await lockAccount(tx, userId);
    await tx.update(users).set({email}).where(eq(users.id, userId));
    // Codes that went to the old address stop working with it.
    await tx.delete(emailCodes).where(eq(emailCodes.userId, userId));
    const letter = newEmailLetter(hintOf(email), context.clock());
    await enqueueMail(context, tx, account.email, letter);
    return account;
  });
  hastenMail(context);
  return toUser({...before, email});
}
