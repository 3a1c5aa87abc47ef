import {execFile} from 'node:child_process';
import {existsSync} from 'node:fs';
import {cp, mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {packagePath} from '@guiche/kit/paths';
import {
  createDatabase,
  runSql,
  startCluster,
} from '@guiche/kit/testing/cluster';
import {dump, emptyTablesIn} from '../dump';
import {fixturePath, SIDES} from '../folders';
import {startSystem} from '../system';
import {START} from './cities';
import {playStory} from './story';

const SECRET = 'a test secret, which guards only fictitious people';
/** The adapter's table is for large events, and the server sends none. */
const MAY_BE_EMPTY = /^(public\.socket_io_attachments$|pgboss\.)/;
/** Due on any date, as pg-boss follows the database's own clock. */
const QUEUE_A_JOB = `
  insert into pgboss.job (name, policy, start_after)
  values ('purge-accounts', 'short', '2000-01-01') on conflict do nothing`;

/** The app's native modules have stand-ins only under Jest. */
async function usePhone(settings: object): Promise<void> {
  const writer = ['--testMatch', '**/released/testing/write-cache.ts'];
  await promisify(execFile)(
    'npx',
    ['jest', ...writer, '--selectProjects', 'android'],
    {
      cwd: packagePath('app'),
      env: {...process.env, CACHE_FIXTURE: JSON.stringify(settings)},
    },
  );
}

async function writeDump(url: string, file: string): Promise<void> {
  const sql = await dump(url);
  const empty = emptyTablesIn(sql).filter(table => !MAY_BE_EMPTY.test(table));
  if (empty.length > 0) {
    throw new Error(`Make story.ts leave a row in: ${empty.join(', ')}.`);
  }
  await writeFile(file, sql);
}

async function writeFixtures(adminUrl: string, folder: string): Promise<void> {
  const databases = {
    server: await createDatabase(adminUrl),
    platform: await createDatabase(adminUrl),
  };
  const system = await startSystem({databases, secret: SECRET, at: START});
  const {origin} = system.server;
  const known = await playStory(system, headers =>
    usePhone({origin, headers, file: join(folder, 'phone.json')}),
  ).finally(system.close);
  await runSql(databases.server, 'delete from pgboss.job', QUEUE_A_JOB);
  for (const side of SIDES) {
    await writeDump(databases[side], join(folder, `${side}.sql`));
  }
  const text = JSON.stringify({secret: SECRET, ...known}, null, 1);
  await writeFile(join(folder, 'known.json'), `${text}\n`);
}

const {version} = JSON.parse(
  await readFile(packagePath('package.json'), 'utf8'),
);
const destination = fixturePath(version);
if (existsSync(destination)) {
  console.error(
    `${version} has its fixtures. Raise the version; or, if it was never released, delete ${destination}.`,
  );
  process.exit(1);
}
const cluster = await startCluster();
const draft = await mkdtemp(join(tmpdir(), 'guiche-fixtures-'));
try {
  await writeFixtures(cluster.adminUrl, draft);
  await cp(draft, destination, {recursive: true});
  console.log(`Wrote ${destination}`);
} finally {
  await Promise.all([cluster.stop(), rm(draft, {recursive: true})]);
}
