import {requestDeletion} from '@guiche/core/api/account';
import {onPostgres} from '@guiche/kit/testing/database';
import {millisecondsInDay} from 'date-fns/constants';
import {expect, onTestFinished, test} from 'vitest';
import {newPhone, PASSWORD} from '../sync/testing/phone';
import {startRig} from '../sync/testing/rig';

test.runIf(onPostgres)(
  'a rewrite gives way to a long reader, and frees whoever queued behind it',
  async () => {
    const rig = await startRig();
    onTestFinished(rig.close);
    const {db, jobs} = rig.server.context;
    const [leaver, stayer] = [await newPhone(rig), await newPhone(rig)];
    await stayer.link();
    await leaver.call(requestDeletion, {body: {password: PASSWORD}});
    await jobs.run('erase-accounts');
    rig.clock.advance(7 * millisecondsInDay);

    // As a backup does, for as long as it runs.
    await db.transaction(async backup => {
      await backup.execute('lock table links in access share mode');
      let ended = false;
      const rewrite = jobs
        .run('rewrite-files')
        .catch(error => error)
        .finally(() => (ended = true));
      const waiting =
        "pg_locks where relation = 'links'::regclass and not granted";
      await expect
        .poll(async () => ended || (await rig.count(waiting)))
        .toBeTruthy();
      expect(await stayer.links()).toHaveLength(1);
      expect(await rewrite).toMatchObject({code: '55P03'});
    });
    expect(await rig.count('erasures where rewritten_at is null')).toBe(1);
  },
);
