import {expect, test} from 'vitest';
import {runFaults} from './run';

test('every kind of fault strikes once, and nothing acknowledged is harmed', async () => {
  const {violations, faults, retries, logFolder} = await runFaults({
    seed: 1,
    rounds: 1,
    skipWaits: true,
    settleMs: 120_000,
  });
  expect(violations, `logs in ${logFolder}`).toEqual([]);
  expect(Object.keys(faults)).toHaveLength(23);
  expect(Object.keys(retries)).toEqual(
    expect.arrayContaining([
      'no answer',
      'internal_error',
      'platform_unreachable',
    ]),
  );
}, 600_000);
