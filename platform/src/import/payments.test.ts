import {Writable} from 'node:stream';
import {barcodeOfLine} from '@guiche/core/payments/barcode';
import {readPix} from '@guiche/core/payments/read-pix';
import {parse} from 'csv-parse/sync';
import {beforeEach, expect, test} from 'vitest';
import {exportLedger} from '../export/export';
import {reportPayments} from '../payments/record';
import {bankReturn} from './testing/bank-return';
import {CityHall, REGISTER_SAMPLES, sample} from './testing/city-hall';

let maria, slip;
const hall = new CityHall();

beforeEach(async () => {
  const city = await hall.platform.addCity();
  hall.ibgeCode = city.ibgeCode;
  await hall.load(REGISTER_SAMPLES);
  maria = await city.person('52998224725');
  slip = await maria.issue(['IPTU-2027-1']);
});

const DEBTS =
  'Código do débito;Inscrição;Tributo;Valor total;Vencimento;Situação';
const slipNow = async () =>
  (await maria.list('slips')).find(({id}) => id === slip.id);
const paidBy = (header, code, amount = '411,52') =>
  hall.loadCsv([
    `${header};Valor pago;Pago em`,
    `${code};${amount};20/01/2027`,
  ]);
const returnFile = () =>
  hall.file(
    'r.ret',
    bankReturn([
      {
        barcode: barcodeOfLine(slip.barcodeLine),
        paidOn: '2027-01-20',
        amountCents: 41152,
      },
    ]),
  );

async function exported(ledger, period = {}) {
  let text = '';
  const out = new Writable({
    write: (chunk, _, done) => done(void (text += chunk)),
  });
  await exportLedger(
    hall.context,
    {ibgeCode: hall.ibgeCode, ledger, ...period},
    out,
  );
  return parse(text, {bom: true, delimiter: ';', columns: true});
}

test.each([
  ['the sample', () => hall.load(sample('pagamentos.csv'))],
  ['the sample workbook', () => hall.load(sample('pagamentos.xlsx'))],
  ['its txid', () => paidBy('Txid', readPix(slip.pixCode).txid)],
  ['its line', () => paidBy('Linha digitável', slip.barcodeLine)],
  ['a return file', async () => hall.load(await returnFile())],
])('a slip is paid, once, by %s', async (_, pay) => {
  expect((await pay()).payments).toMatchObject({settled: 1});
  expect((await pay()).payments).toEqual({
    settled: 0,
    review: 0,
    unmatched: 0,
    repeat: 1,
  });
  expect(await slipNow()).toMatchObject({state: 'paid', review: null});
});

test("a webhook's payment listed again in a spreadsheet is exported once", async () => {
  const pix = {
    id: 'E'.repeat(32),
    source: 'pix',
    txid: readPix(slip.pixCode).txid,
    amountCents: 41152,
  };
  await reportPayments(hall.context, hall.ibgeCode, [
    {...pix, paidAt: new Date('2027-01-20T15:00:00Z')},
  ]);
  expect(
    (await paidBy('Código do débito', 'IPTU-2027-1')).payments,
  ).toMatchObject({repeat: 1});
  expect(await exported('payments')).toMatchObject([
    {
      'Código do débito': 'IPTU-2027-1',
      'Total recebido': '411,52',
      Situação: 'baixado',
      Origem: 'Pix',
    },
  ]);
  expect(await exported('payments', {to: '2027-01-19'})).toEqual([]);
});

test('a return file beside books that already list its debt as paid is no second payment', async () => {
  const books = await hall.file(
    'd.csv',
    `${DEBTS}\nIPTU-2027-1;0010020030-4;IPTU;411,52;31/03/2027;pago`,
  );
  expect((await hall.load([books, await returnFile()])).payments).toMatchObject(
    {settled: 1, review: 0},
  );
});

test('the payments of one file are judged in their order, also those of one debt', async () => {
  const other = await maria.issue(['IPTU-2027-2', 'IPTU-2027-3']);
  const paying = ({barcodeLine, amountCents}, paidOn, lacking = 0) => ({
    barcode: barcodeOfLine(barcodeLine),
    amountCents: amountCents - lacking,
    paidOn,
  });
  const file = bankReturn([
    paying(slip, '2027-01-20'),
    paying(other, '2027-01-18', 1),
    paying(slip, '2027-01-19'),
    paying(other, '2027-01-20'),
  ]);
  const {payments, notes} = await hall.load(await hall.file('r.ret', file));
  expect(payments).toMatchObject({settled: 2, review: 2});
  expect(notes.map(note => /row \d/.exec(note)[0])).toEqual(['row 3', 'row 2']);
  const reasons = (await hall.rows('payments')).map(row => row.reason);
  expect(reasons.filter(Boolean).sort()).toEqual(['duplicate', 'short']);
  expect(await hall.debt('IPTU-2027-1')).toMatchObject({
    status: 'paid',
    under_review: true,
  });
});

