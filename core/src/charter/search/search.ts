import type {Charter, CharterService} from '../schema';
import {highlight, type Piece} from './highlight';
import {phrasingOf} from './phrasing';
import {readLoosely, readQuery, type Query} from './readings';
import {scoreServices, type Candidate} from './score';
import {ServiceIndex} from './service-index';
import {synonymsOf} from './synonyms';

export interface Findings {
  /** Best first. */
  services: CharterService[];
  /** Near ones, only when `services` is empty. */
  suggestions: CharterService[];
  highlight(text: string): Piece[];
}

export interface CharterSearch {
  /** Settles when all is indexed. Until then `find` answers from what is. */
  ready: Promise<void>;
  find(text: string): Findings;
}

export interface Pacing {
  /** How long indexing may hold the thread at a time. */
  sliceMs: number;
  /** Lets other work run between slices. */
  pause(): Promise<void>;
}

const REREAD_CANDIDATES = 20;
const MAX_SUGGESTIONS = 5;
/** A service scoring under this share of the best one is noise. */
const NOISE = 0.2;

const bestFirst = (a: Candidate, b: Candidate): number => b.score - a.score;

function rank(query: Query, index: ServiceIndex): CharterService[] {
  const scored = scoreServices(query, index);
  const best = scored.reduce((top, {score}) => Math.max(top, score), 0);
  const candidates = scored
    .filter(({score}) => score >= best * NOISE)
    .sort(bestFirst);
  const phrasing = phrasingOf(query);
  for (const candidate of candidates.slice(0, REREAD_CANDIDATES)) {
    const entry = index.entries[candidate.id];
    if (entry) candidate.score *= phrasing(entry);
  }
  return candidates
    .sort(bestFirst)
    .flatMap(({id}) => index.entries[id]?.service ?? []);
}

async function buildInSlices(
  index: ServiceIndex,
  {sliceMs, pause}: Pacing,
): Promise<void> {
  let sliceEnd = performance.now() + sliceMs;
  const steps = index.build();
  while (!steps.next().done) {
    if (performance.now() < sliceEnd) continue;
    await pause();
    sliceEnd = performance.now() + sliceMs;
  }
}

const BETWEEN_TASKS: Pacing = {
  sliceMs: 8,
  pause: () => new Promise(resolve => setTimeout(resolve)),
};

/** Starts indexing a charter, in slices that leave the thread responsive. */
export function startSearch(
  {services, lexicon}: Pick<Charter, 'services' | 'lexicon'>,
  pacing: Pacing = BETWEEN_TASKS,
): CharterSearch {
  const index = new ServiceIndex(services);
  const {vocabulary} = index;
  const synonyms = synonymsOf(lexicon, vocabulary);
  return {
    ready: buildInSlices(index, pacing),
    find(text) {
      const query = readQuery(text, vocabulary, synonyms);
      const found = rank(query, index);
      const near =
        found.length > 0 ? [] : rank(readLoosely(query, vocabulary), index);
      return {
        services: found,
        suggestions: near.slice(0, MAX_SUGGESTIONS),
        highlight: shown =>
          highlight(shown, query, spelling => vocabulary.read(spelling)),
      };
    },
  };
}
