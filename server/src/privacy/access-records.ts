import type {Db} from '@guiche/kit/database/types';
import {and, eq, not, sql} from 'drizzle-orm';
import type {FastifyRequest} from 'fastify';
import type {ServerContext} from '../context';
import {accessRecords} from './tables';

export type AccessRecord = Omit<typeof accessRecords.$inferSelect, 'userId'>;

/** Behind a proxy the socket's port is the proxy's, so it must pass the real one. */
function sourcePortOf(request: FastifyRequest): number | null {
  const proxied = (request.ips?.length ?? 1) > 1;
  const port = Number(
    proxied ? request.headers['x-real-port'] : request.socket.remotePort,
  );
  return Number.isInteger(port) && port > 0 && port < 65536 ? port : null;
}

export async function recordAccess(
  {db, clock}: ServerContext,
  request: FastifyRequest,
  userId: string,
): Promise<void> {
  // A socket that has closed no longer knows its peer.
  if (!request.ip) return;
  await db.insert(accessRecords).values({
    userId,
    at: clock(),
    address: request.ip,
    port: sourcePortOf(request),
  });
}

export function accessRecordsOf(
  db: Db,
  userId: string,
): Promise<AccessRecord[]> {
  const {at, address, port, held} = accessRecords;
  return db
    .select({at, address, port, held})
    .from(accessRecords)
    .where(eq(accessRecords.userId, userId))
    .orderBy(at);
}

/** Starts or ends a legal hold, and returns how many records it covers. */
export async function holdAccessRecords(
  db: Db,
  userId: string,
  held: boolean,
): Promise<number> {
  const changed = await db
    .update(accessRecords)
    .set({held})
    .where(eq(accessRecords.userId, userId))
    .returning({at: accessRecords.at});
  return changed.length;
}

export async function purgeAccessRecords({
  db,
  clock,
}: ServerContext): Promise<void> {
  const lapsed = sql`${accessRecords.at} < ${clock().toISOString()}::timestamptz - interval '6 months'`;
  await db.delete(accessRecords).where(and(lapsed, not(accessRecords.held)));
}
