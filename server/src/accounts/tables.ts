import type {Device, Prefs} from '@guiche/core/api/account';
import {instantColumn} from '@guiche/kit/database/columns';
import {sql} from 'drizzle-orm';
import {
  boolean,
  index,
  pgTable,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    cpf: text().notNull(),
    name: text().notNull(),
    email: text().notNull(),
    phone: text().notNull(),
    passwordHash: text().notNull(),
    createdAt: instantColumn().notNull(),
    /** When the e-mail was proved. Until then the account holds no CPF. */
    confirmedAt: instantColumn(),
    deletionRequestedAt: instantColumn(),
    /** The municipality whose recovery code began this account. */
    vouchedBy: text(),
  },
  table => [
    index().on(table.cpf),
    uniqueIndex('users_cpf_holder')
      .on(table.cpf)
      .where(sql`confirmed_at is not null and deletion_requested_at is null`),
    index('users_unconfirmed')
      .on(table.createdAt)
      .where(sql`confirmed_at is null`),
  ],
);

export type Account = typeof users.$inferSelect;

const owner = () => uuid().references(() => users.id, {onDelete: 'cascade'});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner().notNull(),
    tokenHash: text().notNull().unique('sessions_token_hash'),
    deviceId: uuid().notNull(),
    /** Repeats what `devices` says, so that a request needs one look-up. */
    state: text().$type<'unbound' | 'bound' | 'replaced'>().notNull(),
    createdAt: instantColumn().notNull(),
    /** Null while bound. */
    expiresAt: instantColumn(),
  },
  table => [index().on(table.userId)],
);

export const devices = pgTable(
  'devices',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner().notNull(),
    /** The installation's X-Device-Id. */
    deviceId: uuid().notNull(),
    name: text().notNull(),
    platform: text().$type<Device['platform']>().notNull(),
    pushToken: text(),
    boundAt: instantColumn().notNull(),
    active: boolean().notNull(),
  },
  table => [
    index().on(table.userId),
    uniqueIndex('devices_one_active')
      .on(table.userId)
      .where(sql`active`),
  ],
);

export const prefs = pgTable('prefs', {
  userId: owner().primaryKey(),
  alertLeadDays: smallint()
    .$type<Prefs['alertLeadDays']>()
    .notNull()
    .default(3),
  notifyDebts: boolean().notNull().default(true),
  notifyMessages: boolean().notNull().default(true),
  notifySignatures: boolean().notNull().default(true),
});

export const emailCodes = pgTable(
  'email_codes',
  {
    /** A keyed hash of what the code is for and who asked. */
    slot: text().primaryKey(),
    /** Null for a decoy, which stands in where a CPF has no account. */
    userId: owner(),
    codeHash: text().notNull(),
    sentTo: text(),
    triesLeft: smallint().notNull(),
    expiresAt: instantColumn().notNull(),
  },
  table => [index().on(table.userId)],
);
