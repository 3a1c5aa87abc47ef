import {instant} from '@guiche/core/contract/fields';
import type {Db} from '@guiche/kit/database/types';
import {eq} from 'drizzle-orm';
import * as z from 'zod';
import {eraseRows, type Erasure} from './erase';
import {erasures} from './tables';

// A restored backup brings back the accounts erased since it was taken.

export const exportedErasure = z.object({
  protocol: z.string().min(1).max(40),
  userId: z.uuid(),
  requestedAt: instant.transform(at => new Date(at)),
});

export function exportErasures(
  db: Db,
): Promise<(typeof erasures.$inferSelect)[]> {
  return db.select().from(erasures).orderBy(erasures.requestedAt);
}

export async function erasedUserOf(
  db: Db,
  protocol: string,
): Promise<string | undefined> {
  const [erasure] = await db
    .select()
    .from(erasures)
    .where(eq(erasures.protocol, protocol));
  return erasure?.userId;
}

/** Says whether the account was back. The citizen is not mailed again. */
export function reapplyErasure(
  db: Db,
  erasure: Erasure,
  now: Date,
): Promise<boolean> {
  return db.transaction(async tx => {
    await tx
      .insert(erasures)
      .values({...erasure, erasedAt: now})
      .onConflictDoNothing();
    if ((await eraseRows(tx, erasure)) === undefined) return false;
    await tx
      .update(erasures)
      .set({erasedAt: now, rewrittenAt: null})
      .where(eq(erasures.userId, erasure.userId));
    return true;
  });
}
