import {bytesColumn, instantColumn} from '@guiche/kit/database/columns';
import {bigserial, index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {sessions} from '../accounts/tables';

export const socketTickets = pgTable(
  'socket_tickets',
  {
    ticketHash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, {onDelete: 'cascade'}),
    expiresAt: instantColumn().notNull(),
  },
  table => [index().on(table.sessionId)],
);

/** Required by socket.io's adapter for large events, of which we send none. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({mode: 'number'}).primaryKey(),
  createdAt: instantColumn().defaultNow(),
  payload: bytesColumn(),
});
