import {startMailbox, type Mailbox} from '@guiche/cli/demo/mailbox';
import {CONNECTOR_PREFIX} from '@guiche/core/connector/routes';
import {openDatabase} from '@guiche/kit/database/open';
import {createLogger} from '@guiche/kit/log/logger';
import {testClock, type TestClock} from '@guiche/kit/testing/clock';
import {startPlatform, type RunningPlatform} from '@guiche/platform/start';
import {municipalities} from '@guiche/server/municipalities/tables';
import {startServer, type RunningServer} from '@guiche/server/start';
import {startRelay, type Relay} from '@guiche/server/sync/testing/relay';
import {migrationsOf, type Side} from './folders';

export interface SystemSettings {
  databases: Record<Side, string>;
  secret: string;
  at: string;
}

export interface System {
  server: RunningServer;
  platform: RunningPlatform;
  mailbox: Mailbox;
  /** Between the server and the platform. It starts by refusing every call. */
  relay: Relay;
  platformUrl: string;
  clock: TestClock;
  close(): Promise<void>;
}

const log = createLogger(process.env.LOG_LEVEL ?? 'silent');

/** The port in a dump is no longer the platform's, and must not be called. */
async function pointAt(platformUrl: string, url: string): Promise<void> {
  const target = {engine: 'postgres', url} as const;
  const {db, close} = await openDatabase(target, migrationsOf('server'), log);
  await db.update(municipalities).set({platformUrl}).finally(close);
}

export async function startSystem({
  databases,
  secret,
  at,
}: SystemSettings): Promise<System> {
  const clock = testClock(at);
  const shared = {listen: {host: '127.0.0.1', port: 0}, clock, log};
  const platform = await startPlatform({
    ...shared,
    database: {engine: 'postgres', url: databases.platform},
  });
  const mailbox = await startMailbox();
  const relay = await startRelay(platform.origin);
  relay.answer(/./, 503, {});
  const platformUrl = relay.origin + CONNECTOR_PREFIX;
  await pointAt(platformUrl, databases.server);
  const server = await startServer({
    ...shared,
    publicUrl: 'http://localhost',
    database: {engine: 'postgres', url: databases.server},
    mail: {url: mailbox.url, from: 'guiche@example.com'},
    secret,
    info: {
      demo: false,
      operatorName: 'Operadora Fictícia',
      privacyEmail: 'privacidade@example.com',
    },
    schedule: 'automatic',
  });
  async function close(): Promise<void> {
    for (const part of [server, relay, platform, mailbox]) await part.close();
  }
  return {server, platform, mailbox, relay, platformUrl, clock, close};
}
