import {readFileSync} from 'node:fs';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {describe, expect, test} from 'vitest';
import {CityHall, REGISTER_SAMPLES, sample} from './testing/city-hall';

const hall = new CityHall();
const debtsCsv = readFileSync(sample('cadastro/debitos.csv'), 'utf8');
const withoutDebts = REGISTER_SAMPLES.filter(path => !path.includes('debitos'));
const HEADER =
  'Código do débito;Inscrição;Tributo;Valor total;Vencimento;Situação';

function workbookWith(change) {
  const parts = unzipSync(readFileSync(sample('pagamentos.xlsx')));
  const name = 'xl/worksheets/sheet1.xml';
  return zipSync({...parts, [name]: strToU8(change(strFromU8(parts[name])))});
}

test('the samples give the values that they show, from CSV and XLSX alike', async () => {
  const report = await hall.load(REGISTER_SAMPLES);
  expect(report.notes).toEqual([]);
  expect(await hall.debt('LIXO-2024')).toMatchObject({
    relationship_id: '0010020030-4',
    tax_type: 'other',
    amount_cents: 123456,
    principal_cents: 110000,
    interest_cents: 11256,
    fine_cents: 2200,
    due_date: '2024-06-10',
    amount_valid_until: '2099-12-31',
  });
  expect(await hall.debt('IPTU-2023')).toMatchObject({
    amount_valid_until: '2023-03-31',
  });
  expect(await hall.debt('ISS-2024-12')).toMatchObject({
    status: 'pending',
    suspended: true,
  });
  const fromCsv = await hall.register();
  expect(fromCsv.ownerships).toHaveLength(5);
  expect(fromCsv.offers).toMatchObject([
    {
      amount_cents: 111110,
      debt_ids: ['IPTU-2027-1', 'IPTU-2027-2', 'IPTU-2027-3'],
    },
  ]);
  expect(JSON.stringify(fromCsv.charters)).toContain('Aguarde a vistoria');

  await hall.nextCity();
  await hall.load(sample('cadastro.xlsx'));
  expect(await hall.register()).toEqual(fromCsv);
});

describe('re-saved, the debts give the same register', () => {
  const quoted = text => text.replace(/[^;\n]+/g, '"$&"');
  const decimalPoints = text =>
    text.replace(/(\d)\.(?=\d{3},)/g, '$1').replace(/(\d),(\d\d)/g, '$1.$2');
  test.each([
    [
      'commas and decimal points',
      text => quoted(decimalPoints(text)).replaceAll(';', ','),
    ],
    [
      'dotted taxes and years',
      text =>
        text.replaceAll(';IPTU;', ';I.P.T.U.;').replaceAll(';2027;', ';2.027;'),
    ],
    ['tabs', text => text.replaceAll(';', '\t')],
    ['a BOM and CRLF', text => `\ufeff${text.replaceAll('\n', '\r\n')}`],
    [
      'R$ and ISO dates',
      text =>
        text
          .replace(/;([\d.]+,\d\d)/g, ';R$ $1')
          .replace(/(\d\d)\/(\d\d)\/(\d{4})/g, '$3-$2-$1'),
    ],
    [
      'capital headers with no accents',
      text =>
        text.replace(/.*/, line =>
          line.normalize('NFD').replace(/\p{M}/gu, '').toUpperCase(),
        ),
    ],
    [
      'a title and empty rows',
      text =>
        `Relatório, 2027\n\nExercício;2027\n${text.replaceAll('\n', '\n;;\n\n')}`,
    ],
    [
      'padded cells and a last separator',
      text => text.replaceAll(';', ' ; ').replaceAll('\n', ';\n'),
    ],
    ['the header and every row twice', text => text + text],
    ['Windows-1252', text => Buffer.from(text, 'latin1'), 'windows-1252'],
    ['UTF-16', text => Buffer.from(`\ufeff${text}`, 'utf16le'), 'utf-16le'],
  ])('%s', async (_, resave, encoding?) => {
    await hall.load(REGISTER_SAMPLES);
    const clean = await hall.rows('debts');
    const report = await hall.load(await hall.file('d.csv', resave(debtsCsv)), {
      encoding,
      full: true,
    });
    expect(report.kinds.debts).toMatchObject({changed: 0, withdrawn: 0});
    expect(await hall.rows('debts')).toEqual(clean);
  });
});

test('a mapping gives other names to columns', async () => {
  await hall.load(REGISTER_SAMPLES);
  const file = sample('outros-nomes/lancamentos.csv');
  expect(await hall.problemsOf(hall.load(file))).toEqual([
    expect.stringContaining('--mapping'),
  ]);
  const {notes} = await hall.load(file, {
    mappingFile: sample('outros-nomes/mapeamento.json'),
  });
  expect(notes).toEqual([]);
  expect(await hall.debt('ALVARA-2027')).toMatchObject({
    amount_cents: 18000,
    description: 'Taxa de alvará 2027',
  });
});

