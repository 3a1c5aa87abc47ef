import {startMailbox} from '@guiche/cli/demo/mailbox';
import {connectionOf} from '@guiche/kit/database/postgres';
import {createHttpServer} from '@guiche/kit/http/server';
import {createLogger} from '@guiche/kit/log/logger';
import {createMailer} from '@guiche/kit/mail/mailer';
import {expect, test} from 'vitest';
import {closedAfter, connectCity, FROM, newPlatform, newServer} from './parts';
import {startWiretap} from './wiretap';

// The rules count 0.0.0.0 as off loopback, yet a call to it stays on this
// machine, so even a broken rule would send nothing away.
const offLoopback = url => url.replace(/localhost|127\.0\.0\.1/, '0.0.0.0');
const log = createLogger('silent');

test('nothing listens off loopback without a certificate or a proxy', () => {
  expect(() => createHttpServer({host: '0.0.0.0', port: 0}, log)).toThrow(
    /TLS_CERT_FILE.*TRUSTED_PROXIES/,
  );
});

test('behind a proxy, only its own word that TLS was used counts', async () => {
  const listen = {host: '0.0.0.0', port: 0, trustedProxies: ['127.0.0.2']};
  const app = closedAfter(createHttpServer(listen, log));
  app.get('/', async () => ({code: 'served'}));
  async function answerTo(remoteAddress, protocol) {
    const headers = {'x-forwarded-proto': protocol};
    return (await app.inject({url: '/', remoteAddress, headers})).json().code;
  }
  expect(await answerTo('127.0.0.2', 'https')).toBe('served');
  expect(await answerTo('127.0.0.2', 'http')).toBe('tls_required');
  expect(await answerTo('127.0.0.3', 'https')).toBe('tls_required');
});

test('neither side takes an http address for the other', async () => {
  const [platform, server] = [await newPlatform(), await newServer()];
  const tap = closedAfter(await startWiretap(platform.origin));
  for (const side of ['serverUrl', 'platformUrl']) {
    await expect(
      connectCity(server, platform, {[side]: offLoopback(tap.url)}),
    ).rejects.toThrow('https://');
  }
  expect(tap.heard()).toBe('');
});

test.each([
  'postgres://0.0.0.0/db?sslmode=disable',
  'postgres://0.0.0.0/db?sslmode=prefer',
  'postgres://0.0.0.0/db?sslmode=no-verify',
  'postgres://0.0.0.0/db?ssl=0',
  'postgres://localhost/db?host=0.0.0.0&sslmode=disable',
])('%s is refused before connecting', url => {
  expect(() => connectionOf({url})).toThrow('sslmode=verify-full');
});

test('PostgreSQL off loopback is verified without being asked', () => {
  const {ssl} = connectionOf({url: 'postgres://0.0.0.0/db'});
  expect(ssl).toMatchObject({rejectUnauthorized: true});
});

test('an SMTP server without STARTTLS hears no address', async () => {
  const mailbox = closedAfter(await startMailbox());
  const tap = closedAfter(await startWiretap(mailbox.url));
  const mailer = createMailer({url: offLoopback(tap.url), from: FROM});
  const mail = {to: 'zuleica@example.com', subject: 'Código', text: '123456'};
  await expect(mailer.send(mail)).rejects.toThrow('STARTTLS');
  expect(tap.heard()).not.toContain('zuleica');
});
