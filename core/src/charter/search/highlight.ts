import {fold} from '../../text/fold';
import {Memo} from './memo';
import type {Query} from './readings';
import type {Vocabulary} from './vocabulary';
import {isStopWord, WORD} from './words';

export interface Piece {
  text: string;
  matched: boolean;
}

interface Span {
  start: number;
  end: number;
  term: string;
}

/** Cuts texts into pieces, marking the words that answer a query. */
export class Highlighter {
  private readonly spans = new Memo(text => this.spansIn(text));
  private readonly terms = new Memo(written => this.termOf(written));

  constructor(private readonly vocabulary: Vocabulary) {}

  for({readings}: Query): (text: string) => Piece[] {
    const alone = new Set<string | undefined>();
    const together: string[][] = [];
    for (const {terms} of readings) {
      if (terms.length === 1) alone.add(terms[0]);
      else together.push(terms);
    }
    return text => {
      const spans = this.spans.get(text);
      const whole = together.filter(terms =>
        terms.every(term => spans.some(span => span.term === term)),
      );
      const answers = ({term}: Span): boolean =>
        alone.has(term) || whole.some(terms => terms.includes(term));
      return cut(text, spans.filter(answers));
    };
  }

  private spansIn(text: string): Span[] {
    const spans: Span[] = [];
    let end = 0;
    for (const written of text.match(WORD) ?? []) {
      const start = text.indexOf(written, end);
      end = start + written.length;
      const term = this.terms.get(written);
      if (term) spans.push({start, end, term});
    }
    return spans;
  }

  private termOf(written: string): string | null {
    const spelling = fold(written).replace(/^(\d)[ao]$/, '$1');
    return isStopWord(spelling) ? null : this.vocabulary.read(spelling).term;
  }
}

function cut(text: string, marked: Span[]): Piece[] {
  const pieces: Piece[] = [];
  let done = 0;
  for (const {start, end} of marked) {
    if (start > done)
      pieces.push({text: text.slice(done, start), matched: false});
    pieces.push({text: text.slice(start, end), matched: true});
    done = end;
  }
  if (done < text.length) pieces.push({text: text.slice(done), matched: false});
  return pieces;
}
