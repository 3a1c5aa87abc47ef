import type {PlatformRecord} from '@guiche/core/connector/records';
import {listRecords} from '@guiche/core/connector/routes';
import {Refusal} from '@guiche/core/contract/problem';
import type {Page} from '@guiche/core/contract/route';
import type {CityProfile} from '@guiche/core/records/city';
import type {Collection} from '@guiche/core/records/collections';
import type {ServerContext} from '../context';
import type {HeldLink} from '../links/held';
import {translate, type Incoming} from '../records/translate';
import {admitSlips, type PlatformSlip} from '../slips/admit';

export const MAX_RECORDS = 200_000;
const MAX_PAGES = 5000;
// Checking a page holds the event loop, and a payment needs many turns of it.
const PAGE_SIZE = 200;

export function isOffered(
  {services}: CityProfile,
  collection: Collection,
): boolean {
  if (collection === 'relationships') return true;
  return services.includes(collection === 'offers' ? 'debts' : collection);
}

/** A bad slip is left out; any other bad record refuses the whole answer. */
export async function checkRecords<C extends Collection>(
  context: ServerContext,
  link: HeldLink,
  collection: C,
  items: PlatformRecord<C>[],
): Promise<Incoming[]> {
  if (collection !== 'slips') {
    return items.map(item => translate(link, collection, item));
  }
  const slips = await admitSlips(context, link, items as PlatformSlip[]);
  return slips.map(slip => translate(link, 'slips', slip));
}

async function fetchPage<C extends Collection>(
  {city, personId}: HeldLink,
  collection: C,
  query: {id?: string; cursor?: string},
): Promise<Page<PlatformRecord<C>>> {
  const page = await city.call(listRecords[collection as Collection], {
    params: {personId},
    query: {...query, limit: PAGE_SIZE},
  });
  return page as Page<PlatformRecord<C>>;
}

export async function fetchAll(
  context: ServerContext,
  link: HeldLink,
  collection: Collection,
): Promise<Incoming[]> {
  const rows: Incoming[] = [];
  const cursors = new Set<string>();
  let cursor: string | undefined;
  while (cursors.size < MAX_PAGES && rows.length <= MAX_RECORDS) {
    const {items, nextCursor} = await fetchPage(link, collection, {cursor});
    rows.push(...(await checkRecords(context, link, collection, items)));
    if (nextCursor === null) return rows;
    if (cursors.has(nextCursor)) break;
    cursors.add((cursor = nextCursor));
  }
  const detail = `${collection} do not end within ${MAX_RECORDS} records`;
  throw new Refusal('platform_invalid', {detail});
}

export async function fetchSome(
  context: ServerContext,
  link: HeldLink,
  collection: Collection,
  platformIds: string[],
): Promise<Incoming[]> {
  const found = await Promise.all(
    platformIds.map(async id => {
      const {items} = await fetchPage(link, collection, {id});
      if (items.every(item => item.id === id)) return items;
      const detail = `asked for one of the ${collection}, and got another`;
      throw new Refusal('platform_invalid', {detail});
    }),
  );
  return checkRecords(context, link, collection, found.flat());
}
