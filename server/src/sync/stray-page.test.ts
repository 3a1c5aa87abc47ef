import {recoverAccount} from '@guiche/core/api/account';
import {deleteLink} from '@guiche/core/api/municipalities';
import {notices} from '@guiche/platform/notices/tables';
import {expect, test} from 'vitest';
import {apiOf, newPhone, PASSWORD} from './testing/phone';
import {ACRE} from './testing/rig';
import {useRig} from './testing/use-rig';

const rig = await useRig();
const code = 'AAAA-AAAA-AAAA';
const invalid = {code: 'platform_invalid'};

/** As a proxy in front of a platform does during maintenance. */
const answerWithPage = pattern =>
  rig.relay.misbehave(pattern, async () => ({
    status: 200,
    type: 'text/html',
    body: '<h1>Em manutenção</h1>',
  }));

test('a page with status 200 proves no link code', async () => {
  const phone = await newPhone(rig);
  const {cpf, name} = phone;
  await rig.write({people: [{document: cpf, name, email: null}]});
  answerWithPage(/redeem/);
  await expect(phone.link(ACRE, code)).rejects.toMatchObject(invalid);
  expect(await phone.links()).toEqual([]);
});

test("nor a recovery code, which would erase the owner's account", async () => {
  const owner = await newPhone(rig);
  const {cpf, name} = owner;
  const stranger = apiOf(rig.server.origin, {
    'x-device-id': crypto.randomUUID(),
  });
  const body = {
    ...{cpf, name, code, municipalityId: ACRE, password: PASSWORD},
    ...{email: 'outra@example.com', phone: '68999990000'},
  };
  answerWithPage(/redeem/);
  await expect(stranger(recoverAccount, {body})).rejects.toMatchObject(invalid);
  expect(await owner.links()).toEqual([]);
});

test('nor does it count as a notice taken', async () => {
  const phone = await newPhone(rig);
  const {id} = await phone.link();
  const mend = answerWithPage(/notices/);
  await phone.call(deleteLink, {params: {id}});
  await expect.poll(() => rig.count('notices where failures > 0')).toBe(1);
  mend();
  await expect.poll(() => rig.platform.context.db.$count(notices)).toBe(1);
});
