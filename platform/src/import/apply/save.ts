import {sql} from 'drizzle-orm';
import {announceKind, mergeFrom} from '../../register/merge';
import type {RegisterKind} from '../../register/records';
import {EMAIL_NOT_GIVEN} from '../sheets/register';
import {staged} from '../staging/layout';
import {checkAgainstRegister} from './checks';
import {enterInHistory} from './history';
import {withoutNestedLoops, type Applying} from './step';
import {countWithdrawable, stageAsWithdrawn, type Withdrawal} from './withdraw';

const BULK_ROWS = 10_000;

export interface KindCounts extends Withdrawal {
  read: number;
  /** New or altered. */
  changed: number;
}

async function keepUnmentionedEmails({write}: Applying): Promise<void> {
  await write.tx.execute(sql`
    update staged_people given set email = (select email from people
      where ibge_code = ${write.city.ibgeCode} and document = given.document)
    where email = ${EMAIL_NOT_GIVEN}`);
}

/** Checks and merges the staged rows of a kind. It withdraws nothing yet. */
export async function saveKind(
  applying: Applying,
  kind: RegisterKind,
): Promise<KindCounts> {
  const {write, stage, asOf, problems} = applying;
  await checkAgainstRegister(applying, kind);
  // Other kinds go on despite a problem, so that later ones can be checked.
  if (kind === 'debts') problems.refuseIfAny();
  const {supersededInFull, fullAsOf} = await enterInHistory(applying, kind);
  if (supersededInFull) await stageAsWithdrawn(applying, kind);
  if (kind === 'people') await keepUnmentionedEmails(applying);
  const live = await countWithdrawable(applying, kind);

  const read = stage.rowsOf(kind);
  const unsaved = stage.unsavedOf(kind);
  const saved = read - unsaved;
  const rows = saved > 0 ? stage.shortcut.unsaved() : staged(kind);
  const bulk = unsaved >= BULK_ROWS;
  const merge = (): Promise<{changed: number}> =>
    mergeFrom(write, {kind, rows, asOf, fullAsOf, bulk});
  const {changed} = await (bulk
    ? withoutNestedLoops(write.tx, merge)
    : merge());
  if (saved > 0) await announceKind(write, kind);
  return {read, changed: saved + changed, withdrawn: 0, live};
}
