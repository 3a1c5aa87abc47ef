import {
  bytesColumn,
  centsColumn,
  instantColumn,
} from '@guiche/kit/database/columns';
import {
  date,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {imported} from '../columns';

const paper = () => ({...imported(), id: text().notNull()});

/** `document` is the CPF or CNPJ of the taxpayer that it concerns. */
const addressed = () => ({...paper(), document: text().notNull()});

export const files = pgTable(
  'files',
  {
    ...paper(),
    name: text().notNull(),
    contentType: text().notNull(),
    bytes: bytesColumn().notNull(),
    sha256: text().notNull(),
  },
  table => [primaryKey({columns: [table.ibgeCode, table.id]})],
);

export const invoices = pgTable(
  'invoices',
  {
    ...paper(),
    number: text().notNull(),
    issuedAt: date().notNull(),
    issuerDoc: text().notNull(),
    issuerName: text().notNull(),
    takerDoc: text().notNull(),
    takerName: text().notNull(),
    amountCents: centsColumn().notNull(),
    fileId: text().notNull(),
  },
  table => [
    primaryKey({columns: [table.ibgeCode, table.id]}),
    index().on(table.ibgeCode, table.issuerDoc, table.id),
    index().on(table.ibgeCode, table.takerDoc, table.id),
    index().on(table.ibgeCode, table.fileId),
  ],
);

export const processes = pgTable(
  'processes',
  {
    ...addressed(),
    number: text().notNull(),
    subject: text().notNull(),
    step: text().notNull(),
    movements: jsonb().$type<{at: string; text: string}[]>().notNull(),
  },
  table => [
    primaryKey({columns: [table.ibgeCode, table.id]}),
    index().on(table.ibgeCode, table.document),
  ],
);

export const signatures = pgTable(
  'signatures',
  {
    ...addressed(),
    title: text().notNull(),
    fileId: text().notNull(),
    state: text()
      .$type<'pending' | 'signed' | 'declined' | 'expired'>()
      .notNull(),
    requestedAt: instantColumn().notNull(),
    expiresAt: instantColumn(),
    actedAt: instantColumn(),
    declineReason: text(),
    /** The CPF of whoever acted, which for a company is a representative's. */
    actedBy: text(),
    actedSha256: text(),
    requestId: uuid(),
  },
  table => [
    primaryKey({columns: [table.ibgeCode, table.id]}),
    index().on(table.ibgeCode, table.document),
  ],
);

export const messages = pgTable(
  'messages',
  {
    ...addressed(),
    subject: text().notNull(),
    body: text().notNull(),
    attachments: jsonb().$type<{name: string; fileId: string}[]>().notNull(),
    sentAt: instantColumn().notNull(),
    readAt: instantColumn(),
    deemedServedOn: date(),
  },
  table => [
    primaryKey({columns: [table.ibgeCode, table.id]}),
    index().on(table.ibgeCode, table.document),
  ],
);
