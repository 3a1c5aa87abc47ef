import {randomUUID} from 'node:crypto';
import type {PlatformRecord} from '@guiche/core/connector/records';
import * as routes from '@guiche/core/connector/routes';
import type {Day} from '@guiche/core/dates/day';
import type {Collection} from '@guiche/core/records/collections';
import type {DatabaseTarget} from '@guiche/kit/database/types';
import {createClient, type Call} from '@guiche/kit/http/client';
import {createLogger} from '@guiche/kit/log/logger';
import {newSecret} from '@guiche/kit/secrets';
import {testClock, type TestClock} from '@guiche/kit/testing/clock';
import {testDatabase} from '@guiche/kit/testing/database';
import type {CitySettingsInput} from '../cities/settings';
import {saveCity} from '../cities/store';
import type {RegisterBatch} from '../register/records';
import {writeRegister} from '../register/write';
import {startPlatform, type RunningPlatform} from '../start';
import {NEIGHBOURS, RIO_BRANCO} from './records';

export const TEST_START = '2027-01-20T15:00:00Z';

export interface TestPerson {
  params: {personId: string};
  list<C extends Collection>(collection: C): Promise<PlatformRecord<C>[]>;
  issue(
    debtIds: string[],
    options?: {offerId?: string; replace?: boolean; requestId?: string},
  ): Promise<PlatformRecord<'slips'>>;
}

export interface TestCity {
  ibgeCode: string;
  key: string;
  webhookKey: string;
  call: Call;
  write(batch: RegisterBatch, asOf?: Day): Promise<void>;
  person(cpf: string): Promise<TestPerson>;
}

export interface TestPlatform extends RunningPlatform {
  clock: TestClock;
  target: DatabaseTarget;
  /** Another available city, with the neighbours and no debts. */
  addCity(settings?: Partial<CitySettingsInput>): Promise<TestCity>;
}

export function connectorClient(origin: string, key: string): Call {
  return createClient({
    baseUrl: origin + routes.CONNECTOR_PREFIX,
    settingName: 'origin',
    headers: {authorization: `Bearer ${key}`},
  });
}

export async function personAt(call: Call, cpf: string): Promise<TestPerson> {
  const {personId} = await call(routes.lookUpPerson, {body: {cpf}});
  const params = {personId};
  return {
    params,
    async list(collection) {
      const route = routes.listRecords[collection as 'debts'];
      return (await call(route, {params, query: {limit: 1000}})).items as never;
    },
    issue: (debtIds, options) =>
      call(routes.issueSlip, {
        params,
        body: {requestId: randomUUID(), debtIds, ...options},
      }),
  };
}

/** With a target, a second node on the same database. */
export async function startTestPlatform(
  shared?: DatabaseTarget,
): Promise<TestPlatform> {
  const clock = testClock(TEST_START);
  const target = shared ?? (await testDatabase());
  const platform = await startPlatform({
    listen: {host: '127.0.0.1', port: 0},
    database: target,
    clock,
    log: createLogger(process.env.LOG_LEVEL ?? 'silent'),
  });
  const {context, origin} = platform;
  let lastCode = 1_200_000;

  async function addCity(
    settings?: Partial<CitySettingsInput>,
  ): Promise<TestCity> {
    const ibgeCode = String(++lastCode);
    const keys = {key: newSecret(), webhookKey: newSecret()};
    const access = {...keys, available: true};
    await saveCity(context, ibgeCode, {...RIO_BRANCO, ...settings}, access);
    await writeRegister(context, ibgeCode, NEIGHBOURS);
    const call = connectorClient(origin, keys.key);
    return {
      ibgeCode,
      ...keys,
      call,
      write: (batch, asOf) => writeRegister(context, ibgeCode, batch, asOf),
      person: cpf => personAt(call, cpf),
    };
  }

  return {...platform, clock, target, addCity};
}
