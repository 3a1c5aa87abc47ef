import type {recoverAccount, register} from '@guiche/core/api/account';
import {lookUpPerson, redeemCode} from '@guiche/core/connector/routes';
import {isRefusal, Refusal} from '@guiche/core/contract/problem';
import type {RouteRequest} from '@guiche/core/contract/route';
import type {Db} from '@guiche/kit/database/types';
import {randomUUID} from 'node:crypto';
import type {FastifyRequest} from 'fastify';
import type {ServerContext} from '../context';
import {askerOf} from '../limits/asker';
import {countingFailures, spend} from '../limits/limiter';
import {
  FAILURES_PER_NETWORK,
  REGISTRATIONS_PER_NETWORK,
  wrongCodes,
} from '../limits/policy';
import {recordAccess} from '../privacy/access-records';
import {beginErasure, hastenErasure} from '../privacy/deletion';
import {holderOf, lockCpf, unconfirmedWith} from './accounts';
import {hashPassword} from './passwords';
import {openSession} from './sessions';
import {prefs, users} from './tables';

type Registration = RouteRequest<typeof register>['body'];
type Recovery = RouteRequest<typeof recoverAccount>['body'];

interface Started {
  userId: string;
  token: string;
}

async function startAccount(
  tx: Db,
  account: typeof users.$inferInsert,
  deviceId: string,
): Promise<Started> {
  const userId = randomUUID();
  await tx.insert(users).values({...account, id: userId});
  await tx.insert(prefs).values({userId});
  const now = account.createdAt;
  const token = await openSession(tx, {userId, deviceId, bound: false, now});
  return {userId, token};
}

/**
 * Each registration is a row of its own until one proves its e-mail, so that
 * nobody can block, or change, the one that the CPF's owner has under way.
 */
export async function registerAccount(
  context: ServerContext,
  request: FastifyRequest,
  {password, ...person}: Registration,
): Promise<string> {
  const {db, clock} = context;
  const {network, device} = askerOf(request);
  await countingFailures(
    context,
    [[FAILURES_PER_NETWORK, network]],
    async () => {
      if (await holderOf(db, person.cpf)) throw new Refusal('cpf_taken');
    },
  );
  await spend(context, [[REGISTRATIONS_PER_NETWORK, network]]);
  const passwordHash = await hashPassword(password);
  const {userId, token} = await db.transaction(tx =>
    startAccount(tx, {...person, passwordHash, createdAt: clock()}, device),
  );
  await recordAccess(context, request, userId);
  return token;
}

async function spendRecoveryCode(
  {connectors}: ServerContext,
  {municipalityId, cpf, code}: Recovery,
): Promise<void> {
  const city = await connectors.get(municipalityId);
  try {
    const {personId} = await city.call(lookUpPerson, {body: {cpf}});
    await city.call(redeemCode, {
      params: {personId},
      body: {requestId: randomUUID(), purpose: 'recovery', code},
    });
  } catch (error) {
    // Anyone can call this, so it must not tell who pays tax in a city.
    throw isRefusal(error, 'no_record') ? new Refusal('invalid_code') : error;
  }
}

/** The city saw the person's papers, which outranks whoever holds the CPF. */
export async function recoverWithCityCode(
  context: ServerContext,
  request: FastifyRequest,
  recovery: Recovery,
): Promise<string> {
  const {cpf, name, email, phone, municipalityId: vouchedBy} = recovery;
  const asker = askerOf(request);
  await countingFailures(context, wrongCodes(`recovery:${cpf}`, asker), () =>
    spendRecoveryCode(context, recovery),
  );
  const passwordHash = await hashPassword(recovery.password);
  const createdAt = context.clock();
  const fresh = {cpf, name, email, phone, passwordHash, vouchedBy, createdAt};
  const {holder, userId, token} = await context.db.transaction(async tx => {
    await lockCpf(tx, cpf);
    const holder = await holderOf(tx, cpf);
    if (holder) await beginErasure(context, tx, holder.id, 'recovery');
    await tx.delete(users).where(unconfirmedWith(cpf));
    return {holder, ...(await startAccount(tx, fresh, asker.device))};
  });
  if (holder) await hastenErasure(context, holder.id);
  await recordAccess(context, request, userId);
  return token;
}
