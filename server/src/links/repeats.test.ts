import {issueCodes} from '@guiche/platform/people/codes';
import {expect, test} from 'vitest';
import {newPhone} from '../sync/testing/phone';
import {ACRE} from '../sync/testing/rig';
import {useRig} from '../sync/testing/use-rig';

const rig = await useRig();

async function aTaxpayer() {
  const phone = await newPhone(rig);
  await rig.write({debts: [phone.debt('IPTU')]});
  return phone;
}

/** Starts a link whose call for debts hangs, then fails when told to. */
async function doomedLink(phone) {
  let fail;
  rig.relay.misbehave(
    /debts/,
    () => new Promise(resolve => (fail = () => resolve(null))),
    1,
  );
  const outcome = phone.link().catch(error => error);
  await expect.poll(() => fail).toBeDefined();
  return () => {
    fail();
    return outcome;
  };
}

test('a request that fails late keeps the link that its repeat gave', async () => {
  const phone = await aTaxpayer();
  const fail = await doomedLink(phone);
  const {id} = await phone.link();
  expect(await fail()).toMatchObject({id});
  expect(await phone.links()).toMatchObject([{id}]);
  expect(await phone.list('debts')).toHaveLength(1);
});

test('a repeat starts over when the first request gives up its link', async () => {
  const phone = await aTaxpayer();
  const fail = await doomedLink(phone);
  const held = rig.relay.hold(/debts/);
  const repeat = phone.link();
  await held.reached;
  expect(await fail()).toMatchObject({code: 'platform_unreachable'});
  held.release();
  const {id} = await repeat;
  expect(await phone.links()).toMatchObject([{id}]);
  expect(await phone.list('debts')).toHaveLength(1);
});

test('a slow request is not refused for the code that its repeat spent', async () => {
  const phone = await aTaxpayer();
  const {cpf, name} = phone;
  await rig.write({people: [{document: cpf, name, email: null}]});
  const [{code}] = await issueCodes(rig.platform.context, ACRE, 'link', [cpf]);
  const held = rig.relay.hold(/lookup/);
  const slow = phone.link(ACRE, code);
  await held.reached;
  const {id} = await phone.link(ACRE, code);
  held.release();
  expect(await slow).toMatchObject({id});
});
