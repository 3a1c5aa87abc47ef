import {beforeEach, expect, test} from 'vitest';
import {CityHall, REGISTER_SAMPLES} from './testing/city-hall';

// Two batches of staging, the first of which can take the shortcut.
const COUNT = 11_000;
const TEXT = `Taxa \\N de coleta – nº 1 ${'x'.repeat(400)}`;
const HEADER =
  'Código do débito;Inscrição;Tributo;Descrição;Valor total;Vencimento;Situação';
const debt = (id, amount = '10,00', registration = 'M-20451') =>
  `${id};${registration};ISS;${TEXT};${amount};31/01/2027;pendente`;
const MANY = [HEADER, ...Array.from({length: COUNT}, (_, n) => debt(`D${n}`))];

const hall = new CityHall();
beforeEach(async () => {
  await hall.load(REGISTER_SAMPLES, {full: true});
});

async function stored() {
  const [totals] = await hall.context.database.query(
    `select count(*)::int, coalesce(sum(amount_cents), 0)::int as cents
     from debts where ibge_code = $1 and description = $2 and not withdrawn`,
    [hall.ibgeCode, TEXT],
  );
  return totals;
}

test('new debts are saved and announced, and later files change only what differs', async () => {
  const told = (await hall.rows('changes')).length;
  const first = await hall.loadCsv(MANY);
  expect(first.kinds.debts).toMatchObject({read: COUNT, changed: COUNT});
  expect(await stored()).toEqual({count: COUNT, cents: COUNT * 1000});
  const topics = (await hall.rows('changes')).map(({topic}) => topic);
  expect(topics).toHaveLength(told + 2);

  const next = [
    ...MANY.slice(0, -2),
    debt(`D${COUNT - 2}`, '10,07'),
    debt('E'),
  ];
  const options = {full: true, asOf: '2027-01-11'};
  expect((await hall.loadCsv(next, options)).kinds.debts).toEqual({
    read: COUNT,
    changed: 2,
    withdrawn: 7,
    live: COUNT + 6,
  });
  expect(await stored()).toEqual({count: COUNT, cents: COUNT * 1000 + 7});
});

test('a row that comes again counts once, or is refused beside its first', async () => {
  expect(
    await hall.problemsOf(hall.loadCsv([...MANY, debt('D5', '9,00')])),
  ).toEqual([
    expect.stringMatching(`row ${COUNT + 2}, .*"D5" is also in f.csv, row 7,`),
  ]);
  expect(await stored()).toEqual({count: 0, cents: 0});
  const {kinds} = await hall.loadCsv([...MANY, debt('D5')]);
  expect(kinds.debts).toMatchObject({read: COUNT + 1, changed: COUNT});
  expect(await stored()).toEqual({count: COUNT, cents: COUNT * 1000});
});

test('debts saved while reading are checked like any other, and then undone', async () => {
  await hall.loadCsv([HEADER, debt('007')]);
  const faulty = MANY.with(3, debt('D2', '1,00', 'NONE')).with(9, debt('7'));
  expect(await hall.problemsOf(hall.loadCsv(faulty))).toEqual([
    expect.stringMatching(/row 4, column "Inscrição": "NONE" is not among/),
    expect.stringMatching(/row 10, .*leading zeros/),
  ]);
  expect(await stored()).toEqual({count: 1, cents: 1000});
});

test('they do not hide an unusual withdrawal, nor outlast a dry run', async () => {
  const {notes} = await hall.loadCsv(MANY, {full: true, dryRun: true});
  expect(notes[0]).toBe('This would withdraw 6 of the 6 debts in force.');
  expect(await stored()).toEqual({count: 0, cents: 0});
});

test('a large file older than a full import brings no debt into force', async () => {
  await hall.loadCsv(MANY, {asOf: '2027-01-09'});
  expect(await stored()).toEqual({count: 0, cents: 0});
});

test('of two imports of the same new debts at once, the second changes nothing', async () => {
  const file = await hall.file('f.csv', MANY.join('\n'));
  const reports = await Promise.all([hall.load(file), hall.load(file)]);
  const changed = reports.map(({kinds}) => kinds.debts.changed);
  expect(changed.sort()).toEqual([0, COUNT]);
});
