import type {Lexicon} from '../schema';
import {Guesser, type Guess} from './guesses';
import {initialsOf, LONGEST_ACRONYM, SHORTEST_ACRONYM} from './initials';
import {synonymsOf, type Synonyms} from './synonyms';
import type {Vocabulary} from './vocabulary';
import {TRUST} from './weights';
import {isStopWord, spellingsIn, type Word} from './words';

/** One way to understand `length` words of a query, from `start` on. */
export interface Reading extends Guess {
  start: number;
  length: number;
}

export interface Query {
  words: Word[];
  readings: Reading[];
}

const MAX_WORDS = 20;

function wordReadings(byWord: Guess[][]): Reading[] {
  const readings: Reading[] = [];
  byWord.forEach((guesses, start) => {
    for (const {terms, trust} of guesses) {
      readings.push({start, length: 1, terms, trust});
    }
  });
  return readings;
}

export class QueryReader {
  private readonly guesser: Guesser;
  private readonly synonyms: Synonyms;

  constructor(
    private readonly vocabulary: Vocabulary,
    cityLexicon: Lexicon,
  ) {
    this.guesser = new Guesser(vocabulary);
    this.synonyms = synonymsOf(cityLexicon, vocabulary);
  }

  read(text: string): Query {
    const words = this.wordsOf(text);
    const byWord = words.map((word, at) =>
      // After other words, one letter says too little to be worth finishing.
      at > 0 && word.spelling.length === 1
        ? [{terms: [word.term], trust: 1}]
        : this.guesser.guessesFor(word, at === words.length - 1),
    );
    const readings = wordReadings(byWord).concat(
      this.synonymReadings(byWord),
      this.runReadings(words),
    );
    return {words, readings};
  }

  readLoosely({words}: Query): Query {
    const byWord = words.map(word => this.guesser.looseGuessesFor(word));
    return {words, readings: wordReadings(byWord)};
  }

  private wordsOf(text: string): Word[] {
    const spellings = spellingsIn(text);
    const telling = spellings.filter(spelling => !isStopWord(spelling));
    // Alone, "pa" or "para" is the start of a word, such as "parada".
    const kept = telling.length > 0 ? telling : spellings.slice(-1);
    return kept.slice(0, MAX_WORDS).map(typed => this.vocabulary.read(typed));
  }

  /** The lexicon is matched through corrections too: "posti apagadu". */
  private synonymReadings(byWord: Guess[][]): Reading[] {
    const trustIn = (at: number, term: string): number =>
      byWord[at]?.find(({terms}) => terms.length === 1 && terms[0] === term)
        ?.trust ?? 0;
    const readings: Reading[] = [];
    byWord.forEach((guesses, start) => {
      for (const guess of guesses) {
        if (guess.trust < TRUST.secondTypo) continue;
        for (const {typed, meanings} of this.synonyms.get(
          guess.terms[0] ?? '',
        ) ?? []) {
          const weakest = Math.min(
            ...typed.map((term, offset) => trustIn(start + offset, term)),
          );
          if (weakest < TRUST.secondTypo) continue;
          const trust = weakest * TRUST.synonym;
          for (const terms of meanings) {
            readings.push({start, length: typed.length, terms, trust});
          }
        }
      }
    });
    return readings;
  }

  /** Neighbours as one word ("micro empresa") or as an acronym. */
  private runReadings(words: Word[]): Reading[] {
    const initials = initialsOf(words);
    const readings: Reading[] = [];
    words.forEach(({spelling}, start) => {
      const readAs = (joined: string, length: number, trust: number): void => {
        const terms = [this.vocabulary.read(joined).term];
        readings.push({start, length, terms, trust});
      };
      const next = words[start + 1];
      if (next) readAs(spelling + next.spelling, 2, TRUST.typo);
      const run = initials.slice(start, start + LONGEST_ACRONYM);
      for (let length = SHORTEST_ACRONYM; length <= run.length; length++) {
        readAs(run.slice(0, length), length, TRUST.acronym);
      }
    });
    return readings;
  }
}
