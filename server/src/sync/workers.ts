import type {Logger} from '@guiche/kit/log/logger';

/**
 * Does one piece of work, and says whether to look for another. It calls
 * `found` once it has a piece, so that one more worker may start beside it.
 */
export type Step = (found: () => void) => Promise<boolean>;

/** Background work in separate crews, so that one that hangs holds no other. */
export interface Workers {
  wake(crew: string, size: number, step: Step): void;
  /** Lets a task outlive its request, but not the server. */
  adopt(task: Promise<unknown>): void;
  stop(): Promise<void>;
}

interface Crew {
  working: number;
  calls: number;
}

export function createWorkers(log: Logger): Workers {
  const crews = new Map<string, Crew>();
  const tasks = new Set<Promise<unknown>>();
  let stopped = false;

  function adopt(task: Promise<unknown>): void {
    const watched = task
      .catch((err: unknown) => log.error({err}, 'background work failed'))
      .finally(() => tasks.delete(watched));
    tasks.add(watched);
  }

  async function work(crew: Crew, size: number, step: Step): Promise<void> {
    const recruit = (): void => {
      if (crew.working < size && !stopped) adopt(work(crew, size, step));
    };
    crew.working += 1;
    try {
      let more = true;
      while (more && !stopped) {
        // A call that came during the step may concern work that it missed.
        const {calls} = crew;
        more = (await step(recruit)) || crew.calls !== calls;
      }
    } finally {
      crew.working -= 1;
    }
  }

  return {
    adopt,
    wake(name, size, step) {
      const crew = crews.get(name) ?? {working: 0, calls: 0};
      crews.set(name, crew);
      crew.calls += 1;
      if (crew.working < size) adopt(work(crew, size, step));
    },
    async stop() {
      stopped = true;
      await Promise.all(tasks);
    },
  };
}
