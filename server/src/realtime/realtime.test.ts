import {logOut} from '@guiche/core/api/account';
import {issueSlip} from '@guiche/core/api/slips';
import {createSocketTicket} from '@guiche/core/api/sync';
import {SOCKET_PATH} from '@guiche/core/realtime/events';
import {onPostgres} from '@guiche/kit/testing/database';
import {payCode} from '@guiche/platform/payments/by-code';
import {expect, test} from 'vitest';
import {newPhone, openSocket} from '../sync/testing/phone';
import {useRig} from '../sync/testing/use-rig';

const rig = await useRig();
const {origin, context} = rig.server;
// The platform announces to the first node only.
const far = onPostgres ? await rig.addNode() : rig.server;

test('a ticket works once, for 30 s, while its session lasts', async () => {
  const phone = await newPhone(rig);
  const ticket = async () => (await phone.call(createSocketTicket, {})).ticket;
  const refused = given =>
    expect(openSocket(origin, given)).rejects.toThrow('unauthenticated');
  const [used, old] = [await ticket(), await ticket()];
  await openSocket(origin, used);
  for (const bad of [used, 'guess', undefined, {}]) await refused(bad);
  rig.clock.advance(30_000);
  await refused(old);
  const orphan = await ticket();
  await phone.call(logOut, {});
  await refused(orphan);
});

test('there is no polling transport', async () => {
  const answer = await fetch(
    `${origin}${SOCKET_PATH}/?EIO=4&transport=polling`,
  );
  expect(answer.status).toBe(400);
});

test("a payment reaches its payer's socket on any node, and nobody else's", async () => {
  const [phone, stranger] = [await newPhone(rig), await newPhone(rig)];
  await rig.write({debts: [phone.debt('IPTU')]});
  const {id: linkId} = await phone.link();
  const [{id}] = await phone.list('debts');
  const slip = await phone.call(issueSlip, {body: {debtIds: [id]}});
  const heard = [await phone.listen(), await phone.listen(far.origin)];
  const overheard = await stranger.listen(far.origin);
  await payCode(rig.platform.context, slip.barcodeLine);
  for (const {events} of heard) {
    await expect
      .poll(() => events)
      .toContainEqual(['slip-paid', {slipId: slip.id}]);
    await expect
      .poll(() => events)
      .toContainEqual(['changed', {linkId, collection: 'debts'}]);
  }
  expect(overheard.events).toEqual([]);
});

test('signing out ends the socket on any node', async () => {
  const phone = await newPhone(rig);
  const {socket, events} = await phone.listen(far.origin);
  await phone.call(logOut, {});
  await expect.poll(() => socket.connected).toBe(false);
  expect(events).toEqual([['session-ended', {}]]);
});

test('a session that ended unannounced loses its socket too', async () => {
  const phone = await newPhone(rig);
  const {socket} = await phone.listen();
  await context.database.query("update sessions set state = 'replaced'");
  await context.jobs.run('drop-ended-sockets');
  await expect.poll(() => socket.connected).toBe(false);
});

test.runIf(onPostgres)(
  'a node that lost the others makes its phones reconnect',
  async () => {
    const phone = await newPhone(rig);
    const {socket} = await phone.listen(far.origin);
    await context.database.query(
      "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'LISTEN%'",
    );
    await expect.poll(() => socket.connected).toBe(false);
  },
);
