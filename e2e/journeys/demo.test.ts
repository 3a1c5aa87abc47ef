import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {WITH_ACCOUNT} from '@guiche/cli/demo/residents';
import {EVENTS} from '@guiche/cli/demo/events';
import {startDemo} from '@guiche/cli/demo/start';
import {createLogger} from '@guiche/kit/log/logger';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {
  enterBindingCode,
  enterPassword,
  fill,
  homeOf,
  press,
} from '../support/account-screens';
import {
  accessibilityFaults,
  clipboardOf,
  launchBrowser,
  newPhone,
  screenshot,
} from '../support/browser';

const dataFolder = mkdtempSync(join(tmpdir(), 'guiche-demo-'));
const start = () =>
  startDemo({port: 0, dataFolder, https: false, log: createLogger('silent')});
let demo, browser;

beforeAll(async () => {
  [demo, browser] = await Promise.all([start(), launchBrowser()]);
});
afterAll(async () => {
  await browser.close();
  await demo.close();
  rmSync(dataFolder, {recursive: true});
});

async function call(method, path, body, headers = {}) {
  const answer = await fetch(demo.origin + path, {
    method,
    headers: {'content-type': 'application/json', ...headers},
    body: body && JSON.stringify(body),
  });
  expect(answer.ok, `${method} ${path}`).toBe(true);
  return answer.status === 204 ? undefined : answer.json();
}

async function mailedCode(email) {
  const {items} = await call('GET', `/demo/mail?to=${email}`);
  return /\b\d{6}\b/.exec(items[0].text)[0];
}

test('the ready account pays its next bill at the demo bank', async () => {
  const page = await newPhone(browser, demo.origin, {deviceScaleFactor: 2});
  await page.goto('/');
  await press(page, 'Entrar');
  await enterPassword(page, WITH_ACCOUNT);
  await page.getByText(/^Enviamos um código/).waitFor();
  const code = await mailedCode(WITH_ACCOUNT.email);
  await enterBindingCode(page, () => code);
  await press(page, 'Usar este aparelho');
  await homeOf(page).waitFor();
  await page.getByRole('button', {name: 'Pagar com Pix'}).waitFor();
  await page.waitForLoadState('networkidle');
  await screenshot(page, 'demo-home');
  await page.getByRole('tab', {name: 'Débitos'}).click();
  await page.getByRole('checkbox').first().waitFor();
  await screenshot(page, 'demo-debts');
  await page.getByRole('tab', {name: 'Início'}).click();
  await press(page, 'Pagar com Pix');
  const copy = page.getByRole('button', {name: 'Copiar código Pix'});
  await copy.waitFor();
  await screenshot(page, 'demo-slip');
  await copy.click();
  await page.getByText('Código copiado').first().waitFor();

  const bank = await newPhone(browser, demo.origin);
  await bank.goto('/demo#pagar');
  await fill(bank, {'Código Pix ou linha digitável': await clipboardOf(page)});
  await press(bank, 'Pagar');
  expect(await bank.getByRole('status').innerText()).toContain('Pago.');
  expect(await accessibilityFaults(bank)).toEqual([]);
  await screenshot(bank, 'demo-page');
  await page.getByRole('button', {name: /comprovante/i}).waitFor();
  expect(await copy.count()).toBe(0);
});

test.each(Object.keys(EVENTS))('the city hall form causes %s', async event => {
  const answer = await fetch(`${demo.origin}/demo/prefeitura`, {
    method: 'POST',
    body: new URLSearchParams({
      event,
      ibgeCode: '3509502',
      cpf: WITH_ACCOUNT.cpf,
    }),
  });
  expect(await answer.text()).toMatch(/role="status">\s*(Feito|Código): /);
});

test('a script adds a taxpayer and pays, and a restart keeps it', async () => {
  const {items: cities} = await call('GET', '/demo/cities');
  const {ibgeCode} = cities.find(city => city.name === 'Olinda');
  const person = {
    cpf: '012.345.678-90',
    name: 'Lia Fictícia',
    email: 'lia@example.com',
  };
  const debt = {
    taxType: 'IPTU',
    description: 'IPTU',
    amountCents: 1999,
    dueDate: '2020-01-31',
    status: 'pending',
  };
  await call('POST', '/demo/people', {...person, ibgeCode, debts: [debt]});

  const headers = {'x-device-id': crypto.randomUUID()};
  const api = (method, path, body) =>
    call(method, `/api/v1${path}`, body, headers);
  const keep = ({token}) => (headers.authorization = `Bearer ${token}`);
  keep(
    await api('POST', '/auth/register', {
      ...person,
      password: 'uma senha longa',
      phone: '81999990000',
    }),
  );
  await api('POST', '/device/code');
  keep(
    await api('POST', '/device/bind', {
      code: await mailedCode(person.email),
      platform: 'ios',
    }),
  );
  await api('POST', '/links', {municipalityId: ibgeCode});
  const {items: debts} = await api('GET', '/debts');
  const slip = await api('POST', '/slips', {debtIds: [debts[0].id]});
  expect(slip.amountCents).toBe(1999);
  expect(slip.barcodeLine).toHaveLength(47);

  await demo.close();
  demo = await start();
  await api('GET', '/health');
  await call('POST', '/demo/pay', {code: slip.barcodeLine});
  await expect
    .poll(async () => (await api('GET', '/debts')).items[0].status)
    .toBe('paid');

  await call('PUT', `/demo/charter/${ibgeCode}`, [
    {id: 'poda', title: 'Poda de árvore'},
  ]);
  const {items: services} = await api(
    'GET',
    `/charter?municipalityId=${ibgeCode}`,
  );
  expect(services.map(({id}) => id)).toEqual(['poda']);
});
