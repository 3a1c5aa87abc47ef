import {setTimeout as sleep} from 'node:timers/promises';
import type {Collection} from '@guiche/core/records/collections';
import type {ServerContext} from '../context';
import type {HeldLink} from '../links/held';
import {faultOf} from '../municipalities/platform-client';
import {findRecord, type Found} from '../records/find';
import {pullRecords} from '../sync/pull';

/** Well under the app's timeout, so a slow city still lets a slip open. */
const PATIENCE_MS = 4000;

/** Re-reads records from the city. False when it did not answer in time. */
export function refresh(
  context: ServerContext,
  link: HeldLink,
  collection: Collection,
  platformIds: string[] | null,
): Promise<boolean> {
  const pulled = pullRecords(context, link, collection, platformIds).then(
    () => true,
    (error: unknown) => {
      const {municipalityId} = link;
      const facts = {municipalityId, collection, fault: faultOf(error)};
      context.log.warn(facts, 'records not refreshed');
      return false;
    },
  );
  return Promise.race([pulled, sleep(PATIENCE_MS, false, {ref: false})]);
}

/** The citizen's slip as the city has it now, or else as it was last seen. */
export async function freshSlip(
  context: ServerContext,
  userId: string,
  id: string,
): Promise<Found<'slips'> & {checked: boolean}> {
  const {link, platformId, record} = await findRecord(
    context,
    userId,
    'slips',
    id,
  );
  const checked = await refresh(context, link, 'slips', [platformId]);
  const found = await findRecord(context, userId, 'slips', id);
  // Whoever sees the slip end must not find its debts as they were.
  if (found.record.state !== record.state) {
    await refresh(context, link, 'debts', null);
  }
  return {...found, checked};
}
