import {once} from 'node:events';

const GRACE_MS = 25_000;

/** Waits for SIGINT or SIGTERM, then lets work under way finish. */
export async function closeOnSignal(close: () => Promise<void>): Promise<void> {
  const signals = ['SIGINT', 'SIGTERM'];
  // npm passes on the terminal's Ctrl+C, so the same signal can come twice.
  for (const signal of signals) process.on(signal, () => {});
  await Promise.race(signals.map(signal => once(process, signal)));
  setTimeout(() => process.exit(1), GRACE_MS).unref();
  await close();
}
