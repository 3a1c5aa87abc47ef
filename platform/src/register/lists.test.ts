import {listRecords} from '@guiche/core/connector/routes';
import {expect, test} from 'vitest';
import {aDebt, CARLA} from '../testing/records';
import {platformSuite} from '../testing/suite';
import {MANY_DEBTS, MANY_RELATIONSHIPS} from './lists';

const suite = platformSuite();

async function everyDebtId(limit: number): Promise<string[]> {
  const {city, carla} = suite;
  const listed = [];
  let cursor;
  do {
    const input = {params: carla.params, query: {cursor, limit}};
    const page = await city.call(listRecords.debts, input);
    listed.push(...page.items.map(({id}) => id));
    cursor = page.nextCursor;
  } while (cursor);
  return listed;
}

test("a great owner's pages hold all of their debts, and nobody else's", async () => {
  const {city} = suite;
  const lots = Array.from(
    {length: MANY_RELATIONSHIPS + 1},
    (_, n) => `lot${String(n).padStart(4, '0')}`,
  );
  const property = {kind: 'property', registration: '1', label: 'Lote'};
  await city.write({
    relationships: lots.map(id => ({id, ...property, owners: [CARLA]})),
    debts: lots.flatMap(id => [
      aDebt(id, {relationshipId: id, withdrawn: id === 'lot0500'}),
      aDebt(`${id}neighbour`),
    ]),
  });
  await city.write({
    ownerships: [{document: CARLA, relationshipId: 'lot0700', withdrawn: true}],
  });

  expect(await everyDebtId(300)).toEqual(
    lots.filter(id => !/0[57]00/.test(id)),
  );
});

test('so do the pages of one business with very many debts', async () => {
  const ids = Array.from(
    {length: MANY_DEBTS + 1},
    (_, n) => `iss${String(n).padStart(5, '0')}`,
  );
  await suite.city.write({
    relationships: [
      {
        id: 'shop',
        kind: 'business',
        registration: '1',
        label: 'Loja',
        owners: [CARLA],
      },
    ],
    debts: [
      ...ids.map(id =>
        aDebt(id, {relationshipId: 'shop', withdrawn: id === 'iss05000'}),
      ),
      aDebt('iss07000neighbour'),
    ],
  });
  expect(await everyDebtId(1000)).toEqual(ids.filter(id => id !== 'iss05000'));
});
