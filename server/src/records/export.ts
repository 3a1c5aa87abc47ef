import type {Link} from '@guiche/core/api/municipalities';
import type {Notification} from '@guiche/core/api/sync';
import {COLLECTIONS, type Collection} from '@guiche/core/records/collections';
import type {ServerContext} from '../context';
import {linksOf} from '../links/describe';
import {heldLink} from '../links/held';
import {waitingNotifications} from '../notifications/waiting';
import {visitInTurns} from '../turns';
import {presenterFor, STORED_COLUMNS, type StoredRecord} from './present';

interface ExportedLink extends Link {
  externalPersonId: string;
  records: Partial<Record<Collection, unknown[]>>;
}

async function recordsOf(
  context: ServerContext,
  linkId: string,
  collection: Collection,
): Promise<unknown[]> {
  const rows = await context.database.query<StoredRecord>(
    `select ${STORED_COLUMNS} from records r
     join links l on l.id = r.link_id
     join municipalities m on m.id = l.municipality_id
     where r.link_id = $1 and r.collection = $2 order by r.sort_key, r.id`,
    [linkId, collection],
  );
  const present = await presenterFor(context, collection, rows);
  const records: unknown[] = [];
  await visitInTurns(rows, row => records.push(present(row)));
  return records;
}

/** The records as the lists show them, so with no unopened message's content. */
export async function exportRecords(
  context: ServerContext,
  userId: string,
): Promise<{links: ExportedLink[]; notifications: Notification[]}> {
  const links: ExportedLink[] = [];
  for (const link of await linksOf(context, userId)) {
    const {personId} = await heldLink(context, link.id);
    const records: ExportedLink['records'] = {};
    for (const collection of COLLECTIONS) {
      records[collection] = await recordsOf(context, link.id, collection);
    }
    links.push({...link, externalPersonId: personId, records});
  }
  const {items} = await waitingNotifications(context.db, userId);
  return {links, notifications: items};
}
