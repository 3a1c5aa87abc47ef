import {CONNECTOR_PREFIX} from '@guiche/core/connector/routes';
import {updateCity} from '@guiche/platform/cities/store';
import {PAPERS} from '@guiche/platform/testing/papers';
import {ANA} from '@guiche/platform/testing/records';
import {platformSuite} from '@guiche/platform/testing/suite';
import Fastify from 'fastify';
import {beforeEach, expect, onTestFinished, test} from 'vitest';
import {checkConnector} from './check';

const s = platformSuite();

beforeEach(async () => {
  await s.city.write({
    ...PAPERS,
    offers: [
      {
        id: 'o',
        relationshipId: 'house',
        description: 'Cota única',
        debtIds: ['a', 'b'],
        amountCents: 4500,
        validUntil: '2027-02-01',
      },
    ],
  });
  await updateCity(s.platform.context, s.city.ibgeCode, {
    settings: {registerComplete: true},
  });
  await s.ana.issue(['c']);
});

const run = (origin, settings) =>
  checkConnector({
    url: origin + CONNECTOR_PREFIX,
    key: s.city.key,
    cpf: ANA,
    now: s.platform.clock(),
    ...settings,
  });
const notPassed = findings =>
  findings.filter(({outcome}) => outcome !== 'pass');

/** The reference platform behind a relay that damages requests or answers. */
async function broken({before = () => {}, after = () => {}}) {
  const app = Fastify();
  onTestFinished(() => app.close());
  app.all('/*', async ({method, url, headers, body}, reply) => {
    const sent = {url, authorization: headers.authorization, body};
    before(sent);
    const answer = await fetch(s.platform.origin + sent.url, {
      method,
      headers: {
        authorization: sent.authorization,
        'content-type': 'application/json',
      },
      body: JSON.stringify(sent.body),
    });
    reply.code(answer.status);
    if (answer.headers.get('content-type') === 'application/pdf')
      return answer.text();
    const json = await answer.json();
    for (const record of json.items ?? [json]) after(record, url);
    return json;
  });
  return app.listen({host: '127.0.0.1', port: 0});
}

test('the reference platform passes, and is only read unless told otherwise', async () => {
  const before = await s.ana.list('slips');
  expect(notPassed(await run(s.platform.origin))).toMatchObject([
    {outcome: 'skip', detail: 'give --write'},
  ]);
  expect(await s.ana.list('slips')).toEqual(before);
  expect(notPassed(await run(s.platform.origin, {write: true}))).toEqual([]);
  const live = (await s.ana.list('slips')).filter(
    slip => slip.state === 'issued',
  );
  expect(live).toEqual(before);
});

test('a wrong key is reported as such', async () => {
  expect(await run(s.platform.origin, {key: 'wrong'})).toMatchObject([
    {outcome: 'fail', detail: 'unauthenticated'},
  ]);
});

test.each([
  [
    'takes any key',
    /expected unauthenticated/,
    {before: sent => (sent.authorization = `Bearer ${s.city.key}`)},
  ],
  [
    'ignores cursors',
    /comes twice/,
    {before: sent => (sent.url = sent.url.replace('cursor=', 'x='))},
  ],
  [
    'ignores ?id=',
    /empty page/,
    {before: sent => (sent.url = sent.url.replace('?id=', '?x='))},
  ],
  [
    'always replaces',
    /expected slip_overlap/,
    {before: sent => sent.body?.debtIds && (sent.body.replace = true)},
  ],
  [
    'forgets request ids',
    /repeated request/,
    {
      before: sent =>
        sent.body?.debtIds && (sent.body.requestId = crypto.randomUUID()),
    },
  ],
  [
    'names people by CPF',
    /holds the CPF/,
    {after: record => 'email' in record && (record.personId = ANA)},
  ],
  [
    'counts in reais',
    /amountCents/,
    {after: record => record.taxType && (record.amountCents /= 100)},
  ],
  [
    'loses a cent',
    /do not add up/,
    {after: record => record.taxType && (record.fineCents = 1)},
  ],
  [
    'damages Pix codes',
    /refuse a slip: pix_/,
    {after: record => record.pixCode && (record.pixCode += ' ')},
  ],
  [
    'hashes another file',
    /hash/,
    {
      after: record =>
        record.documentSha256 && (record.documentSha256 = '0'.repeat(64)),
    },
  ],
  [
    'leaves slips off its feed',
    /feed does not mention/,
    {after: record => record.topic && (record.topic = 'city')},
  ],
])('a platform that %s fails', async (_, fault, damage) => {
  const findings = await run(await broken(damage), {write: true});
  expect(findings).toContainEqual(
    expect.objectContaining({
      outcome: 'fail',
      detail: expect.stringMatching(fault),
    }),
  );
});
