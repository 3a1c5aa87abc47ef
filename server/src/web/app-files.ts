import {extname} from 'node:path';
import fastifyStatic from '@fastify/static';
import {sendNotFound} from '@guiche/kit/http/problems';
import type {FastifyInstance, FastifyRequest} from 'fastify';

const HASHED_NAME = /[-.][0-9a-f]{32}\./;
const SERVER_PATHS = /^\/(api|carta|demo)(\/|$)/;

/** The app's own screens have addresses, which a reload asks the server for. */
function isAppScreen({method, url, headers}: FastifyRequest): boolean {
  const [path = ''] = url.split('?');
  return (
    method === 'GET' &&
    Boolean(headers.accept?.includes('text/html')) &&
    !SERVER_PATHS.test(path) &&
    !extname(path)
  );
}

export async function serveAppFiles(
  app: FastifyInstance,
  webFolder: string | undefined,
): Promise<void> {
  app.setNotFoundHandler((request, reply) => {
    if (webFolder && isAppScreen(request)) void reply.sendFile('index.html');
    else sendNotFound(request, reply);
  });
  if (!webFolder) return;
  await app.register(fastifyStatic, {
    root: webFolder,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      const forever = 'public, max-age=31536000, immutable';
      reply.header(
        'cache-control',
        HASHED_NAME.test(path) ? forever : 'no-cache',
      );
    },
  });
}
