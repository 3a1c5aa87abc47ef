import {setTimeout as sleep} from 'node:timers/promises';
import {changePassword} from '@guiche/core/api/account';
import {createSocketTicket, listNotifications} from '@guiche/core/api/sync';
import {writeRegister} from '@guiche/platform/register/write';
import {aDebt, ANA, BRUNO} from '@guiche/platform/testing/records';
import {lastCode, PASSWORD} from '@guiche/server/sync/testing/phone';
import {ACRE} from '@guiche/server/sync/testing/rig';
import type {System} from '../system';
import * as views from '../views';
import {openCities, WEBHOOK_KEYS} from './cities';
import * as citizens from './citizens';

/** Typed with a combining cedilla, as some keyboards do. */
const NEW_PASSWORD = 'senha com c\u0327edilha';

/** Runs the server's jobs until a query gives true. */
async function until({server}: System, condition: string): Promise<void> {
  const {jobs, database} = server.context;
  for (let tries = 0; tries < 600; tries++) {
    await jobs.run('feeds');
    if ((await database.query(`select where ${condition}`)).length > 0) return;
    await sleep(100);
  }
  throw new Error(`Gave up waiting until ${condition}`);
}

async function addDebt({platform}: System, id: string): Promise<void> {
  await writeRegister(platform.context, ACRE, {debts: [aDebt(id)]});
}

const IDLE =
  'not exists(select from pulls) and not exists(select from notices)';

/** With the city and the mail down, work stays in every queue. */
async function leaveWorkWaiting(
  system: System,
  ana: citizens.Handset,
  bruno: citizens.Handset,
): Promise<void> {
  system.relay.answer(/\/people\/|\/notices/, 503, {});
  await system.mailbox.close();
  await citizens.openMessage(ana.call, 'Lida sem conexão');
  await addDebt(system, 'queued');
  await until(system, 'exists(select from pulls where failures > 0)');
  const body = {currentPassword: PASSWORD, password: NEW_PASSWORD};
  await bruno.call(changePassword, {body});
}

/** Uses the whole product, and gives all that a later release must still show. */
export async function playStory(
  system: System,
  usePhone: (headers: Record<string, string>) => Promise<void>,
): Promise<object> {
  system.relay.behave();
  await openCities(system);
  const {phone: ana, replaced} = await citizens.settleAna(system);
  const {call} = ana;
  await citizens.issueSlips(system, call);
  await citizens.handlePapers(call);
  const bruno = await citizens.leaveBrunoLinking(system);
  const carla = await citizens.restartCarla(system);
  await addDebt(system, 'announced');
  await until(system, `exists(select from notifications) and ${IDLE}`);
  const files = await views.filesOf(call, await views.recordsOf(call));
  const charter = await views.charterOf(call);

  await leaveWorkWaiting(system, ana, bruno.phone);
  await usePhone(ana.headers);
  await system.server.context.jobs.run('due-alerts');
  const {ticket} = await call(createSocketTicket, {});
  return {
    at: system.clock().toISOString(),
    webhookKeys: WEBHOOK_KEYS,
    ana: {cpf: ANA, password: PASSWORD, headers: ana.headers, ticket},
    replaced: {headers: replaced.headers},
    bruno: {
      cpf: BRUNO,
      password: NEW_PASSWORD,
      headers: bruno.phone.headers,
      code: bruno.code,
    },
    carla: {
      headers: carla.headers,
      code: lastCode(system, 'carla@example.com'),
    },
    account: await views.accountOf(call),
    records: await views.recordsOf(call),
    notifications: (await call(listNotifications, {query: {}})).items,
    reports: await views.reportsOf(system),
    files,
    charter,
  };
}
