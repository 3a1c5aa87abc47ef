import type {Tally} from './tally';
import {INITIALS_WEIGHTS} from './weights';
import type {Word} from './words';

export const SHORTEST_ACRONYM = 3;
export const LONGEST_ACRONYM = 6;

export function initialsOf(words: Word[]): string {
  return words.map(({spelling}) => spelling[0]).join('');
}

const CAPITALISED = '[A-ZÀ-Ý][a-zà-ÿ]+';
const NAME = new RegExp(
  `${CAPITALISED}(?:[ -](?:[a-zà]{1,4} ){0,2}${CAPITALISED})+`,
  'g',
);

/** Capitalised names in running text, such as "Nota Fiscal de Serviços". */
export function namesIn(text: string): string[] {
  return text.match(NAME) ?? [];
}

/**
 * The initials of every name, in one text. Scanning it is quicker than
 * indexing each run of letters, nearly all of which nobody will type.
 */
export class InitialsIndex {
  private text = ' ';
  /** The service of each character. */
  private readonly owners = [0];

  add(id: number, names: Word[][]): void {
    for (const name of names) {
      if (name.length > 1) this.text += `${initialsOf(name)} `;
    }
    while (this.owners.length < this.text.length) this.owners.push(id);
  }

  /** Finds the names, and the runs of their words, with these initials. */
  weigh(letters: string, tally: Tally): void {
    const {text} = this;
    const {length} = letters;
    if (length < 2 || length > LONGEST_ACRONYM) return;
    let at = -1;
    while ((at = text.indexOf(letters, at + 1)) >= 0) {
      const isWhole = text[at - 1] === ' ' && text[at + length] === ' ';
      if (!isWhole && length < SHORTEST_ACRONYM) continue;
      const weight = INITIALS_WEIGHTS[isWhole ? 'whole' : 'part'];
      tally.raiseTo(this.owners[at] ?? 0, weight);
    }
  }
}
