import type {CharterService} from '../schema';
import type {CharterSearch} from '../search/search';
import {seededPicker, withOneTypo} from './typos';

export interface JudgedQuery {
  q: string;
  /** The ids of the services that answer it. */
  right: string[];
}

export function percentInFirstThree(
  search: CharterSearch,
  queries: JudgedQuery[],
): number {
  const found = queries.filter(({q, right}) =>
    search
      .find(q)
      .services.slice(0, 3)
      .some(({id}) => right.includes(id)),
  );
  return (100 * found.length) / queries.length;
}

/** The weights were tuned on the services that every third query asks for. */
export function splitByTuning(
  queries: JudgedQuery[],
): Record<'tuning' | 'untouched', JudgedQuery[]> {
  const tuned = new Set(
    queries.filter((_, at) => at % 3 === 0).map(({right}) => right[0]),
  );
  return {
    tuning: queries.filter(({right}) => tuned.has(right[0])),
    untouched: queries.filter(({right}) => !tuned.has(right[0])),
  };
}

/** Each title with one typo. Services that share a title are all right. */
export function typoQueries(
  services: CharterService[],
  seed: number,
): JudgedQuery[] {
  const pick = seededPicker(seed);
  return services.map(({title}) => ({
    q: withOneTypo(title, pick),
    right: services.filter(other => other.title === title).map(({id}) => id),
  }));
}
