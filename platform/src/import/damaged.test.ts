import {readFileSync} from 'node:fs';
import {cp} from 'node:fs/promises';
import {basename, join} from 'node:path';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {ImportRefused} from './problems';
import {CityHall, REGISTER_SAMPLES, sample} from './testing/city-hall';

const hall = new CityHall();

const edit = fc.record({
  at: fc.nat(),
  removed: fc.oneof(fc.nat(3), fc.nat(400)),
  added: fc.oneof(
    fc.uint8Array({maxLength: 3}),
    fc.constantFrom(...'";,\n\\09{['.split('')).map(text => Buffer.from(text)),
  ),
});

function damage(bytes, {at, removed, added}) {
  const start = at % (bytes.length + 1);
  return Buffer.concat([
    bytes.subarray(0, start),
    added,
    bytes.subarray(start + removed),
  ]);
}

test.each([
  ...REGISTER_SAMPLES.map(path => `cadastro/${basename(path)}`),
  ...['pagamentos.csv', 'pagamentos.xlsx', 'retorno.ret', 'registros.jsonl'],
])('a damaged %s is read, or refused by its name', async name => {
  await hall.load(REGISTER_SAMPLES);
  await cp(sample('anexos'), join(hall.folder, 'anexos'), {recursive: true});
  const clean = readFileSync(sample(name));
  let refused = 0;
  const property = fc.asyncProperty(
    fc.array(edit, {minLength: 1, maxLength: 3}),
    async edits => {
      const file = await hall.file(basename(name), edits.reduce(damage, clean));
      await hall.load(file, {dryRun: true}).catch(error => {
        if (!(error instanceof ImportRefused)) throw error;
        expect(error.problems[0]).toContain(file);
        refused += 1;
      });
    },
  );
  await fc.assert(property, {seed: 7, numRuns: 40});
  expect(refused).toBeGreaterThan(10);
});
