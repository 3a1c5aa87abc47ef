import * as z from 'zod';

const DAYS_PER_UNIT = {
  minutes: 1 / 1440,
  hours: 1 / 24,
  days: 1,
  businessDays: 1,
  months: 30,
} as const;

export type DeadlineUnit = keyof typeof DAYS_PER_UNIT;

const unit = z.enum(Object.keys(DAYS_PER_UNIT) as DeadlineUnit[]);
const amount = z.int().min(0).max(100_000);

export const deadline = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('unknown')}),
  z.object({kind: z.literal('immediate')}),
  z.object({kind: z.literal('upTo'), max: amount, unit}),
  z.object({kind: z.literal('average'), max: amount, unit}),
  z
    .object({kind: z.literal('between'), min: amount, max: amount, unit})
    .refine(({min, max}) => min <= max, 'min is greater than max'),
]);

export type Deadline = z.infer<typeof deadline>;

/**
 * Forms fill an unanswered deadline with zero ("between 0 and 0 months"), so a
 * zero is unknown. Only the `immediate` kind promises no wait.
 */
export function settleDeadline(
  given: Deadline | null | undefined,
  days: number | null | undefined,
): Deadline {
  const stated = given ?? {kind: 'upTo', max: days ?? 0, unit: 'days'};
  if (!('max' in stated)) return stated;
  if (stated.max === 0) return {kind: 'unknown'};
  if (stated.kind === 'between' && [0, stated.max].includes(stated.min)) {
    return {kind: 'upTo', max: stated.max, unit: stated.unit};
  }
  return stated;
}

/** The upper bound in whole days, with business days counted as stated. */
export function daysOf(stated: Deadline): number | null {
  if (stated.kind === 'unknown') return null;
  if (stated.kind === 'immediate') return 0;
  return Math.ceil(stated.max * DAYS_PER_UNIT[stated.unit]);
}
