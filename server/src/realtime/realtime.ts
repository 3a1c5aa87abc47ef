import {
  SOCKET_PATH,
  type SocketEventName,
  type SocketPayload,
} from '@guiche/core/realtime/events';
import type {Database} from '@guiche/kit/database/types';
import type {FastifyInstance} from 'fastify';
import {Server} from 'socket.io';
import type {ServerSettings} from '../settings';
import {joinCluster} from './cluster';
import {createLocalSockets, type Io, type SessionChoice} from './local-sockets';
import {redeemTicket} from './tickets';

/** Reaches a citizen's socket on whichever node holds it. Call after commit. */
export interface Realtime {
  emit<Name extends SocketEventName>(
    userId: string,
    name: Name,
    payload: SocketPayload<Name>,
  ): void;
  endSessions(choice: SessionChoice): void;
  /** Tells everyone who has linked this municipality. */
  cityChanged(municipalityId: string): void;
  /** Closes this node's sockets whose session ended with no word of it. */
  dropEnded(): Promise<void>;
  close(): Promise<void>;
}

export function createRealtime(
  app: FastifyInstance,
  {db, pool}: Database,
  {clock, log}: ServerSettings,
): Realtime {
  // Phones sync when they reconnect, which makes up for any missed event.
  const cluster = pool && joinCluster(pool, log, () => io.engine.close());
  const io: Io = new Server(app.server, {
    path: SOCKET_PATH,
    transports: ['websocket'],
    serveClient: false,
    connectTimeout: 10_000,
    maxHttpBufferSize: 1024,
    adapter: cluster?.adapter,
  });
  const local = createLocalSockets(io, db, log);

  io.use((socket, next) => {
    redeemTicket(db, socket.handshake.auth.ticket, clock()).then(
      owner => {
        if (!owner) return next(new Error('unauthenticated'));
        socket.data = owner;
        next();
      },
      (err: unknown) => {
        log.error({err}, 'socket ticket not checked');
        next(new Error('internal_error'));
      },
    );
  });
  io.on('connection', local.admit);
  io.on('end-sessions', local.endSessions);
  io.on('city-changed', local.cityChanged);

  return {
    emit(userId, name, payload) {
      io.to(userId).emit<string>(name, payload);
    },
    endSessions(choice) {
      local.endSessions(choice);
      if (cluster) io.serverSideEmit('end-sessions', choice);
    },
    cityChanged(municipalityId) {
      local.cityChanged(municipalityId);
      if (cluster) io.serverSideEmit('city-changed', municipalityId);
    },
    dropEnded: local.dropEnded,
    // Not `io.close`, which would close Fastify's server under its requests.
    async close() {
      io.engine.close();
      await io.sockets.adapter.close();
      await cluster?.close();
    },
  };
}
