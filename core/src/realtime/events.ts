import * as z from 'zod';
import {API_PREFIX} from '../api/prefix';
import {COLLECTIONS} from '../records/collections';

/**
 * The handshake carries `auth: {ticket}`, over WebSocket only. socket.io takes
 * every request under this path, so no route may begin with it.
 */
export const SOCKET_PATH = `${API_PREFIX}/events`;

/** Events carry a kind and ids, never personal data. The app then syncs. */
export const socketEvents = {
  'slip-paid': z.object({slipId: z.uuid()}),
  'new-item': z.object({notificationId: z.uuid()}),
  /** With no collection, the link itself or its municipality changed. */
  changed: z.object({
    linkId: z.uuid(),
    collection: z.enum(COLLECTIONS).optional(),
  }),
  /** The server closes the socket next; the app's next call says why. */
  'session-ended': z.object({}),
};

export type SocketEventName = keyof typeof socketEvents;
export type SocketPayload<Name extends SocketEventName> = z.infer<
  (typeof socketEvents)[Name]
>;
export type SocketListeners = {
  [Name in SocketEventName]: (payload: SocketPayload<Name>) => void;
};
