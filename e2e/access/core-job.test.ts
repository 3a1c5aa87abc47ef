import {payCode} from '@guiche/platform/payments/by-code';
import {newPayer} from '@guiche/server/slips/testing/payer';
import {parsePix} from 'pix-utils';
import {expect, test} from 'vitest';
import {
  button,
  CODE_LABEL,
  field,
  heading,
  homeOf,
  press,
  sees,
} from '../support/account-screens';
import {useAccountSystem} from '../support/account-system';
import {clipboardOf} from '../support/browser';
import {debtBox, labelsOf, openTab} from '../support/debt-screens';
import {hasFocus, showsFocus, tabTo} from './keyboard';

const system = useAccountSystem();
const DEBTS = {
  'IPTU 2027': {amountCents: 30_000, dueDate: '2027-01-21'},
  'Taxa de lixo': {amountCents: 10_000, status: 'paid'},
  Alvará: {amountCents: 10_000, status: 'canceled'},
};
const LATER_DEBTS = Object.fromEntries(
  Array.from({length: 200}, (_, n) => [`ISS ${n}`, {dueDate: '2027-06-10'}]),
);
const pay = code => payCode(system.rig().platform.context, code);
const focusIsOn = target => expect.poll(() => hasFocus(target)).toBe(true);

async function use(target, key = 'Enter', by = 'Tab') {
  await tabTo(target, by);
  expect.soft(await showsFocus(target.page()), `${target}`).toBe(true);
  await target.page().keyboard.press(key);
}

async function type(target, text) {
  await tabTo(target);
  await target.page().keyboard.type(text);
  expect.soft(await showsFocus(target.page()), `${target}`).toBe(true);
  await target.page().keyboard.press('Enter');
}

async function signInByKeyboard(page, {cpf, password, email}) {
  await page.goto('/');
  await use(button(page, 'Entrar'));
  await focusIsOn(heading(page, 'Entre na sua conta'));
  await type(field(page, 'CPF'), cpf);
  await type(field(page, 'Senha'), password);
  await sees(page, /^Enviamos um código/);
  await type(field(page, CODE_LABEL), system.lastCode(email));
  await use(button(page, 'Usar este aparelho'));
  await focusIsOn(homeOf(page));
}

async function filterByKeyboard(page) {
  const chip = button(page, /^Situação:/);
  const dialog = page.getByRole('dialog');
  await use(chip);
  await focusIsOn(button(dialog, 'Fechar'));
  await page.keyboard.press('Shift+Tab');
  await focusIsOn(dialog.getByRole('radio').last());
  await page.keyboard.press('Escape');
  await focusIsOn(chip);
  await page.keyboard.press('Space');
  await use(dialog.getByRole('radio', {name: 'Em aberto'}), 'Space');
  await focusIsOn(button(page, 'Situação: Em aberto'));
}

test.each(['light', 'dark'])(
  'by keyboard alone, with the focus in sight, in %s',
  async colorScheme => {
    const payer = await newPayer(system.rig(), {...DEBTS, ...LATER_DEBTS});
    const page = await system.newPage({colorScheme});
    await signInByKeyboard(page, payer);
    await use(page.getByRole('tab', {name: 'Débitos'}), 'Enter', 'Shift+Tab');
    await focusIsOn(heading(page, 'Débitos'));
    await filterByKeyboard(page);

    await use(debtBox(page, 'IPTU 2027'), 'Space');
    await use(page.getByRole('link', {name: 'Ir para Emitir guia'}));
    await focusIsOn(button(page, 'Emitir guia'));
    await use(button(page, 'Emitir guia'));
    await focusIsOn(heading(page, 'Guia de pagamento'));
    await use(button(page, 'Voltar'));
    await focusIsOn(button(page, 'Emitir guia'));
    await page.keyboard.press('Enter');
    await use(button(page, 'Copiar código Pix'));
    await sees(page, 'Código copiado');

    await pay(await clipboardOf(page));
    await heading(page, 'Pagamento confirmado').waitFor();
    await focusIsOn(heading(page, 'Guia de pagamento'));
    await tabTo(button(page, 'Comprovante em PDF'));
  },
);

test('the focus check fails on a control that has no ring', async () => {
  const page = await system.newPage();
  await page.setContent('<button style="outline: 0; margin: 16px">Pagar');
  await page.keyboard.press('Tab');
  expect(await showsFocus(page)).toBe(false);
});

/** What a screen reader announces unasked. */
const announced = (page, role, hasText) =>
  page.getByRole(role).filter({hasText}).waitFor();

test('by labels alone: each step says what it is for, and what came of it', async () => {
  const page = await system.signIn(await newPayer(system.rig(), DEBTS));
  await button(page, /^Total em aberto, R\$\s300,00, Nada vencido$/).waitFor();
  await openTab(page, 'Débitos');
  await debtBox(page).waitFor();
  expect(await labelsOf(debtBox(page))).toEqual([
    expect.stringMatching(
      /^Selecionar IPTU 2027, R\$ 300,00, .*Casa.*Vence amanhã$/,
    ),
  ]);
  await debtBox(page).check();
  await announced(page, 'status', /1 selecionado.*R\$\s300,00/);
  await press(page, 'Emitir guia');
  await page.getByRole('img', {name: 'QR Code Pix desta guia'}).waitFor();
  await page.getByRole('img', {name: /^Linha digitável: \d \d/}).waitFor();
  expect(await page.getByRole('main').ariaSnapshot()).toMatch(
    /R\$\s300,00.*Confira no banco quem recebe.*CNPJ.*button "Copiar código Pix"/s,
  );
  await press(page, 'Copiar código Pix');
  await announced(page, 'alert', /Código copiado.*Pix Copia e Cola/);

  const code = await clipboardOf(page);
  expect(parsePix(code).transactionAmount).toBe(300);
  await pay(code);
  await announced(page, 'alert', /Pagamento confirmado.*R\$\s300,00/);
  await press(page, 'Voltar');
  await button(page, /^IPTU 2027, .*Pago$/).waitFor();
});

test('the donut has a text equivalent, and its legend the amounts', async () => {
  const page = await system.signIn(await newPayer(system.rig(), DEBTS));
  const donut = page.getByRole('img', {name: /^Gráfico/});
  await donut.waitFor();
  expect(await labelsOf(donut)).toEqual([
    'Gráfico de 3 débitos, por valor: Pagos 20,0%; Em aberto 60,0%; Cancelados 20,0%',
  ]);
  expect(await labelsOf(button(page, /%/))).toEqual([
    'Pagos, 20,0%, R$ 100,00',
    'Em aberto, 60,0%, R$ 300,00',
    'Cancelados, 20,0%, R$ 100,00',
  ]);
});
