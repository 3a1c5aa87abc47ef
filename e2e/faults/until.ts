import {setTimeout as sleep} from 'node:timers/promises';

/** Says whether it came true in time. */
export async function until(
  holds: () => unknown,
  limitMs: number,
  everyMs = 2,
): Promise<boolean> {
  const deadline = performance.now() + limitMs;
  while (!(await holds())) {
    if (performance.now() > deadline) return false;
    await sleep(everyMs);
  }
  return true;
}
