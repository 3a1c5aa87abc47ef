import {randomUUID} from 'node:crypto';
import {generateCpf} from '@brazilian-utils/brazilian-utils/generate-cpf';
import * as account from '@guiche/core/api/account';
import {listRoutes} from '@guiche/core/api/lists';
import {createLink} from '@guiche/core/api/municipalities';
import type {Route, RouteInput, RouteOutput} from '@guiche/core/contract/route';
import {addDays, dayIn} from '@guiche/core/dates/day';
import {aDebt} from '@guiche/platform/testing/records';
import {lastCode, PASSWORD} from '@guiche/server/sync/testing/phone';
import {CAMPINAS, startRig} from '@guiche/server/sync/testing/rig';
import {sendOverHttp} from '../../app/src/services/http-wire';
import type {Dial} from '../../app/src/services/realtime/channel';
import {dialSocket} from '../../app/src/services/realtime/socket';
import {createFake, type Fake} from '../../app/src/services/stand-ins/fake';
import {CODE} from '../../app/src/services/stand-ins/sample-records';
import type {Wire, WireRequest} from '../../app/src/services/transport';

/** A backend, seen through the same two functions that the app uses. */
interface Subject {
  wire: Wire;
  dial: Dial;
  /** Gives the person a house in Campinas with three debts, one overdue. */
  enrol(person: {cpf: string; name: string; email: string}): Promise<void>;
  codeSentTo(email: string): string;
  close(): Promise<void>;
}

export function startFake(): Subject & Fake {
  return {
    ...createFake(() => new Date('2027-03-10T15:00:00Z')),
    enrol: () => Promise.resolve(),
    codeSentTo: () => CODE,
    close: () => Promise.resolve(),
  };
}

export async function startReal(): Promise<Subject> {
  const rig = await startRig();
  const {origin} = rig.server;
  const today = dayIn('America/Sao_Paulo', rig.clock());
  return {
    wire: request => sendOverHttp(origin, request),
    dial: async (ticket, line) => dialSocket(origin, ticket, line),
    enrol({cpf, name, email}) {
      const id = `house-${cpf}`;
      const debts = [40, -20, 10].map(days =>
        aDebt(`${id}:${days}`, {
          relationshipId: id,
          dueDate: addDays(today, days),
        }),
      );
      return rig.write(
        {
          people: [{document: cpf, name, email}],
          relationships: [
            {
              id,
              kind: 'property',
              registration: cpf,
              label: 'Casa',
              owners: [cpf],
            },
          ],
          debts,
        },
        CAMPINAS,
      );
    },
    codeSentTo: email => lastCode(rig, email),
    close: rig.close,
  };
}

interface Install {
  use(session: {token: string}): void;
  /** Rejects with the error that the app would see. */
  call<R extends Route>(
    route: R,
    input: RouteInput<R>,
  ): Promise<RouteOutput<R>>;
}

export function installOn({wire}: Subject): Install {
  const headers: Record<string, string> = {'x-device-id': randomUUID()};
  return {
    use: ({token}) => void (headers.authorization = `Bearer ${token}`),
    async call(route, input) {
      const result = await wire({route, input, headers} as WireRequest);
      if (result.ok) return result.value as never;
      throw Object.assign(new Error(result.error.code), result.error);
    },
  };
}

export async function bind(
  subject: Subject,
  {call, use}: Install,
  email: string,
): Promise<void> {
  await call(account.sendDeviceCode, {});
  const code = subject.codeSentTo(email);
  use(await call(account.bindDevice, {body: {code, platform: 'android'}}));
}

export async function linkedCitizen(subject: Subject) {
  const person = {
    cpf: generateCpf(),
    name: 'Pessoa Fictícia',
    email: `${randomUUID()}@example.com`,
    phone: '68999990000',
    password: PASSWORD,
  };
  await subject.enrol(person);
  const install = installOn(subject);
  const {call, use} = install;
  use(await call(account.register, {body: person}));
  await bind(subject, install, person.email);
  const link = await call(createLink, {body: {municipalityId: CAMPINAS}});
  const {items: debts} = await call(listRoutes.debts, {query: {}});
  return {call, person, link, debts};
}
