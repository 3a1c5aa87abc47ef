import type {Change} from '@guiche/core/connector/routes';
import {instantColumn} from '@guiche/kit/database/columns';
import {bigint, boolean, index, pgTable, text, uuid} from 'drizzle-orm/pg-core';

const position = () => bigint({mode: 'number'});

export const changes = pgTable(
  'changes',
  {
    id: position().primaryKey().generatedAlwaysAsIdentity(),
    ibgeCode: text().notNull(),
    /** Given after the commit, so an entry never lands behind a cursor. */
    position: position(),
    positionedAt: instantColumn(),
    topic: text().$type<Change['topic']>().notNull(),
    personId: uuid(),
    urgent: boolean().notNull(),
    ids: text().array(),
  },
  table => [index().on(table.ibgeCode, table.position)],
);

export const feeds = pgTable('feeds', {
  ibgeCode: text().primaryKey(),
  lastPosition: position().notNull(),
  prunedThrough: position().notNull(),
});
