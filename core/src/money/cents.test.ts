import fc from 'fast-check';
import {expect, test} from 'vitest';
import {centsToDecimal, decimalToCents, formatCents, sumCents} from './cents';

const RUNS = {seed: 11, numRuns: 5000};
const anyCents = fc.bigInt(0n, 999_999_999_999n).map(Number);

test('no amount up to R$ 1.000 loses a cent on the way through text', () => {
  const all = Array.from({length: 100_001}, (_, cents) => cents);
  const wrong = all.filter(n => decimalToCents(centsToDecimal(n)) !== n);
  expect(wrong).toEqual([]);
});

test('nor does a larger one', () => {
  fc.assert(
    fc.property(anyCents, n => decimalToCents(centsToDecimal(n)) === n),
    RUNS,
  );
});

test.for([
  ['19.99', 1999],
  ['19.9', 1990],
  ['250', 25_000],
  ['0.01', 1],
])('%s reais are %i cents', ([text, cents]) => {
  expect(decimalToCents(text)).toBe(cents);
});

test.for(['', '19,99', '1.234', '1.234.50', '-1.00', '1e3', ' 1.00', '1.00\n'])(
  '%j is no amount',
  text => expect(decimalToCents(text)).toBeNull(),
);

test("reais are written as Brazil's locale writes them", () => {
  const {format} = new Intl.NumberFormat('pt-BR', {
    style: 'currency',
    currency: 'BRL',
  });
  expect([123_450, 5, -100].map(formatCents)).toEqual([
    'R$\u00a01.234,50',
    'R$\u00a00,05',
    '-R$\u00a01,00',
  ]);
  fc.assert(
    fc.property(anyCents, n => formatCents(n) === format(n / 100)),
    RUNS,
  );
});

test('sums are exact', () => {
  expect(sumCents([{amountCents: 10}, {amountCents: 20}])).toBe(30);
});
