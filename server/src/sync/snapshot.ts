import {hash} from 'node:crypto';
import type {Snapshot, sync} from '@guiche/core/api/sync';
import type {RouteOutput} from '@guiche/core/contract/route';
import type {FastifyRequest} from 'fastify';
import type {ServerContext} from '../context';
import {linksSql, toLinks, type LinkRow} from '../links/describe';
import {CALLER_ID, citizenQuery} from '../records/as-citizen';

interface StateRow extends Pick<Snapshot, 'user' | 'device' | 'prefs'> {
  links: LinkRow[];
  waiting: {count: number; newest: number | null};
}

const readState = citizenQuery<StateRow>(
  'sync',
  `select
    json_build_object('id', u.id, 'cpf', u.cpf, 'name', u.name, 'email', u.email,
      'phone', u.phone, 'createdAt', u.created_at) as "user",
    json_build_object('name', d.name, 'platform', d.platform,
      'boundAt', d.bound_at) as device,
    json_build_object('alertLeadDays', p.alert_lead_days, 'notifyDebts', p.notify_debts,
      'notifyMessages', p.notify_messages, 'notifySignatures', p.notify_signatures) as prefs,
    (${linksSql('u.id')}) as links,
    (select json_build_object('count', count(*), 'newest', max(n.position))
      from links l join notifications n on n.link_id = l.id
      where l.user_id = u.id) as waiting
  from users u
  join devices d on d.user_id = u.id and d.active
  join prefs p on p.user_id = u.id
  where u.id = ${CALLER_ID}`,
);

/** Leaves out when a reachable city was last reached: every poll moves that. */
function stampOf(state: StateRow, server: Snapshot['server']): string {
  const {user, device, prefs, waiting} = state;
  const links = state.links.map(link =>
    link.reachable ? {...link, reachedAt: null} : link,
  );
  const content = JSON.stringify([user, device, prefs, waiting, links, server]);
  return hash('sha256', content, 'base64url').slice(0, 22);
}

function snapshotOf(state: StateRow, server: Snapshot['server']): Snapshot {
  const {user, device, prefs} = state;
  return {
    user: {...user, createdAt: new Date(user.createdAt).toISOString()},
    device: {...device, boundAt: new Date(device.boundAt).toISOString()},
    prefs,
    server,
    links: toLinks(state.links),
    notificationCount: state.waiting.count,
  };
}

export async function syncAnswer(
  context: ServerContext,
  request: FastifyRequest,
  knownStamp: string | undefined,
): Promise<RouteOutput<typeof sync>> {
  const now = context.clock().toISOString();
  const state = await readState(context, request, []);
  const {info} = context.settings;
  const stamp = stampOf(state, info);
  const snapshot = stamp === knownStamp ? null : snapshotOf(state, info);
  return {stamp, now, snapshot};
}
