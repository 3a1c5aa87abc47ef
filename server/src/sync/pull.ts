import type {CitizenRecord} from '@guiche/core/api/records';
import type {PlatformRecord} from '@guiche/core/connector/records';
import {Refusal} from '@guiche/core/contract/problem';
import type {Collection} from '@guiche/core/records/collections';
import pLimit from 'p-limit';
import type {ServerContext} from '../context';
import type {HeldLink} from '../links/held';
import {findRecord} from '../records/find';
import {serverIdOf} from '../records/ids';
import {isShelf} from '../records/rows';
import {collections} from '../records/tables';
import {checkRecords, fetchAll, fetchSome, isOffered} from './fetch';
import type {Listing} from './merge';
import {storeListing} from './store';

/** Past this many records, one listing costs less than asking for each. */
const MAX_ASKED_BY_ID = 24;
const MAX_READS = 4;
const LARGE_LISTING = 500;

// Long transactions may take only a few connections, leaving the rest free.
const largeStores = pLimit(3);

async function turnOf(
  {db}: ServerContext,
  link: HeldLink,
  collection: Collection,
): Promise<number> {
  const [state] = await db
    .select({turn: collections.turn})
    .from(collections)
    .where(isShelf({linkId: link.id, collection}));
  if (!state) throw new Refusal('not_found');
  return state.turn;
}

async function readListing(
  context: ServerContext,
  link: HeldLink,
  collection: Collection,
  platformIds: string[] | null,
): Promise<Listing> {
  const startedTurn = await turnOf(context, link, collection);
  if (!isOffered(link.city.profile, collection)) {
    return {startedTurn, rows: [], asked: null};
  }
  if (!platformIds || platformIds.length > MAX_ASKED_BY_ID) {
    const rows = await fetchAll(context, link, collection);
    return {startedTurn, rows, asked: null};
  }
  return {
    startedTurn,
    rows: await fetchSome(context, link, collection, platformIds),
    asked: platformIds.map(id => serverIdOf(link.id, collection, id)),
  };
}

/** Reads these records from the platform now, or all of them with null. */
export async function pullRecords(
  context: ServerContext,
  link: HeldLink,
  collection: Collection,
  platformIds: readonly string[] | null,
): Promise<void> {
  const distinct = platformIds && [...new Set(platformIds)];
  for (let reads = 0; reads < MAX_READS; reads += 1) {
    const listing = await readListing(context, link, collection, distinct);
    const store = (): Promise<boolean> =>
      storeListing(context, link, collection, listing);
    const large = listing.rows.length > LARGE_LISTING;
    if (await (large ? largeStores(store) : store())) return;
  }
  const detail = `${collection} kept changing while being read`;
  throw new Refusal('platform_unreachable', {detail});
}

/** Makes a call that answers with a record, and stores that record. */
export async function storeAnswer<C extends Collection>(
  context: ServerContext,
  link: HeldLink,
  collection: C,
  call: () => Promise<PlatformRecord<C>>,
): Promise<CitizenRecord<C>> {
  const startedTurn = await turnOf(context, link, collection);
  const answer = await call();
  const id = serverIdOf(link.id, collection, answer.id);
  const rows = await checkRecords(context, link, collection, [answer]);
  const listing = {startedTurn, rows, asked: [id]};
  if (!(await storeListing(context, link, collection, listing))) {
    await pullRecords(context, link, collection, [answer.id]);
  }
  if (rows.length === 0) throw new Refusal('slip_rejected');
  return (await findRecord(context, link.userId, collection, id)).record;
}
