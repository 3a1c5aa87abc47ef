const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

/** Park and Miller's generator: the same seed gives the same typos. */
export function seededPicker(seed: number): (below: number) => number {
  let state = seed;
  return below => {
    state = (state * 48_271) % 2_147_483_647;
    return state % below;
  };
}

/** Drops, adds, changes or swaps one letter in a word of four or more. */
export function withOneTypo(
  text: string,
  pick: (below: number) => number,
): string {
  const words = [...text.matchAll(/\p{L}{4,}/gu)];
  const word = words[pick(words.length)];
  if (!word) return text;
  const at = word.index + pick(word[0].length - 1);
  const [here, next] = [text.charAt(at), text.charAt(at + 1)];
  const stray = LETTERS.charAt(pick(LETTERS.length));
  const slips = [next, here + stray + next, stray + next, next + here];
  return text.slice(0, at) + slips[pick(slips.length)] + text.slice(at + 2);
}
