import {readEnvironment} from '@guiche/kit/config/environment';
import {openDatabase} from '@guiche/kit/database/open';
import type {Database} from '@guiche/kit/database/types';
import {createLogger} from '@guiche/kit/log/logger';
import {packagePath} from '@guiche/kit/paths';
import * as z from 'zod';
import {commonEnvironment} from './environment';

export const databaseEnvironment = commonEnvironment.extend({
  DATABASE_URL: z.string(),
});

/** Runs an operator's command on the server's database. */
export async function withServerDatabase<Result>(
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const {DATABASE_URL: url, CA_FILE: privateCa} =
    readEnvironment(databaseEnvironment);
  const database = await openDatabase(
    {engine: 'postgres', url, privateCa},
    packagePath('server/migrations'),
    createLogger('warn', process.stderr),
  );
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}
