import {
  acknowledgeNotifications,
  listNotifications,
} from '@guiche/core/api/sync';
import type {Http, ServerContext} from '../context';
import {sendDueAlerts} from './due-alerts';
import {acknowledge, waitingNotifications} from './waiting';

// Daytime in all of Brazil's zones: from 07:00 in Acre, until 21:00 in Noronha.
const EACH_DAYTIME_HOUR = '0 12-23 * * *';

export function installNotifications(
  context: ServerContext,
  {serve}: Http,
): void {
  const {db, jobs} = context;
  jobs.schedule('due-alerts', EACH_DAYTIME_HOUR, () => sendDueAlerts(context));

  serve(listNotifications, ({caller, query}) =>
    waitingNotifications(db, caller.userId, query),
  );

  serve(acknowledgeNotifications, ({caller, body}) =>
    acknowledge(db, caller.userId, body.ids),
  );
}
