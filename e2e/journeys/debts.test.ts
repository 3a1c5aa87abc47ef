import {newPhone} from '@guiche/server/sync/testing/phone';
import {ACRE, CAMPINAS} from '@guiche/server/sync/testing/rig';
import {expect, onTestFinished, test} from 'vitest';
import {heading, press} from '../support/account-screens';
import {useAccountSystem} from '../support/account-system';
import {accessibilityFaults, PHONE} from '../support/browser';
import {debtBox, labelsOf, openTab, pick} from '../support/debt-screens';

const system = useAccountSystem();
const listed = async page =>
  (await labelsOf(debtBox(page))).map(label => label.split(/[ ,]/)[1]);

/** Owes for a house in two cities, and for a company that they represent. */
async function accountant(cnpj) {
  const rig = system.rig();
  const me = await newPhone(rig, {cities: [ACRE, CAMPINAS]});
  const shop = me.id('shop');
  const business = {kind: 'business', registration: '2', label: 'Loja'};
  await rig.write({
    people: [{document: cnpj, name: 'Padaria Fictícia'}],
    representations: [{cpf: me.cpf, cnpj}],
    relationships: [{id: shop, ...business, owners: [cnpj]}],
    debts: [
      me.debt('Casa', {amountCents: 10_001}),
      me.debt('Serviço', {
        ...{relationshipId: shop, taxType: 'ISS', amountCents: 5_099},
        ...{dueDate: '2026-06-10', amountValidUntil: '2027-02-10'},
      }),
    ],
  });
  const later = me.debt('Sítio', {dueDate: '2027-05-10'});
  await rig.write({debts: [later]}, CAMPINAS);
  await me.link(ACRE);
  await me.link(CAMPINAS);
  return me;
}

test('acceptance check 4: Home shows 20.0%, 60.0% and 20.0%', async () => {
  const citizen = await newPhone(system.rig());
  const amounts = {paid: 10_000, pending: 30_000, canceled: 10_000};
  const debts = Object.entries(amounts).map(([status, amountCents]) =>
    citizen.debt(status, {status, amountCents}),
  );
  await system.rig().write({debts});
  await citizen.link();
  const page = await system.signIn(citizen);
  await expect
    .poll(() => labelsOf(page.getByRole('button', {name: /%, /})))
    .toEqual([
      'Pagos, 20,0%, R$ 100,00',
      'Em aberto, 60,0%, R$ 300,00',
      'Cancelados, 20,0%, R$ 100,00',
    ]);
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({colorScheme});
    await expect.poll(() => accessibilityFaults(page)).toEqual([]);
  }
});

test('acceptance check 10: offline, debts show with their age and no slip is issued', async () => {
  const page = await system.signIn(await system.newCitizen());
  await heading(page, 'Próxima conta').waitFor();
  await page.context().setOffline(true);
  await openTab(page, 'Débitos');
  await page
    .getByText(/^Última atualização: \d\d\/\d\d\/\d{4} às/)
    .filter({visible: true})
    .waitFor();
  await debtBox(page).click();
  const issue = page.getByRole('button', {name: 'Emitir guia'});
  expect(await issue.isDisabled()).toBe(true);
  await page.context().setOffline(false);
  await expect.poll(() => issue.isEnabled()).toBe(true);
});

test('debts filter by status, tax, city and taxpayer', async () => {
  const page = await system.signIn(await accountant('12ABC34501DE35'));
  await openTab(page, 'Débitos');
  await expect.poll(() => listed(page)).toEqual(['Serviço', 'Casa', 'Sítio']);
  await pick(page, 'Tributo', 'IPTU');
  await expect.poll(() => listed(page)).toEqual(['Casa', 'Sítio']);
  await pick(page, 'Cidade', 'Campinas');
  await expect.poll(() => listed(page)).toEqual(['Sítio']);
  await pick(page, 'Situação', 'Vencidos');
  await press(page, 'Limpar filtros');
  await pick(page, 'Contribuinte', 'Padaria Fictícia');
  await expect.poll(() => listed(page)).toEqual(['Serviço']);
  expect(await labelsOf(debtBox(page))).toEqual([
    expect.stringContaining('Padaria Fictícia'),
  ]);
  await openTab(page, 'Início');
  await page
    .getByRole('button', {name: /^Total em aberto, R\$\s50,99/})
    .waitFor();
  expect(page.url()).toMatch(/\/inicio$/);
});

test('a selection adds up by keyboard and stays within one city', async () => {
  const page = await system.signIn(await accountant('11222333000181'));
  await openTab(page, 'Débitos');
  await debtBox(page, 'Casa').press(' ');
  await debtBox(page, 'Serviço').press(' ');
  await page
    .getByRole('status')
    .getByText(/151,00/)
    .waitFor();
  await debtBox(page, 'Sítio').click();
  await page.getByRole('alert').getByText('da mesma cidade').waitFor();
  expect(await debtBox(page, 'Sítio').isChecked()).toBe(false);
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({colorScheme});
    await expect.poll(() => accessibilityFaults(page)).toEqual([]);
  }
});

test('with one city unreachable, Home says so and the other still issues', async () => {
  const {relay, server} = system.rig();
  const page = await system.signIn(await accountant('11444777000161'));
  await heading(page, 'Próxima conta').waitFor();
  relay.loseAnswers(/./);
  onTestFinished(() => relay.behave());
  const notice = page.getByText(/^Os valores de Rio Branco\/AC são de/);
  await expect
    .poll(async () => {
      await server.context.jobs.run('feeds');
      return notice.count();
    })
    .toBe(1);
  await pick(page, 'Cidade', 'Campinas');
  await press(page, 'Pagar com Pix');
  await page
    .getByRole('button', {name: /^Copiar/})
    .first()
    .waitFor();
});

test('a long list fills the screen and the next one with no further touch', async () => {
  const citizen = await newPhone(system.rig());
  const debts = Array.from({length: 80}, (_, at) => citizen.debt(`Taxa ${at}`));
  await system.rig().write({debts});
  await citizen.link();
  const page = await system.signIn(citizen);
  // Chromium can withhold idle callbacks until the next touch; here it always does.
  await page.addInitScript('window.requestIdleCallback = () => 0');
  await page.reload();
  await openTab(page, 'Débitos');
  await expect
    .poll(async () => (await debtBox(page).last().boundingBox()).y)
    .toBeGreaterThan(2 * PHONE.height);
});
