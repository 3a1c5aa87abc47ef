import {randomUUID} from 'node:crypto';
import type {AddressInfo} from 'node:net';
import type {Server as TlsServer} from 'node:tls';
import {Refusal} from '@guiche/core/contract/problem';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
} from 'fastify';
import {SetupError} from '../config/setup-error';
import type {Logger} from '../log/logger';
import {
  reloadOnRenewal,
  serverTlsOptions,
  type CertificateFiles,
} from '../tls/certificate';
import {isLoopback} from '../tls/loopback';
import {sendProblem} from './problems';

export interface ListenSettings {
  host: string;
  port: number;
  certificate?: CertificateFiles;
  /** Addresses or ranges of the proxies that end TLS for this process. */
  trustedProxies?: string[];
}

export const MAX_BODY_BYTES = 256 * 1024;

// Probes come straight from the supervisor, and carry nothing personal.
const PROBES = /\/(health|live)$/;

/** On loopback, only a proxy that says so can bring cleartext from outside. */
function refuseCleartext(app: FastifyInstance, onLoopback: boolean): void {
  app.addHook('onRequest', async request => {
    const safe =
      request.protocol === 'https' ||
      (onLoopback && !request.headers['x-forwarded-proto']) ||
      PROBES.test(request.routeOptions.url ?? '');
    if (!safe) throw new Refusal('tls_required');
  });
}

function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', (request, reply, done) => {
    // The route's pattern, not the address: a query may hold a person's words.
    const {method, routeOptions} = request;
    const ms = Math.round(reply.elapsedTime);
    request.log.info(
      {method, route: routeOptions.url, status: reply.statusCode, ms},
      'request',
    );
    done();
  });
}

/** Many clients label every POST as JSON, even one with no body. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) =>
      body ? parse(request, body, done) : done(null, undefined),
  );
}

/** A connection that was busy at closing would otherwise idle for a minute. */
function drainOnClose(app: FastifyInstance): void {
  app.addHook('preClose', async () => {
    const timer = setInterval(() => app.server.closeIdleConnections(), 100);
    app.server.once('close', () => clearInterval(timer));
    timer.unref();
  });
}

/** Fastify with TLS, problem answers and logs free of personal data. */
export function createHttpServer(
  {host, certificate, trustedProxies = []}: ListenSettings,
  log: Logger,
): FastifyInstance {
  const proxied = trustedProxies.length > 0;
  if (!certificate && !proxied && !isLoopback(host)) {
    throw new SetupError(
      `Refusing cleartext on ${host}. Set TLS_CERT_FILE and TLS_KEY_FILE, or name the proxy that ends TLS in TRUSTED_PROXIES.`,
    );
  }
  const app = Fastify({
    ...(certificate && {https: serverTlsOptions(certificate)}),
    loggerInstance: log as FastifyBaseLogger,
    logController: new LogController({disableRequestLogging: true}),
    genReqId: () => randomUUID(),
    trustProxy: proxied && trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 30_000,
    routerOptions: {maxParamLength: 600},
    frameworkErrors: sendProblem,
  }) as unknown as FastifyInstance;
  app.setErrorHandler(sendProblem);
  acceptEmptyJson(app);
  logRequests(app);
  drainOnClose(app);
  if (proxied) refuseCleartext(app, isLoopback(host));
  if (certificate) {
    const server = app.server as unknown as TlsServer;
    const stopWatching = reloadOnRenewal(server, certificate, log);
    app.addHook('onClose', async () => stopWatching());
  }
  return app;
}

/** Starts listening, and returns the origin that reaches it locally. */
export async function listen(
  app: FastifyInstance,
  {host, port, certificate}: ListenSettings,
): Promise<string> {
  await app.listen({host, port}).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new SetupError(
      `Port ${port} is in use. Set another in PORT (or METRICS_PORT, for metrics).`,
    );
  });
  const bound = (app.server.address() as AddressInfo).port;
  return `${certificate ? 'https' : 'http'}://localhost:${bound}`;
}
