import type {Notice} from '@guiche/core/connector/routes';
import {rowsOf} from '@guiche/kit/database/types';
import {sql} from 'drizzle-orm';
import type {CityWrite} from '../cities/write';
import {announce, type Touched} from '../feed/audience';
import {findViewer} from '../people/viewer';
import {notices} from './tables';

type Receipt = Extract<Notice, {kind: 'read_receipt'}>;

/**
 * The earliest opening counts. A receipt may arrive after its reader stopped
 * representing the company, so an ended representation is enough.
 */
async function markRead(write: CityWrite, receipt: Receipt): Promise<void> {
  const {tx, city, version} = write;
  const reader = await findViewer(tx, city.ibgeCode, receipt.personId);
  if (!reader) return;
  const at = new Date(receipt.at).toISOString();
  const read = await rowsOf<Touched>(
    tx,
    sql`
      update messages set read_at = ${at}, version = ${version}
      where ibge_code = ${city.ibgeCode} and id = ${receipt.messageId}
        and (read_at is null or read_at > ${at})
        and (document = ${reader.cpf} or document in (
          select cnpj from representations
          where ibge_code = ${city.ibgeCode} and cpf = ${reader.cpf}))
      returning id, document`,
  );
  await announce(write, {topics: ['messages'], urgent: true}, read);
}

/** Keeps even a notice about someone unknown, or the server would retry it. */
export async function take(write: CityWrite, notice: Notice): Promise<void> {
  const taken = await write.tx
    .insert(notices)
    .values({...notice, ibgeCode: write.city.ibgeCode, at: new Date(notice.at)})
    .onConflictDoNothing()
    .returning({id: notices.id});
  if (taken.length > 0 && notice.kind === 'read_receipt') {
    await markRead(write, notice);
  }
}
