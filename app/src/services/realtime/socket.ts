import {TIMEOUT_MS} from '@guiche/core/contract/route';
import {
  SOCKET_PATH,
  socketEvents,
  type SocketEventName,
} from '@guiche/core/realtime/events';
import {io} from 'socket.io-client';
import type {LineHandlers} from './channel';

export function dialSocket(
  serverUrl: string,
  ticket: string,
  {onOpen, onEvent, onClose}: LineHandlers,
): () => void {
  const socket = io(serverUrl, {
    path: SOCKET_PATH,
    transports: ['websocket'],
    auth: {ticket},
    timeout: TIMEOUT_MS,
    forceNew: true,
    // A ticket works once, so the channel reconnects, with a new one.
    reconnection: false,
  });
  socket.on('connect', onOpen);
  socket.on('connect_error', onClose);
  socket.on('disconnect', onClose);
  for (const [name, schema] of Object.entries(socketEvents)) {
    socket.on(name, (sent: unknown) => {
      const payload = schema.safeParse(sent);
      if (payload.success) onEvent(name as SocketEventName, payload.data);
    });
  }
  return () => void socket.off().disconnect();
}
