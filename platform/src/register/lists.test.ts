import {listRecords} from '@guiche/core/connector/routes';
import {expect, test} from 'vitest';
import {aDebt, CARLA} from '../testing/records';
import {platformSuite} from '../testing/suite';
import {MANY_RELATIONSHIPS} from './lists';

const suite = platformSuite();

test("a great owner's pages hold all of their debts, and nobody else's", async () => {
  const {city, carla} = suite;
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

  const listed = [];
  let cursor;
  do {
    const input = {params: carla.params, query: {cursor, limit: 300}};
    const page = await city.call(listRecords.debts, input);
    listed.push(...page.items.map(({id}) => id));
    cursor = page.nextCursor;
  } while (cursor);
  expect(listed).toEqual(lots.filter(id => !/0[57]00/.test(id)));
});
