import {createLogger} from '@guiche/kit/log/logger';
import {newSecret} from '@guiche/kit/secrets';
import {testClock} from '@guiche/kit/testing/clock';
import {runSql} from '@guiche/kit/testing/cluster';
import {onPostgres, testDatabase} from '@guiche/kit/testing/database';
import {expect, test} from 'vitest';
import {startServer} from '../start';

async function startAndStop(database, fileRewrite?) {
  const server = await startServer({
    listen: {host: '127.0.0.1', port: 0},
    publicUrl: 'http://localhost',
    mail: {url: 'smtp://127.0.0.1', from: 'guiche@example.com'},
    secret: newSecret(),
    info: {demo: false, operatorName: 'Teste', privacyEmail: 'p@example.com'},
    schedule: 'manual',
    clock: testClock('2027-01-20T15:00:00Z'),
    log: createLogger('silent'),
    ...{database, fileRewrite},
  });
  await server.close();
  return 'started';
}

test.runIf(onPostgres)(
  'a role that cannot rewrite the files is told which grants to run',
  async () => {
    const database = await testDatabase();
    const admin = new URL(database.url);
    const role = admin.username;
    admin.username = 'postgres';
    await runSql(
      admin.href,
      `revoke pg_checkpoint from ${role}`,
      `revoke execute on function pg_switch_wal from ${role}`,
    );

    const {message} = await startAndStop(database).catch(error => error);
    expect(message).toContain('FILE_REWRITE=off');
    expect(await startAndStop(database, 'off')).toBe('started');

    const grants = message.match(/grant .*;/g);
    expect(grants).toHaveLength(2);
    await runSql(admin.href, ...grants);
    expect(await startAndStop(database)).toBe('started');
  },
);
