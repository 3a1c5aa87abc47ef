import {config} from '@/config/config';
import type {PushGateway} from './notifications/push-gateway';
import type {Dial} from './realtime/channel';
import {failure} from './result';
import type {Wire} from './transport';

/** All that the app asks of the outside; a stand-in replaces just this. */
export interface Backend {
  wire: Wire;
  dial: Dial;
  /** Without one, notifications are fetched over the wire. */
  push?: PushGateway;
}

// Zod and socket.io load on first use, after the cache is on screen. In a
// browser that load is a download, which fails when the network does.
export const backend: Backend = {
  wire: request =>
    import('./http-wire').then(
      ({sendOverHttp}) => sendOverHttp(config.serverUrl, request),
      () => failure('offline'),
    ),
  dial: async (ticket, handlers) => {
    const {dialSocket} = await import('./realtime/socket');
    return dialSocket(config.serverUrl, ticket, handlers);
  },
};
