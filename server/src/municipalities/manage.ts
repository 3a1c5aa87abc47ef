import {listChanges} from '@guiche/core/connector/routes';
import {isRefusal} from '@guiche/core/contract/problem';
import type {Clock} from '@guiche/core/dates/clock';
import {placeOf} from '@guiche/core/municipalities/directory';
import {compareNames} from '@guiche/core/municipalities/order';
import type {PaymentTrust} from '@guiche/core/payments/trust';
import {SetupError} from '@guiche/kit/config/setup-error';
import type {Db} from '@guiche/kit/database/types';
import {eq} from 'drizzle-orm';
import {isDeepStrictEqual} from 'node:util';
import {links} from '../links/tables';
import {notices} from '../notices/tables';
import {dropDistrustedSlips} from '../slips/distrusted';
import {queueForCity} from '../sync/queue';
import {pulls} from '../sync/tables';
import {describeMunicipality, fetchDetails, type CityDetails} from './details';
import {sealKey} from './keys';
import {followMove} from './move';
import {
  faultOf,
  platformClient,
  type ConnectorSettings,
} from './platform-client';
import {requireSamePeople, type NewPersonId} from './same-people';
import {municipalities} from './tables';

/** What the operator's command has at hand; a server's context fits too. */
export interface OperatorAccess {
  db: Db;
  clock: Clock;
  settings: ConnectorSettings;
}

export interface MunicipalitySetup {
  ibgeCode: string;
  /** The base of the connector API, such as `https://host/connector/v1`. */
  platformUrl: string;
  key: string;
  trust: PaymentTrust;
}

async function greetPlatform(
  {db, settings}: OperatorAccess,
  {ibgeCode, platformUrl, key}: MunicipalitySetup,
): Promise<CityDetails & {feedCursor: string; newIds: NewPersonId[]}> {
  const call = platformClient(settings, platformUrl, key);
  try {
    // The cursor comes first, so that no change to the details is missed.
    const {nextCursor} = await call(listChanges, {query: {}});
    const details = await fetchDetails(call, ibgeCode);
    const known = (await savedRow(db, ibgeCode))?.platformUrl === platformUrl;
    const newIds = known ? [] : await requireSamePeople(db, call, ibgeCode);
    return {...details, feedCursor: nextCursor, newIds};
  } catch (error) {
    if (!isRefusal(error)) throw error;
    throw new SetupError(
      `Nothing was saved. Check the address and the key: ${platformUrl} gave ${faultOf(error)}.`,
    );
  }
}

async function savedRow(db: Db, ibgeCode: string) {
  const [row] = await db
    .select()
    .from(municipalities)
    .where(eq(municipalities.id, ibgeCode));
  return row;
}

/** Adds or updates a municipality, once its platform has accepted the key. */
export async function saveMunicipality(
  operator: OperatorAccess,
  setup: MunicipalitySetup,
): Promise<void> {
  const {db, clock, settings} = operator;
  const {ibgeCode: id, platformUrl, trust} = setup;
  if (!placeOf(id)) throw new SetupError(`IBGE lists no municipality ${id}.`);
  const {feedCursor, newIds, ...details} = await greetPlatform(operator, setup);
  const sealedKey = sealKey(settings.secret, id, setup.key);
  const access = {platformUrl, sealedKey, trust};
  await db.transaction(async tx => {
    const before = await savedRow(tx, id);
    const moved = before && before.platformUrl !== platformUrl;
    // A known platform keeps its cursor: its feed brings the rest.
    const set = moved ? {...access, feedCursor} : access;
    await tx
      .insert(municipalities)
      .values({id, ...access, ...details, feedCursor, reachedAt: clock()})
      .onConflictDoUpdate({target: municipalities.id, set});
    if (moved) {
      await followMove(tx, id, newIds, clock());
    } else if (before && !isDeepStrictEqual(before.trust, trust)) {
      await queueForCity(tx, id, ['slips'], clock());
    }
  });
  // Every time, so that repeating an interrupted command finishes the job.
  await dropDistrustedSlips(db, id, trust);
}

export async function rotateMunicipalityKey(
  access: OperatorAccess,
  ibgeCode: string,
  key: string,
): Promise<void> {
  const row = await savedRow(access.db, ibgeCode);
  if (!row) throw new SetupError(`No municipality ${ibgeCode} was added.`);
  const {platformUrl, trust} = row;
  await saveMunicipality(access, {ibgeCode, platformUrl, key, trust});
}

/** Each municipality with its state of sync, and never its key. */
export async function listMunicipalities({db}: Pick<OperatorAccess, 'db'>) {
  const rows = await db.select().from(municipalities);
  const countIn = (
    table: typeof links | typeof pulls | typeof notices,
    id: string,
  ) => db.$count(table, eq(table.municipalityId, id));
  const listed = [];
  for (const {sealedKey: _, feedCursor: __, ...row} of rows) {
    listed.push({
      ...row,
      ...describeMunicipality(row.id, row),
      links: await countIn(links, row.id),
      pendingPulls: await countIn(pulls, row.id),
      pendingNotices: await countIn(notices, row.id),
    });
  }
  return listed.sort(compareNames);
}
