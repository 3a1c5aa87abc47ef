import {aLink, CITY_ID} from '@/testing/fixtures';
import {openApp, startApp} from '@/testing/open-app';
import {phone} from '@/testing/phone';
import {syncNow} from '../sync/thunks';
import {selectToday, selectTodayByCity} from './selectors';
import {startTicker} from './ticker';

const ACRE = '1200401';
const HOUR_MS = 3_600_000;

// The phone's clock is years off.
beforeEach(() => jest.useFakeTimers({now: new Date('2020-01-01T00:00:17Z')}));
afterEach(() => jest.useRealTimers());

test("each city's day turns at its own midnight, by the server's clock", async () => {
  const acre = aLink({municipalityId: ACRE, timeZone: 'America/Rio_Branco'});
  const {store, server} = await openApp({links: [aLink(), acre]});
  const days = () => selectTodayByCity(store.getState());
  const stop = startTicker(store);
  server.now = '2027-03-10T23:57:30.000-03:00';
  await store.dispatch(syncNow());
  const before = days();

  jest.advanceTimersByTime(149_999);
  expect(days()).toBe(before);
  jest.advanceTimersByTime(1);
  expect(days()).toEqual({[CITY_ID]: '2027-03-11', [ACRE]: '2027-03-10'});
  jest.advanceTimersByTime(2 * HOUR_MS);
  expect(days()[ACRE]).toBe('2027-03-11');
  stop();
});

test('the correction still holds when the app reopens offline', async () => {
  const {backend} = await openApp();
  await phone.closeApps();
  jest.advanceTimersByTime(48 * HOUR_MS);
  const {store} = await startApp(backend);
  expect(selectToday(store.getState(), CITY_ID)).toBe('2027-03-12');
});
