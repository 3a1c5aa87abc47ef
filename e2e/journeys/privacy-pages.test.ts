import {
  lastCode,
  newPhone as newCitizen,
} from '@guiche/server/sync/testing/phone';
import {startRig} from '@guiche/server/sync/testing/rig';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {
  accessibilityFaults,
  launchBrowser,
  newPhone,
  PHONE,
  screenshot,
  SMALL_PHONE,
} from '../support/browser';

let rig;
let browser;

beforeAll(async () => {
  [rig, browser] = await Promise.all([startRig(), launchBrowser()]);
});
afterAll(async () => {
  await browser.close();
  await rig.close();
});

describe.each([
  {colorScheme: 'light', viewport: SMALL_PHONE},
  {colorScheme: 'dark', viewport: PHONE},
])('in $colorScheme mode', options => {
  async function open(path) {
    const page = await newPhone(browser, rig.server.origin, options);
    await page.goto(path);
    return page;
  }

  async function inspect(page, name) {
    await page.waitForLoadState();
    expect(await accessibilityFaults(page)).toEqual([]);
    const width = await page.evaluate('document.documentElement.scrollWidth');
    expect(width).toBe(options.viewport.width);
    await screenshot(page, `${name}-${options.colorScheme}`);
  }

  test('/privacidade is accessible and says whom to write to', async () => {
    const page = await open('/privacidade');
    const {privacyEmail} = rig.server.context.settings.info;
    await page.getByRole('link', {name: privacyEmail}).first().waitFor();
    await inspect(page, 'privacidade');
  });

  test('/excluir-conta deletes an account, accessibly at each step', async () => {
    const {cpf, email} = await newCitizen(rig);
    const page = await open('/excluir-conta');
    async function submit(label, value, name) {
      await page.getByRole('textbox', {name: label}).fill(value);
      await page.getByRole('button', {name}).click();
    }
    await inspect(page, 'excluir-conta');

    await submit('CPF', '123', 'Enviar código');
    await page.getByRole('alert').waitFor();
    await inspect(page, 'excluir-conta-erro');

    const bindingCode = lastCode(rig, email);
    await submit('CPF', cpf, 'Enviar código');
    await page.getByRole('heading', {name: 'Confirme a exclusão'}).waitFor();
    await inspect(page, 'excluir-conta-confirmar');

    await expect.poll(() => lastCode(rig, email)).not.toBe(bindingCode);
    await submit('Código', lastCode(rig, email), 'Excluir minha conta');
    await page.getByRole('heading', {name: 'Pedido recebido'}).waitFor();
    await inspect(page, 'excluir-conta-protocolo');
    await expect.poll(() => rig.count(`users where cpf = '${cpf}'`)).toBe(0);
  });
});
