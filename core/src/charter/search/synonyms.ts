import type {Lexicon} from '../schema';
import {MUNICIPAL_LEXICON} from './lexicon';
import type {Vocabulary} from './vocabulary';
import {wordsIn} from './words';

/** Each expression is given by its terms. */
interface Synonym {
  typed: string[];
  meanings: string[][];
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
      .map(words => words.map(({term}) => term))
      .filter(terms => terms.length > 0);
    for (const typed of expressions) {
      const first = typed[0] ?? '';
      const meanings = expressions.filter(other => other !== typed);
      const synonyms = byFirstTerm.get(first) ?? [];
      synonyms.push({typed, meanings});
      byFirstTerm.set(first, synonyms);
    }
  }
  return byFirstTerm;
}
