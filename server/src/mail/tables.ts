import {instantColumn} from '@guiche/kit/database/columns';
import {bigint, index, integer, pgTable, text} from 'drizzle-orm/pg-core';

export const mailOutbox = pgTable(
  'mail_outbox',
  {
    id: bigint({mode: 'number'}).primaryKey().generatedAlwaysAsIdentity(),
    /** Encrypted, because an erasure's last mail outlives its account. */
    sealed: text().notNull(),
    attempts: integer().notNull().default(0),
    dueAt: instantColumn().notNull(),
    createdAt: instantColumn().notNull(),
  },
  table => [index().on(table.dueAt)],
);
