import {setImmediate} from 'node:timers/promises';
import {openDatabase} from '@guiche/kit/database/open';
import {createLogger} from '@guiche/kit/log/logger';
import {packagePath} from '@guiche/kit/paths';
import {onPostgres, testDatabase} from '@guiche/kit/testing/database';
import {Server} from 'socket.io';
import {expect, test, vi} from 'vitest';
import {joinCluster} from './cluster';

const log = createLogger('silent');
const LONGEST_RECONNECTION_MS = 3000;

test.runIf(onPostgres)(
  'a connection lost during LISTEN is replaced by only one',
  async () => {
    const {pool, query, close} = await openDatabase(
      await testDatabase(),
      packagePath('server/migrations'),
      log,
    );
    const listeners = () =>
      query(
        "select from pg_stat_activity where datname = current_database() and query like 'LISTEN%'",
      );
    vi.useFakeTimers({toFake: ['setTimeout', 'clearTimeout']});
    const doomed = await pool.connect();
    vi.spyOn(pool, 'connect').mockImplementationOnce(async () => {
      doomed.connection.stream.destroy();
      return doomed;
    });
    const cluster = joinCluster(pool, log, () => {});
    const io = new Server({adapter: cluster.adapter});
    await new Promise(resolve => doomed.once('end', resolve));
    await setImmediate();
    pool.connect.mockClear();
    vi.advanceTimersByTime(LONGEST_RECONNECTION_MS);
    vi.useRealTimers();

    expect(pool.connect).toHaveBeenCalledOnce();
    await expect.poll(listeners).toHaveLength(1);
    await io.sockets.adapter.close();
    await cluster.close();
    await close();
  },
);
