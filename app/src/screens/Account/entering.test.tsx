import * as api from '@guiche/core/api/account';
import {searchMunicipalities} from '@guiche/core/api/municipalities';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {selectPhase} from '@/store/session/selectors';
import {fill, press} from '@/testing/actions';
import {aLink, CITY_ID, CPF} from '@/testing/fixtures';
import {renderScreen} from '@/testing/render-screen';
import {refusal} from '@/testing/scripted-backend';
import {RecoverAccountScreen} from './RecoverAccountScreen';
import {RegisterScreen} from './RegisterScreen';
import {ResetPasswordScreen} from './ResetPasswordScreen';
import {SignInScreen} from './SignInScreen';
import {WelcomeScreen} from './WelcomeScreen';

const PERSON = {
  CPF: ' 529.982.247-25',
  'Nome completo': 'Maria  Fictícia ',
  'E-mail': 'Maria@Example.com ',
  'Telefone com DDD': '+55 (11) 99999-0000',
  Senha: 'senha-segura',
};
const CLEAN = {
  cpf: CPF,
  name: 'Maria Fictícia',
  email: 'maria@example.com',
  phone: '+5511999990000',
  password: 'senha-segura',
};
const campinas = aLink().municipality;
const santos = {id: '3548500', name: 'Santos', state: 'SP', available: false};

const open = Screen =>
  renderScreen(Screen, {
    phase: 'signedOut',
    answers: backend =>
      backend.answer(searchMunicipalities, ({query}) => ({
        items: query.q ? [santos] : [campinas],
        nextCursor: null,
      })),
  });

const expectPhase = (store, phase) =>
  waitFor(() => expect(selectPhase(store.getState())).toBe(phase));

test('Welcome says whether a city is available, and opens its charter', async () => {
  const {navigations} = await open(WelcomeScreen);
  await press(/Campinas\/SP, Disponível/);
  expect(navigations).toEqual([
    {name: 'Charter', params: {municipalityId: CITY_ID}},
  ]);
  fill({'Nome da cidade': 'santos'});
  await screen.findByText('Ainda não disponível');
  expect(screen.queryByRole('button', {name: /Santos/})).toBeNull();
});

test('Register shows each error on its field and sends nothing', async () => {
  const {backend} = await open(RegisterScreen);
  fill({...PERSON, CPF: '111.111.111-11', Senha: 'curta'});
  await press('Criar conta');
  expect(screen.getByLabelText('CPF')).toHaveProp('aria-invalid', true);
  expect(screen.getByText(/CPF inválido/)).toBeOnTheScreen();
  expect(screen.getByText('Use pelo menos 8 caracteres.')).toBeOnTheScreen();
  expect(backend.callsTo(api.register)).toEqual([]);
});

test('Register takes what people type, and sends it once', async () => {
  const {backend, store} = await open(RegisterScreen);
  backend.answer(api.register, () => ({token: 'new'}));
  fill(PERSON);
  await act(async () => {
    fireEvent(screen.getByLabelText('Senha'), 'submitEditing');
    fireEvent(screen.getByLabelText('Senha'), 'submitEditing');
  });
  await expectPhase(store, 'binding');
  expect(backend.callsTo(api.register)).toEqual([{body: CLEAN}]);
});

test('a CPF that is taken leads to recovery', async () => {
  const {backend, navigations} = await open(RegisterScreen);
  backend.answer(api.register, () => refusal('cpf_taken'));
  fill(PERSON);
  await press('Criar conta');
  await screen.findByText(/Este CPF já tem uma conta/);
  await press('Recuperar conta na prefeitura');
  expect(navigations).toMatchObject([{name: 'RecoverAccount'}]);
});

test.each([
  [true, 'bound'],
  [false, 'binding'],
])('Sign in with deviceBound %s goes to %s', async (deviceBound, phase) => {
  const {backend, store} = await open(SignInScreen);
  backend.answer(api.logIn, () => refusal('timeout'));
  fill({CPF, Senha: 'senha-segura'});
  await press('Entrar');
  await screen.findByText(/A resposta demorou demais/);

  backend.answer(api.logIn, () => ({token: 'new', deviceBound}));
  await press('Entrar');
  await expectPhase(store, phase);
});

test('a reset takes a pasted code, then signs in', async () => {
  const {backend, store} = await open(ResetPasswordScreen);
  backend.answer(api.sendResetCode, () => {});
  backend.answer(api.resetPassword, () => {});
  backend.answer(api.logIn, () => ({token: 'new', deviceBound: true}));
  fill({CPF});
  await press('Enviar código');
  fill({'Código de 6 dígitos': ' 123 456 ', 'Nova senha': 'outra-senha'});
  await press('Salvar e entrar');
  await expectPhase(store, 'bound');
  expect(backend.callsTo(api.resetPassword)).toEqual([
    {body: {cpf: CPF, code: '123456', password: 'outra-senha'}},
  ]);
});

test('recovery needs a city, and warns before erasing', async () => {
  const {backend, store} = await open(RecoverAccountScreen);
  backend.answer(api.recoverAccount, () => ({token: 'new'}));
  fill({...PERSON, 'Código de recuperação': 'abcd-efgh'});
  await press('Recuperar conta');
  expect(screen.getByText('Escolha a cidade na lista.')).toBeOnTheScreen();

  await press('Campinas/SP', 'radio');
  await press('Recuperar conta');
  expect(backend.callsTo(api.recoverAccount)).toEqual([]);
  await press('Apagar e recomeçar');
  await expectPhase(store, 'binding');
  expect(backend.callsTo(api.recoverAccount)).toEqual([
    {body: {...CLEAN, municipalityId: CITY_ID, code: 'ABCDEFGH'}},
  ]);
});
