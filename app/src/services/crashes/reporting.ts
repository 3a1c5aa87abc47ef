import {config} from '@/config/config';

let sentry: Promise<typeof import('./sentry') | void> | undefined;

/** With no DSN, Sentry's code is never loaded and nothing is sent. */
export function startCrashReports(dsn = config.sentryDsn): void {
  if (!dsn) return;
  sentry = import('./sentry').then(
    loaded => {
      loaded.startSentry(dsn);
      return loaded;
    },
    () => {},
  );
}

export function reportCrash(error: unknown): void {
  void sentry?.then(loaded => loaded?.captureCrash(error));
}
