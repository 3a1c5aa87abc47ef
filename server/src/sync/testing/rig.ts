import {startMailbox} from '@guiche/cli/demo/mailbox';
import {CONNECTOR_PREFIX} from '@guiche/core/connector/routes';
import {paymentTrust} from '@guiche/core/payments/trust';
import {createLogger} from '@guiche/kit/log/logger';
import {newSecret} from '@guiche/kit/secrets';
import {testDatabase} from '@guiche/kit/testing/database';
import {saveCity} from '@guiche/platform/cities/store';
import type {RegisterBatch} from '@guiche/platform/register/records';
import {writeRegister} from '@guiche/platform/register/write';
import {startTestPlatform} from '@guiche/platform/testing/platform';
import {RIO_BRANCO} from '@guiche/platform/testing/records';
import {saveMunicipality} from '../../municipalities/manage';
import {startServer, type RunningServer} from '../../start';
import {startRelay} from './relay';

export const ACRE = '1200401';
export const CAMPINAS = '3509502';

export type Rig = Awaited<ReturnType<typeof startRig>>;

export const trust = paymentTrust.parse({
  payee: {name: 'Prefeitura Fictícia', cnpj: '11222333000181'},
  pixKeys: [RIO_BRANCO.pixKey],
  issuerCodes: [RIO_BRANCO.issuerCode],
});

/** A server and the real platform, with Acre's calls through a relay. */
export async function startRig() {
  const platform = await startTestPlatform();
  const {clock} = platform;
  const mailbox = await startMailbox();
  const relay = await startRelay(platform.origin);
  const database = await testDatabase();
  const secret = newSecret();
  const nodes = new Set<RunningServer>();

  async function addNode(): Promise<RunningServer> {
    const node = await startServer({
      listen: {host: '127.0.0.1', port: 0},
      publicUrl: 'http://localhost',
      database,
      mail: {url: mailbox.url, from: 'guiche@example.com'},
      secret,
      info: {demo: false, operatorName: 'Teste', privacyEmail: 'p@example.com'},
      schedule: 'manual',
      clock,
      log: createLogger(process.env.LOG_LEVEL ?? 'silent'),
    });
    nodes.add(node);
    return node;
  }

  const server = await addNode();

  async function addCity(ibgeCode: string, timeZone: string, origin: string) {
    const key = newSecret();
    const live = {registerComplete: true, registerMaxAgeDays: null};
    const settings = {
      ...RIO_BRANCO,
      ...live,
      timeZone,
      serverUrl: server.origin,
    };
    await saveCity(platform.context, ibgeCode, settings, {
      key,
      available: true,
    });
    const setup = {
      ibgeCode,
      platformUrl: origin + CONNECTOR_PREFIX,
      key,
      trust,
    };
    await saveMunicipality(server.context, setup);
    return setup;
  }

  const acre = await addCity(ACRE, 'America/Rio_Branco', relay.origin);
  await addCity(CAMPINAS, 'America/Sao_Paulo', platform.origin);

  return {
    ...{platform, server, mailbox, relay, clock, acre, addNode, addCity},
    write: (batch: RegisterBatch, city = ACRE): Promise<void> =>
      writeRegister(platform.context, city, batch),
    async count(tableAndCondition: string): Promise<number> {
      const [row] = await server.context.database.query<{n: number}>(
        `select count(*)::int as n from ${tableAndCondition}`,
      );
      return row?.n ?? 0;
    },
    async close(): Promise<void> {
      await relay.close();
      await Promise.all([...nodes].map(node => node.close()));
      await Promise.all([platform.close(), mailbox.close()]);
    },
  };
}
