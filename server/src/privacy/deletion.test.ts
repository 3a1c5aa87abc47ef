import {generateCpf} from '@brazilian-utils/brazilian-utils/generate-cpf';
import {requestDeletion} from '@guiche/core/api/account';
import {onPostgres} from '@guiche/kit/testing/database';
import {freePort} from '@guiche/kit/testing/free-port';
import {millisecondsInDay} from 'date-fns/constants';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {holderOf} from '../accounts/accounts';
import {newHandset} from '../accounts/testing/handset';
import {startServer} from '../start';
import {lastCode, newPhone, PASSWORD} from '../sync/testing/phone';
import {startRig} from '../sync/testing/rig';
import {holdAccessRecords} from './access-records';
import {beginErasure} from './deletion';
import {reapplyErasure} from './restore';

let rig, context;
beforeAll(async () => {
  rig = await startRig();
  ({context} = rig.server);
});
afterAll(() => rig.close());

const mailsWith = (to, words) =>
  rig.mailbox.list(to).filter(({text}) => text.includes(words));
const idOf = async ({cpf}) => (await holderOf(context.db, cpf)).id;

async function post(path, form) {
  const answer = await fetch(rig.server.origin + path, {
    method: 'POST',
    body: new URLSearchParams(form),
  });
  return {status: answer.status, page: await answer.text()};
}

test('the page deletes by code, and reads the same with no account', async () => {
  const {cpf, email} = await newPhone(rig);
  const known = await post('/excluir-conta', {cpf});
  const unknown = await post('/excluir-conta', {cpf: generateCpf()});
  const bare = ({status, page}) => [
    status,
    page.replace(/value="[^"]*"|\d/g, ''),
  ];
  expect(bare(known)).toEqual(bare(unknown));
  await expect
    .poll(() => mailsWith(email, 'excluir sua conta'))
    .toHaveLength(1);
  const form = {cpf, attempt: /[0-9a-f-]{36}/.exec(known.page)[0]};
  const confirm = code => post('/excluir-conta/confirmar', {...form, code});
  expect((await confirm('1')).status).toBe(422);
  const [protocol] = /EXC-[\w-]+/.exec(
    (await confirm(lastCode(rig, email))).page,
  );
  await expect.poll(() => mailsWith(email, protocol)).toHaveLength(2);
  expect(await rig.count(`users where cpf = '${cpf}'`)).toBe(0);
  expect((await post('/excluir-conta', {cpf: '"><b>'})).page).not.toContain(
    '"><b>',
  );
});

test.runIf(onPostgres)(
  'a request left by a crashed node is carried out once',
  async () => {
    const citizen = await newPhone(rig);
    await citizen.link();
    const userId = await idOf(citizen);
    const nodes = [rig.server, await rig.addNode()];
    const {protocol} = await context.db.transaction(tx =>
      beginErasure(context, tx, userId, 'request'),
    );
    for (const job of ['erase-accounts', 'send-mail']) {
      await Promise.all(nodes.map(node => node.context.jobs.run(job)));
    }
    expect(mailsWith(citizen.email, protocol)).toHaveLength(2);
    expect(await rig.count(`links where user_id = '${userId}'`)).toBe(0);
    const told = () =>
      rig.platform.context.database.query(
        'select from notices n where n::text like $1',
        [`%${protocol}%`],
      );
    await expect.poll(told).toHaveLength(1);
  },
);

test.runIf(onPostgres)(
  'mail that a dead mail server refused is sent later',
  async () => {
    const {cpf, email} = await newPhone(rig);
    const mail = {
      url: `smtp://127.0.0.1:${await freePort()}`,
      from: 'a@example.com',
    };
    const cut = await startServer({...context.settings, mail});
    const phone = newHandset(rig);
    await phone.logIn(cpf);
    await phone.bind(email);
    const there = newHandset(rig, cut.origin);
    Object.assign(there.headers, phone.headers);
    const {protocol} = await there.call(requestDeletion, {
      body: {password: PASSWORD},
    });
    await cut.context.jobs.run('erase-accounts');
    await cut.close();
    rig.clock.advance(60_000);
    await context.jobs.run('send-mail');
    await expect.poll(() => mailsWith(email, protocol)).toHaveLength(2);
  },
);

test('an exported erasure removes the account that a restore brought back', async () => {
  const userId = await idOf(await newPhone(rig));
  const erasure = {protocol: 'EXC-BACK', userId, requestedAt: rig.clock()};
  expect(await reapplyErasure(context.db, erasure, rig.clock())).toBe(true);
  expect(await reapplyErasure(context.db, erasure, rig.clock())).toBe(false);
  expect(await rig.count(`users where id = '${userId}'`)).toBe(0);
});

test('access records last six months, or longer under a hold', async () => {
  const [held, free] = [
    await idOf(await newPhone(rig)),
    await idOf(await newPhone(rig)),
  ];
  const count = id =>
    rig.count(`legal.access_records where user_id = '${id}' and port > 0`);
  await holdAccessRecords(context.db, held, true);
  rig.clock.advance(180 * millisecondsInDay);
  await context.jobs.run('purge-accounts');
  expect(await count(free)).toBe(3);
  rig.clock.advance(7 * millisecondsInDay);
  await context.jobs.run('purge-accounts');
  expect([await count(free), await count(held)]).toEqual([0, 3]);
});
