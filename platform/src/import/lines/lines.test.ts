import {readFileSync} from 'node:fs';
import {symlink} from 'node:fs/promises';
import {join} from 'node:path';
import {sha256Hex} from '@guiche/kit/secrets';
import {expect, test} from 'vitest';
import {CityHall, REGISTER_SAMPLES, sample} from '../testing/city-hall';

const hall = new CityHall();
const returnFile = readFileSync(sample('retorno.ret'), 'utf8');
const person = {
  type: 'person',
  document: '52998224725',
  name: 'Maria Fictícia',
};
const file = {type: 'file', id: 'f', name: 'f.pdf'};
const process = {
  type: 'process',
  id: 'p',
  document: '52998224725',
  number: '1',
  subject: 's',
  step: 's',
};

test('the JSON Lines sample gives every kind of record, once', async () => {
  const {kinds, payments} = await hall.load(sample('registros.jsonl'));
  expect(
    Object.fromEntries(
      Object.entries(kinds).map(([kind, {changed}]) => [kind, changed]),
    ),
  ).toEqual({
    people: 3,
    representations: 1,
    relationships: 1,
    ownerships: 2,
    debts: 3,
    offers: 1,
    files: 3,
    invoices: 1,
    processes: 1,
    signatures: 1,
    messages: 1,
    services: 1,
  });
  expect(payments).toMatchObject({settled: 1});
  const pdf = readFileSync(sample('anexos/termo.pdf'));
  expect(await hall.rows('files')).toContainEqual(
    expect.objectContaining({
      id: 'termo-1',
      sha256: sha256Hex(pdf),
      bytes: `\\x${pdf.toString('hex')}`,
    }),
  );
  expect(await hall.rows('messages')).toMatchObject([
    {attachments: [{fileId: 'notificacao-1'}]},
  ]);

  const again = await hall.load(sample('registros.jsonl'));
  expect(Object.values(again.kinds).filter(({changed}) => changed)).toEqual([]);
  expect(again.payments).toMatchObject({settled: 0, repeat: 1});
});

test.each([
  [{...person, emial: 'a@example.com'}, /column "emial": is not a field/],
  [{...person, document: '52998224726'}, /column "document": .*not a valid/],
  [{...person, type: 'pessoa'}, /column "type": must be one of/],
  [
    {...process, document: '01234567890'},
    /column "document": .*not among the city's people/,
  ],
  [
    {...process, movements: [{at: '2027-01-01T00:00:00Z', text: '\ud800'}]},
    /cannot be stored/,
  ],
  [
    {
      type: 'payment',
      amountCents: 19.99,
      debtId: 'A',
      paidAt: '2027-01-01T00:00:00Z',
    },
    /column "amountCents"/,
  ],
  [{...file, path: 'none.pdf'}, /column "path": .*not found/],
  [{...file, path: sample('anexos/termo.pdf')}, /outside the folder/],
])('the record %j is refused', async (record, why) => {
  const list = await hall.file(
    'r.jsonl',
    `${JSON.stringify(person)}\n\n${JSON.stringify(record)}`,
  );
  const [problem] = await hall.problemsOf(hall.load(list));
  expect(problem).toMatch(/^r.jsonl, row 3/);
  expect(problem).toMatch(why);
  expect(await hall.rows('people')).toEqual([]);
});

test('a link cannot lead a file out of its folder', async () => {
  await symlink(sample('anexos/termo.pdf'), join(hall.folder, 'link.pdf'));
  const list = await hall.file(
    'r.jsonl',
    JSON.stringify({...file, path: 'link.pdf'}),
  );
  expect(await hall.problemsOf(hall.load(list))).toEqual([
    expect.stringMatching(/outside the folder/),
  ]);
});

test("a return file's payment of an unknown slip is kept once, however the file was saved", async () => {
  const {payments, notes} = await hall.load(sample('retorno.ret'));
  expect(payments).toMatchObject({unmatched: 1});
  expect(notes).toEqual([expect.stringMatching(/row 2: .*matches no slip/)]);
  await hall.load(
    await hall.file(
      'CB150100.txt',
      `${returnFile.replace(/ *\r/g, '').replace(' ', '\u00a0')}\x1a`,
    ),
  );
  expect(await hall.rows('payments')).toMatchObject([
    {amount_cents: 8750, source: 'bank_file'},
  ]);
});

test.each([
  ['no trailer', text => text.replace(/Z.*\r\n/, ''), /incomplete/],
  ['a lost payment', text => text.replace(/^G.*\r\n/m, ''), /states 3 records/],
  [
    'a changed amount',
    text => text.replace('0000000087500000000', '0000000087600000000'),
    /R\$.87,50, but the file has 3 and R\$.87,60/,
  ],
  [
    'a damaged barcode',
    text => text.replace('202501158', '202501157'),
    /row 2, column "38-81"/,
  ],
  [
    'the header of a remittance',
    text => text.replace('A2', 'A1'),
    /row 1: is not the header/,
  ],
])('a return file with %s is refused', async (_, damage, why) => {
  const damaged = await hall.file('r.ret', damage(returnFile));
  expect(await hall.problemsOf(hall.load(damaged))).toEqual([
    expect.stringMatching(why),
  ]);
});

test.each([
  ['[\n{"type": "person"}\n]', /^f.jsonl: is a JSON array/],
  [
    '{"type": "payment", "debtId": "A", "amountCents": 1, "paidAt": "2027-01-10 12:00"}',
    /"paidAt": is not a time such as 2027-01-31T14:30:00-03:00/,
  ],
])('%j is refused with the form to use', async (text, why) => {
  const file = await hall.file('f.jsonl', text);
  expect(await hall.problemsOf(hall.load(file))).toEqual([
    expect.stringMatching(why),
  ]);
});

const jsonDebt = rest =>
  JSON.stringify({
    type: 'debt',
    id: 'ALVARÁ',
    relationshipId: 'M-20451',
    taxType: 'other',
    description: 'Alvará',
    amountCents: 18000,
    dueDate: '2027-03-31',
    ...rest,
  });

test('a debt with a day of payment must say that it is paid', async () => {
  await hall.load(REGISTER_SAMPLES);
  const line = jsonDebt({paidAt: '2027-01-05T12:00:00Z'});
  const importing = hall.load(await hall.file('d.jsonl', line));
  expect(await hall.problemsOf(importing)).toEqual([
    expect.stringMatching(/row 1, column "paidAt": .*not paid/),
  ]);
});

test('an id with its accents written apart names the same debt', async () => {
  await hall.load(REGISTER_SAMPLES);
  const apart = jsonDebt().normalize('NFD');
  const lines = [jsonDebt(), apart, apart.replaceAll('\u0301', '\\u0301')];
  const {kinds} = await hall.load(await hall.file('d.jsonl', lines.join('\n')));
  expect(kinds.debts).toMatchObject({read: 3, changed: 1});
});
