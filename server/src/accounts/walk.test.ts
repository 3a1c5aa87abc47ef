import {citizenRoutes} from '@guiche/core/api/openapi';
import {API_PREFIX} from '@guiche/core/api/prefix';
import {issueSlip} from '@guiche/core/api/slips';
import {requestCertificate} from '@guiche/core/api/papers';
import {COLLECTIONS} from '@guiche/core/records/collections';
import {afterAll, beforeAll, expect, test, vi} from 'vitest';
import {newPhone} from '../sync/testing/phone';
import {startRig} from '../sync/testing/rig';
import {newHandset} from './testing/handset';
import {papersOf} from './testing/papers';

const SECRET = 'SEGREDO';
const routes = Object.values(citizenRoutes).filter(
  ({access}) => access === 'device' || access === 'session',
);

let rig, victim, ids, replaced, other;
async function takeOver({cpf, email}) {
  const phone = newHandset(rig);
  await phone.logIn(cpf);
  await phone.bind(email);
  return phone;
}
const everything = async () => ({
  links: (await victim.links()).map(({id, favorite}) => ({id, favorite})),
  records: await Promise.all(COLLECTIONS.map(name => victim.list(name))),
});

beforeAll(async () => {
  rig = await startRig();
  victim = await newPhone(rig);
  await rig.write(papersOf(victim, SECRET));
  await victim.link();
  const [{id, relationshipId}] = await victim.list('debts');
  await victim.call(issueSlip, {body: {debtIds: [id]}});
  await victim.call(requestCertificate, {
    body: {relationshipId, type: 'clearance'},
  });
  await vi.waitUntil(
    async () => (await everything()).records.flat().length === 8,
    20_000,
  );
  const {links, records} = await everything();
  ids = [...links, ...records.flat()].map(record => record.id);
  const neighbour = await newPhone(rig);
  await neighbour.link();
  replaced = await takeOver(neighbour);
  other = await takeOver(neighbour);
});
afterAll(() => rig.close());

/** One body for every route: each takes the fields that it knows. */
async function send({headers}, {method, path, body}, id) {
  const fields = {
    id,
    ids: [id],
    debtIds: [id],
    relationshipId: id,
    type: 'clearance',
    favorite: true,
    decision: 'decline',
    reason: 'Não',
  };
  const url = path.replace(':id', id).replace(':index', '0');
  const answer = await fetch(rig.server.origin + API_PREFIX + url, {
    method,
    headers: {...headers, 'content-type': 'application/json'},
    body: body && JSON.stringify(fields),
  });
  return {status: answer.status, text: await answer.text()};
}

test('every private route refuses a replaced device, and no token', async () => {
  for (const route of routes) {
    const {status, text} = await send(replaced, route, ids[0]);
    expect([route.path, status, JSON.parse(text).code]).toEqual([
      route.path,
      403,
      'device_inactive',
    ]);
    expect((await send({}, route, ids[0])).status, route.path).toBe(401);
  }
});

test("no route gives or changes anything for another citizen's ids", async () => {
  const before = await everything();
  const takesIds = ({path, method}) =>
    path.includes(':id') ||
    (method === 'POST' && /^\/(slips|signatures|certificates)$/.test(path));
  for (const route of routes.filter(({path}) => path !== '/auth/logout')) {
    for (const id of takesIds(route) ? ids : ids.slice(0, 1)) {
      const {status, text} = await send(other, route, id);
      if (takesIds(route)) expect(status, route.path).toBe(404);
      expect([401, 403, 500], route.path).not.toContain(status);
      for (const hidden of [SECRET, victim.cpf, victim.email, ...ids]) {
        expect(text, route.path).not.toContain(hidden);
      }
    }
  }
  expect(await everything()).toEqual(before);
});
