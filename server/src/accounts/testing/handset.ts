import {randomUUID} from 'node:crypto';
import * as api from '@guiche/core/api/account';
import type {Call} from '@guiche/kit/http/client';
import {expect} from 'vitest';
import {apiOf, lastCode, PASSWORD} from '../../sync/testing/phone';
import type {Rig} from '../../sync/testing/rig';

export const refused = (code: string) => expect.objectContaining({code});

/** One installation of the app, which keeps the last token it was given. */
export function newHandset(
  rig: Pick<Rig, 'server' | 'mailbox'>,
  origin = rig.server.origin,
) {
  const headers: Record<string, string> = {'x-device-id': randomUUID()};
  const call: Call = async (route, input) => {
    const answer = await apiOf(origin, headers)(route, input);
    const token = (answer as {token?: string} | undefined)?.token;
    if (token) headers.authorization = `Bearer ${token}`;
    return answer;
  };
  const person = {
    name: 'Pessoa Fictícia',
    phone: '68999990000',
    password: PASSWORD,
  };
  return {
    call,
    headers,
    person,
    register: (cpf: string, email: string) =>
      call(api.register, {body: {...person, cpf, email}}),
    logIn: (cpf: string, password = PASSWORD) =>
      call(api.logIn, {body: {cpf, password}}),
    async bind(email: string, more: {name?: string; pushToken?: string} = {}) {
      await rig.server.context.jobs.run('send-mail');
      await call(api.sendDeviceCode, {});
      const code = lastCode(rig, email);
      await call(api.bindDevice, {body: {code, platform: 'ios', ...more}});
    },
  };
}
