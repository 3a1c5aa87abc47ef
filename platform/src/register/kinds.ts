import {COLLECTIONS, type Collection} from '@guiche/core/records/collections';
import {getTableColumns} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import type {PgTable} from 'drizzle-orm/pg-core';
import * as papers from '../papers/tables';
import type {RegisterKind} from './records';
import * as register from './tables';

/** How one kind of record merges. In its SQL, `old` is the stored row. */
export interface Kind {
  table: PgTable;
  keys: string[];
  /** The columns that say whose it is: taxpayers, or a relationship. */
  holders: string[];
  /** Other collections that a change alters, to be read again whole. */
  affects?: readonly Collection[];
  /** Columns that keep their stored value while the condition holds. */
  keep?: {when: string; columns: string[]};
}

export const AMOUNT_COLUMNS = [
  'amount_cents',
  'principal_cents',
  'interest_cents',
  'fine_cents',
  'discount_cents',
];

const byId = {keys: ['id']};
const addressed = {...byId, holders: ['document']};

export const KINDS: Record<RegisterKind, Kind> = {
  people: {
    table: register.people,
    keys: ['document'],
    holders: ['document'],
    affects: ['relationships', 'processes', 'signatures', 'messages'],
  },
  representations: {
    table: register.representations,
    keys: ['cpf', 'cnpj'],
    holders: ['cpf'],
    affects: COLLECTIONS,
  },
  relationships: {
    ...byId,
    table: register.relationships,
    holders: ['id'],
  },
  ownerships: {
    table: register.ownerships,
    keys: ['document', 'relationship_id'],
    holders: ['document'],
    affects: ['relationships', 'debts', 'offers', 'slips', 'certificates'],
  },
  debts: {
    ...byId,
    table: register.debts,
    holders: ['relationship_id'],
    affects: ['offers'],
    keep: {
      when: `old.status = 'paid'
        and (excluded.status <> 'paid' or old.payment_id is not null)`,
      columns: ['status', 'paid_at', 'withdrawn', ...AMOUNT_COLUMNS],
    },
  },
  offers: {...byId, table: register.offers, holders: ['relationship_id']},
  files: {
    ...byId,
    table: papers.files,
    holders: [],
    keep: {
      when: `old.sha256 <> excluded.sha256 and exists(
        select from signatures where ibge_code = old.ibge_code
          and file_id = old.id and state = 'signed')`,
      columns: ['bytes', 'sha256', 'content_type'],
    },
  },
  invoices: {
    ...byId,
    table: papers.invoices,
    holders: ['issuer_doc', 'taker_doc'],
  },
  processes: {...addressed, table: papers.processes},
  signatures: {
    ...addressed,
    table: papers.signatures,
    keep: {
      when: `old.state in ('signed', 'declined')`,
      columns: ['state', 'acted_at', 'decline_reason', 'file_id', 'title'],
    },
  },
  messages: {
    ...addressed,
    table: papers.messages,
    keep: {when: 'old.read_at is not null', columns: ['read_at']},
  },
};

const SET_BY_THE_PLATFORM = [
  ...['ibgeCode', 'asOf', 'version', 'personId', 'underReview', 'paymentId'],
  ...['actedBy', 'actedSha256', 'requestId'],
];

/** The columns that the city gives. */
export function sourceColumnsOf(kind: RegisterKind): string[] {
  return Object.keys(getTableColumns(KINDS[kind].table))
    .filter(name => !SET_BY_THE_PLATFORM.includes(name))
    .map(toSnakeCase);
}
