import {deleteLink, updateLink} from '@guiche/core/api/municipalities';
import {COLLECTIONS} from '@guiche/core/records/collections';
import {updateCity} from '@guiche/platform/cities/store';
import {notices} from '@guiche/platform/notices/tables';
import {issueCodes} from '@guiche/platform/people/codes';
import {expect, test} from 'vitest';
import {lastCode, newPhone} from '../sync/testing/phone';
import {ACRE, CAMPINAS} from '../sync/testing/rig';
import {useRig} from '../sync/testing/use-rig';

const rig = await useRig();
const refused = (call, code, extras = {}) =>
  expect(call).rejects.toMatchObject({code, extras});

/** An account that holds a taxpayer's CPF, under an e-mail the city lacks. */
async function unproven(email = `${crypto.randomUUID()}@example.com`) {
  const phone = await newPhone(rig);
  const people = [{document: phone.cpf, name: phone.name, email}];
  await rig.write({people, debts: [phone.debt('IPTU')]});
  return {...phone, onFile: email};
}

async function cityCode({cpf}) {
  const [{code}] = await issueCodes(rig.platform.context, ACRE, 'link', [cpf]);
  return code;
}

test('the e-mail on file links at once, and only once', async () => {
  const phone = await newPhone(rig);
  await rig.write({debts: [phone.debt('IPTU')]});
  const links = await Promise.all([phone.link(), phone.link(), phone.link()]);
  expect(new Set(links.map(link => link.id)).size).toBe(1);
  expect(links.every(link => link.versions.debts > 0)).toBe(true);
  expect(links[0].municipality).toMatchObject({
    name: 'Rio Branco',
    state: 'AC',
  });
  const [house] = await phone.list('relationships');
  expect(await phone.list('debts')).toMatchObject([
    {amountCents: 1999, relationshipId: house.id, municipalityId: ACRE},
  ]);
});

test("a taxpayer's CPF with another e-mail shows none of their debts", async () => {
  const phone = await unproven();
  await refused(phone.link(), 'proof_required', {codeSent: true});
  await refused(phone.link(ACRE, 'AAAA-AAAA-AAAA'), 'invalid_code');
  expect(await phone.links()).toEqual([]);
  for (const one of COLLECTIONS) expect(await phone.list(one)).toEqual([]);

  await phone.link(ACRE, lastCode(rig, phone.onFile));
  expect(await phone.list('debts')).toHaveLength(1);
});

test('an address on file for several CPFs proves nothing', async () => {
  const [phone, other] = [await newPhone(rig), await newPhone(rig)];
  await rig.write({
    people: [{document: other.cpf, name: other.name, email: phone.email}],
  });
  await refused(phone.link(), 'proof_required', {codeSent: false});
});

test('a mailed code dies when the city changes the address', async () => {
  const phone = await unproven();
  await refused(phone.link(), 'proof_required');
  await rig.write({
    people: [{document: phone.cpf, name: phone.name, email: null}],
  });
  await refused(phone.link(ACRE, lastCode(rig, phone.onFile)), 'invalid_code');
});

test("the city's code works once, and only for its holder", async () => {
  const [phone, other] = [await unproven(null), await unproven(null)];
  const code = await cityCode(phone);
  await refused(other.link(ACRE, code), 'invalid_code');
  const {id} = await phone.link(ACRE, ` ${code.toLowerCase()} `);
  await phone.call(deleteLink, {params: {id}});
  await refused(phone.link(ACRE, code), 'invalid_code');
});

test('a failing platform links nothing and wastes no code', async () => {
  const phone = await unproven(null);
  const code = await cityCode(phone);
  rig.relay.loseAnswers(/redeem/);
  await refused(phone.link(ACRE, code), 'platform_unreachable');
  rig.relay.behave();
  rig.relay.answer(/debts/, 200, {items: 'many'});
  await refused(phone.link(ACRE, code), 'platform_invalid');
  expect(await phone.links()).toEqual([]);
  rig.relay.behave();
  await phone.link(ACRE, code);
  expect(await phone.list('debts')).toHaveLength(1);
});

test('guessing is stopped, even at the right code', async () => {
  const phone = await unproven(null);
  for (let guess = 0; guess < 10; guess += 1) {
    await refused(phone.link(ACRE, `WRONG${guess}`), 'invalid_code');
  }
  await refused(phone.link(ACRE, await cityCode(phone)), 'rate_limited');
});

test('each refusal has its own code', async () => {
  const phone = await newPhone(rig);
  await refused(phone.link('3550308'), 'municipality_unavailable');
  await refused(phone.link(CAMPINAS), 'no_record');
  await updateCity(rig.platform.context, ACRE, {available: false});
  await refused(phone.link(), 'municipality_unavailable');
  await updateCity(rig.platform.context, ACRE, {available: true});
  // The platform refusing our key must not sign the citizen out.
  rig.relay.answer(/lookup/, 401, {
    title: 'No',
    status: 401,
    code: 'unauthenticated',
  });
  await refused(phone.link(), 'platform_unreachable');
});

test('a star moves a city first, and only its owner can set it', async () => {
  const phone = await newPhone(rig, {cities: [ACRE, CAMPINAS]});
  const [{id}] = [await phone.link(), await phone.link(CAMPINAS)];
  const order = async () => (await phone.links()).map(l => l.municipalityId);
  const star = {params: {id}, body: {favorite: true}};
  const stranger = await newPhone(rig);
  await refused(stranger.call(updateLink, star), 'not_found');
  await refused(stranger.call(deleteLink, star), 'not_found');
  expect(await order()).toEqual([CAMPINAS, ACRE]);
  await phone.call(updateLink, star);
  expect(await order()).toEqual([ACRE, CAMPINAS]);
});

test('unlinking drops the records, and the city hears when it can', async () => {
  const phone = await newPhone(rig, {cities: [ACRE, CAMPINAS]});
  await rig.write({debts: [phone.debt('acre')]});
  await rig.write({debts: [phone.debt('campinas')]}, CAMPINAS);
  const [{id}] = [await phone.link(), await phone.link(CAMPINAS)];
  const told = () => rig.platform.context.db.$count(notices);
  await expect.poll(() => rig.count('notices')).toBe(0);
  const before = await told();

  rig.relay.answer(/notices/, 500, {});
  await phone.call(deleteLink, {params: {id}});
  expect(await phone.list('debts')).toMatchObject([{description: 'campinas'}]);
  expect(await rig.count(`records where link_id = '${id}'`)).toBe(0);
  await expect.poll(() => rig.count('notices where failures > 0')).toBe(1);
  expect(
    await rig.count(`notices where notice::text like '%${phone.cpf}%'`),
  ).toBe(0);
  rig.relay.behave();
  await expect.poll(() => rig.count('notices')).toBe(0);
  expect(await told()).toBe(before + 1);
});
