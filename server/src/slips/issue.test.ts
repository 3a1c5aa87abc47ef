import {deleteLink} from '@guiche/core/api/municipalities';
import * as routes from '@guiche/core/api/slips';
import {composePix} from '@guiche/core/payments/compose-pix';
import {expect, onTestFinished, test, vi} from 'vitest';
import {saveMunicipality} from '../municipalities/manage';
import {newPhone} from '../sync/testing/phone';
import {ACRE, CAMPINAS, trust} from '../sync/testing/rig';
import {useRig} from '../sync/testing/use-rig';
import {newPayer} from './testing/payer';

const rig = await useRig();
const TWO = {a: {}, b: {amountCents: 1}};
const ISSUING = /^POST .*\/slips$/;
const LISTING = /^GET .*\/slips\?/;

const refusalOf = call =>
  call.then(
    () => 'accepted',
    error => error.code,
  );
const diverted = slip => ({
  ...slip,
  pixCode: composePix({...slip, key: 'x@example.org', name: 'X', city: 'Y'}),
});

async function statesAtPlatform({cpf}) {
  const rows = await rig.platform.context.database.query(
    `select state from slips where document = '${cpf}'`,
  );
  return rows.map(({state}) => state);
}

test("many taps give one slip for the sum, with the operator's payee", async () => {
  const payer = await newPayer(rig, TWO);
  const taps = Array.from({length: 8}, () => payer.issue(['a', 'b']));
  const slips = await Promise.all(taps);
  expect(new Set(slips.map(({id}) => id)).size).toBe(1);
  expect(slips[0]).toMatchObject({
    amountCents: 2000,
    payee: rig.acre.trust.payee,
  });
});

test('a slip opened after payment is paid, and so are its debts', async () => {
  const payer = await newPayer(rig, TWO);
  const slip = await payer.issue(['a']);
  rig.relay.answer(/^GET .*\/changes/, 503, {});
  await payer.pay(slip);
  expect(await payer.open(slip)).toMatchObject({
    state: 'paid',
    checkedAt: expect.any(String),
  });
  expect(await payer.list('debts', {status: 'paid'})).toHaveLength(1);
  expect(await refusalOf(payer.issue(['a', 'b']))).toBe('debt_not_payable');
});

test("another citizen's ids are not found", async () => {
  const [owner, other] = [await newPayer(rig, TWO), await newPayer(rig, TWO)];
  const {id, debtIds} = await owner.issue(['a']);
  const mixed = [...debtIds, ...(await other.idsOf(['b']))];
  for (const [route, input] of [
    [routes.issueSlip, {body: {debtIds: mixed}}],
    [routes.issueSlip, {body: {debtIds: ['no id']}}],
    [routes.getSlip, {params: {id}}],
    [routes.getSlipPdf, {params: {id}}],
    [routes.getSlipReceipt, {params: {id}}],
    [routes.getDebtReceipt, {params: {id: debtIds[0]}}],
  ]) {
    expect(await refusalOf(other.call(route, input))).toBe('not_found');
  }
});

test('two cities do not share a slip', async () => {
  const phone = await newPhone(rig, {cities: [ACRE, CAMPINAS]});
  for (const city of [ACRE, CAMPINAS]) {
    await rig.write({debts: [phone.debt('a')]}, city);
    await phone.link(city);
  }
  const debtIds = (await phone.list('debts')).map(({id}) => id);
  const issuing = phone.call(routes.issueSlip, {body: {debtIds}});
  expect(await refusalOf(issuing)).toBe('mixed_municipalities');
});

test('an overlap names the slip in the way, and replacing retires it', async () => {
  const payer = await newPayer(rig, TWO);
  const first = await payer.issue(['a']);
  await expect(payer.issue(['a', 'b'])).rejects.toMatchObject({
    code: 'slip_overlap',
    extras: {slipIds: [first.id], heldByOther: false},
  });
  await payer.issue(['a', 'b'], {replace: true});
  const listed = await payer.list('slips');
  expect(listed.find(({id}) => id === first.id).retiredBy).toBe('replaced');
});

