import {randomUUID} from 'node:crypto';
import {withdrawSlip} from '@guiche/core/connector/routes';
import {sumCents} from '@guiche/core/money/cents';
import {checkSlip} from '@guiche/core/payments/check-slip';
import {withSaving} from '@guiche/core/payments/saving';
import {addsUp} from '@guiche/core/records/taxes';
import {onPostgres} from '@guiche/kit/testing/database';
import fc from 'fast-check';
import {expect, onTestFinished, test} from 'vitest';
import {updateCity} from '../cities/store';
import {
  connectorClient,
  personAt,
  startTestPlatform,
} from '../testing/platform';
import {aDebt, ANA, BRUNO} from '../testing/records';
import {platformSuite} from '../testing/suite';

const s = platformSuite();
const trust = {
  pixKeys: ['tributos@example.com'],
  pixHosts: [],
  issuerCodes: ['0000'],
  banks: ['000'],
};
const offer = {
  id: 'year',
  relationshipId: 'house',
  description: 'Cota única',
  debtIds: ['a', 'b', 'c'],
  amountCents: 9001,
  validUntil: '2027-02-01',
};
const configure = changes =>
  updateCity(s.platform.context, s.city.ibgeCode, changes);

test('a slip charges the sum, by the earliest date, in codes the server accepts', async () => {
  const slip = await s.ana.issue(['b', 'a', 'a']);
  expect(slip).toMatchObject({
    debtIds: ['a', 'b'],
    amountCents: 5000,
    dueDate: '2027-02-10',
    state: 'issued',
  });
  expect(slip.barcodeLine).toMatch(/^816\d{45}$/);
  expect(checkSlip(slip, trust)).toBeNull();
});

test('only the demo setting gives a 47-digit line', async () => {
  await configure({settings: {demoBankCode: '000'}});
  const slip = await s.ana.issue(['a']);
  expect(slip.barcodeLine).toHaveLength(47);
  expect(checkSlip(slip, trust)).toBeNull();
});

test('the same selection, or the same request, gives the same slip', async () => {
  const requestId = randomUUID();
  const slip = await s.ana.issue(['a', 'b'], {requestId, replace: true});
  expect((await s.ana.issue(['b', 'a'], {replace: true})).id).toBe(slip.id);
  const next = await s.ana.issue(['a'], {replace: true});
  const repeated = await s.ana.issue(['a', 'b'], {requestId, replace: true});
  expect(repeated).toMatchObject({
    id: slip.id,
    state: 'expired',
    retiredBy: 'replaced',
  });
  expect(repeated.version).toBeGreaterThan(slip.version);
  expect(await s.ana.list('slips')).toContainEqual(next);
});

test("a co-owner's slip is disclosed only as existing", async () => {
  const own = await s.ana.issue(['a']);
  const other = await s.bruno.issue(['b']);
  await expect(s.ana.issue(['a', 'b'])).rejects.toMatchObject({
    code: 'slip_overlap',
    extras: {slipIds: [own.id], heldByOther: true},
  });
  await expect(s.ana.issue(['b'])).rejects.toMatchObject({
    extras: {slipIds: [], heldByOther: true},
  });
  const params = {...s.ana.params, id: other.id};
  await expect(s.city.call(withdrawSlip, {params})).rejects.toMatchObject({
    code: 'not_found',
  });
  expect(await s.ana.list('slips')).toEqual([own]);
  await s.ana.issue(['b'], {replace: true});
  expect(await s.bruno.list('slips')).toMatchObject([{retiredBy: 'replaced'}]);
});

test.each([
  ['not_found', {relationshipId: 'flat'}],
  ['not_found', {withdrawn: true}],
  ['debt_not_payable', {status: 'paid'}],
  ['debt_not_payable', {status: 'canceled'}],
  ['debt_not_payable', {amountCents: 0}],
  ['amount_outdated', {dueDate: '2027-01-19'}],
  ['amount_too_large', {amountCents: 99_999_999_999}],
])(
  'refuses with %s a debt that has %o, and replaces nothing',
  async (code, fields) => {
    await s.city.write({debts: [aDebt('x', fields)]});
    const slip = await s.ana.issue(['a']);
    await expect(
      s.ana.issue(['a', 'x'], {replace: true}),
    ).rejects.toMatchObject({code});
    expect(await s.ana.list('slips')).toEqual([slip]);
  },
);

test('a city that is withdrawn, or offers no slips, issues none', async () => {
  await configure({available: false});
  await expect(s.ana.issue(['a'])).rejects.toMatchObject({
    code: 'municipality_unavailable',
  });
  await configure({available: true, settings: {services: ['debts']}});
  await expect(s.ana.issue(['a'])).rejects.toMatchObject({
    code: 'service_not_offered',
  });
});

