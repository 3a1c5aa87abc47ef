import Papa from 'papaparse';
import {refusal} from '../problems';
import {HEADER_WITHIN_ROWS, type Row, type Table} from './table';
import {MAX_ROW_CHARACTERS, readText, type TextFile} from './text';

const SEPARATORS = [';', ',', '\t', '|'];
const BAD_QUOTE =
  'has a quote (") that is never closed, or text after a closing quote.';
const STRAY_QUOTE =
  'has a quote (") that closes only on a later row, and so joins rows. Remove it.';

/** How many of a row's cells are known column names. */
type HeaderScore = (row: Row) => number;

function parserFor(delimiter: string): Papa.Parser {
  return new Papa.Parser({delimiter, newline: '\n'});
}

/** Counting separators would be fooled by decimal commas; the header is not. */
function separatorOf(start: string, score: HeaderScore): string {
  const scores = SEPARATORS.map(separator => {
    const rows: Row[] = parserFor(separator).parse(start, 0, false).data;
    return Math.max(0, ...rows.slice(0, HEADER_WITHIN_ROWS).map(score));
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ';';
}

/** Without it, every cell of a file would be searched for a line break. */
function hasMoreLinesThan(count: number, text: string): boolean {
  let at = -1;
  for (let line = 0; line <= count; line += 1) {
    at = text.indexOf('\n', at + 1);
    if (at < 0) return false;
  }
  return true;
}

/**
 * Two stray quotes in a column make one cell of the rows between them, and give
 * the first row the last one's amounts. Prose has a space after its commas.
 */
function holdsRows(row: string[], separator: string): boolean {
  return row.some(cell => {
    if (!cell.includes('\n')) return false;
    const breaks = cell.split('\n').length - 1;
    const parts = cell.split(separator).slice(1);
    return (
      parts.length > 0 &&
      parts.length === breaks * (row.length - 1) &&
      (separator !== ',' || parts.some(part => !part.startsWith(' ')))
    );
  });
}

async function* batchesOf(
  file: TextFile,
  score: HeaderScore,
): AsyncGenerator<Row[]> {
  let separator: string | undefined;
  let rest = '';
  let rowsRead = 0;

  function take(text: string, moreToCome: boolean): Row[] {
    const delimiter = (separator ??= separatorOf(text, score));
    const parser = parserFor(delimiter);
    const result: Papa.ParseResult<string[]> = parser.parse(
      text,
      0,
      moreToCome,
    );
    const {data, errors, meta} = result;
    // An error in the unfinished last row may be mended by the next piece.
    const error = errors.find(({row = 0}) => !moreToCome || row < data.length);
    if (error) {
      const row = rowsRead + (error.row ?? 0) + 1;
      throw refusal({file: file.path, row}, BAD_QUOTE);
    }
    if (hasMoreLinesThan(data.length - Number(!moreToCome), text)) {
      const joined = data.findIndex(row => holdsRows(row, delimiter));
      const place = {file: file.path, row: rowsRead + joined + 1};
      if (joined >= 0) throw refusal(place, STRAY_QUOTE);
    }
    rowsRead += data.length;
    rest = text.slice(meta.cursor);
    if (rest.length > MAX_ROW_CHARACTERS) {
      const tooLong = `is longer than ${MAX_ROW_CHARACTERS} characters, or ${BAD_QUOTE}`;
      throw refusal({file: file.path, row: rowsRead + 1}, tooLong);
    }
    return data;
  }

  for await (const piece of readText(file)) yield take(rest + piece, true);
  yield take(rest, false);
}

export function readCsv(file: TextFile, score: HeaderScore): Table {
  return {name: file.path, batches: batchesOf(file, score)};
}
