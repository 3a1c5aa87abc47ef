import MiniSearch, {type SearchResult} from 'minisearch';

const BM25 = {k: 1.5, b: 0.7, d: 0};

/** One field of every service, given as terms with a space between. */
export class FieldIndex extends MiniSearch<{id: number; terms: string}> {
  constructor() {
    super({
      fields: ['terms'],
      tokenize: terms => terms.split(' '),
      processTerm: term => term,
      searchOptions: {bm25: BM25},
    });
  }

  /** Most readings of a query are in no service, and a search is dearer. */
  holdersOf(term: string): SearchResult[] {
    return this._index.has(term) ? this.search(term) : [];
  }
}
