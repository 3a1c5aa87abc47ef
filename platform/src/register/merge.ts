import type {Day} from '@guiche/core/dates/day';
import {COLLECTIONS} from '@guiche/core/records/collections';
import {rowsOf} from '@guiche/kit/database/types';
import {sql, type SQL} from 'drizzle-orm';
import type {CityWrite} from '../cities/write';
import {appendChanges, everything} from '../feed/append';
import {announce, MAX_NAMED_RECORDS, type Touched} from '../feed/audience';
import {KINDS, sourceColumnsOf} from './kinds';
import type {RegisterKind} from './records';

interface Merged {
  /** Rows that are new or altered. */
  changed: number;
  /** The first of them, each with its holders from before and after. */
  sample: {id: string; holders: (string | null)[]; existed: boolean}[];
}

const list = (parts: string[]): SQL => sql.raw(parts.join(', '));
const of = (alias: string, columns: string[]): SQL =>
  list(columns.map(column => `${alias}.${column}`));

/** Takes over a stored row unless it is newer, or the same in every way. */
function conflictClause(kind: RegisterKind): SQL {
  const {keys, keep} = KINDS[kind];
  const columns = sourceColumnsOf(kind).filter(name => !keys.includes(name));
  const values = list(
    columns.map(name =>
      keep?.columns.includes(name)
        ? `case when ${keep.when} then old.${name} else excluded.${name} end`
        : `excluded.${name}`,
    ),
  );
  const differs = sql`row(${of('old', columns)}) is distinct from row(${values})`;
  return sql`
    on conflict (ibge_code, ${list(keys)}) do update
    set (${list(columns)}, as_of, version) = (${values}, excluded.as_of,
      case when ${differs} then excluded.version else old.version end)
    where old.as_of < excluded.as_of
      or (old.as_of = excluded.as_of and ${differs})`;
}

function mergeStatement(
  {city: {ibgeCode}, version}: CityWrite,
  kind: RegisterKind,
  source: SQL,
  asOf: Day,
): SQL {
  const {table, keys, holders} = KINDS[kind];
  const columns = list(sourceColumnsOf(kind));
  const both = ['few', 'before'].flatMap(alias =>
    holders.map(holder => `${alias}.${holder}`),
  );
  // The rest of a statement sees the table as it was before its insert.
  return sql`
    with merged as (
      insert into ${table} as old (ibge_code, as_of, version, ${columns})
      select ${ibgeCode}, ${asOf}::date, ${version}::bigint, ${columns}
      from ${source} ${conflictClause(kind)}
      returning version, ${list([...new Set([...keys, ...holders])])}
    ), few as (
      select * from merged where version = ${version}
      limit ${MAX_NAMED_RECORDS + 1}
    )
    select
      (select count(*)::int from merged where version = ${version}) as changed,
      coalesce(jsonb_agg(jsonb_build_object(
        'id', ${of('few', keys.slice(0, 1))},
        'holders', array[${list(both)}]::text[],
        'existed', before.version is not null)), '[]') as sample
    from few left join lateral (
      select * from ${table} stored where ibge_code = ${ibgeCode}
        and (${of('stored', keys)}) = (${of('few', keys)}) limit 1
    ) before on true`;
}

async function announceMerged(
  write: CityWrite,
  kind: RegisterKind,
  {changed, sample}: Merged,
): Promise<void> {
  const {holders, affects = []} = KINDS[kind];
  const own = COLLECTIONS.filter(collection => collection === kind);
  const tellAnyone = (topics: typeof affects): Promise<void> =>
    appendChanges(write.tx, write.city.ibgeCode, everything(topics));
  const bulk = changed > MAX_NAMED_RECORDS;
  if (kind === 'files') {
    // A signature request carries the hash of its file.
    const replaced = bulk || sample.some(row => row.existed);
    return tellAnyone(replaced ? ['signatures'] : []);
  }
  if (bulk) return tellAnyone([...own, ...affects]);
  const field = holders[0]?.endsWith('id') ? 'relationshipId' : 'document';
  const touched: Touched[] = sample.flatMap(row =>
    [...new Set(row.holders)].flatMap(holder =>
      holder ? {id: row.id, [field]: holder} : [],
    ),
  );
  await announce(write, {topics: own}, touched);
  await announce(write, {topics: affects, whole: true}, touched);
}

/**
 * Upserts a relation that has the kind's source columns and no key twice, in
 * one statement, and tells the feed. Call `settleRegister` after the last.
 */
export async function mergeFrom(
  write: CityWrite,
  kind: RegisterKind,
  source: SQL,
  asOf: Day,
): Promise<{changed: number}> {
  const statement = mergeStatement(write, kind, source, asOf);
  const [merged] = (await rowsOf(write.tx, statement)) as [Merged];
  await announceMerged(write, kind, merged);
  return {changed: merged.changed};
}
