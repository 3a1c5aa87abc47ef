import {
  millisecondsInDay as DAY,
  millisecondsInHour as HOUR,
  millisecondsInMinute as MINUTE,
} from 'date-fns/constants';
import type {Asker} from './asker';
import type {Limit, Quota} from './limiter';

// docs/security.md lists these figures.

type Rate = readonly [max: number, windowMs: number];

function limit(name: string, [max, windowMs]: Rate): Limit {
  return {name, max, windowMs};
}

// A carrier puts thousands of people behind one address.
export const FAILURES_PER_NETWORK = limit('failures', [1000, 10 * MINUTE]);
export const REGISTRATIONS_PER_NETWORK = limit('registrations', [5000, HOUR]);
const CODES_PER_NETWORK = limit('codes', [5000, HOUR]);

export const CODES_PER_MAILBOX = limit('mailbox', [60, HOUR]);
export const WRONG_CONFIRMATIONS = limit('confirmations', [10, 15 * MINUTE]);
export const EXPORTS = limit('exports', [20, HOUR]);

export type Guard = (target: string, asker: Asker) => Quota[];

/**
 * Limits on attempts at one target, in widening rings. A stranger fills the
 * inner rings first and so stops only themselves; the outer ones bound an
 * attack from many addresses, and never apply to the bound device.
 */
function guard(
  name: string,
  rings: Record<'device' | 'network' | 'everyone', Rate>,
  anyTarget: Limit,
): Guard {
  return (target, {device, network, trusted}) => {
    const own: Quota = [limit(`${name}/device`, rings.device), target, device];
    if (trusted) return [own];
    return [
      own,
      [limit(`${name}/network`, rings.network), target, network],
      [limit(`${name}/everyone`, rings.everyone), target],
      [anyTarget, network],
    ];
  };
}

export const wrongPasswords = guard(
  'password',
  {device: [10, 15 * MINUTE], network: [30, HOUR], everyone: [100, HOUR]},
  FAILURES_PER_NETWORK,
);

export const wrongCodes = guard(
  'code',
  {device: [10, HOUR], network: [20, DAY], everyone: [50, DAY]},
  FAILURES_PER_NETWORK,
);

export const sentCodes = guard(
  'sending',
  {device: [5, 15 * MINUTE], network: [15, HOUR], everyone: [40, HOUR]},
  CODES_PER_NETWORK,
);
