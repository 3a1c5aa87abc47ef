import type {Day} from '@guiche/core/dates/day';
import {eq, sql, type SQL} from 'drizzle-orm';
import {sourceColumnsOf} from '../../register/kinds';
import {debts} from '../../register/tables';
import {hasLaterFullImport} from '../apply/history';
import {NEWLINE, TAB} from './copy-text';
import type {Batch} from './pile';
import type {Session} from './session';

// A new debt is invisible until the commit, so saving it needs no lock and can
// overlap the reading. Only a stub of it is staged, for the checks.

const COLUMNS = sourceColumnsOf('debts').join();
const PLACE = ['origin', 'file_row'];
const STUB = [...PLACE, 'id', 'relationship_id'];
const IS_STUB = sql`status is null`;

/** What the import stamps on the debts that take the shortcut. */
export interface Stamp {
  ibgeCode: string;
  asOf: Day;
  /** No other write has it. */
  version: number;
}

/** Where a line goes on, after this many cells. */
function after(lines: Buffer, start: number, cells: number): number {
  let at = start;
  for (let left = cells; left > 0;) if (lines[at++] === TAB) left -= 1;
  return at;
}

/** Staged lines start with the columns of `STUB`; a stamp replaces their place. */
function split(
  {rows: lines, count}: Batch,
  stamp: Buffer,
): {rows: Buffer; stubs: Buffer} {
  const rows = Buffer.allocUnsafe(lines.length + count * stamp.length);
  const stubs = Buffer.allocUnsafe(lines.length);
  let [rowsEnd, stubsEnd] = [0, 0];
  for (let start = 0; start < lines.length;) {
    const placeEnd = after(lines, start, PLACE.length);
    const stubEnd = after(lines, placeEnd, STUB.length - PLACE.length);
    const end = lines.indexOf(NEWLINE, stubEnd) + 1;
    stubsEnd += lines.copy(stubs, stubsEnd, start, stubEnd);
    stubs[stubsEnd - 1] = NEWLINE;
    rowsEnd += stamp.copy(rows, rowsEnd);
    rowsEnd += lines.copy(rows, rowsEnd, placeEnd, end);
    start = end;
  }
  return {rows: rows.subarray(0, rowsEnd), stubs: stubs.subarray(0, stubsEnd)};
}

/** Copies debts straight into their table, for as long as all are new. */
export class Shortcut {
  saved = 0;

  constructor(
    private readonly session: Session,
    readonly stamp: Stamp,
    public open: boolean,
    /** The city had no debts when this import began. */
    readonly first: boolean,
  ) {}

  /** Readies a batch. Its saving says false, and closes, if it saved nothing. */
  prepare(batch: Batch): () => Promise<boolean> {
    const {db, copy} = this.session;
    const {ibgeCode, asOf, version} = this.stamp;
    const stamp = Buffer.from(`${ibgeCode}\t${asOf}\t${version}\t`);
    const {rows, stubs} = split(batch, stamp);
    return async () => {
      if (!this.open) return false;
      try {
        await db.transaction(() =>
          copy(`debts (ibge_code, as_of, version, ${COLUMNS})`, rows),
        );
      } catch (error) {
        // A key met before, or a bad value: staging deals with both.
        if (!/^2[23]/.test((error as {code?: string}).code ?? '')) throw error;
        this.open = false;
        return false;
      }
      await copy(`staged_debts (${STUB.join()})`, stubs);
      this.saved += batch.count;
      return true;
    };
  }

  /** The staged debts that have yet to be saved. */
  unsaved(): SQL {
    return sql`(select * from staged_debts where not ${IS_STUB})`;
  }

  /** Makes whole the stubs whose id comes again, to compare the two rows. */
  async restoreRepeated(): Promise<void> {
    const columns = sql.raw(COLUMNS);
    await this.session.db.execute(sql`
      update staged_debts given set (${columns}) = (
        select ${columns} from debts
        where ibge_code = ${this.stamp.ibgeCode} and id = given.id)
      where ${IS_STUB} and id in (select id from ${this.unsaved()} later)`);
  }
}

export async function openShortcut(
  session: Session,
  stamp: Stamp,
): Promise<Shortcut> {
  const {db} = session;
  // The new debts of such a file are saved as withdrawn, which staging does.
  const outdated = await hasLaterFullImport(db, stamp, 'debts');
  const [stored] = await db
    .select({id: debts.id})
    .from(debts)
    .where(eq(debts.ibgeCode, stamp.ibgeCode))
    .orderBy(debts.id)
    .limit(1);
  return new Shortcut(session, stamp, !outdated, !stored);
}
