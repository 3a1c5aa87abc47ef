import {payCode} from '@guiche/platform/payments/by-code';
import {reportPayments} from '@guiche/platform/payments/record';
import {pixFor} from '@guiche/platform/testing/bank';
import {TEST_START} from '@guiche/platform/testing/platform';
import {newPayer} from '@guiche/server/slips/testing/payer';
import {PASSWORD} from '@guiche/server/sync/testing/phone';
import {ACRE} from '@guiche/server/sync/testing/rig';
import jsQR from 'jsqr';
import {parsePix} from 'pix-utils';
import {PNG} from 'pngjs';
import {expect, onTestFinished, test} from 'vitest';
import {button, heading, homeOf, press, sees} from '../support/account-screens';
import {useAccountSystem} from '../support/account-system';
import {
  accessibilityFaults,
  clipboardOf,
  screenshot,
  SMALL_PHONE,
} from '../support/browser';

const system = useAccountSystem();
const COPY = 'Copiar código Pix';
const DEBTS = {
  'IPTU 2027': {amountCents: 19_999, dueDate: '2027-01-21'},
  'Taxa de lixo 2027': {amountCents: 4502},
};

async function arrive(prepare = async () => {}) {
  const payer = await newPayer(system.rig(), DEBTS);
  const prepared = await prepare(payer);
  const page = await system.signIn({...payer, password: PASSWORD});
  return {payer, page, prepared};
}

async function copyNextBill(page, opener = 'Pagar com Pix') {
  await press(page, opener);
  await press(page, COPY);
  await sees(page, 'Código copiado');
  return clipboardOf(page);
}

async function issueBoth(page) {
  await page.getByRole('tab', {name: 'Débitos'}).click();
  for (const name of Object.keys(DEBTS)) {
    await page.getByRole('checkbox', {name}).click();
  }
  await press(page, 'Emitir guia');
}

async function scanned(page, name) {
  await page
    .getByRole('img', {name: 'QR Code Pix desta guia'})
    .scrollIntoViewIfNeeded();
  const {data, width, height} = PNG.sync.read(await screenshot(page, name));
  const code = jsQR(data, width, height, {inversionAttempts: 'dontInvert'});
  return parsePix(code.data);
}

test('acceptance check 5: two debts give a QR code for the sum, at any size and theme', async () => {
  const {page} = await arrive();
  await issueBoth(page);
  await sees(page, /^Conferida em/);
  await screenshot(page, 'slip');
  const pix = {transactionAmount: 245.01, pixKey: 'tributos@example.com'};
  expect(await scanned(page, 'slip-qr')).toMatchObject(pix);
  await page.setViewportSize(SMALL_PHONE);
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({colorScheme});
    expect(await scanned(page, `slip-qr-320-${colorScheme}`)).toMatchObject(
      pix,
    );
    expect(await accessibilityFaults(page)).toEqual([]);
  }
  await button(page, 'Guia em PDF').scrollIntoViewIfNeeded();
  await screenshot(page, 'slip-line-320-dark');
});

test('acceptance check 6: two taps copy the code, and its payment turns the slip and its debt to paid', async () => {
  const {page} = await arrive();
  await page.setViewportSize(SMALL_PHONE);
  const code = await copyNextBill(page);
  await screenshot(page, 'slip-copied-320');
  expect(parsePix(code).transactionAmount).toBe(199.99);
  await payCode(system.rig().platform.context, code);
  await heading(page, 'Pagamento confirmado').waitFor();
  expect(await button(page, COPY).count()).toBe(0);
  await screenshot(page, 'slip-paid-320');
  const download = page.waitForEvent('download');
  await press(page, 'Comprovante em PDF');
  expect((await download).suggestedFilename()).toMatch(/^comprovante-.*pdf$/);
  await press(page, 'Voltar');
  await page.getByRole('tab', {name: 'Débitos'}).click();
  await button(page, /^IPTU 2027, .*Pago/).waitFor();
});

