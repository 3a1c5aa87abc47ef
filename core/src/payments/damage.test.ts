import fc from 'fast-check';
import {expect, test} from 'vitest';
import {readLine} from './read-line';
import {readPix} from './read-pix';
import {aLine, aPix, dynamicPix, sealed} from './testing/samples';

const RUNS = {seed: 3, numRuns: 5000};
const amountCents = fc.integer({min: 1, max: 2_000_000_000});
const pix = fc.oneof(
  amountCents.map(cents => aPix({amountCents: cents})),
  fc.nat().map(n => dynamicPix(`pix.example.com/cobv/${n}`)),
);
const taxLine = amountCents.map(cents => aLine({}, {amountCents: cents}));
const line = fc.oneof(
  taxLine,
  amountCents.map(cents =>
    aLine({kind: 'bank', code: '000'}, {amountCents: cents}),
  ),
);
const junk = fc.oneof(
  fc.string({unit: 'binary', maxLength: 3}),
  fc.stringMatching(/^[0-9 .*]{0,3}$/),
);

function spliced(code, removed, inserted) {
  return fc
    .tuple(code, fc.nat(), removed, inserted)
    .map(([good, place, count, text]) => {
      const at = place % good.length;
      return {good, bad: good.slice(0, at) + text + good.slice(at + count)};
    })
    .filter(({good, bad}) => good !== bad);
}

const damaged = code => spliced(code, fc.nat(6), junk);
const refusal = prefix => ({
  ok: false,
  fault: expect.stringMatching(new RegExp(`^${prefix}_[a-z_]+$`)),
});

test('a damaged Pix code is refused with a named fault', () => {
  fc.assert(
    fc.property(damaged(pix), ({good, bad}) => {
      // The CRC's hexadecimal letters may come in either case.
      fc.pre(good.toLowerCase() !== bad.toLowerCase());
      expect(readPix(bad)).toEqual(refusal('pix'));
    }),
    RUNS,
  );
});

test('damage under a fresh CRC is refused, or read as it now stands', () => {
  const body = pix.map(code => code.slice(0, -8));
  fc.assert(
    fc.property(damaged(body), ({bad}) => {
      const reading = readPix(sealed(bad));
      if (!reading.ok) return void expect(reading).toEqual(refusal('pix'));
      expect(bad).toContain(reading.key ?? reading.url);
      expect(Number.isSafeInteger(reading.amountCents ?? 0)).toBe(true);
    }),
    RUNS,
  );
});

test('one wrong digit in a tax line is always caught', () => {
  const digit = fc.nat(9).map(String);
  fc.assert(
    fc.property(spliced(taxLine, fc.constant(1), digit), ({bad}) => {
      expect(readLine(bad)).toEqual(refusal('line'));
    }),
    RUNS,
  );
});

// Check digits cannot catch every change, so some damage is another valid line.
test('a damaged line is refused, or read as the digits that it holds', () => {
  fc.assert(
    fc.property(damaged(line), ({bad}) => {
      const reading = readLine(bad);
      if (!reading.ok) return void expect(reading).toEqual(refusal('line'));
      expect([reading.line, reading.barcode]).toContain(bad.replace(/\D/g, ''));
    }),
    RUNS,
  );
});

test('any text at all is refused by both readers', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary', maxLength: 600}), text => {
      expect(readPix(text)).toEqual(refusal('pix'));
      expect(readLine(text)).toEqual(refusal('line'));
    }),
    RUNS,
  );
});
