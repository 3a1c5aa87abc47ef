import {emailField} from '@guiche/core/contract/fields';
import {fold} from '@guiche/core/text/fold';
import type {Cell} from '../files/table';
import {quote, Unreadable} from '../problems';

export type Reader<Value> = (cell: Cell) => Value;

const MAX_SPELLINGS = 500;
const ROUNDED = /^\d([.,]\d+)?E\+\d+$/i;
const ODD_CHARACTERS = /[^ -~\u00a1-\u00ac\u00ae-\u00ff]| {2}/;
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;

/** What is left of a name once case, accents and punctuation are set aside. */
export function wordKey(text: string): string {
  return fold(text)
    .split(/[^a-z0-9]+/)
    .filter(word => !/^d[aeo]s?$/.test(word))
    .join('');
}

function asText(cell: Cell, field?: string): string {
  if (typeof cell === 'string' || typeof cell === 'number') return String(cell);
  throw new Unreadable(
    `the spreadsheet turned this text into ${quote(cell)}. Format the column as text and type it again.`,
    field,
  );
}

/** Keeps line breaks. */
export function readParagraphs(cell: Cell): string {
  return asText(cell)
    .normalize()
    .replace(INVISIBLE, '')
    .replace(/\r\n?/g, '\n');
}

function oneLine(text: string): string {
  if (!ODD_CHARACTERS.test(text)) return text;
  const visible = text.normalize().replace(INVISIBLE, '');
  return visible.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

export function textUpTo(maxLength: number): Reader<string> {
  return cell => {
    const text = oneLine(asText(cell));
    if (text.length <= maxLength) return text;
    throw new Unreadable(`is longer than ${maxLength} characters.`);
  };
}

/** An id or a number in which every digit counts. */
export function readCode(cell: Cell, field?: string): string {
  const text = oneLine(asText(cell, field));
  const inexact = typeof cell === 'number' && !/^\d{1,15}$/.test(text);
  if (inexact || ROUNDED.test(text)) {
    throw new Unreadable(
      `the spreadsheet turned this code into the number ${quote(text)}. Export it again with the column formatted as text.`,
      field,
    );
  }
  if (text.length > 100) {
    throw new Unreadable('is longer than 100 characters.', field);
  }
  // Both are ways to make a spreadsheet keep digits as text.
  if (text.startsWith("'")) return text.slice(1);
  return text.startsWith('="') && text.endsWith('"') ? text.slice(2, -1) : text;
}

function digitsOf(typed: string): string | undefined {
  if (/^\d+$/.test(typed)) return typed;
  // A year in a column formatted with thousands: 2.027.
  const text = typed.replace(/^([12])[.,\s](\d{3})$/, '$1$2');
  return /^(\d+)(?:[.,]00?|[ºª°])?$/.exec(text)?.[1];
}

export function wholeNumber(min: number, max: number): Reader<number> {
  return cell => {
    const value = Number(digitsOf(String(cell)));
    if (value >= min && value <= max) return value;
    throw new Unreadable(
      `${quote(cell)} is not a whole number from ${min} to ${max}.`,
    );
  };
}

/** Each value with the words for it; the first is the one that errors suggest. */
export function oneOf<Value extends string>(
  words: Record<Value, string[]>,
): Reader<Value> {
  const entries = Object.entries(words) as [Value, string[]][];
  const known = new Map<string, Value>();
  for (const [value, spellings] of entries) {
    for (const word of [value, ...spellings]) {
      known.set(word, value).set(wordKey(word), value);
    }
  }
  const choices = entries.map(([, [word]]) => word).join(', ');
  return cell => {
    const text = String(cell);
    const met = known.get(text);
    if (met) return met;
    // Signs carry meaning in a number, so "-1" is not "1".
    const value = /\d/.test(text) ? undefined : known.get(wordKey(text));
    // A file repeats a few spellings, and folding each row's is slow.
    if (value && known.size < MAX_SPELLINGS) known.set(text, value);
    if (value) return value;
    throw new Unreadable(`${quote(cell)} is not one of: ${choices}.`);
  };
}

const yesOrNo = oneOf({
  true: ['sim', 's', 'verdadeiro', 'x', 'yes', '1'],
  false: ['não', 'n', 'falso', 'no', '0'],
});

export function readYesOrNo(cell: Cell): boolean {
  return yesOrNo(cell) === 'true';
}

export function readEmail(cell: Cell): string {
  const {data} = emailField.safeParse(oneLine(asText(cell)));
  if (data) return data;
  throw new Unreadable(`${quote(cell)} is not an e-mail address.`);
}
