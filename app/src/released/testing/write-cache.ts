import {writeFileSync} from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  charterCityChosen,
  savedToggled,
  selectCharter,
  serviceSeen,
  tickToggled,
} from '@/screens/Charter/slice';
import {openCharter} from '@/screens/Charter/thunks';
import {selectQuote, choiceOf, selectStanding} from '@/screens/Slips/selectors';
import {slipNoted, slipShown} from '@/screens/Slips/slice';
import {sendOverHttp} from '@/services/http-wire';
import {selectLinks} from '@/store/account/selectors';
import {selectNow} from '@/store/clock/selectors';
import {languageChosen} from '@/store/display/slice';
import {selectRecords} from '@/store/records/selectors';
import {saveSession} from '@/store/session/stored-session';
import type {AppStore} from '@/store/types';
import {lendNodeFetch} from '@/testing/loopback';
import {startApp} from '@/testing/open-app';
import {phone} from '@/testing/phone';
import {createScriptedBackend} from '@/testing/scripted-backend';
import {habitsOf, PHONE_TIME} from './habits';

// Run by `npm run fixtures`, against the server that it has filled.

async function browseCharter({dispatch, getState}: AppStore): Promise<void> {
  const {municipalityId} = selectLinks(getState())[0]!;
  await dispatch(openCharter(municipalityId));
  const service = selectCharter(getState(), municipalityId)!.services[0]!;
  const key = {municipalityId, serviceId: service.id};
  dispatch(charterCityChosen(municipalityId));
  dispatch(serviceSeen(key));
  dispatch(savedToggled(key));
  dispatch(tickToggled({...key, requirement: service.requirements[0]!}));
}

function leaveForTheBank({dispatch, getState}: AppStore): void {
  const state = getState();
  const slip = selectRecords(state, 'slips').find(
    one => selectStanding(state, one) === 'payable',
  )!;
  const {id, municipalityId} = slip;
  const quote = selectQuote(state, choiceOf(slip));
  dispatch(slipNoted({id, municipalityId, quote, taken: true}));
  dispatch(slipShown({slipId: id, atMs: selectNow(state)}));
}

test('writes the cache of a phone in use', async () => {
  const {origin, headers, file} = JSON.parse(process.env.CACHE_FIXTURE ?? '');
  jest.spyOn(Date, 'now').mockReturnValue(PHONE_TIME);
  lendNodeFetch();
  await saveSession({
    phase: 'bound',
    token: headers.authorization.replace('Bearer ', ''),
    deviceId: headers['x-device-id'],
  });
  const {store, notifications} = await startApp({
    ...createScriptedBackend(),
    wire: request => sendOverHttp(origin, request),
  });
  await notifications.catchUp();
  await browseCharter(store);
  leaveForTheBank(store);
  store.dispatch(languageChosen('en'));
  await phone.closeApps();

  const habits = habitsOf(store.getState());
  expect(habits.shownIds).not.toEqual([]);
  expect(habits.scheduled).not.toEqual([]);
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const fixture = {
    keychain: Object.fromEntries(phone.keychain),
    storage: Object.fromEntries(stored),
    habits,
  };
  writeFileSync(file, `${JSON.stringify(fixture, null, 1)}\n`);
});
