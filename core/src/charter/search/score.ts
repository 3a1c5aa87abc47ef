import {intersect, type Postings} from './postings';
import type {Query, Reading} from './readings';
import type {ServiceIndex} from './service-index';
import {Tally} from './tally';
import {SATURATION} from './weights';

/** A reading whose terms are all in the charter. */
interface Match {
  reading: Reading;
  holders: Postings;
  /** Of its terms together. */
  rarity: number;
  /** Of its rarest term. */
  importance: number;
}

/** A service gains for each word it holds, and loses for those it lacks. */
export class Scorer {
  private readonly strengths: Tally;
  private readonly scores: Tally;
  private readonly coverage: Float32Array;

  constructor(private readonly index: ServiceIndex) {
    const {length} = index.entries;
    this.strengths = new Tally(length);
    this.scores = new Tally(length);
    this.coverage = new Float32Array(length);
  }

  /** The answer is good until the next call. */
  score(query: Query): Tally {
    const {scores, coverage} = this;
    scores.clear();
    coverage.fill(0);
    const matches = this.matchesByWord(query);
    // A word counts by its own rarity or, if unknown, by its best guess's.
    const importances = matches.map(found => found[0]?.importance ?? 1);
    matches.forEach((found, at) => {
      for (const match of found) {
        this.offer(match.holders, trustIn(match, importances));
      }
      this.countWord(importances[at] ?? 1);
    });
    this.weighByCoverage();
    return scores;
  }

  private matchesByWord({words, readings}: Query): Match[][] {
    const matches = words.map((): Match[] => []);
    for (const reading of readings) {
      const match = this.matchOf(reading);
      if (!match) continue;
      for (let at = 0; at < reading.length; at++) {
        matches[reading.start + at]?.push(match);
      }
    }
    return matches;
  }

  private matchOf(reading: Reading): Match | undefined {
    let holders: Postings | undefined;
    let rarity = 0;
    let importance = 0;
    for (const term of reading.terms) {
      const postings = this.index.postings(term);
      if (postings.ids.length === 0) return undefined;
      const termRarity = this.index.rarity(postings);
      holders = holders ? intersect(holders, postings) : postings;
      rarity += termRarity;
      importance = Math.max(importance, termRarity);
    }
    return holders && {reading, holders, rarity, importance};
  }

  /** Each service keeps the strongest reading of the word in hand. */
  private offer({ids, weights}: Postings, trust: number): void {
    for (let at = 0; at < ids.length; at++) {
      const weight = weights[at] ?? 0;
      const strength = (trust * weight) / (weight + SATURATION);
      this.strengths.raiseTo(ids[at] ?? 0, strength);
    }
  }

  private countWord(importance: number): void {
    const {strengths, scores, coverage} = this;
    for (let at = 0; at < strengths.size; at++) {
      const id = strengths.ids[at] ?? 0;
      scores.add(id, (strengths.values[id] ?? 0) * importance);
      coverage[id] = (coverage[id] ?? 0) + importance;
    }
    strengths.clear();
  }

  private weighByCoverage(): void {
    const {ids, values, size} = this.scores;
    for (let at = 0; at < size; at++) {
      const id = ids[at] ?? 0;
      values[id] = (values[id] ?? 0) * Math.sqrt(this.coverage[id] ?? 0);
    }
  }
}

/** A common word cannot stand in fully for a rare one. */
function trustIn({reading, rarity}: Match, importances: number[]): number {
  let importance = 0;
  for (let at = 0; at < reading.length; at++) {
    importance += importances[reading.start + at] ?? 0;
  }
  return reading.trust * Math.sqrt(Math.min(1, rarity / importance));
}
