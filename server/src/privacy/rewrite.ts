import {SetupError} from '@guiche/kit/config/setup-error';
import type {Database} from '@guiche/kit/database/types';
import {millisecondsInDay} from 'date-fns/constants';
import {and, isNull, lte, min} from 'drizzle-orm';
import type {ServerContext} from '../context';
import {erasedTables, OUTLIVE_THE_ACCOUNT} from './inventory';
import {erasures} from './tables';

// A deleted value stays readable in the heap, the indexes, the planner's
// statistics and the write-ahead log until each is written anew.

/** A rewrite locks each table, so a week's erasures share one. */
const GATHER_MS = 7 * millisecondsInDay;
const LOCK_TIMEOUT = '2s';

type Query = <Row>(text: string, values?: unknown[]) => Promise<Row[]>;

export async function checkRewriteGrants({query}: Database): Promise<void> {
  const missing = await query<{statement: string}>(`
    select format(statement, current_user, current_database()) as statement
    from (values
      (pg_has_role('pg_database_owner', 'usage'),
        'alter database %2$I owner to %1$I;'),
      (pg_has_role('pg_checkpoint', 'usage'), 'grant pg_checkpoint to %I;'),
      (has_function_privilege('pg_switch_wal()', 'execute'),
        'grant execute on function pg_switch_wal to %I;')
    ) as needed (granted, statement) where not granted`);
  if (missing.length === 0) return;
  const lines = [
    "Erased data cannot be cleared from the database's files. As a superuser, in this database, run:",
    ...missing.map(({statement}) => `  ${statement}`),
    'Or set FILE_REWRITE=off, and clear them by other means.',
  ];
  throw new SetupError(lines.join('\n'));
}

/** A waiting rewrite holds up every query behind it, so it gives up soon. */
async function withLockTimeout(
  {pool, query}: Database,
  work: (query: Query) => Promise<void>,
): Promise<void> {
  if (!pool) return work(query);
  const client = await pool.connect();
  try {
    await client.query(`set lock_timeout = '${LOCK_TIMEOUT}'`);
    await work(async (text, values) => (await client.query(text, values)).rows);
  } finally {
    client.release(true);
  }
}

/**
 * ANALYZE leaves the statistics of an empty table as they were. Giving a column
 * the type it already has is the one way its owner can drop them.
 */
async function dropStatistics(query: Query, table: string): Promise<void> {
  const columns = await query<{change: string}>(
    `select format('alter column %I type %s', a.attname,
        format_type(a.atttypid, a.atttypmod)) as change
      from pg_attribute a join pg_stats s on s.attname = a.attname
        and format('%I.%I', s.schemaname, s.tablename) = $1
      where a.attrelid = $1::regclass and a.attidentity = ''`,
    [table],
  );
  if (columns.length === 0) return;
  const changes = columns.map(({change}) => change).join(', ');
  await query(`alter table ${table} ${changes}`);
}

async function rewriteTable(query: Query, table: string): Promise<void> {
  await query(`vacuum (full, analyze) ${table}`);
  const rows = await query(`select from ${table} limit 1`);
  if (rows.length === 0) await dropStatistics(query, table);
}

/**
 * Old log segments are kept for reuse with their bytes in them. Switching fills
 * the rest of a segment with zeros, so go once round all that there can be.
 */
async function overwriteLog(query: Query): Promise<void> {
  const [log] = await query<{segments: number}>(`
    select (least(pg_size_bytes(current_setting('max_wal_size')),
        pg_current_wal_lsn() - '0/0')
      / pg_size_bytes(current_setting('wal_segment_size')))::int as segments`);
  for (const switches of [1, (log?.segments ?? 0) + 2]) {
    for (let done = 0; done < switches; done++) {
      // A switch does nothing unless something was logged since the last.
      await query('select pg_current_xact_id()');
      await query('select pg_switch_wal()');
    }
    await query('checkpoint');
  }
}

async function rewriteAll(database: Database): Promise<void> {
  const tables = [
    ...(await erasedTables(database)),
    ...Object.keys(OUTLIVE_THE_ACCOUNT),
  ];
  await withLockTimeout(database, async query => {
    for (const table of tables) await rewriteTable(query, table);
    await query('vacuum full pg_catalog.pg_statistic');
    await overwriteLog(query);
  });
}

/** A failure, such as a busy table, leaves it all for the next night. */
export async function rewriteFiles(context: ServerContext): Promise<void> {
  const {database, db, clock, log} = context;
  const startedAt = clock();
  const waiting = isNull(erasures.rewrittenAt);
  const [oldest] = await db
    .select({at: min(erasures.requestedAt)})
    .from(erasures)
    .where(waiting);
  if (!oldest?.at || +startedAt - +oldest.at < GATHER_MS) return;
  await rewriteAll(database);
  await db
    .update(erasures)
    .set({rewrittenAt: clock()})
    .where(and(waiting, lte(erasures.erasedAt, startedAt)));
  log.info({ms: +clock() - +startedAt}, 'database files rewritten');
}
