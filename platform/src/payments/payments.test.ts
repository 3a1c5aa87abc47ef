import {barcodeOfLine} from '@guiche/core/payments/barcode';
import {expect, test} from 'vitest';
import {pixFor, txidOf} from '../testing/bank';
import {TEST_START} from '../testing/platform';
import {aDebt} from '../testing/records';
import {platformSuite} from '../testing/suite';
import {applyStrandedPayments} from '../upkeep';
import {payCode} from './by-code';
import {reportPayments} from './record';
import {listReviews, resolveReview} from './review';
import {payments} from './tables';

const s = platformSuite();
const report = (...reports) =>
  reportPayments(s.platform.context, s.city.ibgeCode, reports);
const reviews = () => listReviews(s.platform.context.db, s.city.ibgeCode);
const resolve = (id, decision) =>
  resolveReview(s.platform.context, s.city.ibgeCode, id, {
    decision,
    note: 'conferido',
  });
const statuses = async () =>
  (await s.bruno.list('debts')).map(debt => debt.status);
const now = async slip =>
  (await s.ana.list('slips')).find(({id}) => id === slip.id);
const row = (id, debtId, amountCents) => ({
  id,
  source: 'spreadsheet',
  debtId,
  amountCents,
  paidAt: new Date(TEST_START),
});

function webhook(
  pix,
  {path = '/webhooks/bank/pix', key = s.city.webhookKey} = {},
) {
  return fetch(s.platform.origin + path, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${key}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify({pix}),
  });
}

const entryFor = (slip, valor) => ({
  endToEndId: 'E'.repeat(32),
  txid: txidOf(slip),
  valor,
  horario: TEST_START,
  infoPagador: 'x',
});

test.each(['/webhooks/bank', '/webhooks/bank/pix'])(
  '%s settles 19.99 to the cent, once',
  async path => {
    const slip = await s.ana.issue(['a']);
    for (let sent = 0; sent < 2; sent++) {
      expect((await webhook([entryFor(slip, '19.99')], {path})).status).toBe(
        200,
      );
    }
    expect(await now(slip)).toMatchObject({
      state: 'paid',
      review: null,
      paidAt: '2027-01-20T15:00:00.000Z',
    });
    expect(await statuses()).toEqual(['paid', 'pending', 'pending']);
  },
);

test("the webhook takes only this city's webhook key", async () => {
  const entry = entryFor(await s.ana.issue(['a']), '19.99');
  for (const key of ['', 'wrong', s.city.key]) {
    expect((await webhook([entry], {key})).status).toBe(401);
  }
  await webhook([entry], {key: (await s.platform.addCity()).webhookKey});
  expect(await statuses()).not.toContain('paid');
});

test('a damaged entry is named, and the sound one beside it is kept', async () => {
  const entry = entryFor(await s.ana.issue(['a']), '19.99');
  const answer = await webhook([{...entry, valor: '19,99'}, entry]);
  expect(Object.keys((await answer.json()).fields)).toEqual(['pix.0.valor']);
  expect(await statuses()).toContain('paid');
});

test('a refund goes to review, and rejecting it reopens the debts at their full amount', async () => {
  const debtIds = ['a', 'b'];
  await s.city.write({
    offers: [
      {
        id: 'o',
        relationshipId: 'house',
        description: 'Cota',
        debtIds,
        amountCents: 4500,
        validUntil: '2027-02-01',
      },
    ],
  });
  const slip = await s.ana.issue(debtIds, {offerId: 'o'});
  const entry = entryFor(slip, '45.00');
  const amounts = async () =>
    (await s.ana.list('debts')).map(debt => debt.amountCents);
  await webhook([entry]);
  expect(await amounts()).toEqual([1800, 2700, 5000]);
  expect(await s.ana.list('offers')).toEqual([]);
  await webhook([
    {...entry, devolucoes: {valor: '45.00', status: 'DEVOLVIDO'}},
  ]);
  await webhook([entry]);
  expect(await reviews()).toMatchObject([{refundedCents: 4500}]);
  await resolve(entry.endToEndId, 'rejected');
  expect(await amounts()).toEqual([1999, 3001, 5000]);
  expect(await statuses()).not.toContain('paid');
  expect((await now(slip)).state).toBe('expired');
});

test('a replaced slip paid in time settles, and retires its successor', async () => {
  const old = await s.ana.issue(['a']);
  const next = await s.ana.issue(['a', 'b'], {replace: true});
  expect(await report(pixFor(old))).toEqual(['settled']);
  expect(await now(old)).toMatchObject({state: 'paid', retiredBy: null});
  expect(await now(next)).toMatchObject({
    state: 'expired',
    retiredBy: 'debt_paid',
  });
  expect(await report(pixFor(next))).toEqual(['review']);
  expect(await statuses()).toEqual(['paid', 'pending', 'pending']);
});

test("a barcode paid on the city's last evening settles when reported days later", async () => {
  const slip = await s.ana.issue(['a']);
  s.platform.clock.set('2027-02-15T15:00:00Z');
  const late = {
    source: 'bank_file',
    txid: null,
    barcode: barcodeOfLine(slip.barcodeLine),
    paidAt: new Date('2027-02-11T04:59:00Z'),
  };
  expect(await report(pixFor(slip, late))).toEqual(['settled']);
});

