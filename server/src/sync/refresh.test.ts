import {generateCnpj} from '@brazilian-utils/brazilian-utils/generate-cnpj';
import {deleteLink} from '@guiche/core/api/municipalities';
import {issueSlip} from '@guiche/core/api/slips';
import {payCode} from '@guiche/platform/payments/by-code';
import {expect, test} from 'vitest';
import {heldLink} from '../links/held';
import {pullRecords} from './pull';
import {queueForCity} from './queue';
import {newPhone} from './testing/phone';
import {ACRE, CAMPINAS} from './testing/rig';
import {useRig} from './testing/use-rig';

const rig = await useRig();
const {context} = rig.server;
const WHOLE_DEBTS = /debts\?limit/;

async function linked(cities = [ACRE]) {
  const phone = await newPhone(rig, {cities});
  for (const city of cities)
    await rig.write({debts: [phone.debt('first')]}, city);
  await rig.settled();
  const [{id}] = await Promise.all(cities.map(city => phone.link(city)));
  await rig.settled();
  const held = await heldLink(context, id);
  return {
    ...phone,
    linkId: id,
    refresh: () => pullRecords(context, held, 'debts', null),
    names: async () =>
      (await phone.list('debts')).map(d => d.description).sort(),
  };
}

/** Starts a refresh whose answer, read now, arrives only when asked for. */
async function slowRefresh(phone) {
  const held = rig.relay.hold(WHOLE_DEBTS);
  const refresh = phone.refresh().catch(error => error);
  await held.reached;
  return () => (held.release(), refresh);
}

test('a change keeps the id and raises the version; no change raises none', async () => {
  const phone = await linked();
  const [[debt], [link]] = [await phone.list('debts'), await phone.links()];
  await phone.refresh();
  expect((await phone.links())[0].versions).toEqual(link.versions);
  await rig.write({debts: [phone.debt('first', {amountCents: 2001})]});
  await expect
    .poll(() => phone.list('debts'))
    .toMatchObject([{id: debt.id, amountCents: 2001}]);
  expect((await phone.links())[0].versions.debts).toBeGreaterThan(
    link.versions.debts,
  );
});

test('an older answer neither overwrites nor removes what is newer', async () => {
  const phone = await linked();
  const finish = await slowRefresh(phone);
  await rig.write({
    debts: [phone.debt('first', {amountCents: 5}), phone.debt('second')],
  });
  await expect.poll(phone.names).toEqual(['first', 'second']);
  await finish();
  const amounts = (await phone.list('debts')).map(debt => debt.amountCents);
  expect(amounts.sort()).toEqual([1999, 5]);
});

test('an older answer does not hide for good a debt that has come back', async () => {
  const phone = await linked();
  // The feed is late, so the debt is still stored when it returns.
  const feed = rig.relay.hold(/changes/, Infinity);
  await rig.write({debts: [phone.debt('first', {withdrawn: true})]});
  const finish = await slowRefresh(phone);
  await rig.write({debts: [phone.debt('first', {amountCents: 5})]});
  feed.release();
  await rig.settled();
  expect(await phone.list('debts')).toMatchObject([{amountCents: 5}]);
  await finish();
  await rig.settled();
  expect(await phone.list('debts')).toMatchObject([{amountCents: 5}]);
});

test.each([
  ['a later page fails', page => ({...page, items: [], nextCursor: 'broken'})],
  ['the pages never end', page => ({...page, items: [], nextCursor: 'again'})],
  [
    'parts do not add up',
    page => ({...page, items: page.items.map(d => ({...d, fineCents: 1}))}),
  ],
  [
    'an amount is no integer',
    page => ({
      ...page,
      items: page.items.map(d => ({...d, amountCents: 19.99})),
    }),
  ],
])('when %s, nothing changes', async (_, change) => {
  const phone = await linked();
  const before = await phone.list('debts');
  rig.relay.tamper(WHOLE_DEBTS, change);
  rig.relay.answer(/cursor=broken/, 500, {});
  rig.relay.answer(/cursor=again/, 200, {items: [], nextCursor: 'again'});
  await expect(phone.refresh()).rejects.toMatchObject({
    code: expect.stringMatching(/^platform_/),
  });
  expect(await phone.list('debts')).toEqual(before);
});

test('a debt that fails its check marks the totals as old until it is mended', async () => {
  const phone = await linked();
  const reachable = async () => (await phone.links())[0].reachable;
  rig.relay.tamper(/debts/, page => ({
    ...page,
    items: page.items.map(d => ({...d, amountCents: 1})),
  }));
  await rig.write({debts: [phone.debt('second')]});
  await expect.poll(reachable).toBe(false);
  expect(await phone.names()).toEqual(['first']);
  rig.relay.behave();
  await expect.poll(reachable).toBe(true);
  expect(await phone.names()).toEqual(['first', 'second']);
});

