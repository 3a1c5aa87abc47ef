import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {inspect} from 'node:util';
import {packagePath} from '@guiche/kit/paths';
import {checkActs} from './checks/acts';
import {checkConvergence, settle} from './checks/convergence';
import {checkDeletion, dumpOf} from './checks/deletions';
import {Owners} from './checks/owners';
import type {Citizen} from './citizens/citizen';
import {gatherCrowd} from './citizens/crowd';
import type {World} from './citizens/phone';
import {wreakHavoc} from './havoc/havoc';
import {Ledger, type Tally} from './ledger';
import {withCleanup} from './system/cleanup';
import {startSystem} from './system/system';

export interface Plan {
  seed: number;
  /** How many times each kind of fault strikes. */
  rounds: number;
  /** Ends the leases of dead nodes at the close, rather than waiting them out. */
  skipWaits: boolean;
  /** How long the server has to catch up once the faults end. */
  settleMs: number;
  /** Another build of the command, such as one broken on purpose. */
  command?: string;
}

export interface Report {
  faults: Tally;
  acts: Tally;
  retries: Tally;
  answersInspected: number;
  violations: string[];
  /** The processes' logs, which are kept only after a violation. */
  logFolder?: string;
}

const ACTS = ['link', 'slip', 'payment', 'receipt', 'signature', 'deletion'];

async function audit(world: World, citizens: Citizen[]): Promise<void> {
  const {system, ledger} = world;
  const dump = await dumpOf(system);
  for (const citizen of citizens.filter(({account}) => account.userId)) {
    await checkActs(citizen);
    await checkDeletion(citizen, dump);
    if (!citizen.account.protocol) await checkConvergence(citizen);
  }
  for (const act of ACTS.filter(one => !ledger.acts[one])) {
    ledger.violate('answer', `no ${act} was ever acknowledged`);
  }
  const services = [...system.nodes, system.platform];
  await Promise.all(services.map(service => service.requireCleanStop()));
}

export async function runFaults(plan: Plan): Promise<Report> {
  const ledger = new Ledger();
  const owners = new Owners(ledger);
  const {command = packagePath('cli/dist/guiche.js')} = plan;
  const logFolder = await mkdtemp(join(tmpdir(), 'guiche-faults-'));
  await withCleanup(async defer => {
    const system = await startSystem({command, logFolder, ledger, defer});
    const world = {seed: plan.seed, system, ledger, owners};
    const crowd = gatherCrowd(world);
    await wreakHavoc(system, plan, ledger).catch((error: Error) =>
      ledger.violate('process', error.message),
    );
    const citizens = await crowd.disperse();
    await settle(world, plan)
      .then(() => audit(world, citizens))
      .catch((error: unknown) => ledger.violate('answer', inspect(error)));
  });
  const {faults, acts, retries} = ledger;
  const violations = [...ledger.violations];
  const answersInspected = owners.answers;
  const report = {faults, acts, retries, answersInspected, violations};
  if (violations.length > 0) return {...report, logFolder};
  await rm(logFolder, {recursive: true});
  return report;
}
