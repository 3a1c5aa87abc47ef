import * as api from '@guiche/core/api/account';
import {act, screen, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {selectSession} from '@/store/session/selectors';
import {endRefusedSession} from '@/store/session/thunks';
import {fill, press} from '@/testing/actions';
import {aSnapshot, CPF} from '@/testing/fixtures';
import {phone} from '@/testing/phone';
import {renderScreen} from '@/testing/render-screen';
import {refusal} from '@/testing/scripted-backend';
import {DeviceBindingScreen} from './DeviceBindingScreen';

const CODE = {'Código de 6 dígitos': '123456'};

const open = ({replaces = null, mail = () => {}} = {}) =>
  renderScreen(DeviceBindingScreen, {
    phase: 'binding',
    answers(backend) {
      const emailHint = 'm***@example.com';
      backend.answer(api.getBinding, () => ({emailHint, replaces}));
      backend.answer(api.sendDeviceCode, mail);
      backend.answer(api.bindDevice, ({body}) =>
        body.code === '123456' ? {token: 'bound'} : refusal('invalid_code'),
      );
    },
  });

const expectBound = store =>
  waitFor(() =>
    expect(selectSession(store.getState())).toMatchObject({
      phase: 'bound',
      token: 'bound',
    }),
  );

test('binds with the right code, then registers the push token', async () => {
  const {backend, store} = await open();
  await screen.findByText(/Enviamos um código para m\*\*\*@example.com/);
  fill({'Código de 6 dígitos': '000000'});
  await press('Vincular aparelho');
  await screen.findByText(/Código incorreto/);

  fill(CODE);
  await press('Vincular aparelho');
  await expectBound(store);
  expect(backend.callsTo(api.sendDeviceCode)).toHaveLength(1);
  expect(backend.callsTo(api.bindDevice)[1].body.platform).toBe(Platform.OS);
  expect(backend.callsTo(api.setPushToken)).toEqual([
    {body: {pushToken: 'push-token'}},
  ]);
});

test('binds when notifications are denied', async () => {
  phone.allowsNotifications = false;
  const {backend, store} = await open();
  fill(CODE);
  await press('Vincular aparelho');
  await expectBound(store);
  expect(phone.notifications.canAskAgain).toBe(false);
  expect(backend.callsTo(api.setPushToken)).toEqual([]);
});

test('asks before replacing another device', async () => {
  const {backend, store} = await open({replaces: aSnapshot().device});
  fill(CODE);
  await press('Vincular aparelho');
  await screen.findByText(/Pixel 8/);
  await press('Cancelar');
  expect(backend.callsTo(api.bindDevice)).toEqual([]);

  await press('Vincular aparelho');
  await press('Usar este aparelho');
  await expectBound(store);
});

test('a code that was not mailed is not said to be', async () => {
  await open({mail: () => refusal('mail_unavailable')});
  await screen.findByText(/Não conseguimos enviar o e-mail/);
  expect(screen.queryByText(/Enviamos um código/)).toBeNull();
});

test('a replaced device asks for CPF and password first', async () => {
  const {backend, store} = await open();
  await act(() => store.dispatch(endRefusedSession('device_inactive')));
  expect(screen.queryByLabelText('Código de 6 dígitos')).toBeNull();

  backend.answer(api.logIn, () => ({token: 'again', deviceBound: false}));
  fill({CPF, Senha: 'senha-segura'});
  await press('Entrar');
  await screen.findByLabelText('Código de 6 dígitos');
  expect(backend.callsTo(api.sendDeviceCode)).toHaveLength(2);
});
