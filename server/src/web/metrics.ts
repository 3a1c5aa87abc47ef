import {
  createHttpServer,
  listen,
  type ListenSettings,
} from '@guiche/kit/http/server';
import type {FastifyInstance} from 'fastify';
import {collectDefaultMetrics, Gauge, Histogram, Registry} from 'prom-client';
import type {ServerContext} from '../context';

/** Prometheus metrics, on a port of their own so that they are never public. */
export async function serveMetrics(
  {database, log}: ServerContext,
  app: FastifyInstance,
  where: ListenSettings,
): Promise<void> {
  const registry = new Registry();
  collectDefaultMetrics({register: registry});
  const requests = new Histogram({
    name: 'guiche_http_request_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  new Gauge({
    name: 'guiche_database_waiting',
    help: 'Queries waiting for a connection',
    registers: [registry],
    collect() {
      this.set(database.pool?.waitingCount ?? 0);
    },
  });
  app.addHook('onResponse', ({method, routeOptions}, reply, done) => {
    const route = routeOptions.url ?? 'none';
    const labels = {method, route, status: reply.statusCode};
    requests.observe(labels, reply.elapsedTime / 1000);
    done();
  });

  const scraped = createHttpServer(where, log.child({}, {level: 'warn'}));
  scraped.get('/metrics', (_, reply) => {
    reply.type(registry.contentType);
    return registry.metrics();
  });
  app.addHook('onClose', () => scraped.close());
  await listen(scraped, where);
}
