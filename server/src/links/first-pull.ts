import {setTimeout as delay} from 'node:timers/promises';
import type {Link} from '@guiche/core/api/municipalities';
import {isRefusal} from '@guiche/core/contract/problem';
import type {Collection} from '@guiche/core/records/collections';
import {and, eq, inArray} from 'drizzle-orm';
import type {ServerContext} from '../context';
import {collections} from '../records/tables';
import {pullRecords} from '../sync/pull';
import {runPulls} from '../sync/puller';
import type {Pull} from '../sync/tables';
import type {Workers} from '../sync/workers';
import {linkOf, linksOf} from './describe';
import {heldLink} from './held';
import {links} from './tables';

const ESSENTIAL: Collection[] = ['relationships', 'debts'];
const PATIENCE_MS = 2000;

export interface NewLink {
  linkId: string;
  userId: string;
  queued: Pull[];
}

/** False when a repeated request has read the debts, and so has given it out. */
function discardIfUnread(
  {db}: ServerContext,
  linkId: string,
): Promise<boolean> {
  const link = eq(links.id, linkId);
  const unread = and(
    eq(collections.linkId, linkId),
    inArray(collections.collection, ESSENTIAL),
    eq(collections.version, 0),
  );
  return db.transaction(async tx => {
    // Waits for any listing that is being stored, and keeps out the next.
    const found = await tx.select().from(links).where(link).for('update');
    const read = (await tx.$count(collections, unread)) === 0;
    if (found.length > 0 && read) return false;
    await tx.delete(links).where(link);
    return true;
  });
}

export async function firstPull(
  context: ServerContext,
  workers: Workers,
  {linkId, userId, queued}: NewLink,
): Promise<void> {
  const isEssential = ({topic}: Pull): boolean =>
    ESSENTIAL.some(collection => collection === topic);
  const run = (pull: Pull): Promise<void> => runPulls(context, [pull]);
  try {
    await Promise.all(queued.filter(isEssential).map(run));
  } catch (error) {
    if (await discardIfUnread(context, linkId)) {
      context.realtime.emit(userId, 'changed', {linkId});
      throw error;
    }
  }
  const rest = Promise.allSettled(queued.filter(p => !isEssential(p)).map(run));
  workers.adopt(rest);
  await Promise.race([rest, delay(PATIENCE_MS, undefined, {ref: false})]);
}

/** A repeated request may find a link whose first pull has not ended. */
export async function existingLink(
  context: ServerContext,
  {userId, municipalityId}: {userId: string; municipalityId: string},
): Promise<Link | undefined> {
  const all = await linksOf(context, userId);
  const link = all.find(one => one.municipalityId === municipalityId);
  const missing = ESSENTIAL.filter(one => link?.versions[one] === 0);
  if (!link || missing.length === 0) return link;
  try {
    const held = await heldLink(context, link.id);
    await Promise.all(missing.map(c => pullRecords(context, held, c, null)));
    return await linkOf(context, userId, link.id);
  } catch (error) {
    const discarded =
      isRefusal(error, 'not_found') &&
      (await context.db.$count(links, eq(links.id, link.id))) === 0;
    if (discarded) return undefined;
    throw error;
  }
}
