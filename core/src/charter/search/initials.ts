import type {Word} from './words';

export const SHORTEST_ACRONYM = 3;
export const LONGEST_ACRONYM = 6;

export function initialsOf(words: Word[]): string {
  return words.map(({spelling}) => spelling[0]).join('');
}

/** A term of its own kind, so that initials never count as a written word. */
export function acronymTerm(letters: string): string {
  return `.${letters}`;
}

/** The initials of each name, and of every run of its words. */
export function acronymsOf(names: Word[][]): string[] {
  const acronyms: string[] = [];
  for (const initials of names.map(initialsOf)) {
    if (initials.length > 1) acronyms.push(initials);
    for (let start = 0; start < initials.length; start++) {
      const longest = Math.min(LONGEST_ACRONYM, initials.length - start);
      for (let length = SHORTEST_ACRONYM; length <= longest; length++) {
        acronyms.push(initials.slice(start, start + length));
      }
    }
  }
  return acronyms.map(acronymTerm);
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
