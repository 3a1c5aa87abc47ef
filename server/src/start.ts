import {API_PREFIX} from '@guiche/core/api/prefix';
import {openDatabase} from '@guiche/kit/database/open';
import {createRouter} from '@guiche/kit/http/router';
import {createHttpServer, listen} from '@guiche/kit/http/server';
import {createMailer} from '@guiche/kit/mail/mailer';
import {packagePath} from '@guiche/kit/paths';
import type {FastifyInstance} from 'fastify';
import {citizenAuthenticators} from './accounts/authenticate';
import {installAccounts} from './accounts/install';
import {installCharter} from './charter/install';
import type {Callers, Http, ServerContext} from './context';
import {createJobs} from './jobs/jobs';
import {platformAuthenticator} from './municipalities/authenticate';
import {createConnectors} from './municipalities/connectors';
import {createRealtime} from './realtime/realtime';
import {installRecords} from './records/install';
import type {ServerSettings} from './settings';
import {installSlips} from './slips/install';
import {installWeb} from './web/install';

export interface RunningServer {
  origin: string;
  app: FastifyInstance;
  context: ServerContext;
  close(): Promise<void>;
}

export async function startServer(
  settings: ServerSettings,
  /** Lets the demo add its own routes before the server listens. */
  extend?: (context: ServerContext, http: Http) => Promise<void>,
): Promise<RunningServer> {
  const {clock, log} = settings;
  const app = createHttpServer(settings.listen, log);
  const mailer = createMailer(settings.mail);
  const migrations = packagePath('server/migrations');
  const database = await openDatabase(settings.database, migrations, log);
  const context: ServerContext = {
    settings,
    database,
    db: database.db,
    clock,
    log,
    mailer,
    jobs: createJobs(database, log),
    realtime: createRealtime(app, database, settings),
    connectors: createConnectors(database, settings),
  };
  const serve = createRouter<Callers>(app, API_PREFIX, {
    public: async () => undefined,
    ...citizenAuthenticators(context),
    key: platformAuthenticator(context),
  });
  const http = {app, serve};

  async function close(): Promise<void> {
    await context.realtime.close();
    await app.close();
    await context.jobs.stop();
    await database.close();
  }

  try {
    await installWeb(context, http);
    await installAccounts(context, http);
    await installRecords(context, http);
    await installSlips(context, http);
    await installCharter(context, http);
    await extend?.(context, http);
    const origin = await listen(app, settings.listen);
    await context.jobs.start(settings.schedule === 'automatic');
    return {origin, app, context, close};
  } catch (error) {
    await close();
    throw error;
  }
}
