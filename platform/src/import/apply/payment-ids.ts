import {rowsOf} from '@guiche/kit/database/types';
import {sql} from 'drizzle-orm';
import {describeProblem, MAX_PROBLEMS, quote} from '../problems';
import type {StagedPlace} from '../staging/stage';
import type {Applying} from './step';

// A payment whose EndToEndId is known is ignored, which must not go unsaid
// when the row tells of other money.

const TERMS = ['amount_cents', 'debt_id', 'txid', 'barcode'];

interface Shared extends StagedPlace {
  id: string;
  first: StagedPlace;
}

/** Rows may list, debt by debt, a Pix that the bank has already reported. */
async function refuseShared({write, stage, problems}: Applying): Promise<void> {
  const disagree = TERMS.map(term => `count(distinct ${term}) > 1`);
  const shared = await rowsOf<Shared>(
    write.tx,
    sql`
      with shared as (
        select id, min(array[origin, file_row]) as first,
          max(array[origin, file_row]) as last
        from staged_payments where source = 'spreadsheet' and id is not null
        group by id having ${sql.raw(disagree.join(' or '))})
      select id, last[1] as origin, last[2] as file_row,
        jsonb_build_object('origin', first[1], 'file_row', first[2]) as first
      from shared where not exists (
        select from payments where ibge_code = ${write.city.ibgeCode}
          and id = shared.id and source <> 'spreadsheet' offset 0)
      order by last limit ${MAX_PROBLEMS}`,
  );
  for (const payment of shared) {
    const {file, row} = stage.placeOf(payment.first);
    problems.add(
      stage.placeOf(payment, 'id'),
      `${quote(payment.id)} is on rows with different debts or amounts, from ${file}, row ${row}. Give a Pix of several debts in one row, by its txid, or leave its EndToEndId out.`,
    );
  }
  problems.refuseIfAny();
}

async function noteCorrections({write, stage, notes}: Applying): Promise<void> {
  const differs = TERMS.map(term => `stored.${term} <> given.${term}`);
  const ignored = await rowsOf<StagedPlace>(
    write.tx,
    sql`
      select origin, file_row from staged_payments given
      where source = 'spreadsheet' and id is not null and exists (
        select from payments stored where ibge_code = ${write.city.ibgeCode}
          and stored.id = given.id and stored.source = 'spreadsheet'
          and (${sql.raw(differs.join(' or '))}) offset 0)
      order by origin, file_row limit ${MAX_PROBLEMS}`,
  );
  const note =
    'its EndToEndId is stored with another debt or amount, so this row is ignored.';
  notes.push(...ignored.map(row => describeProblem(stage.placeOf(row), note)));
}

export async function checkPaymentIds(applying: Applying): Promise<void> {
  await refuseShared(applying);
  await noteCorrections(applying);
}
