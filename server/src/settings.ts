import type {ServerInfo} from '@guiche/core/api/sync';
import type {Clock} from '@guiche/core/dates/clock';
import type {DatabaseTarget} from '@guiche/kit/database/types';
import type {ListenSettings} from '@guiche/kit/http/server';
import type {Logger} from '@guiche/kit/log/logger';
import type {MailSettings} from '@guiche/kit/mail/mailer';

export interface ServerSettings {
  listen: ListenSettings;
  /** The origin that citizens reach, for links in mail and on pages. */
  publicUrl: string;
  database: DatabaseTarget;
  mail: MailSettings;
  /** Keys the hashes of short codes and encrypts the municipalities' keys. */
  secret: string;
  /** Trusted besides the public authorities when calling a platform. */
  privateCa?: string;
  info: ServerInfo;
  /** The app's web build, served at `/`. */
  webFolder?: string;
  /** Lets a web build that has this Sentry DSN past the CSP. */
  sentryDsn?: string;
  /** Where Prometheus reads, apart from the public port. */
  metrics?: ListenSettings;
  /** Holds readiness back while the demo fills its cities. */
  isPrepared?: () => boolean;
  /** `off` leaves erased data in the database's files. */
  fileRewrite?: 'on' | 'off';
  platformTimeoutMs?: number;
  /** `manual` leaves scheduled jobs to `jobs.run`, for tests with a clock. */
  schedule: 'automatic' | 'manual';
  clock: Clock;
  log: Logger;
}
