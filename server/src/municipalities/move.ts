import type {Db} from '@guiche/kit/database/types';
import {sql} from 'drizzle-orm';
import {queueForCity, TOPICS} from '../sync/queue';
import type {NewPersonId} from './same-people';

/** Reads a city afresh from another platform, whose numbering is its own. */
export async function followMove(
  tx: Db,
  municipalityId: string,
  newIds: NewPersonId[],
  now: Date,
): Promise<void> {
  await tx.execute(sql`
    update links set person_id = given."personId"
    from json_to_recordset(${JSON.stringify(newIds)}::text::json)
      given ("linkId" uuid, "personId" text)
    where id = given."linkId"`);
  // Or a debt paid there would lose to its higher version from before.
  await tx.execute(sql`
    update records set version = 0 where link_id in (
      select id from links where municipality_id = ${municipalityId})`);
  await queueForCity(tx, municipalityId, TOPICS, now);
}
