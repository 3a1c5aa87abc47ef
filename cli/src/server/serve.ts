import {systemClock} from '@guiche/core/dates/clock';
import {readEnvironment} from '@guiche/kit/config/environment';
import type {ListenSettings} from '@guiche/kit/http/server';
import {createLogger} from '@guiche/kit/log/logger';
import {packagePath} from '@guiche/kit/paths';
import {isLoopback} from '@guiche/kit/tls/loopback';
import type {ServerSettings} from '@guiche/server/settings';
import {startServer} from '@guiche/server/start';
import {Command} from 'commander';
import * as z from 'zod';
import {databaseEnvironment} from './database';
import {listenEnvironment, listenSettingsOf, portSetting} from './environment';
import {secretSetting} from './secret';
import {closeOnSignal} from './shutdown';

const DEFAULT_PORT = 8080;

function isSafeOrigin(text: string): boolean {
  const url = URL.parse(text);
  if (!url || url.href !== `${url.origin}/`) return false;
  const local = url.protocol === 'http:' && isLoopback(url.hostname);
  return local || url.protocol === 'https:';
}

const serveEnvironment = databaseEnvironment.extend({
  ...listenEnvironment.shape,
  SERVER_SECRET: secretSetting,
  PUBLIC_URL: z
    .string()
    .refine(isSafeOrigin, 'must be like https://guiche.example.com'),
  SMTP_URL: z.string(),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address'),
  OPERATOR_NAME: z.string().trim(),
  PRIVACY_EMAIL: z.string().trim().pipe(z.email('must be an e-mail address')),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSetting.optional(),
  FILE_REWRITE: z.enum(['on', 'off']).default('on'),
  SENTRY_DSN: z.url().optional(),
});

type Environment = z.output<typeof serveEnvironment>;

function metricsOf(
  {METRICS_HOST: host, METRICS_PORT: port}: Environment,
  listen: ListenSettings,
): ListenSettings | undefined {
  if (port === undefined) return undefined;
  return isLoopback(host) ? {host, port} : {...listen, host, port};
}

function settingsOf(environment: Environment): ServerSettings {
  const privateCa = environment.CA_FILE;
  const listen = listenSettingsOf(environment, DEFAULT_PORT);
  return {
    listen,
    publicUrl: new URL(environment.PUBLIC_URL).origin,
    database: {engine: 'postgres', url: environment.DATABASE_URL, privateCa},
    mail: {url: environment.SMTP_URL, from: environment.MAIL_FROM, privateCa},
    secret: environment.SERVER_SECRET,
    privateCa,
    info: {
      demo: false,
      operatorName: environment.OPERATOR_NAME,
      privacyEmail: environment.PRIVACY_EMAIL,
    },
    webFolder: packagePath('app/dist/web'),
    sentryDsn: environment.SENTRY_DSN,
    metrics: metricsOf(environment, listen),
    fileRewrite: environment.FILE_REWRITE,
    schedule: 'automatic',
    clock: systemClock,
    log: createLogger(environment.LOG_LEVEL),
  };
}

async function serve(): Promise<void> {
  const settings = settingsOf(readEnvironment(serveEnvironment));
  const server = await startServer(settings);
  settings.log.info({url: server.origin}, 'server ready');
  await closeOnSignal(server.close);
}

export function serveCommand(): Command {
  return new Command('serve')
    .description(`run the server on DATABASE_URL and PORT (${DEFAULT_PORT})`)
    .action(serve);
}
