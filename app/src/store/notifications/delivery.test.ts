import {randomUUID} from 'node:crypto';
import * as api from '@guiche/core/api/sync';
import {waitFor} from '@testing-library/react-native';
import {aDebt, aLink, CITY_ID, NOW} from '@/testing/fixtures';
import {openApp, startApp} from '@/testing/open-app';
import {phone} from '@/testing/phone';
import {refusal} from '@/testing/scripted-backend';
import {wipe} from '../session/thunks';

const titles = () => phone.tray.map(({title}) => title);
const scheduledDays = () =>
  [...phone.scheduled.values()].map(at =>
    Math.round((at - Date.now()) / 86_400_000),
  );

async function setUp(debts = []) {
  const app = await openApp({records: {debts}});
  let waiting = [];
  function keep(items) {
    waiting = items;
    app.server.snapshot.notificationCount = items.length;
  }
  app.backend.answer(api.listNotifications, () => ({
    items: waiting,
    nextCursor: null,
  }));
  app.backend.answer(api.acknowledgeNotifications, ({body}) =>
    keep(waiting.filter(({id}) => !body.ids.includes(id))),
  );
  function create(kind, recordIds = [randomUUID()]) {
    const id = randomUUID();
    const rest = {municipalityId: CITY_ID, dueDate: null, createdAt: NOW};
    keep([...waiting, {id, kind, recordIds, ...rest}]);
    return id;
  }
  return {...app, create, waiting: () => waiting};
}

test('an open app shows and acknowledges what the socket announces', async () => {
  const app = await setUp();
  app.goLive();
  await waitFor(() => expect(app.backend.callsTo(api.sync)).not.toEqual([]));
  app.backend.emit('new-item', {notificationId: app.create('new_message')});
  await waitFor(() => expect(app.waiting()).toEqual([]));
  expect(titles()).toEqual(['Nova mensagem da prefeitura']);
});

test('a lost acknowledgement shows nothing twice, even after a restart', async () => {
  const app = await setUp();
  app.backend.answer(api.acknowledgeNotifications, () => refusal('offline'));
  app.create('new_debt');
  await app.notifications.catchUp();
  await phone.closeApps();
  await (await startApp(app.backend)).notifications.catchUp();
  expect(app.backend.callsTo(api.acknowledgeNotifications)).toHaveLength(2);
  expect(titles()).toEqual(['Novo débito']);
});

test('a kind that was turned off is acknowledged unshown', async () => {
  const app = await setUp([aDebt()]);
  await app.notifications.catchUp();
  expect(phone.scheduled.size).toBe(1);
  app.create('new_debt');
  app.create('signature_request');
  app.server.snapshot.prefs.notifyDebts = false;
  await app.notifications.catchUp();
  expect(titles()).toEqual(['Documento para assinar']);
  expect(app.waiting()).toEqual([]);
  expect(phone.scheduled.size).toBe(0);
});

test('reminders follow the lead and the debts, one for each due date', async () => {
  const debts = [aDebt(), aDebt(), aDebt({dueDate: '2027-03-01'})];
  const app = await setUp(debts);
  await app.notifications.catchUp();
  expect(scheduledDays()).toEqual([7]);
  app.server.snapshot.prefs.alertLeadDays = 7;
  await app.notifications.catchUp();
  expect(scheduledDays()).toEqual([3]);
  const {versions} = aLink();
  app.server.records.debts = debts.map(debt => ({...debt, status: 'paid'}));
  app.server.snapshot.links[0].versions = {...versions, debts: 99};
  await app.notifications.catchUp();
  expect(scheduledDays()).toEqual([]);
});

test.each([
  ['before', '2027-03-17T12:00:00.000Z', ['Conta perto de vencer']],
  ['after', '2027-03-17T14:00:00.000Z', []],
])(
  "the server's alert %s the phone's makes one in all",
  async (_, now, shown) => {
    const debt = aDebt();
    const app = await setUp([debt]);
    await app.notifications.catchUp();
    app.server.now = now;
    app.create('due_soon', [debt.id]);
    await app.notifications.catchUp();
    expect(titles()).toEqual(shown);
    expect(phone.tray.length + phone.scheduled.size).toBe(1);
    expect(app.waiting()).toEqual([]);
  },
);

test('the wipe cancels shown and scheduled notifications', async () => {
  const app = await setUp([aDebt()]);
  app.create('new_debt');
  await app.notifications.catchUp();
  expect([phone.tray.length, phone.scheduled.size]).toEqual([1, 1]);
  await app.store.dispatch(wipe({phase: 'signedOut'}));
  expect([phone.tray.length, phone.scheduled.size]).toEqual([0, 0]);
});
