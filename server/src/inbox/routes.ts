import {getAttachment, readMessage} from '@guiche/core/api/papers';
import {Refusal} from '@guiche/core/contract/problem';
import {and, eq, isNull} from 'drizzle-orm';
import type {Http, ServerContext} from '../context';
import {enqueueNotice} from '../notices/outbox';
import {fetchFile} from '../records/files';
import {findRecord, type Found} from '../records/find';
import {derivedId} from '../records/ids';
import {raiseVersion, takeTurn} from '../records/rows';
import {records} from '../records/tables';

/** Opening has legal effect, so the mark and its receipt commit together. */
async function markOpened(
  {db, clock, jobs, realtime}: ServerContext,
  {record, platformId: messageId, link}: Found<'messages'>,
): Promise<void> {
  const {municipalityId, personId} = link;
  const shelf = {linkId: link.id, collection: 'messages' as const};
  await db.transaction(async tx => {
    await takeTurn(tx, shelf);
    const openedAt = clock();
    const opened = await tx
      .update(records)
      .set({openedAt})
      .where(and(eq(records.id, record.id), isNull(records.openedAt)))
      .returning({id: records.id});
    if (opened.length === 0) return;
    await raiseVersion(tx, shelf);
    await enqueueNotice(tx, municipalityId, {
      kind: 'read_receipt',
      // The same after relinking, so the platform still takes only one.
      id: derivedId('receipt', municipalityId, personId, messageId),
      personId,
      messageId,
      at: openedAt.toISOString(),
    });
  });
  realtime.emit(link.userId, 'changed', shelf);
  jobs.nudge('notices');
}

export function serveInbox(context: ServerContext, {serve}: Http): void {
  serve(readMessage, async ({caller: {userId}, params: {id}}) => {
    const found = await findRecord(context, userId, 'messages', id);
    if (found.record.readAt) return found.record;
    await markOpened(context, found);
    return (await findRecord(context, userId, 'messages', id)).record;
  });

  serve(getAttachment, async ({caller: {userId}, params: {id, index}}) => {
    const found = await findRecord(context, userId, 'messages', id);
    const attachment = found.record.readAt && found.hidden.attachments[index];
    if (!attachment) throw new Refusal('not_found');
    return fetchFile(found.link, attachment.fileId, attachment.name);
  });
}
