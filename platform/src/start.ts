import {CONNECTOR_PREFIX} from '@guiche/core/connector/routes';
import {serveProbes} from '@guiche/kit/http/probes';
import {sendNotFound} from '@guiche/kit/http/problems';
import {createRouter} from '@guiche/kit/http/router';
import {
  createHttpServer,
  listen,
  type ListenSettings,
} from '@guiche/kit/http/server';
import {millisecondsInHour} from 'date-fns/constants';
import {installCharter} from './charter/install';
import {authenticate} from './cities/authenticate';
import type {City} from './cities/tables';
import {installConnector} from './connector/install';
import type {PlatformContext} from './context';
import {startHerald} from './feed/herald';
import {openPlatform, type StorageSettings} from './open';
import {installWebhook} from './payments/webhook';
import {repeatEvery} from './repeat';
import {applyStrandedPayments, pruneFeeds} from './upkeep';

export interface PlatformSettings extends StorageSettings {
  listen: ListenSettings;
  /** Trusted besides the public authorities when calling a server. */
  privateCa?: string;
}

export interface RunningPlatform {
  origin: string;
  context: PlatformContext;
  close(): Promise<void>;
}

export async function startPlatform(
  settings: PlatformSettings,
): Promise<RunningPlatform> {
  const {log} = settings;
  const app = createHttpServer(settings.listen, log);
  const context = await openPlatform(settings);
  const herald = startHerald(context, settings.privateCa);
  context.onChange = herald.nudge;
  const tasks = [
    herald,
    repeatEvery(5000, () => applyStrandedPayments(context), log),
    repeatEvery(millisecondsInHour, () => pruneFeeds(context), log),
  ];
  const serve = createRouter<{key: City}>(app, CONNECTOR_PREFIX, {
    async key(request) {
      const {city, key} = await authenticate(context.db, request, 'keyHash');
      herald.remember(city.ibgeCode, key);
      return city;
    },
  });

  async function close(): Promise<void> {
    await app.close();
    await Promise.all(tasks.map(task => task.stop()));
    await context.database.close();
  }

  try {
    app.setNotFoundHandler(sendNotFound);
    serveProbes(app, {prefix: '', database: context.database});
    installConnector(context, {app, serve});
    installCharter(context, {app, serve});
    installWebhook(context, app);
    return {origin: await listen(app, settings.listen), context, close};
  } catch (error) {
    await close();
    throw error;
  }
}
