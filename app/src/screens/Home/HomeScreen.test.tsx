import {listRoutes} from '@guiche/core/api/lists';
import {issueSlip} from '@guiche/core/api/slips';
import {screen, userEvent} from '@testing-library/react-native';
import {aDebt, aLink, anOffer, aSlip} from '@/testing/fixtures';
import {renderScreen} from '@/testing/render-screen';
import {refusal} from '@/testing/scripted-backend';
import {HomeScreen} from './HomeScreen';

const button = name => screen.getByRole('button', {name});

test('with no debts there is no chart', async () => {
  await renderScreen(HomeScreen);
  expect(screen.getByText('Nenhum débito')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Gráfico/)).toBeNull();
});

test('debts that failed to load are not shown as none', async () => {
  await renderScreen(HomeScreen, {
    answers: backend =>
      backend.answer(listRoutes.debts, () => refusal('timeout')),
  });
  expect(button('Tentar de novo')).toBeOnTheScreen();
  expect(screen.queryByText('Nenhum débito')).toBeNull();
  expect(screen.queryByText('Total em aberto')).toBeNull();
});

test('an offer is issued in one tap and never added to the total', async () => {
  const debts = [aDebt(), aDebt({dueDate: '2027-04-20'})];
  const debtIds = debts.map(debt => debt.id);
  const offer = anOffer({debtIds, amountCents: 18_000, savingCents: 2_000});
  const {backend} = await renderScreen(HomeScreen, {
    records: {debts, offers: [offer]},
    answers: backend => backend.answer(issueSlip, () => aSlip({debtIds})),
  });
  expect(button(/^Total em aberto, R\$\s200,00/)).toBeOnTheScreen();
  expect(screen.getByText(/Economize R\$\s20,00/)).toBeOnTheScreen();
  expect(screen.getByText(/Vale até 20\/03\/2027/)).toBeOnTheScreen();
  await userEvent.press(button('Pagar cota única'));
  expect(backend.callsTo(issueSlip)).toMatchObject([
    {body: {debtIds, offerId: offer.id}},
  ]);
});

test("it says which city's totals are old", async () => {
  const acre = {municipalityId: '1200401', name: 'Rio Branco'};
  await renderScreen(HomeScreen, {
    links: [aLink(), aLink({...acre, reachable: false})],
    records: {debts: [aDebt()]},
  });
  expect(screen.getByText(/^Os valores de Rio Branco/)).toBeOnTheScreen();
  expect(button('Pagar com Pix')).toBeEnabled();
});
