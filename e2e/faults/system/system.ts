import {startMailbox, type Mailbox} from '@guiche/cli/demo/mailbox';
import {CONNECTOR_PREFIX} from '@guiche/core/connector/routes';
import {systemClock as clock} from '@guiche/core/dates/clock';
import {openDatabase} from '@guiche/kit/database/open';
import type {Database} from '@guiche/kit/database/types';
import {createLogger} from '@guiche/kit/log/logger';
import {packagePath} from '@guiche/kit/paths';
import {newSecret} from '@guiche/kit/secrets';
import {
  createDatabase,
  startCluster,
  type Cluster,
} from '@guiche/kit/testing/cluster';
import {freePort} from '@guiche/kit/testing/free-port';
import {saveCity} from '@guiche/platform/cities/store';
import type {PlatformContext} from '@guiche/platform/context';
import {openPlatform} from '@guiche/platform/open';
import {RIO_BRANCO} from '@guiche/platform/testing/records';
import {saveMunicipality} from '@guiche/server/municipalities/manage';
import {startRelay, type Relay} from '@guiche/server/sync/testing/relay';
import {ACRE, CAMPINAS, trust} from '@guiche/server/sync/testing/rig';
import type {Ledger} from '../ledger';
import type {Defer} from './cleanup';
import {startMailRelay, type MailRelay} from './mail-relay';
import {Service} from './service';

export const CITIES = [ACRE, CAMPINAS] as const;

export interface Store {
  cluster: Cluster;
  url: string;
}

export interface System {
  nodes: [Service, Service];
  platform: Service;
  stores: Record<'server' | 'platform', Store>;
  relay: Relay;
  mailRelay: MailRelay;
  mailbox: Mailbox;
  keys: Map<string, {key: string; webhookKey: string}>;
  /** The run's own connections: the city's clerk writes, the checks read. */
  clerk: PlatformContext;
  serverDatabase: Database;
}

export interface Site {
  command: string;
  logFolder: string;
  ledger: Ledger;
  defer: Defer;
}

const log = createLogger('silent');

// Not the shared test cluster: these are crashed.
async function startStore({defer}: Site): Promise<Store> {
  const cluster = await startCluster();
  defer(cluster.stop);
  return {cluster, url: await createDatabase(cluster.adminUrl)};
}

async function startService(
  {command, logFolder, ledger, defer}: Site,
  name: string,
  args: string[],
  env: Record<string, string>,
): Promise<Service> {
  const port = await freePort();
  const launch = {name, args: [command, ...args], port, env, logFolder};
  const service = new Service(launch, ledger);
  defer(() => service.dispose());
  await service.start();
  return service;
}

/** Each city announces its changes to a different node. */
async function addCities(system: System, secret: string): Promise<void> {
  const {clerk, serverDatabase, nodes, relay, keys} = system;
  const operator = {db: serverDatabase.db, clock, settings: {secret}};
  const platformUrl = relay.origin + CONNECTOR_PREFIX;
  for (const [index, ibgeCode] of CITIES.entries()) {
    const [key, webhookKey] = [newSecret(), newSecret()];
    keys.set(ibgeCode, {key, webhookKey});
    const settings = {...RIO_BRANCO, serverUrl: nodes[index]?.origin};
    const access = {key, webhookKey, available: true};
    await saveCity(clerk, ibgeCode, settings, access);
    await saveMunicipality(operator, {ibgeCode, platformUrl, key, trust});
  }
}

async function openOwnConnections(
  {defer}: Site,
  {server, platform}: System['stores'],
): Promise<Pick<System, 'clerk' | 'serverDatabase'>> {
  const database = {engine: 'postgres', url: platform.url} as const;
  const clerk = await openPlatform({database, clock, log});
  defer(clerk.database.close);
  const serverDatabase = await openDatabase(
    {...database, url: server.url},
    packagePath('server/migrations'),
    log,
  );
  defer(serverDatabase.close);
  return {clerk, serverDatabase};
}

export async function startSystem(site: Site): Promise<System> {
  const {defer} = site;
  const stores = {
    server: await startStore(site),
    platform: await startStore(site),
  };
  const mailbox = await startMailbox();
  defer(mailbox.close);
  const mailRelay = await startMailRelay(mailbox.url);
  defer(mailRelay.close);
  const env = {
    DATABASE_URL: stores.server.url,
    PLATFORM_DATABASE_URL: stores.platform.url,
    SERVER_SECRET: newSecret(),
    PUBLIC_URL: 'http://localhost',
    SMTP_URL: mailRelay.url,
    MAIL_FROM: 'guiche@example.com',
    OPERATOR_NAME: 'Operadora Fictícia',
    PRIVACY_EMAIL: 'privacidade@example.com',
  };
  const [platform, ...nodes] = await Promise.all([
    startService(site, 'platform', ['platform', 'serve'], env),
    startService(site, 'node-1', ['serve'], env),
    startService(site, 'node-2', ['serve'], env),
  ]);
  const relay = await startRelay(platform.origin, platform.inFlight);
  defer(relay.close);
  const system: System = {
    ...{nodes, platform, stores, relay, mailRelay, mailbox, keys: new Map()},
    ...(await openOwnConnections(site, stores)),
  };
  await addCities(system, env.SERVER_SECRET);
  return system;
}
