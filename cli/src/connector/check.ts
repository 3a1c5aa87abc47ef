import {getCharter} from '@guiche/core/connector/charter';
import * as routes from '@guiche/core/connector/routes';
import {dayIn} from '@guiche/core/dates/day';
import type {CityProfile} from '@guiche/core/records/city';
import {COLLECTIONS, type Collection} from '@guiche/core/records/collections';
import {createClient} from '@guiche/kit/http/client';
import {newSecret} from '@guiche/kit/secrets';
import {
  checkCollection,
  checkHeld,
  readPage,
  UNKNOWN_ID,
  type Held,
} from './check-records';
import {checkIssuing, SLIP_CHECK} from './check-slips';
import {
  check,
  demand,
  demandRefusal,
  skip,
  type Finding,
  type Probe,
} from './probe';

export interface CheckSettings {
  url: string;
  key: string;
  privateCa?: string;
  /** Whose records are read. Without it, only the city's routes are tried. */
  cpf?: string;
  write?: boolean;
  now: Date;
}

const wrongKey = (): Record<string, string> => ({
  authorization: `Bearer ${newSecret()}`,
});

function offers({services}: CityProfile, collection: Collection): boolean {
  const service = collection === 'offers' ? 'debts' : collection;
  return service === 'relationships' || services.includes(service);
}

async function checkFeed({call}: Probe): Promise<void> {
  const start = await call(routes.listChanges, {query: {}});
  demand(start.items.length === 0, 'with no cursor there must be no items');
  const query = {cursor: start.nextCursor, limit: 1};
  const {items} = await call(routes.listChanges, {query});
  demand(items.length <= 1, 'a page is longer than its limit');
  await demandRefusal(
    call(routes.listChanges, {query}, wrongKey()),
    'unauthenticated',
  );
}

async function checkPerson(
  probe: Probe,
  city: CityProfile,
  {cpf, write, now}: CheckSettings & {cpf: string},
): Promise<void> {
  const {call} = probe;
  const personId = await check(probe, 'looking up the CPF', async () => {
    const first = await call(routes.lookUpPerson, {body: {cpf}});
    const second = await call(routes.lookUpPerson, {body: {cpf}});
    demand(first.personId === second.personId, 'the id changes between calls');
    const digits = first.personId.replace(/[.-]/g, '');
    demand(!digits.includes(cpf), 'the id holds the CPF');
    return first.personId;
  });
  if (personId === undefined) return;
  const person = {...probe, personId};
  const held: Held = {};
  for (const collection of COLLECTIONS.filter(one => offers(city, one))) {
    held[collection] = (await check(probe, `paging ${collection}`, () =>
      checkCollection(person, collection),
    )) as never;
  }
  await check(probe, 'records need the key', () => {
    const input = {params: {personId}, query: {}};
    const attempt = call(routes.listRecords.debts, input, wrongKey());
    return demandRefusal(attempt, 'unauthenticated');
  });
  await checkHeld(person, held);
  if (!write) return skip(probe, SLIP_CHECK, 'give --write');
  if (!held.slips) return skip(probe, SLIP_CHECK, 'its slips were not read');
  await checkIssuing(person, held, dayIn(city.timeZone, now));
}

/** Runs the connector contract against a platform. */
export async function checkConnector(
  settings: CheckSettings,
): Promise<Finding[]> {
  const {url, key, privateCa, cpf} = settings;
  const call = createClient({
    baseUrl: url,
    settingName: '<url>',
    headers: {authorization: `Bearer ${key}`},
    privateCa,
  });
  const probe: Probe = {call, findings: []};
  const city = await check(probe, "the city's details", () =>
    call(routes.getCity, {}),
  );
  if (!city) return probe.findings;
  await check(probe, 'a wrong key is refused', () =>
    demandRefusal(call(routes.getCity, {}, wrongKey()), 'unauthenticated'),
  );
  await check(probe, 'the change feed', () => checkFeed(probe));
  await check(probe, 'an unknown person is not found', () =>
    demandRefusal(
      readPage({...probe, personId: UNKNOWN_ID}, 'relationships', {}),
      'not_found',
    ),
  );
  if (city.services.includes('charter')) {
    await check(probe, 'the charter', () => call(getCharter, {}));
  }
  if (cpf) await checkPerson(probe, city, {...settings, cpf});
  else skip(probe, "a citizen's records", 'give --cpf');
  return probe.findings;
}
