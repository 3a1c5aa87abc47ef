import {dayIn, type Day} from '@guiche/core/dates/day';
import {SetupError} from '@guiche/kit/config/setup-error';
import type {Db} from '@guiche/kit/database/types';
import {eq, sql} from 'drizzle-orm';
import type {PlatformContext} from '../context';
import {cities, type City} from './tables';

/** A transaction that holds one city's lock. */
export interface CityWrite {
  tx: Db;
  city: City;
  /** Above every earlier version in the city; give it to each changed row. */
  version: number;
  now: Date;
  today: Day;
}

export function unknownCity(ibgeCode: string): SetupError {
  return new SetupError(
    `There is no city ${ibgeCode} here. Add it with "guiche platform setup".`,
  );
}

async function lock(tx: Db, ibgeCode: string, now: Date): Promise<CityWrite> {
  // Following the clock keeps versions rising after a backup is restored.
  // The step of two leaves a version free for a slip whose due day passes.
  const [city] = await tx
    .update(cities)
    .set({version: sql`greatest(${cities.version} + 2, ${now.getTime()})`})
    .where(eq(cities.ibgeCode, ibgeCode))
    .returning();
  if (!city) throw unknownCity(ibgeCode);
  const today = dayIn(city.settings.timeZone, now);
  return {tx, city, version: city.version, now, today};
}

const queues = new WeakMap<Db, Map<string, Promise<unknown>>>();

/**
 * A city's writes take turns, in any process, so slips, payments and imports
 * never interleave. They queue here first: behind a long import, waiting
 * requests would otherwise hold every connection and stop other cities.
 */
export async function writeCity<Result>(
  context: PlatformContext,
  ibgeCode: string,
  work: (write: CityWrite) => Promise<Result>,
): Promise<Result> {
  const {db, clock} = context;
  const queue = queues.get(db) ?? new Map<string, Promise<unknown>>();
  queues.set(db, queue);
  const turn = Promise.resolve(queue.get(ibgeCode)).then(() =>
    db.transaction(async tx => work(await lock(tx, ibgeCode, clock()))),
  );
  queue.set(
    ibgeCode,
    turn.catch(() => {}),
  );
  const result = await turn;
  context.onChange?.();
  return result;
}
