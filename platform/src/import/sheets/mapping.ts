import * as z from 'zod';
import {MAX_ROW_CHARACTERS, readText} from '../files/text';
import type {Reading} from '../intake';
import {quote, refusal} from '../problems';
import {wordKey} from '../values/text';
import {isKnownTitle} from './header';

const mappingFile = z.record(z.string(), z.string().nullable());

async function readJson(path: string): Promise<unknown> {
  let text = '';
  for await (const piece of readText({path, encoding: 'utf-8'})) {
    text += piece;
    if (text.length > MAX_ROW_CHARACTERS) return undefined;
  }
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export async function readMapping(path: string): Promise<Reading['mapping']> {
  const {data} = mappingFile.safeParse(await readJson(path));
  if (!data) {
    const example = '{"NUM_LANC": "Código do débito", "OBS": null}';
    throw refusal({file: path}, `is not a JSON object such as ${example}.`);
  }
  return new Map(
    Object.entries(data).map(([theirs, ours]) => {
      if (ours === null || isKnownTitle(ours)) {
        return [wordKey(theirs), wordKey(ours ?? '')];
      }
      const place = {file: path, column: theirs};
      throw refusal(place, `${quote(ours)} is not one of the known columns.`);
    }),
  );
}
