import type {Backend} from './backend';
import type {PushGateway} from './notifications/push-gateway';
import {
  createServerGateway,
  type Backlog,
} from './notifications/server-gateway';
import {createChannel, type Channel} from './realtime/channel';
import {createTransport, type Call, type SessionAccess} from './transport';

export interface Services {
  call: Call;
  realtime: Channel;
  push: PushGateway;
}

export function createServices(
  {wire, dial, push}: Backend,
  session: SessionAccess,
  backlog: Backlog,
): Services {
  const call = createTransport(wire, session);
  const realtime = createChannel(dial, async () => {
    const {syncFacade} = await import('./facades/sync');
    return syncFacade(call).socketTicket();
  });
  return {
    call,
    realtime,
    push: push ?? createServerGateway(call, realtime, backlog),
  };
}
