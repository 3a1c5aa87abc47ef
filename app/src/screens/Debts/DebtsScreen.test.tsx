import {issueSlip} from '@guiche/core/api/slips';
import {MAX_DEBTS_PER_SLIP} from '@guiche/core/records/taxes';
import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import {aDebt, aLink, aSlip} from '@/testing/fixtures';
import {renderScreen} from '@/testing/render-screen';
import {DebtScreen} from './DebtScreen';
import {DebtsScreen} from './DebtsScreen';

const box = name => screen.getByRole('checkbox', {name: new RegExp(name)});
const issue = () => screen.getByRole('button', {name: 'Emitir guia'});

test('the selection adds up and stays within one city', async () => {
  const debts = [
    aDebt({description: 'Primeira', amountCents: 1999}),
    aDebt({description: 'Segunda', amountCents: 1}),
    aDebt({description: 'Distante', municipalityId: '1200401'}),
  ];
  const {backend} = await renderScreen(DebtsScreen, {
    links: [aLink(), aLink({municipalityId: '1200401', name: 'Rio Branco'})],
    records: {debts},
    answers: backend => backend.answer(issueSlip, () => aSlip()),
  });
  for (const {description} of debts) await userEvent.press(box(description));
  expect(box('Distante')).not.toBeChecked();
  expect(screen.getByRole('status')).toHaveTextContent(/2 selec.*R\$\s20,00/);
  await userEvent.press(issue());
  expect(backend.callsTo(issueSlip)).toMatchObject([
    {body: {debtIds: [debts[0].id, debts[1].id]}},
  ]);
});

/** A busy phone delivers waiting touches together, before it draws any of them. */
const pressTogether = (...targets) =>
  act(async () => targets.forEach(target => fireEvent.press(target)));

async function renderWithFirstTicked() {
  const debts = ['Primeira', 'Segunda'].map(description =>
    aDebt({description}),
  );
  const {backend} = await renderScreen(DebtsScreen, {
    records: {debts},
    answers: backend => backend.answer(issueSlip, () => aSlip()),
  });
  await userEvent.press(box('Primeira'));
  return {debts, backend};
}

test('ticks not yet drawn count for the slip', async () => {
  const {debts, backend} = await renderWithFirstTicked();
  await pressTogether(box('Segunda'), box('Primeira'), issue());
  expect(box('Primeira')).not.toBeChecked();
  expect(backend.callsTo(issueSlip)).toMatchObject([
    {body: {debtIds: [debts[1].id]}},
  ]);
});

test('no slip is asked for just after the last tick is taken back', async () => {
  const {backend} = await renderWithFirstTicked();
  await pressTogether(box('Primeira'), issue());
  expect(backend.callsTo(issueSlip)).toEqual([]);
});

test('clearing also takes a tick not yet drawn', async () => {
  await renderWithFirstTicked();
  await pressTogether(box('Segunda'), screen.getByLabelText('Limpar seleção'));
  expect(box('Segunda')).not.toBeChecked();
});

test('"select all" stops at what a slip holds, and says so', async () => {
  const debts = Array.from({length: MAX_DEBTS_PER_SLIP + 1}, () => aDebt());
  const {backend} = await renderScreen(DebtsScreen, {
    records: {debts},
    answers: backend => backend.answer(issueSlip, () => aSlip()),
  });
  await userEvent.press(screen.getByLabelText(/^Marcar todos/));
  expect(screen.getByText(/^Uma guia reúne até 500/)).toBeOnTheScreen();
  expect(screen.getByText(/^500 selecionados/)).toBeOnTheScreen();
  await userEvent.press(issue());
  expect(backend.callsTo(issueSlip)[0].body.debtIds).toHaveLength(500);
});

test('offline, debts show with their age and cannot be issued', async () => {
  await renderScreen(DebtsScreen, {records: {debts: [aDebt()]}, online: false});
  expect(screen.getByText(/^Última atualização/)).toBeOnTheScreen();
  await userEvent.press(box('IPTU 2027'));
  expect(issue()).toBeDisabled();
});

test('a debt under review shows its breakdown and whom to call', async () => {
  const parts = {principalCents: 9_000, interestCents: 820, fineCents: 180};
  const debt = aDebt({...parts, underReview: true});
  await renderScreen(DebtScreen, {
    records: {debts: [debt]},
    params: {debtId: debt.id},
  });
  expect(screen.getByText(/R\$\s8,20/)).toBeOnTheScreen();
  expect(screen.getByText(/Não pague de novo.*156/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Emitir guia'})).toBeNull();
});
