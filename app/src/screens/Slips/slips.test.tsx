import {getSlip, getSlipReceipt, issueSlip} from '@guiche/core/api/slips';
import {act, screen} from '@testing-library/react-native';
import {Share} from 'react-native';
import {PayButton} from '@/screens/Debts/components/PayButton';
import {recordSaved} from '@/store/records/slice';
import {press} from '@/testing/actions';
import {aDebt, aSlip, NOW} from '@/testing/fixtures';
import {phone} from '@/testing/phone';
import {renderScreen} from '@/testing/render-screen';
import {refusal} from '@/testing/scripted-backend';
import {SlipScreen} from './SlipScreen';
import {SlipsScreen} from './SlipsScreen';

const COPY = 'Copiar código Pix';
const debt = aDebt();
const slipFor = changes => aSlip({debtIds: [debt.id], ...changes});
const checked = slip => ({...slip, checkedAt: NOW});

function showSlip(
  slip,
  {debts = [debt], answer = () => checked(slip), ...options} = {},
) {
  return renderScreen(SlipScreen, {
    params: {slipId: slip.id},
    records: {slips: [slip], debts},
    answers: backend => backend.answer(getSlip, answer),
    ...options,
  });
}

function showButton(answer, slips = []) {
  return renderScreen(<PayButton label="Pagar" debtIds={[debt.id]} />, {
    records: {debts: [debt], slips},
    answers: backend => backend.answer(issueSlip, answer),
  });
}

test('the code is copied and shared alone, offline too', async () => {
  const slip = slipFor();
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await showSlip(slip, {online: false});
  await press(COPY);
  expect(phone.clipboard).toBe(slip.pixCode);
  expect(screen.getByText('Abra o app do seu banco.')).toBeOnTheScreen();
  await press('Compartilhar código');
  expect(share).toHaveBeenCalledWith({message: slip.pixCode});
  expect(screen.getByLabelText(/^Linha digitável: 8 1 1/)).toBeOnTheScreen();
});

test('a slip says which instalment it charges', async () => {
  const third = {...debt, instalment: 3, instalmentCount: 6};
  await showSlip(slipFor(), {debts: [third]});
  expect(screen.getAllByText(/^IPTU 2027 · Parcela 3 de 6/)).toHaveLength(2);
});

test("an amount other than the list's is explained", async () => {
  const slip = slipFor({amountCents: 10_250});
  Object.assign(slip.items[0], {principalCents: 10_000, interestCents: 250});
  await showSlip(slip);
  expect(
    screen.getByText(/100,00[^]*Juros: de R\$\s0,00 para R\$\s2,50/),
  ).toBeOnTheScreen();
});

test('a payment hides the codes, and a slower check does not undo it', async () => {
  const slip = slipFor();
  let answerLate;
  const answer = () => new Promise(resolve => (answerLate = resolve));
  const {store, backend} = await showSlip(slip, {answer});
  const record = {...slip, state: 'paid', paidAt: NOW};
  act(() => void store.dispatch(recordSaved({collection: 'slips', record})));
  await act(async () => answerLate(checked(slip)));
  expect(screen.queryByText(slip.pixCode)).toBeNull();
  const bytes = new Uint8Array([1]);
  backend.answer(getSlipReceipt, () => ({
    name: 'c.pdf',
    contentType: '',
    bytes,
  }));
  await press('Comprovante em PDF');
  expect(phone.files.get(phone.sharedFiles[0])).toEqual(bytes);
});

test('the codes go as soon as one of the debts is known to be paid', async () => {
  await showSlip(slipFor(), {debts: [{...debt, status: 'paid'}]});
  expect(screen.queryByText(COPY)).toBeNull();
  expect(screen.getByText(/Não pague esta guia/)).toBeOnTheScreen();
});

test('an expired slip asks before it is reissued', async () => {
  await showSlip(slipFor({dueDate: '2027-03-09'}));
  expect(screen.queryByText(COPY)).toBeNull();
  await press('Já paguei', 'radio');
  expect(screen.getByText(/5 minutos.*3 dias úteis/)).toBeOnTheScreen();
  expect(screen.queryByText('Emitir nova guia')).toBeNull();
  await press('Não paguei', 'radio');
  expect(screen.getByText('Emitir nova guia')).toBeOnTheScreen();
});

test.each([
  ['timeout', 'Tentar de novo'],
  ['debt_not_payable', 'Atualizar débitos'],
  ['amount_too_large', 'Mudar a seleção'],
  ['slip_rejected', '156'],
  ['amount_outdated', '156'],
])('%s has a next step', async (code, step) => {
  const {navigations} = await showButton(() => refusal(code));
  await press('Pagar');
  expect(await screen.findByText(step)).toBeOnTheScreen();
  expect(navigations).toEqual([]);
});

test("another person's slip is replaced only after the warning", async () => {
  const slip = slipFor();
  const {navigations} = await showButton(({body}) =>
    body.replace ? slip : refusal('slip_overlap', {heldByOther: true}),
  );
  await press('Pagar');
  expect(await screen.findByText(/Pergunte antes/)).toBeOnTheScreen();
  await press('Substituir por uma nova');
  expect(navigations).toEqual([{name: 'Slip', params: {slipId: slip.id}}]);
});

test('the list is grouped by state, with what is to pay first', async () => {
  const slips = [
    slipFor({dueDate: '2027-03-09'}),
    slipFor({state: 'paid', paidAt: NOW}),
    slipFor(),
  ];
  await renderScreen(SlipsScreen, {records: {slips}});
  expect(screen.getAllByRole('heading').map(one => one.props.children)).toEqual(
    ['Guias', 'A pagar', 'Pagas', 'Vencidas ou canceladas'],
  );
});
