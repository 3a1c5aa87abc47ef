import {date, pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';

export type CodePurpose = 'link' | 'recovery';

export const codes = pgTable(
  'codes',
  {
    personId: uuid().notNull(),
    hash: text().notNull(),
    purpose: text().$type<CodePurpose>().notNull(),
    validUntil: date().notNull(),
    /** The request that spent it, which alone may repeat. */
    spentBy: uuid(),
  },
  table => [primaryKey({columns: [table.personId, table.hash]})],
);