test.each([
  ['an unlink', phone => phone.call(deleteLink, {params: {id: phone.linkId}})],
  [
    'an erasure',
    phone =>
      context.database.query('delete from users where cpf = $1', [phone.cpf]),
  ],
])('a refresh in flight brings nothing back after %s', async (_, end) => {
  const phone = await linked();
  const finish = await slowRefresh(phone);
  await end(phone);
  expect(await finish()).toMatchObject({code: 'not_found'});
  expect(await rig.count(`records where link_id = '${phone.linkId}'`)).toBe(0);
});

test('a refresh in flight brings nothing back after a lost representation', async () => {
  const phone = await linked();
  const [cnpj, id] = [generateCnpj(), phone.id('shop')];
  await rig.write({
    people: [{document: cnpj, name: 'Loja Fictícia'}],
    representations: [{cpf: phone.cpf, cnpj}],
    relationships: [
      {id, kind: 'business', registration: '2', label: 'Loja', owners: [cnpj]},
    ],
    debts: [phone.debt('shop', {relationshipId: id})],
  });
  await rig.settled();
  expect(await phone.names()).toEqual(['first', 'shop']);
  const finish = await slowRefresh(phone);
  await rig.write({representations: [{cpf: phone.cpf, cnpj, withdrawn: true}]});
  await rig.settled();
  await finish();
  expect(await phone.names()).toEqual(['first']);
  expect(await phone.list('relationships')).toHaveLength(1);
});

test('a city that hangs delays no other', async () => {
  const phone = await linked([ACRE, CAMPINAS]);
  const hung = rig.relay.hold(/./, Infinity);
  await rig.write({debts: [phone.debt('acre')]});
  await hung.reached;
  await rig.write({debts: [phone.debt('campinas')]}, CAMPINAS);
  await expect.poll(phone.names).toEqual(['campinas', 'first', 'first']);
  expect((await phone.links()).every(link => link.reachable)).toBe(true);
});

test('a city that is down keeps its records, says so, and catches up', async () => {
  const phone = await linked([ACRE, CAMPINAS]);
  const {events} = await phone.listen();
  const reachable = async () =>
    (await phone.links()).map(link => link.reachable);
  rig.relay.answer(/./, 502, 'Bad gateway');
  await rig.write({debts: [phone.debt('second')]});
  await expect.poll(reachable).toEqual([true, false]);
  await expect
    .poll(() => events)
    .toContainEqual(['changed', {linkId: phone.linkId}]);
  expect(await phone.names()).toEqual(['first', 'first']);
  rig.relay.behave();
  await rig.settled();
  expect(await reachable()).toEqual([true, true]);
  expect(await phone.names()).toContain('second');
});

test('a payment passes a bulk refresh that hangs, and outlives its answer', async () => {
  const phone = await linked();
  const [debt] = await phone.list('debts');
  const slip = await phone.call(issueSlip, {body: {debtIds: [debt.id]}});
  await rig.settled();
  const {events} = await phone.listen();
  const bulk = rig.relay.hold(/(debts|slips)\?limit/, Infinity);
  await queueForCity(context.db, ACRE, ['debts', 'slips'], rig.clock());
  await bulk.reached;
  await payCode(rig.platform.context, slip.pixCode);
  await expect
    .poll(() => events)
    .toContainEqual(['slip-paid', {slipId: slip.id}]);
  await expect
    .poll(() => phone.list('debts'))
    .toMatchObject([{status: 'paid'}]);
  expect(await rig.count("pulls where lane = 'bulk' and failures > 0")).toBe(0);
  bulk.release();
  await rig.settled();
  expect(await phone.list('slips')).toMatchObject([{state: 'paid'}]);
  expect(events.filter(([name]) => name === 'slip-paid')).toHaveLength(1);
});

test('a pull leased by a node that died is taken up', async () => {
  const phone = await linked();
  await context.database.query('delete from records where link_id = $1', [
    phone.linkId,
  ]);
  await context.database.query(
    `insert into pulls (municipality_id, lane, link_id, topic, queued_at, not_before)
     values ($1, 'urgent', $2, 'debts', $3, $3::timestamptz + interval '1 hour')`,
    [ACRE, phone.linkId, rig.clock()],
  );
  rig.clock.advance(3_600_001);
  await expect.poll(phone.names).toEqual(['first']);
});

test('a feed that cannot be stored marks the city as not reached', async () => {
  const phone = await linked();
  const items = [{topic: 'debts', personId: '\0', urgent: true, ids: null}];
  rig.relay.tamper(/changes/, page => ({...page, items}));
  await context.jobs.run('feeds');
  await expect.poll(phone.links).toMatchObject([{reachable: false}]);
});

test('a platform that has lost the cursor is read afresh', async () => {
  const phone = await linked();
  const refusal = {title: 'No', status: 400, code: 'invalid_request'};
  rig.relay.answer(/changes\?cursor/, 400, refusal);
  await rig.write({debts: [phone.debt('second')]});
  await expect.poll(phone.names).toEqual(['first', 'second']);
  rig.relay.behave();
  await rig.settled();
});
