import fastifyCompress from '@fastify/compress';
import {citizenOpenApi} from '@guiche/core/api/openapi';
import {API_PREFIX} from '@guiche/core/api/prefix';
import {getHealth, getLiveness} from '@guiche/core/api/service';
import {getServerInfo} from '@guiche/core/api/sync';
import {Refusal} from '@guiche/core/contract/problem';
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

  serve(getLiveness, async () => ({status: 'ok' as const}));
  serve(getHealth, async () => {
    const answered = await database.query('select 1').catch(() => null);
    const prepared = settings.isPrepared?.() ?? true;
    if (!answered || !prepared) throw new Refusal('not_ready');
    return {status: 'ok' as const};
  });
  serve(getServerInfo, async () => settings.info);
  let openApi: object | undefined;
  app.get(`${API_PREFIX}/openapi.json`, () => (openApi ??= citizenOpenApi()));
}
