import {createSocketTicket} from '@guiche/core/api/sync';
import type {Http, ServerContext} from '../context';
import {issueTicket} from './tickets';

export function installRealtime(
  {db, clock, jobs, realtime}: ServerContext,
  {serve}: Http,
): void {
  jobs.poll('drop-ended-sockets', 60_000, realtime.dropEnded);

  serve(createSocketTicket, async ({caller}) => ({
    ticket: await issueTicket(db, caller.sessionId, clock()),
  }));
}