test('the slip is back after the app was closed, and opens offline', async () => {
  const {page} = await arrive();
  const code = await copyNextBill(page);
  await page.goto('/');
  await sees(page, /^Conferida em/);
  await sees(page, 'Se você já pagou, não pague de novo');
  await screenshot(page, 'slip-back');
  await press(page, 'Voltar');
  await homeOf(page).waitFor();
  await page.context().setOffline(true);
  await sees(page, 'Sem conexão');
  await page.evaluate('navigator.clipboard.writeText("")');
  expect(await copyNextBill(page, 'Ver guia')).toBe(code);
});

test('an overlapping selection offers the existing slip, or replaces it', async () => {
  const {page} = await arrive(payer => payer.issue(['IPTU 2027']));
  await issueBoth(page);
  await button(page, 'Abrir a guia existente').waitFor();
  await screenshot(page, 'slip-overlap');
  await press(page, 'Substituir por uma nova');
  await heading(page, '2 débitos nesta guia').waitFor();
  await page.goto('/guias');
  await button(page, /199,99, Cancelada/).waitFor();
  await screenshot(page, 'slips');
});

function offerBoth({id, house}) {
  const debtIds = Object.keys(DEBTS).map(id);
  const terms = {debtIds, amountCents: 22_000, validUntil: '2027-01-21'};
  const offer = {id: id('offer'), relationshipId: house, description: 'IPTU'};
  return system.rig().write({offers: [{...offer, ...terms}]});
}

test('ticking every instalment points to the cheaper cota única', async () => {
  const {page} = await arrive(offerBoth);
  const hint = page.getByRole('button', {name: /^Economize R\$\s25,01/});
  await page.getByRole('tab', {name: 'Débitos'}).click();
  await page.getByRole('checkbox', {name: 'IPTU 2027'}).click();
  await sees(page, /^1 selecionado/);
  expect(await hint.count()).toBe(0);
  await page.getByRole('checkbox', {name: 'Taxa de lixo 2027'}).click();
  await hint.waitFor();
  await screenshot(page, 'debts-offer');
  expect(await accessibilityFaults(page)).toEqual([]);
  await hint.click();
  await press(page, 'Pagar cota única');
  await press(page, COPY);
  await sees(page, 'Código copiado');
  expect(parsePix(await clipboardOf(page)).transactionAmount).toBe(220);
});

test("cota única is issued in one step, at the offer's price", async () => {
  const {page} = await arrive(offerBoth);
  await press(page, 'Pagar cota única');
  await press(page, COPY);
  await sees(page, 'Código copiado');
  expect(parsePix(await clipboardOf(page)).transactionAmount).toBe(220);
  expect(await page.getByText('O valor mudou').count()).toBe(0);
});

test('a short payment shows as under review, with no codes', async () => {
  const {page} = await arrive();
  const pixCode = await copyNextBill(page);
  const short = pixFor({pixCode, amountCents: 19_998});
  await reportPayments(system.rig().platform.context, ACRE, [short]);
  await sees(page, /recebeu R\$\s199,98 .* menos que o valor/);
  await sees(page, 'Prefeitura de Rio Branco/AC');
  expect(await button(page, COPY).count()).toBe(0);
  await screenshot(page, 'slip-review');
});

test("an expired slip asks, then reissues at the city's new amount", async () => {
  const rig = system.rig();
  const {page, payer, prepared} = await arrive(own => own.issue(['IPTU 2027']));
  rig.clock.set('2027-01-22T15:00:00Z');
  onTestFinished(() => rig.clock.set(TEST_START));
  const late = {amountCents: 20_399, principalCents: 19_999, fineCents: 400};
  const dates = {dueDate: '2027-01-21', amountValidUntil: '2027-02-21'};
  await rig.write({debts: [payer.debt('IPTU 2027', {...late, ...dates})]});
  await page.goto(`/guia/${prepared.id}`);
  await page.getByRole('radio', {name: 'Não paguei'}).click();
  await sees(page, /203,99/);
  expect(await button(page, COPY).count()).toBe(0);
  await screenshot(page, 'slip-expired');
  await press(page, 'Emitir nova guia');
  await sees(page, 'Guia válida até 21/02/2027');
  expect((await scanned(page, 'slip-reissued')).transactionAmount).toBe(203.99);
});
