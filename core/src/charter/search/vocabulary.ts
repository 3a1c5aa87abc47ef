import SearchableMap from 'minisearch/SearchableMap';
import {Memo} from './memo';
import {wordOf, type Word} from './words';

/** Terms that a typed word may stand for, and how far to believe it. */
export type Guess = [terms: string[], trust: number];

interface Entry extends Word {
  uses: number;
}

const MAX_COMPLETIONS = 12;
const MAX_CORRECTIONS = 6;
const SHORTEST_PART = 3;

function mostUsedTerms(entries: Iterable<Entry>, limit: number): string[] {
  const uses = new Map<string, number>();
  for (const entry of entries) {
    uses.set(entry.term, (uses.get(entry.term) ?? 0) + entry.uses);
  }
  return [...uses]
    .sort((a, b) => b[1] - a[1])
    .slice(0, limit)
    .map(([term]) => term);
}

function swapsOf(spelling: string): string[] {
  return Array.from(
    spelling.slice(1),
    (next, at) =>
      spelling.slice(0, at) + next + spelling[at] + spelling.slice(at + 2),
  );
}

/** The words that a charter uses, to finish and to correct what is typed. */
export class Vocabulary {
  /** Good until another word is learnt. */
  readonly guesses = new Memo<Guess[]>();
  private readonly entries = new Map<string, Entry>();
  private readonly bySpelling = new SearchableMap<Entry>();
  private readonly byForm = new SearchableMap<Entry>();

  /** Each word is analysed once; `prominence` favours those of titles. */
  learn(spelling: string, prominence: number): Word {
    let entry = this.entries.get(spelling);
    if (!entry) {
      entry = {...wordOf(spelling), uses: 0};
      this.entries.set(spelling, entry);
      this.bySpelling.set(spelling, entry);
      if (!this.byForm.has(entry.form)) this.byForm.set(entry.form, entry);
    }
    this.guesses.forget();
    entry.uses += prominence;
    return entry;
  }

  /** Like `wordOf`, but quick for a word already learnt. */
  read(spelling: string): Word {
    return this.entries.get(spelling) ?? wordOf(spelling);
  }

  knows({form}: Word): boolean {
    return this.byForm.has(form);
  }

  completions({spelling, form}: Word): string[] {
    const spelled = [...this.bySpelling.atPrefix(spelling).values()];
    const byEar =
      spelled.length === 0 ? this.byForm.atPrefix(form).values() : [];
    // A short start has common endings, and each is slow to look up.
    const limit = Math.min(MAX_COMPLETIONS, 2 + 2 * spelling.length);
    return mostUsedTerms([...spelled, ...byEar], limit);
  }

  commonest(limit: number): string[] {
    return mostUsedTerms(this.entries.values(), limit);
  }

  /** Longer words built on a root: "pescador" for "pesca". */
  relatives(root: string): string[] {
    return mostUsedTerms(this.byForm.atPrefix(root).values(), MAX_CORRECTIONS);
  }

  /** Words within so many slips of the finger; a swap of two letters is one. */
  corrections({spelling, form}: Word, slips: number): string[] {
    const near = [
      ...this.bySpelling.fuzzyGet(spelling, slips).values(),
      ...this.byForm.fuzzyGet(form, 1).values(),
    ].map(([entry]) => entry);
    const swapped = swapsOf(spelling).flatMap(
      swap => this.entries.get(swap) ?? [],
    );
    return mostUsedTerms([...near, ...swapped], MAX_CORRECTIONS);
  }

  /** The two words of "segundavia". */
  split({spelling}: Word): Word[] | undefined {
    for (let at = spelling.length - SHORTEST_PART; at >= SHORTEST_PART; at--) {
      const first = this.entries.get(spelling.slice(0, at));
      const second = this.entries.get(spelling.slice(at));
      if (first && second) return [first, second];
    }
    return undefined;
  }
}
