import {addDays, daysBetween, type Day} from '../dates/day';

// A bank boleto counts days from 1000 to 9999, then starts again at 1000.
const FIRST_DAY = '2000-07-03';
const FIRST_FACTOR = 1000;
const CYCLE_DAYS = 9000;

export function dueFactorOf(dueDate: Day): number {
  const days = daysBetween(FIRST_DAY, dueDate);
  if (!(days >= 0)) throw new RangeError(`${dueDate} has no due factor.`);
  return FIRST_FACTOR + (days % CYCLE_DAYS);
}

/** Of the days that share a factor, the one nearest to `near`. */
export function dayOfFactor(factor: number, near: Day): Day | null {
  if (factor < FIRST_FACTOR) return null;
  const days = factor - FIRST_FACTOR;
  const cycles = Math.round((daysBetween(FIRST_DAY, near) - days) / CYCLE_DAYS);
  return addDays(FIRST_DAY, days + Math.max(0, cycles) * CYCLE_DAYS);
}
