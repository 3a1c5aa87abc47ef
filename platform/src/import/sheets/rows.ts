import type {Cell, Row} from '../files/table';
import {isBlank} from '../files/text';
import type {Origin, Reading, Records} from '../intake';
import {quote, Unreadable} from '../problems';
import {DateReader} from '../values/dates';
import {LAYOUTS, type BoundColumn, type Header} from './header';

const FAILED_FORMULA =
  /^#(N\/[AD]|NULL!|NULO!|DIV\/0!|VALUE!|VALOR!|REF!|NAME\?|NOME\?|N[UÚ]M!|FORMULA!|##+)$/;
const NOTHING = /^(NULL|\\N)$/i;
const TOTALS = /^\s*((sub)?tota(l|is)|soma)( geral)?:?\s*$/i;

function isEmpty(cell: Cell | null | undefined): boolean {
  return typeof cell === 'string' ? isBlank(cell) : (cell ?? null) === null;
}

export function isEmptyRow(row: Row): boolean {
  return row.every(isEmpty);
}

/** Only asked of a row that cannot be read, as "Total" may be someone's name. */
function refuseIfTotals(cells: Row): void {
  if (!TOTALS.test(String(cells.find(cell => !isEmpty(cell))))) return;
  throw new Unreadable('looks like a row of totals. Remove it.');
}

function contentOf(cell: Cell | null | undefined): Cell | null {
  if (typeof cell !== 'string') return cell ?? null;
  const text = cell.trim();
  if (text === '' || (text.length <= 4 && NOTHING.test(text))) return null;
  if (text.startsWith('#') && FAILED_FORMULA.test(text)) {
    throw new Unreadable(
      `holds a formula's error, or no result, in place of a value (${text}).`,
    );
  }
  return text;
}

/** Turns the rows under one header into records. */
export class RowReader {
  private readonly origin: Origin & Required<Pick<Origin, 'headers'>>;
  private readonly columns: (BoundColumn & {dates: DateReader})[];
  private readonly emptyValues: Record<string, unknown>;
  private readonly namedWidth: number;
  private firstRowWidth: number | undefined;

  constructor(
    file: string,
    private readonly header: Header,
    private readonly reading: Reading,
  ) {
    const {columns, cells} = header;
    const headers = Object.fromEntries(columns.map(c => [c.field, c.header]));
    this.origin = {file, headers};
    this.columns = columns.map(c => ({...c, dates: new DateReader(reading)}));
    this.emptyValues = Object.fromEntries(columns.map(c => [c.field, null]));
    this.namedWidth = cells.findLastIndex(Boolean) + 1;
  }

  private report(error: unknown, row: number, field?: string): void {
    if (!(error instanceof Unreadable)) throw error;
    const {file, headers} = this.origin;
    const column = headers[(field ?? error.field ?? '').split('.')[0] ?? ''];
    this.reading.problems.add({file, row, column}, error.message);
  }

  /** A lost or extra separator would move amounts into other columns. */
  private checkWidth(cells: Row): void {
    const expected = this.header.cells.length;
    if (cells.length === expected) {
      this.firstRowWidth ??= expected;
      return;
    }
    const onlyPadding =
      cells.length >= this.namedWidth && isEmptyRow(cells.slice(expected));
    if (onlyPadding) this.firstRowWidth ??= cells.length;
    if (onlyPadding && cells.length === this.firstRowWidth) return;
    throw new Unreadable(
      `has ${cells.length} cells, and the header has ${expected}. Look for a missing separator, or one inside a value without quotes.`,
    );
  }

  private valuesOf(cells: Row, row: number): Record<string, unknown> | null {
    const values = {...this.emptyValues};
    let sound = true;
    for (const column of this.columns) {
      try {
        const cell = contentOf(cells[column.index]);
        const value = cell === null ? '' : column.read(cell, row, column.dates);
        if (value !== '') values[column.field] = value;
        else if (column.required) throw new Unreadable('is empty.');
      } catch (error) {
        refuseIfTotals(cells);
        this.report(error, row, column.field);
        sound = false;
      }
    }
    return sound ? values : null;
  }

  private isRecord(cells: Row): boolean {
    const dates = new DateReader(this.reading);
    try {
      const values = this.columns.map(({field, index, required, read}) => {
        const cell = contentOf(cells[index]);
        if (cell === null && required) throw new Unreadable('is empty.');
        return [field, cell === null ? null : read(cell, 0, dates)];
      });
      LAYOUTS[this.header.kind].toRecord(Object.fromEntries(values) as never);
      return true;
    } catch (error) {
      if (error instanceof Unreadable) return false;
      throw error;
    }
  }

  /** The number of the first of these rows that would fit under this header. */
  firstRecordIn(rows: Map<number, Row>): number | undefined {
    // Any two words make a service.
    if (this.header.kind === 'services') return undefined;
    return [...rows].find(([, cells]) => this.isRecord(cells))?.[0];
  }

  /** Sorting a whole sheet moves records above its header, as if a title. */
  checkTitle(above: Map<number, Row>): void {
    const row = this.firstRecordIn(above);
    if (row === undefined) return;
    const why =
      'reads as a record, but is above the header. Put the header before the first record.';
    this.report(new Unreadable(why), row);
  }

  read(cells: Row, row: number): void {
    const {kind} = this.header;
    // Reports repeat their header on every page.
    const repeated = this.columns.every(c => cells[c.index] === c.header);
    if (repeated || isEmptyRow(cells)) return;
    try {
      this.checkWidth(cells);
      const values = this.valuesOf(cells, row);
      if (!values) return;
      const record: Records[typeof kind] = LAYOUTS[kind].toRecord(
        values as never,
      );
      this.reading.intake.add(kind, record, this.origin, row);
    } catch (error) {
      this.report(error, row);
    }
  }

  /** Names the dates whose order the whole column left in doubt. */
  finish(): void {
    for (const {dates, field} of this.columns) {
      const swapped = dates.swapped();
      if (swapped) {
        const why = `became the date ${swapped.text.slice(0, 10)} while the days above 12 stayed text, so the spreadsheet may have swapped its day and month. Import the original file, or make the column all dates or all text.`;
        this.report(new Unreadable(why), swapped.row, field);
      }
      const doubt = dates.doubt();
      if (!doubt) continue;
      const message = `${quote(doubt.text)} may have its day or its month first. Say which with --dates day-first or --dates month-first.`;
      this.report(new Unreadable(message), doubt.row, field);
    }
  }
}
