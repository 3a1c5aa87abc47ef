import {newPhone} from '@guiche/server/sync/testing/phone';
import {ACRE, CAMPINAS} from '@guiche/server/sync/testing/rig';
import {expect, test} from 'vitest';
import {field, heading, press} from '../support/account-screens';
import {useAccountSystem} from '../support/account-system';
import {accessibilityFaults} from '../support/browser';
import {labelsOf, openTab} from '../support/debt-screens';

const system = useAccountSystem();
const cityRows = page => page.getByRole('button', {name: /^[\w ]+\/\w\w, /});
const cityNames = async page =>
  (await labelsOf(cityRows(page))).map(label => label.split('/')[0]);

test('acceptance check 3: a linked city is listed and counted on Home', async () => {
  const citizen = await newPhone(system.rig());
  await system.rig().write({debts: [citizen.debt('IPTU')]});
  const page = await system.signIn(citizen);
  await press(page, 'Vincular cidade');
  await press(page, 'Rio Branco/AC, Disponível');
  await page.getByRole('button', {name: 'Cadastros: 1'}).click();
  await page.getByRole('button', {name: /^Casa, Imóvel/}).waitFor();
  await page.goBack();
  await openTab(page, 'Cidades');
  await expect.poll(() => cityNames(page)).toEqual(['Rio Branco']);

  await cityRows(page).click();
  await openTab(page, 'Notas');
  await heading(page, 'Nenhuma nota fiscal').waitFor();
  await page.reload();
  await heading(page, 'Nenhuma nota fiscal').waitFor();
  expect(await accessibilityFaults(page)).toEqual([]);
  await press(page, 'Voltar');
  await page.getByRole('tab', {name: 'Início'}).waitFor();
});

test('each refusal is explained, and a mailed code proves who it is', async () => {
  const citizen = await newPhone(system.rig());
  const email = `antigo-${citizen.email}`;
  const people = [{document: citizen.cpf, name: citizen.name, email}];
  await system.rig().write({people});
  const page = await system.signIn(citizen);
  await press(page, 'Vincular cidade');

  await press(page, 'Campinas/SP, Disponível');
  await page.getByText('não tem cadastro para o seu CPF').waitFor();
  await press(page, 'Entendi');
  await field(page, 'Nome da cidade').fill('sao joao dalianca');
  await press(page, /Aliança\/GO, Ainda não disponível/);
  await page.getByText('ainda não está disponível no Guichê').waitFor();
  await press(page, 'Entendi');
  await press(page, 'Limpar');

  await press(page, 'Rio Branco/AC, Disponível');
  await field(page, 'Código').fill('errado');
  await press(page, 'Confirmar e vincular');
  await page.getByText('Código incorreto').waitFor();
  expect(await accessibilityFaults(page)).toEqual([]);
  await field(page, 'Código').fill(system.lastCode(email));
  await press(page, 'Confirmar e vincular');
  await expect.poll(() => cityNames(page)).toEqual(['Rio Branco']);
  await heading(page, 'Nenhum débito').waitFor();
});

test('favourites come first, and a swipe or a button unlinks', async () => {
  const citizen = await newPhone(system.rig(), {cities: [ACRE, CAMPINAS]});
  await citizen.link(ACRE);
  await citizen.link(CAMPINAS);
  const page = await system.signIn(citizen);
  await openTab(page, 'Cidades');
  await expect.poll(() => cityNames(page)).toEqual(['Campinas', 'Rio Branco']);
  await page.getByRole('checkbox', {name: 'Favoritar Rio Branco'}).press(' ');
  await expect.poll(() => cityNames(page)).toEqual(['Rio Branco', 'Campinas']);
  expect(await accessibilityFaults(page)).toEqual([]);

  // The word under each row is there once the gesture's code has loaded.
  await page.getByText('Desvincular').first().waitFor({state: 'attached'});
  const {x, y} = await cityRows(page).first().boundingBox();
  await page.mouse.move(x + 220, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + 20, {steps: 12});
  await page.mouse.up();
  await heading(page, 'Desvincular Rio Branco/AC?').waitFor();
  await press(page, 'Cancelar');
  await press(page, 'Desvincular Rio Branco/AC');
  await press(page, 'Desvincular');
  await expect.poll(() => cityNames(page)).toEqual(['Campinas']);

  await press(page, 'Desvincular Campinas/SP');
  await press(page, 'Desvincular');
  await heading(page, 'Vincule sua primeira cidade').waitFor();
  await page.reload();
  await heading(page, 'Vincule sua primeira cidade').waitFor();
});
