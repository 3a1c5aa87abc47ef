import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {afterAll, expect, test} from 'vitest';
import {createLogger} from '../log/logger';
import {testDatabase} from '../testing/database';
import {openDatabase} from './open';
import {connectionOf} from './postgres';

const log = createLogger('silent');
const folder = mkdtempSync(join(tmpdir(), 'guiche-open-'));
afterAll(() => rmSync(folder, {recursive: true}));

mkdirSync(join(folder, 'meta'));
writeFileSync(join(folder, 'first.sql'), 'create table notes (text text)');
writeFileSync(
  join(folder, 'meta/_journal.json'),
  JSON.stringify({entries: [{idx: 0, when: 1, tag: 'first'}]}),
);

test('nodes that start together migrate once', async () => {
  const target = await testDatabase();
  const nodes = await Promise.all(
    [1, 2, 3, 4].map(() => openDatabase(target, folder, log)),
  );
  expect(
    await nodes[0].query('select id from drizzle.__drizzle_migrations'),
  ).toHaveLength(1);
  await Promise.all(nodes.map(node => node.close()));
});

test('connections that die as a transaction begins go back to the pool', async () => {
  const {db, pool, query, close} = await openDatabase(
    await testDatabase(),
    folder,
    log,
  );
  const write = () =>
    db.transaction(tx => tx.execute("insert into notes values ('x')"));
  const cut = client => client.connection.stream.destroy();
  pool.on('acquire', cut);
  for (let lost = 0; lost < pool.options.max; lost += 1) {
    await expect(write()).rejects.toThrow('begin');
  }
  pool.off('acquire', cut);
  await write();
  expect(await query('select from notes')).toHaveLength(1);
  await close();
});

test('a PGlite folder opens once at a time and keeps its rows', async () => {
  const target = {engine: 'pglite', folder: join(folder, 'data')};
  const first = await openDatabase(target, folder, log);
  await first.query('insert into notes values ($1)', ['kept']);
  await expect(openDatabase(target, folder, log)).rejects.toThrow('in use');
  await first.close();

  const otherProcess = join(`${target.folder}.lock`, String(process.ppid));
  writeFileSync(otherProcess, '');
  await expect(openDatabase(target, folder, log)).rejects.toThrow(
    `in use by process ${process.ppid}`,
  );
  rmSync(otherProcess);

  const second = await openDatabase(target, folder, log);
  expect(await second.query('select * from notes')).toEqual([{text: 'kept'}]);
  await second.close();
});

test.each([
  'postgres://db.example/guiche',
  'postgres://db.example/guiche?sslmode=require',
  'postgres://localhost/guiche?host=db.example',
  'postgres://localhost/guiche?sslmode=verify-full',
])('%s verifies the certificate', url => {
  expect(connectionOf({url}).ssl).toMatchObject({rejectUnauthorized: true});
});

test.each(['sslmode=disable', 'sslmode=no-verify', 'sslmode=prefer', 'ssl=0'])(
  '%s is refused off loopback',
  option => {
    const url = `postgres://db.example/guiche?${option}`;
    expect(() => connectionOf({url})).toThrow('sslmode=verify-full');
  },
);
