import {hash} from 'node:crypto';

export interface Dice {
  /** Both ends included. */
  between(least: number, most: number): number;
  chance(probability: number): boolean;
  pick<Item>(items: readonly Item[]): Item | undefined;
  shuffle<Item>(items: readonly Item[]): Item[];
}

/** Each name has its own sequence, so one actor's pace cannot shift another's. */
export function diceOf(seed: number, name: string): Dice {
  let rolls = 0;
  const roll = (): number =>
    hash('sha256', `${seed} ${name} ${rolls++}`, 'buffer').readUInt32BE() /
    2 ** 32;
  return {
    between: (least, most) => least + Math.floor(roll() * (most - least + 1)),
    chance: probability => roll() < probability,
    pick: items => items[Math.floor(roll() * items.length)],
    shuffle: items =>
      items
        .map(item => ({item, place: roll()}))
        .sort((a, b) => a.place - b.place)
        .map(({item}) => item),
  };
}
