import type {PaymentReview} from '@guiche/core/records/taxes';
import {centsColumn, instantColumn} from '@guiche/kit/database/columns';
import {sql} from 'drizzle-orm';
import {index, pgTable, primaryKey, text} from 'drizzle-orm/pg-core';

export type PaymentState =
  /** Stored, and not yet applied. */
  | 'received'
  | 'settled'
  | 'review'
  /** Names no known slip or debt; tried again after each import. */
  | 'unmatched'
  /** Another source's report of the payment in `sameAs`. Not money. */
  | 'repeat'
  /** The city's two ways to end a review. */
  | 'accepted'
  | 'rejected';

export const payments = pgTable(
  'payments',
  {
    ibgeCode: text().notNull(),
    id: text().notNull(),
    source: text().$type<'pix' | 'bank_file' | 'spreadsheet'>().notNull(),
    txid: text(),
    barcode: text(),
    debtId: text(),
    amountCents: centsColumn().notNull(),
    refundedCents: centsColumn().notNull().default(0),
    paidAt: instantColumn().notNull(),
    receivedAt: instantColumn().notNull(),
    state: text().$type<PaymentState>().notNull(),
    reason: text().$type<PaymentReview['reason']>(),
    slipId: text(),
    /** The debts that it was meant for, once matched. */
    debtIds: text().array().notNull().default([]),
    sameAs: text(),
    resolvedAt: instantColumn(),
    note: text(),
  },
  table => [
    primaryKey({columns: [table.ibgeCode, table.id]}),
    index().on(table.slipId),
    index().using('gin', table.debtIds),
    index()
      .on(table.ibgeCode, table.state)
      .where(sql`state in ('received', 'review', 'unmatched')`),
  ],
);

export type Payment = typeof payments.$inferSelect;
