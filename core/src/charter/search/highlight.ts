import {fold} from '../../text/fold';
import {Memo} from './memo';
import type {Query} from './readings';
import {isStopWord, WORD, type Word} from './words';

export interface Piece {
  text: string;
  matched: boolean;
}

const folded = new Memo<string>();

/** Cuts a text into pieces, marking the words that answer the query. */
export function highlight(
  text: string,
  {readings}: Query,
  read: (spelling: string) => Word,
): Piece[] {
  const found = [...text.matchAll(WORD)]
    .map(({0: written, index}) => ({
      written,
      index,
      spelling: folded.get(written, () => fold(written)),
    }))
    .filter(({spelling}) => !isStopWord(spelling))
    .map(word => ({
      ...word,
      term: read(word.spelling.replace(/^(\d)[ao]$/, '$1')).term,
    }));
  const present = new Set(found.map(({term}) => term));
  const answering = new Set(
    readings.flatMap(({terms}) =>
      terms.every(term => present.has(term)) ? terms : [],
    ),
  );
  const pieces: Piece[] = [];
  let end = 0;
  for (const {written, index, term} of found) {
    if (!answering.has(term)) continue;
    pieces.push(
      {text: text.slice(end, index), matched: false},
      {text: written, matched: true},
    );
    end = index + written.length;
  }
  pieces.push({text: text.slice(end), matched: false});
  return pieces.filter(piece => piece.text);
}
