import {randomUUID} from 'node:crypto';
import * as routes from '@guiche/core/connector/routes';
import {COLLECTIONS} from '@guiche/core/records/collections';
import {millisecondsInDay} from 'date-fns/constants';
import {expect, test} from 'vitest';
import {connectorClient} from '../testing/platform';
import {aDebt, ANA, BAKERY, BRUNO, CARLA} from '../testing/records';
import {platformSuite} from '../testing/suite';
import {issueCodes} from './codes';
import {codes} from './tables';

const s = platformSuite();
const lookUp = cpf => s.city.call(routes.lookUpPerson, {body: {cpf}});
const ids = async (person, collection) =>
  (await person.list(collection)).map(({id}) => id);
const newCode = async purpose =>
  (await issueCodes(s.platform.context, s.city.ibgeCode, purpose, [ANA]))[0]
    .code;
const redeem = ({params}, body) =>
  s.city.call(routes.redeemCode, {
    params,
    body: {requestId: randomUUID(), purpose: 'link', ...body},
  });
const invalid = {code: 'invalid_code'};

test('an e-mail shared between CPFs is withheld; one shared with a company is not', async () => {
  expect(await lookUp('529.982.247-25')).toEqual({
    ...s.ana.params,
    email: 'ana@example.com',
  });
  expect((await lookUp(BRUNO)).email).toBeNull();
  expect((await lookUp(CARLA)).email).toBeNull();
  await expect(lookUp('39053344705')).rejects.toMatchObject({
    code: 'no_record',
  });
});

test("no key, another city's key and a CPF in place of an id read nothing", async () => {
  const other = await s.platform.addCity();
  const stranger = connectorClient(s.platform.origin, s.city.webhookKey);
  for (const collection of COLLECTIONS) {
    const list = (call, params) =>
      call(routes.listRecords[collection], {params, query: {}});
    await expect(list(stranger, s.ana.params)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
    await expect(list(other.call, s.ana.params)).rejects.toMatchObject({
      code: 'not_found',
    });
    await expect(list(s.city.call, {personId: ANA})).rejects.toMatchObject({
      code: 'not_found',
    });
  }
  expect(await ids(await other.person(ANA), 'debts')).toEqual([]);
});

test('co-owners share debts, each under their own name, until one is withdrawn', async () => {
  expect(await s.bruno.list('debts')).toEqual(await s.ana.list('debts'));
  expect(await s.bruno.list('relationships')).toMatchObject([
    {id: 'house', taxpayer: {document: BRUNO}},
  ]);
  expect(await ids(s.carla, 'debts')).toEqual([]);
  const ownership = {document: BRUNO, relationshipId: 'house'};
  await s.city.write({ownerships: [{...ownership, withdrawn: true}]});
  await s.city.write({ownerships: [ownership]}, '2027-01-19');
  expect(await ids(s.bruno, 'debts')).toEqual([]);
  expect(await ids(s.ana, 'debts')).toEqual(['a', 'b', 'c']);
});

test("a company's records and slips leave with the representation", async () => {
  await s.city.write({debts: [aDebt('iss', {relationshipId: 'bakery'})]});
  await s.ana.issue(['a', 'iss']);
  const [before] = await s.ana.list('relationships');
  await s.city.write({people: [{document: BAKERY, name: 'Nova Padaria'}]});
  const [renamed] = await s.ana.list('relationships');
  expect(renamed.taxpayer).toEqual({document: BAKERY, name: 'Nova Padaria'});
  expect(renamed.version).toBeGreaterThan(before.version);
  await s.city.write({
    representations: [{cpf: ANA, cnpj: BAKERY, withdrawn: true}],
  });
  expect(await ids(s.ana, 'relationships')).toEqual(['house']);
  expect(await ids(s.ana, 'debts')).toEqual(['a', 'b', 'c']);
  expect(await ids(s.ana, 'slips')).toEqual([]);
});

test('older data never overwrites newer, and only a change raises a version', async () => {
  const [before] = await s.ana.list('debts');
  await s.city.write({debts: [aDebt('a')]}, '2027-01-25');
  await s.city.write({debts: [aDebt('a', {amountCents: 1})]}, '2027-01-22');
  expect((await s.ana.list('debts'))[0]).toEqual(before);
  await s.city.write({debts: [aDebt('a', {amountCents: 2})]}, '2027-01-25');
  const [after] = await s.ana.list('debts');
  expect(after.amountCents).toBe(2);
  expect(after.version).toBeGreaterThan(before.version);
});

test('a batch with a debt that does not add up writes nothing', async () => {
  const write = s.city.write({
    debts: [aDebt('x'), aDebt('y', {principalCents: 1})],
  });
  await expect(write).rejects.toMatchObject({
    extras: {
      fields: {'debts.1.amountCents': expect.stringContaining('principal')},
    },
  });
  expect(await ids(s.ana, 'debts')).toEqual(['a', 'b', 'c']);
});

test('a code works once, for its person and purpose, however it is typed', async () => {
  const code = await newCode('link');
  expect(code).toMatch(/^(\w{4}-){2}\w{4}$/);
  const stored = JSON.stringify(
    await s.platform.context.db.select().from(codes),
  );
  expect(stored).not.toContain(code.replaceAll('-', ''));
  await expect(redeem(s.bruno, {code})).rejects.toMatchObject(invalid);
  await expect(
    redeem(s.ana, {code, purpose: 'recovery'}),
  ).rejects.toMatchObject(invalid);
  const typed = code
    .toLowerCase()
    .replaceAll('-', ' ')
    .replaceAll('0', 'o')
    .replaceAll('1', 'l');
  const requestId = randomUUID();
  await redeem(s.ana, {code: typed, requestId});
  await redeem(s.ana, {code, requestId});
  await expect(redeem(s.ana, {code})).rejects.toMatchObject(invalid);
});

test('of simultaneous attempts with one code, one succeeds', async () => {
  const code = await newCode('link');
  const attempts = await Promise.allSettled(
    Array.from({length: 8}, () => redeem(s.ana, {code})),
  );
  expect(attempts.filter(({status}) => status === 'fulfilled')).toHaveLength(1);
});

test('a recovery code expires', async () => {
  const code = await newCode('recovery');
  s.platform.clock.advance(8 * millisecondsInDay);
  await expect(
    redeem(s.ana, {code, purpose: 'recovery'}),
  ).rejects.toMatchObject(invalid);
});
