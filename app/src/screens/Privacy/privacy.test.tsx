import {exportData, requestDeletion} from '@guiche/core/api/account';
import {screen, waitFor} from '@testing-library/react-native';
import {selectSession} from '@/store/session/selectors';
import {fill, press} from '@/testing/actions';
import {NOW} from '@/testing/fixtures';
import {phone} from '@/testing/phone';
import {renderScreen} from '@/testing/render-screen';
import {refusal} from '@/testing/scripted-backend';
import {DeleteDataScreen} from './DeleteDataScreen';
import {PrivacyScreen} from './PrivacyScreen';

const receipt = {protocol: 'EXC-2345', deletionRequestedAt: NOW};

async function askForDeletion(password) {
  fill({Senha: password});
  await press('Excluir meus dados');
  await press('Excluir de vez');
}

test('Privacy names whom to write to, with no account', async () => {
  await renderScreen(PrivacyScreen, {phase: 'signedOut'});
  expect(await screen.findByText('privacidade@example.com')).toBeOnTheScreen();
});

test('a wrong password deletes nothing', async () => {
  const {backend, store} = await renderScreen(DeleteDataScreen);
  backend.answer(requestDeletion, () => refusal('wrong_password'));
  await askForDeletion('errada');
  await screen.findByText('Senha incorreta.');
  expect(selectSession(store.getState()).phase).toBe('bound');
});

test('deletion takes the exported copy and the device id with it', async () => {
  const {backend, store} = await renderScreen(DeleteDataScreen);
  const {deviceId} = selectSession(store.getState());
  const bytes = new Uint8Array([123, 125]);
  backend.answer(exportData, () => ({name: 'a.json', contentType: '', bytes}));
  backend.answer(requestDeletion, () => receipt);
  await press('Baixar meus dados');
  expect(phone.files.get(phone.sharedFiles[0])).toEqual(bytes);

  await askForDeletion('senha-segura');
  await waitFor(() => expect(phone.files.size).toBe(0));
  expect(selectSession(store.getState())).toMatchObject({
    phase: 'deleted',
    receipt,
  });
  expect(phone.keychain.get('session')).not.toMatch(
    new RegExp(`${deviceId}|${receipt.protocol}`),
  );
});
