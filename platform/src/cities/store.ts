import type {Day} from '@guiche/core/dates/day';
import type {Db} from '@guiche/kit/database/types';
import {checkInput} from '@guiche/kit/http/router';
import {sha256Hex} from '@guiche/kit/secrets';
import {requireHttps} from '@guiche/kit/tls/loopback';
import {eq, sql} from 'drizzle-orm';
import type {PlatformContext} from '../context';
import {appendChanges, everything} from '../feed/append';
import {
  citySettings,
  type CitySettings,
  type CitySettingsInput,
} from './settings';
import {cities, type City} from './tables';
import {unknownCity, writeCity, type CityWrite} from './write';

export interface CityAccess {
  available?: boolean;
  /** What the server presents. Only its hash is kept. */
  key?: string;
  /** What the bank presents with Pix reports. Only its hash is kept. */
  webhookKey?: string;
}

function checkSettings(input: unknown): CitySettings {
  const settings = checkInput(citySettings, input);
  if (!settings.serverUrl) return settings;
  const {origin} = requireHttps(settings.serverUrl, '--server-url');
  return {...settings, serverUrl: origin};
}

export function listCities(db: Db): Promise<City[]> {
  return db.select().from(cities).orderBy(cities.ibgeCode);
}

export async function getCity(db: Db, ibgeCode: string): Promise<City> {
  const [city] = await db
    .select()
    .from(cities)
    .where(eq(cities.ibgeCode, ibgeCode));
  if (!city) throw unknownCity(ibgeCode);
  return city;
}

/** Changes what is given, and keeps the rest. */
export function updateCity(
  context: PlatformContext,
  ibgeCode: string,
  changes: CityAccess & {settings?: Partial<CitySettingsInput>},
): Promise<void> {
  const {available, key, webhookKey, settings} = changes;
  return writeCity(context, ibgeCode, async ({tx, city}) => {
    await tx
      .update(cities)
      .set({
        settings: checkSettings({...city.settings, ...settings}),
        available,
        keyHash: key && sha256Hex(key),
        webhookKeyHash: webhookKey && sha256Hex(webhookKey),
      })
      .where(eq(cities.ibgeCode, ibgeCode));
    await appendChanges(tx, ibgeCode, everything(['city']));
  });
}

/** Adds a city, or replaces its settings. */
export async function saveCity(
  context: PlatformContext,
  ibgeCode: string,
  input: CitySettingsInput,
  access: CityAccess = {},
): Promise<void> {
  const settings = checkSettings(input);
  await context.db
    .insert(cities)
    .values({ibgeCode, settings})
    .onConflictDoUpdate({target: cities.ibgeCode, set: {settings}});
  await updateCity(context, ibgeCode, access);
}

/** Moves the date of the data that citizens see, never backwards. */
export async function noteImport(
  {tx, city}: CityWrite,
  {asOf, full}: {asOf: Day; full: boolean},
): Promise<void> {
  await tx
    .update(cities)
    .set({
      dataAsOf: sql`greatest(${cities.dataAsOf}, ${asOf})`,
      ...(full && {
        fullImportAsOf: sql`greatest(${cities.fullImportAsOf}, ${asOf})`,
      }),
    })
    .where(eq(cities.ibgeCode, city.ibgeCode));
  if (city.dataAsOf && city.dataAsOf >= asOf) return;
  await appendChanges(tx, city.ibgeCode, everything(['city']));
}
