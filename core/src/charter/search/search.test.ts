import {sharedData} from '@guiche/kit/testing/shared-data';
import {describe, expect, test} from 'vitest';
import {charterInput} from '../schema';
import {percentInFirstThree, typoQueries} from '../testing/quality';
import {startSearch} from './search';

const TITLES = {
  iptu: 'Emitir a segunda via do IPTU',
  certidao: 'Emitir certidão negativa de débitos',
  isencao: 'Pedir isenção de tributos',
  luz: 'Reparar a iluminação pública',
  obra: 'Obter certificado de conclusão de obra',
  micro: 'Abrir microempresa',
  cras: 'Visitar o Centro de Referência de Assistência Social',
  parcelar: 'Parcelamento de taxas',
  moradia: 'Programas de habitação',
  animais: 'Adoção de animais',
};

const charter = charterInput.parse({
  services: Object.entries(TITLES).map(([id, title]) => ({id, title})),
  lexicon: [['Amigo de Patas', 'adoção']],
});
const search = startSearch(charter);
await search.ready;

test.each([
  ['CERTIDÕES', 'certidao'],
  ['sertidao', 'certidao'],
  ['ceritdão', 'certidao'],
  ['nada consta', 'certidao'],
  ['izenção', 'isencao'],
  ['isencoes', 'isencao'],
  ['ilumi', 'luz'],
  ['poste apagado', 'luz'],
  ['poste apag', 'luz'],
  ['2ª via', 'iptu'],
  ['2via', 'iptu'],
  ['segundavia', 'iptu'],
  ['I.P.T.U.', 'iptu'],
  ['habite-se', 'obra'],
  ['abite-se', 'obra'],
  ['habitese', 'obra'],
  ['habitação', 'moradia'],
  ['luz', 'luz'],
  ['rua sem luz', 'luz'],
  ['micro empresa', 'micro'],
  ['cras', 'cras'],
  ['quero parcelar', 'parcelar'],
  ['animal', 'animais'],
  ['amigo de patas', 'animais'],
])('"%s" finds %s first', (text, id) => {
  expect(search.find(text).services[0]?.id).toBe(id);
});

test('the words that answer the query are highlighted as written', () => {
  const pieces = search.find('sertidao neg').highlight(TITLES.certidao);
  expect(pieces.map(({text}) => text).join('')).toBe(TITLES.certidao);
  expect(pieces.filter(({matched}) => matched).map(({text}) => text)).toEqual([
    'certidão',
    'negativa',
  ]);
});

test('with no match, near services are suggested', () => {
  const {services, suggestions} = search.find('ilumbrar');
  expect(services).toEqual([]);
  expect(suggestions.map(({id}) => id)).toEqual(['luz']);
});

test.each(['', '?!', 'xkwzqy', 'como', 'meu', '__proto__', 'z'.repeat(5000)])(
  'nonsense %# finds nothing',
  text => {
    expect(search.find(text).services).toEqual([]);
  },
);

test('titles can be found before indexing ends', async () => {
  const found = [];
  const sliced = startSearch(charter, {
    sliceMs: 0,
    async pause() {
      await null;
      found.push(sliced.find('iptu').services.length);
    },
  });
  await sliced.ready;
  expect(found.length).toBeGreaterThan(charter.services.length);
  expect(found[0]).toBe(1);
});

const federal = sharedData('charter-federal.json');

describe.runIf(federal)('on the federal charter', async () => {
  const large = charterInput.parse({services: federal ?? []});
  const largeSearch = startSearch(large);
  await largeSearch.ready;

  test('popular names find their service in the first three', () => {
    expect(
      percentInFirstThree(largeSearch, sharedData('charter-queries.json')),
    ).toBeGreaterThanOrEqual(79);
  });

  test('titles with one typo find theirs in the first three', () => {
    expect(
      percentInFirstThree(largeSearch, typoQueries(large.services, 13_460)),
    ).toBeGreaterThanOrEqual(98);
  });
});
