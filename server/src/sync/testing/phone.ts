import {randomUUID} from 'node:crypto';
import {generateCpf} from '@brazilian-utils/brazilian-utils/generate-cpf';
import * as account from '@guiche/core/api/account';
import {listRoutes} from '@guiche/core/api/lists';
import {createLink, listLinks} from '@guiche/core/api/municipalities';
import {API_PREFIX} from '@guiche/core/api/prefix';
import type {CitizenRecord} from '@guiche/core/api/records';
import {createSocketTicket} from '@guiche/core/api/sync';
import {SOCKET_PATH} from '@guiche/core/realtime/events';
import type {Collection} from '@guiche/core/records/collections';
import {createClient, type Call} from '@guiche/kit/http/client';
import type {RegisterInput} from '@guiche/platform/register/records';
import {aDebt} from '@guiche/platform/testing/records';
import {io, type Socket} from 'socket.io-client';
import {onTestFinished} from 'vitest';
import {ACRE, type Rig} from './rig';

export type Venue = Pick<Rig, 'write' | 'mailbox'> & {server: {origin: string}};

export const PASSWORD = 'uma senha comprida';

export function apiOf(origin: string, headers?: Record<string, string>): Call {
  const baseUrl = origin + API_PREFIX;
  return createClient({
    baseUrl,
    settingName: 'origin',
    headers,
    timeoutMs: 60_000,
  });
}

export function lastCode({mailbox}: Pick<Rig, 'mailbox'>, to: string): string {
  return /\b\d{6}\b/.exec(mailbox.list(to)[0]?.text ?? '')?.[0] ?? '';
}

export function openSocket(
  origin: string,
  ticket: unknown,
): Promise<{socket: Socket; events: [string, unknown][]}> {
  const socket = io(origin, {
    path: SOCKET_PATH,
    transports: ['websocket'],
    auth: {ticket},
    forceNew: true,
    reconnection: false,
  });
  onTestFinished(() => void socket.close());
  const events: [string, unknown][] = [];
  socket.onAny((name, payload) => events.push([name, payload]));
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve({socket, events}));
    socket.once('connect_error', reject);
  });
}

/** A fictitious taxpayer with a house in each given city, and a bound phone. */
export async function newPhone(
  rig: Venue,
  {
    cities = [ACRE],
    platform = 'android' as 'android' | 'web',
    name = 'Pessoa Fictícia',
    phone = '68999990000',
  } = {},
) {
  const cpf = generateCpf();
  const own = randomUUID();
  const person = {name, email: `${own}@example.com`};
  const house = `house-${own}`;
  const property = {
    kind: 'property' as const,
    registration: '1',
    label: 'Casa',
  };
  for (const city of cities) {
    const relationships = [{id: house, ...property, owners: [cpf]}];
    await rig.write(
      {people: [{document: cpf, ...person}], relationships},
      city,
    );
  }

  const {origin} = rig.server;
  const device = {'x-device-id': randomUUID()};
  const as = ({token}: {token: string}): Call =>
    apiOf(origin, {...device, authorization: `Bearer ${token}`});
  const body = {...person, cpf, password: PASSWORD, phone};
  const unbound = as(await apiOf(origin, device)(account.register, {body}));
  await unbound(account.sendDeviceCode, {});
  const code = lastCode(rig, person.email);
  const call = as(await unbound(account.bindDevice, {body: {code, platform}}));

  return {
    ...{cpf, house, call, password: PASSWORD, ...person},
    /** A platform id that no other taxpayer has. */
    id: (name: string): string => `${name}-${own}`,
    debt: (name: string, fields?: Partial<RegisterInput<'debts'>>) =>
      aDebt(`${name}-${own}`, {
        relationshipId: house,
        description: name,
        ...fields,
      }),
    link: (municipalityId = ACRE, code?: string) =>
      call(createLink, {body: {municipalityId, code}}),
    links: async () => (await call(listLinks, {query: {}})).items,
    async list<C extends Collection>(collection: C, query = {}) {
      const {items} = await call(listRoutes[collection as 'debts'], {query});
      return items as CitizenRecord<C>[];
    },
    listen: async (at = origin) =>
      openSocket(at, (await call(createSocketTicket, {})).ticket),
  };
}
