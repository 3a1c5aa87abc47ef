// Endings are spelled as `soundOf` leaves them, so that a word written by ear
// is cut where the right spelling is: "-ação" is "asao", "-al" is "au".

const PLURALS: [RegExp, string][] = [
  [/(..)[oa]es$/, '$1ao'],
  [/(..[aeo])is$/, '$1u'],
  [/(..[aeiou][rs])es$/, '$1'],
  [/(...)s$/, '$1'],
];

const ENDINGS = `amento imento asao isao ansia ensia idade adora ador edor idor
  ante ente ando endo indo ario aria ivo iva ado ada ido ida aveu iveu ajen
  ista iso isa au ao ar er ir ou ei io ia a e o`.split(/\s+/);

/** Names that only look like a verb: a "habite-se" is not about housing. */
const NEVER_CUT = new Set(['abite']);

const SHORTEST_STEM = 4;
const ENDING = new RegExp(`^(.{${SHORTEST_STEM},}?)(?:${ENDINGS.join('|')})$`);
const SHORT_VERB = /^(...)(?:amento|ar|er|ir)$/;

export function singularOf(sound: string): string {
  const plural = PLURALS.find(([ending]) => ending.test(sound));
  return plural ? sound.replace(...plural) : sound;
}

/** What "parcelar", "parcelas" and "parcelamento" have in common. */
export function stemOf(singular: string): string {
  if (NEVER_CUT.has(singular)) return singular;
  // "Podar" meets "poda", without "pod" also drawing in "pode".
  if (SHORT_VERB.test(singular)) return singular.slice(0, 4);
  return ENDING.exec(singular)?.[1] ?? singular;
}
