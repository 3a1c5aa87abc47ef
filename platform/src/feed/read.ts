import {change, type Change} from '@guiche/core/connector/routes';
import {rowsOf, type Db} from '@guiche/kit/database/types';
import {millisecondsInDay} from 'date-fns/constants';
import {and, eq, gt, sql} from 'drizzle-orm';
import type {PlatformContext} from '../context';
import {everything} from './append';
import {changes, feeds} from './tables';

// An id taken before a commit can land behind a reader's cursor. So entries
// get their position here, once committed, and writers never wait on readers.

type Feed = typeof feeds.$inferSelect;

const KEPT_MS = 7 * millisecondsInDay;

/** Readers of one city take turns from here until they commit. */
async function lockFeed(tx: Db, ibgeCode: string, now: Date): Promise<Feed> {
  // Starting from the clock puts an earlier database's cursors out of range.
  const start = now.getTime();
  const [feed] = await tx
    .insert(feeds)
    .values({ibgeCode, lastPosition: start, prunedThrough: start})
    .onConflictDoUpdate({target: feeds.ibgeCode, set: {ibgeCode}})
    .returning();
  return feed as Feed;
}

/** Numbers the entries committed since last time; returns the last number. */
async function place(tx: Db, feed: Feed, now: Date): Promise<number> {
  const [{last}] = (await rowsOf(
    tx,
    sql`
      with placed as (
        update changes set positioned_at = ${now.toISOString()},
          position = ${feed.lastPosition}::bigint + rank
        from (
          select id, row_number() over (order by id) as rank from changes
          where ibge_code = ${feed.ibgeCode} and position is null) fresh
        where changes.id = fresh.id returning 1
      )
      update feeds
      set last_position = last_position + (select count(*) from placed)
      where ibge_code = ${feed.ibgeCode}
      returning last_position::float8 as last`,
  )) as [{last: number}];
  return last;
}

export function readChanges(
  {db, clock}: PlatformContext,
  ibgeCode: string,
  {cursor, limit}: {cursor?: string; limit: number},
): Promise<{items: Change[]; nextCursor: string}> {
  return db.transaction(async tx => {
    const feed = await lockFeed(tx, ibgeCode, clock());
    const latest = String(await place(tx, feed, clock()));
    if (cursor === undefined) return {items: [], nextCursor: latest};
    const after = /^\d{1,15}$/.test(cursor) ? Number(cursor) : -1;
    // Pruned away, or ahead of a restored backup: the reader rereads it all.
    if (after < feed.prunedThrough || after > feed.lastPosition) {
      return {
        items: everything(change.shape.topic.options),
        nextCursor: latest,
      };
    }
    const items = await tx
      .select()
      .from(changes)
      .where(and(eq(changes.ibgeCode, ibgeCode), gt(changes.position, after)))
      .orderBy(changes.position)
      .limit(limit);
    return {items, nextCursor: String(items.at(-1)?.position ?? after)};
  });
}

export function pruneChanges(
  {db, clock}: PlatformContext,
  ibgeCode: string,
): Promise<void> {
  return db.transaction(async tx => {
    await place(tx, await lockFeed(tx, ibgeCode, clock()), clock());
    const before = new Date(clock().getTime() - KEPT_MS).toISOString();
    await tx.execute(sql`
      with pruned as (
        delete from changes
        where ibge_code = ${ibgeCode} and positioned_at < ${before}
        returning position
      )
      update feeds set pruned_through
        = greatest(pruned_through, (select max(position) from pruned))
      where ibge_code = ${ibgeCode}`);
  });
}
