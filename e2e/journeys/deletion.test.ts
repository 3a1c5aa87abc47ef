import {text} from 'node:stream/consumers';
import {expect, test} from 'vitest';
import {fill, heading, press} from '../support/account-screens';
import {DEBT_NAME, useAccountSystem} from '../support/account-system';
import {accessibilityFaults} from '../support/browser';
import {storageOf} from '../support/browser-storage';

const system = useAccountSystem();

test('acceptance check 12: deletion signs the citizen out and local data is gone', async () => {
  const citizen = await system.newCitizen();
  const page = await system.signIn(citizen);
  const asked = page.waitForRequest('**/api/v1/sync*');
  await page.reload();
  const headers = await (await asked).allHeaders();
  const personal = [
    ...[citizen.cpf, citizen.name, citizen.email, DEBT_NAME],
    headers.authorization.replace('Bearer ', ''),
    headers['x-device-id'],
  ];
  const foundIn = stored => personal.filter(value => stored.includes(value));

  await expect
    .poll(async () => foundIn((await storageOf(page)).decrypted))
    .toEqual(personal);
  const before = await storageOf(page);
  expect(foundIn(before.raw)).toEqual([]);
  expect(before.keysAreExtractable).toBe(false);

  await press(page, 'Ajustes');
  await press(page, 'Pedir exclusão dos dados');
  await page.getByText(/Os débitos continuam devidos/).waitFor();
  expect(await accessibilityFaults(page)).toEqual([]);
  const download = page.waitForEvent('download');
  await press(page, 'Baixar meus dados');
  const copy = await text(await (await download).createReadStream());
  expect(copy).toContain(DEBT_NAME);

  await fill(page, {Senha: citizen.password});
  await press(page, 'Excluir meus dados');
  await press(page, 'Excluir de vez');
  await heading(page, 'Pedido recebido').waitFor();
  const protocol = await page.getByText(/^EXC-/).innerText();
  await expect
    .poll(() => JSON.stringify(system.mailTo(citizen.email)))
    .toContain(protocol);

  await expect
    .poll(async () => (await storageOf(page)).entries.sort())
    .toEqual(['guiche-session/#key', 'guiche-session/session']);
  const after = await storageOf(page);
  expect(foundIn(after.raw + after.decrypted)).toEqual([]);
  const oldToken = await page.request.get('/api/v1/sync', {headers});
  expect(oldToken.status()).toBe(401);

  await page.reload();
  await page.getByRole('button', {name: 'Criar conta'}).waitFor();
});
