import type {Query, Reading} from './readings';
import type {ServiceIndex} from './service-index';

export interface Candidate {
  id: number;
  score: number;
}

/** A word counts by its own rarity or, if it is unknown, by its best guess's. */
function importanceOf(at: number, query: Query, index: ServiceIndex): number {
  const likeliest = query.readings.find(
    ({start, length, terms}) =>
      start <= at &&
      at < start + length &&
      terms.every(term => index.postings(term).strengths.size > 0),
  );
  if (!likeliest) return 1;
  return Math.max(...likeliest.terms.map(term => index.postings(term).rarity));
}

function strengthsOf(
  {terms}: Reading,
  index: ServiceIndex,
): Map<number, number> {
  return terms
    .map(term => index.postings(term).strengths)
    .reduce((held, next) => {
      const both = new Map<number, number>();
      held.forEach((strength, id) => {
        const other = next.get(id);
        if (other) both.set(id, Math.min(strength, other));
      });
      return both;
    });
}

interface ScoredWord {
  importance: number;
  /** Of its best reading in each service. */
  strengths: Float32Array;
}

function sum(numbers: number[]): number {
  return numbers.reduce((total, number) => total + number, 0);
}

function applyReading(
  reading: Reading,
  words: ScoredWord[],
  index: ServiceIndex,
): void {
  const held = strengthsOf(reading, index);
  const covered = words.slice(reading.start, reading.start + reading.length);
  const rarity = sum(reading.terms.map(term => index.postings(term).rarity));
  const importance = sum(covered.map(word => word.importance));
  // A common word cannot stand in fully for a rare one.
  const trust = reading.trust * Math.sqrt(Math.min(1, rarity / importance));
  for (const {strengths} of covered) {
    held.forEach((strength, id) => {
      strengths[id] = Math.max(strengths[id] ?? 0, strength * trust);
    });
  }
}

/** A service gains for each word it holds, and loses for those it lacks. */
export function scoreServices(query: Query, index: ServiceIndex): Candidate[] {
  const count = index.entries.length;
  const words = query.words.map((_, at) => ({
    importance: importanceOf(at, query, index),
    strengths: new Float32Array(count),
  }));
  for (const reading of query.readings) applyReading(reading, words, index);
  const candidates: Candidate[] = [];
  for (let id = 0; id < count; id++) {
    let score = 0;
    let coverage = 0;
    for (const {importance, strengths} of words) {
      const strength = strengths[id] ?? 0;
      score += strength * importance;
      if (strength > 0) coverage += importance;
    }
    if (score > 0) candidates.push({id, score: score * Math.sqrt(coverage)});
  }
  return candidates;
}
