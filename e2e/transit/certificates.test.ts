import {startMailbox} from '@guiche/cli/demo/mailbox';
import {getHealth} from '@guiche/core/api/service';
import {createClient} from '@guiche/kit/http/client';
import {createLogger} from '@guiche/kit/log/logger';
import {createMailer} from '@guiche/kit/mail/mailer';
import {createDatabase, startCluster} from '@guiche/kit/testing/cluster';
import {writeRegister} from '@guiche/platform/register/write';
import {aDebt, NEIGHBOURS} from '@guiche/platform/testing/records';
import {ACRE} from '@guiche/server/sync/testing/rig';
import {millisecondsInDay} from 'date-fns/constants';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import {
  closedAfter,
  connectCity,
  FROM,
  newCertificate,
  newPlatform,
  newServer,
} from './parts';

const FAULTS = [
  {
    fault: 'for another host',
    subject: {host: 'other.invalid', address: '127.0.0.2'},
    code: 'ERR_TLS_CERT_ALTNAME_INVALID',
    words: /does not match/,
  },
  {
    fault: 'that has expired',
    subject: {validUntil: new Date(Date.now() - millisecondsInDay)},
    code: 'CERT_HAS_EXPIRED',
    words: /has expired/,
  },
  {
    fault: 'that nobody vouches for',
    untrusted: true,
    code: 'DEPTH_ZERO_SELF_SIGNED_CERT',
    words: /self.signed/,
  },
];

// Node's own switch for skipping verification must change nothing.
beforeAll(() => void vi.stubEnv('NODE_TLS_REJECT_UNAUTHORIZED', '0'));
afterAll(() => void vi.unstubAllEnvs());

describe.each(FAULTS)('a certificate $fault', fault => {
  const {subject, untrusted, code, words} = fault;
  async function faulty() {
    const certificate = await newCertificate(subject);
    return {certificate, privateCa: untrusted ? undefined : certificate.cert};
  }

  test('is refused by a client of the API', async () => {
    const {certificate, privateCa} = await faulty();
    const {origin: baseUrl} = await newServer(certificate);
    const call = createClient({baseUrl, settingName: 'origin', privateCa});
    const refusal = await call(getHealth, {}).catch(error => error);
    expect(JSON.stringify(refusal)).toContain(code);
  });

  test('is refused by the server, from a platform', async () => {
    const {certificate, privateCa} = await faulty();
    const platform = await newPlatform(certificate);
    const server = await newServer(undefined, {privateCa});
    await expect(connectCity(server, platform)).rejects.toThrow(code);
  });

  test('is refused by the platform, from a server', async () => {
    const {certificate, privateCa} = await faulty();
    const lines = [];
    const log = createLogger('warn', {write: line => lines.push(line)});
    const platform = await newPlatform(undefined, {privateCa, log});
    const server = await newServer(certificate);
    let requests = 0;
    server.app.server.on('request', () => requests++);
    await connectCity(server, platform);
    await writeRegister(platform.context, ACRE, NEIGHBOURS);
    await writeRegister(platform.context, ACRE, {debts: [aDebt('iptu')]});
    await expect.poll(() => lines.join()).toContain('could not announce');
    expect(lines.join()).toContain(code);
    expect(requests).toBe(0);
  });

  test('from PostgreSQL stops the server from starting', async () => {
    const {certificate, privateCa} = await faulty();
    const cluster = await startCluster({certificate, settings: {fsync: 'off'}});
    onTestFinished(() => cluster.stop());
    const url = `${await createDatabase(cluster.adminUrl)}?sslmode=require`;
    const database = {engine: 'postgres', url, privateCa};
    await expect(newServer(undefined, {database})).rejects.toThrow(words);
  });

  test('from SMTP gets no mail', async () => {
    const {certificate, privateCa} = await faulty();
    const mailbox = closedAfter(await startMailbox(certificate));
    const mailer = createMailer({url: mailbox.url, from: FROM, privateCa});
    const mail = {to: FROM, subject: 'Código', text: '123456'};
    await expect(mailer.send(mail)).rejects.toThrow(words);
    expect(mailbox.list()).toEqual([]);
  });
});
