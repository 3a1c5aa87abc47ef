import type {Notice} from '@guiche/core/connector/routes';
import {instantColumn} from '@guiche/kit/database/columns';
import {pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';

export const notices = pgTable(
  'notices',
  {
    ibgeCode: text().notNull(),
    id: uuid().notNull(),
    kind: text().$type<Notice['kind']>().notNull(),
    personId: text().notNull(),
    at: instantColumn().notNull(),
    messageId: text(),
    protocol: text(),
  },
  table => [primaryKey({columns: [table.ibgeCode, table.id]})],
);
