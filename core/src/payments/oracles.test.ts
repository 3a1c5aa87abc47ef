import validator from 'boleto-brasileiro-validator';
import broleto from 'broleto';
import fc from 'fast-check';
import JsBarcode from 'jsbarcode';
import {parsePix} from 'pix-utils';
import {Boleto} from 'validation-br/boleto';
import {expect, test} from 'vitest';
import {addDays} from '../dates/day';
import {barcodeOfLine} from './barcode';
import {composeLine, MAX_LINE_CENTS} from './compose-line';
import {composePix} from './compose-pix';
import {ITF_WIDTH, itfBars} from './itf';
import {KEY} from './testing/samples';

// None of these libraries is used by the product.

const SLIPS = 10_000;
const RESTART = '2025-02-22';
const NAMES = [
  'Prefeitura Municipal de São José do Vale do Rio Preto',
  "Município de São João d'Aliança",
  'Camaçari',
  'Itaú de Minas – Secretaria da Fazenda nº 1',
  'Xangri-lá',
];

/** Every count of digits is as likely, and both limits come up. */
function amounts(max) {
  const digits = fc.integer({min: 1, max: String(max).length});
  return fc.oneof(
    {weight: 1, arbitrary: fc.constantFrom(1, max)},
    {
      weight: 30,
      arbitrary: digits.chain(count =>
        fc
          .bigInt(10n ** BigInt(count - 1), 10n ** BigInt(count) - 1n)
          .map(Number),
      ),
    },
  );
}

const slips = fc.sample(
  fc.record({
    taxCents: amounts(MAX_LINE_CENTS.arrecadacao),
    bankCents: amounts(MAX_LINE_CENTS.bank),
    modulus: fc.constantFrom(10, 11),
    days: fc.integer({min: -1500, max: 1500}),
    reference: fc.stringMatching(/^[0-9]{1,17}$/),
    txid: fc.stringMatching(/^[A-Za-z0-9]{1,25}$/),
    key: fc.constantFrom(KEY, '12345678000195', 'pix@example.com'),
    name: fc.constantFrom(...NAMES),
    city: fc.constantFrom(...NAMES),
  }),
  {seed: 2027, numRuns: SLIPS, unbiased: true},
);

function lineOf(slip, issuer, amountCents) {
  const dueDate = addDays(RESTART, slip.days);
  return composeLine(issuer, {...slip, amountCents, dueDate});
}

const taxLineOf = slip =>
  lineOf(slip, {...slip, kind: 'arrecadacao', code: '0000'}, slip.taxCents);
const bankLineOf = slip =>
  lineOf(slip, {kind: 'bank', code: '000'}, slip.bankCents);
const centsOf = reais => Math.round(reais * 100);

test('the sample reaches both limits and both sides of the restart', () => {
  const seen = name => slips.map(slip => slip[name]);
  expect(seen('taxCents')).toEqual(
    expect.arrayContaining([1, MAX_LINE_CENTS.arrecadacao]),
  );
  expect(seen('bankCents')).toEqual(
    expect.arrayContaining([1, MAX_LINE_CENTS.bank]),
  );
  expect(seen('days')).toEqual(expect.arrayContaining([-1, 0]));
});

test('pix-utils reads every Pix code with its key, txid and amount', () => {
  for (const slip of slips) {
    const pix = parsePix(composePix({...slip, amountCents: slip.taxCents}));
    expect(pix).toMatchObject({
      type: 'STATIC',
      pixKey: slip.key,
      txid: slip.txid,
      merchantName: expect.stringMatching(/^[A-Za-z0-9 ]{1,25}$/),
      merchantCity: expect.stringMatching(/^[A-Za-z0-9 ]{1,15}$/),
    });
    expect(centsOf(pix.transactionAmount)).toBe(slip.taxCents);
  }
});

test('one library accepts every 48-digit line, another reads its amount', () => {
  for (const slip of slips) {
    const line = taxLineOf(slip);
    expect(validator.boleto(line, true)).toBe(true);
    const boleto = new broleto.Boleto(line);
    expect(centsOf(boleto.amount())).toBe(slip.taxCents);
  }
});

test('two libraries accept every 47-digit line, its amount and due day', () => {
  for (const slip of slips) {
    const line = bankLineOf(slip);
    expect(validator.boleto(line, true)).toBe(true);
    const boleto = new Boleto(line);
    expect(boleto.toBarcode()).toBe(barcodeOfLine(line));
    expect(centsOf(boleto.amount)).toBe(slip.bankCents);
    expect(boleto.expiresAt.toISOString().slice(0, 10)).toBe(
      addDays(RESTART, slip.days),
    );
  }
});

test('JsBarcode draws the same bars', () => {
  for (const slip of slips) {
    const barcode = barcodeOfLine(taxLineOf(slip));
    const theirs = {};
    JsBarcode(theirs, barcode, {format: 'ITF'});
    const ours = Array(ITF_WIDTH).fill(0);
    for (const {x, width} of itfBars(barcode)) ours.fill(1, x, x + width);
    expect(ours.join('')).toBe(theirs.encodings[0].data);
  }
});
