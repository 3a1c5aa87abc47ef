import {beforeAll, expect, test} from 'vitest';
import {heading} from '../support/account-screens';
import {useAccountSystem} from '../support/account-system';
import {inspect} from './inspect';
import {addTown, TOWN} from './town';

const system = useAccountSystem();
const CHARTER = `/carta/${TOWN.ibgeCode}`;
beforeAll(() => addTown(system.rig()));

test.each([
  ['privacy', '/privacidade', 200],
  ['charter', CHARTER, 200],
  ['search', `${CHARTER}?q=iptu`, 200],
  ['no-match', `${CHARTER}?q=xkwzqy`, 200],
  ['subject', `${CHARTER}?assunto=Saúde`, 200],
  ['service', `${CHARTER}/isencao-iptu`, 200],
  ['no-service', `${CHARTER}/nada`, 404],
])('the %s page has no fault', async (name, path, status) => {
  const page = await system.newPage();
  expect((await page.goto(path)).status()).toBe(status);
  expect(await inspect(page, `public-${name}`)).toEqual([]);
});

test('/excluir-conta deletes an account, with no fault at any step', async () => {
  const {cpf, email} = await system.newCitizen();
  const page = await system.newPage();
  async function look(name, ready) {
    await ready.waitFor();
    await page.waitForLoadState();
    expect.soft(await inspect(page, `public-${name}`)).toEqual([]);
  }
  async function submit(name, value, action) {
    await page.getByRole('textbox', {name}).fill(value);
    await page.getByRole('button', {name: action}).click();
  }
  await page.goto('/excluir-conta');
  await look('deletion', page.getByRole('textbox'));
  await submit('CPF', '123', 'Enviar código');
  await look('deletion-error', page.getByRole('alert'));

  const bindingCode = system.lastCode(email);
  await submit('CPF', cpf, 'Enviar código');
  await look('deletion-confirm', heading(page, 'Confirme a exclusão'));
  await expect.poll(() => system.lastCode(email)).not.toBe(bindingCode);
  await submit('Código', system.lastCode(email), 'Excluir minha conta');
  await look('deletion-receipt', heading(page, 'Pedido recebido'));
  const users = () => system.rig().count(`users where cpf = '${cpf}'`);
  await expect.poll(users).toBe(0);
});

test('/privacidade says whom to write to', async () => {
  const page = await system.newPage();
  await page.goto('/privacidade');
  const {privacyEmail} = system.rig().server.context.settings.info;
  const link = page.getByRole('link', {name: privacyEmail}).first();
  expect(await link.getAttribute('href')).toBe(`mailto:${privacyEmail}`);
});

test('a service prints black on white from a dark screen, without the menus', async () => {
  const page = await system.newPage({colorScheme: 'dark'});
  await page.goto(`${CHARTER}/isencao-iptu`);
  await page.emulateMedia({media: 'print'});
  const ink = await page.evaluate('getComputedStyle(document.body).color');
  expect(ink).toBe('rgb(0, 0, 0)');
  const printed = await page.locator('body').innerText();
  expect(printed).toContain('Passo a passo');
  expect(printed).not.toMatch(/Todos os serviços|Excluir conta/);
});
