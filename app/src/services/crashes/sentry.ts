import {captureException, init} from '@sentry/react-native';
import {Platform} from 'react-native';
import {scrub} from './scrub';

export function startSentry(dsn: string): void {
  init({
    dsn,
    // The native SDK sends its own reports, which `beforeSend` never sees.
    enableNative: false,
    sendDefaultPii: false,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    maxBreadcrumbs: 0,
    initialScope: {tags: {os: Platform.OS}},
    beforeSend: scrub,
  });
}

export function captureCrash(error: unknown): void {
  captureException(error);
}
