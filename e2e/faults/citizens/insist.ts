import {setTimeout as sleep} from 'node:timers/promises';
import {isRefusal, PROBLEMS} from '@guiche/core/contract/problem';
import {count, type Ledger} from '../ledger';

const PATIENCE_MS = 150_000;

/** No whole answer came, so the act may or may not have happened. */
export class NoAnswer extends Error {}

function causeOf(error: unknown): string | undefined {
  if (error instanceof NoAnswer) return 'no answer';
  if (!isRefusal(error) || error.code === 'slip_rejected') return undefined;
  return PROBLEMS[error.code][0] >= 500 ? error.code : undefined;
}

/** Tries until there is an answer, so the ledger is never left in doubt. */
export async function insist<Result>(
  ledger: Ledger,
  attempt: (again: boolean) => Promise<Result>,
): Promise<Result> {
  const deadline = performance.now() + PATIENCE_MS;
  for (let tries = 0; ; tries += 1) {
    try {
      return await attempt(tries > 0);
    } catch (error) {
      const cause = causeOf(error);
      if (!cause || performance.now() > deadline) throw error;
      count(ledger.retries, cause);
      await sleep(Math.min(100 * 2 ** tries, 1000));
    }
  }
}
