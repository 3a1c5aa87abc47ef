import type {Change} from '@guiche/core/connector/routes';
import {instantColumn} from '@guiche/kit/database/columns';
import {sql} from 'drizzle-orm';
import {bigserial, index, integer, pgTable, text} from 'drizzle-orm/pg-core';
import {linkColumn} from '../links/tables';

/** Payments and acts; one person's other news; whatever concerns everyone. */
export type Lane = 'urgent' | 'routine' | 'bulk';

/** What is still to be read from a platform. A row goes once it is stored. */
export const pulls = pgTable(
  'pulls',
  {
    id: bigserial({mode: 'number'}).primaryKey(),
    municipalityId: text().notNull(),
    lane: text().$type<Lane>().notNull(),
    /** Null stands for the municipality itself, or for all its links. */
    linkId: linkColumn(),
    topic: text().$type<Change['topic']>().notNull(),
    /** Null stands for the whole collection. */
    platformIds: text().array(),
    queuedAt: instantColumn().notNull(),
    /** The end of a worker's lease, or of the wait after a failure. */
    notBefore: instantColumn(),
    failures: integer().notNull().default(0),
  },
  table => [
    index().on(table.municipalityId, table.lane, table.id),
    index().on(table.linkId, table.topic),
    index('pulls_failing')
      .on(table.linkId)
      .where(sql`failures > 0`),
  ],
);

export type Pull = typeof pulls.$inferSelect;
