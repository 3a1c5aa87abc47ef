import type {getCharter} from '@guiche/core/connector/charter';
import type {RouteOutput} from '@guiche/core/contract/route';
import {integer, json, pgTable, text} from 'drizzle-orm/pg-core';
import {municipalities} from '../municipalities/tables';

/** Each city's charter as last pulled. It holds nothing personal. */
export const charters = pgTable('charters', {
  municipalityId: text()
    .primaryKey()
    .references(() => municipalities.id, {onDelete: 'cascade'}),
  /** The municipality's `charterVersion` when the pull began. */
  pulledVersion: integer().notNull(),
  digest: text().notNull(),
  content: json().$type<RouteOutput<typeof getCharter>>().notNull(),
});
