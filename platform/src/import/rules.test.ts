import {readFileSync} from 'node:fs';
import {beforeEach, expect, test} from 'vitest';
import {getCity} from '../cities/store';
import {CityHall, REGISTER_SAMPLES, sample} from './testing/city-hall';

const hall = new CityHall();
beforeEach(async () => {
  await hall.load(REGISTER_SAMPLES, {full: true});
});

const HEADER =
  'Código do débito;Inscrição;Tributo;Valor total;Vencimento;Situação';
const debt = (id, amount = '10,00', status = 'pendente') =>
  `${id};M-20451;ISS;${amount};31/01/2027;${status}`;
const linesOf = name =>
  readFileSync(sample(`cadastro/${name}.csv`), 'utf8').split('\n');
const without = (name, text) =>
  linesOf(name).filter(line => !line.includes(text));
const withdrawn = async table =>
  (await hall.rows(table)).filter(row => row.withdrawn);

test('importing twice changes no version and tells nobody', async () => {
  const before = [await hall.rows('debts'), await hall.rows('changes')];
  const {kinds} = await hall.load(REGISTER_SAMPLES, {full: true});
  expect(
    Object.values(kinds).map(kind => kind.changed + kind.withdrawn),
  ).toEqual([0, 0, 0, 0, 0, 0, 0]);
  expect([await hall.rows('debts'), await hall.rows('changes')]).toEqual(
    before,
  );
});

test('a dry run counts what a real run then does, and saves nothing', async () => {
  const lines = without('debitos', 'LIXO').map(line =>
    line.replaceAll('640,00', '650,00'),
  );
  const options = {full: true, asOf: '2027-01-11'};
  const before = await hall.register();
  const dry = await hall.loadCsv(lines, {...options, dryRun: true});
  expect(dry.kinds.debts).toMatchObject({read: 7, changed: 1, withdrawn: 1});
  expect(await hall.register()).toEqual(before);
  expect(await hall.loadCsv(lines, options)).toEqual(dry);
});

test('older data does not overwrite newer, and paid stays paid', async () => {
  await hall.loadCsv([HEADER, debt('A', '20,00'), debt('B', '5,00', 'pago')], {
    asOf: '2027-01-15',
  });
  const {notes} = await hall.loadCsv([HEADER, debt('A', '10,00')], {
    asOf: '2027-01-12',
  });
  await hall.loadCsv([HEADER, debt('B', '6,00')], {asOf: '2027-01-20'});
  expect(notes).toEqual(['debts: data of 2027-01-15 is newer, and was kept.']);
  expect(await hall.debt('A')).toMatchObject({amount_cents: 2000});
  expect(await hall.debt('B')).toMatchObject({
    status: 'paid',
    amount_cents: 500,
  });
  expect(await getCity(hall.context.db, hall.ibgeCode)).toMatchObject({
    dataAsOf: '2027-01-20',
    fullImportAsOf: '2027-01-10',
  });
});

test('a full import withdraws what it lacks, of its own kinds, and an older file cannot undo that', async () => {
  const options = {full: true, asOf: '2027-01-15'};
  await hall.loadCsv([HEADER, debt('NEWER')], {asOf: '2027-01-16'});
  await hall.loadCsv(without('debitos', '-2024;'), options);
  expect(await withdrawn('ownerships')).toEqual([]);
  await hall.loadCsv(without('inscricoes', '012.345'), options);
  await hall.loadCsv(without('representantes', '012.345'), options);
  await hall.load(REGISTER_SAMPLES, {asOf: '2027-01-14'});
  expect(await withdrawn('debts')).toMatchObject([{id: 'LIXO-2024'}]);
  expect(await withdrawn('ownerships')).toMatchObject([
    {document: '01234567890'},
  ]);
  expect(await withdrawn('representations')).toMatchObject([
    {cpf: '01234567890'},
  ]);

  await hall.load(REGISTER_SAMPLES, {asOf: '2027-01-17'});
  expect(await withdrawn('debts')).toEqual([]);
});

