import {fold} from '../../text/fold';
import {soundOf} from './sound';
import {singularOf, stemOf} from './stem';

export interface Word {
  /** In lower case, without accents. */
  spelling: string;
  /** Its sound in the singular. */
  form: string;
  /** Its stem, shared by a family of words. */
  term: string;
}

const STOP_WORDS = new Set(
  `a o as os um uma uns umas de do da dos das em no na nos nas ao aos e ou com sem
  por pelo pela pelos pelas para pra pro que se seu sua seus suas meu minha
  meus minhas me eu como onde qual quais quando sobre quero queria preciso
  gostaria posso faco esta este esse essa ser sao foi ha ja`.split(/\s+/),
);

const LONGEST_WORD = 40;

/** Runs of letters and digits, with any accents still on them. */
export const WORD = /(?:[0-9A-Za-zªºÀ-ÖØ-öø-ɏ][\u0300-\u036f]*)+/g;

export function isStopWord(spelling: string): boolean {
  return STOP_WORDS.has(spelling);
}

/** True of "como" and "onde eu": the question has yet to name its subject. */
export function hasOnlyStopWords(text: string): boolean {
  const spellings = spellingsIn(text);
  return spellings.length > 0 && spellings.every(isStopWord);
}

/** "I.P.T.U." is one word, and "2ª", "2°" and "2a" are the number 2. */
export function spellingsIn(text: string): string[] {
  const plain = fold(text)
    .replace(/\b(?:[a-z]\.){2,}[a-z]?\b/g, dotted => dotted.replace(/\./g, ''))
    .replace(/\b(\d)(?:[ao]\b|[ao]?(?=via\b))/g, '$1 ');
  return (plain.match(/[a-z0-9]+/g) ?? []).filter(
    spelling => spelling.length <= LONGEST_WORD,
  );
}

export function wordOf(spelling: string): Word {
  const form = singularOf(soundOf(spelling));
  return {spelling, form, term: stemOf(form)};
}

/** Starts the term for one exact form, to tell "defeso" from "defesa". */
export const FORM_MARK = '=';
/** Starts the term for initials, which never count as a written word. */
export const ACRONYM_MARK = '.';

export function wordsIn(text: string, read = wordOf): Word[] {
  return spellingsIn(text)
    .filter(spelling => !isStopWord(spelling))
    .map(spelling => read(spelling));
}
