import {systemClock} from '@guiche/core/dates/clock';
import {readEnvironment} from '@guiche/kit/config/environment';
import {SetupError} from '@guiche/kit/config/setup-error';
import {createLogger} from '@guiche/kit/log/logger';
import {getCity, listCities} from '@guiche/platform/cities/store';
import type {City} from '@guiche/platform/cities/tables';
import type {PlatformContext} from '@guiche/platform/context';
import {openPlatform} from '@guiche/platform/open';
import {Option} from 'commander';
import * as z from 'zod';
import {commonEnvironment} from '../server/environment';

export const platformEnvironment = commonEnvironment.extend({
  PLATFORM_DATABASE_URL: z.string(),
});

/** The database's own messages name the server's setting. */
export function renameSetting(error: unknown): never {
  if (error instanceof SetupError) {
    error.message = error.message.replace(/\bDATABASE_URL/, 'PLATFORM_$&');
  }
  throw error;
}

/** Runs an operator's command on the platform's database. */
export async function withPlatform<Result>(
  work: (context: PlatformContext) => Promise<Result>,
): Promise<Result> {
  const {PLATFORM_DATABASE_URL: url, CA_FILE: privateCa} =
    readEnvironment(platformEnvironment);
  const context = await openPlatform({
    database: {engine: 'postgres', url, privateCa},
    clock: systemClock,
    log: createLogger('warn', process.stderr),
  }).catch(renameSetting);
  try {
    return await work(context);
  } finally {
    await context.database.close();
  }
}

export function cityOption(): Option {
  return new Option('--city <ibge>', 'IBGE code; optional with only one city');
}

async function onlyCity({db}: PlatformContext): Promise<City> {
  const cities = await listCities(db);
  if (cities.length === 1) return cities[0] as City;
  const codes = cities.map(city => city.ibgeCode).join(', ');
  throw new SetupError(
    codes
      ? `Choose a city with --city: ${codes}.`
      : 'There is no city yet. Add one with "guiche platform setup".',
  );
}

export function withCity<Result>(
  ibgeCode: string | undefined,
  work: (context: PlatformContext, city: City) => Promise<Result>,
): Promise<Result> {
  return withPlatform(async context => {
    const city = ibgeCode ? getCity(context.db, ibgeCode) : onlyCity(context);
    return work(context, await city);
  });
}
