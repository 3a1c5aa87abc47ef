import {listRoutes} from '@guiche/core/api/lists';
import type {RouteRequest} from '@guiche/core/contract/route';
import {COLLECTIONS, type Collection} from '@guiche/core/records/collections';
import {RawJson} from '@guiche/kit/http/router';
import type {Http, ServerContext} from '../context';
import {checkedByQuery, citizenQuery} from './as-citizen';
import {cursorAt, positionOf} from './cursor';
import {directionOf, fencedPageSql, pageSql, type PageRow} from './page-sql';
import {isShownAsStored, presenterFor, type StoredRecord} from './present';

type ListQuery = RouteRequest<typeof listRoutes.debts>['query'];

function valuesOf(collection: Collection, query: ListQuery): unknown[] {
  const {start} = directionOf(collection);
  const position = query.cursor ? positionOf(query.cursor) : start;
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
    const plain = citizenQuery<PageRow>(collection, pageSql(collection));
    const fenced = citizenQuery<PageRow>(
      `${collection} fenced`,
      fencedPageSql(collection),
    );
    serve(checkedByQuery(listRoutes[collection]), async ({query, request}) => {
      // Most lists fit in one page, which the simpler statement reads faster.
      const readPage = query.cursor && !query.municipalityId ? fenced : plain;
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
