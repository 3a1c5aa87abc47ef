import * as account from '@guiche/core/api/account';
import * as charter from '@guiche/core/api/charter';
import {listRoutes} from '@guiche/core/api/lists';
import * as cities from '@guiche/core/api/municipalities';
import * as papers from '@guiche/core/api/papers';
import * as slips from '@guiche/core/api/slips';
import * as syncing from '@guiche/core/api/sync';
import {afterEach, expect, test, vi} from 'vitest';
import {HANDLERS} from '../../app/src/services/stand-ins/fake';
import {
  createScriptedPush,
  SCRIPT_STEP_MS,
} from '../../app/src/services/stand-ins/scripted-push';
import {installOn, linkedCitizen, startFake} from './subjects';

afterEach(() => vi.useRealTimers());

async function listening() {
  const fake = startFake();
  const citizen = await linkedCitizen(fake);
  const line = {onOpen: vi.fn(), onEvent: vi.fn(), onClose: vi.fn()};
  const {ticket} = await citizen.call(syncing.createSocketTicket, {});
  await fake.dial(ticket, line);
  return {fake, line, ...citizen};
}

test("the fake answers every citizen's route", () => {
  const routes = [account, charter, listRoutes, cities, papers, slips, syncing]
    .flatMap(module => Object.values(module))
    .filter(route => route.path && route.access !== 'key');
  expect(new Set(HANDLERS.keys())).toEqual(new Set(routes));
});

test.each([
  ['403', 'device_inactive'],
  ['5xx', 'internal_error'],
  ['offline', 'offline'],
])('the %s switch fails calls and drops the socket', async (fault, code) => {
  const {fake, call, line} = await listening();
  fake.set({fault});
  await expect(call(syncing.sync, {query: {}})).rejects.toMatchObject({code});
  expect(line.onClose).toHaveBeenCalledOnce();
  fake.set({fault: null});
  expect((await call(syncing.sync, {query: {}})).snapshot.links).toHaveLength(
    1,
  );
});

test('the delay switch holds an answer back', async () => {
  vi.useFakeTimers();
  const fake = startFake();
  const answered = vi.fn();
  fake.set({delayMs: 3000});
  void installOn(fake).call(syncing.getServerInfo, {}).then(answered);
  await vi.advanceTimersByTimeAsync(2999);
  expect(answered).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(answered).toHaveBeenCalledOnce();
});

test("paying an offer's slip settles its debts and emits slip-paid", async () => {
  const {fake, call, line} = await listening();
  const [offer] = (await call(listRoutes.offers, {query: {}})).items;
  const body = {debtIds: offer.debtIds, offerId: offer.id};
  const slip = await call(slips.issueSlip, {body});
  expect(slip.amountCents).toBe(offer.amountCents);
  fake.pay();
  expect(line.onEvent).toHaveBeenCalledWith('slip-paid', {slipId: slip.id});
  const paid = await call(listRoutes.debts, {query: {status: 'paid'}});
  expect(paid.items.map(({id}) => id)).toEqual(offer.debtIds);
});

test('the push script sends each kind once, and stops when unregistered', async () => {
  const {fake, call, line} = await listening();
  const push = createScriptedPush(fake);
  const sent = [];
  push.onNotification(one => void sent.push(one));
  vi.useFakeTimers();
  await push.register(null);
  await push.register(null);
  await vi.runAllTimersAsync();
  await push.unregister();
  await push.register(null);
  await push.unregister();
  await push.fire('new_debt');
  await vi.advanceTimersByTimeAsync(SCRIPT_STEP_MS);
  vi.useRealTimers();

  expect(sent.map(({kind}) => kind)).toEqual([
    'new_debt',
    'due_soon',
    'new_message',
    'signature_request',
  ]);
  expect(line.onEvent).toHaveBeenCalledWith('new-item', {
    notificationId: sent[0].id,
  });
  const {items} = await call(listRoutes.messages, {query: {}});
  expect(sent[2].recordIds).toEqual([items[0].id]);
  expect((await call(syncing.listNotifications, {query: {}})).items).toEqual(
    [],
  );
});
