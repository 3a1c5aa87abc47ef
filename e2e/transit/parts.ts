import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {
  makeCertificate,
  type DemoCertificate,
} from '@guiche/cli/demo/certificate';
import {CONNECTOR_PREFIX} from '@guiche/core/connector/routes';
import {paymentTrust} from '@guiche/core/payments/trust';
import {createLogger} from '@guiche/kit/log/logger';
import {newSecret} from '@guiche/kit/secrets';
import {testClock} from '@guiche/kit/testing/clock';
import {testDatabase} from '@guiche/kit/testing/database';
import {saveCity} from '@guiche/platform/cities/store';
import {
  startPlatform,
  type PlatformSettings,
  type RunningPlatform,
} from '@guiche/platform/start';
import {TEST_START} from '@guiche/platform/testing/platform';
import {RIO_BRANCO} from '@guiche/platform/testing/records';
import {saveMunicipality} from '@guiche/server/municipalities/manage';
import type {ServerSettings} from '@guiche/server/settings';
import {startServer, type RunningServer} from '@guiche/server/start';
import {ACRE} from '@guiche/server/sync/testing/rig';
import {onTestFinished} from 'vitest';

// Everything here is for one test, and is closed after it in reverse order.

export const FROM = 'guiche@example.com';

export function closedAfter<Part extends {close(): Promise<unknown>}>(
  part: Part,
): Part {
  onTestFinished(async () => void (await part.close()));
  return part;
}

export async function newFolder(): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'guiche-transit-'));
  onTestFinished(() => rm(folder, {recursive: true}));
  return folder;
}

export async function newCertificate(
  subject?: Parameters<typeof makeCertificate>[1],
): Promise<DemoCertificate> {
  return makeCertificate(await newFolder(), subject);
}

async function commonSettings(
  certificate?: DemoCertificate,
): Promise<PlatformSettings> {
  return {
    listen: {host: '127.0.0.1', port: 0, certificate: certificate?.files},
    database: await testDatabase(),
    clock: testClock(TEST_START),
    log: createLogger(process.env.LOG_LEVEL ?? 'silent'),
  };
}

export async function newServer(
  certificate?: DemoCertificate,
  settings?: Partial<ServerSettings>,
): Promise<RunningServer> {
  const server = await startServer({
    ...(await commonSettings(certificate)),
    publicUrl: 'https://localhost',
    mail: {url: 'smtps://127.0.0.1', from: FROM},
    secret: newSecret(),
    info: {demo: false, operatorName: 'Teste', privacyEmail: FROM},
    schedule: 'manual',
    ...settings,
  });
  return closedAfter(server);
}

export async function newPlatform(
  certificate?: DemoCertificate,
  settings?: Partial<PlatformSettings>,
): Promise<RunningPlatform> {
  const common = await commonSettings(certificate);
  return closedAfter(await startPlatform({...common, ...settings}));
}

/** Introduces the two sides at the given addresses. Returns the city's key. */
export async function connectCity(
  server: RunningServer,
  platform: RunningPlatform,
  {serverUrl = server.origin, platformUrl = platform.origin} = {},
): Promise<string> {
  const key = newSecret();
  const city = {...RIO_BRANCO, registerMaxAgeDays: null, serverUrl};
  await saveCity(platform.context, ACRE, city, {key, available: true});
  await saveMunicipality(server.context, {
    ibgeCode: ACRE,
    platformUrl: platformUrl + CONNECTOR_PREFIX,
    key,
    trust: paymentTrust.parse({
      payee: {name: 'Prefeitura Fictícia', cnpj: '11222333000181'},
      pixKeys: [RIO_BRANCO.pixKey],
      issuerCodes: [RIO_BRANCO.issuerCode],
    }),
  });
  return key;
}
