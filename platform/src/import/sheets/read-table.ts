import {HEADER_WITHIN_ROWS, type Row, type Table} from '../files/table';
import type {Reading} from '../intake';
import {quote, refusal, type ImportRefused} from '../problems';
import {wordKey} from '../values/text';
import {faultOf, readingsOf, type Header} from './header';
import {isEmptyRow, RowReader} from './rows';

function begin(file: string, header: Header, reading: Reading): RowReader {
  const unread = header.cells.filter(
    (cell, index) =>
      cell &&
      reading.mapping.get(wordKey(cell)) !== '' &&
      !header.columns.some(column => column.index === index),
  );
  if (unread.length > 0) {
    const names = unread.slice(0, 30).map(quote).join(', ');
    reading.notes.push(`${file}: these columns were not read: ${names}.`);
  }
  reading.intake.expect(header.kind);
  return new RowReader(file, header, reading);
}

/**
 * Finds the header below any title, and reads what follows it. With no header,
 * gives the first rows that are not empty, by number.
 */
export async function readTable(
  {name: file, batches}: Table,
  reading: Reading,
): Promise<RowReader | Map<number, Row>> {
  let reader: RowReader | undefined;
  let nearMiss: {known: number; error: ImportRefused} | undefined;
  let row = 0;
  const above = new Map<number, Row>();
  for await (const batch of batches) {
    for (const cells of batch) {
      row += 1;
      if (reader) reader.read(cells, row);
      if (reader || isEmptyRow(cells)) continue;
      if (above.size >= HEADER_WITHIN_ROWS) break;
      const readings = readingsOf(cells, reading.mapping);
      const fault = faultOf(readings);
      const known = readings[0].columns.length;
      if (!fault) {
        reader = begin(file, readings[0], reading);
        reader.checkTitle(above);
        continue;
      }
      above.set(row, cells);
      if (known > (nearMiss?.known ?? 1)) {
        nearMiss = {known, error: refusal({file, row}, fault.message)};
      }
    }
    if (above.size >= HEADER_WITHIN_ROWS) break;
    await reading.intake.drain();
  }
  if (!reader && nearMiss) throw nearMiss.error;
  if (!reader) return above;
  reader.finish();
  return reader;
}
