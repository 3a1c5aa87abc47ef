import {listRoutes} from '@guiche/core/api/lists';
import {createSocketTicket, sync} from '@guiche/core/api/sync';
import {waitFor} from '@testing-library/react-native';
import {aDebt, aLink, aSlip, CITY_ID, NOW} from '@/testing/fixtures';
import {held} from '@/testing/held';
import {openApp, startApp} from '@/testing/open-app';
import {phone, setConnected} from '@/testing/phone';
import {refusal} from '@/testing/scripted-backend';
import {selectLinks} from '../account/selectors';
import {linkRemoved} from '../account/slice';
import {
  selectNextCursor,
  selectRecords,
  selectRecordsLoaded,
} from '../records/selectors';
import {recordSaved} from '../records/slice';
import {RECENT_INVOICES} from './fetch-shelf';
import {
  selectLastUpdated,
  selectOnline,
  selectStaleLinks,
  selectSyncError,
} from './selectors';
import {syncNow} from './thunks';

const ACRE = '1200401';
const LATER = '2027-03-10T16:00:00.000Z';
const twoCities = () => [aLink(), aLink({municipalityId: ACRE})];
const pathsOf = backend => backend.requests.map(({route}) => route.path);
const debtsOf = store => selectRecords(store.getState(), 'debts');

test('reopening shows the cache and, with no change, asks once', async () => {
  const debts = [aDebt(), aDebt()];
  const {backend} = await openApp({records: {debts}});
  await phone.closeApps();

  const {store, goLive} = await startApp(backend);
  expect(debtsOf(store)).toEqual(debts);
  expect(backend.requests).toEqual([]);

  goLive();
  await waitFor(() => expect(backend.callsTo(sync)).toHaveLength(1));
  await phone.closeApps();
  expect(pathsOf(backend)).toEqual(['/socket/ticket', '/sync']);
});

test('fetches only the lists that changed, debts first', async () => {
  const {store, backend, server} = await openApp({links: twoCities()});
  server.snapshot.links[0].versions.relationships++;
  server.snapshot.links[1].versions.debts++;
  await store.dispatch(syncNow());
  expect(pathsOf(backend)).toEqual(['/sync', '/debts', '/relationships']);
  expect(backend.callsTo(listRoutes.debts)[0].query.municipalityId).toBe(ACRE);
});

test('keeps every debt, once, but only the recent invoices', async () => {
  const debts = Array.from({length: 2300}, () => aDebt());
  const invoices = debts.map(({id}) => ({id, municipalityId: CITY_ID}));
  const {store} = await openApp({
    records: {debts: [...debts, debts[0]], invoices},
  });
  const state = store.getState();
  expect(debtsOf(store)).toHaveLength(2300);
  expect(selectRecords(state, 'invoices')).toHaveLength(RECENT_INVOICES);
  expect(selectNextCursor(state, 'invoices', CITY_ID)).not.toBeNull();
});

test('a list that the server has yet to pull is not shown as empty', async () => {
  const link = aLink();
  link.versions.processes = 0;
  const {store} = await openApp({links: [link]});
  expect(selectRecordsLoaded(store.getState(), 'processes')).toBe(false);
  expect(selectRecordsLoaded(store.getState(), 'debts')).toBe(true);
});

test('a failed list keeps its cache and marks only its city', async () => {
  const debts = [aDebt({municipalityId: ACRE})];
  const app = await openApp({links: twoCities(), records: {debts}});
  const {store, backend, server} = app;
  server.now = LATER;
  server.snapshot.links[1].versions.debts++;
  backend.answer(listRoutes.debts, () => refusal('timeout'));
  await store.dispatch(syncNow());

  const state = store.getState();
  expect(debtsOf(store)).toEqual(debts);
  expect(selectStaleLinks(state)).toMatchObject([{municipalityId: ACRE}]);
  expect(selectLastUpdated(state, CITY_ID)).toBe(LATER);
  expect(selectLastUpdated(state)).toBe(NOW);

  backend.answer(listRoutes.debts, () => ({items: [], nextCursor: null}));
  await store.dispatch(syncNow());
  expect(selectSyncError(store.getState())).toBeNull();
  expect(selectLastUpdated(store.getState())).toBe(LATER);
});

