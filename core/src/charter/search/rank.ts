import type {CharterService} from '../schema';
import {phrasingOf} from './phrasing';
import type {Query} from './readings';
import type {IndexedService} from './service-index';
import type {Tally} from './tally';

const REREAD_CANDIDATES = 20;
/** A service scoring under this share of the best one is noise. */
const NOISE = 0.2;

const ID_BITS = 14;
const ID_MASK = 2 ** ID_BITS - 1;
const SCORE_STEPS = 2 ** 16;

/**
 * How far each service is behind the best and its id share one integer, so
 * that the engine sorts them natively, with no call per comparison.
 */
function bestFirst({ids, values, size}: Tally): number[] {
  let best = 0;
  for (let at = 0; at < size; at++) {
    best = Math.max(best, values[ids[at] ?? 0] ?? 0);
  }
  const keys: number[] = [];
  for (let at = 0; at < size; at++) {
    const id = ids[at] ?? 0;
    const share = (values[id] ?? 0) / best;
    if (share >= NOISE)
      keys.push((((1 - share) * SCORE_STEPS) << ID_BITS) | id);
  }
  const sorted = new Int32Array(keys).sort();
  return keys.map((_, at) => (sorted[at] ?? 0) & ID_MASK);
}

/** By score, with the first few reordered by how they are phrased. */
export function rank(
  query: Query,
  scores: Tally,
  entries: IndexedService[],
): CharterService[] {
  const ids = bestFirst(scores);
  const phrasing = phrasingOf(query);
  const leaders = ids.slice(0, REREAD_CANDIDATES).map(id => {
    const entry = entries[id];
    return {
      id,
      score: (scores.values[id] ?? 0) * (entry ? phrasing(entry) : 1),
    };
  });
  leaders.sort((a, b) => b.score - a.score);
  leaders.forEach(({id}, at) => (ids[at] = id));
  const services: CharterService[] = [];
  for (const id of ids) {
    const entry = entries[id];
    if (entry) services.push(entry.service);
  }
  return services;
}
