import {rowsOf, type Db} from '@guiche/kit/database/types';
import {sql} from 'drizzle-orm';
import {KINDS, sourceColumnsOf} from '../../register/kinds';
import type {RegisterKind} from '../../register/records';
import {MAX_PROBLEMS, quote, type Problems} from '../problems';
import {staged} from './layout';
import type {Stage, StagedPlace} from './stage';

interface Conflict extends StagedPlace {
  key: string;
  first: StagedPlace;
}

/** Hashes sort faster than text, and a collision only costs the full check. */
async function mayRepeat(db: Db, kind: RegisterKind): Promise<boolean> {
  const key = sql.raw(KINDS[kind].keys.join(` || ' ' || `));
  const found = await rowsOf(
    db,
    sql`select from ${staged(kind)}
      having count(*) > count(distinct hashtextextended(${key}, 0))`,
  );
  return found.length > 0;
}

/** Keeps one of each set of equal rows, and reports those that disagree. */
export async function dropRepeats(
  db: Db,
  kind: RegisterKind,
  stage: Stage,
  problems: Problems,
): Promise<void> {
  if (stage.unsavedOf(kind) === 0 || !(await mayRepeat(db, kind))) return;
  if (kind === 'debts') await stage.shortcut.restoreRepeated();
  const {keys} = KINDS[kind];
  const content = sql.raw(`md5(row(${sourceColumnsOf(kind).join()})::text)`);
  const conflicts = await rowsOf<Conflict>(
    db,
    sql`
      with ranked as (
        select ctid as address, origin, file_row,
          concat_ws(' ', ${sql.raw(keys.join())}) as key,
          row_number() over same > 1 as repeated,
          ${content} <> first_value(${content}) over same as differs,
          first_value(origin) over same as first_origin,
          first_value(file_row) over same as first_row
        from ${staged(kind)}
        window same as (
          partition by ${sql.raw(keys.join())} order by origin, file_row)
      ), dropped as (
        delete from ${staged(kind)}
        where ctid = any(array(select address from ranked where repeated))
      )
      select origin, file_row, key, jsonb_build_object(
        'origin', first_origin, 'file_row', first_row) as first
      from ranked where differs
      order by origin, file_row limit ${MAX_PROBLEMS}`,
  );
  for (const conflict of conflicts) {
    const {file, row} = stage.placeOf(conflict.first);
    problems.add(
      stage.placeOf(conflict, keys[0]),
      `${quote(conflict.key)} is also in ${file}, row ${row}, with other values.`,
    );
  }
}
