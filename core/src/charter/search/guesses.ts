import {Memo} from './memo';
import type {Vocabulary} from './vocabulary';
import {TRUST} from './weights';
import {ACRONYM_MARK, FORM_MARK, isStopWord, type Word} from './words';

/** What a typed word may stand for, and how far to believe it. */
export interface Guess {
  /** A service must hold all of these. */
  terms: string[];
  trust: number;
}

const SHORTEST_TO_CORRECT = 3;
const SHORTEST_FOR_TWO_SLIPS = 8;
const SHORTEST_ROOT = 5;

function anyOf(terms: string[], trust: number): Guess[] {
  return terms.map(term => ({terms: [term], trust}));
}

export class Guesser {
  private readonly finished = new Memo(typed => this.guess(typed, false));
  private readonly last = new Memo(typed => this.guess(typed, true));
  private version = 0;

  constructor(private readonly vocabulary: Vocabulary) {}

  /** Likeliest first. */
  guessesFor({spelling}: Word, isLast: boolean): Guess[] {
    if (this.version !== this.vocabulary.version) {
      this.version = this.vocabulary.version;
      this.finished.forget();
      this.last.forget();
    }
    return (isLast ? this.last : this.finished).get(spelling);
  }

  /** Far-fetched ones, for suggestions when the sound ones find nothing. */
  looseGuessesFor(word: Word): Guess[] {
    if (word.form.length < SHORTEST_ROOT || isStopWord(word.spelling))
      return [];
    const slips = word.form.length >= SHORTEST_FOR_TWO_SLIPS ? 3 : 2;
    const start = word.spelling.slice(0, SHORTEST_ROOT - 1);
    return [
      ...anyOf(this.vocabulary.corrections(word, slips), TRUST.secondTypo),
      ...anyOf(this.vocabulary.completions(start), TRUST.sameRoot),
    ];
  }

  private guess(spelling: string, isLast: boolean): Guess[] {
    const {vocabulary} = this;
    // It is spelt right, so it can only be the start of another word.
    if (isStopWord(spelling)) {
      return anyOf(vocabulary.completions(spelling), TRUST.completion);
    }
    const word = vocabulary.read(spelling);
    const known = vocabulary.knows(word);
    const completions =
      isLast || !known ? vocabulary.completions(spelling) : [];
    const relatives =
      word.term.length >= SHORTEST_ROOT ? vocabulary.relatives(word.term) : [];
    const guesses = [
      ...anyOf([word.term], TRUST.sameStem),
      ...anyOf([FORM_MARK + word.form, ACRONYM_MARK + spelling], 1),
      ...anyOf(completions, known ? TRUST.completionOfKnown : TRUST.completion),
      // A word that the charter uses is not corrected.
      ...(known ? [] : this.repairs(word, isLast && completions.length > 0)),
      ...anyOf(relatives, TRUST.sameRoot),
    ];
    return guesses.filter(
      (guess, at) =>
        !guesses.some((other, before) => before < at && outdoes(other, guess)),
    );
  }

  private repairs(word: Word, beingTyped: boolean): Guess[] {
    const guesses = this.corrections(word, beingTyped);
    const parts = this.vocabulary.split(word);
    if (parts)
      guesses.push({terms: parts.map(({term}) => term), trust: TRUST.typo});
    return guesses;
  }

  private corrections(word: Word, beingTyped: boolean): Guess[] {
    const {length} = word.spelling;
    if (length < SHORTEST_TO_CORRECT || /^\d+$/.test(word.spelling)) return [];
    const near = this.vocabulary.corrections(word, 1);
    const trust =
      length > SHORTEST_TO_CORRECT ? TRUST.typo : TRUST.typoInShortWord;
    if (beingTyped) return anyOf(near, trust / 2);
    if (near.length > 0 || length < SHORTEST_FOR_TWO_SLIPS) {
      return anyOf(near, trust);
    }
    return anyOf(this.vocabulary.corrections(word, 2), TRUST.secondTypo);
  }
}

function outdoes(one: Guess, other: Guess): boolean {
  return (
    one.terms.length === 1 &&
    other.terms.length === 1 &&
    one.terms[0] === other.terms[0] &&
    one.trust >= other.trust
  );
}
