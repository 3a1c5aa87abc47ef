import {rowsOf, type Db} from '@guiche/kit/database/types';
import {sql, type SQL} from 'drizzle-orm';

/** A query's rows, a page at a time. It needs a transaction. */
export async function* pagesOf<Row>(tx: Db, query: SQL): AsyncGenerator<Row[]> {
  await tx.execute(sql`declare pages no scroll cursor for ${query}`);
  for (;;) {
    const page = await rowsOf<Row>(tx, sql`fetch 1000 from pages`);
    if (page.length === 0) break;
    yield page;
  }
  await tx.execute(sql`close pages`);
}
