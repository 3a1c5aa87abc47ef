import type {Lexicon} from '../schema';
import {MUNICIPAL_LEXICON} from './lexicon';
import type {Vocabulary} from './vocabulary';
import {wordsIn, type Word} from './words';

interface Synonym {
  typed: Word[];
  meanings: Word[][];
}

/** Expressions by their first term. */
export type Synonyms = Map<string, Synonym[]>;

/** The vocabulary learns the lexicon's words, to finish and correct them. */
export function synonymsOf(
  cityLexicon: Lexicon,
  vocabulary: Vocabulary,
): Synonyms {
  const byFirstTerm: Synonyms = new Map();
  for (const group of [...MUNICIPAL_LEXICON, ...cityLexicon]) {
    const expressions = group
      .map(text => wordsIn(text, spelling => vocabulary.learn(spelling, 1)))
      .filter(words => words.length > 0);
    for (const typed of expressions) {
      const first = typed[0]?.term ?? '';
      const meanings = expressions.filter(other => other !== typed);
      byFirstTerm.set(first, [
        ...(byFirstTerm.get(first) ?? []),
        {typed, meanings},
      ]);
    }
  }
  return byFirstTerm;
}
