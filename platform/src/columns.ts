import {bigint, date, text} from 'drizzle-orm/pg-core';

export const versionColumn = () => bigint({mode: 'number'}).notNull();

/** A row of one city that the connector serves. */
export const versioned = () => ({
  ibgeCode: text().notNull(),
  version: versionColumn(),
});

/** A row that comes from the city's files, with the date of their data. */
export const imported = () => ({...versioned(), asOf: date().notNull()});
