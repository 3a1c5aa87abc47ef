import type {DatabaseTarget} from '../database/types';
import {createDatabase} from './cluster';

/** Races and several nodes need this; PGlite has a single connection. */
export const onPostgres = process.env.TEST_ENGINE !== 'pglite';

/** An empty database on the engine of the running Vitest project. */
export async function testDatabase(): Promise<DatabaseTarget> {
  if (!onPostgres) return {engine: 'pglite'};
  const url = await createDatabase(process.env.TEST_POSTGRES_URL ?? '');
  return {engine: 'postgres', url};
}
