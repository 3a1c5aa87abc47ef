import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {configure} from '@testing-library/react-native';
import {phone, resetPhone} from './phone';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);
jest.mock('react-native-reanimated', () =>
  require('react-native-reanimated/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-localization', () => ({
  getLocales: () => [{languageCode: 'pt', languageTag: 'pt-BR'}],
}));
jest.mock('@notifee/react-native', () => require('./native/notifee'));
jest.mock('expo-crypto', () => require('./native/crypto'));
jest.mock('expo-file-system', () => require('./native/file-system'));
jest.mock('expo-secure-store', () => require('./native/modules').secureStore);
jest.mock('expo-clipboard', () => require('./native/modules').clipboard);
jest.mock('expo-sharing', () => require('./native/modules').sharing);
jest.mock('expo-network', () => require('./native/modules').network);
jest.mock(
  'expo-notifications',
  () => require('./native/modules').notifications,
);

configure({asyncUtilTimeout: 20_000});

beforeEach(async () => {
  resetPhone();
  await AsyncStorage.clear();
});

afterEach(() => phone.closeApps());
