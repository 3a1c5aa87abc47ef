import type {Db} from '@guiche/kit/database/types';
import {newSecret, sha256Hex} from '@guiche/kit/secrets';
import {millisecondsInDay} from 'date-fns/constants';
import {and, desc, eq, inArray, ne} from 'drizzle-orm';
import {emailCodes, sessions} from './tables';

/** How long a sign-in, or a registration, may wait for its e-mailed code. */
export const UNBOUND_MS = millisecondsInDay;
const SESSIONS_PER_DEVICE = 10;

interface Opening {
  userId: string;
  deviceId: string;
  bound: boolean;
  now: Date;
}

export async function openSession(
  tx: Db,
  {userId, deviceId, bound, now}: Opening,
): Promise<string> {
  const surplus = tx
    .select({id: sessions.id})
    .from(sessions)
    .where(and(eq(sessions.userId, userId), eq(sessions.deviceId, deviceId)))
    .orderBy(desc(sessions.createdAt))
    .offset(SESSIONS_PER_DEVICE - 1);
  await tx.delete(sessions).where(inArray(sessions.id, surplus));
  const token = newSecret();
  await tx.insert(sessions).values({
    userId,
    deviceId,
    tokenHash: sha256Hex(token),
    state: bound ? 'bound' : 'unbound',
    createdAt: now,
    expiresAt: bound ? null : new Date(+now + UNBOUND_MS),
  });
  return token;
}

/** Ends whatever an old password or address could still let in. */
export async function revokeAccess(
  tx: Db,
  userId: string,
  exceptSessionId?: string,
): Promise<void> {
  const others = exceptSessionId ? ne(sessions.id, exceptSessionId) : undefined;
  await tx.delete(sessions).where(and(eq(sessions.userId, userId), others));
  await tx.delete(emailCodes).where(eq(emailCodes.userId, userId));
}
