import type {CharterService} from '../schema';
import {FieldIndex} from './field-index';
import {InitialsIndex, namesIn} from './initials';
import {Memo} from './memo';
import {NO_POSTINGS, rarityOf, takePostings, type Postings} from './postings';
import {Tally} from './tally';
import {Vocabulary} from './vocabulary';
import {FIELD_WEIGHTS} from './weights';
import {ACRONYM_MARK, FORM_MARK, wordsIn, type Word} from './words';

type Field = keyof typeof FIELD_WEIGHTS;

const FIELDS = Object.keys(FIELD_WEIGHTS) as Field[];

export interface IndexedService {
  service: CharterService;
  title: Word[];
  keywords: Word[][];
  description: Word[];
}

/** The slowest terms to look up, and the likeliest to finish a word. */
const COMMON_TERMS = 2500;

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
  private readonly cache = new Memo(term => this.lookUp(term));
  private readonly tally: Tally;
  private readonly initials = new InitialsIndex();
  private readonly fields = FIELDS.map(name => ({
    name,
    index: new FieldIndex(FIELD_WEIGHTS[name]),
  }));

  constructor(services: CharterService[]) {
    this.tally = new Tally(services.length);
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
        index.add(id, this.readField(id, entry, name));
        this.cache.forget();
        yield;
      }
    }
    for (const term of this.vocabulary.commonest(COMMON_TERMS)) {
      for (const form of this.vocabulary.formsOf(term)) {
        this.cache.keep(FORM_MARK + form);
        yield;
      }
      this.cache.keep(term);
    }
    yield* this.vocabulary.prepare();
  }

  postings(term: string): Postings {
    return this.cache.get(term);
  }

  rarity({ids}: Postings): number {
    return rarityOf(ids.length, this.entries.length);
  }

  private lookUp(term: string): Postings {
    if (term.startsWith(ACRONYM_MARK)) {
      this.initials.weigh(term.slice(1), this.tally);
    } else if (term.startsWith(FORM_MARK)) {
      for (const {index} of this.fields) index.weigh(term.slice(1), this.tally);
    } else {
      return this.lookUpStem(term);
    }
    return takePostings(this.tally);
  }

  private lookUpStem(stem: string): Postings {
    const family = this.vocabulary
      .formsOf(stem)
      .map(form => this.postings(FORM_MARK + form));
    if (family.length <= 1) return family[0] ?? NO_POSTINGS;
    for (const {ids, weights} of family) {
      ids.forEach((id, at) => this.tally.add(id, weights[at] ?? 0));
    }
    return takePostings(this.tally);
  }

  private readField(id: number, entry: IndexedService, field: Field): Word[] {
    const {service} = entry;
    const read = (text: string | null): Word[] =>
      wordsIn(withoutAddresses(text ?? ''), spelling =>
        this.vocabulary.learn(spelling, FIELD_WEIGHTS[field] ** 2),
      );
    switch (field) {
      case 'title':
        entry.title = read(service.title);
        this.initials.add(id, [entry.title]);
        return entry.title;
      case 'keywords':
        entry.keywords = service.keywords.map(read);
        this.initials.add(id, entry.keywords);
        return entry.keywords.flat();
      case 'description':
        entry.description = read(service.description);
        this.initials.add(id, namesIn(service.description).map(read));
        return entry.description;
      case 'department':
        this.initials.add(id, namesIn(service.department ?? '').map(read));
        return [service.department, service.category].flatMap(read);
      case 'details':
        return read([...service.steps, ...service.requirements].join(' '));
    }
  }
}
