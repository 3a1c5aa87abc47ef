import {TEST_START} from '@guiche/platform/testing/platform';
import {afterAll, afterEach, expect} from 'vitest';
import {startRig, type Rig} from './rig';

/** One rig for a test file, put back in order after each test. */
export async function useRig(): Promise<Rig & {settled(): Promise<void>}> {
  const rig = await startRig();
  const {jobs, database} = rig.server.context;
  afterEach(async () => {
    rig.relay.behave();
    rig.clock.set(TEST_START);
    await database.query(
      'update pulls set not_before = null where failures > 0',
    );
  });
  afterAll(rig.close);

  async function reachedAfter(since: Date): Promise<boolean> {
    await jobs.run('feeds');
    const late = `municipalities where reached_at <= '${since.toISOString()}'`;
    return (await rig.count(late)) === 0;
  }

  return {
    ...rig,
    /** Waits until the server has stored all that the platform has now. */
    async settled() {
      // The first read to end may have begun before now; the second cannot.
      for (let read = 0; read < 2; read += 1) {
        const since = rig.clock();
        await database.query(
          "update municipalities set reached_at = '2000-01-01'",
        );
        await expect.poll(() => reachedAfter(since)).toBe(true);
      }
      await expect.poll(() => rig.count('pulls')).toBe(0);
    },
  };
}
