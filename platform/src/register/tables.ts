import type {DebtStatus, TaxType} from '@guiche/core/records/taxes';
import {centsColumn, instantColumn} from '@guiche/kit/database/columns';
import {
  boolean,
  date,
  index,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {imported} from '../columns';

// No foreign keys: a file's rows come in any order, and a million at a time.

/** The row stays, so that an older file cannot bring it back. */
const withdrawn = () => boolean().notNull().default(false);

export const people = pgTable(
  'people',
  {
    ...imported(),
    /** A CPF or a CNPJ. */
    document: text().notNull(),
    /** What the connector calls this person, so no address holds a CPF. */
    personId: uuid().notNull().defaultRandom().unique(),
    name: text().notNull(),
    email: text(),
  },
  table => [
    primaryKey({columns: [table.ibgeCode, table.document]}),
    index().on(table.ibgeCode, table.email),
  ],
);

export const representations = pgTable(
  'representations',
  {
    ...imported(),
    cpf: text().notNull(),
    cnpj: text().notNull(),
    withdrawn: withdrawn(),
  },
  table => [
    primaryKey({columns: [table.ibgeCode, table.cpf, table.cnpj]}),
    index().on(table.ibgeCode, table.cnpj),
  ],
);

export const relationships = pgTable(
  'relationships',
  {
    ...imported(),
    id: text().notNull(),
    kind: text().$type<'property' | 'business' | 'purchase_order'>().notNull(),
    registration: text().notNull(),
    label: text().notNull(),
  },
  table => [primaryKey({columns: [table.ibgeCode, table.id]})],
);

export const ownerships = pgTable(
  'ownerships',
  {
    ...imported(),
    document: text().notNull(),
    relationshipId: text().notNull(),
    withdrawn: withdrawn(),
  },
  table => [
    primaryKey({
      columns: [table.ibgeCode, table.document, table.relationshipId],
    }),
    index().on(table.ibgeCode, table.relationshipId),
  ],
);

export const debts = pgTable(
  'debts',
  {
    ...imported(),
    id: text().notNull(),
    relationshipId: text().notNull(),
    taxType: text().$type<TaxType>().notNull(),
    description: text().notNull(),
    year: smallint().notNull(),
    instalment: smallint(),
    instalmentCount: smallint(),
    amountCents: centsColumn().notNull(),
    principalCents: centsColumn().notNull(),
    interestCents: centsColumn().notNull(),
    fineCents: centsColumn().notNull(),
    discountCents: centsColumn().notNull(),
    dueDate: date().notNull(),
    amountValidUntil: date().notNull(),
    status: text().$type<DebtStatus>().notNull(),
    paidAt: instantColumn(),
    suspended: boolean().notNull(),
    withdrawn: withdrawn(),
    underReview: boolean().notNull().default(false),
    /** The payment that settled it; null if only the city's files say so. */
    paymentId: text(),
  },
  table => [
    primaryKey({columns: [table.ibgeCode, table.id]}),
    index().on(table.ibgeCode, table.relationshipId),
  ],
);

export const offers = pgTable(
  'offers',
  {
    ...imported(),
    id: text().notNull(),
    relationshipId: text().notNull(),
    description: text().notNull(),
    debtIds: text().array().notNull(),
    amountCents: centsColumn().notNull(),
    validUntil: date().notNull(),
    withdrawn: withdrawn(),
  },
  table => [
    primaryKey({columns: [table.ibgeCode, table.id]}),
    index().on(table.ibgeCode, table.relationshipId),
  ],
);

export type DebtRow = typeof debts.$inferSelect;
