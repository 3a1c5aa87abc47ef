import type {bindDevice, getBinding} from '@guiche/core/api/account';
import {Refusal} from '@guiche/core/contract/problem';
import type {RouteOutput, RouteRequest} from '@guiche/core/contract/route';
import {hintOf} from '@guiche/core/documents/email-hint';
import type {Db} from '@guiche/kit/database/types';
import {millisecondsInDay} from 'date-fns/constants';
import {and, eq, ne} from 'drizzle-orm';
import type {FastifyRequest} from 'fastify';
import type {Citizen, ServerContext} from '../context';
import {askerOf} from '../limits/asker';
import {newDeviceLetter} from '../mail/announcements';
import {enqueueMail, hastenMail} from '../mail/outbox';
import {beginErasure, hastenErasure} from '../privacy/deletion';
import {
  accountOf,
  activeDeviceOf,
  boundDeviceOf,
  holderOf,
  lockAccount,
  lockCpf,
  toDevice,
} from './accounts';
import {mailCode, redeemCode, type CodeSlot} from './codes';
import {openSession} from './sessions';
import {devices, sessions, users, type Account} from './tables';

type Binding = RouteRequest<typeof bindDevice>['body'];

/** How long a replaced device is told why, before its token is just unknown. */
const REPLACED_MS = 90 * millisecondsInDay;
const UNNAMED = {ios: 'iPhone', android: 'Android', web: 'Navegador'};

// Counted per CPF and address, so that registering again buys no more guesses,
// and a stranger with their own address uses up none of the owner's.
function slotOf({cpf, email}: Account, request: FastifyRequest): CodeSlot {
  return {
    purpose: 'device',
    target: `${cpf}:${email}`,
    asker: askerOf(request),
  };
}

/** Whoever holds the CPF, if this account has the right to displace them. */
async function rivalOf(db: Db, account: Account): Promise<Account | undefined> {
  const rival = account.confirmedAt
    ? undefined
    : await holderOf(db, account.cpf);
  if (rival && !account.vouchedBy) throw new Refusal('cpf_taken');
  return rival;
}

export async function describeBinding(
  {db}: ServerContext,
  {userId, deviceId}: Citizen,
): Promise<RouteOutput<typeof getBinding>> {
  const {email} = await accountOf(db, userId);
  const bound = await boundDeviceOf(db, userId);
  const other = bound && bound.deviceId !== deviceId;
  return {emailHint: hintOf(email), replaces: other ? toDevice(bound) : null};
}

export async function mailDeviceCode(
  context: ServerContext,
  request: FastifyRequest,
  {userId}: Citizen,
): Promise<void> {
  const account = await accountOf(context.db, userId);
  await rivalOf(context.db, account);
  await mailCode(context, slotOf(account, request), {
    userId,
    to: account.email,
  });
}

async function replaceDevice(
  tx: Db,
  {userId, deviceId, sessionId}: Citizen,
  device: Pick<typeof devices.$inferSelect, 'name' | 'platform' | 'pushToken'>,
  now: Date,
): Promise<string> {
  const ended = await tx
    .delete(sessions)
    .where(eq(sessions.id, sessionId))
    .returning();
  // A reset, or another device's binding, may have got in first.
  if (ended.length === 0) throw new Refusal('unauthenticated');
  if (ended[0]?.state === 'replaced') throw new Refusal('device_inactive');
  await tx
    .update(sessions)
    .set({state: 'replaced', expiresAt: new Date(+now + REPLACED_MS)})
    .where(and(eq(sessions.userId, userId), ne(sessions.state, 'replaced')));
  await tx
    .update(devices)
    .set({active: false, pushToken: null})
    .where(activeDeviceOf(userId));
  await tx
    .insert(devices)
    .values({...device, userId, deviceId, boundAt: now, active: true});
  return openSession(tx, {userId, deviceId, bound: true, now});
}

/** The first binding also proves the e-mail, and so takes the CPF. */
export async function bindWithCode(
  context: ServerContext,
  request: FastifyRequest,
  citizen: Citizen,
  {code, platform, pushToken, name: givenName}: Binding,
): Promise<string> {
  const {db, clock, realtime} = context;
  const {userId} = citizen;
  const claimed = await accountOf(db, userId);
  const proof = await redeemCode(context, slotOf(claimed, request), code);
  if (proof.userId !== userId) throw new Refusal('invalid_code');
  const name = givenName?.replace(/\s+/g, ' ') || UNNAMED[platform];
  const device = {name, platform, pushToken: pushToken || null};
  const {token, rival} = await db.transaction(async tx => {
    await lockCpf(tx, claimed.cpf);
    const account = await lockAccount(tx, userId);
    const rival = await rivalOf(tx, account);
    if (rival) await beginErasure(context, tx, rival.id, 'recovery');
    const now = clock();
    if (account.confirmedAt) {
      await enqueueMail(context, tx, account.email, newDeviceLetter(name, now));
    } else {
      await tx
        .update(users)
        .set({confirmedAt: now})
        .where(eq(users.id, userId));
    }
    return {rival, token: await replaceDevice(tx, citizen, device, now)};
  });
  if (rival) await hastenErasure(context, rival.id);
  if (claimed.confirmedAt) {
    await realtime.endSessions({userId});
    hastenMail(context);
  }
  return token;
}
