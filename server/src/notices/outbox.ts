import type {Notice} from '@guiche/core/connector/routes';
import type {Db} from '@guiche/kit/database/types';
import {notices} from './tables';

/** Call it in the act's own transaction, then nudge the `notices` job. */
export async function enqueueNotice(
  db: Db,
  municipalityId: string,
  notice: Notice,
): Promise<void> {
  const queuedAt = new Date(notice.at);
  await db
    .insert(notices)
    .values({id: notice.id, municipalityId, notice, queuedAt})
    .onConflictDoNothing();
}
