import {sharedData} from '@guiche/kit/testing/shared-data';
import {replaceCharter} from '@guiche/platform/charter/store';
import {
  afterAll,
  afterEach,
  beforeAll,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import {ACRE, CAMPINAS, startRig} from '../sync/testing/rig';
import {refreshCharter} from './mirror';

let rig;
beforeAll(async () => {
  rig = await startRig();
});
afterEach(() => rig.relay.behave());
afterAll(() => rig.close());

const SERVICES = [
  {id: 'poda', title: 'Poda de árvore', deadlineDays: 30, channel: 'web'},
  {
    id: 'cnd/1',
    title: 'Certidão <negativa>',
    description: '<script>x()</script> [a](javascript:x())',
  },
];
const get = path => fetch(rig.server.origin + path);
const json = async path => (await get(`/api/v1${path}`)).json();
const idsOf = async (query = '') =>
  (await json(`/charter?municipalityId=${ACRE}${query}`)).items.map(
    ({id}) => id,
  );

async function publish(charter, city = ACRE) {
  await replaceCharter(rig.platform.context, city, charter);
  await refreshCharter(rig.server.context, city);
}

test('anyone can list, page and search a charter', async () => {
  await publish({services: SERVICES, commitments: {priority: 'Idosos'}});
  const first = await json(`/charter?municipalityId=${ACRE}&limit=1`);
  expect(first.items).toMatchObject([
    {id: 'cnd/1', municipalityId: ACRE, deadlineDays: null, priority: 'Idosos'},
  ]);
  expect(await idsOf(`&cursor=${first.nextCursor}`)).toEqual(['poda']);
  expect(await idsOf('&q=nada+consta')).toEqual(['cnd/1']);
  expect(await idsOf('&q=xkwzqy')).toEqual([]);
});

test('the whole charter is sent again only when it changed', async () => {
  await publish(SERVICES);
  const {charter} = await json(`/charter/${ACRE}`);
  expect(charter.city).toMatchObject({name: 'Rio Branco', state: 'AC'});
  await publish(SERVICES);
  expect(await json(`/charter/${ACRE}?version=${charter.version}`)).toEqual({
    charter: null,
  });
  await publish([SERVICES[0]]);
  expect(
    (await json(`/charter/${ACRE}?version=${charter.version}`)).charter
      .services,
  ).toHaveLength(1);
});

test("a change arrives through the platform's feed", async () => {
  await replaceCharter(rig.platform.context, ACRE, [
    {id: 'novo', title: 'Novo'},
  ]);
  await expect
    .poll(async () => {
      await rig.server.context.jobs.run('feeds');
      return idsOf();
    })
    .toEqual(['novo']);
});

test('a bad charter or a failing platform leaves the last copy in place', async () => {
  await publish(SERVICES);
  await expect(publish([{id: 'a'}])).rejects.toMatchObject({
    code: 'invalid_request',
    extras: {fields: {'services.0.title': 'required'}},
  });
  rig.relay.answer(/charter/, 200, {services: 'none'});
  await expect(refreshCharter(rig.server.context, ACRE)).rejects.toMatchObject({
    code: 'platform_invalid',
  });
  expect(await idsOf()).toEqual(['cnd/1', 'poda']);
});

test('a city on no platform and a bad cursor are refused', async () => {
  expect((await json('/charter?municipalityId=3550308')).code).toBe(
    'municipality_unavailable',
  );
  expect((await json(`/charter?municipalityId=${ACRE}&cursor=x`)).code).toBe(
    'invalid_request',
  );
});

test("pages escape the city's text and the reader's, and answer 404 in HTML", async () => {
  await publish(SERVICES);
  for (const path of [
    '',
    '/cnd%2F1',
    '?q=%22%3E%3Cscript%3Ecertidao',
    '?q=a&q=b&pagina=x',
  ]) {
    const answer = await get(`/carta/${ACRE}${path}`);
    expect(answer.status).toBe(200);
    expect(await answer.text()).not.toMatch(
      /<script|<negativa|href="javascript/,
    );
  }
  for (const path of [`${ACRE}/nada`, '3550308', 'abc']) {
    const answer = await get(`/carta/${path}`);
    expect([answer.status, answer.headers.get('content-type')]).toEqual([
      404,
      'text/html; charset=utf-8',
    ]);
  }
});

test("only the demo's pages say that its services are fictitious", async () => {
  await publish({services: SERVICES});
  const page = async () => (await get(`/carta/${ACRE}/poda`)).text();
  expect(await page()).not.toContain('fictícios');
  const {info} = rig.server.context.settings;
  info.demo = true;
  onTestFinished(() => void (info.demo = false));
  expect(await page()).toContain('fictícios');
});

const federal = sharedData('charter-federal.json');

test.runIf(federal)('the federal charter loads as it is', async () => {
  await publish(federal, CAMPINAS);
  const {charter} = await json(`/charter/${CAMPINAS}`);
  expect(charter.services.map(({id}) => id)).toEqual(federal.map(({id}) => id));
  expect(await (await get(`/carta/${CAMPINAS}?pagina=18`)).text()).toContain(
    '1750 serviços, página 18 de 18',
  );
});
