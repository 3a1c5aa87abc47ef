import {createReadStream} from 'node:fs';
import {TextDecoder} from 'node:util';
import {refusal} from '../problems';

export interface TextFile {
  path: string;
  encoding: string;
  onBytes?(count: number): void;
}

export interface Line {
  row: number;
  text: string;
}

export const MAX_ROW_CHARACTERS = 1_000_000;

function notText({path, encoding}: TextFile): Error {
  return refusal(
    {file: path},
    `is not ${encoding} text. Name its encoding with --encoding: Excel saves CSV as windows-1252 and "Unicode text" as utf-16le.`,
  );
}

/** The file's text in pieces, with every kind of line end turned into `\n`. */
export async function* readText(file: TextFile): AsyncGenerator<string> {
  const decoder = new TextDecoder(file.encoding, {fatal: true});
  const decode = (bytes?: Buffer): string => {
    try {
      return decoder.decode(bytes, {stream: bytes !== undefined});
    } catch {
      throw notText(file);
    }
  };
  let endedInReturn = false;
  for await (const bytes of createReadStream(file.path)) {
    file.onBytes?.(bytes.length);
    let text = decode(bytes);
    if (text.includes('\0')) throw notText(file);
    if (endedInReturn && text.startsWith('\n')) text = text.slice(1);
    endedInReturn = text.endsWith('\r');
    yield text.replace(/\r\n?/g, '\n');
  }
  yield decode();
}

/** Blank, or only the end-of-file mark that DOS programs leave. */
export function isBlank(text: string): boolean {
  return text.trim() === '' || text === '\x1a';
}

/** The lines that are not blank, in batches. */
export async function* readLines(file: TextFile): AsyncGenerator<Line[]> {
  let rest = '';
  let row = 0;
  const numbered = (texts: string[]): Line[] =>
    texts.map(text => ({row: ++row, text})).filter(({text}) => !isBlank(text));
  for await (const piece of readText(file)) {
    const texts = (rest + piece).split('\n');
    rest = texts.pop() ?? '';
    yield numbered(texts);
    if (rest.length > MAX_ROW_CHARACTERS) {
      const limit = `is longer than ${MAX_ROW_CHARACTERS} characters.`;
      throw refusal({file: file.path, row: row + 1}, limit);
    }
  }
  yield numbered([rest]);
}
