/**
 * Splits items into those that can be handled together, as no earlier one
 * shares a key with them, and those that must follow. Both keep their order.
 */
export function firstRound<Item>(
  items: Item[],
  keysOf: (item: Item) => string[],
): {now: Item[]; later: Item[]} {
  const taken = new Set<string>();
  const round = {now: [] as Item[], later: [] as Item[]};
  for (const item of items) {
    const keys = keysOf(item);
    round[keys.some(key => taken.has(key)) ? 'later' : 'now'].push(item);
    for (const key of keys) taken.add(key);
  }
  return round;
}
