import type {FastifyInstance} from 'fastify';

function contentSecurityPolicy(sentryDsn: string | undefined): string {
  const crashReports = sentryDsn ? ` ${new URL(sentryDsn).origin}` : '';
  return [
    "default-src 'none'",
    "script-src 'self'",
    // React Native for Web writes its styles into the page.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data: blob:",
    "font-src 'self' data:",
    `connect-src 'self'${crashReports}`,
    "frame-src 'self'",
    "worker-src 'self'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'self'",
  ].join('; ');
}

export function sendSecurityHeaders(
  app: FastifyInstance,
  sentryDsn: string | undefined,
): void {
  const headers = {
    'content-security-policy': contentSecurityPolicy(sentryDsn),
    'strict-transport-security': 'max-age=63072000; includeSubDomains',
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
    'cross-origin-opener-policy': 'same-origin',
  };
  app.addHook('onRequest', (_, reply, done) => {
    reply.headers(headers);
    done();
  });
}
