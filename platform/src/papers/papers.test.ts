import {randomUUID} from 'node:crypto';
import * as routes from '@guiche/core/connector/routes';
import {sha256Hex} from '@guiche/kit/secrets';
import {beforeEach, expect, test} from 'vitest';
import {getCity} from '../cities/store';
import {REPORTS} from '../notices/reports';
import {PAPERS, pdfBytes} from '../testing/papers';
import {TEST_START} from '../testing/platform';
import {BAKERY} from '../testing/records';
import {platformSuite} from '../testing/suite';

const s = platformSuite();
beforeEach(() => s.city.write(PAPERS));

const file = (person, id) =>
  s.city.call(routes.getFile, {params: {...person.params, id}});
const notify = body =>
  s.city.call(routes.takeNotice, {
    body: {id: randomUUID(), ...s.ana.params, at: TEST_START, ...body},
  });
const decide = (body, person = s.ana) =>
  s.city.call(routes.decideSignature, {
    params: {...person.params, id: 's'},
    body: {
      requestId: randomUUID(),
      at: TEST_START,
      decision: 'sign',
      documentSha256: sha256Hex(pdfBytes('contract')),
      ...body,
    },
  });

async function listed(name) {
  const {db} = s.platform.context;
  return REPORTS[name].rows(db, await getCity(db, s.city.ibgeCode));
}

test('invoices page across taxpayers and sides, each once', async () => {
  const page = query =>
    s.city.call(routes.listRecords.invoices, {params: s.ana.params, query});
  const first = await page({limit: 2});
  const second = await page({limit: 2, cursor: first.nextCursor});
  expect([...first.items, ...second.items].map(({id}) => id)).toEqual([
    'n0',
    'n1',
    'n2',
    'n4',
  ]);
  expect(second.nextCursor).toBeNull();
  expect((await page({id: 'n3'})).items).toEqual([]);
});

test.each(['processes', 'signatures', 'messages'])(
  '%s name their taxpayer, and reach nobody else',
  async collection => {
    expect(await s.ana.list(collection)).toMatchObject([
      {taxpayer: {document: BAKERY}},
    ]);
    expect(await s.bruno.list(collection)).toEqual([]);
  },
);

test.each(['nfse', 'contract', 'annex'])(
  'the file %s is served only to its owner',
  async id => {
    expect(await file(s.ana, id)).toMatchObject({
      contentType: 'application/pdf',
      bytes: pdfBytes(id),
    });
    await expect(file(s.bruno, id)).rejects.toMatchObject({code: 'not_found'});
  },
);

test('a signature is taken once, is listed for the city and survives an import', async () => {
  await expect(decide({}, s.bruno)).rejects.toMatchObject({code: 'not_found'});
  const requestId = randomUUID();
  const signed = await decide({requestId});
  expect(signed).toMatchObject({
    state: 'signed',
    actedAt: '2027-01-20T15:00:00.000Z',
  });
  await s.city.write(PAPERS, '2027-02-01');
  expect(await decide({requestId})).toEqual(signed);
  await expect(
    decide({decision: 'decline', reason: 'Não'}),
  ).rejects.toMatchObject({code: 'already_decided'});
  expect(await listed('signatures')).toEqual([
    [
      '2027-01-20 10:00:00',
      's',
      'Termo',
      '12.ABC.345/01DE-35',
      '529.982.247-25',
      'signed',
      null,
      signed.documentSha256,
    ],
  ]);
});

test('a document that changed cannot be signed', async () => {
  const [before] = await s.ana.list('signatures');
  await s.city.write({
    files: [{id: 'contract', name: 'c.pdf', bytes: pdfBytes('other')}],
  });
  await expect(decide({})).rejects.toMatchObject({code: 'document_changed'});
  expect((await s.ana.list('signatures'))[0].version).toBeGreaterThan(
    before.version,
  );
});

test('a document that was signed cannot be replaced', async () => {
  await decide({});
  await s.city.write({
    files: [{id: 'contract', name: 'c.pdf', bytes: pdfBytes('other')}],
  });
  expect((await file(s.ana, 'contract')).bytes).toEqual(pdfBytes('contract'));
});

test('expiry is judged at the time of the act', async () => {
  s.platform.clock.set('2027-02-05T12:00:00Z');
  await expect(decide({at: '2027-01-30T12:00:01Z'})).rejects.toMatchObject({
    code: 'request_expired',
  });
  expect(
    await decide({decision: 'decline', reason: 'Valor errado'}),
  ).toMatchObject({state: 'declined', declineReason: 'Valor errado'});
});

test("the owner's earliest receipt counts, and survives an import", async () => {
  const receipt = {kind: 'read_receipt', messageId: 'm'};
  await notify({...receipt, ...s.bruno.params, at: '2027-01-11T00:00:00Z'});
  await notify({...receipt, at: '2027-01-20T16:00:00Z'});
  await notify(receipt);
  await notify({...receipt, at: '2027-01-20T17:00:00Z'});
  await s.city.write(PAPERS, '2027-02-01');
  expect(await s.ana.list('messages')).toMatchObject([
    {readAt: '2027-01-20T15:00:00.000Z'},
  ]);
});

test('a deletion request is listed once, even for someone unknown', async () => {
  const request = {id: randomUUID(), kind: 'deletion_request', protocol: 'P-1'};
  await notify(request);
  await notify(request);
  await notify({kind: 'unlink'});
  await notify({
    ...request,
    id: randomUUID(),
    personId: 'gone',
    at: '2027-01-21T15:00:00Z',
  });
  expect(await listed('deletions')).toEqual([
    ['2027-01-20 10:00:00', '529.982.247-25', 'Ana Fictícia', 'P-1'],
    ['2027-01-21 10:00:00', null, null, 'P-1'],
  ]);
});
