import type {PlatformRecord} from '@guiche/core/connector/records';
import type {SlipItem} from '@guiche/core/records/taxes';
import {centsColumn, instantColumn} from '@guiche/kit/database/columns';
import {sql} from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {versioned} from '../columns';

type Slip = PlatformRecord<'slips'>;

export const slips = pgTable(
  'slips',
  {
    ...versioned(),
    id: text().primaryKey(),
    /** The CPF of the citizen who asked for it, and who alone may see it. */
    document: text().notNull(),
    relationshipIds: text().array().notNull(),
    debtIds: text().array().notNull(),
    offerId: text(),
    items: jsonb().$type<SlipItem[]>().notNull(),
    amountCents: centsColumn().notNull(),
    dueDate: date().notNull(),
    txid: text().notNull().unique(),
    /** The 44 digits that a bank reports. */
    barcode: text().notNull().unique(),
    barcodeLine: text().notNull(),
    pixCode: text().notNull(),
    /** Stays `issued` past the due day, until a write notices. */
    state: text().$type<Slip['state']>().notNull(),
    retiredBy: text().$type<Slip['retiredBy']>(),
    issuedAt: instantColumn().notNull(),
    paidAt: instantColumn(),
  },
  table => [index().on(table.ibgeCode, table.document)],
);

/** A slip's hold on a debt. The index allows one live hold per debt. */
export const slipDebts = pgTable(
  'slip_debts',
  {
    slipId: text()
      .notNull()
      .references(() => slips.id),
    ibgeCode: text().notNull(),
    debtId: text().notNull(),
    /** The debt as it stood at issue, to notice when the city changes it. */
    terms: jsonb().notNull(),
    live: boolean().notNull(),
  },
  table => [
    primaryKey({columns: [table.slipId, table.debtId]}),
    uniqueIndex()
      .on(table.ibgeCode, table.debtId)
      .where(sql`live`),
  ],
);

export const slipRequests = pgTable(
  'slip_requests',
  {
    personId: uuid().notNull(),
    requestId: uuid().notNull(),
    slipId: text()
      .notNull()
      .references(() => slips.id),
  },
  table => [primaryKey({columns: [table.personId, table.requestId]})],
);

export type SlipRow = typeof slips.$inferSelect;
