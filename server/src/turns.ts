import {setImmediate as nextTurn} from 'node:timers/promises';

const ROWS_PER_TURN = 500;

/** Lets other requests through, which 50,000 rows at once would hold up. */
export async function visitInTurns<Row>(
  rows: Iterable<Row>,
  visit: (row: Row) => void,
): Promise<void> {
  let visited = 0;
  for (const row of rows) {
    visit(row);
    if (++visited % ROWS_PER_TURN === 0) await nextTurn();
  }
}
