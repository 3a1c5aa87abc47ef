import {afterAll, beforeAll, expect, test} from 'vitest';
import {startRig} from '../sync/testing/rig';
import {
  erasedTables,
  FREE_OF_PERSONAL_DATA,
  OUTLIVE_THE_ACCOUNT,
} from './inventory';

let rig;
beforeAll(async () => {
  rig = await startRig();
});
afterAll(() => rig.close());

async function unaccountedTables() {
  const {database} = rig.server.context;
  const known = [
    ...(await erasedTables(database)),
    ...Object.keys({...OUTLIVE_THE_ACCOUNT, ...FREE_OF_PERSONAL_DATA}),
  ];
  const tables = await database.query(`
    select schemaname as schema, schemaname || '.' || tablename as name
    from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`);
  return tables
    .filter(
      ({schema, name}) =>
        !known.includes(name) && !known.includes(`${schema}.*`),
    )
    .map(({name}) => name);
}

test('every table is erased with its account, or declared', async () => {
  expect(await unaccountedTables()).toEqual([]);
});

test('a new table that no erasure reaches is noticed', async () => {
  const {query} = rig.server.context.database;
  await query('create table stray (user_id uuid references users)');
  expect(await unaccountedTables()).toEqual(['public.stray']);
  await query('drop table stray');
});
