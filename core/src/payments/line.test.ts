import {describe, expect, test} from 'vitest';
import {addDays} from '../dates/day';
import {barcodeOfLine, lineOfBarcode, withGeneralDigit} from './barcode';
import {arrecadacaoMod11, bankMod11, mod10} from './check-digits';
import {MAX_LINE_CENTS} from './compose-line';
import {dayOfFactor, dueFactorOf} from './due-factor';
import {lineGroups, spokenLine} from './format-line';
import {itfBars} from './itf';
import {readLine} from './read-line';
import {aLine} from './testing/samples';

const BANK = {kind: 'bank', code: '000'};

describe('check digits', () => {
  test('modulus 10 gives 0, never 10', () => {
    expect(['0', '19', '0000000019'].map(mod10)).toEqual([0, 0, 0]);
  });

  test.for([
    ['0', 1, 0],
    ['6', 1, 0],
    ['5', 1, 1],
    ['1', 9, 9],
  ])('modulus 11 of %s is %i at a bank, %i on a tax slip', row => {
    expect([bankMod11(row[0]), arrecadacaoMod11(row[0])]).toEqual(row.slice(1));
  });
});

describe('the due factor', () => {
  test.for([
    ['2025-02-21', 9999],
    ['2025-02-22', 1000],
    ['2049-10-13', 9999],
    ['2049-10-14', 1000],
  ])('%s is %i', ([day, factor]) => expect(dueFactorOf(day)).toBe(factor));

  test('has four digits and reads back on every day of two cycles', () => {
    for (let days = 0; days < 18_100; days++) {
      const day = addDays('2000-07-03', days);
      const factor = dueFactorOf(day);
      expect(String(factor)).toHaveLength(4);
      const near = addDays(day, days % 2 ? 4000 : -4000);
      expect(dayOfFactor(factor, near)).toBe(day);
    }
  });

  test('0000 means no due date', () => {
    expect(dayOfFactor(0, '2027-01-06')).toBeNull();
  });
});

describe('composing', () => {
  test.for([
    [{}, MAX_LINE_CENTS.arrecadacao],
    [BANK, MAX_LINE_CENTS.bank],
  ])('%o takes %i cents and not one more', ([issuer, amountCents]) => {
    expect(readLine(aLine(issuer, {amountCents}))).toMatchObject({amountCents});
    expect(() => aLine(issuer, {amountCents: amountCents + 1})).toThrow(
      expect.objectContaining({code: 'amount_too_large'}),
    );
  });

  test.for([
    [{code: '123'}, {}],
    [{...BANK, code: '801'}, {}],
    [{}, {amountCents: 0}],
    [{}, {amountCents: 19.99}],
    [{}, {dueDate: '10/02/2027'}],
    [BANK, {dueDate: '1999-01-01'}],
    [{}, {reference: '1'.repeat(18)}],
    [{}, {reference: 'A1'}],
  ])('refuses %o with %o', ([issuer, charge]) => {
    expect(() => aLine(issuer, charge)).toThrow(RangeError);
  });
});

describe.for([
  ['a tax slip', aLine(), /^(\d{11}-\d ){3}\d{11}-\d$/],
  ['a bank boleto', aLine(BANK), /^\d{5}\.\d{5}( \d{5}\.\d{6}){2} \d \d{14}$/],
])('the line of %s', ([, line, onPaper]) => {
  test('is grouped as on paper, and reads the same however it is typed', () => {
    const groups = lineGroups(line);
    expect(groups.join(' ')).toMatch(onPaper);
    for (const typed of [
      ` ${groups.join('\n')} `,
      groups.join('\u00a0').replaceAll('-', '–'),
      barcodeOfLine(line),
    ]) {
      expect(readLine(typed)).toMatchObject({ok: true, line});
    }
  });

  test('is spoken digit by digit', () => {
    expect(spokenLine(line)).toMatch(/^\d(,? \d)+$/);
    expect(spokenLine(line).replace(/\D/g, '')).toBe(line);
  });

  test('is not what the bars hold', () => {
    expect(barcodeOfLine(line)).toHaveLength(44);
    expect(() => itfBars(line)).toThrow(RangeError);
  });

  test('is refused with a letter, a digit less or a digit changed', () => {
    const other = String((Number(line[6]) + 1) % 10);
    expect(readLine(`${line}x`).fault).toBe('line_characters');
    expect(readLine(line.slice(0, -1)).fault).toBe('line_length');
    expect(readLine(line.slice(0, 6) + other + line.slice(7)).fault).toBe(
      'line_check_digit',
    );
  });
});

test.for(['817', '819', '0000'])('a value after %s is not in reais', start => {
  const line = lineOfBarcode(withGeneralDigit(start.padEnd(43, '1')));
  expect(readLine(line)).toMatchObject({ok: true, amountCents: null});
});
