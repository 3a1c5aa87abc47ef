import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {cityCharter} from '@guiche/core/api/charter';
import {citizenRecords} from '@guiche/core/api/records';
import {snapshot} from '@guiche/core/api/sync';
import {COLLECTIONS} from '@guiche/core/records/collections';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {render} from '@testing-library/react-native';
import {RuntimeProvider} from '@/hooks/services';
import {RootNavigator} from '@/navigation/RootNavigator';
import {selectCharter} from '@/screens/Charter/slice';
import {openCharter} from '@/screens/Charter/thunks';
import {failure} from '@/services/result';
import {selectRecords, selectRecordsLoaded} from '@/store/records/selectors';
import {outdatedShelves} from '@/store/sync/outdated';
import {syncNow} from '@/store/sync/thunks';
import {press} from '@/testing/actions';
import {startApp} from '@/testing/open-app';
import {phone} from '@/testing/phone';
import {createScriptedBackend} from '@/testing/scripted-backend';
import {habitsOf, PHONE_TIME} from './testing/habits';

jest.mock('react-native-screens', () => ({
  ...jest.requireActual('react-native-screens'),
  enableScreens() {},
}));

const FIXTURES = join(__dirname, '../../../e2e/released/fixtures');
const releases = readdirSync(FIXTURES).filter(name => /^\d/.test(name));
const byId = items => Object.fromEntries(items.map(item => [item.id, item]));

describe.each(releases)('offline, the cache of %s', release => {
  const [cache, known] = ['phone.json', 'known.json'].map(file =>
    JSON.parse(readFileSync(join(FIXTURES, release, file), 'utf8')),
  );
  const wire = jest.fn(async () => failure('offline'));
  let app;

  beforeEach(async () => {
    jest.spyOn(Date, 'now').mockReturnValue(PHONE_TIME);
    phone.keychain = new Map(Object.entries(cache.keychain));
    await AsyncStorage.multiSet(Object.entries(cache.storage));
    app = await startApp({...createScriptedBackend(), wire});
  });

  // Each is parsed, so a field that today's code needs cannot be missing.
  test('holds the account and every record, with nothing to fetch again', () => {
    const state = app.store.getState();
    expect(snapshot.parse(state.account.snapshot)).toMatchObject(known.account);
    for (const collection of COLLECTIONS) {
      const held = citizenRecords[collection]
        .array()
        .parse(selectRecords(state, collection));
      expect(held).toHaveLength(known.records[collection].length);
      expect(byId(held)).toMatchObject(byId(known.records[collection]));
      expect(selectRecordsLoaded(state, collection)).toBe(true);
    }
    expect(outdatedShelves(state)).toEqual([]);
  });

  test('keeps the settings, marks, reminders and charter', async () => {
    const {dispatch, getState} = app.store;
    expect(habitsOf(getState())).toMatchObject(cache.habits);
    const {charterCity} = cache.habits;
    await dispatch(openCharter(charterCity));
    const charter = cityCharter.parse(selectCharter(getState(), charterCity));
    expect(charter).toMatchObject(known.charter);
  });

  test('calls with the old token, and reopens the slip being paid', async () => {
    await app.store.dispatch(syncNow());
    expect(wire.mock.lastCall[0].headers).toMatchObject(known.ana.headers);
    render(
      <RuntimeProvider runtime={app}>
        <RootNavigator />
      </RuntimeProvider>,
    );
    await press('Copiar código Pix');
    const slip = byId(known.records.slips)[cache.habits.openSlip.slipId];
    expect(phone.clipboard).toBe(slip.pixCode);
  });
});
