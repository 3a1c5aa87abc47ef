import {open} from 'node:fs/promises';
import {extname} from 'node:path';
import {readCsv} from './files/csv';
import type {Row, Table} from './files/table';
import type {TextFile} from './files/text';
import type {Reading} from './intake';
import {readBankReturn} from './lines/bank-return';
import {readJsonLines} from './lines/json-lines';
import {refusal} from './problems';
import {NO_HEADER, readingsOf} from './sheets/header';
import {readTable} from './sheets/read-table';
import type {RowReader} from './sheets/rows';

/** Refuses a path that is not a readable file; gives its size and its start. */
async function inspect(path: string): Promise<{size: number; start: string}> {
  const handle = await open(path).catch(({code}: NodeJS.ErrnoException) => {
    const why =
      code === 'ENOENT' ? 'was not found' : `cannot be read (${code})`;
    throw refusal({file: path}, `${why}.`);
  });
  try {
    const found = await handle.stat();
    if (!found.isFile()) throw refusal({file: path}, 'is not a file.');
    const {buffer} = await handle.read(Buffer.alloc(8), 0, 8, 0);
    return {size: found.size, start: buffer.toString('latin1')};
  } finally {
    await handle.close();
  }
}

const LACKS_HEADER =
  'reads as a record, but its sheet has no header. Repeat the header above it.';

/** A workbook may hold a cover or notes beside its data. */
async function readTables(
  path: string,
  tables: Table[],
  reading: Reading,
): Promise<void> {
  const readers: RowReader[] = [];
  const headless = new Map<string, Map<number, Row>>();
  for (const table of tables) {
    const read = await readTable(table, reading);
    if (!(read instanceof Map)) readers.push(read);
    else if (read.size > 0) headless.set(table.name, read);
  }
  if (readers.length === 0) {
    throw refusal({file: path}, headless.size > 0 ? NO_HEADER : 'is empty.');
  }
  for (const [file, rows] of headless) {
    // A list that goes on in another sheet would lose those rows.
    for (const reader of readers) {
      const row = reader.firstRecordIn(rows);
      if (row !== undefined) throw refusal({file, row}, LACKS_HEADER);
    }
    reading.notes.push(`${file} was skipped: it has no known header.`);
  }
}

async function readFile(
  file: TextFile,
  start: string,
  reading: Reading,
): Promise<void> {
  const {path} = file;
  const extension = extname(path).toLowerCase();
  if (extension === '.xlsx') {
    // Loaded on demand: a long CSV import should not pay for these libraries.
    const {readXlsx} = await import('./files/xlsx');
    return readTables(path, await readXlsx(path), reading);
  }
  if (start.startsWith('PK\x03') || start.startsWith('\xd0\xcf\x11')) {
    const why = 'is a workbook or an archive. Save it as .xlsx or as CSV.';
    throw refusal({file: path}, why);
  }
  if (/^\.(jsonl|ndjson|json)$/.test(extension)) {
    return readJsonLines(file, reading);
  }
  // Each bank names its return files in its own way.
  if (extension === '.ret' || (extension !== '.csv' && /^A2/.test(start))) {
    return readBankReturn(file, reading);
  }
  const table = readCsv(
    file,
    row => readingsOf(row, reading.mapping)[0].columns.length,
  );
  return readTables(path, [table], reading);
}

export async function readFiles(
  paths: string[],
  encoding: string,
  reading: Reading,
  onProgress: (step: string) => void,
): Promise<void> {
  for (const path of paths) {
    try {
      const {size, start} = await inspect(path);
      let bytesRead = 0;
      const onBytes = (count: number): void => {
        bytesRead += count;
        onProgress(`reading ${path}: ${Math.floor((100 * bytesRead) / size)}%`);
      };
      onProgress(`reading ${path}`);
      await readFile({path, encoding, onBytes}, start, reading);
    } catch (error) {
      reading.problems.absorb(error);
    }
  }
}
