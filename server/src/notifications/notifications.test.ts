import {savePrefs} from '@guiche/core/api/account';
import {deleteLink} from '@guiche/core/api/municipalities';
import {
  acknowledgeNotifications,
  listNotifications,
} from '@guiche/core/api/sync';
import {onPostgres} from '@guiche/kit/testing/database';
import {expect, test} from 'vitest';
import {queueForCity} from '../sync/queue';
import {newPhone} from '../sync/testing/phone';
import {ACRE, CAMPINAS} from '../sync/testing/rig';
import {useRig} from '../sync/testing/use-rig';

const rig = await useRig();
const {context} = rig.server;
const waiting = async phone =>
  (await phone.call(listNotifications, {query: {}})).items;

function news(phone, name) {
  const [id, document, at] = [
    phone.id(name),
    phone.cpf,
    '2027-01-19T12:00:00Z',
  ];
  return {
    debts: Array.from({length: 12}, (_, n) =>
      phone.debt(`${name}${n}`, {dueDate: '2027-12-01'}),
    ),
    files: [{id, name: 'a.pdf', bytes: Buffer.from('%PDF-')}],
    messages: [{id, document, subject: name, body: name, sentAt: at}],
    signatures: [{id, document, title: name, fileId: id, requestedAt: at}],
  };
}

async function owing(dueDate, cities = [ACRE]) {
  const phone = await newPhone(rig, {cities});
  const debts = [
    phone.debt('due', {dueDate}),
    phone.debt('off', {dueDate, status: 'canceled'}),
  ];
  for (const city of cities) await rig.write({debts}, city);
  for (const city of cities) await phone.link(city);
  return phone;
}

function alertAt(instant) {
  rig.clock.set(instant);
  return context.jobs.run('due-alerts');
}

test('old records make none; new ones make one of each kind, once', async () => {
  const phone = await newPhone(rig);
  await rig.write(news(phone, 'old'));
  await phone.link();
  await rig.settled();
  expect(await waiting(phone)).toEqual([]);

  const {events} = await phone.listen();
  await rig.write(news(phone, 'new'));
  await rig.settled();
  const all = await waiting(phone);
  expect(all.map(one => [one.kind, one.recordIds.length]).sort()).toEqual([
    ['new_debt', 12],
    ['new_message', 1],
    ['signature_request', 1],
  ]);
  await expect
    .poll(() => events)
    .toContainEqual(['new-item', {notificationId: all[0].id}]);

  const ack = {body: {ids: all.map(one => one.id)}};
  await (await newPhone(rig)).call(acknowledgeNotifications, ack);
  expect(await waiting(phone)).toHaveLength(3);
  await phone.call(acknowledgeNotifications, ack);
  await queueForCity(context.db, ACRE, ['debts', 'messages'], rig.clock());
  await rig.settled();
  expect(await waiting(phone)).toEqual([]);
});

test('what is switched off is not announced', async () => {
  const phone = await owing('2027-01-22');
  await rig.settled();
  await phone.call(savePrefs, {
    body: {notifyDebts: false, notifySignatures: false},
  });
  await rig.write(news(phone, 'new'));
  await rig.settled();
  await context.jobs.run('due-alerts');
  expect(await waiting(phone)).toMatchObject([{kind: 'new_message'}]);
});

test("a debt is alerted once, on its day in its city's time zone", async () => {
  const phone = await owing('2027-02-10', [ACRE, CAMPINAS]);
  const cities = async () =>
    (await waiting(phone)).map(one => one.municipalityId);
  await alertAt('2027-02-07T02:00:00Z');
  expect(await cities()).toEqual([]);
  await alertAt('2027-02-07T04:00:00Z');
  expect(await cities()).toEqual([CAMPINAS]);
  await alertAt('2027-02-07T05:00:00Z');
  await alertAt('2027-02-08T15:00:00Z');
  expect(await cities()).toEqual([CAMPINAS, ACRE]);
  const [debt] = await phone.list('debts', {
    municipalityId: ACRE,
    status: 'pending',
  });
  expect((await waiting(phone))[1]).toMatchObject({
    kind: 'due_soon',
    dueDate: '2027-02-10',
    recordIds: [debt.id],
  });
});

test('missed days are caught up on, by each lead, until the due date', async () => {
  const [missed, past, early, later] = [
    await owing('2027-03-10'),
    await owing('2027-03-08'),
    await owing('2027-03-16'),
    await owing('2027-03-16'),
  ];
  await early.call(savePrefs, {body: {alertLeadDays: 7}});
  await alertAt('2027-03-09T15:00:00Z');
  const counts = await Promise.all([missed, past, early, later].map(waiting));
  expect(counts.map(all => all.length)).toEqual([1, 0, 1, 0]);
});

test('linking again repeats no alert, and its trace ends with the due date', async () => {
  const phone = await owing('2027-04-10');
  await alertAt('2027-04-07T15:00:00Z');
  expect(await waiting(phone)).toHaveLength(1);
  await phone.call(deleteLink, {params: (await phone.links())[0]});
  await rig.write({debts: [phone.debt('other', {dueDate: '2027-04-10'})]});
  await phone.link();
  await alertAt('2027-04-11T04:30:00Z');
  const other = (await phone.list('debts')).find(
    debt => debt.description === 'other',
  );
  expect(await waiting(phone)).toMatchObject([{recordIds: [other.id]}]);
  await alertAt('2027-04-12T15:00:00Z');
  expect(await rig.count('sent_alerts')).toBe(0);
});

test.runIf(onPostgres)('two nodes running the job alert once', async () => {
  const other = await rig.addNode();
  const phone = await owing('2027-01-23');
  await Promise.all(
    [context, other.context].map(({jobs}) => jobs.run('due-alerts')),
  );
  expect(await waiting(phone)).toHaveLength(1);
});
