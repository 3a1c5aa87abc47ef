import type {Collection} from '@guiche/core/records/collections';
import {CALLER_ID} from './as-citizen';
import {isShownAsStored, STORED_COLUMNS} from './present';

export interface PageRow {
  items: string | null;
  /** The position of the last item, when more follow. */
  last: string | null;
}

type Position = [sortKey: string, id: string];

interface Direction {
  order: string;
  after: '>' | '<';
  upTo: '<=' | '>=';
  start: Position;
  end: Position;
}

const NO_ID = '00000000-0000-0000-0000-000000000000';
const LOWEST: Position = ['', NO_ID];
const HIGHEST: Position = ['\x7f', NO_ID];

const ASCENDING: Collection[] = ['relationships', 'debts', 'offers'];
const UPWARDS: Direction = {
  order: 'sort_key, id',
  after: '>',
  upTo: '<=',
  start: LOWEST,
  end: HIGHEST,
};
const DOWNWARDS: Direction = {
  order: 'sort_key desc, id desc',
  after: '<',
  upTo: '>=',
  start: HIGHEST,
  end: LOWEST,
};

export function directionOf(collection: Collection): Direction {
  return ASCENDING.includes(collection) ? UPWARDS : DOWNWARDS;
}

// Each value is wrapped in a sub-select. Otherwise PostgreSQL finds a plan for
// the very values cheaper than the prepared one, and plans every call again.
const [KEY, ID, LIMIT, CITY, STATUS, TAX] = 'text uuid int text text text'
  .split(' ')
  .map((type, index) => `(select $${index + 2}::${type})`);

const STORED_AS_JSON = `(select to_json(stored)::text from (
  select ${STORED_COLUMNS} from municipalities m where m.id = l.municipality_id) stored)`;

const IS_ASKED_LINK = `l.user_id = ${CALLER_ID}
  and coalesce(l.municipality_id = ${CITY}, true)`;

/** The next records of each link, in no order between links. */
function candidatesSql(
  collection: Collection,
  {item = 'null', bound = 'true', perLink = `${LIMIT} + 1`},
): string {
  const {order, after} = directionOf(collection);
  return `
    select held.* from links l cross join lateral (
      select r.id, r.sort_key, ${item} as item from records r
      where r.link_id = l.id and r.collection = '${collection}'
        and (r.sort_key, r.id) ${after} (${KEY}, ${ID}) and ${bound}
        and coalesce(r.status = ${STATUS}, true)
        and coalesce(r.tax_type = ${TAX}, true)
      order by ${order} limit ${perLink}) held
    where ${IS_ASKED_LINK}`;
}

/** Merges a whole page from each link. It gives one `PageRow`. */
export function pageSql(collection: Collection, bound?: string): string {
  const {order} = directionOf(collection);
  const item = isShownAsStored(collection) ? 'r.shown' : STORED_AS_JSON;
  return `
    select string_agg(item, ',') filter (where n <= ${LIMIT}) as items,
      case when count(*) > ${LIMIT}
        then min(sort_key || id) filter (where n = ${LIMIT}) end as last
    from (
      select *, row_number() over (order by ${order}) as n
      from (${candidatesSql(collection, {item, bound})}) merged
      order by ${order} limit ${LIMIT} + 1) page`;
}

/**
 * The same page, without reading a page from every link. Any sample that fills
 * a page ends at or past the true one, so no link is read beyond that fence.
 */
export function fencedPageSql(collection: Collection): string {
  const {order, upTo, end} = directionOf(collection);
  // Twice a fair share. Two links or fewer are read whole for less.
  const perLink = `(
    select case when count(*) > 2 then 2 * ${LIMIT} / count(*) + 1 else 0 end
    from links l where ${IS_ASKED_LINK})`;
  const bound = `(r.sort_key, r.id) ${upTo} (
    coalesce((select sort_key from fence), '${end[0]}'),
    coalesce((select id from fence), '${end[1]}'))`;
  return `
    with fence as (
      select sort_key, id from (${candidatesSql(collection, {perLink})}) sample
      order by ${order} offset ${LIMIT} limit 1)
    ${pageSql(collection, bound)}`;
}
