import {charterInput} from '@guiche/core/charter/schema';
import {startSearch} from '@guiche/core/charter/search/search';
import {
  percentInFirstThree,
  typoQueries,
} from '@guiche/core/charter/testing/quality';
import {expect, test} from 'vitest';
import {gapReport} from '../../charter/report';
import {demoCharter} from './charter';

const charter = charterInput.parse(demoCharter({name: 'Exemplo'}));
const search = startSearch(charter);
await search.ready;

test('the report names the only entries that fall short of the law', () => {
  expect(charter.services.length).toBeGreaterThanOrEqual(60);
  const gap = '  §2 IV   deadline: the longest time to deliver';
  expect(gapReport({...charter, updatedOn: null})).toEqual({
    complete: false,
    lines: [
      'Inscrever criança na educação infantil (creche)',
      gap,
      'Inscrever-se em programas de habitação (habitacao)',
      gap,
      '66 of 68 services state all that Lei 13.460 art. 7 asks.',
    ],
  });
});

test.each([
  ['carnê', 'segunda-via-iptu'],
  ['2ª via', 'segunda-via-iptu'],
  ['nada consta', 'certidao-negativa'],
  ['sertidao', 'certidao-negativa'],
  ['izenção', 'isencao-iptu'],
  ['habite-se', 'habite-se'],
  ['poste apagado', 'iluminacao'],
  ['rua sem luz', 'iluminacao'],
  ['falta de luz', 'iluminacao'],
  ['luz', 'iluminacao'],
  ['buraco na rua', 'pavimento'],
  ['vaga na creche', 'creche'],
  ['castrar cachorro', 'castracao'],
  ['remédio', 'medicamentos'],
  ['som alto', 'ruido'],
  ['zona azul', 'rotativo'],
  ['bueiro entupido', 'drenagem'],
  ['cadunico', 'cadastro-unico'],
  ['operação casa limpa', 'volumosos'],
])('"%s" has %s in the first three', (text, id) => {
  expect(
    search
      .find(text)
      .services.slice(0, 3)
      .map(service => service.id),
  ).toContain(id);
});

test('titles with one typo find theirs', () => {
  const queries = [1, 2, 3].flatMap(seed =>
    typoQueries(charter.services, seed),
  );
  expect(percentInFirstThree(search, queries)).toBeGreaterThanOrEqual(98);
});
