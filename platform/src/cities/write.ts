import {dayIn, type Day} from '@guiche/core/dates/day';
import {SetupError} from '@guiche/kit/config/setup-error';
import type {Db} from '@guiche/kit/database/types';
import {eq, getTableColumns, sql, type SQL} from 'drizzle-orm';
import type {PlatformContext} from '../context';
import {cities, type City} from './tables';

// A city has two locks, taken in this order. The register's guards taxpayers,
// relationships, debts and offers; the city's guards all else. A citizen's own
// acts only read the register, so they go on while an import saves it.

/** A transaction that holds one city's locks, or one of them. */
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

// Following the clock keeps versions rising after a backup is restored.
// The step of two leaves a version free for a slip whose due day passes.
function nextVersion(now: Date): SQL {
  return sql`greatest(${cities.version} + 2, ${now.getTime()})`;
}

function writeOf(tx: Db, city: City, now: Date): CityWrite {
  const today = dayIn(city.settings.timeZone, now);
  return {tx, city, version: city.version, now, today};
}

async function waitForRegister(tx: Db, ibgeCode: string): Promise<void> {
  await tx.execute(
    sql`select pg_advisory_xact_lock(hashtext('register'), hashtext(${ibgeCode}))`,
  );
}

export async function lockCity(
  tx: Db,
  ibgeCode: string,
  now: Date,
): Promise<CityWrite> {
  const [city] = await tx
    .update(cities)
    .set({version: nextVersion(now)})
    .where(eq(cities.ibgeCode, ibgeCode))
    .returning();
  if (!city) throw unknownCity(ibgeCode);
  return writeOf(tx, city, now);
}

/**
 * For a long write. Before it commits, it must call `lockCity` with the same
 * `now`, which spends its version, and retire the slips that it outdated.
 */
export async function lockRegister(
  tx: Db,
  ibgeCode: string,
  now: Date,
): Promise<CityWrite> {
  await waitForRegister(tx, ibgeCode);
  const version = nextVersion(now).mapWith(Number);
  const [city] = await tx
    .select({...getTableColumns(cities), version})
    .from(cities)
    .where(eq(cities.ibgeCode, ibgeCode));
  if (!city) throw unknownCity(ibgeCode);
  return writeOf(tx, city, now);
}

const queues = new WeakMap<Db, Map<string, Promise<unknown>>>();

/**
 * Writes that wait for one lock queue here first: behind a long import, they
 * would otherwise hold every connection and stop other cities.
 */
async function inTurn<Result>(
  context: PlatformContext,
  lock: string,
  work: (tx: Db) => Promise<Result>,
): Promise<Result> {
  const {db} = context;
  const queue = queues.get(db) ?? new Map<string, Promise<unknown>>();
  queues.set(db, queue);
  const turn = Promise.resolve(queue.get(lock)).then(() =>
    db.transaction(work),
  );
  queue.set(
    lock,
    turn.catch(() => {}),
  );
  const result = await turn;
  context.onChange?.();
  return result;
}

/** Holds both locks, so no other write of the city, in any process, interleaves. */
export function writeCity<Result>(
  context: PlatformContext,
  ibgeCode: string,
  work: (write: CityWrite) => Promise<Result>,
): Promise<Result> {
  return inTurn(context, `register ${ibgeCode}`, async tx => {
    await waitForRegister(tx, ibgeCode);
    return work(await lockCity(tx, ibgeCode, context.clock()));
  });
}

/** Holds the city's lock alone, so `work` must leave the register as it is. */
export function writeBesideRegister<Result>(
  context: PlatformContext,
  ibgeCode: string,
  work: (write: CityWrite) => Promise<Result>,
): Promise<Result> {
  return inTurn(context, `city ${ibgeCode}`, async tx =>
    work(await lockCity(tx, ibgeCode, context.clock())),
  );
}
