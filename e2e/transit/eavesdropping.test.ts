import {startMailbox} from '@guiche/cli/demo/mailbox';
import {createDatabase, startCluster} from '@guiche/kit/testing/cluster';
import {expect, onTestFinished, test} from 'vitest';
import {payADebt} from './journey';
import {
  closedAfter,
  connectCity,
  FROM,
  newCertificate,
  newPlatform,
  newServer,
} from './parts';
import {startWiretap} from './wiretap';

/** Runs the journey, and names the secrets that can be read on each hop. */
async function readableOnEachHop(certificate?) {
  const privateCa = certificate?.cert;
  const tap = async url => closedAfter(await startWiretap(url));
  const cluster = await startCluster({certificate, settings: {fsync: 'off'}});
  onTestFinished(() => cluster.stop());
  const mode = `?sslmode=${certificate ? 'verify-full' : 'disable'}`;
  const tapDatabase = async () =>
    tap((await createDatabase(cluster.adminUrl)) + mode);
  const through = ({url}) => ({engine: 'postgres', url, privateCa});

  const mailbox = closedAfter(await startMailbox(certificate));
  const smtp = await tap(mailbox.url);
  const serverDatabase = await tapDatabase();
  const platformDatabase = await tapDatabase();
  const platform = await newPlatform(certificate, {
    privateCa,
    database: through(platformDatabase),
  });
  const toPlatform = await tap(platform.origin);
  const server = await newServer(certificate, {
    privateCa,
    database: through(serverDatabase),
    mail: {url: smtp.url, from: FROM, privateCa},
  });
  const [app, toServer] = [await tap(server.origin), await tap(server.origin)];
  const key = await connectCity(server, platform, {
    serverUrl: toServer.url,
    platformUrl: toPlatform.url,
  });
  const around = {origin: app.url, platform: platform.context};
  const secrets = {key, ...(await payADebt({...around, privateCa, mailbox}))};

  const hops = {app, toPlatform, toServer, serverDatabase, platformDatabase};
  return Object.fromEntries(
    Object.entries({...hops, smtp}).map(([hop, {heard}]) => {
      const bytes = heard();
      expect(bytes.length, `bytes on ${hop}`).toBeGreaterThan(200);
      const names = Object.keys(secrets);
      return [hop, names.filter(name => bytes.includes(secrets[name]))];
    }),
  );
}

test('with TLS, no hop shows a CPF, a name, a token or a Pix code', async () => {
  expect(await readableOnEachHop(await newCertificate())).toEqual({
    app: [],
    toPlatform: [],
    toServer: [],
    serverDatabase: [],
    platformDatabase: [],
    smtp: [],
  });
});

test('without TLS, the same search finds what each hop carries', async () => {
  const holding = names => expect.arrayContaining(names.split(' '));
  expect(await readableOnEachHop()).toEqual({
    app: holding('cpf name email password token pix pdf'),
    toPlatform: holding('key cpf name pix'),
    toServer: ['key'],
    // Passwords, tokens and keys reach a database only hashed or sealed.
    serverDatabase: ['cpf', 'name', 'email', 'pix'],
    platformDatabase: ['cpf', 'name', 'email', 'pix'],
    smtp: holding('email'),
  });
});