test.each([
  ['late', {paidAt: new Date('2027-03-11T05:00:00Z')}],
  ['short', {amountCents: 3000}],
  ['excess', {amountCents: 3002}],
])(
  'a payment that is %s blocks new slips until the city resolves it',
  async (reason, fields) => {
    const slip = await s.ana.issue(['b']);
    const payment = pixFor(slip, fields);
    expect(await report(payment, payment)).toEqual(['review', 'repeat']);
    expect(await now(slip)).toMatchObject({
      retiredBy: 'review',
      review: {reason, amountCents: payment.amountCents},
    });
    await expect(s.bruno.issue(['b'])).rejects.toMatchObject({
      code: 'payment_under_review',
    });
    await resolve(payment.id, 'rejected');
    expect((await now(slip)).review).toBeNull();
    expect((await s.bruno.issue(['b'])).state).toBe('issued');
    await expect(resolve(payment.id, 'accepted')).rejects.toThrow('No payment');
  },
);

test('accepting a short payment settles its debts', async () => {
  const slip = await s.ana.issue(['a']);
  const payment = pixFor(slip, {amountCents: 1998});
  await report(payment);
  await resolve(payment.id, 'accepted');
  expect(await now(slip)).toMatchObject({state: 'paid', review: null});
  expect((await s.ana.list('debts'))[0]).toMatchObject({
    status: 'paid',
    underReview: false,
  });
});

test('a second payment is shown, and rejecting it leaves the first standing', async () => {
  const slip = await s.ana.issue(['a']);
  expect(await payCode(s.platform.context, slip.pixCode)).toBe('settled');
  expect(await payCode(s.platform.context, slip.barcodeLine)).toBe('review');
  expect(await now(slip)).toMatchObject({
    state: 'paid',
    review: {reason: 'duplicate'},
  });
  await resolve((await reviews())[0].id, 'rejected');
  expect(await now(slip)).toMatchObject({state: 'paid', review: null});
  expect(await statuses()).toContain('paid');
});

test.each(['paid', 'canceled'])(
  'paying the slip of a debt that the city marked %s is reviewed',
  async status => {
    const slip = await s.ana.issue(['a']);
    await s.city.write({debts: [aDebt('a', {status})]});
    expect(await report(pixFor(slip))).toEqual(['review']);
  },
);

test("a payment by debt id pays that debt's slip, and no file undoes it", async () => {
  const slip = await s.ana.issue(['a']);
  expect(await report(row('1', 'a', 1999), row('2', 'b', 3001))).toEqual([
    'settled',
    'settled',
  ]);
  expect((await now(slip)).state).toBe('paid');
  await s.city.write({debts: [aDebt('a', {amountCents: 2500})]}, '2027-06-01');
  expect((await s.ana.list('debts'))[0]).toMatchObject({
    status: 'paid',
    amountCents: 1999,
  });
});

test('accepting a late payment by debt id pays the slip that it was matched to', async () => {
  const slip = await s.ana.issue(['a']);
  const late = {
    ...row('1', 'a', 1999),
    paidAt: new Date('2027-02-12T15:00:00Z'),
  };
  expect(await report(late)).toEqual(['review']);
  await resolve('1', 'accepted');
  expect((await now(slip)).state).toBe('paid');
});

test('a payment that comes before its debt waits for it', async () => {
  expect(await report(row('1', 'd', 1999))).toEqual(['unmatched']);
  expect(await reviews()).toHaveLength(1);
  await s.city.write({debts: [aDebt('d')]});
  expect((await statuses()).at(-1)).toBe('paid');
  expect(await reviews()).toEqual([]);
});

test("a spreadsheet's rows of a payment that the bank reported are not more money", async () => {
  await report(pixFor(await s.ana.issue(['a', 'b'])));
  expect(await report(row('1', 'a', 1999), row('2', 'b', 3001))).toEqual([
    'repeat',
    'repeat',
  ]);
  expect(await report(row('3', 'a', 1999))).toEqual(['review']);
  const slip = await s.ana.issue(['c']);
  expect(await report(row('4', 'c', 5000))).toEqual(['settled']);
  expect(await report(pixFor(slip))).toEqual(['repeat']);
  expect(await report(pixFor(slip))).toEqual(['review']);
});

test("the bank's late report of a slip whose debts a spreadsheet settled is left to the city", async () => {
  const slip = await s.ana.issue(['a', 'b']);
  await report(row('1', 'a', 1999), row('2', 'b', 3001));
  expect(await report(pixFor(slip))).toEqual(['review']);
  expect(await statuses()).toEqual(['paid', 'paid', 'pending']);
});

test('simultaneous and repeated reports of two payments settle one and review the other', async () => {
  const slip = await s.ana.issue(['a']);
  const two = [pixFor(slip), pixFor(slip)];
  const outcomes = await Promise.all(
    Array.from({length: 20}, (_, n) => report(two[n % 2])),
  );
  expect(
    outcomes
      .flat()
      .filter(outcome => outcome !== 'repeat')
      .sort(),
  ).toEqual(['review', 'settled']);
  expect(await reviews()).toMatchObject([{reason: 'duplicate'}]);
});

test('a report that a crash left stored is applied', async () => {
  const {context} = s.platform;
  const slip = await s.ana.issue(['a']);
  await context.db.insert(payments).values({
    ...pixFor(slip),
    ibgeCode: s.city.ibgeCode,
    receivedAt: context.clock(),
    state: 'received',
  });
  await applyStrandedPayments(context);
  expect((await now(slip)).state).toBe('paid');
});
