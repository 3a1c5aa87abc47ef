import type {Collection} from '@guiche/core/records/collections';
import {instantColumn} from '@guiche/kit/database/columns';
import {
  bigint,
  boolean,
  customType,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {linkColumn} from '../links/tables';

// Byte order is the same on every engine and locale, and the fastest.
const bytewiseText = customType<{data: string}>({
  dataType: () => 'text COLLATE "C"',
});

export const collections = pgTable(
  'collections',
  {
    linkId: linkColumn().notNull(),
    collection: text().$type<Collection>().notNull(),
    /** What the phone syncs by. It stays 0 until a whole listing is stored. */
    version: integer().notNull().default(0),
    /** Counts every store, so that a listing knows what came after it began. */
    turn: integer().notNull().default(0),
    /** The last turn that learnt of something that is not the citizen's. */
    sweptTurn: integer().notNull().default(0),
  },
  table => [primaryKey({columns: [table.linkId, table.collection]})],
);

export const records = pgTable(
  'records',
  {
    id: uuid().primaryKey(),
    linkId: linkColumn().notNull(),
    collection: text().$type<Collection>().notNull(),
    platformId: text().notNull(),
    version: bigint({mode: 'number'}).notNull(),
    addedTurn: integer().notNull(),
    sortKey: bytewiseText().notNull(),
    /** A debt's status, or the state of a slip or a request. */
    status: text(),
    taxType: text(),
    relationshipId: uuid(),
    /** The API's JSON, kept as text so that a list only has to join it. */
    shown: text().notNull(),
    /** JSON that no list carries: file ids and a message's content. */
    hidden: text().notNull(),
    digest: text().notNull(),
    // The server's own facts, which no refresh overwrites.
    openedAt: instantColumn(),
    alerted: boolean().notNull().default(false),
  },
  table => [
    index('records_listing').on(
      table.linkId,
      table.collection,
      table.sortKey,
      table.id,
    ),
  ],
);
