import Papa from 'papaparse';
import {refusal} from '../problems';
import {HEADER_WITHIN_ROWS, type Row, type Table} from './table';
import {MAX_ROW_CHARACTERS, readText, type TextFile} from './text';

const SEPARATORS = [';', ',', '\t', '|'];
const BAD_QUOTE =
  'has a quote (") that is never closed, or text after a closing quote.';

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

async function* batchesOf(
  file: TextFile,
  score: HeaderScore,
): AsyncGenerator<Row[]> {
  let parser: Papa.Parser | undefined;
  let rest = '';
  let rowsRead = 0;

  function take(text: string, moreToCome: boolean): Row[] {
    parser ??= parserFor(separatorOf(text, score));
    const result: Papa.ParseResult<Row> = parser.parse(text, 0, moreToCome);
    const {data, errors, meta} = result;
    // An error in the unfinished last row may be mended by the next piece.
    const error = errors.find(({row = 0}) => !moreToCome || row < data.length);
    if (error) {
      const row = rowsRead + (error.row ?? 0) + 1;
      throw refusal({file: file.path, row}, BAD_QUOTE);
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
