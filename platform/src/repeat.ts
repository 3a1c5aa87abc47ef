import {coalesced} from '@guiche/core/tasks/coalesced';
import type {Logger} from '@guiche/kit/log/logger';

export interface Repeating {
  /** Runs now, or right after the run under way. */
  nudge(): void;
  stop(): Promise<void>;
}

/** Runs a task on a timer, never twice at once. A failure is only logged. */
export function repeatEvery(
  ms: number,
  task: () => Promise<void>,
  log: Logger,
): Repeating {
  let stopped = false;
  const run = coalesced(async () => {
    if (stopped) return;
    await task().catch((err: unknown) => log.warn({err}, 'a task failed'));
  });
  const timer = setInterval(run, ms);
  return {
    nudge: () => void run(),
    stop() {
      stopped = true;
      clearInterval(timer);
      // It does nothing now, but waits for the run under way.
      return run();
    },
  };
}
