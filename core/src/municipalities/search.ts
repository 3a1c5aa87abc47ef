import MiniSearch from 'minisearch';
import {fold} from '../text/fold';
import type {Place} from './directory';
import {compareNames} from './order';

interface Entry {
  place: Place;
  words: string[];
  /** The words run together, so that "d'Oeste" and "doeste" are one. */
  joined: string;
}

/** One way to read a query: "campinas sp" may end with a state, or not. */
interface Reading {
  words: string[];
  joined: string;
  state?: string;
}

export type PlaceSearch = (
  query: string,
  isAvailable: (place: Place) => boolean,
) => Place[];

const ABBREVIATIONS = new Map([
  ['sta', 'santa'],
  ['sto', 'santo'],
  ['pres', 'presidente'],
  ['gov', 'governador'],
  ['cel', 'coronel'],
  ['sra', 'senhora'],
]);
const PARTICLE = /^d(e|[ao]s?)?$/;
const MISMATCH = Infinity;

function wordsOf(text: string): string[] {
  return fold(text).match(/[a-z0-9]+/g) ?? [];
}

function readingsOf(query: string, states: Set<string>): Reading[] {
  const words = wordsOf(query).map(word => ABBREVIATIONS.get(word) ?? word);
  const state = words.at(-1)?.toUpperCase() ?? '';
  const name = words.slice(0, -1);
  return [
    ...(words.length > 0 ? [{words, joined: words.join('')}] : []),
    ...(states.has(state) ? [{words: name, joined: name.join(''), state}] : []),
  ];
}

/** Lower is better. */
function distance(entry: Entry, {words, joined, state}: Reading): number {
  if (state && state !== entry.place.state) return MISMATCH;
  if (joined === entry.joined || joined === entry.place.ibgeCode) return 0;
  // "ac" alone is more likely the start of a name than all of Acre.
  if (words.length === 0) return 3;
  if (entry.joined.startsWith(joined)) return 1;
  const found = (word: string): boolean =>
    entry.words.some(own => own.startsWith(word));
  const needed = words.filter(word => !PARTICLE.test(word));
  return needed.length > 0 && needed.every(found) ? 2 : MISMATCH;
}

function typosAllowed(term: string): number {
  return term.length < 4 ? 0 : term.length < 6 ? 1 : 2;
}

/** Finds places as people type them, best first and then the available. */
export function createPlaceSearch(places: readonly Place[]): PlaceSearch {
  const entries: Entry[] = [...places].sort(compareNames).map(place => {
    const words = wordsOf(place.name);
    return {place, words, joined: words.join('')};
  });
  const states = new Set(places.map(({state}) => state));
  const index = new MiniSearch({fields: ['name', 'joined']});
  index.addAll(
    entries.map(({words, joined}, id) => ({id, name: words.join(' '), joined})),
  );

  function misspelt({words, joined, state}: Reading): Place[] {
    const whole = index.search(joined, {
      fields: ['joined'],
      fuzzy: typosAllowed,
    });
    const byWord = index.search(words.join(' '), {
      fields: ['name'],
      fuzzy: typosAllowed,
      combineWith: 'AND',
    });
    return [...whole, ...byWord]
      .flatMap(({id}) => entries[id]?.place ?? [])
      .filter(place => !state || place.state === state);
  }

  return (query, isAvailable) => {
    const readings = readingsOf(query, states);
    const matches = entries.flatMap(entry => {
      const rank = Math.min(...readings.map(one => distance(entry, one)));
      if (rank === MISMATCH) return [];
      return {
        place: entry.place,
        rank,
        later: Number(!isAvailable(entry.place)),
      };
    });
    if (matches.length === 0) {
      return [...new Set(readings.reverse().flatMap(misspelt))];
    }
    return matches
      .sort((a, b) => a.rank - b.rank || a.later - b.later)
      .map(({place}) => place);
  };
}
