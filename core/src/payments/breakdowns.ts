import type {Breakdown, SlipItem} from '../records/taxes';

/** What a slip's item and a debt have in common. */
export type Charged = Omit<SlipItem, 'debtId'>;

export function sumBreakdowns(items: readonly Breakdown[]): Breakdown {
  const sum = (part: keyof Breakdown): number =>
    items.reduce((total, item) => total + item[part], 0);
  return {
    amountCents: sum('amountCents'),
    principalCents: sum('principalCents'),
    interestCents: sum('interestCents'),
    fineCents: sum('fineCents'),
    discountCents: sum('discountCents'),
  };
}

export const PARTS = [
  'principalCents',
  'interestCents',
  'fineCents',
  'discountCents',
] as const;

export type Part = (typeof PARTS)[number];

export interface PartChange {
  part: Part;
  fromCents: number;
  toCents: number;
}

/** What explains a total other than the one quoted; nothing when they agree. */
export function changesBetween(
  quoted: Breakdown,
  charged: Breakdown,
): PartChange[] {
  if (quoted.amountCents === charged.amountCents) return [];
  return PARTS.filter(part => quoted[part] !== charged[part]).map(part => ({
    part,
    fromCents: quoted[part],
    toCents: charged[part],
  }));
}

/** What these debts cost together, at an offer's price when there is one. */
export function quoteOf(
  debts: readonly Breakdown[],
  offer?: {amountCents: number},
): Breakdown {
  const sum = sumBreakdowns(debts);
  const {amountCents} = offer ?? sum;
  const discountCents = sum.discountCents + sum.amountCents - amountCents;
  return {...sum, amountCents, discountCents};
}
