import {spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {generateCpf} from '@brazilian-utils/brazilian-utils/generate-cpf';
import {startMailbox} from '@guiche/cli/demo/mailbox';
import * as account from '@guiche/core/api/account';
import {API_PREFIX} from '@guiche/core/api/prefix';
import {getHealth} from '@guiche/core/api/service';
import {createClient} from '@guiche/kit/http/client';
import {packagePath} from '@guiche/kit/paths';
import {newSecret} from '@guiche/kit/secrets';
import {testDatabase} from '@guiche/kit/testing/database';
import {freePort} from '@guiche/kit/testing/free-port';
import {refused} from '@guiche/server/accounts/testing/handset';
import {lastCode, PASSWORD} from '@guiche/server/sync/testing/phone';
import {expect, onTestFinished, test} from 'vitest';
import {closedAfter, FROM, newCertificate} from './parts';
import {startWiretap} from './wiretap';

const EMAIL = 'zuleica@example.com';
const SMTP_PASSWORD = 'p@ss/word';

/** Runs `guiche serve`, and gives the way to call it with these headers. */
async function serve(settings, scheme, privateCa) {
  const PORT = String(await freePort());
  const env = {
    PORT,
    DATABASE_URL: (await testDatabase()).url,
    SERVER_SECRET: newSecret(),
    PUBLIC_URL: 'https://localhost',
    MAIL_FROM: FROM,
    OPERATOR_NAME: 'Operadora Fictícia',
    PRIVACY_EMAIL: FROM,
    ...settings,
  };
  const args = [packagePath('cli/dist/guiche.js'), 'serve'];
  const stdio = ['ignore', 'ignore', 'inherit'];
  const child = spawn(process.execPath, args, {env, stdio});
  const closed = once(child, 'close');
  onTestFinished(async () => {
    child.kill();
    await closed;
  });
  const baseUrl = `${scheme}://localhost:${PORT}${API_PREFIX}`;
  const callWith = headers =>
    createClient({baseUrl, settingName: 'PORT', privateCa, headers});
  await expect.poll(() => callWith()(getHealth, {})).toEqual({status: 'ok'});
  return callWith;
}

async function signUp(callWith, mailbox, given = {}) {
  const headers = {...given, 'x-device-id': randomUUID()};
  const call = callWith(headers);
  const keep = ({token}) => (headers.authorization = `Bearer ${token}`);
  const person = {name: 'Zuleica Fictícia', phone: '68999990000'};
  const body = {
    ...person,
    cpf: generateCpf(),
    email: EMAIL,
    password: PASSWORD,
  };
  keep(await call(account.register, {body}));
  await call(account.sendDeviceCode, {});
  const code = lastCode({mailbox}, EMAIL);
  keep(await call(account.bindDevice, {body: {code, platform: 'ios'}}));
  const {bytes} = await call(account.exportData, {});
  return JSON.parse(bytes.toString());
}

test('with a certificate it serves TLS, and mails by STARTTLS with a password', async () => {
  const {cert, key, files} = await newCertificate();
  const submission = {
    secure: false,
    disabledCommands: [],
    onAuth: ({username, password}, _, done) =>
      done(null, {user: password === SMTP_PASSWORD && username}),
  };
  const mailbox = closedAfter(await startMailbox({cert, key}, submission));
  const tap = closedAfter(await startWiretap(mailbox.url));
  const login = `guiche:${encodeURIComponent(SMTP_PASSWORD)}`;
  const settings = {
    TLS_CERT_FILE: files.certFile,
    TLS_KEY_FILE: files.keyFile,
    CA_FILE: files.certFile,
    SMTP_URL: `smtp://${login}@localhost:${new URL(tap.url).port}`,
  };
  const {user} = await signUp(await serve(settings, 'https', cert), mailbox);
  expect(user.email).toBe(EMAIL);
  expect(tap.heard()).toContain('STARTTLS');
  expect(tap.heard()).not.toMatch(/zuleica|AUTH PLAIN [^L]/);
});

test("behind a proxy on its own host, it records the citizen's address and refuses cleartext", async () => {
  const mailbox = closedAfter(await startMailbox());
  const settings = {TRUSTED_PROXIES: '127.0.0.1', SMTP_URL: mailbox.url};
  const callWith = await serve(settings, 'http');
  const forwarded = protocol => ({
    // The first is the citizen's own claim, and only the last is the proxy's.
    'x-forwarded-for': '192.0.2.1, 203.0.113.7',
    'x-forwarded-proto': protocol,
    'x-real-port': '40123',
  });
  const {accessRecords} = await signUp(callWith, mailbox, forwarded('https'));
  expect(accessRecords[0]).toMatchObject({address: '203.0.113.7', port: 40123});
  await expect(signUp(callWith, mailbox, forwarded('http'))).rejects.toEqual(
    refused('tls_required'),
  );
});
