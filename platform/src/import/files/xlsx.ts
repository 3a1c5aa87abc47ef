import {readFile, stat} from 'node:fs/promises';
import {zipSync} from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import {refusal, Unreadable} from '../problems';
import type {Row, Table} from './table';
import {unpackXml} from './unpack';

export const MAX_XLSX_MB = 10;
// The reader copies its list of rows at each step, and stalls near a million.
const MAX_ROWS = 300_000;
const MAX_CELLS = 5_000_000;
const MAX_ELEMENTS = 2_000_000;
const USE_CSV = 'Save it as CSV, which has no limit.';
const ADDRESS = /\sr\s*=\s*["']([A-Z]*)(\d+)["'](?=([^<>]{0,200}\/>)?)/g;
const ERROR_CELL = /(<(?:\w+:)?c\s[^<>]{0,200}?\bt=)"e"/g;
const UNCALCULATED_CELL =
  /<(\w+:|)c\s[^<>]*?\br="(\w+)"[^<>]*><\1f[^<>]*>(?:[^<]*<\/\1f>)?(?:<\1v ?\/>|<\1v><\/\1v>)?<\/\1c>/g;
/** Formatting a whole column can leave a million of these. */
const EMPTY_ROW =
  /<((?:\w+:)?row)\b[^<>]*(?:\/>|>(?:<(?:\w+:)?c\b[^<>]*\/>)*<\/\1>)/g;
const OUTSIDE_A_CELL = /<(?![/?!]|(?:\w+:)?(?:c|f|v|is|t)[\s/>])/g;

function columnNumber(letters: string): number {
  return [...letters].reduce(
    (n, letter) => n * 26 + letter.charCodeAt(0) - 64,
    0,
  );
}

/** The reader fills the whole rectangle, so one far cell can cost gigabytes. */
function extentOf(xml: string): {rows: number; columns: number} {
  let rows = 0;
  let columns = 1;
  for (const [, letters = '', row, empty] of xml.matchAll(ADDRESS)) {
    rows = Math.max(rows, Number(row));
    if (!empty) columns = Math.max(columns, columnNumber(letters));
  }
  return {rows, columns};
}

/** The reader keeps an object for each, however few bytes it takes. */
function elementsOf(xml: string, atMost: number): number {
  const next = new RegExp(OUTSIDE_A_CELL);
  let count = 0;
  while (count <= atMost && next.test(xml)) count += 1;
  return count;
}

/** The reader takes a failed formula for an empty cell, and so for zero. */
function withFailuresAsText(xml: string): string {
  return xml
    .replace(ERROR_CELL, '$1"str"')
    .replace(UNCALCULATED_CELL, (cell, prefix, address) =>
      cell.includes('t="str"')
        ? cell
        : `<${prefix}c r="${address}" t="str"><${prefix}v>#FORMULA!</${prefix}v></${prefix}c>`,
    );
}

async function checkedWorkbook(path: string): Promise<Buffer> {
  if ((await stat(path)).size > MAX_XLSX_MB * 2 ** 20) {
    throw new Unreadable(`is larger than ${MAX_XLSX_MB} MB. ${USE_CSV}`);
  }
  const parts = await unpackXml(await readFile(path));
  let cells = 0;
  let mostRows = 0;
  let elements = 0;
  for (const [name, bytes] of Object.entries(parts)) {
    const xml = bytes.toString();
    elements += elementsOf(xml, MAX_ELEMENTS);
    if (elements > MAX_ELEMENTS) {
      throw new Unreadable(
        `has more than ${MAX_ELEMENTS} rows, texts and styles. ${USE_CSV}`,
      );
    }
    if (!xml.includes('sheetData')) continue;
    const mended = withFailuresAsText(xml.replace(EMPTY_ROW, ''));
    const {rows, columns} = extentOf(mended);
    cells += rows * columns;
    mostRows = Math.max(mostRows, rows);
    if (mended !== xml) parts[name] = Buffer.from(mended);
  }
  if (cells > MAX_CELLS) {
    throw new Unreadable(`spans more than ${MAX_CELLS} cells. ${USE_CSV}`);
  }
  if (mostRows > MAX_ROWS) {
    throw new Unreadable(
      `has a sheet of more than ${MAX_ROWS} rows. ${USE_CSV}`,
    );
  }
  // The library then sees exactly the bytes that were measured.
  const {buffer, byteOffset, length} = zipSync(parts, {level: 0});
  return Buffer.from(buffer, byteOffset, length);
}

function* inBatches(rows: Row[]): Generator<Row[]> {
  for (let at = 0; at < rows.length; at += 1000)
    yield rows.slice(at, at + 1000);
}

export async function readXlsx(path: string): Promise<Table[]> {
  try {
    const sheets = await readXlsxFile(await checkedWorkbook(path));
    if (sheets.some(({data}) => !data)) throw new Error('a sheet is missing');
    return sheets.map(({sheet, data}) => ({
      name: `${path} [${sheet}]`,
      batches: inBatches(data as Row[]),
    }));
  } catch (error) {
    throw refusal(
      {file: path},
      error instanceof Unreadable
        ? error.message
        : 'is damaged, has a password or is not an XLSX workbook. Save it again as XLSX or CSV.',
    );
  }
}
