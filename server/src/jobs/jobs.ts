import {coalesced} from '@guiche/core/tasks/coalesced';
import type {Database} from '@guiche/kit/database/types';
import type {Logger} from '@guiche/kit/log/logger';
import PgBoss from 'pg-boss';

type Work = () => Promise<unknown>;

/**
 * Jobs only say when to look. What is due lives in our own tables, because a
 * later pg-boss cannot upgrade this one's schema, so each job must be safe to
 * run twice, on two nodes at once, or after a crash.
 */
export interface Jobs {
  /** Runs on one node at each tick of a cron expression, in UTC. */
  schedule(name: string, cron: string, work: Work): void;
  /** Runs on every node, this long after its previous run there ended. */
  poll(name: string, intervalMs: number, work: Work): void;
  /** Runs a job here and now, after any run of it that is under way. */
  run(name: string): Promise<void>;
  /** Like `run`, without waiting; a failure is logged and left to the timer. */
  nudge(name: string): void;
  start(withSchedule: boolean): Promise<void>;
  stop(): Promise<void>;
}

interface Job {
  run(): Promise<void>;
  cron?: string;
  intervalMs?: number;
  timer?: NodeJS.Timeout;
}

export function createJobs(database: Database, log: Logger): Jobs {
  const jobs = new Map<string, Job>();
  let boss: PgBoss | undefined;
  let stopped = false;

  const inTurn = (work: Work): Job['run'] =>
    coalesced(async () => {
      if (!stopped) await work();
    });

  function run(name: string): Promise<void> {
    const job = jobs.get(name);
    if (!job) throw new Error(`No job is named ${name}`);
    return job.run();
  }

  const runLogged = (name: string): Promise<void> =>
    run(name).catch(err => log.error({err, job: name}, 'job failed'));

  async function repeat(name: string, job: Job): Promise<void> {
    await runLogged(name);
    if (!stopped) job.timer = setTimeout(repeat, job.intervalMs, name, job);
  }

  async function startSchedule(): Promise<void> {
    boss = new PgBoss({
      db: {
        executeSql: async (text, values) => ({
          rows: await database.query(text, values),
        }),
      },
    });
    boss.on('error', err => log.warn({err}, 'job queue failed'));
    await boss.start();
    for (const [name, {cron}] of jobs) {
      if (!cron) continue;
      await boss.createQueue(name, {name, policy: 'short'});
      await boss.schedule(name, cron);
      await boss.work(name, {pollingIntervalSeconds: 10}, () =>
        runLogged(name),
      );
    }
  }

  return {
    schedule(name, cron, work) {
      jobs.set(name, {run: inTurn(work), cron});
    },
    poll(name, intervalMs, work) {
      jobs.set(name, {run: inTurn(work), intervalMs});
    },
    run,
    nudge: name => void runLogged(name),
    async start(withSchedule) {
      if (withSchedule) await startSchedule();
      for (const [name, job] of jobs) {
        if (job.intervalMs) void repeat(name, job);
      }
    },
    async stop() {
      stopped = true;
      for (const job of jobs.values()) clearTimeout(job.timer);
      await boss?.stop({graceful: false, close: false, wait: true});
      // These runs do nothing now, but wait for those under way.
      await Promise.all([...jobs.values()].map(job => job.run()));
    },
  };
}
