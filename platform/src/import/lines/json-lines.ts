import {readLines, type TextFile} from '../files/text';
import type {Reading} from '../intake';
import {refusal, Unreadable} from '../problems';
import {readAttachment} from './attachment';
import {KIND_OF_TYPE, recordOf} from './json-records';

const SEPARATE_ACCENT = /[\u0300-\u036f]|\\u03[0-6]/;

/** An id must be the same however its accents are written; a path is the disk's. */
function composed(key: string, value: unknown): unknown {
  return typeof value === 'string' && key !== 'path'
    ? value.normalize()
    : value;
}

function objectOf(text: string): Record<string, unknown> {
  let value: unknown;
  try {
    value = JSON.parse(text, SEPARATE_ACCENT.test(text) ? composed : undefined);
  } catch {
    value = null;
  }
  if (value && typeof value === 'object' && !Array.isArray(value)) {
    return value as Record<string, unknown>;
  }
  throw new Unreadable('is not one whole JSON object.');
}

export async function readJsonLines(
  file: TextFile,
  {intake, problems}: Reading,
): Promise<void> {
  const origin = {file: file.path};
  let empty = true;
  for await (const lines of readLines(file)) {
    for (const {text, row} of lines) {
      if (empty && text.trimStart().startsWith('[')) {
        throw refusal(
          origin,
          'is a JSON array. Write one object on each line.',
        );
      }
      empty = false;
      try {
        let given = objectOf(text);
        const kind = KIND_OF_TYPE.get(given.type);
        if (!kind) {
          const types = [...KIND_OF_TYPE.keys()].join(', ');
          throw new Unreadable(`must be one of: ${types}.`, 'type');
        }
        if (kind === 'files') {
          await intake.drain();
          const {path, ...rest} = given;
          given = {...rest, bytes: await readAttachment(file.path, path)};
        }
        intake.add(kind, recordOf(kind, given), origin, row);
      } catch (error) {
        if (!(error instanceof Unreadable)) throw error;
        problems.add({...origin, row, column: error.field}, error.message);
      }
    }
    await intake.drain();
  }
  if (empty) throw refusal(origin, 'is empty.');
}
