import {once} from 'node:events';
import {createServer} from 'node:http';
import {listChanges} from '@guiche/core/connector/routes';
import {onPostgres} from '@guiche/kit/testing/database';
import {millisecondsInDay} from 'date-fns/constants';
import {expect, onTestFinished, test} from 'vitest';
import {updateCity} from '../cities/store';
import {reportPayments} from '../payments/record';
import {pixFor} from '../testing/bank';
import {aDebt, ANA, BAKERY} from '../testing/records';
import {platformSuite} from '../testing/suite';
import {pruneFeeds} from '../upkeep';
import {appendChanges, everything} from './append';

const s = platformSuite();
const read = (cursor, limit) =>
  s.city.call(listChanges, {query: {cursor, limit}});
const topicsOf = ({items}) => items.map(item => item.topic);
const append = (topics, db = s.platform.context.db) =>
  appendChanges(db, s.city.ibgeCode, everything(topics));

async function entriesOf(work) {
  const {nextCursor} = await read();
  await work();
  return (await read(nextCursor)).items;
}

test('a payment is urgent, with ids, for each owner; the slip only for its holder', async () => {
  const slip = await s.ana.issue(['a']);
  const entries = await entriesOf(() =>
    reportPayments(s.platform.context, s.city.ibgeCode, [pixFor(slip)]),
  );
  expect(new Set(entries)).toEqual(
    new Set([
      {topic: 'slips', ...s.ana.params, urgent: true, ids: [slip.id]},
      {topic: 'debts', ...s.ana.params, urgent: true, ids: ['a']},
      {topic: 'debts', ...s.bruno.params, urgent: true, ids: ['a']},
    ]),
  );
});

test('a debt that moves is announced to its old and new holders', async () => {
  await s.city.write({debts: [aDebt('x', {relationshipId: 'bakery'})]});
  const entries = await entriesOf(() =>
    s.city.write({debts: [aDebt('x', {relationshipId: 'flat'})]}),
  );
  const told = entries.filter(({topic}) => topic === 'debts');
  expect(new Set(told.map(entry => entry.personId))).toEqual(
    new Set([s.ana.params.personId, s.carla.params.personId]),
  );
});

test('an ended representation makes that person read everything again', async () => {
  const entries = await entriesOf(() =>
    s.city.write({
      representations: [{cpf: ANA, cnpj: BAKERY, withdrawn: true}],
    }),
  );
  expect(entries).toContainEqual({
    topic: 'invoices',
    ...s.ana.params,
    urgent: false,
    ids: null,
  });
});

test('a bulk write is one entry per topic, and the same again is none', async () => {
  const debts = Array.from({length: 1001}, (_, n) => aDebt(`bulk-${n}`));
  const write = () => s.city.write({debts});
  expect(await entriesOf(write)).toEqual(everything(['debts', 'offers']));
  expect(await entriesOf(write)).toEqual([]);
});

test('the feed pages, and a cursor can be read twice', async () => {
  const {nextCursor: start} = await read();
  await append(['city', 'debts', 'slips']);
  const first = await read(start, 2);
  expect(topicsOf(first)).toEqual(['city', 'debts']);
  expect(await read(start, 2)).toEqual(first);
  const second = await read(first.nextCursor, 2);
  expect(topicsOf(second)).toEqual(['slips']);
  expect(await read(second.nextCursor)).toEqual({...second, items: []});
});

test.runIf(onPostgres)(
  'a transaction that commits late is neither skipped nor waited for',
  async () => {
    let page = await read();
    await s.platform.context.db.transaction(async tx => {
      await append(['debts'], tx);
      await append(['slips']);
      page = await read(page.nextCursor);
      expect(topicsOf(page)).toEqual(['slips']);
    });
    expect(topicsOf(await read(page.nextCursor))).toEqual(['debts']);
  },
);

test('a reader whose cursor was pruned, or is unknown, rereads everything', async () => {
  const {nextCursor: stale} = await read();
  await append(['debts']);
  const {nextCursor: current} = await read(stale);
  s.platform.clock.advance(8 * millisecondsInDay);
  await append(['slips']);
  await pruneFeeds(s.platform.context);
  expect(topicsOf(await read(current))).toEqual(['slips']);
  for (const cursor of [stale, 'nonsense', String(Number(current) + 99)]) {
    const {items, nextCursor} = await read(cursor);
    expect(items).toEqual(
      expect.arrayContaining(
        everything(['debts', 'messages', 'city', 'charter']),
      ),
    );
    expect((await read(nextCursor)).items).toEqual([]);
  }
});

test("the server is told of another process's change, again if it fails", async () => {
  const calls = [];
  const server = createServer((request, response) => {
    calls.push(
      `${request.method} ${request.url} ${request.headers.authorization}`,
    );
    response.writeHead(calls.length === 1 ? 503 : 204).end();
  }).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  const {ibgeCode, key} = s.city;
  const elsewhere = {...s.platform.context, onChange: undefined};
  const serverUrl = `http://127.0.0.1:${server.address().port}/`;
  await updateCity(elsewhere, ibgeCode, {settings: {serverUrl}});
  await expect.poll(() => calls.length).toBe(2);
  await read();
  await append(['debts']);
  const call = `POST /api/v1/municipalities/${ibgeCode}/changes Bearer ${key}`;
  await expect.poll(() => calls).toEqual([call, call, call]);
});
