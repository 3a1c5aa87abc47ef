import type {PlatformRecord} from '@guiche/core/connector/records';
import {instantColumn} from '@guiche/kit/database/columns';
import {date, jsonb, pgTable, text, unique, uuid} from 'drizzle-orm/pg-core';
import {versioned} from '../columns';

type Certificate = PlatformRecord<'certificates'>;

export const certificates = pgTable(
  'certificates',
  {
    ...versioned(),
    id: text().primaryKey(),
    /** The CPF of the citizen who asked for it. */
    document: text().notNull(),
    requestId: uuid().notNull(),
    relationshipId: text().notNull(),
    type: text().$type<Certificate['type']>().notNull(),
    state: text().$type<Certificate['state']>().notNull(),
    effect: text().$type<Certificate['effect']>(),
    blockingDebtIds: jsonb().$type<string[]>().notNull(),
    requestedAt: instantColumn().notNull(),
    validUntil: date(),
    fileId: text(),
  },
  table => [unique().on(table.ibgeCode, table.document, table.requestId)],
);
