import type {Notification} from '@guiche/core/api/sync';
import {instantColumn} from '@guiche/kit/database/columns';
import {
  bigserial,
  date,
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {users} from '../accounts/tables';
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

/** Outlives a link until the due date, so that linking again repeats no alert. */
export const sentAlerts = pgTable(
  'sent_alerts',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    /** A keyed hash of the debt, as nothing readable may outlive its link. */
    debt: text().notNull(),
    keptUntil: instantColumn().notNull(),
  },
  table => [primaryKey({columns: [table.userId, table.debt]})],
);
