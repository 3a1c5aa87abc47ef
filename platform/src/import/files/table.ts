/** CSV gives only text; a workbook also knows numbers, dates and booleans. */
export type Cell = string | number | boolean | Date;

export type Row = (Cell | null)[];

/** A CSV file or a sheet. No row is left out, so their count is their number. */
export interface Table {
  name: string;
  batches: AsyncIterable<Row[]> | Iterable<Row[]>;
}

/** A header is looked for this far down. */
export const HEADER_WITHIN_ROWS = 50;
