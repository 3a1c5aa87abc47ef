import {formatCents, centsToDecimal} from '@guiche/core/money/cents';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {Unreadable} from '../problems';
import {readAmount} from './amount';
import {DateReader} from './dates';
import {readDeadline} from './deadline';
import {readDocument} from './document';
import {readBarcode} from './payment';
import {readCode, readEmail} from './text';

const dates = (dateOrder?) =>
  new DateReader({timeZone: 'America/Rio_Branco', dateOrder});

test.each([
  ['R$ 1.234,56', 123456],
  ['1234.56', 123456],
  ['1,234.56', 123456],
  ['1\u00a0234,56', 123456],
  ['9999.9', 999990],
  ['1234', 123400],
  ['1.234.567', 123456700],
  ['R$ -', 0],
  [',5', 50],
  ['1234,5000', 123450],
  [19.99, 1999],
  [19.989999999999998, 1999],
  ['19.989999999999998', 1999],
  [1234.56 - 1200, 3456],
  [98765.43 - 98765.42, 1],
  [0.3 - 0.1 - 0.2, 0],
])('the amount %s is %i cents', (cell, cents) => {
  expect(readAmount(cell)).toBe(cents);
});

test.each([
  ['1.234', /ambiguous/],
  ['R$ 1,234', /ambiguous/],
  ['-5,00', /negative/],
  ['(5,00)', /negative/],
  [-5, /negative/],
  [10.005, /fraction of a cent/],
  ['1.23.45', /not an amount/],
  ['1,2E+3', /not an amount/],
  ['2%', /not an amount/],
  ['US$ 5,00', /not an amount/],
  ['1000000000,00', /above/],
])('the amount %s is refused', (cell, why) => {
  expect(() => readAmount(cell)).toThrow(why);
});

test('no spelling of an amount loses a cent', () => {
  const property = fc.property(
    fc.integer({min: 0, max: 99_999_999_999}),
    cents => {
      for (const cell of [
        formatCents(cents),
        centsToDecimal(cents),
        cents / 100,
      ]) {
        expect(readAmount(cell)).toBe(cents);
      }
    },
  );
  fc.assert(property, {seed: 7, numRuns: 5000});
});

test.each([
  '31/01/2027',
  '2027-01-31',
  '31/01/27',
  '31-1-2027',
  '31.01.2027',
  '20270131',
  '31012027',
  '31/jan/2027',
  '31 de janeiro de 2027',
  '31/01/2027 23:59',
  '2027-01-31T00:00:00',
  new Date('2027-01-30T23:59:59.999Z'),
])('%s is the last day of January', cell => {
  expect(dates().day(cell, 1)).toBe('2027-01-31');
});

test.each([
  '31/02/2027',
  '01/31/2027',
  '46418',
  '31/01',
  '31/01/0027',
  '30/12/1899',
])('the date %s is refused', cell =>
  expect(() => dates().day(cell, 1)).toThrow(Unreadable),
);

test.each([
  [['10/02/2027', '10/03/2027'], undefined],
  [['1/2/2027'], '1/2/2027'],
  [['1/2/2027', '25/2/2027'], undefined],
  [['2027-01-31', '01/02/2027'], '01/02/2027'],
])('in a column of %j the date in doubt is %s', (cells, doubted) => {
  const [unstated, stated] = [dates(), dates('day-first')];
  for (const cell of cells)
    [unstated, stated].forEach(reader => reader.day(cell, 1));
  expect(unstated.doubt()?.text).toBe(doubted);
  expect(stated.doubt()).toBeUndefined();
});

test("a time with no zone is the city's", () => {
  expect(dates().instant('10/02/2027 23:30', 1)).toBe(
    '2027-02-11T04:30:00.000Z',
  );
  expect(dates().instant('10/02/2027', 1)).toBe('2027-02-10T17:00:00.000Z');
  expect(dates().instant('2027-02-10T23:30:00-03:00', 1)).toBe(
    '2027-02-11T02:30:00.000Z',
  );
  expect(dates('month-first').day('1/2/2027', 1)).toBe('2027-01-02');
});

test.each([
  ['1234567890', undefined, '01234567890'],
  [1234567890, undefined, '01234567890'],
  ['191', 'person', '00000000191'],
  ['191', 'company', '00000000000191'],
  ['000.000.001-91', undefined, '00000000191'],
  ['360305000104', undefined, '00360305000104'],
  ['12.abc.345/01de-35', undefined, '12ABC34501DE35'],
  ["'01234567890", undefined, '01234567890'],
])('the document %s (%s) is %s', (cell, type, document) => {
  expect(readDocument(cell, type)).toBe(document);
});

test.each([
  ['191', undefined, /CPF 00000000191 or the CNPJ 00000000000191/],
  ['529.982.247-26', undefined, /not a valid/],
  ['111.111.111-11', undefined, /not a valid/],
  ['529.982.247-25', 'company', /not a valid CNPJ/],
  ['1,12223E+13', undefined, /formatted as text/],
])('the document %s (%s) is refused', (cell, type, why) => {
  expect(() => readDocument(cell, type)).toThrow(why);
});

test.each([
  ['Imediato', {kind: 'immediate'}],
  ['Até 10 dias úteis', {kind: 'upTo', max: 10, unit: 'businessDays'}],
  ['entre 1 e 3 meses', {kind: 'between', min: 1, max: 3, unit: 'months'}],
  [15, {kind: 'upTo', max: 15, unit: 'days'}],
])('the deadline %s', (cell, deadline) => {
  expect(readDeadline(cell)).toEqual(deadline);
});

test('any cell is read, or refused in words', () => {
  const readers = [
    readAmount,
    readDocument,
    readCode,
    readEmail,
    readBarcode,
    readDeadline,
    cell => dates().instant(cell, 1),
  ];
  const nearly = fc.string({unit: fc.constantFrom(...'0129/-.,: TZ+R$')});
  const cell = fc.oneof(
    nearly,
    fc.string({unit: 'binary'}),
    fc.double(),
    fc.date(),
    fc.boolean(),
  );
  const property = fc.property(
    cell,
    fc.constantFrom(...readers),
    (cell, read) => {
      try {
        read(cell);
      } catch (error) {
        expect(error).toBeInstanceOf(Unreadable);
      }
    },
  );
  fc.assert(property, {seed: 7, numRuns: 10_000});
});

test('eight digits follow the order that was given', () => {
  expect(dates().day('01022027', 1)).toBe('2027-02-01');
  expect(dates('month-first').day('01022027', 1)).toBe('2027-01-02');
  expect(dates('month-first').day('20270201', 1)).toBe('2027-02-01');
});

test('a workbook that took for dates only the days up to 12 has swapped them', () => {
  const swappedIn = cells => {
    const reader = dates('day-first');
    cells.forEach((cell, index) => reader.day(cell, index + 2));
    return reader.swapped()?.row;
  };
  const [early, late] = [new Date('2027-10-03'), new Date('2027-10-20')];
  expect(swappedIn(['31/03/2027', early])).toBe(3);
  expect(swappedIn(['31/03/2027', early, late])).toBeUndefined();
  expect(swappedIn(['31/03/2027', new Date('2027-03-03')])).toBeUndefined();
  expect(swappedIn(['31/03/2027', '2027-10-03'])).toBeUndefined();
  expect(swappedIn([early])).toBeUndefined();
});
