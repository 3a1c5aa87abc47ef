import {setTimeout as sleep} from 'node:timers/promises';
import {runSql} from '@guiche/kit/testing/cluster';
import type {Dice} from '../dice';
import type {Service} from '../system/service';
import type {Store, System} from '../system/system';
import {until} from '../until';
import type {Fault} from './havoc';

const DELETION = /^POST .*\/deletion$/;
const NODE_ACTS = [/links$/, /slips$/, /read$/, /signatures$/];
const PLATFORM_ACTS = [/bank$/, /slips$/, /decision$/, /notices$/];

/** Waits until a service is part-way through a write, at best a chosen one. */
async function whenBusy(
  services: Service[],
  dice: Dice,
  acts: RegExp[],
): Promise<Service | undefined> {
  const aim = new RegExp(`^POST .*${dice.pick(acts)?.source}`);
  const serving = (request: RegExp): Service | undefined =>
    services.find(one => one.isServing(request));
  const busy = (): Service | undefined => serving(aim) ?? serving(/^POST/);
  await until(() => serving(aim), 1000);
  await sleep(dice.between(0, 30));
  await until(busy, 5000);
  return busy();
}

async function killAndStart(service: Service | undefined): Promise<boolean> {
  await service?.kill();
  await service?.start();
  return service !== undefined;
}

/**
 * An erasure takes milliseconds, so it is held at the statement that queues the
 * cities' notices, with its transaction open, until its node is dead.
 */
async function killWhileErasing({
  nodes,
  serverDatabase: {db, query},
}: System): Promise<boolean> {
  const midway = async (): Promise<boolean> =>
    (await query(HELD_ERASURE)).length > 0;
  await until(() => nodes.some(one => one.isServing(DELETION)), 5000);
  const struck = await db.transaction(async tx => {
    await tx.execute('lock table notices in share mode');
    if (!(await until(midway, 1500, 10))) return false;
    await Promise.all(nodes.map(node => node.kill()));
    return true;
  });
  if (struck) await Promise.all(nodes.map(node => node.start()));
  return struck;
}

const HELD_ERASURE = `
  select from pg_locks held join pg_locks wanted using (pid)
  where held.relation = 'users'::regclass and held.mode = 'RowShareLock'
    and wanted.relation = 'notices'::regclass and not wanted.granted`;

const CUT_CONNECTIONS = `
  select pg_terminate_backend(pid) from pg_stat_activity
  where backend_type = 'client backend' and pid <> pg_backend_pid()`;

function databaseFaults(
  whose: string,
  {cluster}: Store,
  busy: (dice: Dice) => Promise<Service | undefined>,
): Record<string, Fault> {
  const strike =
    (blow: () => Promise<void>): Fault =>
    async dice => {
      if (!(await busy(dice))) return false;
      await blow();
      return true;
    };
  return {
    [`${whose} database crashed`]: strike(() => cluster.restart('immediate')),
    [`${whose} database restarted`]: strike(() => cluster.restart('fast')),
    [`${whose} database connections cut`]: strike(() =>
      runSql(cluster.adminUrl, CUT_CONNECTIONS),
    ),
  };
}

export function crashes(system: System): Record<string, Fault> {
  const {nodes, platform, stores} = system;
  const busyNode = (dice: Dice): Promise<Service | undefined> =>
    whenBusy(dice.shuffle(nodes), dice, [...NODE_ACTS, /deletion$/]);
  const busyPlatform = (dice: Dice): Promise<Service | undefined> =>
    whenBusy([platform], dice, PLATFORM_ACTS);
  return {
    'node killed': async dice => killAndStart(await busyNode(dice)),
    'both nodes killed during an erasure': () => killWhileErasing(system),
    'platform killed': async dice => killAndStart(await busyPlatform(dice)),
    ...databaseFaults("server's", stores.server, busyNode),
    ...databaseFaults("platform's", stores.platform, busyPlatform),
  };
}
