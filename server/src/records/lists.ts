import {listRoutes} from '@guiche/core/api/lists';
import type {RouteRequest} from '@guiche/core/contract/route';
import {COLLECTIONS, type Collection} from '@guiche/core/records/collections';
import {RawJson} from '@guiche/kit/http/router';
import type {Http, ServerContext} from '../context';
import {CALLER_ID, checkedByQuery, citizenQuery} from './as-citizen';
import {cursorAt, positionOf} from './cursor';
import {
  isShownAsStored,
  presenterFor,
  STORED_COLUMNS,
  type StoredRecord,
} from './present';

type ListQuery = RouteRequest<typeof listRoutes.debts>['query'];

interface PageRow {
  items: string | null;
  /** The position of the last item, when more follow. */
  last: string | null;
}

const ASCENDING: Collection[] = ['relationships', 'debts', 'offers'];
const NO_ID = '00000000-0000-0000-0000-000000000000';
const AFTER_EVERY_KEY = '\x7f';

// Each value is wrapped in a sub-select. Otherwise PostgreSQL finds a plan for
// the very values cheaper than the prepared one, and plans every call again.
const [KEY, ID, LIMIT, CITY, STATUS, TAX] = 'text uuid int text text text'
  .split(' ')
  .map((type, index) => `(select $${index + 2}::${type})`);

const STORED_AS_JSON = `(select to_json(stored)::text from (
  select ${STORED_COLUMNS} from municipalities m where m.id = l.municipality_id) stored)`;

function pageSql(collection: Collection): string {
  const ascending = ASCENDING.includes(collection);
  const order = ascending ? 'sort_key, id' : 'sort_key desc, id desc';
  const item = isShownAsStored(collection) ? 'r.shown' : STORED_AS_JSON;
  return `
    select string_agg(item, ',') filter (where n <= ${LIMIT}) as items,
      case when count(*) > ${LIMIT}
        then min(sort_key || id) filter (where n = ${LIMIT}) end as last
    from (
      select *, row_number() over (order by ${order}) as n from (
        select held.* from links l cross join lateral (
          select r.id, r.sort_key, ${item} as item from records r
          where r.link_id = l.id and r.collection = '${collection}'
            and (r.sort_key, r.id) ${ascending ? '>' : '<'} (${KEY}, ${ID})
            and coalesce(r.status = ${STATUS}, true)
            and coalesce(r.tax_type = ${TAX}, true)
          order by ${order} limit ${LIMIT} + 1) held
        where l.user_id = ${CALLER_ID}
          and coalesce(l.municipality_id = ${CITY}, true)) merged
      order by ${order} limit ${LIMIT} + 1) page`;
}

function valuesOf(collection: Collection, query: ListQuery): unknown[] {
  const start = ASCENDING.includes(collection) ? '' : AFTER_EVERY_KEY;
  const position = query.cursor ? positionOf(query.cursor) : [start, NO_ID];
  const filters = [query.municipalityId, query.status, query.taxType];
  return [...position, query.limit, ...filters.map(value => value ?? null)];
}

async function itemsJson(
  context: ServerContext,
  collection: Collection,
  {items}: PageRow,
): Promise<string> {
  const json = `[${items ?? ''}]`;
  if (isShownAsStored(collection)) return json;
  const rows = JSON.parse(json) as StoredRecord[];
  const present = await presenterFor(context, collection, rows);
  return JSON.stringify(rows.map(present));
}

export function serveLists(context: ServerContext, {serve}: Http): void {
  for (const collection of COLLECTIONS) {
    const readPage = citizenQuery<PageRow>(collection, pageSql(collection));
    serve(checkedByQuery(listRoutes[collection]), async ({query, request}) => {
      const page = await readPage(
        context,
        request,
        valuesOf(collection, query),
      );
      const items = await itemsJson(context, collection, page);
      const next = JSON.stringify(page.last && cursorAt(page.last));
      return new RawJson(`{"items":${items},"nextCursor":${next}}`);
    });
  }
}
