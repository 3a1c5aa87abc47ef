import type {Query} from './readings';
import type {IndexedService} from './service-index';
import {BONUS, TRUST} from './weights';
import type {Word} from './words';

/**
 * How closely a service is phrased like the query, beyond holding its words.
 * It reads whole texts, so only the best few candidates are put through it.
 */
export function phrasingOf({
  words,
  readings,
}: Query): (entry: IndexedService) => number {
  const positions = new Map<string, number>();
  for (const {start, terms, trust} of readings) {
    if (trust < TRUST.secondTypo) continue;
    for (const term of terms)
      if (!positions.has(term)) positions.set(term, start);
  }
  const isAsked = ({term}: Word): boolean => positions.has(term);

  function pairShare(texts: Word[][]): number {
    if (words.length < 2) return 0;
    const pairs = new Set<number>();
    for (const text of texts) {
      let previous: number | undefined;
      for (const {term} of text) {
        const position = positions.get(term);
        if (previous !== undefined && position === previous + 1)
          pairs.add(previous);
        previous = position;
      }
    }
    return pairs.size / (words.length - 1);
  }

  return ({title, keywords, description}) => {
    const names = [title, ...keywords];
    const sameForms = words.filter(({form}) =>
      names.some(name => name.some(word => word.form === form)),
    );
    const isKeyword = keywords.some(
      keyword => keyword.length === words.length && keyword.every(isAsked),
    );
    return (
      1 +
      (BONUS.titleShare * title.filter(isAsked).length) /
        Math.max(1, title.length) +
      (BONUS.sameForms * sameForms.length) / words.length +
      BONUS.titlePairs * pairShare([title]) +
      BONUS.textPairs * pairShare([...names, description]) +
      BONUS.wholeKeyword * Number(isKeyword)
    );
  };
}
