import {createHash, randomUUID} from 'node:crypto';
import * as api from '@guiche/core/api/papers';
import {fireEvent, screen} from '@testing-library/react-native';
import * as lock from 'expo-local-authentication';
import {confirmOwner} from '@/services/device/owner-lock';
import {press} from '@/testing/actions';
import {CITY_ID, CPF, NOW} from '@/testing/fixtures';
import {renderScreen} from '@/testing/render-screen';
import {SignatureList} from './SignatureList';
import {SignatureScreen} from './SignatureScreen';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: {NONE: 0},
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));
jest.mock('@/components/organisms/pdf/PdfPages', () => {
  const {View} = require('react-native');
  return {PdfPages: props => <View testID="pages" {...props} />};
});

const bytes = new Uint8Array([37, 80, 68, 70]);
const request = {
  id: randomUUID(),
  municipalityId: CITY_ID,
  taxpayer: {document: CPF, name: 'Maria Fictícia'},
  title: 'Termo',
  state: 'pending',
  requestedAt: NOW,
  expiresAt: null,
  actedAt: null,
  declineReason: null,
  documentUrl: '/document',
};
const signButton = () => screen.getByRole('button', {name: 'Assinar'});

let now = Date.parse(NOW);
beforeEach(() => {
  // Past the minute for which the previous test's pass holds.
  now += 61_000;
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  lock.getEnrolledLevelAsync.mockResolvedValue(3);
  lock.authenticateAsync.mockReset().mockResolvedValue({success: true});
});

async function show(options = {}) {
  const {backend} = await renderScreen(SignatureScreen, {
    params: {signatureId: request.id},
    records: {signatures: [request]},
    answers(script) {
      const file = {name: 'termo.pdf', contentType: 'application/pdf', bytes};
      script.answer(api.getSignatureDocument, () => file);
      script.answer(api.startSignature, () => ({
        challenge: 'c',
        expiresAt: NOW,
      }));
      script.answer(api.decideSignature, () => ({
        ...request,
        state: 'signed',
        actedAt: NOW,
      }));
    },
    ...options,
  });
  return backend;
}

async function readAndSign() {
  const backend = await show();
  const pages = await screen.findByTestId('pages');
  expect(signButton()).toBeDisabled();
  fireEvent(pages, 'drawn', true);
  await press('Assinar');
  return backend;
}

test('passing biometrics signs the document that was shown', async () => {
  const backend = await readAndSign();
  await screen.findByText('10/03/2027 às 12:00');
  expect(lock.authenticateAsync).toHaveBeenCalledTimes(1);
  const documentSha256 = createHash('sha256').update(bytes).digest('hex');
  expect(backend.callsTo(api.decideSignature)).toMatchObject([
    {body: {challenge: 'c', documentSha256}},
  ]);
});

test.each([
  ['failed biometrics', 3, /Nada foi assinado/],
  ['a phone with no lock', 0, /Defina um PIN/],
])('%s sends nothing', async (_, level, message) => {
  lock.getEnrolledLevelAsync.mockResolvedValue(level);
  lock.authenticateAsync.mockResolvedValue({success: false});
  const backend = await readAndSign();
  await screen.findByText(message);
  expect(backend.callsTo(api.startSignature)).toEqual([]);
});

test('a pass holds for 60 s', async () => {
  await confirmOwner('?');
  lock.authenticateAsync.mockResolvedValue({success: false});
  now += 59_999;
  expect(await confirmOwner('?')).toBe('passed');
  now += 1;
  expect(await confirmOwner('?')).toBe('failed');
});

test('declining needs a reason', async () => {
  const backend = await show();
  await press('Recusar');
  await press('Confirmar recusa');
  expect(screen.getByLabelText('Motivo')).toBeOnTheScreen();
  expect(backend.callsTo(api.decideSignature)).toEqual([]);
});

test('offline, deciding is disabled with the reason', async () => {
  await show({online: false});
  expect(screen.getByRole('button', {name: 'Recusar'})).toBeDisabled();
  expect(screen.getByText(/internet para fazer isso/)).toBeOnTheScreen();
});

describe('a request past its deadline', () => {
  const records = {
    signatures: [{...request, expiresAt: '2020-01-01T00:00:00Z'}],
  };

  test('cannot be signed', async () => {
    await show({records});
    expect(screen.getByText('Solicitação expirada')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Assinar'})).toBeNull();
  });

  test('is expired in the list too', async () => {
    await renderScreen(<SignatureList />, {records});
    expect(screen.getByText('Solicitação expirada')).toBeOnTheScreen();
  });
});
