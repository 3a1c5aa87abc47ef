import {X509Certificate} from 'node:crypto';
import {once} from 'node:events';
import {writeFile} from 'node:fs/promises';
import {get} from 'node:https';
import {connect} from 'node:tls';
import {listLinks} from '@guiche/core/api/municipalities';
import {API_PREFIX} from '@guiche/core/api/prefix';
import {createLogger} from '@guiche/kit/log/logger';
import {expect, test} from 'vitest';
import {newCertificate, newServer} from './parts';

const fingerprintOf = ({cert}) => new X509Certificate(cert).fingerprint256;

async function handshake({origin}, options) {
  const port = Number(new URL(origin).port);
  const socket = connect({host: '127.0.0.1', port, ...options});
  await once(socket, 'secureConnect');
  const {fingerprint256: fingerprint} = socket.getPeerCertificate();
  const protocol = socket.getProtocol();
  socket.destroy();
  return {fingerprint, protocol};
}

async function expectStrongSuitesOnly(server, ca) {
  const offer = (maxVersion, ciphers) =>
    handshake(server, {ca, minVersion: 'TLSv1', maxVersion, ciphers});
  expect((await handshake(server, {ca})).protocol).toBe('TLSv1.3');
  expect((await offer('TLSv1.2', 'AESGCM')).protocol).toBe('TLSv1.2');
  await expect(
    offer('TLSv1.2', 'ALL:!AESGCM:!CHACHA20:@SECLEVEL=0'),
  ).rejects.toThrow('alert handshake failure');
  await expect(offer('TLSv1.1', 'ALL:@SECLEVEL=0')).rejects.toThrow(
    'alert protocol version',
  );
}

test('the server speaks TLS 1.3, and 1.2 with AEAD suites only', async () => {
  const certificate = await newCertificate();
  await expectStrongSuitesOnly(await newServer(certificate), certificate.cert);
});

test('a renewal is served without a restart, once both files are in', async () => {
  const old = await newCertificate();
  const renewed = await newCertificate({host: 'renewed.invalid'});
  const lines = [];
  const log = createLogger('warn', {write: line => lines.push(line)});
  const server = await newServer(old, {log});
  const ca = [old.cert, renewed.cert];
  const served = async () => (await handshake(server, {ca})).fingerprint;

  await writeFile(old.files.certFile, renewed.cert);
  await expect.poll(() => lines.join()).toContain('previous certificate');
  expect(await served()).toBe(fingerprintOf(old));

  await writeFile(old.files.keyFile, renewed.key);
  await expect.poll(served).toBe(fingerprintOf(renewed));
  await expectStrongSuitesOnly(server, ca);
});

test('pages, answers and errors carry the security headers', async () => {
  const certificate = await newCertificate();
  const {origin} = await newServer(certificate);
  async function headersOf(path) {
    const request = get(origin + path, {ca: certificate.cert, agent: false});
    const [response] = await once(request, 'response');
    return response.resume().headers;
  }
  const personal = [API_PREFIX + listLinks.path, '/excluir-conta'];
  for (const path of [...personal, '/privacidade', `${API_PREFIX}/nothing`]) {
    const headers = await headersOf(path);
    expect(headers['strict-transport-security']).toContain('max-age=63072000');
    expect(headers['content-security-policy']).toMatch(
      /^default-src 'none'; script-src 'self';/,
    );
    expect(headers['x-content-type-options']).toBe('nosniff');
  }
  for (const path of personal) {
    expect((await headersOf(path))['cache-control'], path).toBe('no-store');
  }
});
