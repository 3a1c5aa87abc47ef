import {getHealth, getLiveness} from '@guiche/core/api/service';
import {Refusal} from '@guiche/core/contract/problem';
import type {FastifyInstance} from 'fastify';
import type {Database} from '../database/types';
import {createRouter} from './router';

interface ProbeSettings {
  prefix: string;
  database: Database;
  /** Holds readiness back while the process still has to prepare itself. */
  isPrepared?: () => boolean;
}

/** Liveness asks only the process; readiness asks the database too. */
export function serveProbes(
  app: FastifyInstance,
  {prefix, database, isPrepared = () => true}: ProbeSettings,
): void {
  const serve = createRouter(app, prefix, {public: async () => undefined});
  serve(getLiveness, async () => ({status: 'ok' as const}));
  serve(getHealth, async () => {
    const answered = await database.query('select 1').catch(() => null);
    if (!answered || !isPrepared()) throw new Refusal('not_ready');
    return {status: 'ok' as const};
  });
}
