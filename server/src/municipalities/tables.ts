import type {PaymentTrust} from '@guiche/core/payments/trust';
import type {CityProfile} from '@guiche/core/records/city';
import {instantColumn} from '@guiche/kit/database/columns';
import {boolean, integer, jsonb, pgTable, text} from 'drizzle-orm/pg-core';

/** The municipalities that are on a platform, by IBGE code. */
export const municipalities = pgTable('municipalities', {
  id: text().primaryKey(),
  platformUrl: text().notNull(),
  sealedKey: text().notNull(),
  trust: jsonb().$type<PaymentTrust>().notNull(),
  available: boolean().notNull(),
  profile: jsonb().$type<CityProfile>().notNull(),
  feedCursor: text().notNull(),
  /** Rises when the feed says that the charter changed. */
  charterVersion: integer().notNull().default(0),
  reachable: boolean().notNull().default(true),
  reachedAt: instantColumn().notNull(),
  lastFault: text(),
});
