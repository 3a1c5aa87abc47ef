import {randomUUID} from 'node:crypto';
import * as routes from '@guiche/core/connector/routes';
import {millisecondsInDay} from 'date-fns/constants';
import {beforeEach, expect, test} from 'vitest';
import {noteImport, updateCity} from '../cities/store';
import {writeCity} from '../cities/write';
import {aDebt} from '../testing/records';
import {platformSuite} from '../testing/suite';

const s = platformSuite();
const declare = registerComplete =>
  updateCity(s.platform.context, s.city.ibgeCode, {
    settings: {registerComplete},
  });
const imported = (asOf, full) =>
  writeCity(s.platform.context, s.city.ibgeCode, write =>
    noteImport(write, {asOf, full}),
  );
const request = (relationshipId, body) =>
  s.city.call(routes.requestCertificate, {
    params: s.ana.params,
    body: {requestId: randomUUID(), type: 'clearance', relationshipId, ...body},
  });

beforeEach(async () => {
  await declare(true);
  await imported('2027-01-13', true);
});

test('with no debts it is negative, with a PDF for its holder alone', async () => {
  const requestId = randomUUID();
  const certificate = await request('bakery', {requestId});
  expect(certificate).toMatchObject({
    state: 'issued',
    effect: 'negative',
    validUntil: '2027-02-19',
  });
  expect(await request('bakery', {requestId})).toEqual(certificate);
  expect(await s.ana.list('certificates')).toEqual([certificate]);
  const file = ({params}) =>
    s.city.call(routes.getFile, {params: {...params, id: certificate.fileId}});
  expect((await file(s.ana)).bytes.toString('latin1', 0, 5)).toBe('%PDF-');
  await expect(file(s.bruno)).rejects.toMatchObject({code: 'not_found'});
});

test('only overdue debts that are not suspended block', async () => {
  await s.city.write({
    debts: [
      aDebt('today', {dueDate: '2027-01-20'}),
      aDebt('suspended', {dueDate: '2026-01-10', suspended: true}),
      aDebt('canceled', {dueDate: '2026-01-10', status: 'canceled'}),
    ],
  });
  expect(await request('house')).toMatchObject({
    state: 'issued',
    effect: 'positive_with_negative_effect',
  });
  await s.city.write({debts: [aDebt('overdue', {dueDate: '2027-01-19'})]});
  expect(await request('house')).toMatchObject({
    state: 'refused',
    blockingDebtIds: ['overdue'],
    fileId: null,
  });
  expect(await request('house', {type: 'registration'})).toMatchObject({
    state: 'issued',
    effect: null,
  });
});

test("nobody is certified for another's property", async () => {
  await expect(request('flat')).rejects.toMatchObject({code: 'not_found'});
});

test('certificates are off until the register is declared complete', async () => {
  await declare(false);
  const city = await s.city.call(routes.getCity, {});
  expect(city.services).not.toContain('certificates');
  expect(city).toMatchObject({certificateTypes: [], dataAsOf: '2027-01-13'});
  await expect(request('bakery')).rejects.toMatchObject({
    code: 'service_not_offered',
  });
});

test('they are refused while the last full import is stale', async () => {
  s.platform.clock.advance(millisecondsInDay);
  await imported('2027-01-21', false);
  await expect(request('bakery')).rejects.toMatchObject({
    code: 'register_stale',
  });
  await imported('2027-01-21', true);
  expect((await request('bakery')).state).toBe('issued');
});
