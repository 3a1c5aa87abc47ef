import {COLLECTIONS} from '@guiche/core/records/collections';
import {rowsOf} from '@guiche/kit/database/types';
import type {CityWrite} from '../cities/write';
import {appendChanges, everything} from '../feed/append';
import {announce, MAX_NAMED_RECORDS, type Touched} from '../feed/audience';
import {KINDS} from './kinds';
import {mergeStatement, type Merged, type Source} from './merge-statement';
import type {RegisterKind} from './records';

/** Tells the feed that any record of this kind may have changed. */
export function announceKind(
  {tx, city}: CityWrite,
  kind: RegisterKind,
): Promise<void> {
  const {affects = []} = KINDS[kind];
  const topics = COLLECTIONS.filter(c => c === kind || affects.includes(c));
  return appendChanges(tx, city.ibgeCode, everything(topics));
}

async function announceMerged(
  write: CityWrite,
  kind: RegisterKind,
  {changed, sample}: Merged,
): Promise<void> {
  const {holders, affects = []} = KINDS[kind];
  const own = COLLECTIONS.filter(collection => collection === kind);
  const many = changed > MAX_NAMED_RECORDS;
  if (kind === 'files') {
    // A signature request carries the hash of its file.
    const replaced = many || sample.some(row => row.existed);
    const entries = everything(replaced ? ['signatures'] : []);
    return appendChanges(write.tx, write.city.ibgeCode, entries);
  }
  if (many) return announceKind(write, kind);
  const field = holders[0]?.endsWith('id') ? 'relationshipId' : 'document';
  const touched: Touched[] = sample.flatMap(row =>
    [...new Set(row.holders)].flatMap(holder =>
      holder ? {id: row.id, [field]: holder} : [],
    ),
  );
  await announce(write, {topics: own}, touched);
  await announce(write, {topics: affects, whole: true}, touched);
}

/** Upserts rows and tells the feed. Call `settleRegister` after the last. */
export async function mergeFrom(
  write: CityWrite,
  source: Source,
): Promise<{changed: number}> {
  const statement = mergeStatement(write, source);
  const [merged] = (await rowsOf(write.tx, statement)) as [Merged];
  await announceMerged(write, source.kind, merged);
  return {changed: merged.changed};
}