test("a slip lasts to the end of its day in the city's zone, and is reissued at the new amount", async () => {
  const slip = await s.ana.issue(['a', 'b']);
  s.platform.clock.set('2027-02-11T04:30:00Z');
  expect(await s.ana.list('slips')).toEqual([slip]);
  s.platform.clock.set('2027-02-11T05:00:00Z');
  const [lapsed] = await s.ana.list('slips');
  expect(lapsed).toMatchObject({state: 'expired', retiredBy: null});
  expect(lapsed.version).toBeGreaterThan(slip.version);
  expect((await s.bruno.issue(['b'])).state).toBe('issued');
  await s.city.write({
    debts: [
      aDebt('a', {
        amountCents: 2100,
        interestCents: 101,
        amountValidUntil: '2027-02-28',
      }),
    ],
  });
  expect(await s.ana.issue(['a'])).toMatchObject({
    amountCents: 2100,
    dueDate: '2027-02-28',
  });
  expect(await s.ana.list('slips')).toContainEqual(
    expect.objectContaining({id: slip.id, retiredBy: null}),
  );
});

test.each([
  ['debt_paid', {status: 'paid'}],
  ['debt_canceled', {status: 'canceled'}],
  ['debt_changed', {amountCents: 2000}],
  ['debt_changed', {interestCents: 1}],
  ['debt_changed', {amountValidUntil: '2027-02-09'}],
  ['debt_changed', {withdrawn: true}],
  [null, {description: 'Only the words changed'}],
])('retiredBy is %s when a debt gets %o', async (retiredBy, fields) => {
  await s.ana.issue(['a', 'b']);
  await s.city.write({debts: [aDebt('a', fields)]});
  const state = retiredBy ? 'expired' : 'issued';
  expect(await s.ana.list('slips')).toMatchObject([{state, retiredBy}]);
});

test("an offer's slip charges its price and occupies every instalment", async () => {
  await s.city.write({offers: [offer]});
  expect(await s.ana.list('offers')).toMatchObject([
    {amountCents: 9001, savingCents: 999},
  ]);
  await expect(
    s.ana.issue(['a', 'b'], {offerId: 'year'}),
  ).rejects.toMatchObject({code: 'offer_expired'});
  const slip = await s.ana.issue(offer.debtIds, {offerId: 'year'});
  expect(slip).toMatchObject({amountCents: 9001, dueDate: '2027-02-01'});
  expect(checkSlip(slip, trust)).toBeNull();
  await expect(s.bruno.issue(['c'])).rejects.toMatchObject({
    code: 'slip_overlap',
  });
  await expect(s.ana.issue(offer.debtIds)).rejects.toMatchObject({
    code: 'slip_overlap',
  });
  await s.city.write({offers: [{...offer, amountCents: 9500}]});
  expect(await s.ana.list('slips')).toMatchObject([
    {retiredBy: 'debt_changed'},
  ]);
  s.platform.clock.set('2027-02-12T15:00:00Z');
  expect(await s.ana.list('offers')).toEqual([]);
  await expect(
    s.ana.issue(offer.debtIds, {offerId: 'year'}),
  ).rejects.toMatchObject({code: 'offer_expired'});
});

test('sharing a saving loses no cent and leaves no item negative', () => {
  const amounts = fc.array(fc.integer({min: 1, max: 2_000_000_000}), {
    minLength: 1,
    maxLength: 40,
  });
  fc.assert(
    fc.property(amounts, fc.nat(), (cents, draw) => {
      const items = cents.map(amountCents => ({
        amountCents,
        principalCents: amountCents,
        interestCents: 0,
        fineCents: 0,
        discountCents: 0,
      }));
      const saving = draw % sumCents(items);
      const shared = withSaving(items, saving);
      expect(sumCents(shared)).toBe(sumCents(items) - saving);
      expect(shared.every(item => addsUp(item) && item.amountCents >= 0)).toBe(
        true,
      );
    }),
    {seed: 3},
  );
});

test.runIf(onPostgres).each([false, true])(
  '50 simultaneous overlapping requests on two nodes leave one live slip per debt (replace: %s)',
  async replace => {
    const node = await startTestPlatform(s.platform.target);
    onTestFinished(() => node.close());
    const elsewhere = connectorClient(node.origin, s.city.key);
    const callers = [
      s.ana,
      s.bruno,
      await personAt(elsewhere, ANA),
      await personAt(elsewhere, BRUNO),
    ];
    const selections = [['a'], ['a', 'b'], ['b', 'c'], ['c'], ['a', 'b', 'c']];
    const results = await Promise.allSettled(
      Array.from({length: 50}, (_, n) =>
        callers[n % 4].issue(selections[n % 5], {replace}),
      ),
    );
    const refusals = results.flatMap(result => result.reason?.code ?? []);
    expect([...new Set(refusals)]).toEqual(replace ? [] : ['slip_overlap']);
    const slips = [
      ...(await s.ana.list('slips')),
      ...(await s.bruno.list('slips')),
    ];
    const answered = results.flatMap(result => result.value?.id ?? []);
    expect(new Set(answered)).toEqual(new Set(slips.map(slip => slip.id)));
    const held = slips.flatMap(slip =>
      slip.state === 'issued' ? slip.debtIds : [],
    );
    expect(held.length).toBeGreaterThan(0);
    expect(new Set(held).size).toBe(held.length);
  },
);
