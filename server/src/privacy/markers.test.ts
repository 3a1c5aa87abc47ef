import {execFileSync, spawnSync} from 'node:child_process';
import * as api from '@guiche/core/api/account';
import * as papers from '@guiche/core/api/papers';
import {issueSlip} from '@guiche/core/api/slips';
import {createLogger} from '@guiche/kit/log/logger';
import {
  createDatabase,
  postgresProgram,
  runSql,
  startCluster,
} from '@guiche/kit/testing/cluster';
import {onPostgres} from '@guiche/kit/testing/database';
import {dirname} from 'node:path';
import {millisecondsInDay} from 'date-fns/constants';
import {expect, onTestFinished, test} from 'vitest';
import {papersOf} from '../accounts/testing/papers';
import {saveMunicipality} from '../municipalities/manage';
import {startServer} from '../start';
import {newPhone, PASSWORD} from '../sync/testing/phone';
import {startRig} from '../sync/testing/rig';

/** A server with a cluster to itself, since the platform rightly keeps it all. */
async function startApart() {
  const [rig, cluster] = await Promise.all([
    startRig(),
    startCluster({settings: {fsync: 'off'}}),
  ]);
  const url = await createDatabase(cluster.adminUrl);
  const lines = [];
  const server = await startServer({
    ...rig.server.context.settings,
    database: {engine: 'postgres', url},
    log: createLogger('debug', {write: line => lines.push(line)}),
  });
  onTestFinished(async () => {
    await server.close();
    await Promise.all([rig.close(), cluster.stop()]);
  });
  await saveMunicipality(server.context, rig.acre);
  return {rig: {...rig, server}, cluster, url, lines};
}

async function useEverything(citizen, marker) {
  const {call} = citizen;
  const first = async collection => {
    await expect.poll(() => citizen.list(collection)).not.toEqual([]);
    return (await citizen.list(collection))[0];
  };
  await citizen.link();
  const {id, relationshipId} = await first('debts');
  await call(issueSlip, {body: {debtIds: [id]}});
  await call(papers.requestCertificate, {
    body: {relationshipId, type: 'clearance'},
  });
  await call(papers.readMessage, {params: await first('messages')});
  await call(papers.getInvoicePdf, {params: await first('invoices')});
  await call(papers.decideSignature, {
    body: {
      id: (await first('signatures')).id,
      decision: 'decline',
      reason: marker,
    },
  });
  await call(api.setPushToken, {body: {pushToken: marker}});
  await call(api.sendEmailChangeCode, {
    body: {email: `${marker}@example.com`, password: PASSWORD},
  });
}

test.runIf(onPostgres)(
  'no marker is left in a dump, the data files or the logs',
  async () => {
    const {rig, cluster, url, lines} = await startApart();
    const {jobs} = rig.server.context;
    const own = {name: 'Zuleica Marcadora', phone: '68987613542'};
    const leaver = await newPhone(rig, own);
    const coOwner = await newPhone(rig);
    const marker = 'zq7marcador';
    await rig.write({
      ...papersOf(leaver, marker),
      debts: [leaver.debt('IPTU da casa dos dois', {dueDate: '2099-01-10'})],
      ownerships: [{document: coOwner.cpf, relationshipId: leaver.house}],
    });
    await useEverything(leaver, marker);
    await coOwner.link();
    const shared = await coOwner.list('debts');
    const markers = [marker, leaver.cpf, leaver.email, own.name, own.phone];
    const within = text => markers.filter(one => text.includes(one));
    const dump = () =>
      execFileSync(postgresProgram('pg_dump'), [url]).toString();
    const files = () =>
      spawnSync('grep', [
        '-rlaF',
        ...markers.flatMap(one => ['-e', one]),
        dirname(cluster.dataFolder),
      ]).stdout.toString();
    const {bytes} = await leaver.call(api.exportData, {});
    expect(within(Buffer.from(bytes).toString())).toEqual(markers);
    await runSql(url, 'analyze', 'checkpoint');
    expect(within(dump())).toEqual(markers);

    const {protocol} = await leaver.call(api.requestDeletion, {
      body: {password: PASSWORD},
    });
    const told = () =>
      rig.mailbox
        .list(leaver.email)
        .filter(({text}) => text.includes(protocol));
    await expect.poll(told).toHaveLength(2);
    expect(within(dump())).toEqual([]);
    expect(dump()).toContain(protocol);
    expect(files()).not.toBe('');

    rig.clock.advance(7 * millisecondsInDay);
    await jobs.run('rewrite-files');
    expect(files()).toBe('');
    expect(lines.join()).toContain('database files rewritten');
    expect(within(lines.join())).toEqual([]);
    expect(shared).toHaveLength(1);
    expect(await coOwner.list('debts')).toEqual(shared);
  },
);
