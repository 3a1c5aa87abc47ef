import fc from 'fast-check';
import {isCNPJ, isCPF} from 'validation-br';
import {expect, test} from 'vitest';
import {formatTaxId, readCnpj, readCpf} from './tax-id';

const ENDINGS = Array.from({length: 100}, (_, n) => String(n).padStart(2, '0'));

test.for([
  '01234567890',
  '012.345.678-90',
  ' 012 345 678 90\n',
  '012.345.678/90',
  '\u202a012.345.678–90\u202c',
  '\ufeff012.345.678\u201190',
])('CPF %j keeps its leading zero', typed => {
  expect(readCpf(typed)).toBe('01234567890');
});

test.for(['1234567890', '012345678901', '012.345.678-91', '01234567890a', ''])(
  '%j is no CPF',
  typed => expect(readCpf(typed)).toBeNull(),
);

test.for([...'0123456789'])('a run of %s is refused', digit => {
  expect(readCpf(digit.repeat(11))).toBeNull();
  expect(readCnpj(digit.repeat(14))).toBeNull();
});

test("a CNPJ's letters are kept, read and shown", () => {
  expect(readCnpj('12.abc.345/01de-35')).toBe('12ABC34501DE35');
  expect(formatTaxId('12ABC34501DE35')).toBe('12.ABC.345/01DE-35');
  expect(readCnpj('12.ABC.345/01DE-34')).toBeNull();
});

test.for([
  ['CPF', /^[0-9]{9}$/, readCpf, isCPF],
  ['CNPJ', /^[0-9A-Z]{12}$/, readCnpj, isCNPJ],
])('another library agrees on every %s ending', ([, root, read, accepts]) => {
  fc.assert(
    fc.property(fc.stringMatching(root), start => {
      const all = ENDINGS.map(ending => start + ending);
      const valid = all.filter(id => read(id));
      expect(valid).toEqual(all.filter(id => accepts(id)));
      expect(valid.map(id => read(formatTaxId(id)))).toEqual(valid);
    }),
    {seed: 13, numRuns: 200},
  );
});
