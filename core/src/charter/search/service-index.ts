import type {CharterService} from '../schema';
import {FieldIndex} from './field-index';
import {acronymsOf, namesIn} from './initials';
import {Memo} from './memo';
import {Vocabulary} from './vocabulary';
import {FIELD_WEIGHTS, SATURATION} from './weights';
import {formTerm, wordsIn, type Word} from './words';

type Field = keyof typeof FIELD_WEIGHTS;

const FIELDS = Object.keys(FIELD_WEIGHTS) as Field[];

export interface IndexedService {
  service: CharterService;
  title: Word[];
  keywords: Word[][];
  description: Word[];
}

export interface Postings {
  /** How well each service, by its position, matches the term: 0 to 1. */
  strengths: Map<number, number>;
  /** The term's inverse document frequency. */
  rarity: number;
}

/** The slowest terms to look up, and the likeliest to finish a word. */
const COMMON_TERMS = 400;

function rarityOf(holders: number, total: number): number {
  return Math.log(1 + (total - holders + 0.5) / (holders + 0.5));
}

function termAndForm(word: Word): string[] {
  return [word.term, formTerm(word)];
}

function withoutAddresses(text: string): string {
  return text.replace(/https?:\/\/[^\s)]+/g, ' ');
}

/**
 * One MiniSearch per field. Their scores are merged as in BM25F, with a word's
 * rarity counted over whole services, because a word that is rare among titles
 * may be common in the charter.
 */
export class ServiceIndex {
  readonly vocabulary = new Vocabulary();
  readonly entries: IndexedService[];
  private readonly common = new Map<string, Postings>();
  private readonly cache = new Memo<Postings>();
  private readonly fields = FIELDS.map(name => ({
    name,
    index: new FieldIndex(),
  }));

  constructor(services: CharterService[]) {
    this.entries = services.map(service => ({
      service,
      title: [],
      keywords: [],
      description: [],
    }));
  }

  /** Each step indexes one field of one service, or looks up a common term. */
  *build(): Generator<void> {
    for (const {name, index} of this.fields) {
      for (const [id, entry] of this.entries.entries()) {
        const terms = this.termsOf(entry, name);
        if (terms.length > 0) index.add({id, terms: terms.join(' ')});
        this.cache.forget();
        yield;
      }
    }
    for (const term of this.vocabulary.commonest(COMMON_TERMS)) {
      this.common.set(term, this.lookUp(term));
      yield;
    }
  }

  postings(term: string): Postings {
    return (
      this.common.get(term) ?? this.cache.get(term, () => this.lookUp(term))
    );
  }

  private lookUp(term: string): Postings {
    const strengths = new Map<number, number>();
    for (const {name, index} of this.fields) {
      const hits = index.holdersOf(term);
      // Dividing takes out the rarity that MiniSearch counted in this field.
      const weight =
        FIELD_WEIGHTS[name] / rarityOf(hits.length, index.documentCount);
      for (const {id, score} of hits) {
        strengths.set(id, (strengths.get(id) ?? 0) + score * weight);
      }
    }
    strengths.forEach((sum, id) => strengths.set(id, sum / (sum + SATURATION)));
    return {strengths, rarity: rarityOf(strengths.size, this.entries.length)};
  }

  private termsOf(entry: IndexedService, field: Field): string[] {
    const {
      title,
      keywords,
      description,
      department,
      category,
      steps,
      requirements,
    } = entry.service;
    const read = (text: string | null): Word[] =>
      wordsIn(withoutAddresses(text ?? ''), spelling =>
        this.vocabulary.learn(spelling, FIELD_WEIGHTS[field] ** 2),
      );
    switch (field) {
      case 'title':
        entry.title = read(title);
        return entry.title.flatMap(termAndForm);
      case 'keywords':
        entry.keywords = keywords.map(read);
        return entry.keywords.flat().flatMap(termAndForm);
      case 'description':
        entry.description = read(description);
        return entry.description.flatMap(termAndForm);
      case 'department':
        return [department, category].flatMap(read).map(({term}) => term);
      case 'details':
        return read([...steps, ...requirements].join(' ')).map(
          ({term}) => term,
        );
      case 'initials': {
        const names = namesIn(`${description}. ${department ?? ''}`).map(read);
        return acronymsOf([entry.title, ...entry.keywords, ...names]);
      }
    }
  }
}