const PIX_ROWS = 'Código do débito;Valor pago;Pago em;EndToEndId';
const pixRow = (debtId, amount = '411,52') =>
  `${debtId};${amount};20/01/2027;${'E'.repeat(32)}`;

test.each([
  ['debts', pixRow('IPTU-2027-2')],
  ['amounts', pixRow('IPTU-2027-1', '411,53')],
])('rows of one EndToEndId with two %s are refused', async (_, second) => {
  const lines = [PIX_ROWS, pixRow('IPTU-2027-1'), second];
  expect(await hall.problemsOf(hall.loadCsv(lines))).toEqual([
    expect.stringMatching(/row 3, column "EndToEndId": .*f.csv, row 2/),
  ]);
  expect(await hall.rows('payments')).toEqual([]);
});

test('rows of one EndToEndId that agree are one payment', async () => {
  const {payments, notes} = await hall.loadCsv([
    `${PIX_ROWS};Txid`,
    `${pixRow('IPTU-2027-1')};`,
    `${pixRow('')};${readPix(slip.pixCode).txid}`,
  ]);
  expect(payments).toMatchObject({settled: 1, repeat: 1});
  expect(notes).toEqual([]);
});

test("rows may list a bank's Pix debt by debt", async () => {
  const both = await maria.issue(['IPTU-2027-2', 'IPTU-2027-3']);
  await reportPayments(hall.context, hall.ibgeCode, [
    {
      id: 'E'.repeat(32),
      source: 'pix',
      txid: readPix(both.pixCode).txid,
      amountCents: both.amountCents,
      paidAt: new Date('2027-01-20T15:00:00Z'),
    },
  ]);
  const lines = [PIX_ROWS, pixRow('IPTU-2027-2'), pixRow('IPTU-2027-3')];
  expect(await hall.loadCsv(lines)).toMatchObject({
    payments: {settled: 0, repeat: 2},
    notes: [],
  });
});

test('a row that would correct a stored payment is named as ignored', async () => {
  await hall.loadCsv([PIX_ROWS, pixRow('IPTU-2027-9')]);
  const corrected = await hall.loadCsv([PIX_ROWS, pixRow('IPTU-2027-1')]);
  expect(corrected.notes).toEqual([
    expect.stringMatching(/row 2: .*stored with another .*ignored/),
  ]);
  const same = await hall.loadCsv([PIX_ROWS, pixRow('IPTU-2027-9')]);
  expect(same.notes).toEqual([]);
});

test('a short payment is named for review', async () => {
  const {notes} = await paidBy('Linha digitável', slip.barcodeLine, '411,51');
  expect(notes).toEqual([expect.stringMatching(/row 2: .*under review/)]);
});

test('a changed amount retires the live slip, and the same amount does not', async () => {
  await hall.load(REGISTER_SAMPLES, {asOf: '2027-01-11'});
  expect(await slipNow()).toMatchObject({state: 'issued'});
  await hall.loadCsv(
    [DEBTS, 'IPTU-2027-1;0010020030-4;IPTU;420,00;31/03/2027;pendente'],
    {asOf: '2027-01-12'},
  );
  expect(await slipNow()).toMatchObject({
    state: 'expired',
    retiredBy: 'debt_changed',
  });
});

test('exported slips have a row per debt, one total, and text that stays text', async () => {
  await hall.loadCsv([
    `${DEBTS};Descrição`,
    '0007;M-20451;ISS;5,00;31/03/2027;pendente;=1+1',
  ]);
  const both = await maria.issue(['0007', 'IPTU-2027-2']);
  const rows = (await exported('slips')).filter(row =>
    row.Guia.endsWith(both.id),
  );
  expect(rows.map(row => row['Total da guia'])).toEqual(['416,52', '']);
  expect(rows).toContainEqual(
    expect.objectContaining({
      'Código do débito': "'0007",
      Descrição: "'=1+1",
      'Valor do débito': '5,00',
    }),
  );
});
