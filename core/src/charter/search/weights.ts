// Tuned on one part of the test queries; docs/charter.md reports both parts.

/** In the order of indexing, so that titles can be found first. */
export const FIELD_WEIGHTS = {
  title: 3,
  keywords: 3,
  department: 0.4,
  description: 0.9,
  details: 0.3,
};

/** For the initials of a whole name, and of a run of its words. */
export const INITIALS_WEIGHTS = {whole: 0.9, part: 0.7};

/** The larger, the more a word gains from being in several fields. */
export const SATURATION = 2;

/** Each way of reading a word, against reading it as typed. */
export const TRUST = {
  sameStem: 0.85,
  synonym: 0.8,
  completion: 0.8,
  typo: 0.75,
  acronym: 0.6,
  secondTypo: 0.5,
  /** One slip turns a short word into many others. */
  typoInShortWord: 0.35,
  sameRoot: 0.4,
  /** A word that is already whole is less likely to go on. */
  completionOfKnown: 0.25,
};

/** What a service gains, at most, for each likeness to the query. */
export const BONUS = {
  titleShare: 0.3,
  sameForms: 0.2,
  titlePairs: 0.2,
  textPairs: 0.2,
  wholeKeyword: 0.15,
};
