import type {Db} from '@guiche/kit/database/types';
import {newSecret, sha256Hex} from '@guiche/kit/secrets';
import {and, eq, lte, sql} from 'drizzle-orm';
import {sessions} from '../accounts/tables';
import {socketTickets} from './tables';

const VALID_MS = 30_000;

export interface SocketOwner {
  userId: string;
  sessionId: string;
}

export async function issueTicket(
  db: Db,
  sessionId: string,
  now: Date,
): Promise<string> {
  const ticket = newSecret();
  const unused = and(
    eq(socketTickets.sessionId, sessionId),
    lte(socketTickets.expiresAt, now),
  );
  await db.delete(socketTickets).where(unused);
  await db.insert(socketTickets).values({
    ticketHash: sha256Hex(ticket),
    sessionId,
    expiresAt: new Date(+now + VALID_MS),
  });
  return ticket;
}

export async function boundSessions(
  db: Db,
  sessionIds: string[],
): Promise<SocketOwner[]> {
  return db
    .select({userId: sessions.userId, sessionId: sessions.id})
    .from(sessions)
    .where(
      and(
        sql`${sessions.id} = any(${sql.param(sessionIds)}::uuid[])`,
        eq(sessions.state, 'bound'),
      ),
    );
}

export async function redeemTicket(
  db: Db,
  ticket: unknown,
  now: Date,
): Promise<SocketOwner | undefined> {
  if (typeof ticket !== 'string') return undefined;
  const [taken] = await db
    .delete(socketTickets)
    .where(eq(socketTickets.ticketHash, sha256Hex(ticket)))
    .returning();
  if (!taken || taken.expiresAt <= now) return undefined;
  const [owner] = await boundSessions(db, [taken.sessionId]);
  return owner;
}
