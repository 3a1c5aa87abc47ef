import {randomUUID} from 'node:crypto';
import type {CitizenRecord} from '@guiche/core/api/records';
import type {Notification} from '@guiche/core/api/sync';
import {WANTED_BY} from '@guiche/core/notifications/wanted';
import {signatureStateAt} from '@guiche/core/records/signature-state';
import type {Collection} from '@guiche/core/records/collections';
import type {Db} from '@guiche/kit/database/types';
import {eq} from 'drizzle-orm';
import {prefs} from '../accounts/tables';
import type {Incoming} from '../records/translate';
import {notifications} from './tables';

interface Announcement<C extends Collection> {
  kind: Notification['kind'];
  isNews(record: CitizenRecord<C>, now: Date): boolean;
}

const ANNOUNCEMENTS: {[C in Collection]?: Announcement<C>} = {
  debts: {
    kind: 'new_debt',
    isNews: debt => debt.status === 'pending',
  },
  messages: {
    kind: 'new_message',
    isNews: message => message.readAt === null,
  },
  signatures: {
    kind: 'signature_request',
    isNews: (request, now) => signatureStateAt(request, now) === 'pending',
  },
};

export async function createNotification(
  tx: Db,
  values: Omit<typeof notifications.$inferInsert, 'id'>,
): Promise<string> {
  const id = randomUUID();
  await tx.insert(notifications).values({id, ...values});
  return id;
}

interface Arrivals<C extends Collection> {
  linkId: string;
  userId: string;
  collection: C;
  rows: Incoming[];
}

/**
 * One notification for the records that arrive together. It runs in the
 * transaction that first stores them, which is why it happens once.
 */
export async function notifyOfArrivals<C extends Collection>(
  tx: Db,
  {linkId, userId, collection, rows}: Arrivals<C>,
  now: Date,
): Promise<string[]> {
  const announcement: Announcement<C> | undefined = ANNOUNCEMENTS[collection];
  if (!announcement) return [];
  const recordIds = rows
    .filter(({shown}) => announcement.isNews(JSON.parse(shown), now))
    .map(({id}) => id);
  if (recordIds.length === 0) return [];
  const [chosen] = await tx
    .select()
    .from(prefs)
    .where(eq(prefs.userId, userId));
  if (!chosen?.[WANTED_BY[announcement.kind]]) return [];
  const {kind} = announcement;
  return [
    await createNotification(tx, {linkId, kind, recordIds, createdAt: now}),
  ];
}
