import {and, isNull, lte} from 'drizzle-orm';
import type {ServerContext} from '../context';
import {UNBOUND_MS} from './sessions';
import {emailCodes, sessions, users} from './tables';

export async function purgeLapsed({db, clock}: ServerContext): Promise<void> {
  const now = clock();
  const abandoned = lte(users.createdAt, new Date(+now - UNBOUND_MS));
  await db.delete(users).where(and(isNull(users.confirmedAt), abandoned));
  await db.delete(sessions).where(lte(sessions.expiresAt, now));
  await db.delete(emailCodes).where(lte(emailCodes.expiresAt, now));
}
