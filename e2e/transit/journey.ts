import {randomUUID} from 'node:crypto';
import type {Mailbox} from '@guiche/cli/demo/mailbox';
import * as account from '@guiche/core/api/account';
import {listRoutes} from '@guiche/core/api/lists';
import {createLink} from '@guiche/core/api/municipalities';
import {API_PREFIX} from '@guiche/core/api/prefix';
import type {CitizenRecord} from '@guiche/core/api/records';
import {getSlipPdf, issueSlip} from '@guiche/core/api/slips';
import {createSocketTicket} from '@guiche/core/api/sync';
import {SOCKET_PATH} from '@guiche/core/realtime/events';
import {createClient, type Call} from '@guiche/kit/http/client';
import {verifiedTls} from '@guiche/kit/tls/trust';
import type {PlatformContext} from '@guiche/platform/context';
import {reportPayments} from '@guiche/platform/payments/record';
import {writeRegister} from '@guiche/platform/register/write';
import {aDebt} from '@guiche/platform/testing/records';
import {PASSWORD} from '@guiche/server/sync/testing/phone';
import {ACRE} from '@guiche/server/sync/testing/rig';
import {io} from 'socket.io-client';
import {expect, onTestFinished} from 'vitest';

interface Surroundings {
  origin: string;
  privateCa?: string;
  mailbox: Mailbox;
  platform: PlatformContext;
}

// Fictitious, and plain ASCII so that no encoding hides it from a search.
const cpf = '52998224725';
const person = {name: 'Zuleica Marcadora', email: 'zuleica@example.com'};
const DEVICE = randomUUID();

function apiOf({origin, privateCa}: Surroundings, token?: string): Call {
  return createClient({
    baseUrl: origin + API_PREFIX,
    settingName: 'origin',
    privateCa,
    headers: {
      'x-device-id': DEVICE,
      ...(token && {authorization: `Bearer ${token}`}),
    },
  });
}

async function signUp(around: Surroundings): Promise<string> {
  const body = {...person, cpf, password: PASSWORD, phone: '68999990000'};
  const {token} = await apiOf(around)(account.register, {body});
  const call = apiOf(around, token);
  await call(account.sendDeviceCode, {});
  const [mail] = around.mailbox.list(person.email);
  const code = /\b\d{6}\b/.exec(mail?.text ?? '')?.[0] ?? '';
  const device = {code, platform: 'android' as const};
  return (await call(account.bindDevice, {body: device})).token;
}

/** Returns the events heard, a list that goes on growing. */
async function listen(around: Surroundings, call: Call): Promise<unknown[]> {
  const socket = io(around.origin, {
    ...verifiedTls(around.privateCa),
    path: SOCKET_PATH,
    transports: ['websocket'],
    auth: await call(createSocketTicket, {}),
  });
  onTestFinished(() => void socket.close());
  const events: unknown[] = [];
  socket.onAny((...event) => events.push(event));
  await expect.poll(() => socket.connected).toBe(true);
  return events;
}

/** From registration to a paid debt. Returns what nobody else should read. */
export async function payADebt(
  around: Surroundings,
): Promise<Record<string, string>> {
  const {platform} = around;
  const house = {id: 'house', registration: '1', label: 'Casa', owners: [cpf]};
  await writeRegister(platform, ACRE, {
    people: [{document: cpf, ...person}],
    relationships: [{...house, kind: 'property'}],
    debts: [aDebt('iptu', {relationshipId: house.id})],
  });
  const token = await signUp(around);
  const call = apiOf(around, token);
  await call(createLink, {body: {municipalityId: ACRE}});
  const events = await listen(around, call);
  const {items} = await call(listRoutes.debts, {query: {}});
  const debtIds = (items as CitizenRecord<'debts'>[]).map(({id}) => id);
  const slip = await call(issueSlip, {body: {debtIds}});
  await call(getSlipPdf, {params: slip});
  const {amountCents} = slip;
  const payment = {id: 'paid', debtId: 'iptu', amountCents};
  await reportPayments(platform, ACRE, [
    {...payment, source: 'pix', paidAt: platform.clock()},
  ]);
  await expect
    .poll(() => events)
    .toContainEqual(['slip-paid', {slipId: slip.id}]);
  const pix = slip.pixCode;
  return {cpf, ...person, password: PASSWORD, token, pix, pdf: '%PDF-'};
}
