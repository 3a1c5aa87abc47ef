import {execFile} from 'node:child_process';
import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {expect, test} from 'vitest';
import {newCertificate, newFolder, newServer} from './parts';

// No authority stands behind a self-signed certificate, to vouch or to revoke.
const OF_THE_TEST_CERTIFICATE = ['cert_chain_of_trust', 'cert_revocation'];
const HARMLESS = ['OK', 'INFO', 'LOW'];

test(
  'testssl faults only the test certificate',
  // It exits non-zero when a probe is inconclusive. A finding is never retried.
  {timeout: 600_000, retry: {count: 2, condition: /^Command failed/}},
  async ({signal}) => {
    const {origin} = await newServer(await newCertificate());
    const report = join(await newFolder(), 'report.json');
    const options = '--nodns none --warnings off --jsonfile'.split(' ');
    const target = `127.0.0.1:${new URL(origin).port}`;
    await promisify(execFile)('testssl', [...options, report, target], {
      signal,
    });

    const findings = JSON.parse(await readFile(report, 'utf8'));
    const faults = findings.filter(
      ({severity}) => !HARMLESS.includes(severity),
    );
    expect(faults.map(({id}) => id)).toEqual(OF_THE_TEST_CERTIFICATE);
  },
);
