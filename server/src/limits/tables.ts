import {instantColumn} from '@guiche/kit/database/columns';
import {integer, pgTable, text} from 'drizzle-orm/pg-core';

export const rateCounts = pgTable('rate_counts', {
  /** A keyed hash, since what is counted may be a CPF or an address. */
  key: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: instantColumn().notNull(),
});
