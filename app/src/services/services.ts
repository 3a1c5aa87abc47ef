import type {Backend} from './backend';
import {createChannel, type Channel} from './realtime/channel';
import {createTransport, type Call, type SessionAccess} from './transport';

export interface Services {
  call: Call;
  realtime: Channel;
}

export function createServices(
  {wire, dial}: Backend,
  session: SessionAccess,
): Services {
  const call = createTransport(wire, session);
  const realtime = createChannel(dial, async () => {
    const {syncFacade} = await import('./facades/sync');
    return syncFacade(call).socketTicket();
  });
  return {call, realtime};
}
