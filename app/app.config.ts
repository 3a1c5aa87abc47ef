import {dirname, join} from 'node:path';
import type {ExpoConfig} from 'expo/config';

const NAVY = '#0D1B2A';

const development = process.env.GUICHE_BUILD === 'development';
const appId = process.env.GUICHE_APP_ID ?? 'app.guiche';

// Notifee's Android core is in no public Maven repository, only in its package.
const notifeeRepository = join(
  dirname(require.resolve('@notifee/react-native/package.json')),
  'android/libs',
);

const config: ExpoConfig = {
  name: 'Guichê',
  slug: 'guiche',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: appId,
    infoPlist: {
      CFBundleDevelopmentRegion: 'pt-BR',
      CFBundleLocalizations: ['pt-BR', 'en'],
    },
  },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: NAVY,
    },
  },
  web: {output: 'single', lang: 'pt-BR', favicon: './assets/favicon.png'},
  plugins: [
    [
      './plugins/with-secure-transport',
      {
        development,
        serverUrl: process.env.EXPO_PUBLIC_SERVER_URL,
        pins: process.env.GUICHE_PINS,
      },
    ],
    './plugins/with-private-storage',
    './plugins/with-needed-permissions',
    ['expo-dev-client', {addGeneratedScheme: development}],
    [
      'expo-build-properties',
      {android: {extraMavenRepos: [notifeeRepository]}},
    ],
    [
      'expo-splash-screen',
      {image: './assets/splash.png', imageWidth: 120, backgroundColor: NAVY},
    ],
    [
      'expo-notifications',
      {icon: './assets/notification-icon.png', color: NAVY},
    ],
    [
      'expo-local-authentication',
      {
        faceIDPermission:
          'O Guichê usa o Face ID para você assinar documentos.',
      },
    ],
    'expo-background-task',
  ],
};

export default config;
