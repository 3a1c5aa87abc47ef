import {afterAll, beforeAll, beforeEach} from 'vitest';
import {
  startTestPlatform,
  TEST_START,
  type TestCity,
  type TestPerson,
  type TestPlatform,
} from './platform';
import {aDebt, ANA, BRUNO, CARLA} from './records';

export interface Suite {
  platform: TestPlatform;
  city: TestCity;
  ana: TestPerson;
  bruno: TestPerson;
  carla: TestPerson;
}

/** One platform per file. Each test gets a new city with debts a, b and c. */
export function platformSuite(): Suite {
  const suite = {} as Suite;
  beforeAll(async () => {
    suite.platform = await startTestPlatform();
  });
  afterAll(() => suite.platform.close());
  beforeEach(async () => {
    suite.platform.clock.set(TEST_START);
    const city = await suite.platform.addCity();
    await city.write({
      debts: [
        aDebt('a'),
        aDebt('b', {amountCents: 3001, dueDate: '2027-03-10'}),
        aDebt('c', {amountCents: 5000, dueDate: '2027-04-10'}),
      ],
    });
    suite.city = city;
    suite.ana = await city.person(ANA);
    suite.bruno = await city.person(BRUNO);
    suite.carla = await city.person(CARLA);
  });
  return suite;
}
