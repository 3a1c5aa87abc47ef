import {readPix} from '@guiche/core/payments/read-pix';
import {onPostgres} from '@guiche/kit/testing/database';
import {beforeEach, expect, onTestFinished, test} from 'vitest';
import {reportPayments} from '../payments/record';
import {CityHall, REGISTER_SAMPLES} from './testing/city-hall';

let maria, earlier;
const hall = new CityHall();

beforeEach(async ({skip}) => {
  skip(!onPostgres, 'PGlite has one connection');
  const city = await hall.platform.addCity();
  hall.ibgeCode = city.ibgeCode;
  await hall.load(REGISTER_SAMPLES);
  maria = await city.person('52998224725');
  earlier = await maria.issue(['IPTU-2027-3']);
});

const raise = options =>
  hall.loadCsv(
    [
      'Código do débito;Inscrição;Tributo;Valor total;Vencimento;Situação',
      ...[1, 2, 3].map(
        n => `IPTU-2027-${n};0010020030-4;IPTU;500,00;31/05/2027;pendente`,
      ),
    ],
    {asOf: '2027-01-11', ...options},
  );

/** Stops whatever writes this row, until the returned function is called. */
async function hold(table, id) {
  const client = await hall.context.database.pool.connect();
  onTestFinished(() => client.release(true));
  await client.query('begin');
  await client.query(
    `select from ${table} where ibge_code = $1 and id = $2 for update`,
    [hall.ibgeCode, id],
  );
  return () => client.query('rollback');
}

const untilWaiting = count =>
  expect
    .poll(
      () =>
        hall.context.database.query(
          `select from pg_stat_activity
           where datname = current_database() and wait_event_type = 'Lock'`,
        ),
      {timeout: 20_000},
    )
    .toHaveLength(count);

const now = async slip =>
  (await maria.list('slips')).find(({id}) => id === slip.id);

test('a slip is issued while an import saves, and ends with the amount that it replaces', async () => {
  const resume = await hold('debts', 'IPTU-2027-3');
  const importing = raise();
  await untilWaiting(1);
  const changed = await maria.issue(['IPTU-2027-1']);
  expect(changed.amountCents).toBe(41152);
  await resume();
  await importing;

  const retired = await now(changed);
  expect(retired).toMatchObject({state: 'expired', retiredBy: 'debt_changed'});
  expect(retired.version).toBeGreaterThan(changed.version);
  expect((await maria.issue(['IPTU-2027-1'])).amountCents).toBe(50000);
});

test('a slip asked for once the import has retired the others has the new amount', async () => {
  const resume = await hold('slips', earlier.id);
  const importing = raise();
  await untilWaiting(1);
  const issuing = maria.issue(['IPTU-2027-1']);
  await untilWaiting(2);
  await resume();
  await importing;
  expect(await now(await issuing)).toMatchObject({
    state: 'issued',
    amountCents: 50000,
  });
});

test('a payment waits for the import without holding up slips, and is not lost', async () => {
  const resume = await hold('debts', 'IPTU-2027-3');
  const importing = raise();
  await untilWaiting(1);
  const paid = await maria.issue(['IPTU-2027-1']);
  const paying = reportPayments(hall.context, hall.ibgeCode, [
    {
      id: 'E'.repeat(32),
      source: 'pix',
      txid: readPix(paid.pixCode).txid,
      amountCents: paid.amountCents,
      paidAt: hall.platform.clock(),
    },
  ]);
  await untilWaiting(2);
  expect(await maria.issue(['IPTU-2027-2'])).toMatchObject({state: 'issued'});
  await resume();
  await importing;
  expect(await paying).toEqual(['settled']);
  expect(await hall.debt('IPTU-2027-1')).toMatchObject({
    status: 'paid',
    amount_cents: 41152,
  });
});

test('a slip issued during a dry run stands', async () => {
  const resume = await hold('debts', 'IPTU-2027-3');
  const importing = raise({dryRun: true});
  await untilWaiting(1);
  const slip = await maria.issue(['IPTU-2027-1']);
  await resume();
  await importing;
  expect(await now(slip)).toEqual(slip);
});
