import {sumCents} from '../money/cents';
import type {SlipItem} from '../records/taxes';

/** Shares a saving in proportion. Rounding the running total loses no cent. */
export function withSaving(items: SlipItem[], savingCents: number): SlipItem[] {
  const total = BigInt(sumCents(items));
  const shareOf = (cents: number): number =>
    Number((BigInt(savingCents) * BigInt(cents)) / total);
  let before = 0;
  return items.map(item => {
    const share = shareOf(before + item.amountCents) - shareOf(before);
    before += item.amountCents;
    return {
      ...item,
      amountCents: item.amountCents - share,
      discountCents: item.discountCents + share,
    };
  });
}