test('what a later import only confirmed is not changed or withdrawn by an older one', async () => {
  const older = [HEADER, debt('A', '1,00')];
  await hall.loadCsv([HEADER, debt('A')], {asOf: '2027-01-11'});
  await hall.loadCsv([HEADER, debt('A')], {asOf: '2027-01-13'});
  await hall.loadCsv(older, {asOf: '2027-01-12'});
  expect(await hall.debt('A')).toMatchObject({amount_cents: 1000});
  const all = [
    ...REGISTER_SAMPLES,
    await hall.file('a.csv', `${HEADER}\n${debt('A')}`),
  ];
  await hall.load(all, {asOf: '2027-01-16', full: true});
  const {kinds} = await hall.loadCsv(older, {asOf: '2027-01-15', full: true});
  expect(kinds.debts).toMatchObject({changed: 0, withdrawn: 0});
  expect(await hall.debt('A')).toMatchObject({amount_cents: 1000});
  await hall.loadCsv(older, {asOf: '2027-01-16'});
  expect(await hall.debt('A')).toMatchObject({amount_cents: 100});
});

test('a file older than a full import cannot add a former owner', async () => {
  await hall.loadCsv(
    [linesOf('inscricoes')[0], 'M-20451;Empresa;Padaria;111.444.777-35'],
    {asOf: '2027-01-05'},
  );
  expect(await withdrawn('ownerships')).toMatchObject([
    {document: '11144477735', relationship_id: 'M-20451'},
  ]);
});

test('an unusual withdrawal needs its size confirmed', async () => {
  const attempt = confirmWithdrawal =>
    hall.loadCsv([HEADER], {full: true, confirmWithdrawal});
  expect(await hall.problemsOf(attempt(5))).toEqual([
    'This would withdraw 6 of the 6 debts in force.',
    expect.stringContaining('--confirm-withdrawal 6'),
  ]);
  expect(await withdrawn('debts')).toEqual([]);
  const told = (await hall.rows('changes')).length;
  await attempt(6);
  expect(await withdrawn('debts')).toHaveLength(6);
  expect((await hall.rows('changes')).length).toBeGreaterThan(told);
});

test('a date in the future is refused', async () => {
  await expect(
    hall.load(REGISTER_SAMPLES, {asOf: '2027-01-21'}),
  ).rejects.toThrow(/future/);
});

test('a missing e-mail column keeps the address, and an empty cell erases it', async () => {
  const maria = async () =>
    (await hall.rows('people')).find(row => row.document === '52998224725');
  await hall.loadCsv(['CPF;Nome', '52998224725;Maria Fictícia']);
  expect(await maria()).toMatchObject({
    name: 'Maria Fictícia',
    email: 'maria@example.com',
  });
  await hall.loadCsv(['CPF;Nome;Email', '52998224725;Maria Fictícia;']);
  expect(await maria()).toMatchObject({email: null});
});

test('an id that lost its zeros is not a second debt', async () => {
  await hall.loadCsv([HEADER, debt('000123')]);
  expect(await hall.problemsOf(hall.loadCsv([HEADER, debt('123')]))).toEqual([
    expect.stringMatching(/row 2, .*leading zeros/),
  ]);
});

test("a property cannot take over a business's number", async () => {
  const lines = [
    linesOf('inscricoes')[0],
    'M-20451;Imóvel;Casa;111.444.777-35',
  ];
  expect(await hall.problemsOf(hall.loadCsv(lines))).toEqual([
    expect.stringContaining('Código do cadastro'),
  ]);
});

test.each([
  ['IPTU-2027-3', 'IPTU-2023', /another relationship/],
  ['IPTU-2027-3', 'NONE', /"NONE" is not among the city's debts/],
  ['1.111,10', '1.234,57', /costs more than its debts/],
])('an offer with %s turned into %s is refused', async (from, to, why) => {
  const lines = linesOf('cota-unica').map(line => line.replace(from, to));
  expect(await hall.problemsOf(hall.loadCsv(lines))).toContainEqual(
    expect.stringMatching(why),
  );
});

test('a partial import adds to the charter, a full one replaces it, an older one does neither', async () => {
  const lines = ['Código do serviço;Serviço', 'novo;Serviço novo'];
  const titles = async () =>
    JSON.stringify(await hall.rows('charters')).match(/title/g).length;
  await hall.loadCsv(lines, {asOf: '2027-01-09', full: true});
  expect(await titles()).toBe(2);
  await hall.loadCsv(lines);
  expect(await titles()).toBe(3);
  await hall.loadCsv(lines, {full: true});
  expect(await titles()).toBe(1);
});
