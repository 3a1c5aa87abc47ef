import {readFileSync} from 'node:fs';
import {cp} from 'node:fs/promises';
import {basename, join} from 'node:path';
import fc from 'fast-check';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {beforeEach, expect, test} from 'vitest';
import {ImportRefused} from './problems';
import {CityHall, REGISTER_SAMPLES, sample} from './testing/city-hall';

// Damage that leaves a file's container whole, and so reaches its values.

const RUNS = {seed: 11, numRuns: 60};
const hall = new CityHall();
const textOf = name => readFileSync(sample(name), 'utf8');

beforeEach(async () => {
  await hall.load(REGISTER_SAMPLES);
  await cp(sample('anexos'), join(hall.folder, 'anexos'), {recursive: true});
});

const oddText = fc.oneof(
  fc.string({unit: 'binary', maxLength: 6}),
  fc.constantFrom(
    ...['', ' ', '\0', '\\N', '\\.', '\t', '-1', '0', '0,001', '1e400', 'NaN'],
    ...['2147483648', '9'.repeat(25), '31/02/2027', '01/01/0000', '0000-01-01'],
    ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:00', '__proto__'],
    ...["');--", '{"}', '|', '../x', 'ç'.repeat(3000), 'x'.repeat(70_000)],
  ),
);

/** Swaps one of the pattern's matches for something else. */
function swapped(text, pattern, replacement) {
  const places = [...text.matchAll(pattern)];
  return fc
    .tuple(fc.noBias(fc.constantFrom(...places)), replacement)
    .map(
      ([{index, 0: old}, value]) =>
        text.slice(0, index) + value + text.slice(index + old.length),
    );
}

/** Gives how many of the files were refused. */
async function readOrRefused(name, contents) {
  let refused = 0;
  const property = fc.asyncProperty(contents, async content => {
    const file = await hall.file(basename(name), content);
    await hall.load(file, {dryRun: true}).catch(error => {
      if (!(error instanceof ImportRefused)) throw error;
      expect(error.problems[0]).toContain(file);
      expect(error.problems.join()).not.toMatch(/\p{Cc}|\[object |undefined/u);
      for (const {length} of error.problems) expect(length).toBeLessThan(1000);
      refused += 1;
    });
  });
  await fc.assert(property, RUNS);
  return refused;
}

test.each([
  ...REGISTER_SAMPLES.map(path => `cadastro/${basename(path)}`),
  'pagamentos.csv',
])('an odd cell in %s is read, or refused by its name', async name => {
  const cell = oddText.map(text => `"${text.replaceAll('"', '""')}"`);
  const files = swapped(textOf(name), /(?<=[;\n])[^;\r\n]*/g, cell);
  expect(await readOrRefused(name, files)).toBeGreaterThan(5);
});

test('so is a JSON value of any type', async () => {
  const value = fc
    .oneof(oddText, fc.jsonValue({maxDepth: 2}), fc.maxSafeInteger())
    .map(json => JSON.stringify(json));
  const values = /(?<="[a-zA-Z]+":|\[)("[^"]*"|\d+|true)/g;
  const files = swapped(textOf('registros.jsonl'), values, value);
  expect(await readOrRefused('r.jsonl', files)).toBeGreaterThan(20);
});

test.each(['pagamentos.xlsx', 'cadastro.xlsx'])(
  'so is damaged XML inside a sound %s',
  async name => {
    const parts = unzipSync(readFileSync(sample(name)));
    const pieces = /(?<=>)[^<]+|(?<==")[^"]*|<[^>]*>/g;
    const files = Object.keys(parts)
      .filter(part => /sheet\d\.xml$|Strings|styles|workbook/.test(part))
      .map(part =>
        swapped(strFromU8(parts[part]), pieces, oddText).map(xml =>
          zipSync({...parts, [part]: strToU8(xml)}),
        ),
      );
    expect(await readOrRefused(name, fc.oneof(...files))).toBeGreaterThan(10);
  },
);

test('so is a return file with other digits', async () => {
  const digits = fc.stringMatching(/^(\d{4}|0000|9999)$/);
  const files = swapped(textOf('retorno.ret'), /\d{4}/g, digits);
  expect(await readOrRefused('r.ret', files)).toBeGreaterThan(20);
});

test('a return file cut before its totals is always refused', async () => {
  const whole = textOf('retorno.ret');
  const totalsEnd = whole.lastIndexOf('Z') + 24;
  const files = fc.nat(totalsEnd - 1).map(end => whole.slice(0, end));
  expect(await readOrRefused('r.ret', files)).toBe(RUNS.numRuns);
});
