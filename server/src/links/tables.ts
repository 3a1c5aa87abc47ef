import {instantColumn} from '@guiche/kit/database/columns';
import {
  boolean,
  index,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {users} from '../accounts/tables';
import {municipalities} from '../municipalities/tables';

const parties = () => ({
  userId: uuid()
    .notNull()
    .references(() => users.id, {onDelete: 'cascade'}),
  municipalityId: text()
    .notNull()
    .references(() => municipalities.id),
});

export const links = pgTable(
  'links',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...parties(),
    /** The platform's id of the citizen. */
    personId: text().notNull(),
    favorite: boolean().notNull().default(false),
    linkedAt: instantColumn().notNull(),
  },
  table => [
    unique().on(table.userId, table.municipalityId),
    index().on(table.municipalityId, table.personId),
  ],
);

/** A link being proven. It lets a spent code outlast a platform's failure. */
export const linkAttempts = pgTable(
  'link_attempts',
  {
    ...parties(),
    nonce: uuid().notNull().defaultRandom(),
    provenPersonId: text(),
    provenAt: instantColumn(),
  },
  table => [primaryKey({columns: [table.userId, table.municipalityId]})],
);

/** The column by which a row belongs to a link, and goes with it. */
export const linkColumn = () =>
  uuid().references(() => links.id, {onDelete: 'cascade'});
