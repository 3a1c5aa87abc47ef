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
  /** The words that a name must have: all but "de", "da" and the like. */
  needed: string[];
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

function readingOf(words: string[], state?: string): Reading {
  const needed = words.filter(word => !PARTICLE.test(word));
  return {words, joined: words.join(''), needed, state};
}

function readingsOf(query: string, states: Set<string>): Reading[] {
  const words = wordsOf(query).map(word => ABBREVIATIONS.get(word) ?? word);
  const last = words.at(-1)?.toUpperCase();
  if (!last) return [];
  const inState = states.has(last) ? [readingOf(words.slice(0, -1), last)] : [];
  return [...inState, readingOf(words)];
}

/** Lower is better. */
function distance(entry: Entry, {joined, needed, state}: Reading): number {
  if (state && state !== entry.place.state) return MISMATCH;
  if (joined === entry.joined || joined === entry.place.ibgeCode) return 0;
  // "ac" alone is more likely the start of a name than all of Acre.
  if (joined === '') return 3;
  if (entry.joined.startsWith(joined)) return 1;
  for (const word of needed) {
    if (!entry.words.some(own => own.startsWith(word))) return MISMATCH;
  }
  return needed.length > 0 ? 2 : MISMATCH;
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
    const matches: {place: Place; rank: number; later: number}[] = [];
    for (const entry of entries) {
      let rank = MISMATCH;
      for (const one of readings) rank = Math.min(rank, distance(entry, one));
      if (rank === MISMATCH) continue;
      const {place} = entry;
      matches.push({place, rank, later: Number(!isAvailable(place))});
    }
    if (matches.length === 0) {
      return [...new Set(readings.flatMap(misspelt))];
    }
    return matches
      .sort((a, b) => a.rank - b.rank || a.later - b.later)
      .map(({place}) => place);
  };
}
