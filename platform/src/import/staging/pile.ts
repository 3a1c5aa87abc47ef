import type {Column} from 'drizzle-orm';
import {CopyText} from './copy-text';
import {columnsOf, type StagedKind} from './layout';

export interface Batch {
  rows: Buffer;
  count: number;
}

/** The rows of one kind that wait to be copied. */
export class Pile {
  /** All that it was ever given. */
  rows = 0;
  created = false;
  private readonly text = new CopyText();
  private readonly columns: {field: string; column: Column}[];
  private taken = 0;

  constructor(kind: StagedKind) {
    this.columns = columnsOf(kind).map(([field, column]) => ({field, column}));
  }

  get bytes(): number {
    return this.text.length;
  }

  add(record: object, origin: number, row: number): void {
    const {text} = this;
    text.text(`${origin}`);
    text.text(`${row}`);
    for (const {field, column} of this.columns) {
      text.cell((record as Record<string, unknown>)[field], column);
    }
    text.endRow();
    this.rows += 1;
  }

  take(): Batch {
    const count = this.rows - this.taken;
    this.taken = this.rows;
    return {rows: this.text.take(), count};
  }
}
