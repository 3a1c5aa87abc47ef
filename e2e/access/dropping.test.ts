import {renderPdf} from '@guiche/kit/pdf/document';
import {payCode} from '@guiche/platform/payments/by-code';
import {slips} from '@guiche/platform/slips/tables';
import {papersOf} from '@guiche/server/accounts/testing/papers';
import {newPayer} from '@guiche/server/slips/testing/payer';
import {newPhone} from '@guiche/server/sync/testing/phone';
import {parsePix} from 'pix-utils';
import {expect, test} from 'vitest';
import {
  button,
  field,
  fill,
  heading,
  press,
  sees,
} from '../support/account-screens';
import {useAccountSystem} from '../support/account-system';
import {clipboardOf} from '../support/browser';
import {openTab} from '../support/debt-screens';

const system = useAccountSystem();
const NO_CONNECTION = 'No connection. Check the internet and try again.';

const fail = route => route.abort();
const loseAnswer = route => route.fetch().then(() => route.abort());
const losesWrites = route =>
  route.request().method() === 'GET' ? route.continue() : loseAnswer(route);
const hang = () => {};

/** Mistreats the matching requests while the steps run. */
async function during(page, path, mishap, steps) {
  await page.route(`**/api/v1${path}`, mishap);
  await steps();
  await page.unrouteAll({behavior: 'ignoreErrors'});
}

async function signIn(page, {cpf, password, email}) {
  await page.goto('/');
  await press(page, 'Sign in');
  await fill(page, {CPF: cpf, Password: password});
  await during(page, '/auth/login', fail, async () => {
    await press(page, 'Sign in');
    await sees(page, NO_CONNECTION);
  });
  expect(await field(page, 'Password').inputValue()).toBe(password);
  await press(page, 'Sign in');
  await sees(page, /^We sent a code/);
  await fill(page, {'6-digit code': system.lastCode(email)});
  await press(page, 'Bind device');
  await during(page, '/debts*', fail, async () => {
    await press(page, 'Use this device');
    await heading(page, 'This could not be loaded').waitFor();
    expect(await page.getByText('Total pending').count()).toBe(0);
  });
  await sees(page, 'Total pending');
}

async function issueSlip(page) {
  await openTab(page, 'Debts');
  await page.getByRole('checkbox', {name: 'IPTU 2027'}).click();
  await during(page, '/slips', hang, async () => {
    const sent = page.waitForRequest('**/slips');
    await press(page, 'Issue slip');
    await sent;
    await page.clock.fastForward(15_000);
    await sees(page, 'The answer took too long. Try again.');
  });
  const retry = button(page.getByRole('dialog'), 'Try again');
  await during(page, '/slips', loseAnswer, async () => {
    await retry.click();
    await sees(page, NO_CONNECTION);
    await sees(page, 'Trying again does not create a second slip.');
  });
  await retry.click();
}

test('in English, a debt is paid once over a connection that fails, hangs and loses answers', async () => {
  const rig = system.rig();
  const payer = await newPayer(rig, {'IPTU 2027': {amountCents: 19_999}});
  const page = await system.newPage({locale: 'en-US'});
  await page.clock.install();
  await signIn(page, payer);
  await issueSlip(page);
  await sees(page, /^Checked on/);
  expect(await rig.platform.context.db.$count(slips)).toBe(1);

  await page.context().setOffline(true);
  await sees(page, 'No connection');
  await press(page, 'Copy Pix code');
  await sees(page, 'Code copied');
  const code = await clipboardOf(page);
  expect(parsePix(code).transactionAmount).toBe(199.99);
  await payCode(rig.platform.context, code);
  await page.context().setOffline(false);
  await heading(page, 'Payment confirmed').waitFor();
  await press(page, 'Back');
  await button(page, /^IPTU 2027, .*Paid$/).waitFor();
});

test('a password change whose answer is lost says that it may have happened', async () => {
  const citizen = await system.newCitizen();
  const page = await system.signIn(citizen);
  await page.goto('/ajustes/senha');
  await fill(page, {
    'Senha atual': citizen.password,
    'Nova senha': 'agora é outra',
  });
  await during(page, '/me/password', loseAnswer, async () => {
    await press(page, 'Salvar nova senha');
    await sees(page, /Se a senha atual for recusada, a nova já está valendo/);
  });
  await press(page, 'Salvar nova senha');
  await sees(page, 'Senha incorreta.');
});

test('a link whose answer is lost ends as linked, with no retry', async () => {
  const page = await system.signIn(await newPhone(system.rig()));
  await press(page, 'Vincular cidade');
  await page.route('**/links', losesWrites);
  await press(page, 'Rio Branco/AC, Disponível');
  await heading(page, 'Suas cidades').waitFor();
  expect(await page.getByRole('dialog').count()).toBe(0);
});

test('a signature whose answer is lost shows as signed', async () => {
  const citizen = await system.newCitizen();
  const papers = papersOf(citizen, 'Termo');
  papers.files[0].bytes = await renderPdf('Termo', pdf => pdf.text('Termo'));
  await system.rig().write(papers);
  const page = await system.signIn(citizen);
  await press(page, /^Assinaturas: 1/);
  await press(page, /^Termo, .*Pendente/);
  await press(page, 'Assinar');
  await fill(page, {Senha: citizen.password});
  await page.route('**/signatures', losesWrites);
  await press(page, 'Confirmar e assinar');
  await sees(page, 'Assinado em');
  expect(await page.getByRole('dialog').count()).toBe(0);
});
