import type {Notice} from '@guiche/core/connector/routes';
import {instantColumn} from '@guiche/kit/database/columns';
import {index, integer, jsonb, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {municipalities} from '../municipalities/tables';

/** The outbox. It refers to no link or account, because it outlives both. */
export const notices = pgTable(
  'notices',
  {
    id: uuid().primaryKey(),
    municipalityId: text()
      .notNull()
      .references(() => municipalities.id),
    notice: jsonb().$type<Notice>().notNull(),
    queuedAt: instantColumn().notNull(),
    /** The end of a node's lease, or of the wait after a failure. */
    notBefore: instantColumn(),
    failures: integer().notNull().default(0),
  },
  table => [index().on(table.municipalityId, table.queuedAt)],
);
