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
  let last = Promise.resolve();
  let queued = false;
  let stopped = false;
  const nudge = (): void => {
    if (queued) return;
    queued = true;
    last = last.then(async () => {
      queued = false;
      if (stopped) return;
      await task().catch((err: unknown) => log.warn({err}, 'a task failed'));
    });
  };
  const timer = setInterval(nudge, ms);
  return {
    nudge,
    async stop() {
      stopped = true;
      clearInterval(timer);
      await last;
    },
  };
}