test('each fault is named by file, row and column, and no file is imported', async () => {
  const rows = [
    'Título',
    '',
    HEADER,
    'A;M-20451;ISS;1.234;31/01/2027;pendente',
    'B;M-20451;ISS;5,00;01/31/2027;talvez',
    'C;M-20451;ISS;#N/D;31/01/2027;pago',
    'D;M-20451;5,00;31/01/2027;pago',
  ];
  const bad = await hall.file('bad.csv', rows.join('\n'));
  expect(await hall.problemsOf(hall.load([...withoutDebts, bad]))).toEqual(
    [
      /^bad.csv, row 4, column "Valor total": "1.234" is ambiguous/,
      /^bad.csv, row 5, column "Vencimento": .*--dates/,
      /^bad.csv, row 5, column "Situação": "talvez" is not one of/,
      /^bad.csv, row 6, column "Valor total": .*formula/,
      /^bad.csv, row 7: has 5 cells, and the header has 6/,
    ].map(pattern => expect.stringMatching(pattern)),
  );
  expect(await hall.rows('people')).toEqual([]);
});

test.each([
  ['other bytes than UTF-8', Buffer.from(debtsCsv, 'latin1'), /--encoding/],
  [
    'a missing column',
    debtsCsv.replace('Vencimento', 'Quando'),
    /row 1: .*debts, but lacks "Vencimento"/,
  ],
  [
    'a column twice',
    debtsCsv.replace('Desconto', 'Valor'),
    /"Valor" and "Valor total" both mean/,
  ],
  [
    'parts that do not add up',
    debtsCsv.replace('112,56', '112,57'),
    /row 5, column "Valor total": .*1.234,57/,
  ],
  ['an open quote', debtsCsv.replace('LIXO', '"LIXO'), /row 5: has a quote/],
  [
    'an unknown relationship',
    debtsCsv.replace('0050060070-8', '50060070-8'),
    /row 7, column "Inscrição": "50060070-8" is not among/,
  ],
  [
    'one id with two amounts',
    debtsCsv.replace('ISS-2024-12', 'ISS-2024-11'),
    /row 9, column "Código do débito": .*row 8/,
  ],
  [
    'two stray quotes that join its rows',
    debtsCsv
      .replace(';IPTU 2027, parcela 2', ';"IPTU')
      .replace('parcela 3', '3"'),
    /row 3: .*quote/,
  ],
  [
    'its header sorted among its rows',
    debtsCsv.replace(/(.*\n)(.*\n)/, '$2$1'),
    /row 1: .*above the header/,
  ],
  ['nothing', '\n', /is empty/],
])('a file with %s is refused', async (_, content, why) => {
  const file = await hall.file('d.csv', content);
  expect(await hall.problemsOf(hall.load([...withoutDebts, file]))).toEqual([
    expect.stringMatching(why),
  ]);
  expect(await hall.rows('people')).toEqual([]);
});

test('text keeps its quotes, separators and accents across the pieces of a long file', async () => {
  await hall.load(REGISTER_SAMPLES);
  const rows = Array.from(
    {length: 6000},
    (_, n) =>
      `L${n};M-20451;ISS;1,00;31/01/2027;pago;"ação; ""\\N""\r\n– ${n}"\r`,
  );
  await hall.loadCsv([`${HEADER};Descrição`, ...rows]);
  const long = (await hall.rows('debts')).filter(({id}) => /^L\d/.test(id));
  expect(long).toHaveLength(6000);
  expect(
    long.filter(
      debt => debt.description !== `ação; "\\N" – ${debt.id.slice(1)}`,
    ),
  ).toEqual([]);
});

