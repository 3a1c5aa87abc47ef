import {randomUUID} from 'node:crypto';
import {startMailbox} from '@guiche/cli/demo/mailbox';
import * as account from '@guiche/core/api/account';
import {listRoutes} from '@guiche/core/api/lists';
import {createLink} from '@guiche/core/api/municipalities';
import {issueSlip} from '@guiche/core/api/slips';
import {getServerInfo} from '@guiche/core/api/sync';
import {newSecret} from '@guiche/kit/secrets';
import {testDatabase} from '@guiche/kit/testing/database';
import {freePort} from '@guiche/kit/testing/free-port';
import {apiOf, lastCode, PASSWORD} from '@guiche/server/sync/testing/phone';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {installPackage} from './installed';

const CITY = '1200401';
let installed;
let mailbox;

beforeAll(async () => {
  mailbox = await startMailbox();
  installed = await installPackage();
}, 600_000);
afterAll(() => Promise.all([installed?.remove(), mailbox.close()]));

/** The manual's own command line that begins so. */
function documented(start) {
  const lines = installed.manual.replaceAll('\\\n', '').split('\n');
  const line = lines.find(line => line.startsWith(`guiche ${start}`));
  expect(line, start).toBeDefined();
  return line;
}

async function succeed(command, settings) {
  const {code, stdout, stderr} = await installed.run(command, settings);
  expect(code, `${command}\n${stderr}`).toBe(0);
  return stdout;
}

async function expectApp(origin, demo) {
  const page = await (await fetch(origin)).text();
  let code = '';
  for (const [, path] of page.matchAll(/<script[^>]+src="([^"]+)"/g)) {
    const script = await fetch(new URL(path, origin));
    expect(script.headers.get('content-type')).toContain('javascript');
    code += await script.text();
  }
  expect(code.includes('Guich'), "the app's own code").toBe(true);
  expect(await apiOf(origin)(getServerInfo, {})).toMatchObject({demo});
}

async function signUpMaria(origin) {
  const device = {'x-device-id': randomUUID()};
  const as = ({token}) =>
    apiOf(origin, {...device, authorization: `Bearer ${token}`});
  const body = {
    name: 'Maria Fictícia',
    cpf: '52998224725',
    email: 'maria@example.com',
    phone: '68999990000',
    password: PASSWORD,
  };
  const unbound = as(await apiOf(origin, device)(account.register, {body}));
  await unbound(account.sendDeviceCode, {});
  const code = lastCode({mailbox}, body.email);
  const bind = {code, platform: 'web'};
  const {token} = await unbound(account.bindDevice, {body: bind});
  const headers = {...device, authorization: `Bearer ${token}`};
  return {call: as({token}), headers};
}

test('the installed demo serves the app from an empty folder', async () => {
  const PORT = await freePort();
  const stop = await installed.start('guiche demo', {PORT}, 'is running');
  await expectApp(`http://localhost:${PORT}`, true);
  expect(await stop()).toBe(0);
});

test('serve names every missing or wrong setting', async () => {
  const {code, stderr} = await installed.run('guiche serve', {
    PUBLIC_URL: 'http://example.com',
  });
  expect(code).toBe(1);
  expect(stderr).toContain('PUBLIC_URL: must be like https://');
  for (const name of [
    'DATABASE_URL',
    'SERVER_SECRET',
    'SMTP_URL',
    'MAIL_FROM',
    'OPERATOR_NAME',
    'PRIVACY_EMAIL',
  ]) {
    expect(stderr).toContain(`${name} is not set`);
  }
});

test("the manual's commands lead from the samples to a paid slip", async () => {
  const [PORT, platformPort, METRICS_PORT] = await Promise.all([
    freePort(),
    freePort(),
    freePort(),
  ]);
  const origin = `http://localhost:${PORT}`;
  const settings = {
    DATABASE_URL: (await testDatabase()).url,
    PLATFORM_DATABASE_URL: (await testDatabase()).url,
    PLATFORM_URL: `http://localhost:${platformPort}`,
    PUBLIC_URL: origin,
    SERVER_SECRET: newSecret(),
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'guiche@example.com',
    OPERATOR_NAME: 'Operadora Fictícia',
    PRIVACY_EMAIL: 'privacidade@example.com',
  };
  const follow = start => succeed(documented(start), settings);
  const keepKey = printed => {
    settings.CONNECTOR_KEY = /Connector key: (\S+)/.exec(printed)[1];
  };

  keepKey(await follow('platform setup'));
  await follow('platform import --date 2025-01-15 --full');
  await follow('platform publish');
  const stops = await Promise.all([
    installed.start(
      documented('platform serve'),
      {...settings, PORT: platformPort},
      'platform ready',
    ),
    installed.start(
      documented('serve'),
      {...settings, PORT, METRICS_PORT},
      'server ready',
    ),
  ]);
  await expectApp(origin, false);
  expect((await fetch(`${origin}/demo`)).status).toBe(404);

  const add = documented('municipality add');
  const wrongKey = await installed.run(add, {...settings, CONNECTOR_KEY: 'x'});
  expect(wrongKey.stderr).toContain('Nothing was saved');
  const wrongBank = await installed.run(`${add} --bank 1`, settings);
  expect(wrongBank.stderr).toContain("--bank: must be the bank's");
  await follow('municipality add');
  expect(await follow('municipality list')).toMatch(
    /1200401 Rio Branco\/AC.*Prefeitura Fictícia.*Sync: reachable/s,
  );

  const {call, headers} = await signUpMaria(origin);
  const list = async name => (await call(listRoutes[name], {query: {}})).items;
  await call(createLink, {body: {municipalityId: CITY}});
  const debt = (await list('debts')).find(
    ({description}) => description === 'IPTU 2027, parcela 1',
  );
  const slip = await call(issueSlip, {body: {debtIds: [debt.id]}});
  expect(slip.state).toBe('issued');
  const pdf = await fetch(`${origin}/api/v1/slips/${slip.id}/pdf`, {headers});
  expect(await pdf.text()).toMatch(/^%PDF-/);

  keepKey(await succeed('guiche platform rotate-key', settings));
  await succeed(`guiche municipality rotate-key ${CITY}`, settings);

  await follow('platform import --date 2025-01-15 --partial');
  await expect
    .poll(() => list('slips'), {timeout: 60_000})
    .toMatchObject([{id: slip.id, state: 'paid'}]);
  expect(await follow('platform export')).toMatch(
    /IPTU-2027-1.*411,52|411,52.*IPTU-2027-1/,
  );

  const metrics = await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`);
  expect(await metrics.text()).toContain('route="/api/v1/slips"');
  expect(await succeed('guiche erasures export', settings)).toBe('');
  const gaps = await installed.run('guiche charter gaps', settings);
  expect(gaps).toMatchObject({
    stderr: '',
    stdout: expect.stringMatching(/service/),
  });
  expect(await Promise.all(stops.map(stop => stop()))).toEqual([0, 0]);
}, 300_000);
