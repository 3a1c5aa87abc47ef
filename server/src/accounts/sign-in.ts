import {Refusal} from '@guiche/core/contract/problem';
import type {Db} from '@guiche/kit/database/types';
import {desc, eq, isNotNull} from 'drizzle-orm';
import type {FastifyRequest} from 'fastify';
import type {Citizen, ServerContext} from '../context';
import {askerOf} from '../limits/asker';
import {countingFailures} from '../limits/limiter';
import {wrongPasswords} from '../limits/policy';
import {recordAccess} from '../privacy/access-records';
import {
  boundDeviceOf,
  holderOf,
  lockAccount,
  storePushToken,
  unconfirmedWith,
} from './accounts';
import {hashPassword, isPasswordOf} from './passwords';
import {openSession} from './sessions';
import {sessions, users, type Account} from './tables';

// Each costs a password hash. One that is crowded out can register again.
const REGISTRATIONS_TRIED = 3;

function registrationsOf(db: Db, cpf: string): Promise<Account[]> {
  return db
    .select()
    .from(users)
    .where(unconfirmedWith(cpf))
    .orderBy(desc(isNotNull(users.vouchedBy)), desc(users.createdAt))
    .limit(REGISTRATIONS_TRIED);
}

async function openedBy(
  password: string,
  candidates: Account[],
): Promise<Account> {
  for (const account of candidates) {
    if (await isPasswordOf(account, password)) return account;
  }
  // An unknown CPF takes as long to refuse as a wrong password.
  if (candidates.length === 0) await hashPassword(password);
  throw new Refusal('wrong_credentials');
}

export async function signIn(
  context: ServerContext,
  request: FastifyRequest,
  {cpf, password}: {cpf: string; password: string},
): Promise<{token: string; deviceBound: boolean}> {
  const {db, clock} = context;
  const holder = await holderOf(db, cpf);
  const asker = askerOf(request, holder?.boundDeviceId);
  // Counted per password, so a reset lets the owner in whatever was guessed.
  const quotas = wrongPasswords(`${cpf}:${holder?.passwordHash}`, asker);
  const {id: userId, passwordHash} = await countingFailures(
    context,
    quotas,
    async () =>
      openedBy(password, holder ? [holder] : await registrationsOf(db, cpf)),
  );
  const signedIn = await db.transaction(async tx => {
    // The password or the device may have changed while the hash was checked.
    const account = await lockAccount(tx, userId);
    if (account.passwordHash !== passwordHash) {
      throw new Refusal('wrong_credentials');
    }
    const deviceId = asker.device;
    const bound = (await boundDeviceOf(tx, userId))?.deviceId === deviceId;
    const token = await openSession(tx, {
      userId,
      deviceId,
      bound,
      now: clock(),
    });
    return {token, deviceBound: bound};
  });
  await recordAccess(context, request, userId);
  return signedIn;
}

/** The device stays bound, so signing in on it again needs no code. */
export async function signOut(
  {db, realtime}: ServerContext,
  {userId, sessionId, deviceId}: Citizen,
): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
  await storePushToken(db, userId, null, deviceId);
  await realtime.endSessions({userId, sessionId});
}
