import {demoCharter} from '@guiche/cli/demo/charter/charter';
import {replaceCharter} from '@guiche/platform/charter/store';
import {refreshCharter} from '@guiche/server/charter/mirror';
import {ACRE} from '@guiche/server/sync/testing/rig';
import {beforeAll, expect, test} from 'vitest';
import {fill, heading, press} from '../support/account-screens';
import {DEBT_NAME, useAccountSystem} from '../support/account-system';
import {
  accessibilityFaults,
  clipboardOf,
  newPhone,
  screenshot,
  SMALL_PHONE,
} from '../support/browser';
import {storageOf} from '../support/browser-storage';
import {labelsOf, openTab, pick} from '../support/debt-screens';

const system = useAccountSystem();

const MARKUP = {
  id: 'marcado/1 é',
  title: 'Serviço <b>marcado</b>',
  description: [
    '<script>document.title = "ran"</script> <img src=x onerror="document.title = \'ran\'">',
    'Leia o [edital](https://example.com/edital), não [isto](javascript:alert(1)).',
    '- primeiro item\n- segundo item',
  ].join('\n\n'),
  requirements: ['Preencher o [formulário](https://example.com/formulario)'],
};

beforeAll(async () => {
  const {platform, server} = system.rig();
  const charter = demoCharter({name: 'Rio Branco'});
  await replaceCharter(platform.context, ACRE, {
    ...charter,
    services: [...charter.services, MARKUP],
  });
  await refreshCharter(server.context, ACRE);
});

const search = (page, text) => fill(page, {'Buscar serviço': text});
const box = (page, name) => page.getByRole('checkbox', {name});

async function openWithNoAccount() {
  const page = await system.newPage();
  await page.goto('/');
  await press(page, /^Rio Branco.AC, /);
  await page.getByText('69 serviços').waitFor();
  return page;
}

test('with no account, a citizen browses, finds a service by ear and shares it', async () => {
  const page = await openWithNoAccount();
  await screenshot(page, 'charter-list');
  expect(await accessibilityFaults(page)).toEqual([]);
  await pick(page, 'Assunto', 'Saúde');
  await page.getByRole('button', {name: /^Tomar vacinas/}).waitFor();
  await search(page, 'xkwzqy');
  await heading(page, 'Nenhum serviço encontrado').waitFor();
  await screenshot(page, 'charter-no-match');
  await search(page, 'izenção do iptu');
  await page.getByText('isenção', {exact: true}).waitFor();
  await screenshot(page, 'charter-search');
  await press(page, /^Pedir isenção do IPTU/);
  await page.getByText('Até 60 dias', {exact: true}).waitFor();
  await screenshot(page, 'charter-service');
  expect(await accessibilityFaults(page)).toEqual([]);
  await press(page, 'Compartilhar');
  await page.getByText('Link copiado').waitFor();
  await page.goto(await clipboardOf(page));
  expect(new URL(page.url()).pathname).toBe(`/carta/${ACRE}/isencao-iptu`);
  await heading(page, 'Pedir isenção do IPTU').waitFor();
});

test('results come ten at a time, and typing goes on after a scroll', async () => {
  const page = await openWithNoAccount();
  const field = page.getByLabel('Buscar serviço');
  const results = page.getByRole('button', {name: /^Pedir /});
  await field.pressSequentially('pedir');
  await page.getByRole('button', {name: 'Ver mais serviços'}).waitFor();
  expect(await results.count()).toBe(10);
  await press(page, 'Ver mais serviços');
  await expect.poll(() => results.count()).toBeGreaterThan(10);
  await expect
    .poll(() => results.nth(10).and(page.locator(':focus')).count())
    .toBe(1);
  await screenshot(page, 'charter-more');

  await field.click();
  await page.keyboard.press('End');
  await page.keyboard.type(' poda', {delay: 150});
  expect(await field.inputValue()).toBe('pedir poda');
  const first = results.first();
  expect(await first.getAttribute('aria-label')).toMatch(/poda/);
  expect((await first.boundingBox()).y).toBeGreaterThan(0);
});

test('clearing a search returns to the same place in the list', async () => {
  const page = await openWithNoAccount();
  const rowInView = () =>
    page.evaluate(
      `[400, 430].map(y => document.elementFromPoint(200, y).closest('[role=button]')?.ariaLabel).find(Boolean)`,
    );
  await page.mouse.move(200, 400);
  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 300);
        await page.waitForTimeout(200);
        return rowInView();
      },
      {timeout: 30_000},
    )
    .toMatch(/^Pedir [m-z]/);
  const before = await rowInView();
  await search(page, 'vacina');
  await page.getByRole('button', {name: /^Tomar vacinas/}).waitFor();
  await press(page, 'Limpar');
  await page.getByText('69 serviços').waitFor();
  await page.waitForTimeout(500);
  expect(await rowInView()).toBe(before);
  const widths = await page
    .getByRole('button', {name: /^Pedir /})
    .evaluateAll(rows => rows.map(row => row.offsetWidth));
  expect(new Set(widths)).toEqual(new Set([358]));

  await page.keyboard.type('como');
  await page.getByText('Continue digitando').waitFor();
  expect(await heading(page, 'Nenhum serviço encontrado').count()).toBe(0);
});

