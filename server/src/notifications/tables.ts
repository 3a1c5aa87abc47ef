import type {Notification} from '@guiche/core/api/sync';
import {instantColumn} from '@guiche/kit/database/columns';
import {bigserial, date, index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {linkColumn} from '../links/tables';

/** Kept until the phone acknowledges them. */
export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey(),
    position: bigserial({mode: 'number'}).notNull(),
    linkId: linkColumn().notNull(),
    kind: text().$type<Notification['kind']>().notNull(),
    recordIds: uuid().array().notNull(),
    dueDate: date({mode: 'string'}),
    createdAt: instantColumn().notNull(),
  },
  table => [index().on(table.linkId, table.position)],
);
