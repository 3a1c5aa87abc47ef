import {expect, test} from 'vitest';
import {
  CODE_LABEL,
  enterBindingCode,
  enterPassword,
  field,
  fill,
  heading,
  homeOf,
  press,
} from '../support/account-screens';
import {useAccountSystem} from '../support/account-system';
import {accessibilityFaults} from '../support/browser';
import {storageOf} from '../support/browser-storage';

const system = useAccountSystem();

async function register(page, {cpf, email}) {
  await page.goto('/');
  await press(page, 'Criar conta');
  await fill(page, {
    CPF: cpf,
    'Nome completo': 'Joana Fictícia',
    'E-mail': `${email.toUpperCase()} `,
    'Telefone com DDD': '+55 (68) 99999-0000',
    Senha: 'uma senha comprida',
  });
  await press(page, 'Criar conta');
}

function watchApi(page) {
  const requests = [];
  page.on('request', request => {
    if (request.url().includes('/api/')) requests.push(request);
  });
  const paths = () => requests.map(request => new URL(request.url()).pathname);
  return {requests, paths};
}

test('Welcome finds a city as people type it, and breaks no CSP rule', async () => {
  const page = await system.newPage();
  await page.addInitScript(`window.blocked = [];
    addEventListener('securitypolicyviolation', event => blocked.push(event.blockedURI));`);
  await page.goto('/');
  await page
    .getByRole('button', {name: /Rio Branco\/AC, Disponível/})
    .waitFor();
  await fill(page, {'Nome da cidade': 'sao joao dalianca'});
  await page.getByText("São João d'Aliança/GO").waitFor();
  expect(await page.getByText('Ainda não disponível').count()).toBe(1);
  expect(await page.evaluate('blocked')).toEqual([]);
  expect(await accessibilityFaults(page)).toEqual([]);
});

test('acceptance check 1: an invalid CPF gets a field error and no account', async () => {
  const page = await system.newPage();
  const {paths} = watchApi(page);
  await register(page, {cpf: '529.982.247-26', email: 'errada@example.com'});
  await page
    .getByRole('alert')
    .getByText(/CPF inválido/)
    .waitFor();
  expect(await field(page, 'CPF').getAttribute('aria-invalid')).toBe('true');
  expect(paths()).not.toContain('/api/v1/auth/register');
  expect(await accessibilityFaults(page)).toEqual([]);
});

test('the code screen survives a reload, and mails no second code', async () => {
  const person = {cpf: '529.982.247-25', email: 'joana@example.com'};
  const page = await system.newPage();
  await register(page, person);
  await page.getByText(/^Enviamos um código/).waitFor();
  await page.reload();
  await fill(page, {[CODE_LABEL]: '12'});
  expect(await accessibilityFaults(page)).toEqual([]);
  await enterBindingCode(page, () => system.lastCode(person.email));
  await homeOf(page).waitFor();
  expect(system.mailTo(person.email)).toHaveLength(1);
});

test('acceptance check 2: binding device B returns device A to Device binding', async () => {
  const citizen = await system.newCitizen();
  const first = await system.signIn(citizen);
  const second = await system.signIn(citizen);

  await heading(first, 'Vincule este aparelho').waitFor();
  await expect
    .poll(async () => (await storageOf(first)).decrypted)
    .not.toContain(citizen.cpf);
  await first.reload();
  await field(first, 'Senha').waitFor();
  expect(await field(first, CODE_LABEL).count()).toBe(0);

  await enterPassword(first, citizen);
  await enterBindingCode(first, () => system.lastCode(citizen.email));
  await press(first, 'Usar este aparelho');
  await homeOf(first).waitFor();
  await heading(second, 'Vincule este aparelho').waitFor();
});

test('after signing out, a forgotten password is reset by e-mail', async () => {
  const citizen = await system.newCitizen();
  const page = await system.signIn(citizen);
  await press(page, 'Ajustes');
  await press(page, 'Sair da conta');
  await press(page, 'Sair');
  await press(page, 'Entrar');
  await press(page, 'Esqueci a senha');
  await fill(page, {CPF: citizen.cpf});
  await press(page, 'Enviar código');
  await expect
    .poll(() => system.mailTo(citizen.email)[0].subject)
    .toContain('nova senha');
  await fill(page, {
    [CODE_LABEL]: system.lastCode(citizen.email),
    'Nova senha': 'agora eu lembro',
  });
  await press(page, 'Salvar e entrar');
  await homeOf(page).waitFor();
});

test('settings reach the server and outlive a reload', async () => {
  const citizen = await system.newCitizen();
  const page = await system.signIn(citizen);
  await press(page, 'Ajustes');
  const saved = page.waitForResponse('**/prefs');
  await page.getByRole('radio', {name: '7 dias'}).click();
  expect((await (await saved).json()).alertLeadDays).toBe(7);
  expect(await accessibilityFaults(page)).toEqual([]);

  const email = `novo-${citizen.email}`;
  await press(page, /^Trocar e-mail/);
  await fill(page, {'Novo e-mail': email, Senha: citizen.password});
  await press(page, 'Enviar código');
  await field(page, CODE_LABEL).waitFor();
  await fill(page, {[CODE_LABEL]: system.lastCode(email)});
  await press(page, 'Confirmar e-mail');
  await page.getByRole('radio', {name: 'English'}).click();
  await expect
    .poll(async () => (await storageOf(page)).raw)
    .toMatch(/language\W+en/);

  await page.reload();
  await page.getByRole('radio', {name: '7 days', checked: true}).waitFor();
  await page.getByText(email).waitFor();
});

test('reopening with nothing changed costs one sync request, under 1 KB', async () => {
  const page = await system.signIn(await system.newCitizen());
  // The server pulls a new link's other collections for a moment more.
  await expect
    .poll(async () => (await storageOf(page)).entries.join())
    .toContain('/certificates');
  await page.reload({waitUntil: 'networkidle'});

  const {requests, paths} = watchApi(page);
  const synced = page.waitForResponse('**/api/v1/sync*');
  await page.reload({waitUntil: 'networkidle'});
  const answer = await synced;
  expect(paths()).toEqual(['/api/v1/socket/ticket', '/api/v1/sync']);
  expect((await answer.json()).snapshot).toBeNull();
  const {responseBodySize, responseHeadersSize} = await requests[1].sizes();
  expect(responseBodySize + responseHeadersSize).toBeLessThan(1024);
});
