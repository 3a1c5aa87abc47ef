import {date, pgTable, primaryKey, text} from 'drizzle-orm/pg-core';

/** The date of the newest data that a city has given of each kind. */
export const imports = pgTable(
  'imports',
  {
    ibgeCode: text().notNull(),
    kind: text().notNull(),
    asOf: date().notNull(),
    fullAsOf: date(),
  },
  table => [primaryKey({columns: [table.ibgeCode, table.kind]})],
);
