import {randomUUID} from 'node:crypto';
import * as routes from '@guiche/core/connector/routes';
import {reportPayments} from '@guiche/platform/payments/record';
import {writeRegister} from '@guiche/platform/register/write';
import {
  connectorClient,
  personAt,
  startTestPlatform,
} from '@guiche/platform/testing/platform';
import {aDebt, ANA, CARLA, NEIGHBOURS} from '@guiche/platform/testing/records';
import {afterAll, beforeAll, expect, test, vi} from 'vitest';
import {platformCommand} from './command';

const CITY = '1200401';
const PAYEE = ['--pix-key', '11.222.333/0001-81', '--issuer-code', '0000'];
let platform;
let call;

async function guiche(...args) {
  let printed = '';
  const spies = [
    vi
      .spyOn(console, 'log')
      .mockImplementation(line => (printed += `${line}\n`)),
    vi
      .spyOn(process.stdout, 'write')
      .mockImplementation(text => Boolean((printed += text))),
  ];
  try {
    await platformCommand().parseAsync(args, {from: 'user'});
    return printed;
  } finally {
    spies.forEach(spy => spy.mockRestore());
  }
}

const clientFrom = printed =>
  connectorClient(platform.origin, /Connector key: (\S+)/.exec(printed)[1]);
const city = () => call(routes.getCity, {});

beforeAll(async () => {
  platform = await startTestPlatform();
  platform.clock.set(new Date());
  vi.stubEnv('PLATFORM_DATABASE_URL', platform.target.url);
  call = clientFrom(await guiche('setup', CITY, ...PAYEE, '--phone', '156'));
  await writeRegister(platform.context, CITY, {
    ...NEIGHBOURS,
    debts: [aDebt('a', {dueDate: '2199-01-01'})],
  });
  await guiche('publish');
});
afterAll(() => platform.close());

test.each([
  [['9999999', ...PAYEE], /IBGE code/],
  [['3550308'], /--pix-key: is required\n {2}--issuer-code: is required/],
  [
    ['3550308', ...PAYEE, '--pix-key', 'tesouraria'],
    /--pix-key: is not a Pix key/,
  ],
  [
    ['3550308', ...PAYEE, '--issuer-code', '3550308'],
    /--issuer-code: must be the 4-digit/,
  ],
  [['3550308', ...PAYEE, '--services', 'debts,taxis'], /--services: /],
  [['3550308', ...PAYEE, '--pix-minutes', 'cinco'], /--pix-minutes: /],
  [
    ['3550308', ...PAYEE, '--server-url', 'http://example.com'],
    /--server-url to an https/,
  ],
  [['1302603', ...PAYEE], /America\/Manaus or America\/Eirunepe/],
  [[CITY, '--time-zone', 'America/Sao_Paulo'], /America\/Rio_Branco/],
  [[CITY, '--time-zone', 'Acre'], /America\/Rio_Branco/],
])('setup %j is refused, and adds no city', async (args, message) => {
  await expect(guiche('setup', ...args)).rejects.toThrow(message);
  expect((await guiche('cities')).match(/^\d{7}/gm)).toEqual([CITY]);
});

test('setup again changes only what is given, and keeps the keys', async () => {
  expect((await city()).services).not.toContain('certificates');
  expect(
    await guiche('setup', CITY, '--hours', '8h às 14h', '--register-complete'),
  ).not.toContain('key');
  await guiche('setup', CITY, '--pix-minutes', '2');
  expect(await city()).toMatchObject({
    available: true,
    timeZone: 'America/Rio_Branco',
    contacts: {phone: '156', hours: '8h às 14h'},
    confirmation: {pixMinutes: 2, barcodeBusinessDays: 3},
    services: expect.arrayContaining(['certificates']),
  });
  expect(await guiche('cities')).toContain('Pix key 11222333000181');
});

test('availability is withdrawn and published', async () => {
  await guiche('withdraw', '--city', CITY);
  expect((await city()).available).toBe(false);
  await guiche('publish');
  expect((await city()).available).toBe(true);
  await expect(guiche('publish', '--city', '3550308')).rejects.toThrow(
    'no city 3550308',
  );
});

test('a rotated key stops at once', async () => {
  const next = clientFrom(await guiche('rotate-key'));
  await expect(city()).rejects.toMatchObject({code: 'unauthenticated'});
  call = next;
  expect((await city()).ibgeCode).toBe(CITY);
});

test('printed codes can be redeemed, singly and from the bulk CSV', async () => {
  async function redeem(cpf, purpose, printed) {
    const {params} = await personAt(call, cpf);
    const [code] = /(\w{4}-){2}\w{4}/.exec(printed);
    return call(routes.redeemCode, {
      params,
      body: {requestId: randomUUID(), purpose, code},
    });
  }
  await redeem(ANA, 'link', await guiche('link-code', '529.982.247-25'));
  await redeem(ANA, 'recovery', await guiche('recovery-code', ANA));
  const [, ...rows] = (await guiche('link-codes')).trim().split('\r\n');
  expect(rows.map(row => row.split(';')[0])).toEqual([
    '012.345.678-90',
    '111.444.777-35',
    '529.982.247-25',
  ]);
  await redeem(CARLA, 'link', rows[0]);
  await expect(guiche('link-code', '123')).rejects.toThrow('not a valid CPF');
  await expect(guiche('link-code', '39053344705')).rejects.toThrow('no record');
});

test('a payment under review is listed and resolved', async () => {
  await reportPayments(platform.context, CITY, [
    {
      id: 'p1',
      source: 'spreadsheet',
      debtId: 'a',
      amountCents: 1900,
      paidAt: platform.clock(),
    },
  ]);
  expect(await guiche('list', 'reviews')).toMatch(/^p1;.*;short;R\$\s19,00;/m);
  await expect(guiche('resolve', 'p1', '--note', 'x')).rejects.toThrow(
    'either',
  );
  await guiche('resolve', 'p1', '--accept', '--note', 'diferença perdoada');
  expect(await guiche('list', 'reviews')).not.toContain('p1');
  expect(await (await personAt(call, ANA)).list('debts')).toMatchObject([
    {status: 'paid'},
  ]);
});
