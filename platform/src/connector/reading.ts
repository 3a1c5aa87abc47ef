import type {PlatformRecord} from '@guiche/core/connector/records';
import {Refusal} from '@guiche/core/contract/problem';
import type {Day} from '@guiche/core/dates/day';
import type {Collection} from '@guiche/core/records/collections';
import type {Db} from '@guiche/kit/database/types';
import {and, eq, gt, type SQL} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';
import type {Viewer} from '../people/viewer';

/** Who reads, and when. */
export interface Reading {
  db: Db;
  viewer: Viewer;
  today: Day;
}

/** A stretch of a collection, in the order of its ids. */
export interface Slice {
  id?: string;
  /** The last id already read. */
  cursor?: string;
  limit: number;
}

export type Lister<C extends Collection> = (
  reading: Reading,
  slice: Slice,
) => Promise<PlatformRecord<C>[]>;

export function within(
  table: {ibgeCode: PgColumn; id: PgColumn},
  {ibgeCode}: Viewer,
  {id, cursor}: Slice,
): SQL | undefined {
  return and(
    eq(table.ibgeCode, ibgeCode),
    id === undefined ? undefined : eq(table.id, id),
    cursor === undefined ? undefined : gt(table.id, cursor),
  );
}

/** One record; someone else's is answered like one that does not exist. */
export async function readOne<C extends Collection>(
  list: Lister<C>,
  reading: Reading,
  id: string,
): Promise<PlatformRecord<C>> {
  const [record] = await list(reading, {id, limit: 1});
  if (!record) throw new Refusal('not_found');
  return record;
}

export function isoOrNull(instant: Date | null): string | null {
  return instant && instant.toISOString();
}
