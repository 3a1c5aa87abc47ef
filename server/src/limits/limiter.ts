import {isRefusal, PROBLEMS, Refusal} from '@guiche/core/contract/problem';
import {and, eq, lte, sql} from 'drizzle-orm';
import type {ServerContext} from '../context';
import {keyedHash} from './keyed-hash';
import {rateCounts} from './tables';

export interface Limit {
  name: string;
  max: number;
  windowMs: number;
}

/** A limit, and whom it is counted for. */
export type Quota = readonly [limit: Limit, ...whom: string[]];

export interface Counted {
  key: string;
  resetsAt: Date;
}

async function countOne(
  context: ServerContext,
  [limit, ...whom]: Quota,
): Promise<Counted> {
  const {db, clock} = context;
  const now = clock();
  const key = keyedHash(context, 'limit', limit.name, ...whom);
  const lapsed = lte(rateCounts.resetsAt, now);
  const [counted] = await db
    .insert(rateCounts)
    .values({key, count: 1, resetsAt: new Date(+now + limit.windowMs)})
    .onConflictDoUpdate({
      target: rateCounts.key,
      set: {
        count: sql`case when ${lapsed} then 1 else ${rateCounts.count} + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${rateCounts.resetsAt} end`,
      },
      setWhere: sql`${lapsed} or ${rateCounts.count} < ${limit.max}`,
    })
    .returning();
  if (counted) return counted;
  const [full] = await db
    .select()
    .from(rateCounts)
    .where(eq(rateCounts.key, key));
  const waitMs = +(full?.resetsAt ?? now) - +now;
  const retryAfterSeconds = Math.max(1, Math.ceil(waitMs / 1000));
  throw new Refusal('rate_limited', {retryAfterSeconds});
}

export async function giveBack(
  {db}: ServerContext,
  all: Counted[],
): Promise<void> {
  for (const {key, resetsAt} of all) {
    await db
      .update(rateCounts)
      .set({count: sql`${rateCounts.count} - 1`})
      .where(and(eq(rateCounts.key, key), eq(rateCounts.resetsAt, resetsAt)));
  }
}

/**
 * Counts one use of each quota, or of none when one is full. List the
 * narrowest first, so that a refused caller takes nothing from the others.
 */
export async function spend(
  context: ServerContext,
  quotas: Quota[],
): Promise<Counted[]> {
  const counted: Counted[] = [];
  try {
    for (const quota of quotas) counted.push(await countOne(context, quota));
    return counted;
  } catch (error) {
    await giveBack(context, counted);
    throw error;
  }
}

/**
 * Counts an attempt only if it is refused through the caller's own fault. It is
 * counted first and given back after, or parallel guesses would all get in.
 */
export async function countingFailures<Result>(
  context: ServerContext,
  quotas: Quota[],
  attempt: () => Promise<Result>,
): Promise<Result> {
  const counted = await spend(context, quotas);
  let failed = false;
  try {
    return await attempt();
  } catch (error) {
    failed = isRefusal(error) && PROBLEMS[error.code][0] < 500;
    throw error;
  } finally {
    if (!failed) await giveBack(context, counted);
  }
}

export async function purgeRateCounts({
  db,
  clock,
}: ServerContext): Promise<void> {
  await db.delete(rateCounts).where(lte(rateCounts.resetsAt, clock()));
}
