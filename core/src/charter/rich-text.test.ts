import {expect, test} from 'vitest';
import {parseRichText, plainText, spansIn, summaryOf} from './rich-text';

const linksIn = text =>
  spansIn(parseRichText(text)).flatMap(({link}) => link ?? []);

test('lists and bold text become a tree', () => {
  const paragraph = text => ({kind: 'paragraph', spans: [{text}]});
  expect(parseRichText('**Leve**\n\n- RG\n- CPF\n\n3. Pague')).toEqual([
    {kind: 'paragraph', spans: [{text: 'Leve', strong: true}]},
    {kind: 'list', start: null, items: [[paragraph('RG')], [paragraph('CPF')]]},
    {kind: 'list', start: 3, items: [[paragraph('Pague')]]},
  ]);
});

test.each([
  'https://example.com/a?b=1&c=2',
  'http://example.com',
  'mailto:a@example.com',
  'tel:156',
])('%s is a link', link => {
  expect(linksIn(`[aqui](${link} "título")`)).toEqual([link]);
});

test.each([
  'javascript:alert(1)',
  'JaVaScRiPt:alert(1)',
  'data:text/html,oi',
  'file:///a',
  '//example.com',
  '/excluir-conta',
  'guiche://ajustes',
])('%s keeps its label and is no link', link => {
  expect(linksIn(`[aqui](${link})`)).toEqual([]);
  expect(plainText(`[aqui](${link})`)).toBe('aqui');
});

test('HTML stays text', () => {
  const markup = '<script>alert(1)</script> <b>oi</b> & "tchau"';
  expect(plainText(markup)).toBe(markup);
});

test.each(['- '.repeat(9000) + 'a', '*a '.repeat(6000)])(
  'tangled text %# is shown as it is',
  text => {
    expect(parseRichText(text)).toEqual([{kind: 'paragraph', spans: [{text}]}]);
  },
);

test('a summary has no markup and ends at a whole word', () => {
  expect(
    summaryOf(`[Guia](https://example.com) ${'palavra '.repeat(50)}`),
  ).toMatch(/^Guia( palavra)+…$/);
});
