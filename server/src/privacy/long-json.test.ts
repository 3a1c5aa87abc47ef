import {expect, test} from 'vitest';
import {longJson} from './long-json';

const records = Array.from({length: 3000}, (_, n) => ({
  label: `Praça "${n}"\n🏠`,
  parts: [n, {paidAt: null}],
}));

test.each([0, 1, 3, 9])(
  'split %i levels down, it is the same JSON',
  async depth => {
    const value = {
      at: new Date(0),
      absent: undefined,
      'odd "key"': [[], {}, undefined, false, 0, ''],
      links: [{records}],
    };
    expect(String(await longJson(value, depth))).toBe(
      JSON.stringify(value, null, 1),
    );
  },
);

test('other work runs while a long list is written', async () => {
  const written = [];
  const items = records.map((_, n) => ({toJSON: () => written.push(n)}));
  const json = longJson({items}, 2);
  await new Promise(setImmediate);
  expect(written.length).toBeLessThan(items.length / 2);
  await json;
  expect(written).toHaveLength(items.length);
});
