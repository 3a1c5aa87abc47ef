import {readFileSync} from 'node:fs';
import * as account from '@guiche/core/api/account';
import {createLink} from '@guiche/core/api/municipalities';
import * as slips from '@guiche/core/api/slips';
import {listNotifications} from '@guiche/core/api/sync';
import {createDatabase} from '@guiche/kit/testing/cluster';
import {refused} from '@guiche/server/accounts/testing/handset';
import {queueForCity, TOPICS} from '@guiche/server/sync/queue';
import {apiOf, openSocket} from '@guiche/server/sync/testing/phone';
import {ACRE, CAMPINAS} from '@guiche/server/sync/testing/rig';
import {readMigrationFiles} from 'drizzle-orm/migrator';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {reportPix} from '@guiche/platform/testing/bank';
import {restore} from './dump';
import {fixturePath, listReleases, migrationsOf, SIDES} from './folders';
import {startSystem} from './system';
import * as views from './views';

// A release's tests run in order: with the platform away, so that no refresh
// can hide a loss, and then with it back.
describe.each(listReleases())('the databases of %s', release => {
  const known = JSON.parse(
    readFileSync(fixturePath(release, 'known.json'), 'utf8'),
  );
  let system, ana;
  const as = ({headers}) => apiOf(system.server.origin, headers);
  const query = (side, text) => system[side].context.database.query(text);
  const run = job => system.server.context.jobs.run(job);
  const records = () => views.recordsOf(ana);
  const pay = slip =>
    reportPix(system, known.webhookKeys[slip.municipalityId], slip);
  const oldSlips = state => known.records.slips.filter(s => s.state === state);

  async function emptyQueues() {
    await run('feeds');
    return query(
      'server',
      `select topic from pulls union all select 'notice' from notices
       union all select 'mail' from mail_outbox`,
    );
  }

  beforeAll(async () => {
    const databases = {};
    for (const side of SIDES) {
      databases[side] = await createDatabase(process.env.TEST_POSTGRES_URL);
      await restore(fixturePath(release, `${side}.sql`), databases[side]);
    }
    system = await startSystem({...known, databases});
    ana = as(known.ana);
  });
  afterAll(() => system?.close());

  test.each(SIDES)('no %s migration was edited or skipped', async side => {
    const files = readMigrationFiles({migrationsFolder: migrationsOf(side)});
    const applied = 'select hash from drizzle.__drizzle_migrations order by id';
    expect(await query(side, applied)).toEqual(files.map(({hash}) => ({hash})));
  });

  test('the old token reads the account, every record and the charter', async () => {
    system.clock.set(known.at);
    await openSocket(system.server.origin, known.ana.ticket);
    expect(await views.accountOf(ana)).toMatchObject(known.account);
    expect(await records()).toMatchObject(known.records);
    expect(await views.charterOf(ana)).toMatchObject(known.charter);
    await expect(views.accountOf(as(known.replaced))).rejects.toEqual(
      refused('device_inactive'),
    );
  });

  test('notifications wait, and no debt is alerted again', async () => {
    await run('due-alerts');
    const {items} = await ana(listNotifications, {query: {}});
    expect(items).toMatchObject(known.notifications);
    expect(items.map(({kind}) => kind)).toContain('due_soon');
  });

  test('old passwords sign in, and a mailed code still binds', async () => {
    for (const person of [known.ana, known.bruno]) {
      const signedIn = await as(person)(account.logIn, {body: person});
      expect(signedIn.deviceBound).toBe(true);
    }
    const body = {code: known.carla.code, platform: 'ios'};
    await as(known.carla)(account.bindDevice, {body});
  });

  test("the city's staff see the same reports", async () => {
    expect(await views.reportsOf(system)).toEqual(known.reports);
  });

  test('the platform, called with the sealed keys, gives the same files', async () => {
    system.relay.behave();
    expect(await views.filesOf(ana, known.records)).toEqual(known.files);
  });

  test('the queued job, pull, receipt and sealed mail all go through', async () => {
    system.clock.advance(5 * 60_000);
    await run('send-mail');
    await expect.poll(emptyQueues).toEqual([]);
    expect(system.mailbox.list('bruno@example.com')).toMatchObject([
      {subject: expect.stringContaining('senha foi alterada')},
    ]);
    const {receipts} = await views.reportsOf(system);
    expect(receipts).toHaveLength(known.reports.receipts.length + 1);
    const {debts} = await records();
    expect(debts.map(debt => debt.description)).toContain('IPTU queued');
    const job = "select state from pgboss.job where start_after < '2001-01-01'";
    await expect
      .poll(() => query('server', job))
      .toEqual([{state: 'completed'}]);
  });

  test('the platform holds every record, under the same ids', async () => {
    const {db} = system.server.context;
    await query('server', 'delete from records');
    for (const city of [ACRE, CAMPINAS]) {
      await queueForCity(db, city, TOPICS, system.clock());
    }
    await expect.poll(emptyQueues).toEqual([]);
    const pulled = await records();
    pulled.debts = pulled.debts.filter(d => d.description !== 'IPTU queued');
    expect(pulled).toMatchObject(known.records);
  });

  test("the city's printed code links", async () => {
    const body = {municipalityId: ACRE, code: known.bruno.code};
    const link = await as(known.bruno)(createLink, {body});
    expect(link.municipalityId).toBe(ACRE);
  });

  test('a payment reported again counts once, and has its receipt', async () => {
    const [paid] = oldSlips('paid');
    await pay(paid);
    expect(await ana(slips.getSlip, {params: paid})).toMatchObject(paid);
    const receipt = await ana(slips.getSlipReceipt, {params: paid});
    expect(receipt.contentType).toBe('application/pdf');
  });

  test('each open slip is the same when asked for, prints, and can be paid', async () => {
    const open = oldSlips('issued');
    expect(open.length).toBeGreaterThan(1);
    for (const slip of open) {
      const body = {debtIds: slip.debtIds, offerId: slip.offerId ?? undefined};
      expect(await ana(slips.issueSlip, {body})).toMatchObject(slip);
      await ana(slips.getSlipPdf, {params: slip});
      await pay(slip);
      const {state} = await ana(slips.getSlip, {params: slip});
      expect(state).toBe('paid');
      const {debts} = await records();
      for (const {debtId, amountCents} of slip.items) {
        const debt = debts.find(({id}) => id === debtId);
        expect(debt).toMatchObject({status: 'paid', amountCents});
      }
    }
  });
});