test('an answer lost in mid-issue leaves one slip', async () => {
  const payer = await newPayer(rig, TWO);
  rig.relay.loseAnswers(ISSUING);
  expect(await refusalOf(payer.issue(['a']))).toBe('platform_unreachable');
  rig.relay.behave();
  await payer.issue(['a']);
  expect(await statesAtPlatform(payer)).toEqual(['issued']);
});

test.for([
  ['pix_key_untrusted', diverted],
  ['parts_do_not_add_up', slip => ({...slip, amountCents: 1998})],
  ['not_the_selection', slip => ({...slip, debtIds: ['another']})],
])(
  'a slip with %s is refused, withdrawn and logged',
  async ([fault, spoil]) => {
    const payer = await newPayer(rig, TWO);
    const logged = vi.spyOn(rig.server.context.log, 'error');
    onTestFinished(() => logged.mockRestore());
    rig.relay.tamper(ISSUING, spoil);
    expect(await refusalOf(payer.issue(['a']))).toBe('slip_rejected');
    expect(await statesAtPlatform(payer)).toEqual(['expired']);
    expect(logged).toHaveBeenCalledWith(
      {municipalityId: ACRE, platformSlipId: expect.any(String), fault},
      'slip rejected',
    );
  },
);

test('a refresh cannot bring in a diverted code, nor erase a payment', async () => {
  const payer = await newPayer(rig, TWO);
  const [live, paid] = [await payer.issue(['a']), await payer.issue(['b'])];
  await payer.pay(paid);
  await rig.settled();
  rig.relay.tamper(LISTING, page => ({
    ...page,
    items: page.items.map(diverted),
  }));
  expect(await refusalOf(payer.open(live))).toBe('not_found');
  expect((await payer.open(paid)).state).toBe('paid');
  await rig.settled();
  expect(JSON.stringify(await payer.list('slips'))).not.toContain(
    'example.org',
  );
});

test('a slip opens unchecked while its city is down', async () => {
  const payer = await newPayer(rig, TWO);
  const slip = await payer.issue(['a']);
  rig.relay.answer(LISTING, 503, {});
  expect(await payer.open(slip)).toEqual({...slip, checkedAt: null});
});

test('a key no longer trusted is not offered, though its city is down', async () => {
  const {context} = rig.server;
  const payer = await newPayer(rig, TWO);
  const [live, paid] = [await payer.issue(['a']), await payer.issue(['b'])];
  await payer.pay(paid);
  await rig.settled();
  rig.relay.answer(LISTING, 503, {});
  const trustOnly = (...pixKeys) =>
    saveMunicipality(context, {...rig.acre, trust: {...trust, pixKeys}});
  onTestFinished(() => saveMunicipality(context, rig.acre));
  const version = async () => (await payer.links())[0].versions.slips;
  const before = await version();

  await trustOnly(...trust.pixKeys, 'new@example.com');
  expect(await payer.list('slips')).toHaveLength(2);
  await trustOnly('new@example.com');
  expect(await payer.list('slips')).toMatchObject([{id: paid.id}]);
  expect(await refusalOf(payer.open(live))).toBe('not_found');
  expect(await version()).toBeGreaterThan(before);
});

test('a slip lasts until its due day ends in its own city', async () => {
  const payer = await newPayer(rig, {a: {dueDate: '2027-01-21'}});
  const slip = await payer.issue(['a']);
  rig.clock.set('2027-01-22T04:30:00Z');
  expect((await payer.open(slip)).state).toBe('issued');
  rig.clock.set('2027-01-22T05:00:00Z');
  expect((await payer.open(slip)).state).toBe('expired');
});

test('slips come back after relinking', async () => {
  const payer = await newPayer(rig, TWO);
  const {pixCode} = await payer.issue(['a']);
  const [{id}] = await payer.links();
  await payer.call(deleteLink, {params: {id}});
  await payer.link();
  await expect
    .poll(() => payer.list('slips'))
    .toMatchObject([{pixCode, state: 'issued'}]);
});
