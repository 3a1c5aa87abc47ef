import * as z from 'zod';
import {day, ibgeCode, instant, typedText} from '../contract/fields';
import {pageOf, pageQuery, route} from '../contract/route';
import {device, prefs, user} from './account';
import {link} from './municipalities';

/** What the operator of this server says of it. */
export const serverInfo = z.object({
  demo: z.boolean(),
  operatorName: z.string(),
  privacyEmail: z.string(),
});

export const snapshot = z.object({
  user,
  device,
  prefs,
  server: serverInfo,
  links: z.array(link),
  /** How many notifications the phone has yet to acknowledge. */
  notificationCount: z.int(),
});

export const notification = z.object({
  id: z.uuid(),
  kind: z.enum(['new_debt', 'due_soon', 'new_message', 'signature_request']),
  municipalityId: ibgeCode,
  /** The debts, messages or requests that it announces. */
  recordIds: z.array(z.uuid()).min(1),
  /** Of a `due_soon` alert. */
  dueDate: day.nullable(),
  createdAt: instant,
});

export type ServerInfo = z.infer<typeof serverInfo>;
export type Snapshot = z.infer<typeof snapshot>;
export type Notification = z.infer<typeof notification>;

export const getServerInfo = route({
  method: 'GET',
  path: '/server',
  summary: 'Who runs this server, and whether it is the demo',
  access: 'public',
  response: serverInfo,
});

export const sync = route({
  method: 'GET',
  path: '/sync',
  summary: 'The account and a version per link and collection',
  access: 'device',
  query: z.object({
    /** The last answer's stamp. While it holds, `snapshot` is null. */
    stamp: typedText(100).optional(),
  }),
  response: z.object({
    stamp: z.string(),
    now: instant,
    snapshot: snapshot.nullable(),
  }),
});

export const createSocketTicket = route({
  method: 'POST',
  path: '/socket/ticket',
  summary: 'A short-lived, single-use ticket for the socket',
  access: 'device',
  response: z.object({ticket: z.string()}),
});

export const listNotifications = route({
  method: 'GET',
  path: '/notifications',
  summary: 'Notifications not yet acknowledged, oldest first',
  access: 'device',
  query: pageQuery,
  response: pageOf(notification),
});

export const acknowledgeNotifications = route({
  method: 'POST',
  path: '/notifications/ack',
  summary: 'Say that these notifications were shown',
  access: 'device',
  body: z.object({ids: z.array(z.uuid()).max(1000)}),
});
