import type {Day} from '@guiche/core/dates/day';
import {sql, type SQL} from 'drizzle-orm';
import type {CityWrite} from '../cities/write';
import {MAX_NAMED_RECORDS} from '../feed/audience';
import {KINDS, sourceColumnsOf} from './kinds';
import type {RegisterKind} from './records';

export interface Source {
  kind: RegisterKind;
  /** A relation with the kind's source columns, and no key twice. */
  rows: SQL;
  asOf: Day;
  /**
   * The date of the kind's latest full import, this one included. No stored row
   * counts as older, so a full import need not rewrite those that it confirms.
   */
  fullAsOf?: Day | null;
  /** So many rows that one pass over the city's beats looking each one up. */
  bulk?: boolean;
}

export interface Merged {
  /** Rows that are new or altered. */
  changed: number;
  /** The first of them, each with its holders from before and after. */
  sample: {id: string; holders: (string | null)[]; existed: boolean}[];
}

const list = (parts: string[]): SQL => sql.raw(parts.join(', '));
const of = (alias: string, columns: string[]): SQL =>
  list(columns.map(column => `${alias}.${column}`));

/** A row takes over a stored one unless that is newer, or the same in every way. */
function takeover({kind, asOf, fullAsOf}: Source): {set: SQL; when: SQL} {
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
  const storedAsOf = sql`greatest(old.as_of, ${fullAsOf ?? null}::date)`;
  return {
    set: sql`(${list(columns)}, as_of, version) = (${values}, excluded.as_of,
      case when ${differs} then excluded.version else old.version end)`,
    when: sql`(${storedAsOf} < ${asOf}::date
      or (${storedAsOf} = ${asOf}::date and ${differs}))`,
  };
}

/** The rows that may have to be written; `unstored` marks those known to be new. */
function candidates(ibgeCode: string, source: Source): SQL {
  const {table, keys} = KINDS[source.kind];
  if (!source.bulk) {
    return sql`select *, false as unstored from ${source.rows} given`;
  }
  return sql`
    select excluded.*, old.version is null as unstored
    from ${source.rows} excluded left join ${table} old
      on old.ibge_code = ${ibgeCode}
        and (${of('old', keys)}) = (${of('excluded', keys)})
    where old.version is null or ${takeover(source).when}`;
}

/** Writes the source's rows, and gives one `Merged`. */
export function mergeStatement(
  {city: {ibgeCode}, version}: CityWrite,
  source: Source,
): SQL {
  const {table, keys, holders} = KINDS[source.kind];
  const columns = list(sourceColumnsOf(source.kind));
  const {set, when} = takeover(source);
  const insert = sql`
    insert into ${table} as old (ibge_code, as_of, version, ${columns})
    select ${ibgeCode}, ${source.asOf}::date, ${version}::bigint, ${columns}
    from candidates`;
  const returned = list(['version', ...new Set([...keys, ...holders])]);
  const both = ['few', 'before'].flatMap(alias =>
    holders.map(holder => `${alias}.${holder}`),
  );
  // The rest of a statement sees the table as it was before its inserts.
  return sql`
    with candidates as (${candidates(ibgeCode, source)}),
    added as (${insert} where unstored returning ${returned}),
    upserted as (
      ${insert} where not unstored
      on conflict (ibge_code, ${list(keys)}) do update set ${set} where ${when}
      returning ${returned}
    ), changed as not materialized (
      select * from added
      union all select * from upserted where version = ${version}
    ), few as (select * from changed limit ${MAX_NAMED_RECORDS + 1})
    select (select count(*)::int from changed) as changed,
      coalesce(jsonb_agg(jsonb_build_object(
        'id', ${of('few', keys.slice(0, 1))},
        'holders', array[${list(both)}]::text[],
        'existed', before.version is not null)), '[]') as sample
    from few left join lateral (
      select * from ${table} stored where ibge_code = ${ibgeCode}
        and (${of('stored', keys)}) = (${of('few', keys)}) limit 1
    ) before on true`;
}
