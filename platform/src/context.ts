import type {Clock} from '@guiche/core/dates/clock';
import type {Database, Db} from '@guiche/kit/database/types';
import type {Serve} from '@guiche/kit/http/router';
import type {Logger} from '@guiche/kit/log/logger';
import type {FastifyInstance} from 'fastify';
import type {City} from './cities/tables';

export interface PlatformContext {
  database: Database;
  db: Db;
  clock: Clock;
  log: Logger;
  /** Set while serving, to tell the server of a commit without delay. */
  onChange?: () => void;
}

export interface PlatformHttp {
  app: FastifyInstance;
  serve: Serve<{key: City}>;
}
