import type {Charter, CharterService} from '../schema';
import {Highlighter, type Piece} from './highlight';
import {rank} from './rank';
import {QueryReader, type Query} from './readings';
import {Scorer} from './score';
import {ServiceIndex} from './service-index';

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

const MAX_SUGGESTIONS = 5;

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
  const reader = new QueryReader(index.vocabulary, lexicon);
  const scorer = new Scorer(index);
  const highlighter = new Highlighter(index.vocabulary);
  const answer = (query: Query): CharterService[] =>
    rank(query, scorer.score(query), index.entries);

  function find(text: string): Findings {
    const query = reader.read(text);
    const found = answer(query);
    const near = found.length > 0 ? [] : answer(reader.readLoosely(query));
    return {
      services: found,
      suggestions: near.slice(0, MAX_SUGGESTIONS),
      highlight: highlighter.for(query),
    };
  }

  return {ready: buildInSlices(index, pacing), find};
}