test.each([
  [
    'a failed formula',
    xml => xml.replace(/<c r="D2".*?<\/c>/, '<c r="D2" t="e"><v>#REF!</v></c>'),
    /row 2, column "Valor pago": .*#REF!/,
  ],
  [
    'a formula with no result',
    xml => xml.replace(/<c r="D2".*?<\/c>/, '<c r="D2"><f>1+1</f><v/></c>'),
    /row 2, column "Valor pago": .*no result/,
  ],
  [
    'such a formula in prefixed XML',
    xml =>
      xml
        .replace(/<c r="D2".*?<\/c>/, '<c s="0" r="D2"><f>1+1</f></c>')
        .replace(/<(\/?)(?=\w)/g, '<$1x:')
        .replace('xmlns=', 'xmlns:x='),
    /row 2, column "Valor pago": .*no result/,
  ],
  [
    'millions of empty elements',
    xml => xml.replace('</sheetData>', `${'<row/>'.repeat(2_000_001)}$&`),
    /more than 2000000 rows, texts and styles/,
  ],
  [
    'dates that it may have swapped',
    xml =>
      xml.replace(/<row r="2".*?<\/row>/, row => {
        const asText = '<c r="E3" t="str"><v>15/01/2025</v></c>';
        const next = row.replace(/( r="[A-Z]?)2"/g, '$13"');
        return (
          row.replace('45672', '45659') +
          next.replace(/<c r="E3".*?<\/c>/, asText)
        );
      }),
    /row 2, column "Data do pagamento": .*swapped/,
  ],
  [
    'too many rows',
    xml =>
      xml.replace(
        '</sheetData>',
        '<row r="300001"><c r="A300001"><v>1</v></c></row>$&',
      ),
    /more than 300000 rows/,
  ],
  [
    'a fault below empty rows',
    xml =>
      xml.replace(
        '</sheetData>',
        '<row r="3"/><row r="4"><c r="A4"/></row><row r="5"><c r="A5"/><c r="D5"><v>1</v></c></row>$&',
      ),
    /row 5, column "Data do pagamento": is empty/,
  ],
  [
    'one very far cell',
    xml =>
      xml.replace(
        '</sheetData>',
        '<row r="900000"><c r="XFD900000"><v>1</v></c></row>$&',
      ),
    /spans more than/,
  ],
  [
    'too much inside',
    xml => xml + ' '.repeat(101 * 2 ** 20),
    /unpacks to more than 100 MB/,
  ],
])('a workbook with %s is refused', async (_, change, why) => {
  const file = await hall.file('p.xlsx', workbookWith(change));
  expect(await hall.problemsOf(hall.load(file))).toEqual([
    expect.stringMatching(why),
  ]);
});

/** The sample, after a copy of its sheet that `change` has edited. */
function twoSheets(change) {
  const parts = unzipSync(readFileSync(sample('pagamentos.xlsx')));
  const edited = (name, edit) => strToU8(edit(strFromU8(parts[name])));
  const [book, links] = ['xl/workbook.xml', 'xl/_rels/workbook.xml.rels'];
  const type =
    'http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet';
  return zipSync({
    ...parts,
    'xl/worksheets/more.xml': edited('xl/worksheets/sheet1.xml', change),
    [book]: edited(book, xml =>
      xml.replace('<sheets>', '$&<sheet name="Mais" sheetId="9" r:id="more"/>'),
    ),
    [links]: edited(links, xml =>
      xml.replace(
        '</Relationships>',
        `<Relationship Id="more" Type="${type}" Target="worksheets/more.xml"/>$&`,
      ),
    ),
  });
}

test('a sheet with no header is refused if it holds records, and skipped if not', async () => {
  const rest = twoSheets(xml => xml.replace(/<row r="1".*?<\/row>/, ''));
  expect(
    await hall.problemsOf(hall.load(await hall.file('p.xlsx', rest))),
  ).toEqual([expect.stringMatching(/Mais.*row 2: .*no header/)]);

  const title = '<row r="1"><c r="A1" t="str"><v>Capa</v></c></row>';
  const cover = twoSheets(xml => xml.replace(/<row.*<\/row>/s, title));
  const report = await hall.load(await hall.file('p.xlsx', cover));
  expect(report.notes).toContainEqual(expect.stringMatching(/Mais.*skipped/));
  expect(report.payments).toMatchObject({unmatched: 1});
});

test('a workbook formatted down to its last row is read', async () => {
  const last = '<row r="1048576" ht="12.8"><c r="A1048576" s="0"/></row>';
  const tall = workbookWith(xml => xml.replace('</sheetData>', `${last}$&`));
  const {payments} = await hall.load(await hall.file('p.xlsx', tall));
  expect(payments).toMatchObject({unmatched: 1});
});

test('a quoted address with commas and a line break is one cell', async () => {
  await hall.load(REGISTER_SAMPLES);
  await hall.loadCsv([
    'Inscrição,Tipo,Endereço,CPF',
    'N,imóvel,"Rua A, 1, fundos\nCentro, AC",529.982.247-25',
  ]);
  expect(await hall.rows('relationships')).toContainEqual(
    expect.objectContaining({label: 'Rua A, 1, fundos Centro, AC'}),
  );
});

test('a workbook above the limit is refused unread', async () => {
  const file = await hall.file('p.xlsx', Buffer.alloc(10 * 2 ** 20 + 1));
  expect(await hall.problemsOf(hall.load(file))).toEqual([
    expect.stringMatching(/larger than 10 MB/),
  ]);
});

test('a row of totals is named as such', async () => {
  const lines = [HEADER, 'A;1;ISS;5,00;31/01/2027;pendente', 'Total;;;5,00;;'];
  expect(await hall.problemsOf(hall.loadCsv(lines))).toEqual([
    'f.csv, row 3: looks like a row of totals. Remove it.',
  ]);
});
