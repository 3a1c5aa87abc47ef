import {describe, expect, test} from 'vitest';
import {fold} from '../text/fold';
import {PLACES, placeOf} from './directory';
import {createPlaceSearch} from './search';

const search = createPlaceSearch(PLACES);
const label = place => `${place.name}/${place.state}`;
const find = (query, isAvailable = () => false) =>
  search(query, isAvailable).map(label);

test('the directory holds all 5,571 municipalities, each once', () => {
  expect(new Set(PLACES.map(place => place.ibgeCode)).size).toBe(5571);
  expect(label(placeOf('1200401'))).toBe('Rio Branco/AC');
  expect(placeOf('0000000')).toBeUndefined();
});

describe('the first result', () => {
  test.each([
    ['sao joao dalianca', "São João d'Aliança/GO"],
    ['São João d’Aliança', "São João d'Aliança/GO"],
    ['sao joao da alianca', "São João d'Aliança/GO"],
    ['campinas', 'Campinas/SP'],
    ['campinas sp', 'Campinas/SP'],
    ['Campinas/SP', 'Campinas/SP'],
    ['  CAMPINAS - SP ', 'Campinas/SP'],
    ['campinas (sp)', 'Campinas/SP'],
    ['rio branco ac', 'Rio Branco/AC'],
    ['rio branco mt', 'Rio Branco/MT'],
    ['santa barbara do oeste', "Santa Bárbara d'Oeste/SP"],
    ['sta barbara doeste', "Santa Bárbara d'Oeste/SP"],
    ['embu guacu', 'Embu-Guaçu/SP'],
    ['rio janeiro', 'Rio de Janeiro/RJ'],
    ['3509502', 'Campinas/SP'],
    ['campnias', 'Campinas/SP'],
    ['canpinas sp', 'Campinas/SP'],
    ['florianopolys', 'Florianópolis/SC'],
    ['belo orizonte', 'Belo Horizonte/MG'],
    ['moji das cruzes', 'Mogi das Cruzes/SP'],
    ['parati rj', 'Paraty/RJ'],
    ['sao paolo', 'São Paulo/SP'],
    ['recfie', 'Recife/PE'],
    ['curitba', 'Curitiba/PR'],
  ])('for "%s" is %s', (query, expected) => {
    expect(find(query)[0]).toBe(expected);
  });
});

test('every municipality comes first for its unaccented name and state', () => {
  const missed = PLACES.filter(
    place => find(fold(`${place.name} ${place.state}`))[0] !== label(place),
  );
  expect(missed.map(label)).toEqual([]);
});

test('a name being typed is not mistaken for a state', () => {
  expect(find('sao pa')).toContain('São Paulo/SP');
  expect(find('santa ma')).toContain('Santa Maria/RS');
});

test('among namesakes the available one comes first', () => {
  const found = find('rio branco', place => place.state === 'MT');
  expect(found.slice(0, 2)).toEqual(['Rio Branco/MT', 'Rio Branco/AC']);
});

test.each(['', '%', '(.*)', 'xyzzyqwk', '東京'])(
  '"%s" finds nothing',
  query => {
    expect(find(query)).toEqual([]);
  },
);
