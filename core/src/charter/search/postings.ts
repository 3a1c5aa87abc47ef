import type {Tally} from './tally';

/** The services that hold a term, and how much it weighs in each. */
export interface Postings {
  /** Positions in the charter, rising. */
  ids: Uint16Array;
  weights: Float32Array;
}

export const NO_POSTINGS: Postings = {
  ids: new Uint16Array(),
  weights: new Float32Array(),
};

/** BM25's inverse document frequency. */
export function rarityOf(holders: number, total: number): number {
  return Math.log(1 + (total - holders + 0.5) / (holders + 0.5));
}

/** Leaves the tally empty. */
export function takePostings(tally: Tally): Postings {
  if (tally.size === 0) return NO_POSTINGS;
  const ids = tally.ids.slice(0, tally.size).sort();
  const weights = new Float32Array(ids.length);
  for (let at = 0; at < ids.length; at++) {
    weights[at] = tally.values[ids[at] ?? 0] ?? 0;
  }
  tally.clear();
  return {ids, weights};
}

/** The services in both, each at the lesser of its weights. */
export function intersect(first: Postings, second: Postings): Postings {
  const ids: number[] = [];
  const weights: number[] = [];
  let other = 0;
  for (let at = 0; at < first.ids.length; at++) {
    const id = first.ids[at] ?? 0;
    while (other < second.ids.length && (second.ids[other] ?? 0) < id) other++;
    if (other === second.ids.length) break;
    if (second.ids[other] !== id) continue;
    ids.push(id);
    weights.push(Math.min(first.weights[at] ?? 0, second.weights[other] ?? 0));
  }
  if (ids.length === 0) return NO_POSTINGS;
  return {ids: new Uint16Array(ids), weights: new Float32Array(weights)};
}
