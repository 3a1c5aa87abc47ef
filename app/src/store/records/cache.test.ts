import {listRoutes} from '@guiche/core/api/lists';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {saveFile} from '@/services/device/files';
import {aDebt, aLink, aSlip, CITY_ID, CPF} from '@/testing/fixtures';
import {openApp, startApp, TOKEN} from '@/testing/open-app';
import {phone} from '@/testing/phone';
import {linkRemoved} from '../account/slice';
import {syncNow} from '../sync/thunks';
import {selectRecords} from './selectors';
import {recordSaved} from './slice';

const ACRE = '1200401';
const DEBTS_KEY = `sealed/records/${CITY_ID}/debts`;
const flush = store => store.dispatch((_, __, tools) => tools.flush());
const debtsOf = store => selectRecords(store.getState(), 'debts');
const aFile = name => ({name, contentType: 'a/b', bytes: new Uint8Array(1)});

async function stored() {
  return AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
}

async function openTwoCities() {
  const debts = [aDebt(), aDebt({municipalityId: ACRE})];
  const links = [aLink(), aLink({municipalityId: ACRE})];
  const app = await openApp({links, records: {debts}});
  await flush(app.store);
  return {...app, debts, links};
}

test('nothing stored is readable, and the token is in the keychain', async () => {
  await openTwoCities();
  const entries = await stored();
  const text = entries
    .flatMap(([, value]) => [value, Buffer.from(value, 'base64').toString()])
    .join();
  expect(entries.map(([key]) => key)).toContain(DEBTS_KEY);
  expect(text).not.toMatch(new RegExp(`${CPF}|Maria|IPTU|${TOKEN}`));
  expect(phone.keychain.get('session')).toContain(TOKEN);
});

test('a change rewrites its own city and collection only', async () => {
  const {store} = await openTwoCities();
  const before = new Map(await stored());
  store.dispatch(recordSaved({collection: 'slips', record: aSlip()}));
  await flush(store);
  const changed = (await stored()).filter(
    ([key, value]) => before.get(key) !== value,
  );
  expect(changed.map(([key]) => key)).toEqual([
    `sealed/records/${CITY_ID}/slips`,
  ]);
});

test.each([
  ['damaged', async () => 'bm90IGNpcGhlcnRleHQgYXQgYWxsLCBub3QgYXQgYWxs'],
  ['swapped', () => AsyncStorage.getItem(`sealed/records/${ACRE}/debts`)],
])('a %s entry is dropped and fetched again, alone', async (_, forge) => {
  const {backend, debts} = await openTwoCities();
  await AsyncStorage.setItem(DEBTS_KEY, await forge());
  const {store} = await startApp(backend);
  expect(debtsOf(store)).toEqual([debts[1]]);

  await store.dispatch(syncNow());
  expect(debtsOf(store)).toHaveLength(2);
  expect(backend.requests).toHaveLength(2);
});

test('with its key lost, the whole cache is fetched again', async () => {
  const {backend} = await openTwoCities();
  phone.keychain.delete('cache-key');
  const {store} = await startApp(backend);
  expect(debtsOf(store)).toEqual([]);
  await store.dispatch(syncNow());
  expect(debtsOf(store)).toHaveLength(2);
});

test.each([
  ['here', ({store, links}) => store.dispatch(linkRemoved(links[0].id))],
  [
    'on the server',
    ({store, server, links}) => {
      server.snapshot.links = [links[1]];
      return store.dispatch(syncNow());
    },
  ],
])('a city unlinked %s takes its records and files', async (_, unlink) => {
  const app = await openTwoCities();
  saveFile(aFile('guia.pdf'), CITY_ID);
  const kept = saveFile(aFile('guia.pdf'), ACRE);
  await unlink(app);
  app.store.dispatch(recordSaved({collection: 'slips', record: aSlip()}));
  await flush(app.store);

  expect(debtsOf(app.store)).toEqual([app.debts[1]]);
  expect(selectRecords(app.store.getState(), 'slips')).toEqual([]);
  expect((await AsyncStorage.getAllKeys()).join()).not.toContain(CITY_ID);
  expect([...phone.files.keys()]).toEqual([kept]);
});

test("a new link to the same city does not keep the old one's records", async () => {
  const {store, server, backend} = await openTwoCities();
  server.snapshot.links = [aLink()];
  server.records.debts = [];
  await store.dispatch(syncNow());
  expect(backend.callsTo(listRoutes.debts)).toHaveLength(1);
  expect(debtsOf(store)).toEqual([]);
});

test.each(['../../other.pdf', '..', '', 'a/b'])(
  "the file name %j stays in its city's folder",
  name => {
    expect(saveFile(aFile(name), ACRE)).toMatch(
      /^\/cache\/downloads\/1200401\/[^/]+$/,
    );
  },
);

test("5,000 debts fit in a third of Android's default storage", async () => {
  const debts = Array.from({length: 5000}, () => aDebt());
  const {store, backend} = await openApp({records: {debts}});
  await flush(store);
  expect((await stored()).join().length).toBeLessThan(2_000_000);
  expect(debtsOf((await startApp(backend)).store)).toEqual(debts);
});
