import type {Writable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {stringify} from 'csv-stringify';

export type CsvCell = string | number | null;

/** A spreadsheet would drop these zeros, round these digits or see a power. */
const MANGLED_AS_NUMBER = /^(0\d+|\d{12,}|\d+e\d+)$/i;
const STARTS_A_FORMULA = /^[\s'=+\-@\uff1d\uff0b\uff0d\uff20]/;

function keptAsText(text: string): string {
  const atRisk = STARTS_A_FORMULA.test(text) || MANGLED_AS_NUMBER.test(text);
  return atRisk ? `'${text}` : text;
}

/** Writes CSV as a Brazilian spreadsheet opens it, and leaves `out` open. */
export async function writeCsv(
  out: Writable,
  headers: string[],
  rows: Iterable<CsvCell[]> | AsyncIterable<CsvCell[]>,
): Promise<void> {
  const csv = stringify({
    bom: true,
    header: true,
    columns: headers,
    delimiter: ';',
    record_delimiter: 'windows',
    // Opened with another separator, no part of a text becomes its own cell.
    quoted_match: /[\r\n\t]|,\D/,
    cast: {string: keptAsText},
  });
  await pipeline(rows, csv, out, {end: false});
}
