import {logOut, savePrefs} from '@guiche/core/api/account';
import {listRoutes} from '@guiche/core/api/lists';
import {sync} from '@guiche/core/api/sync';
import {issueSlip} from '@guiche/core/api/slips';
import {expect, test} from 'vitest';
import {apiOf, newPhone} from '../sync/testing/phone';
import {ACRE, CAMPINAS} from '../sync/testing/rig';
import {useRig} from '../sync/testing/use-rig';

const rig = await useRig();

async function pagesOf(phone, route, limit, filters = {}) {
  const pages = [];
  let cursor;
  do {
    const page = await phone.call(route, {query: {...filters, limit, cursor}});
    pages.push(page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return pages;
}

test('debts of two cities page by due date, each once, and filter', async () => {
  const phone = await newPhone(rig, {cities: [ACRE, CAMPINAS]});
  const many = Array.from({length: 1200}, (_, n) =>
    phone.debt(`d${n}`, {dueDate: `2027-0${1 + (n % 9)}-10`}),
  );
  await rig.write({debts: many});
  const iss = phone.debt('iss', {taxType: 'ISS', dueDate: '2027-03-11'});
  await rig.write(
    {debts: [iss, phone.debt('off', {status: 'canceled'})]},
    CAMPINAS,
  );
  await Promise.all([phone.link(), phone.link(CAMPINAS)]);

  const pages = await pagesOf(phone, listRoutes.debts, 601);
  expect(pages.map(page => page.length)).toEqual([601, 601]);
  const dates = pages.flat().map(debt => debt.dueDate);
  expect(dates).toEqual([...dates].sort());
  expect(new Set(pages.flat().map(debt => debt.id)).size).toBe(1202);
  expect(await phone.list('debts', {municipalityId: CAMPINAS})).toHaveLength(2);
  expect(await phone.list('debts', {taxType: 'ISS'})).toMatchObject([
    {description: 'iss'},
  ]);
  expect(await phone.list('debts', {status: 'canceled'})).toMatchObject([
    {description: 'off'},
  ]);
  await expect(phone.list('debts', {cursor: "x'--"})).rejects.toMatchObject({
    extras: {fields: {cursor: 'invalid'}},
  });
});

test('the pages of many cities join into the whole list, however they interleave', async () => {
  const cities = [CAMPINAS, '3550308', '3304557', '3106200', '4106902'];
  for (const city of cities.slice(1)) {
    await rig.addCity(city, 'America/Sao_Paulo', rig.platform.origin);
  }
  const phone = await newPhone(rig, {cities});
  // Spread out, spread out, all on one day, all after the rest, and nearly none.
  const days = [
    Array.from({length: 40}, (_, n) => 1 + (n % 20)),
    Array.from({length: 25}, (_, n) => 1 + (n % 20)),
    Array(30).fill(7),
    Array(30).fill(28),
    [15],
  ].map(own => own.map(day => `2027-01-${String(day).padStart(2, '0')}`));
  for (const [place, city] of cities.entries()) {
    const debts = days[place].map((dueDate, n) =>
      phone.debt(`d${n}`, {dueDate, taxType: n % 3 ? 'IPTU' : 'ISS'}),
    );
    const messages = days[place].map((day, n) => ({
      ...{id: phone.id(`m${n}`), document: phone.cpf, subject: 's', body: 'x'},
      sentAt: `${day}T12:00:00Z`,
    }));
    await rig.write({debts, messages}, city);
    await phone.link(city);
  }
  await rig.settled();

  for (const [collection, filters, count] of [
    ['debts', {}, 126],
    ['debts', {taxType: 'ISS'}, 44],
    ['messages', {}, 126],
  ]) {
    const whole = await phone.list(collection, filters);
    expect(whole).toHaveLength(count);
    for (const limit of [1, 2, 7, 21]) {
      const pages = await pagesOf(
        phone,
        listRoutes[collection],
        limit,
        filters,
      );
      expect(pages.flat()).toEqual(whole);
      expect(pages).toHaveLength(Math.ceil(count / limit));
    }
  }
});

test('messages page newest first, and text stays text', async () => {
  const phone = await newPhone(rig);
  const subjects = ['a\'),"\\', '</script> 🏠', 'ç\n{}'];
  const messages = subjects.map((subject, n) => ({
    ...{id: phone.id(`m${n}`), document: phone.cpf, subject, body: 'x'},
    sentAt: `2027-01-0${9 - n}T12:00:00Z`,
  }));
  await rig.write({messages});
  await phone.link();
  await rig.settled();
  const pages = await pagesOf(phone, listRoutes.messages, 2);
  expect(pages.flat().map(message => message.subject)).toEqual(subjects);
});

test("overdue and expired begin at the city's midnight", async () => {
  const phone = await newPhone(rig);
  await rig.write({debts: [phone.debt('IPTU', {dueDate: '2027-02-10'})]});
  await phone.link();
  const [{id}] = await phone.list('debts');
  await phone.call(issueSlip, {body: {debtIds: [id]}});
  const standing = async () => [
    (await phone.list('relationships'))[0].financialStatus,
    (await phone.list('slips'))[0].state,
  ];
  rig.clock.set('2027-02-11T04:50:00Z');
  expect(await standing()).toEqual(['pending', 'issued']);
  rig.clock.set('2027-02-11T05:00:00Z');
  expect(await standing()).toEqual(['overdue', 'expired']);
});

test.each(['unbound', 'replaced'])(
  'a session that is %s reads nothing',
  async state => {
    const phone = await newPhone(rig);
    await phone.link();
    await rig.server.context.database.query(
      'update sessions set state = $1 where user_id = (select id from users where cpf = $2)',
      [state, phone.cpf],
    );
    for (const route of [...Object.values(listRoutes), sync]) {
      await expect(phone.call(route, {query: {}})).rejects.toMatchObject({
        code: 'device_inactive',
      });
    }
  },
);

test('lists need a live token and its own device', async () => {
  const phone = await newPhone(rig);
  const elsewhere = {'x-device-id': crypto.randomUUID()};
  await expect(
    phone.call(listRoutes.debts, {query: {}}, elsewhere),
  ).rejects.toMatchObject({code: 'device_inactive'});
  await phone.call(logOut, {});
  for (const call of [phone.call, apiOf(rig.server.origin)]) {
    await expect(call(listRoutes.debts, {query: {}})).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  }
});

test('the stamp holds through polls, and ends with any change', async () => {
  const phone = await newPhone(rig);
  await phone.link();
  await rig.settled();
  const ask = stamp => phone.call(sync, {query: {stamp}});
  const first = await ask();
  expect(first.snapshot).toMatchObject({
    user: {cpf: phone.cpf},
    links: [{municipalityId: ACRE, reachable: true}],
  });
  await rig.settled();
  const same = await ask(first.stamp);
  expect(same.snapshot).toBeNull();
  expect(JSON.stringify(same).length).toBeLessThan(200);

  await phone.call(savePrefs, {body: {alertLeadDays: 7}});
  const second = await ask(first.stamp);
  expect(second.snapshot.prefs.alertLeadDays).toBe(7);
  await rig.write({debts: [phone.debt('new')]});
  await rig.settled();
  expect((await ask(second.stamp)).snapshot.notificationCount).toBe(1);
});
