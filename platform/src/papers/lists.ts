import type {Taxpayer} from '@guiche/core/records/taxes';
import {and, eq, inArray, sql, type SQL} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';
import {isoOrNull, within, type Lister} from '../connector/reading';
import {documentsOf, taxpayerAmong, type Viewer} from '../people/viewer';
import {files, invoices, messages, processes, signatures} from './tables';

function addressee(
  viewer: Viewer,
  row: {document: string; version: number},
): {taxpayer: Taxpayer; version: number} {
  return {
    taxpayer: taxpayerAmong(viewer, [row.document]),
    version: Math.max(row.version, viewer.version),
  };
}

export const listInvoices: Lister<'invoices'> = ({db, viewer}, slice) => {
  // One short index scan per taxpayer and side, however many invoices follow.
  // Written as a range, or the planner may walk the whole city's ids instead.
  const nextBy = (side: PgColumn): SQL => sql`(
    select id from invoices
    where ${within(invoices, viewer, {...slice, cursor: undefined})}
      and (${side}, id) > (holder, ${slice.cursor ?? ''}) and ${side} <= holder
    order by ${side}, id limit ${slice.limit})`;
  const ids = sql`array(
    select distinct id from unnest(${documentsOf(viewer)}) holder, lateral (
      ${nextBy(invoices.issuerDoc)} union all ${nextBy(invoices.takerDoc)}) next
    order by id limit ${slice.limit})`;
  return db
    .select()
    .from(invoices)
    .where(
      and(
        eq(invoices.ibgeCode, viewer.ibgeCode),
        sql`${invoices.id} = any(${ids})`,
      ),
    )
    .orderBy(invoices.id);
};

export const listProcesses: Lister<'processes'> = async (
  {db, viewer},
  slice,
) => {
  const rows = await db
    .select()
    .from(processes)
    .where(
      and(
        within(processes, viewer, slice),
        inArray(processes.document, viewer.documents),
      ),
    )
    .orderBy(processes.id)
    .limit(slice.limit);
  return rows.map(row => ({...row, ...addressee(viewer, row)}));
};

/** A pending request is listed as pending even when `expiresAt` has passed. */
export const listSignatures: Lister<'signatures'> = async (
  {db, viewer},
  slice,
) => {
  const rows = await db
    .select({row: signatures, sha256: files.sha256, version: files.version})
    .from(signatures)
    .innerJoin(
      files,
      and(
        eq(files.ibgeCode, signatures.ibgeCode),
        eq(files.id, signatures.fileId),
      ),
    )
    .where(
      and(
        within(signatures, viewer, slice),
        inArray(signatures.document, viewer.documents),
      ),
    )
    .orderBy(signatures.id)
    .limit(slice.limit);
  return rows.map(({row, sha256, version}) => ({
    ...row,
    ...addressee(viewer, {...row, version: Math.max(row.version, version)}),
    requestedAt: row.requestedAt.toISOString(),
    expiresAt: isoOrNull(row.expiresAt),
    actedAt: isoOrNull(row.actedAt),
    documentSha256: row.actedSha256 ?? sha256,
  }));
};

export const listMessages: Lister<'messages'> = async ({db, viewer}, slice) => {
  const rows = await db
    .select()
    .from(messages)
    .where(
      and(
        within(messages, viewer, slice),
        inArray(messages.document, viewer.documents),
      ),
    )
    .orderBy(messages.id)
    .limit(slice.limit);
  return rows.map(row => ({
    ...row,
    ...addressee(viewer, row),
    sentAt: row.sentAt.toISOString(),
    readAt: isoOrNull(row.readAt),
  }));
};
