import * as api from '@guiche/core/api/account';
import {createSocketTicket, sync} from '@guiche/core/api/sync';
import {isRefusal} from '@guiche/core/contract/problem';
import {SOCKET_PATH} from '@guiche/core/realtime/events';
import {
  lastCode,
  PASSWORD as password,
} from '@guiche/server/sync/testing/phone';
import {io, type Socket} from 'socket.io-client';
import {acknowledge, type Citizen} from './citizen';
import {insist} from './insist';

async function bind(citizen: Citizen, again: boolean): Promise<void> {
  const {phone, system, cpf, email} = citizen;
  if (again) {
    const entry = await phone.once(api.logIn, {body: {cpf, password}});
    phone.token = entry.token;
    if (entry.deviceBound) return;
  }
  await phone.call(api.sendDeviceCode, {});
  const body = {code: lastCode(system, email), platform: 'android' as const};
  phone.token = (await phone.once(api.bindDevice, {body})).token;
}

export async function signUp(citizen: Citizen): Promise<void> {
  const {phone, ledger, account, cpf, name, email} = citizen;
  const body = {cpf, name, email, password, phone: '68999990000'};
  phone.token = (await phone.call(api.register, {body})).token;
  await insist(ledger, again => bind(citizen, again));
  account.userId = (await phone.call(sync, {query: {}})).snapshot?.user.id;
  acknowledge(citizen, 'sign-up');
}

/** Its events are inspected like answers, until its node dies. */
export async function listen(citizen: Citizen): Promise<Socket> {
  const {phone, owners} = citizen;
  const auth = await phone.call(createSocketTicket, {});
  return io(phone.anyNode().origin, {
    ...{path: SOCKET_PATH, transports: ['websocket'], auth},
    ...{forceNew: true, reconnection: false},
  }).onAny((name: string, payload: unknown) =>
    owners.inspect(citizen, `event ${name}`, JSON.stringify(payload)),
  );
}

/** The protocol of a deletion whose answer was lost comes only by mail. */
export const BY_MAIL = 'by mail';

export async function deleteAccount(citizen: Citizen): Promise<void> {
  const {phone, ledger, account, marker} = citizen;
  account.protocol = await insist(ledger, again =>
    phone.once(api.requestDeletion, {body: {password}}).then(
      ({protocol}) => protocol,
      (error: unknown) => {
        if (again && isRefusal(error, 'unauthenticated')) return BY_MAIL;
        throw error;
      },
    ),
  );
  acknowledge(citizen, 'deletion');
  await phone.call(sync, {query: {}}).then(
    () => ledger.violate('deletion', `${marker} is still signed in`),
    (error: unknown) => {
      if (!isRefusal(error, 'unauthenticated')) throw error;
    },
  );
}
