import {rowsOf} from '@guiche/kit/database/types';
import {sql, type SQL} from 'drizzle-orm';
import {KINDS} from '../../register/kinds';
import {announceKind} from '../../register/merge';
import type {RegisterKind} from '../../register/records';
import {staged} from '../staging/layout';
import {hasLaterFullImport} from './history';
import {storedBefore, withoutNestedLoops, type Applying} from './step';

export interface Withdrawal {
  withdrawn: number;
  /** How many there were before the import. */
  live: number;
}

/** The kinds that a full import speaks for, and which of their rows. */
const WITHDRAWABLE: Partial<Record<RegisterKind, SQL>> = {
  representations: sql`not withdrawn`,
  ownerships: sql`not withdrawn`,
  debts: sql`not withdrawn and status = 'pending'`,
  offers: sql`not withdrawn`,
};

/** A file cut short or filtered by mistake looks like this. */
export function isUnusual({withdrawn, live}: Withdrawal): boolean {
  const share = withdrawn / live;
  return (withdrawn >= 20 && share > 0.1) || (withdrawn >= 3 && share > 0.5);
}

export async function countWithdrawable(
  applying: Applying,
  kind: RegisterKind,
): Promise<number> {
  const {write, full} = applying;
  const live = WITHDRAWABLE[kind];
  if (!live || !full) return 0;
  const [found] = await rowsOf<{count: number}>(
    write.tx,
    sql`select count(*)::int from ${KINDS[kind].table}
      where ibge_code = ${write.city.ibgeCode} and ${live}
        and ${storedBefore(applying, kind)}`,
  );
  return found?.count ?? 0;
}

/**
 * For a file older than a full import. What that import has is newer and
 * stays; what it lacks has ended, even if it was never stored before.
 */
export async function stageAsWithdrawn(
  {write}: Applying,
  kind: RegisterKind,
): Promise<void> {
  const live = WITHDRAWABLE[kind];
  if (!live) return;
  await write.tx.execute(
    sql`update ${staged(kind)} set withdrawn = true where ${live}`,
  );
}

/** Withdraws what a full import lacks, unless newer data gave it. */
export async function withdrawMissing(
  {write, asOf}: Applying,
  kind: RegisterKind,
): Promise<number> {
  const {tx, city, version} = write;
  const ours = {ibgeCode: city.ibgeCode, asOf};
  if (await hasLaterFullImport(tx, ours, kind)) return 0;
  const {table, keys} = KINDS[kind];
  const sameKey = keys.map(key => `given.${key} = stored.${key}`).join(' and ');
  const [found] = await withoutNestedLoops(tx, () =>
    rowsOf<{count: number}>(
      tx,
      sql`
        with ended as (
          update ${table} stored
          set withdrawn = true, as_of = ${asOf}, version = ${version}
          where ibge_code = ${city.ibgeCode} and as_of <= ${asOf}
            and ${WITHDRAWABLE[kind]} and not exists (
              select from ${staged(kind)} given where ${sql.raw(sameKey)})
          returning 1)
        select count(*)::int from ended`,
    ),
  );
  if (!found?.count) return 0;
  await announceKind(write, kind);
  return found.count;
}
