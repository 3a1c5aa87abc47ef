import {idParams} from '@guiche/core/api/files';
import type {CitizenRecord} from '@guiche/core/api/records';
import {Refusal} from '@guiche/core/contract/problem';
import type {Collection} from '@guiche/core/records/collections';
import {rowsOf} from '@guiche/kit/database/types';
import {sql} from 'drizzle-orm';
import type {ServerContext} from '../context';
import {heldLink, type HeldLink} from '../links/held';
import {presenterFor, STORED_COLUMNS, type StoredRecord} from './present';
import type {Hidden} from './translate';

export interface Found<C extends Collection> {
  record: CitizenRecord<C>;
  platformId: string;
  hidden: Hidden<C>;
  link: HeldLink;
}

/** One for each distinct id, in order. Anyone else's id is not found. */
export async function findRecords<C extends Collection>(
  context: ServerContext,
  userId: string,
  collection: C,
  ids: readonly string[],
): Promise<Found<C>[]> {
  const wanted = [...new Set(ids.map(id => id.toLowerCase()))];
  if (!wanted.every(id => idParams.safeParse({id}).success)) {
    throw new Refusal('not_found');
  }
  const rows = await rowsOf<StoredRecord>(
    context.db,
    sql`select ${sql.raw(STORED_COLUMNS)}
        from unnest(${sql.param(wanted)}::uuid[]) with ordinality w (id, place)
        join records r on r.id = w.id and r.collection = ${collection}
        join links l on l.id = r.link_id and l.user_id = ${userId}
        join municipalities m on m.id = l.municipality_id
        order by w.place`,
  );
  if (rows.length < wanted.length) throw new Refusal('not_found');
  const present = await presenterFor(context, collection, rows);
  const held = new Map<string, HeldLink>();
  const found: Found<C>[] = [];
  for (const row of rows) {
    const link = held.get(row.linkId) ?? (await heldLink(context, row.linkId));
    held.set(link.id, link);
    const hidden = JSON.parse(row.hidden) as Hidden<C>;
    found.push({
      record: present(row),
      platformId: row.platformId,
      hidden,
      link,
    });
  }
  return found;
}

export async function findRecord<C extends Collection>(
  context: ServerContext,
  userId: string,
  collection: C,
  id: string,
): Promise<Found<C>> {
  const [found] = await findRecords(context, userId, collection, [id]);
  return found as Found<C>;
}
