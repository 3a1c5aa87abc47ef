import {expect, test} from 'vitest';
import {gapsOf, LEGAL_ITEMS} from './gaps';
import {channelLink} from './links';
import {charterInput, serviceInput} from './schema';
import {withCityDefaults} from './services';
import {deadlineText} from './wording';

const read = (fields = {}) =>
  serviceInput.parse({id: 'a', title: 'Poda', ...fields});

test.each([
  [{}, null, 'Não informado'],
  [{deadlineDays: 0}, null, 'Não informado'],
  [
    {
      deadline: {kind: 'between', min: 0, max: 0, unit: 'months'},
      deadlineDays: 0,
    },
    null,
    'Não informado',
  ],
  [{deadline: {kind: 'immediate'}}, 0, 'Na hora'],
  [{deadlineDays: 15}, 15, 'Até 15 dias'],
  [
    {deadline: {kind: 'upTo', max: 1, unit: 'businessDays'}},
    1,
    'Até 1 dia útil',
  ],
  [
    {deadline: {kind: 'between', min: 2, max: 3, unit: 'months'}},
    90,
    'De 2 a 3 meses',
  ],
  [
    {deadline: {kind: 'average', max: 20, unit: 'minutes'}},
    1,
    'Em média 20 minutos',
  ],
])('the deadline of %j', (fields, days, text) => {
  const service = read(fields);
  expect(service.deadlineDays).toBe(days);
  expect(deadlineText(service.deadline)).toBe(text);
});

test("channels are read from a city's own words, and reading twice changes nothing", () => {
  const service = read({channel: 'Presencial, on-line; E-mail, fax'});
  expect(service.channels.map(({kind}) => kind)).toEqual([
    'counter',
    'web',
    'email',
    'other',
  ]);
  expect(service.channels[3].label).toBe('fax');
  expect(serviceInput.parse(service)).toEqual(service);
});

test.each([
  ['a repeated id', [read(), read()]],
  ['no title', [{id: 'a', title: ' '}]],
  ['an id that cannot be in an address', [{id: '..', title: 'Poda'}]],
  [
    'a backward range',
    [
      {
        id: 'a',
        title: 'Poda',
        deadline: {kind: 'between', min: 9, max: 2, unit: 'days'},
      },
    ],
  ],
])('a charter with %s is refused', (_, services) => {
  expect(charterInput.safeParse({services}).success).toBe(false);
});

test("the law wants eleven items, and the city's commitments count", () => {
  expect(gapsOf(read())).toEqual(LEGAL_ITEMS);
  expect(LEGAL_ITEMS).toHaveLength(11);
  const {commitments} = charterInput.parse({
    services: [],
    commitments: {priority: 'Idosos', waitTime: '1 hora'},
  });
  const whole = withCityDefaults(read({waitTime: '5 minutos'}), {
    commitments,
    updatedOn: null,
  });
  expect(whole).toMatchObject({priority: 'Idosos', waitTime: '5 minutos'});
  expect(gapsOf(whole)).toHaveLength(9);
});

test.each([
  ['phone', '(11) 5555-0100, ramal 2', 'tel:1155550100'],
  ['phone', '0800 000 0156', 'tel:08000000156'],
  ['phone', 'Ligue 156', 'tel:156'],
  ['email', 'Escreva a poda@example.com.', 'mailto:poda@example.com'],
  ['web', 'www.example.com/poda', 'https://www.example.com/poda'],
  ['web', 'javascript:alert(1)', null],
])('the %s channel "%s" opens %s', (kind, value, link) => {
  expect(channelLink({kind, value})).toBe(link);
});
