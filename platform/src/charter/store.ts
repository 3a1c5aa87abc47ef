import {charterInput, type Charter} from '@guiche/core/charter/schema';
import type {Day} from '@guiche/core/dates/day';
import type {Db} from '@guiche/kit/database/types';
import {checkInput} from '@guiche/kit/http/router';
import {eq} from 'drizzle-orm';
import {writeCity, type CityWrite} from '../cities/write';
import type {PlatformContext} from '../context';
import {appendChanges, everything} from '../feed/append';
import {charters} from './tables';

export interface DatedCharter extends Charter {
  /** Null while the city has given no charter. */
  updatedOn: Day | null;
}

export async function readCharter(
  db: Db,
  ibgeCode: string,
): Promise<DatedCharter> {
  const [row] = await db
    .select()
    .from(charters)
    .where(eq(charters.ibgeCode, ibgeCode));
  if (!row) return {...charterInput.parse({services: []}), updatedOn: null};
  return {...row.content, updatedOn: row.updatedOn};
}

/** The same charter again keeps its date, and no phone downloads it anew. */
export async function writeCharter(
  {tx, city, today}: CityWrite,
  content: Charter,
): Promise<{changed: boolean}> {
  const {updatedOn: _, ...held} = await readCharter(tx, city.ibgeCode);
  if (JSON.stringify(held) === JSON.stringify(content)) return {changed: false};
  const row = {content, updatedOn: today};
  await tx
    .insert(charters)
    .values({ibgeCode: city.ibgeCode, ...row})
    .onConflictDoUpdate({target: charters.ibgeCode, set: row});
  await appendChanges(tx, city.ibgeCode, everything(['charter']));
  return {changed: true};
}

/** Takes a whole charter or a bare array of services; returns how many. */
export async function replaceCharter(
  context: PlatformContext,
  ibgeCode: string,
  input: unknown,
): Promise<number> {
  const whole = Array.isArray(input) ? {services: input} : input;
  const charter = checkInput(charterInput, whole);
  await writeCity(context, ibgeCode, write => writeCharter(write, charter));
  return charter.services.length;
}