test('Recentes lists the opened services, the latest first', async () => {
  const page = await openWithNoAccount();
  for (const title of ['Tomar vacinas', 'Pedir isenção do IPTU']) {
    await search(page, title);
    await press(page, new RegExp(`^${title}`));
    await press(page, 'Voltar');
  }
  await search(page, '');
  await box(page, 'Recentes').click();
  await page.getByText('2 serviços', {exact: true}).waitFor();
  expect(
    await labelsOf(page.getByRole('button', {name: /^(Tomar|Pedir) /})),
  ).toEqual([
    expect.stringMatching(/^Pedir isenção/),
    expect.stringMatching(/^Tomar vacinas/),
  ]);
});

test('after a restart with no connection, the search, ticks and saved services remain', async () => {
  const page = await openWithNoAccount();
  await page.setViewportSize(SMALL_PHONE);
  await search(page, 'poste apagado');
  await press(page, /^Pedir reparo na iluminação/);
  await box(page, 'Salvar serviço').click();
  await box(page, /^Rua, número/).click();
  await screenshot(page, 'charter-checklist-320');
  await expect
    .poll(async () => (await storageOf(page)).decrypted)
    .toMatch(/requirement\\":\\"Rua, número/);

  await page.route('**/api/**', route => route.abort());
  await page.goto('/');
  await press(page, 'Serviços de Rio Branco/AC');
  await page.getByText(/carta guardada neste aparelho/).waitFor();
  await search(page, 'nada consta');
  await page.getByRole('button', {name: /^Emitir certidão negativa/}).waitFor();
  await search(page, '');
  await box(page, 'Salvos').click();
  await page.getByText('1 serviço', {exact: true}).waitFor();
  await screenshot(page, 'charter-offline-320');
  await press(page, /^Pedir reparo na iluminação/);
  expect(await box(page, /^Rua, número/).isChecked()).toBe(true);
});

test('the Serviços tab leads from the second copy to the debts', async () => {
  const page = await system.signIn(await system.newCitizen());
  await page.setViewportSize(SMALL_PHONE);
  await openTab(page, 'Serviços');
  await page.getByText('69 serviços').waitFor();
  await screenshot(page, 'charter-tab-320');
  await search(page, '2ª via do carnê');
  await press(page, /^Emitir a segunda via do IPTU/);
  await screenshot(page, 'charter-action-320');
  await press(page, 'Ver débitos e emitir guia');
  await heading(page, 'Débitos').waitFor();
  expect(await page.getByRole('checkbox', {name: DEBT_NAME}).count()).toBe(1);
});

test.each(['servicos-de', 'carta'])(
  'markup in a description is never run at /%s',
  async root => {
    const page = await system.newPage();
    await page.goto(`/${root}/${ACRE}/${encodeURIComponent(MARKUP.id)}`);
    await heading(page, MARKUP.title).waitFor();
    await page.getByText('<script>document.title').waitFor();
    await screenshot(page, `charter-markup-${root}`);
    expect(
      await page.getByRole('link', {name: /^(edital|formulário)$/}).count(),
    ).toBe(2);
    expect(await page.getByRole('link', {name: 'isto'}).count()).toBe(0);
    expect(
      await page.getByRole('listitem').filter({hasText: / item/}).count(),
    ).toBe(2);
    expect(await page.locator('img[src=x]').count()).toBe(0);
    expect(await page.title()).not.toBe('ran');
    expect(await accessibilityFaults(page)).toEqual([]);
  },
);

test('the public page searches without JavaScript', async () => {
  const browser = (await system.newPage()).context().browser();
  const page = await newPhone(browser, system.rig().server.origin, {
    javaScriptEnabled: false,
  });
  await page.goto(`/carta/${ACRE}`);
  await fill(page, {'Do que você precisa?': 'sertidao negativa'});
  await press(page, 'Buscar');
  await page
    .getByRole('link', {name: 'Emitir certidão negativa de débitos'})
    .click();
  await heading(page, 'Passo a passo').waitFor();
  expect(await page.getByRole('term').count()).toBe(10);
});
