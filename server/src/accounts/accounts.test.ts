import {generateCpf} from '@brazilian-utils/brazilian-utils/generate-cpf';
import * as api from '@guiche/core/api/account';
import {createLink, listLinks} from '@guiche/core/api/municipalities';
import {issueCodes} from '@guiche/platform/people/codes';
import {millisecondsInDay} from 'date-fns/constants';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {lastCode, newPhone, PASSWORD} from '../sync/testing/phone';
import {ACRE, CAMPINAS, startRig} from '../sync/testing/rig';
import {newHandset, refused} from './testing/handset';

let rig;
beforeAll(async () => {
  rig = await startRig();
});
afterAll(() => rig.close());

const read = phone => phone.call(listLinks, {query: {}});
const subjects = to =>
  rig.mailbox
    .list(to)
    .map(mail => mail.subject)
    .join();

test('an unconfirmed account reads nothing, holds no CPF and is purged', async () => {
  const cpf = generateCpf();
  const [stranger, owner] = [newHandset(rig), newHandset(rig)];
  await stranger.register(cpf, 'estranho@example.com');
  await expect(read(stranger)).rejects.toEqual(refused('device_inactive'));
  await owner.register(cpf, 'dona@example.com');
  await owner.bind('dona@example.com');
  await expect(stranger.bind('estranho@example.com')).rejects.toEqual(
    refused('cpf_taken'),
  );
  await expect(stranger.register(cpf, 'e@example.com')).rejects.toEqual(
    refused('cpf_taken'),
  );
  rig.clock.advance(millisecondsInDay);
  await rig.server.context.jobs.run('purge-accounts');
  expect(await rig.count(`users where cpf = '${cpf}'`)).toBe(1);
  expect((await read(owner)).items).toEqual([]);
});

test('a code dies after five tries, after 15 minutes, and once used', async () => {
  const phone = newHandset(rig);
  await phone.register(generateCpf(), 'codigo@example.com');
  const bind = code =>
    phone.call(api.bindDevice, {body: {code, platform: 'ios'}});
  const refuses = code =>
    expect(bind(code)).rejects.toEqual(refused('invalid_code'));
  const fresh = async () => {
    await phone.call(api.sendDeviceCode, {});
    return lastCode(rig, 'codigo@example.com');
  };
  const guessed = await fresh();
  for (let tries = 0; tries < 5; tries++) await refuses('0');
  await refuses(guessed);
  const old = await fresh();
  rig.clock.advance(15 * 60_000);
  await refuses(old);
  const code = await fresh();
  await bind(code);
  await refuses(code);
});

test("binding stops the old device's token, push token and socket", async () => {
  const old = await newPhone(rig);
  await old.call(api.setPushToken, {body: {pushToken: 'antigo'}});
  const {socket} = await old.listen();
  const next = newHandset(rig);
  expect((await next.logIn(old.cpf)).deviceBound).toBe(false);
  await next.bind(old.email);
  await expect(read(old)).rejects.toEqual(refused('device_inactive'));
  await expect.poll(() => socket.connected).toBe(false);
  expect(await rig.count("devices where push_token = 'antigo'")).toBe(0);
  await expect.poll(() => subjects(old.email)).toContain('novo aparelho');
  next.headers['x-device-id'] = crypto.randomUUID();
  await expect(read(next)).rejects.toEqual(refused('device_inactive'));
});

test("strangers' guesses stop them, and never the bound device", async () => {
  const [cpf, owner] = [generateCpf(), newHandset(rig)];
  await owner.register(cpf, 'alvo@example.com');
  await owner.bind('alvo@example.com');
  const answers = await Promise.all(
    Array.from({length: 35}, () =>
      newHandset(rig)
        .logIn(cpf, 'errada')
        .catch(({code}) => code),
    ),
  );
  expect(answers.filter(code => code === 'wrong_credentials')).toHaveLength(30);
  expect(answers.filter(code => code === 'rate_limited')).toHaveLength(5);
  expect((await owner.logIn(cpf)).deviceBound).toBe(true);
});

test('a reset ends every session and is announced', async () => {
  const owner = await newPhone(rig);
  const {cpf, email} = owner;
  const other = newHandset(rig);
  await other.call(api.sendResetCode, {body: {cpf}});
  await expect.poll(() => subjects(email)).toContain('nova senha');
  const body = {cpf, code: lastCode(rig, email), password: 'outra senha boa'};
  await expect(newHandset(rig).call(api.resetPassword, {body})).rejects.toEqual(
    refused('invalid_code'),
  );
  await other.call(api.resetPassword, {body});
  await expect(read(owner)).rejects.toEqual(refused('unauthenticated'));
  await expect(other.logIn(cpf)).rejects.toEqual(refused('wrong_credentials'));
  await other.logIn(cpf, body.password);
  await expect.poll(() => subjects(email)).toContain('senha foi alterada');
});

test('changing the e-mail or password takes the password', async () => {
  const {call, email: old} = await newPhone(rig);
  const email = 'novo@example.com';
  await expect(
    call(api.sendEmailChangeCode, {body: {email, password: 'x'}}),
  ).rejects.toEqual(refused('wrong_password'));
  await call(api.sendEmailChangeCode, {body: {email, password: PASSWORD}});
  const user = await call(api.changeEmail, {
    body: {code: lastCode(rig, email)},
  });
  expect(user.email).toBe(email);
  await expect.poll(() => subjects(old)).toContain('e-mail foi alterado');
  const body = {currentPassword: PASSWORD, password: 'outra senha boa'};
  await call(api.changePassword, {body});
  await expect(call(api.changePassword, {body})).rejects.toEqual(
    refused('wrong_password'),
  );
});

test("starting afresh buys no more guesses at another's address", async () => {
  const [cpf, email] = [generateCpf(), 'golpe@example.com'];
  const {call, register, bind} = newHandset(rig);
  const guess = () => call(api.changeEmail, {body: {code: '000000'}});
  await register(cpf, email);
  await bind(email);
  for (let tries = 0; tries < 10; tries++) {
    await expect(guess()).rejects.toEqual(refused('invalid_code'));
  }
  await call(api.requestDeletion, {body: {password: PASSWORD}});
  await expect.poll(() => subjects(email)).toContain('foram apagados');
  await register(cpf, email);
  await bind(email);
  await expect(guess()).rejects.toEqual(refused('rate_limited'));
});

test("a city's recovery code erases the holder and proves that city alone", async () => {
  const old = await newPhone(rig, {cities: [ACRE, CAMPINAS]});
  const [{code}] = await issueCodes(rig.platform.context, ACRE, 'recovery', [
    old.cpf,
  ]);
  const phone = newHandset(rig);
  const email = 'recuperado@example.com';
  const body = {
    ...phone.person,
    cpf: old.cpf,
    email,
    municipalityId: ACRE,
    code,
  };
  await phone.call(api.recoverAccount, {body});
  await expect(phone.call(api.recoverAccount, {body})).rejects.toEqual(
    refused('invalid_code'),
  );
  await expect(read(old)).rejects.toEqual(refused('unauthenticated'));
  await expect.poll(() => subjects(old.email)).toContain('foram apagados');
  await phone.bind(email);
  await phone.call(createLink, {body: {municipalityId: ACRE}});
  await expect(
    phone.call(createLink, {body: {municipalityId: CAMPINAS}}),
  ).rejects.toEqual(refused('proof_required'));
});
