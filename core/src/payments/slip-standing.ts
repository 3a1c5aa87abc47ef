import type {Slip} from '../api/records';
import type {Day} from '../dates/day';
import {slipStateOn} from '../debts/standing';

export const SLIP_STANDINGS = ['payable', 'review', 'paid', 'expired'] as const;

/** What the citizen can do with a slip. Only a payable one shows its codes. */
export type SlipStanding = (typeof SLIP_STANDINGS)[number];

export function standingOf(
  slip: Pick<Slip, 'state' | 'dueDate' | 'review'>,
  today: Day,
): SlipStanding {
  if (slip.review) return 'review';
  const state = slipStateOn(slip, today);
  return state === 'issued' ? 'payable' : state;
}
