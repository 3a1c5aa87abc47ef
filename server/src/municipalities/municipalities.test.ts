import {
  announceChanges,
  searchMunicipalities,
} from '@guiche/core/api/municipalities';
import {CONNECTOR_PREFIX} from '@guiche/core/connector/routes';
import {Refusal} from '@guiche/core/contract/problem';
import {newSecret} from '@guiche/kit/secrets';
import {updateCity} from '@guiche/platform/cities/store';
import {afterAll, afterEach, describe, expect, test} from 'vitest';
import {heldLink} from '../links/held';
import {pullRecords} from '../sync/pull';
import {apiOf, newPhone} from '../sync/testing/phone';
import {startRelay} from '../sync/testing/relay';
import {ACRE, CAMPINAS} from '../sync/testing/rig';
import {useRig} from '../sync/testing/use-rig';
import {
  listMunicipalities,
  rotateMunicipalityKey,
  saveMunicipality,
} from './manage';
import {municipalities} from './tables';

const rig = await useRig();
const {context, origin} = rig.server;
const search = async q =>
  (await apiOf(origin)(searchMunicipalities, {query: {q}})).items;
const announce = (ibgeCode, key) =>
  apiOf(origin, {authorization: `Bearer ${key}`})(announceChanges, {
    params: {ibgeCode},
  });

test('anyone can ask whether a city is available', async () => {
  expect((await search()).map(city => city.id)).toEqual([CAMPINAS, ACRE]);
  expect((await search('Campinas/SP'))[0]).toMatchObject({
    id: CAMPINAS,
    available: true,
  });
  expect(await search('sao joao dalianca')).toMatchObject([
    {state: 'GO', available: false, profile: null},
  ]);
});

test('availability follows the platform', async () => {
  await updateCity(rig.platform.context, CAMPINAS, {available: false});
  await expect.poll(search).toMatchObject([{id: ACRE}]);
  await updateCity(rig.platform.context, CAMPINAS, {available: true});
  await expect.poll(search).toHaveLength(2);
});

test('a key is neither stored in the clear nor listed, and serves one city', async () => {
  const {key} = rig.acre;
  const stored = await context.db.select().from(municipalities);
  expect(
    JSON.stringify([stored, await listMunicipalities(context)]),
  ).not.toContain(key);
  await announce(ACRE, key);
  await expect(announce(CAMPINAS, key)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('a wrong code, key or address saves nothing and says why', async () => {
  const save = (change, access = context) =>
    expect(saveMunicipality(access, {...rig.acre, ...change})).rejects;
  await save({ibgeCode: '9999999'}).toThrow('IBGE lists no');
  await save({ibgeCode: '3550308'}).toThrow(`the key belongs to ${ACRE}`);
  await save({key: 'wrong'}).toThrow('unauthenticated');
  await save({platformUrl: 'http://example.com'}).toThrow('https://');
  rig.relay.hold(/./, Infinity);
  const settings = {...context.settings, platformTimeoutMs: 200};
  await save({}, {...context, settings}).toThrow('platform_unreachable');
  expect(await listMunicipalities(context)).toHaveLength(2);
});

describe('a city that moves to another address', async () => {
  const moved = await startRelay(rig.platform.origin);
  afterAll(moved.close);
  afterEach(async () => {
    moved.behave();
    await saveMunicipality(context, rig.acre);
  });
  const platformUrl = moved.origin + CONNECTOR_PREFIX;
  const move = () => saveMunicipality(context, {...rig.acre, platformUrl});
  const address = async () => (await context.connectors.get(ACRE)).platformUrl;
  const pullDebts = async linkId =>
    pullRecords(context, await heldLink(context, linkId), 'debts', null);
  const phone = await newPhone(rig);
  await phone.link();

  test('keeps its links when it keeps its ids', async () => {
    await move();
    expect(await address()).toBe(platformUrl);
    expect(await phone.links()).toHaveLength(1);
  });

  test("is refused when a citizen's id may now be another's", async () => {
    moved.tamper(/lookup/, found => ({...found, personId: 'renumbered'}));
    await expect(move()).rejects.toThrow('to someone else');
    moved.answer(/lookup/, 404, new Refusal('no_record').toProblem());
    await expect(move()).rejects.toThrow('to someone else');
    expect(await address()).toBe(rig.acre.platformUrl);
  });

  test('may have forgotten a citizen, if it gave their id to nobody', async () => {
    moved.answer(/people/, 404, new Refusal('not_found').toProblem());
    moved.answer(/lookup/, 404, new Refusal('no_record').toProblem());
    await move();
    expect(await address()).toBe(platformUrl);
  });

  test('shows nothing of whoever gets a forgotten id later', async () => {
    const [{id}] = await phone.links();
    moved.answer(/people/, 404, new Refusal('not_found').toProblem());
    moved.answer(/lookup/, 404, new Refusal('no_record').toProblem());
    await move();
    // From here on, the old id answers with a stranger's debt.
    moved.behave();
    await rig.write({debts: [phone.debt("the newcomer's")]});
    await expect(pullDebts(id)).rejects.toMatchObject({code: 'not_found'});
    expect(await phone.list('debts')).toEqual([]);

    // Going back undoes a move that was a mistake.
    await saveMunicipality(context, rig.acre);
    await pullDebts(id);
    expect(await phone.list('debts')).toHaveLength(1);
  });

  test('may give a citizen an id that was never used', async () => {
    const [{id}] = await phone.links();
    const {personId} = await heldLink(context, id);
    moved.answer(RegExp(personId), 404, new Refusal('not_found').toProblem());
    moved.tamper(/lookup/, found =>
      found.personId === personId ? {...found, personId: 'new'} : found,
    );
    await move();
    expect(await heldLink(context, id)).toMatchObject({personId: 'new'});
  });

  test('is believed though its versions start again', async () => {
    const payer = await newPhone(rig);
    await rig.write({debts: [payer.debt('IPTU')]});
    const {id} = await payer.link();
    await rig.settled();
    const paid = debt => ({...debt, version: 1, status: 'paid'});
    moved.tamper(/debts/, page => ({...page, items: page.items.map(paid)}));
    await move();
    await pullDebts(id);
    expect(await payer.list('debts')).toMatchObject([{status: 'paid'}]);
  });
});

test('a rotated key ends the fault and the old key', async () => {
  const key = newSecret();
  const acre = async () => {
    await context.jobs.run('feeds');
    return (await listMunicipalities(context))[1];
  };
  await updateCity(rig.platform.context, ACRE, {key});
  await expect.poll(acre).toMatchObject({
    reachable: false,
    lastFault: expect.stringContaining('unauthenticated'),
  });
  await rotateMunicipalityKey(context, ACRE, key);
  await expect.poll(acre).toMatchObject({reachable: true, lastFault: null});
  await expect(announce(ACRE, rig.acre.key)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});
