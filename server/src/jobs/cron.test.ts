import {onPostgres} from '@guiche/kit/testing/database';
import {millisecondsInDay} from 'date-fns/constants';
import {expect, onTestFinished, test} from 'vitest';
import {startServer} from '../start';
import {newPhone} from '../sync/testing/phone';
import {startRig} from '../sync/testing/rig';
import {createJobs} from './jobs';

const CUT_CONNECTIONS = `
  select pg_terminate_backend(pid, 30000) from pg_stat_activity
  where datname = current_database() and pid <> pg_backend_pid()`;

test.runIf(onPostgres)(
  'a tick runs every scheduled job, also after the connections were lost',
  async () => {
    const rig = await startRig();
    const {settings, database, log} = rig.server.context;
    const node = await startServer({...settings, schedule: 'automatic'});
    const timekeeper = createJobs(database, log);
    onTestFinished(async () => {
      await Promise.all([node.close(), timekeeper.stop()]);
      await rig.close();
    });
    const phone = await newPhone(rig);
    await rig.write({debts: [phone.debt('IPTU', {dueDate: '2027-02-10'})]});
    await phone.link();
    expect(await rig.count('rate_counts')).toBeGreaterThan(0);
    expect(
      await database.query(
        'select name, cron, timezone from pgboss.schedule order by name',
      ),
    ).toEqual([
      {name: 'due-alerts', cron: '0 12-23 * * *', timezone: 'UTC'},
      {name: 'purge-accounts', cron: '*/10 * * * *', timezone: 'UTC'},
      {name: 'rewrite-files', cron: '30 6 * * *', timezone: 'UTC'},
    ]);

    await database.query(CUT_CONNECTIONS);
    rig.clock.advance(20 * millisecondsInDay);
    // pg-boss reads the database's clock, so the tick is brought to now; a
    // node that starts looks for ticks at once, rather than in 30 seconds.
    const bringTick = () =>
      database.query(`
        update pgboss.schedule set cron = '* * * * *';
        update pgboss.version set cron_on = null`);
    await expect.poll(bringTick).toEqual([]);
    await timekeeper.start(true);

    const done = () =>
      database.query(
        "select distinct name from pgboss.job where state = 'completed' and name not like '\\_%'",
      );
    await expect.poll(done, {timeout: 120_000}).toHaveLength(3);
    await expect.poll(() => rig.count('rate_counts')).toBe(0);
    await expect
      .poll(() => rig.count("notifications where kind = 'due_soon'"))
      .toBe(1);
  },
);
