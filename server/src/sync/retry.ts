import {isNull, lte, or, type Column, type SQL} from 'drizzle-orm';

const LEASE_MS = 45_000;
const LONGEST_WAIT_MS = 120_000;

/** After this, work claimed by a node that died is anyone's again. */
export function leaseEnd(now: Date): Date {
  return new Date(+now + LEASE_MS);
}

export function retryTime(now: Date, earlierFailures: number): Date {
  const waitMs = Math.min(1000 * 2 ** earlierFailures, LONGEST_WAIT_MS);
  return new Date(+now + waitMs);
}

export function isDue(notBefore: Column, now: Date): SQL | undefined {
  return or(isNull(notBefore), lte(notBefore, now));
}
