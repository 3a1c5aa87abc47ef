import {Platform} from 'react-native';
import {readServerUrl} from './server-url';

export interface Config {
  /** An origin, with no trailing slash. */
  serverUrl: string;
  sentryDsn: string | undefined;
}

export const config: Config = {
  serverUrl:
    Platform.OS === 'web'
      ? window.location.origin
      : readServerUrl(process.env.EXPO_PUBLIC_SERVER_URL, __DEV__),
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN || undefined,
};
