import {
  acronymTerm,
  initialsOf,
  LONGEST_ACRONYM,
  SHORTEST_ACRONYM,
} from './initials';
import type {Synonyms} from './synonyms';
import type {Guess, Vocabulary} from './vocabulary';
import {TRUST} from './weights';
import {formTerm, isStopWord, spellingsIn, wordOf, type Word} from './words';

/** One way to understand `length` words of a query, from `start` on. */
export interface Reading {
  start: number;
  length: number;
  /** A service must hold all of these. */
  terms: string[];
  trust: number;
}

export interface Query {
  words: Word[];
  readings: Reading[];
}

const MAX_WORDS = 20;
const SHORTEST_TO_CORRECT = 3;
const SHORTEST_FOR_TWO_SLIPS = 8;
const SHORTEST_ROOT = 5;

function wordsOfQuery(text: string): Word[] {
  const spellings = spellingsIn(text);
  const telling = spellings.filter(spelling => !isStopWord(spelling));
  // Alone, "pa" or "para" is the start of a word, such as "parada".
  const kept = telling.length > 0 ? telling : spellings.slice(-1);
  return kept.slice(0, MAX_WORDS).map(wordOf);
}

function correctionsOf(word: Word, vocabulary: Vocabulary): Guess {
  const {length} = word.spelling;
  if (length < SHORTEST_TO_CORRECT || /^\d+$/.test(word.spelling))
    return [[], 0];
  const near = vocabulary.corrections(word, 1);
  if (near.length === 0 && length >= SHORTEST_FOR_TWO_SLIPS) {
    return [vocabulary.corrections(word, 2), TRUST.secondTypo];
  }
  return [
    near,
    length > SHORTEST_TO_CORRECT ? TRUST.typo : TRUST.typoInShortWord,
  ];
}

/** Likeliest first. A word that the charter uses is not corrected. */
function guessesFor(
  word: Word,
  isLast: boolean,
  vocabulary: Vocabulary,
): Guess[] {
  const known = vocabulary.knows(word);
  const completions = isLast || !known ? vocabulary.completions(word) : [];
  const guesses: Guess[] = [
    [[word.term], TRUST.sameStem],
    [[formTerm(word), acronymTerm(word.spelling)], 1],
    [completions, known ? TRUST.completionOfKnown : TRUST.completion],
  ];
  if (!known) {
    const [corrections, trust] = correctionsOf(word, vocabulary);
    const beingTyped = isLast && completions.length > 0;
    guesses.push([corrections, beingTyped ? trust / 2 : trust]);
  }
  if (word.term.length >= SHORTEST_ROOT) {
    guesses.push([vocabulary.relatives(word.term), TRUST.sameRoot]);
  }
  return guesses;
}

function readingsOf(guesses: Guess[], start: number): Reading[] {
  return guesses.flatMap(([terms, trust]) =>
    terms.map(term => ({start, length: 1, terms: [term], trust})),
  );
}

function splitReadings(
  word: Word,
  start: number,
  vocabulary: Vocabulary,
): Reading[] {
  const parts = vocabulary.knows(word) ? undefined : vocabulary.split(word);
  if (!parts) return [];
  return [
    {start, length: 1, terms: parts.map(({term}) => term), trust: TRUST.typo},
  ];
}

/** Neighbours as one word ("micro empresa") or as an acronym. */
function runReadings(words: Word[], start: number): Reading[] {
  const run = words.slice(start, start + LONGEST_ACRONYM);
  const readings: Reading[] = [];
  if (run.length >= 2) {
    const joined = wordOf(`${run[0]?.spelling}${run[1]?.spelling}`);
    readings.push({start, length: 2, terms: [joined.term], trust: TRUST.typo});
  }
  for (let length = SHORTEST_ACRONYM; length <= run.length; length++) {
    const {term} = wordOf(initialsOf(run.slice(0, length)));
    readings.push({start, length, terms: [term], trust: TRUST.acronym});
  }
  return readings;
}

/** The lexicon is matched through corrections too: "posti apagadu". */
function synonymReadings(byWord: Reading[][], synonyms: Synonyms): Reading[] {
  const trustIn = (at: number, term: string): number =>
    byWord[at]?.find(({terms}) => terms[0] === term)?.trust ?? 0;
  return byWord.flat().flatMap(({start, terms: [first = '']}) =>
    (synonyms.get(first) ?? []).flatMap(({typed, meanings}) => {
      const trust = Math.min(
        ...typed.map(({term}, offset) => trustIn(start + offset, term)),
      );
      if (trust < TRUST.secondTypo) return [];
      return meanings.map(meaning => ({
        start,
        length: typed.length,
        terms: meaning.map(({term}) => term),
        trust: trust * TRUST.synonym,
      }));
    }),
  );
}

export function readQuery(
  text: string,
  vocabulary: Vocabulary,
  synonyms: Synonyms,
): Query {
  const words = wordsOfQuery(text);
  function guessesAt(word: Word, at: number): Guess[] {
    const isLast = at === words.length - 1;
    // After other words, one letter says too little to be worth finishing.
    if (at > 0 && word.spelling.length === 1) return [[[word.term], 1]];
    return vocabulary.guesses.get(`${word.spelling} ${isLast}`, () =>
      guessesFor(word, isLast, vocabulary),
    );
  }
  const byWord = words.map((word, at) => readingsOf(guessesAt(word, at), at));
  const readings = [
    ...byWord.flat(),
    ...words.flatMap((word, at) => splitReadings(word, at, vocabulary)),
    ...synonymReadings(byWord, synonyms),
    ...words.flatMap((_, at) => runReadings(words, at)),
  ];
  return {words, readings};
}

/** Far-fetched readings, for suggestions when the sound ones find nothing. */
export function readLoosely({words}: Query, vocabulary: Vocabulary): Query {
  const readings = words.flatMap((word, at) => {
    if (word.form.length < SHORTEST_ROOT) return [];
    const slips = word.form.length >= SHORTEST_FOR_TWO_SLIPS ? 3 : 2;
    return readingsOf(
      [
        [vocabulary.corrections(word, slips), TRUST.secondTypo],
        [
          vocabulary.completions(
            wordOf(word.spelling.slice(0, SHORTEST_ROOT - 1)),
          ),
          TRUST.sameRoot,
        ],
      ],
      at,
    );
  });
  return {words, readings};
}
