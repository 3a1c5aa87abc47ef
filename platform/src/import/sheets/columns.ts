import type {Day} from '@guiche/core/dates/day';
import type {Cell} from '../files/table';
import type {DateReader} from '../values/dates';

type Read<Value> = (cell: Cell, row: number, dates: DateReader) => Value;

export interface Column<Value = unknown> {
  /** The first is the one that samples, errors and the manual use. */
  titles: [string, ...string[]];
  required: boolean;
  read: Read<Value>;
}

export type Columns = Record<string, Column>;

/** An empty cell is null; a column that the file lacks is undefined. */
export type Values<Of extends Columns> = {
  [Field in keyof Of]: ReturnType<Of[Field]['read']>;
};

export function required<Value>(
  read: Read<Value>,
  ...titles: Column['titles']
): Column<Value> {
  return {titles, required: true, read};
}

export function optional<Value>(
  read: Read<Value>,
  ...titles: Column['titles']
): Column<Value | null | undefined> {
  return {titles, required: false, read};
}

export const asDay: Read<Day> = (cell, row, dates) => dates.day(cell, row);

export const asInstant: Read<string> = (cell, row, dates) =>
  dates.instant(cell, row);

/** For a cell whose reading depends on another in its row. */
export const asCell: Read<Cell> = cell => cell;

/** A kind of spreadsheet: its columns, and the record that a row makes. */
export interface Layout<Result = unknown> {
  columns: Columns;
  toRecord(values: never): Result;
}

export function layout<Of extends Columns, Result>(
  columns: Of,
  toRecord: (values: Values<Of>) => Result,
): Layout<Result> {
  return {columns, toRecord};
}
