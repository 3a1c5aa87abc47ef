import {boolean, date, jsonb, pgTable, text} from 'drizzle-orm/pg-core';
import {versionColumn} from '../columns';
import type {CitySettings} from './settings';

export const cities = pgTable('cities', {
  ibgeCode: text().primaryKey(),
  settings: jsonb().$type<CitySettings>().notNull(),
  available: boolean().notNull().default(false),
  keyHash: text().unique(),
  webhookKeyHash: text().unique(),
  dataAsOf: date(),
  fullImportAsOf: date(),
  /** The version that the city's latest write gave its records. */
  version: versionColumn().default(0),
});

export type City = typeof cities.$inferSelect;
