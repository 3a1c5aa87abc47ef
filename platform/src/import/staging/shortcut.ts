import type {Day} from '@guiche/core/dates/day';
import {sql, type SQL} from 'drizzle-orm';
import {sourceColumnsOf} from '../../register/kinds';
import type {Session} from './session';

// A new debt is invisible until the commit, so saving it needs no lock and can
// overlap the reading. Only a stub of it is staged, for the checks.

const COLUMNS = sourceColumnsOf('debts').join();
const STUB = ['origin', 'file_row', 'id', 'relationship_id'];
const IS_STUB = sql`status is null`;

/** What the import stamps on the debts that take the shortcut. */
export interface Stamp {
  ibgeCode: string;
  asOf: Day;
  /** No other write has it. */
  version: number;
}

/** The two halves of staged lines, which start with the columns of `STUB`. */
function split(text: string, stamp: string): {rows: Buffer; stubs: Buffer} {
  let rows = '';
  let stubs = '';
  for (let start = 0; start < text.length;) {
    const tabAfter = (at: number): number => text.indexOf('\t', at + 1);
    const placeEnd = tabAfter(tabAfter(start));
    const stubEnd = tabAfter(tabAfter(placeEnd));
    const next = text.indexOf('\n', stubEnd) + 1;
    rows += stamp + text.slice(placeEnd, next);
    stubs += `${text.slice(start, stubEnd)}\n`;
    start = next;
  }
  return {rows: Buffer.from(rows), stubs: Buffer.from(stubs)};
}

/** Copies debts straight into their table, for as long as all are new. */
export class Shortcut {
  saved = 0;
  open = true;

  constructor(
    private readonly session: Session,
    readonly stamp: Stamp,
  ) {}

  /** Readies a batch. Its saving says false, and closes, if it saved nothing. */
  prepare(pieces: string[], count: number): () => Promise<boolean> {
    const {db, copy} = this.session;
    const {ibgeCode, asOf, version} = this.stamp;
    const stamp = [ibgeCode, asOf, version].join('\t');
    const halves = pieces.map(text => split(text, stamp));
    const rows = halves.map(half => half.rows);
    const stubs = halves.map(half => half.stubs);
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
      this.saved += count;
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
