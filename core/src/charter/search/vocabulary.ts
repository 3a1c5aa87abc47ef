import {Dictionary} from './dictionary';
import {Memo} from './memo';
import {wordOf, type Word} from './words';

/** The words that share a stem. */
interface Family {
  term: string;
  forms: string[];
  uses: number;
}

interface Entry {
  word: Word;
  family: Family;
  uses: number;
}

const MAX_COMPLETIONS = 12;
const MAX_CORRECTIONS = 6;
const SHORTEST_PART = 3;
/** Starts up to this long have too many endings to go through at a keystroke. */
const SHORT_START = 3;

function mostUsedTerms(entries: Iterable<Entry>, limit: number): string[] {
  const uses = new Map<Family, number>();
  for (const entry of entries) {
    uses.set(entry.family, (uses.get(entry.family) ?? 0) + entry.uses);
  }
  return [...uses]
    .sort((a, b) => b[1] - a[1])
    .slice(0, limit)
    .map(([{term}]) => term);
}

/** The words that a charter uses, to finish and to correct what is typed. */
export class Vocabulary {
  private readonly families = new Map<string, Family>();
  private readonly bySpelling = new Dictionary<Entry>();
  private readonly byForm = new Dictionary<Entry>();
  private readonly shortStarts = new Set<string>();
  private readonly strangers = new Memo(wordOf);
  private readonly completed = new Memo(start => this.complete(start));
  /** Rises with each word learnt, which can change any answer. */
  version = 0;

  /** Each word is analysed once; `prominence` favours those of titles. */
  learn(spelling: string, prominence: number): Word {
    const entry = this.bySpelling.get(spelling) ?? this.enter(wordOf(spelling));
    entry.uses += prominence;
    entry.family.uses += prominence;
    this.completed.forget();
    this.version++;
    return entry.word;
  }

  /** Once all is learnt, each step finishes one short start ahead of need. */
  *prepare(): Generator<void> {
    for (const start of this.shortStarts) {
      this.completed.keep(start);
      yield;
    }
  }

  /** Like `wordOf`, but quick for a word already seen. */
  read(spelling: string): Word {
    return this.bySpelling.get(spelling)?.word ?? this.strangers.get(spelling);
  }

  knows({form, term}: Word): boolean {
    return this.formsOf(term).includes(form);
  }

  formsOf(term: string): string[] {
    return this.families.get(term)?.forms ?? [];
  }

  completions(start: string): string[] {
    return this.completed.get(start);
  }

  commonest(limit: number): string[] {
    return [...this.families.values()]
      .sort((a, b) => b.uses - a.uses)
      .slice(0, limit)
      .map(({term}) => term);
  }

  /** Longer words built on a root: "pescador" for "pesca". */
  relatives(root: string): string[] {
    return mostUsedTerms(this.byForm.startingWith(root), MAX_CORRECTIONS);
  }

  /** Words within so many slips of the finger; a swap of two letters is one. */
  corrections({spelling, form}: Word, slips: number): string[] {
    const near = [
      ...this.bySpelling.near(spelling, slips),
      ...this.byForm.near(form, 1),
    ];
    return mostUsedTerms(near, MAX_CORRECTIONS);
  }

  /** The two words of "segundavia". */
  split({spelling}: Word): Word[] | undefined {
    for (let at = spelling.length - SHORTEST_PART; at >= SHORTEST_PART; at--) {
      const first = this.bySpelling.get(spelling.slice(0, at));
      const second = first && this.bySpelling.get(spelling.slice(at));
      if (first && second) return [first.word, second.word];
    }
    return undefined;
  }

  private enter({spelling, form, term}: Word): Entry {
    const family = this.families.get(term) ?? {term, forms: [], uses: 0};
    const entry = {word: {spelling, form, term: family.term}, family, uses: 0};
    this.families.set(term, family);
    this.bySpelling.set(spelling, entry);
    if (!family.forms.includes(form)) {
      family.forms.push(form);
      this.byForm.set(form, entry);
    }
    for (let length = 1; length <= SHORT_START; length++) {
      this.shortStarts.add(spelling.slice(0, length));
    }
    return entry;
  }

  private complete(start: string): string[] {
    // A short start has common endings, and each is slow to score.
    const limit = Math.min(MAX_COMPLETIONS, 2 + 2 * start.length);
    const spelled = mostUsedTerms(this.bySpelling.startingWith(start), limit);
    if (spelled.length > 0) return spelled;
    const {form} = this.read(start);
    return mostUsedTerms(this.byForm.startingWith(form), limit);
  }
}
