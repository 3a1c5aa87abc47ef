import type {Notification} from '@guiche/core/api/sync';
import {numberIn} from '@guiche/core/contract/paging';
import type {Page} from '@guiche/core/contract/route';
import type {Db} from '@guiche/kit/database/types';
import {and, eq, gt, inArray} from 'drizzle-orm';
import {links} from '../links/tables';
import {notifications} from './tables';

/** Oldest first; all of them when there is no limit. */
export async function waitingNotifications(
  db: Db,
  userId: string,
  {cursor, limit = 2 ** 30}: {cursor?: string; limit?: number} = {},
): Promise<Page<Notification>> {
  const {id, kind, recordIds, dueDate, createdAt, position} = notifications;
  const {municipalityId} = links;
  const rows = await db
    .select({id, kind, municipalityId, recordIds, dueDate, createdAt, position})
    .from(notifications)
    .innerJoin(links, eq(links.id, notifications.linkId))
    .where(and(eq(links.userId, userId), gt(position, numberIn(cursor))))
    .orderBy(position)
    .limit(limit + 1);
  return {
    items: rows.slice(0, limit).map(({position: _, ...row}) => ({
      ...row,
      createdAt: row.createdAt.toISOString(),
    })),
    nextCursor: rows.length > limit ? String(rows[limit - 1]?.position) : null,
  };
}

export async function acknowledge(
  db: Db,
  userId: string,
  ids: string[],
): Promise<void> {
  const own = db
    .select({id: links.id})
    .from(links)
    .where(eq(links.userId, userId));
  await db
    .delete(notifications)
    .where(
      and(inArray(notifications.id, ids), inArray(notifications.linkId, own)),
    );
}
