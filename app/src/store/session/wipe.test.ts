import {requestDeletion} from '@guiche/core/api/account';
import {listRoutes} from '@guiche/core/api/lists';
import {sync} from '@guiche/core/api/sync';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {waitFor} from '@testing-library/react-native';
import {saveFile} from '@/services/device/files';
import {accountFacade} from '@/services/facades/account';
import {aDebt, CITY_ID, CPF, NOW} from '@/testing/fixtures';
import {held} from '@/testing/held';
import {openApp, startApp, TOKEN} from '@/testing/open-app';
import {phone} from '@/testing/phone';
import {refusal} from '@/testing/scripted-backend';
import {wipeSteps} from '../features';
import {syncNow} from '../sync/thunks';
import {selectPhase, selectSession} from './selectors';
import {wipe} from './thunks';

const signOut = wipe({phase: 'signedOut'});

async function openWithData() {
  const app = await openApp({records: {debts: [aDebt()]}});
  const bytes = new Uint8Array(1);
  saveFile({name: 'guia.pdf', contentType: 'application/pdf', bytes}, CITY_ID);
  await app.store.dispatch((_, __, {flush}) => flush());
  return app;
}

async function expectNothingLeft({store}) {
  await store.dispatch((_, __, {flush}) => flush());
  await waitFor(() =>
    expect(phone.keychain.get('session')).not.toMatch(/wiping|token-of/),
  );
  expect(JSON.stringify(store.getState())).not.toMatch(
    new RegExp(`${CPF}|${TOKEN}|${CITY_ID}|IPTU`),
  );
  expect((await AsyncStorage.getAllKeys()).sort()).toEqual([
    'installed',
    'persist:display',
  ]);
  expect([...phone.keychain.keys()]).toEqual(['session']);
  expect(phone.files.size).toBe(0);
}

test('signing out leaves no cache, key, token or file', async () => {
  const app = await openWithData();
  const {deviceId} = selectSession(app.store.getState());
  await app.store.dispatch(signOut);
  await expectNothingLeft(app);
  expect(selectSession(app.store.getState()).deviceId).toBe(deviceId);
});

test.each([
  ['device_inactive', 'binding'],
  ['unauthenticated', 'signedOut'],
])('%s wipes, and the app reopens as %s', async (code, phase) => {
  const app = await openWithData();
  app.backend.answer(sync, () => refusal(code));
  await app.store.dispatch(syncNow());
  await expectNothingLeft(app);
  const {store} = await startApp(app.backend);
  expect(selectSession(store.getState())).toMatchObject({phase, token: null});
});

test('a list that arrives after the wipe writes nothing', async () => {
  const app = await openWithData();
  const late = held();
  app.backend.answer(listRoutes.debts, late.reply);
  app.server.snapshot.links[0].versions.debts++;
  const syncing = app.store.dispatch(syncNow());
  await late.asked;
  await app.store.dispatch(signOut);
  late.release({items: [aDebt()], nextCursor: null});
  await syncing;
  await expectNothingLeft(app);
});

test('the deletion protocol arrives even if the socket ends first', async () => {
  const {store, backend, services} = await openApp();
  const receipt = {protocol: 'ABC', deletionRequestedAt: NOW};
  backend.answer(requestDeletion, async () => {
    await store.dispatch(signOut);
    return receipt;
  });
  const answer = await accountFacade(services.call).requestDeletion({
    password: 'senha-certa',
  });
  expect(answer).toEqual({ok: true, value: receipt});
});

test('a wipe that fails in part is finished at the next start', async () => {
  const app = await openWithData();
  const step = jest.fn().mockRejectedValueOnce(new Error('busy'));
  wipeSteps.push(step);
  await app.store.dispatch(signOut);
  expect(phone.files.size).toBe(0);
  await expectNothingLeft(await startApp(app.backend));
  expect(step).toHaveBeenCalledTimes(2);
  wipeSteps.pop();
});

test.each([
  ['a reinstall that kept the keychain', () => AsyncStorage.clear()],
  ['a restore that lost the keychain', () => phone.keychain.clear()],
])('%s starts signed out and clean', async (_, damage) => {
  const {backend} = await openWithData();
  await damage();
  const app = await startApp(backend);
  expect(selectPhase(app.store.getState())).toBe('signedOut');
  await expectNothingLeft(app);
});
