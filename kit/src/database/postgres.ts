import {isIP} from 'node:net';
import {checkServerIdentity} from 'node:tls';
import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import {SetupError} from '../config/setup-error';
import type {Logger} from '../log/logger';
import {isLoopback} from '../tls/loopback';
import {verifiedTls} from '../tls/trust';
import type {Database, Db} from './types';

interface PostgresTarget {
  url: string;
  privateCa?: string;
}

/** TLS is always verified, and is optional only on loopback or a Unix socket. */
export function connectionOf(target: PostgresTarget): pg.PoolConfig {
  const url = URL.parse(target.url);
  if (!url || !/^postgres(ql)?:$/.test(url.protocol)) {
    throw new SetupError('Set DATABASE_URL to postgres://user:pass@host/name.');
  }
  const host =
    url.searchParams.getAll('host').at(-1) || decodeURIComponent(url.hostname);
  const local = host.startsWith('/') || isLoopback(host);
  const mode =
    url.searchParams.get('sslmode') ?? (local ? 'disable' : 'verify-full');
  // pg lets the address override the options below, so its own are refused.
  const otherTlsOptions = [...url.searchParams.keys()].some(
    name => name.startsWith('ssl') && name !== 'sslmode',
  );
  const cleartext = mode === 'disable' && local;
  if (otherTlsOptions || !(cleartext || /^(require|verify-.+)$/.test(mode))) {
    throw new SetupError(
      'DATABASE_URL must use sslmode=verify-full and no other ssl option. Set CA_FILE for a private CA.',
    );
  }
  url.searchParams.delete('sslmode');
  return {
    connectionString: url.href,
    ssl: !cleartext && {
      ...verifiedTls(target.privateCa),
      // pg names no server for an IP address, and Node then checks "localhost".
      ...(isIP(host) && {
        checkServerIdentity: (_, peer) => checkServerIdentity(host, peer),
      }),
    },
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
  };
}

async function migrateAlone(
  pool: pg.Pool,
  migrationsFolder: string,
): Promise<void> {
  const client = await pool.connect().catch((error: Error) => {
    throw new SetupError(
      `Cannot connect to DATABASE_URL (set CA_FILE for a private CA): ${error.message}`,
      {cause: error},
    );
  });
  try {
    // Nodes that start together take turns; the lock ends with the connection.
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle({client}), {migrationsFolder});
  } finally {
    client.release(true);
  }
}

function drizzleOver(client: pg.Pool | pg.PoolClient): Db {
  return drizzle({client, casing: 'snake_case'}) as unknown as Db;
}

/**
 * Drizzle's own never gives back a connection that dies at BEGIN, so each
 * restart of the database would shrink the pool for good.
 */
function transactionsOn(pool: pg.Pool): Db['transaction'] {
  const known = new WeakMap<pg.PoolClient, Db>();
  return async (work, config) => {
    const client = await pool.connect();
    const db = known.get(client) ?? drizzleOver(client);
    known.set(client, db);
    return db.transaction(work, config).finally(() => client.release());
  };
}

export async function openPostgres(
  target: PostgresTarget,
  migrationsFolder: string,
  log: Logger,
): Promise<Database> {
  const pool = new pg.Pool({...connectionOf(target), max: 16});
  // Unheard, the error of a dropped connection would end the process.
  pool.on('error', () => {});
  pool.on('connect', client =>
    client.on('error', err => log.warn({err}, 'database connection lost')),
  );
  await migrateAlone(pool, migrationsFolder);
  return {
    db: Object.assign(drizzleOver(pool), {transaction: transactionsOn(pool)}),
    pool,
    async query<Row>(text: string, values?: unknown[], name?: string) {
      const results = [await pool.query({text, values, name})].flat();
      return results.flatMap(({rows}) => rows as Row[]);
    },
    close: () => pool.end(),
  };
}
