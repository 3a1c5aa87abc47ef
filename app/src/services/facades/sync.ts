import {createSocketTicket, getServerInfo, sync} from '@guiche/core/api/sync';
import type {Call} from '../transport';

export const syncFacade = (call: Call) => ({
  check: (stamp?: string) => call(sync, {query: {stamp}}),
  socketTicket: () => call(createSocketTicket, {}),
  serverInfo: () => call(getServerInfo, {}),
});
