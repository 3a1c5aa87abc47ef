import {deleteLink, updateLink} from '@guiche/core/api/municipalities';
import {screen, userEvent} from '@testing-library/react-native';
import {renderScreen} from '@/testing/render-screen';
import {refusal} from '@/testing/scripted-backend';
import {CitiesScreen} from './CitiesScreen';

const button = name => screen.getByRole('button', {name});

test('a star that the server did not take goes back', async () => {
  const {backend} = await renderScreen(CitiesScreen);
  backend.answer(updateLink, () => refusal('timeout'));
  await userEvent.press(screen.getByRole('checkbox'));
  expect(backend.callsTo(updateLink)).toMatchObject([{body: {favorite: true}}]);
  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

test('unlinking asks first, and a failure keeps the city', async () => {
  const {backend, store} = await renderScreen(CitiesScreen);
  backend.answer(deleteLink, () => refusal('timeout'));
  await userEvent.press(button('Desvincular Campinas/SP'));
  expect(backend.callsTo(deleteLink)).toEqual([]);
  await userEvent.press(button('Desvincular'));
  expect(await screen.findByText(/demorou demais/)).toBeOnTheScreen();
  expect(store.getState().account.snapshot.links).toHaveLength(1);
});

test('linking is disabled offline', async () => {
  await renderScreen(CitiesScreen, {online: false});
  expect(button('Conecte-se para vincular cidades')).toBeDisabled();
});
