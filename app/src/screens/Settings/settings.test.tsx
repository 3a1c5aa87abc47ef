import * as api from '@guiche/core/api/account';
import {screen, waitFor} from '@testing-library/react-native';
import {selectUser} from '@/store/account/selectors';
import {selectLanguage} from '@/store/display/slice';
import {selectPhase} from '@/store/session/selectors';
import {fill, press} from '@/testing/actions';
import {held} from '@/testing/held';
import {startApp, TOKEN} from '@/testing/open-app';
import {phone} from '@/testing/phone';
import {renderScreen} from '@/testing/render-screen';
import {refusal} from '@/testing/scripted-backend';
import {ChangeEmailScreen} from './ChangeEmailScreen';
import {ChangePasswordScreen} from './ChangePasswordScreen';
import {SettingsScreen} from './SettingsScreen';

const BANNER = 'As notificações estão desligadas';

test('saves the toggles and the lead, and names the device', async () => {
  const {backend, server} = await renderScreen(SettingsScreen);
  backend.answer(api.savePrefs, ({body}) => {
    server.snapshot.prefs = {...server.snapshot.prefs, ...body};
    return server.snapshot.prefs;
  });
  await press('Mensagens oficiais', 'switch');
  await press('7 dias', 'radio');
  expect(server.snapshot.prefs).toMatchObject({
    notifyMessages: false,
    notifyDebts: true,
    alertLeadDays: 7,
  });
  expect(screen.getByRole('radio', {name: '7 dias'})).toBeChecked();
  expect(screen.getByText('Pixel 8')).toBeOnTheScreen();
});

test('a toggle that is not saved goes back, and says why', async () => {
  const {backend} = await renderScreen(SettingsScreen);
  const saving = held();
  backend.answer(api.savePrefs, saving.reply);
  const toggle = () => screen.getByRole('switch', {name: /Débitos/});
  await press(/Débitos/, 'switch');
  expect(toggle()).not.toBeChecked();
  saving.release(refusal('offline'));
  await screen.findByText(/Sem conexão/);
  expect(toggle()).toBeChecked();
});

test('the banner shows until notifications are allowed', async () => {
  await renderScreen(SettingsScreen);
  await screen.findByText(BANNER);
  await press('Permitir notificações');
  expect(screen.queryByText(BANNER)).toBeNull();
});

test("a denied permission points to the phone's settings", async () => {
  phone.notifications = {granted: false, canAskAgain: false};
  await renderScreen(SettingsScreen);
  expect(
    await screen.findByRole('button', {name: 'Abrir ajustes do aparelho'}),
  ).toBeOnTheScreen();
});

test('signing out needs no answer, and keeps only the language', async () => {
  const {backend} = await renderScreen(SettingsScreen);
  backend.answer(api.logOut, held().reply);
  await press('English', 'radio');
  await press('Sair da conta');
  await press('Sair');
  await waitFor(() => expect(phone.keychain.has('cache-key')).toBe(false));
  expect(backend.requests.at(-1)).toMatchObject({
    route: {path: '/auth/logout'},
    headers: {authorization: `Bearer ${TOKEN}`},
  });
  const state = (await startApp(backend)).store.getState();
  expect(selectPhase(state)).toBe('signedOut');
  expect(selectUser(state)).toBeUndefined();
  expect(selectLanguage(state)).toBe('en');
});

test('a wrong current password is shown on its field', async () => {
  const {backend} = await renderScreen(ChangePasswordScreen);
  backend.answer(api.changePassword, () => refusal('wrong_password'));
  fill({'Senha atual': 'errada', 'Nova senha': 'senha-nova-1'});
  await press('Salvar nova senha');
  expect(screen.getByLabelText('Senha atual')).toHaveProp('aria-invalid', true);
  expect(screen.getByLabelText('Nova senha')).toHaveDisplayValue(
    'senha-nova-1',
  );
});

test('a new e-mail is kept once its code is entered', async () => {
  const {backend, server, store} = await renderScreen(ChangeEmailScreen);
  const email = 'nova@example.com';
  backend.answer(api.sendEmailChangeCode, () => {});
  backend.answer(api.changeEmail, () => ({...server.snapshot.user, email}));
  fill({'Novo e-mail': 'Nova@Example.com ', Senha: 'senha-segura'});
  await press('Enviar código');
  await screen.findByText(`Enviamos um código para ${email}.`);
  fill({'Código de 6 dígitos': '123456'});
  await press('Confirmar e-mail');
  expect(selectUser(store.getState()).email).toBe(email);
});
