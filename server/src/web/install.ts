import fastifyCompress from '@fastify/compress';
import {citizenOpenApi} from '@guiche/core/api/openapi';
import {API_PREFIX} from '@guiche/core/api/prefix';
import {getServerInfo} from '@guiche/core/api/sync';
import {serveProbes} from '@guiche/kit/http/probes';
import type {Http, ServerContext} from '../context';
import {serveAppFiles} from './app-files';
import {sendSecurityHeaders} from './headers';
import {serveMetrics} from './metrics';

/** What the server offers besides its features. Installed before them. */
export async function installWeb(
  context: ServerContext,
  {app, serve}: Http,
): Promise<void> {
  const {settings, database} = context;
  const {isPrepared} = settings;
  sendSecurityHeaders(app, settings.sentryDsn);
  if (settings.metrics) await serveMetrics(context, app, settings.metrics);
  await serveAppFiles(app, settings.webFolder);
  // Only long lists repay the work. Tokens travel in answers far shorter than
  // this, so their length says nothing to an eavesdropper.
  await app.register(fastifyCompress, {
    threshold: 16 * 1024,
    encodings: ['gzip'],
    globalDecompression: false,
  });

  serveProbes(app, {prefix: API_PREFIX, database, isPrepared});
  serve(getServerInfo, async () => settings.info);
  let openApi: object | undefined;
  app.get(`${API_PREFIX}/openapi.json`, () => (openApi ??= citizenOpenApi()));
}
