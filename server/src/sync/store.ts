import type {Collection} from '@guiche/core/records/collections';
import {rowsOf, type Db} from '@guiche/kit/database/types';
import {and, eq, sql} from 'drizzle-orm';
import type {ServerContext} from '../context';
import type {LinkKey} from '../links/held';
import {notifyOfArrivals} from '../notifications/create';
import {
  hasIdIn,
  isShelf,
  raiseVersion,
  takeTurn,
  writeRecords,
  type Shelf,
} from '../records/rows';
import {collections, records} from '../records/tables';
import {mergeListing, type Known, type Listing, type Merge} from './merge';
import {pulls} from './tables';

interface Outcome {
  changed: boolean;
  paidSlipIds: string[];
  notificationIds: string[];
}

function knownOf(tx: Db, shelf: Shelf, {asked}: Listing): Promise<Known[]> {
  const all = and(
    eq(records.linkId, shelf.linkId),
    eq(records.collection, shelf.collection),
  );
  // Plain SQL: Drizzle would map 50,000 rows without yielding to a payment.
  return rowsOf<Known>(
    tx,
    sql`select id, platform_id as "platformId", version::float8, digest, status,
          added_turn as "addedTurn"
        from records where ${asked ? hasIdIn(asked) : all}`,
  );
}

function newlyPaid({added, updated}: Merge, known: Known[]): string[] {
  const isPaid = (row: {status?: string | null}): boolean =>
    row.status === 'paid';
  const before = new Set(known.filter(isPaid).map(({id}) => id));
  const now = [...added, ...updated].filter(isPaid).map(({id}) => id);
  return now.filter(id => !before.has(id));
}

async function writeMerge(
  tx: Db,
  shelf: Shelf,
  turn: number,
  {added, updated, removed}: Merge,
): Promise<boolean> {
  await writeRecords(tx, shelf, turn, [...added, ...updated]);
  if (removed.length > 0) {
    await tx.delete(records).where(hasIdIn(removed.map(({id}) => id)));
  }
  const changed = added.length + updated.length + removed.length > 0;
  if (changed && shelf.collection === 'debts') {
    // A relationship's financial status follows from its debts.
    await raiseVersion(tx, {...shelf, collection: 'relationships'});
  }
  return changed;
}

async function applyListing(
  tx: Db,
  {id: linkId, userId, municipalityId}: LinkKey,
  collection: Collection,
  listing: Listing,
  now: Date,
): Promise<Outcome | null> {
  const shelf = {linkId, collection};
  const {version, turn, sweptTurn} = await takeTurn(tx, shelf);
  const known = await knownOf(tx, shelf, listing);
  const merge = await mergeListing(listing, known);
  // A later listing left these out, as when a representation has just ended.
  if (merge.added.length > 0 && listing.startedTurn < sweptTurn) return null;

  const wrote = await writeMerge(tx, shelf, turn, merge);
  const first = version === 0;
  const changed = first ? listing.asked === null : wrote;
  await tx
    .update(collections)
    .set({
      version: version + Number(changed),
      sweptTurn: merge.sweeps ? turn : sweptTurn,
    })
    .where(isShelf(shelf));
  // What an overtaken listing leaves out goes at once, but may have come back.
  const overtaken = listing.startedTurn < turn - 1;
  const unsure = [...merge.doubtful, ...(overtaken ? merge.removed : [])];
  if (unsure.length > 0) {
    const platformIds = unsure.map(({platformId}) => platformId);
    const pull = {municipalityId, linkId, topic: collection, platformIds};
    await tx.insert(pulls).values({...pull, lane: 'routine', queuedAt: now});
  }
  // Whatever a new link finds is old news.
  if (first) return {changed, paidSlipIds: [], notificationIds: []};
  const arrivals = {linkId, userId, collection, rows: merge.added};
  return {
    changed,
    paidSlipIds: collection === 'slips' ? newlyPaid(merge, known) : [],
    notificationIds: await notifyOfArrivals(tx, arrivals, now),
  };
}

/**
 * Stores a listing whole or not at all, and tells the phone. False means that
 * a later one overtook it, so the platform must be asked again.
 */
export async function storeListing(
  {db, clock, realtime}: ServerContext,
  link: LinkKey,
  collection: Collection,
  listing: Listing,
): Promise<boolean> {
  const outcome = await db.transaction(tx =>
    applyListing(tx, link, collection, listing, clock()),
  );
  if (!outcome) return false;
  const {id: linkId, userId} = link;
  for (const slipId of outcome.paidSlipIds) {
    realtime.emit(userId, 'slip-paid', {slipId});
  }
  if (outcome.changed) realtime.emit(userId, 'changed', {linkId, collection});
  for (const notificationId of outcome.notificationIds) {
    realtime.emit(userId, 'new-item', {notificationId});
  }
  return true;
}
