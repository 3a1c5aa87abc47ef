import type {Charter} from '@guiche/core/charter/schema';
import {date, json, pgTable, text} from 'drizzle-orm/pg-core';

export const charters = pgTable('charters', {
  ibgeCode: text().primaryKey(),
  /** json keeps the order of keys, so an unchanged charter reads the same. */
  content: json().$type<Charter>().notNull(),
  updatedOn: date().notNull(),
});
