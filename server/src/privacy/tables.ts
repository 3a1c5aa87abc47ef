import {instantColumn} from '@guiche/kit/database/columns';
import {sql} from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgSchema,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

/** All that is left of an erased account. */
export const erasures = pgTable(
  'erasures',
  {
    protocol: text().primaryKey(),
    userId: uuid().notNull().unique('erasures_user_id'),
    requestedAt: instantColumn().notNull(),
    erasedAt: instantColumn(),
    /** When the database's files were rewritten without it. */
    rewrittenAt: instantColumn(),
  },
  table => [
    index('erasures_waiting')
      .on(table.requestedAt)
      .where(sql`erased_at is null`),
  ],
);

/** A schema of its own, so that it can be granted and backed up apart. */
export const legal = pgSchema('legal');

/** Marco Civil, art. 15. No foreign key: these outlive the account. */
export const accessRecords = legal.table(
  'access_records',
  {
    userId: uuid().notNull(),
    at: instantColumn().notNull(),
    address: text().notNull(),
    port: integer(),
    /** An authority asked for it to be kept past the six months. */
    held: boolean().notNull().default(false),
  },
  table => [index().on(table.userId), index().on(table.at)],
);
