import {Refusal} from '@guiche/core/contract/problem';
import type {Collection} from '@guiche/core/records/collections';
import type {Db} from '@guiche/kit/database/types';
import {and, eq, sql, type SQL} from 'drizzle-orm';
import {collections, records} from './tables';
import type {Incoming} from './translate';

const BATCH = 500;

export interface Shelf {
  linkId: string;
  collection: Collection;
}

export function isShelf({linkId, collection}: Shelf): SQL | undefined {
  return and(
    eq(collections.linkId, linkId),
    eq(collections.collection, collection),
  );
}

export function hasIdIn(ids: string[]): SQL {
  return sql`${records.id} = any(${sql.param(ids)}::uuid[])`;
}

/**
 * Makes writers of one collection take turns. The link is locked first, as an
 * unlink or an erasure does, so either they wait or this finds nothing.
 */
export async function takeTurn(
  tx: Db,
  {linkId, collection}: Shelf,
): Promise<typeof collections.$inferSelect> {
  const [state] = await tx
    .update(collections)
    .set({turn: sql`${collections.turn} + 1`})
    .where(
      and(
        sql`${collections.linkId} = (select id from links where id = ${linkId} for key share)`,
        eq(collections.collection, collection),
      ),
    )
    .returning();
  if (!state) throw new Refusal('not_found');
  return state;
}

/** Tells the phone to fetch again a collection that it may already hold. */
export async function raiseVersion(tx: Db, shelf: Shelf): Promise<void> {
  await tx
    .update(collections)
    .set({version: sql`${collections.version} + 1`})
    .where(and(isShelf(shelf), sql`${collections.version} > 0`));
}

export async function writeRecords(
  tx: Db,
  {linkId, collection}: Shelf,
  turn: number,
  rows: Incoming[],
): Promise<void> {
  for (let from = 0; from < rows.length; from += BATCH) {
    const batch = JSON.stringify(rows.slice(from, from + BATCH));
    await tx.execute(sql`
      insert into records (link_id, collection, added_turn, id, platform_id, version,
        sort_key, status, tax_type, relationship_id, shown, hidden, digest)
      select ${linkId}::uuid, ${collection}, ${turn}::int, r.*
      from json_to_recordset(${batch}::text::json) r (
        id uuid, "platformId" text, version bigint, "sortKey" text, status text,
        "taxType" text, "relationshipId" uuid, shown text, hidden text, digest text)
      on conflict (id) do update set
        version = excluded.version, sort_key = excluded.sort_key,
        status = excluded.status, tax_type = excluded.tax_type,
        relationship_id = excluded.relationship_id, shown = excluded.shown,
        hidden = excluded.hidden, digest = excluded.digest`);
  }
}
