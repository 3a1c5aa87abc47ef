import {printable} from '@guiche/platform/import/problems';

const EVERY_SECONDS = 2;

/** Prints the current step at intervals, so a short job prints none. */
export async function withProgress<Result>(
  work: (onProgress: (step: string) => void) => Promise<Result>,
): Promise<Result> {
  const started = performance.now();
  let current = 'starting';
  const timer = setInterval(() => {
    const seconds = Math.round((performance.now() - started) / 1000);
    process.stderr.write(`${seconds} s: ${printable(current)}\n`);
  }, EVERY_SECONDS * 1000);
  try {
    return await work(step => (current = step));
  } finally {
    clearInterval(timer);
  }
}
