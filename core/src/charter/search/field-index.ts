import MiniSearch from 'minisearch';
import {rarityOf} from './postings';
import type {Tally} from './tally';
import type {Word} from './words';

const BM25 = {k: 1.5, b: 0.7, d: 0};

/** One field of every service, by the forms of its words. */
export class FieldIndex {
  /** Most forms are in few fields, and a search for nothing is dearer. */
  private readonly forms = new Set<string>();
  private readonly index = new MiniSearch<{id: number; forms: string}>({
    fields: ['forms'],
    tokenize: forms => forms.split(' '),
    processTerm: form => form,
    searchOptions: {bm25: BM25},
  });

  constructor(private readonly weight: number) {}

  add(id: number, words: Word[]): void {
    if (words.length === 0) return;
    const forms = words.map(({form}) => form);
    for (const form of forms) this.forms.add(form);
    this.index.add({id, forms: forms.join(' ')});
  }

  /** Adds what the form weighs in this field of each service. */
  weigh(form: string, tally: Tally): void {
    if (!this.forms.has(form)) return;
    const hits = this.index.search(form);
    // Dividing takes out the rarity that MiniSearch counted in this field.
    const scale = this.weight / rarityOf(hits.length, this.index.documentCount);
    for (const {id, score} of hits) tally.add(id, score * scale);
  }
}
