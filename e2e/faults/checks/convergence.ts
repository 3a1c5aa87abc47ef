import {listLinks} from '@guiche/core/api/municipalities';
import {listChanges} from '@guiche/core/connector/routes';
import {connectorClient, personAt} from '@guiche/platform/testing/platform';
import type {Call} from '@guiche/kit/http/client';
import type {Citizen} from '../citizens/citizen';
import type {World} from '../citizens/phone';
import type {System} from '../system/system';
import {until} from '../until';

const FIELDS = {
  relationships: ['label'],
  debts: ['description', 'amountCents', 'status', 'paidAt', 'underReview'],
  slips: ['pixCode', 'amountCents', 'state', 'retiredBy', 'paidAt'],
  messages: ['subject', 'readAt'],
  signatures: ['title', 'state', 'actedAt', 'declineReason'],
};

const WAITING = `
  select 'pulls' as queue from pulls
  union select 'notices' from notices
  union select 'mail' from mail_outbox
  union select 'erasures' from erasures where erased_at is null
  union select 'unreachable cities' from municipalities where not reachable`;

/** As if five minutes had passed: longer than any lease or first retries. */
const SKIP_WAITS = `
  update pulls set not_before = not_before - interval '5 minutes';
  update notices set not_before = not_before - interval '5 minutes';
  update mail_outbox set due_at = due_at - interval '5 minutes'`;

function connectorOf({platform, keys}: System, city: string): Call {
  return connectorClient(platform.origin, keys.get(city)?.key ?? '');
}

async function backlogOf(system: System): Promise<string[]> {
  const {query} = system.serverDatabase;
  const queues = async (): Promise<string[]> =>
    (await query<{queue: string}>(WAITING)).map(({queue}) => queue);
  // A notice makes news and news make pulls, so look on both sides of the feeds.
  const before = await queues();
  if (before.length > 0) return before;
  const cities = await query<{id: string; cursor: string}>(
    'select id, feed_cursor as cursor from municipalities',
  );
  for (const {id, cursor} of cities) {
    const unread = await connectorOf(system, id)(listChanges, {
      query: {cursor},
    });
    if (unread.items.length > 0) return ['feed'];
  }
  return queues();
}

/** Waits for the server to finish its work unprompted. */
export async function settle(
  {system, ledger}: World,
  {skipWaits, settleMs}: {skipWaits: boolean; settleMs: number},
): Promise<void> {
  let backlog: string[] = [];
  const isIdle = async (): Promise<boolean> => {
    if (skipWaits) await system.serverDatabase.query(SKIP_WAITS);
    backlog = await backlogOf(system);
    return backlog.length === 0;
  };
  if (await until(isIdle, settleMs, 1000)) return;
  ledger.violate('convergence', `still waiting: ${backlog.join(', ')}`);
}

async function compareCity(citizen: Citizen, city: string): Promise<void> {
  const {system, phone, ledger, cpf, marker} = citizen;
  const atPlatform = await personAt(connectorOf(system, city), cpf);
  for (const name of Object.keys(FIELDS) as (keyof typeof FIELDS)[]) {
    const lines = (records: object[]): string[] =>
      records.map(record => JSON.stringify(record, FIELDS[name]));
    ledger.requireSame(
      'convergence',
      `${marker}'s ${name} in ${city}`,
      lines(await atPlatform.list(name)),
      lines(await phone.list(name, city)),
    );
  }
}

/** The citizen has the links they were given, showing what the platform has. */
export async function checkConvergence(citizen: Citizen): Promise<void> {
  const {phone, ledger, account, marker} = citizen;
  const {items} = await phone.call(listLinks, {query: {}});
  const held = items.map(({id}) => id);
  ledger.requireSame('link', marker, [...account.links.values()], held);
  for (const city of account.links.keys()) await compareCity(citizen, city);
}
