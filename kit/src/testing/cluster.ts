import {execFile} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {existsSync, readdirSync} from 'node:fs';
import {appendFile, chmod, chown, mkdtemp, rm} from 'node:fs/promises';
import {writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';
import pg from 'pg';
import {freePort} from './free-port';

/** A throwaway PostgreSQL on loopback, for tests and benchmarks. */
export interface Cluster {
  /** As the superuser. */
  adminUrl: string;
  dataFolder: string;
  port: number;
  /** `immediate` is a crash: the next start recovers from the log. */
  restart(mode?: 'fast' | 'immediate'): Promise<void>;
  stop(): Promise<void>;
}

export interface ClusterOptions {
  settings?: Record<string, string>;
  certificate?: {cert: string; key: string};
}

const DEBIAN_INSTALLS = '/usr/lib/postgresql';
// initdb refuses root, so root runs the cluster as nobody.
const owner = process.getuid?.() === 0 ? {uid: 65534, gid: 65534} : undefined;

/** Debian keeps PostgreSQL's programs off the PATH. */
export function postgresProgram(name: string): string {
  const found = (
    existsSync(DEBIAN_INSTALLS) ? readdirSync(DEBIAN_INSTALLS) : []
  )
    .map(version => join(DEBIAN_INSTALLS, version, 'bin', name))
    .findLast(existsSync);
  return found ?? name;
}

async function handOver(path: string, mode: number): Promise<void> {
  await chmod(path, mode);
  if (owner) await chown(path, owner.uid, owner.gid);
}

export async function startCluster({
  settings,
  certificate,
}: ClusterOptions = {}): Promise<Cluster> {
  const home = await mkdtemp(join(tmpdir(), 'guiche-postgres-'));
  await handOver(home, 0o700);
  const dataFolder = join(home, 'data');
  const run = (program: string, ...args: string[]): Promise<unknown> =>
    promisify(execFile)(postgresProgram(program), ['-D', dataFolder, ...args], {
      cwd: home,
      ...owner,
    });
  const control = (...args: string[]): Promise<unknown> =>
    run('pg_ctl', '-w', '-l', join(home, 'postgres.log'), ...args);

  const initOptions = '-N -U postgres -A trust -E UTF8 --locale=C';
  await run('initdb', ...initOptions.split(' '));
  if (certificate) {
    const files = {
      'server.crt': certificate.cert,
      'server.key': certificate.key,
    };
    for (const [name, pem] of Object.entries(files)) {
      await writeFile(join(dataFolder, name), pem);
      await handOver(join(dataFolder, name), 0o600);
    }
  }
  const port = await freePort();
  const lines = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    max_connections: 300,
    ssl: certificate ? 'on' : 'off',
    ...settings,
  }).map(([name, value]) => `${name} = '${value}'\n`);
  await appendFile(join(dataFolder, 'postgresql.conf'), lines.join(''));
  await control('start');

  return {
    adminUrl: `postgres://postgres@127.0.0.1:${port}/postgres`,
    dataFolder,
    port,
    async restart(mode = 'fast') {
      await control('-m', mode, 'restart');
    },
    async stop() {
      await control('-m', 'immediate', 'stop');
      await rm(home, {recursive: true, force: true});
    },
  };
}

export async function runSql(
  url: string,
  ...statements: string[]
): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  try {
    for (const statement of statements) await client.query(statement);
  } finally {
    await client.end();
  }
}

/** An empty database, and its owner with the grants that the docs ask for. */
export async function createDatabase(adminUrl: string): Promise<string> {
  const name = `guiche_${randomUUID().replaceAll('-', '')}`;
  await runSql(
    adminUrl,
    `create role ${name} login in role pg_checkpoint`,
    `create database ${name} owner ${name}`,
  );
  const url = new URL(adminUrl);
  url.pathname = name;
  await runSql(url.href, `grant execute on function pg_switch_wal to ${name}`);
  url.username = name;
  return url.href;
}
