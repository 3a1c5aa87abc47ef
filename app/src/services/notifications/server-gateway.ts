import {coalesced} from '@guiche/core/tasks/coalesced';
import {reportCrash} from '../crashes/reporting';
import type {Channel} from '../realtime/channel';
import type {Call} from '../transport';
import type {NotificationHandler, PushGateway} from './push-gateway';

const MOST_ACKNOWLEDGED_AT_ONCE = 1000;

/** What the last sync said of notifications that wait on the server. */
export interface Backlog {
  exists(): boolean;
  onSync(listener: () => void): () => void;
}

/** With no push vendor: fetches what the socket or a sync says is waiting. */
export function createServerGateway(
  call: Call,
  realtime: Channel,
  backlog: Backlog,
): PushGateway {
  const handlers = new Set<NotificationHandler>();
  let stops: (() => void)[] = [];

  /** What fails here stays on the server, and the next sync finds it. */
  async function deliverPage(): Promise<boolean> {
    const {notificationsFacade} = await import('../facades/notifications');
    const facade = notificationsFacade(call);
    const answer = await facade.waiting();
    if (!answer.ok) return false;
    const {items, nextCursor} = answer.value;
    const ids: string[] = [];
    for (const item of items.slice(0, MOST_ACKNOWLEDGED_AT_ONCE)) {
      if (stops.length === 0 || handlers.size === 0) break;
      for (const handler of handlers) await handler(item);
      ids.push(item.id);
    }
    if (ids.length === 0 || !(await facade.acknowledge(ids)).ok) return false;
    return nextCursor !== null || ids.length < items.length;
  }

  const deliver = coalesced(async () => {
    let more = handlers.size > 0;
    while (more) more = await deliverPage();
  });
  const fetchNow = (): Promise<void> => deliver().catch(reportCrash);

  async function fetchBacklog(): Promise<void> {
    if (backlog.exists()) await fetchNow();
  }

  return {
    async register(pushToken) {
      if (stops.length === 0) {
        stops = [
          realtime.on('new-item', fetchNow),
          backlog.onSync(fetchBacklog),
        ];
      }
      if (pushToken) {
        const {accountFacade} = await import('../facades/account');
        await accountFacade(call).setPushToken({pushToken});
      }
      await fetchBacklog();
    },
    async unregister() {
      stops.splice(0).forEach(stop => stop());
    },
    onNotification(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
