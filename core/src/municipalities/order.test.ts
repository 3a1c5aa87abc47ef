import {expect, test} from 'vitest';
import {PLACES} from './directory';
import {compareNames, sortLinks} from './order';

const link = (name, favorite = false, state = 'SP') => ({
  favorite,
  municipality: {name, state},
});

test('favourites come first, and accents do not move a name', () => {
  const sorted = sortLinks([
    link('Zacarias', true),
    link('Bauru'),
    link('Águas de Lindóia'),
    link('Óleo', true),
    link('Adamantina'),
  ]);
  expect(sorted.map(one => one.municipality.name)).toEqual([
    'Óleo',
    'Zacarias',
    'Adamantina',
    'Águas de Lindóia',
    'Bauru',
  ]);
});

test('namesakes are ordered by state', () => {
  const sorted = sortLinks([
    link('Bonito', false, 'PE'),
    link('Bonito', false, 'BA'),
  ]);
  expect(sorted.map(one => one.municipality.state)).toEqual(['BA', 'PE']);
});

test("the whole directory sorts as ICU's Portuguese does", () => {
  const {compare} = new Intl.Collator('pt-BR', {sensitivity: 'base'});
  const names = [...PLACES].sort(compareNames).map(place => place.name);
  const misplaced = names.filter(
    (name, index) => index > 0 && compare(names[index - 1], name) > 0,
  );
  expect(misplaced).toEqual([]);
});
