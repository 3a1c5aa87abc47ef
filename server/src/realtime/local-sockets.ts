import type {Db} from '@guiche/kit/database/types';
import type {Logger} from '@guiche/kit/log/logger';
import {and, eq, sql} from 'drizzle-orm';
import type {DefaultEventsMap, Server, Socket} from 'socket.io';
import {links} from '../links/tables';
import {boundSessions, type SocketOwner} from './tickets';

/** All of a user's sessions, or only one, or all but one. */
export interface SessionChoice {
  userId: string;
  sessionId?: string;
  exceptSessionId?: string;
}

interface NodeEvents {
  'end-sessions': (choice: SessionChoice) => void;
  'city-changed': (municipalityId: string) => void;
}

type Any = DefaultEventsMap;
export type Io = Server<Any, Any, NodeEvents, SocketOwner>;
type Phone = Socket<Any, Any, NodeEvents, SocketOwner>;

/** What a node does with the sockets that it holds itself. */
export interface LocalSockets {
  admit(socket: Phone): void;
  endSessions(choice: SessionChoice): void;
  cityChanged(municipalityId: string): void;
  dropEnded(): Promise<void>;
}

const MAX_SOCKETS_PER_USER = 10;

function end(socket: Phone): void {
  socket.emit('session-ended', {});
  socket.disconnect(true);
}

export function createLocalSockets(io: Io, db: Db, log: Logger): LocalSockets {
  const {sockets} = io.sockets;
  const warn = (err: unknown): void => log.warn({err}, 'sockets not updated');

  function socketsOf(userId: string): Phone[] {
    const ids = [...(io.sockets.adapter.rooms.get(userId) ?? [])];
    return ids.flatMap(id => sockets.get(id) ?? []);
  }

  async function dropEndedAmong(phones: Phone[]): Promise<void> {
    if (phones.length === 0) return;
    const ids = phones.map(({data}) => data.sessionId);
    const bound = await boundSessions(db, ids);
    const alive = new Set(bound.map(({sessionId}) => sessionId));
    phones.filter(({data}) => !alive.has(data.sessionId)).forEach(end);
  }

  async function tellLinked(municipalityId: string): Promise<void> {
    const userIds = [...sockets.values()].map(({data}) => data.userId);
    if (userIds.length === 0) return;
    const here = sql`${links.userId} = any(${sql.param(userIds)}::uuid[])`;
    const linked = await db
      .select({linkId: links.id, userId: links.userId})
      .from(links)
      .where(and(eq(links.municipalityId, municipalityId), here));
    for (const {linkId, userId} of linked) {
      io.local.to(userId).emit('changed', {linkId});
    }
  }

  return {
    admit(socket) {
      void socket.join(socket.data.userId);
      const surplus = socketsOf(socket.data.userId).slice(
        0,
        -MAX_SOCKETS_PER_USER,
      );
      for (const oldest of surplus) oldest.disconnect(true);
      // The session may have ended between its ticket's check and the join.
      dropEndedAmong([socket]).catch(warn);
    },
    endSessions({userId, sessionId, exceptSessionId}) {
      socketsOf(userId)
        .filter(({data}) => !sessionId || data.sessionId === sessionId)
        .filter(({data}) => data.sessionId !== exceptSessionId)
        .forEach(end);
    },
    cityChanged: id => void tellLinked(id).catch(warn),
    dropEnded: () => dropEndedAmong([...sockets.values()]),
  };
}
