import {getWholeCharter} from '@guiche/core/api/charter';
import {charterInput} from '@guiche/core/charter/schema';
import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {fill, press} from '@/testing/actions';
import {aLink, CITY_ID} from '@/testing/fixtures';
import {renderScreen} from '@/testing/render-screen';
import {keep, readKept} from './keeping';
import {ServiceScreen} from './ServiceScreen';
import {ServicesScreen} from './ServicesScreen';

const contacts = {
  phone: '156',
  email: null,
  site: null,
  address: null,
  hours: null,
};
const charterOf = (services, version = 'v1') => ({
  ...charterInput.parse({services}),
  version,
  updatedOn: '2027-01-04',
  city: {name: 'Exemplo', state: 'SP', contacts},
});
const CHARTER = charterOf([
  {
    id: 'iptu',
    title: 'Segunda via do IPTU',
    category: 'Impostos',
    action: 'second_copy',
    requirements: ['CPF', 'Inscrição'],
    channels: [{kind: 'phone', value: '0800 000 0156'}],
  },
  {
    id: 'cnd',
    title: 'Certidão negativa',
    category: 'Certidões',
    action: 'certificate',
  },
]);
const answers = backend => {
  backend.answer(getWholeCharter, ({query}) => ({
    charter: query.version === 'v1' ? null : CHARTER,
  }));
};
const openService = (serviceId, options = {links: [aLink()]}) =>
  renderScreen(ServiceScreen, {
    ...options,
    answers,
    params: {municipalityId: CITY_ID, serviceId},
  });

test("the tab searches a linked city's charter in everyday words", async () => {
  const {navigations} = await renderScreen(ServicesScreen, {
    links: [aLink()],
    answers,
  });
  await screen.findByText('2 serviços');
  fill({'Buscar serviço': 'nada consta'});
  await screen.findByText('1 serviço');
  await press(/^Certidão negativa/);
  expect(navigations).toEqual([
    {
      name: 'CharterService',
      params: {municipalityId: CITY_ID, serviceId: 'cnd'},
    },
  ]);
  fill({'Buscar serviço': 'xkwzqy'});
  await screen.findByText('Nenhum serviço encontrado');
  expect(screen.getByRole('link', {name: 'Por telefone, 156'})).toBeTruthy();
});

test('a service counts its ticks, calls, and leads to the debts', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const {navigations} = await openService('iptu');
  await press('CPF', 'checkbox');
  expect(screen.getByText('1 de 2 separados')).toBeTruthy();
  await press(/^Por telefone/, 'link');
  expect(openURL).toHaveBeenCalledWith('tel:08000000156');
  await press('Ver débitos e emitir guia');
  expect(navigations).toEqual([
    {
      name: 'Main',
      params: {screen: 'Debts', params: {municipalityId: CITY_ID}},
    },
  ]);
});

test.each([
  [{links: [aLink()]}, 'Emitir certidão', 'CertificateRequest'],
  [{links: []}, 'Vincular cidade para fazer pelo app', 'LinkCity'],
  [{phase: 'signedOut'}, 'Entrar para fazer pelo app', 'SignIn'],
])('a certificate leads to the next step %#', async (options, label, route) => {
  const {navigations} = await openService('cnd', options);
  await press(label);
  expect(navigations.map(({name}) => name)).toEqual([route]);
});

test('a withdrawn service says so', async () => {
  await openService('antigo');
  expect(await screen.findByText('Serviço não encontrado')).toBeTruthy();
});

test('large charters are kept in parts, and the oldest makes room', async () => {
  const stored = new Map();
  const vault = {
    getItem: async key => stored.get(key) ?? null,
    setItem: async (key, text) => void stored.set(key, text),
    removeItem: async key => void stored.delete(key),
  };
  const large = charterOf(
    Array.from({length: 100}, (_, at) => ({
      id: `${at}`,
      title: 'T',
      description: 'ã'.repeat(18_000),
    })),
  );
  const [first] = keep(vault, [], 'a', large);
  expect(first.parts).toBeGreaterThan(2);
  expect(await readKept(vault, first)).toEqual(large);
  const kept = keep(vault, keep(vault, [first], 'b', CHARTER), 'c', large);
  expect(kept.map(({id}) => id)).toEqual(['c', 'b']);
  expect(await readKept(vault, first)).toBeNull();
});
