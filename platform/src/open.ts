import type {Clock} from '@guiche/core/dates/clock';
import {openDatabase} from '@guiche/kit/database/open';
import type {DatabaseTarget} from '@guiche/kit/database/types';
import type {Logger} from '@guiche/kit/log/logger';
import {packagePath} from '@guiche/kit/paths';
import type {PlatformContext} from './context';

export interface StorageSettings {
  database: DatabaseTarget;
  clock: Clock;
  log: Logger;
}

export async function openPlatform(
  settings: StorageSettings,
): Promise<PlatformContext> {
  const {clock, log} = settings;
  const migrations = packagePath('platform/migrations');
  const database = await openDatabase(settings.database, migrations, log);
  return {database, db: database.db, clock, log};
}
