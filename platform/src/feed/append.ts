import type {Change} from '@guiche/core/connector/routes';
import type {Db} from '@guiche/kit/database/types';
import {changes} from './tables';

const ROWS_PER_INSERT = 2000;

/** Says that any record of these topics may have changed, for anyone. */
export function everything(topics: readonly Change['topic'][]): Change[] {
  return topics.map(topic => ({
    topic,
    personId: null,
    urgent: false,
    ids: null,
  }));
}

/** Call it in the transaction that makes the change. */
export async function appendChanges(
  db: Db,
  ibgeCode: string,
  entries: Change[],
): Promise<void> {
  for (let start = 0; start < entries.length; start += ROWS_PER_INSERT) {
    const rows = entries.slice(start, start + ROWS_PER_INSERT);
    await db.insert(changes).values(rows.map(row => ({...row, ibgeCode})));
  }
}
