import type {Clock} from '@guiche/core/dates/clock';
import type {Database, Db} from '@guiche/kit/database/types';
import type {Serve} from '@guiche/kit/http/router';
import type {Logger} from '@guiche/kit/log/logger';
import type {Mailer} from '@guiche/kit/mail/mailer';
import type {FastifyInstance} from 'fastify';
import type {Jobs} from './jobs/jobs';
import type {Connectors} from './municipalities/connectors';
import type {Realtime} from './realtime/realtime';
import type {ServerSettings} from './settings';

/** What every feature works with. */
export interface ServerContext {
  settings: ServerSettings;
  database: Database;
  db: Db;
  clock: Clock;
  log: Logger;
  mailer: Mailer;
  jobs: Jobs;
  realtime: Realtime;
  connectors: Connectors;
}

/** A signed-in account, on the device named by X-Device-Id. */
export interface Citizen {
  userId: string;
  sessionId: string;
  deviceId: string;
}

export interface Callers {
  public: undefined;
  session: Citizen;
  device: Citizen;
  key: {municipalityId: string};
}

export interface Http {
  /** For public pages; API routes go through `serve`. */
  app: FastifyInstance;
  serve: Serve<Callers>;
}