test.each([
  ['invoices', NOW],
  ['debts', null],
])('a first sync that loses its %s has the age %s', async (lost, age) => {
  const {store} = await openApp({
    answers: backend =>
      backend.answer(listRoutes[lost], () => refusal('offline')),
  });
  expect(selectLastUpdated(store.getState())).toBe(age);
});

test('an unreachable city is as old as its last answer', async () => {
  const reachedAt = '2027-03-09T10:00:00.000Z';
  const {store} = await openApp({
    links: [aLink({reachable: false, reachedAt})],
  });
  expect(selectStaleLinks(store.getState())).toHaveLength(1);
  expect(selectLastUpdated(store.getState())).toBe(reachedAt);
});

test('an unreachable server means offline, with the cache kept', async () => {
  const {store, backend} = await openApp({records: {debts: [aDebt()]}});
  backend.answer(sync, () => refusal('offline'));
  await store.dispatch(syncNow());
  expect(selectOnline(store.getState())).toBe(false);
  expect(debtsOf(store)).toHaveLength(1);
});

test('an older list in flight does not undo a write', async () => {
  const {store, backend, server} = await openApp();
  const [oldList, newList] = [held(), held()];
  const replies = [oldList, newList];
  backend.answer(listRoutes.slips, () => replies.shift().reply());
  server.snapshot.links[0].versions.slips++;
  const syncing = store.dispatch(syncNow());
  await oldList.asked;

  const slip = aSlip();
  store.dispatch(recordSaved({collection: 'slips', record: slip}));
  oldList.release({items: [], nextCursor: null});
  await newList.asked;
  expect(selectRecords(store.getState(), 'slips')).toEqual([slip]);
  newList.release({items: [slip], nextCursor: null});
  await syncing;
});

test('a late answer that hides a payment is corrected', async () => {
  const paid = aSlip({state: 'paid'});
  const {store} = await openApp({records: {slips: [paid]}});
  const late = {...paid, state: 'issued'};
  store.dispatch(recordSaved({collection: 'slips', record: late}));
  await store.dispatch(syncNow());
  expect(selectRecords(store.getState(), 'slips')).toEqual([paid]);
});

test('an older snapshot in flight does not bring a link back', async () => {
  const {store, backend, server} = await openApp();
  const old = held();
  const fresh = {...server.snapshot, links: []};
  backend.answer(sync, () =>
    backend.callsTo(sync).length === 1
      ? old.reply()
      : {stamp: 'new', now: NOW, snapshot: fresh},
  );
  const syncing = store.dispatch(syncNow());
  await old.asked;
  store.dispatch(linkRemoved(server.snapshot.links[0].id));
  old.release({stamp: 'old', now: NOW, snapshot: server.snapshot});
  await syncing;
  expect(selectLinks(store.getState())).toEqual([]);
});

test('a payment does not wait for a slow list', async () => {
  const debt = aDebt();
  const {store, backend, server, goLive} = await openApp({
    records: {debts: [debt]},
  });
  const slow = held();
  backend.answer(listRoutes.invoices, slow.reply);
  server.snapshot.links[0].versions.invoices++;
  goLive();
  await slow.asked;

  server.records.debts = [{...debt, status: 'paid'}];
  server.snapshot.links[0].versions.debts++;
  backend.emit('slip-paid', {slipId: debt.id});
  await waitFor(() => expect(debtsOf(store)[0].status).toBe('paid'));
});

test.each([
  ['the socket', backend => backend.dropSocket(), 2],
  ['the network', () => setConnected(false), 1],
])('catches up when %s comes back', async (_, interrupt, syncsMeanwhile) => {
  const {store, backend, server, goLive} = await openApp();
  goLive();
  await waitFor(() => expect(backend.callsTo(sync)).toHaveLength(1));
  const ticket = held();
  backend.answer(createSocketTicket, ticket.reply);
  interrupt(backend);
  await waitFor(() =>
    expect(backend.callsTo(sync)).toHaveLength(syncsMeanwhile),
  );

  server.records.debts = [aDebt()];
  server.snapshot.links[0].versions.debts++;
  setConnected(true);
  ticket.release({ticket: 'second'});
  await waitFor(() => expect(debtsOf(store)).toHaveLength(1));
});
