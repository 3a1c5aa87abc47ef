export type Defer = (undo: () => Promise<unknown>) => void;

const SIGNALS = ['SIGINT', 'SIGTERM'];

/** Undoes all, last first, also on Ctrl+C: PostgreSQL would outlive the run. */
export async function withCleanup(
  work: (defer: Defer) => Promise<void>,
): Promise<void> {
  const undoing: (() => Promise<unknown>)[] = [];
  async function undoAll(): Promise<void> {
    for (const undo of undoing) await undo().catch(console.error);
  }
  let undone: Promise<void> | undefined;
  const interrupt = (): void =>
    void (undone ??= undoAll()).then(() => process.exit(1));
  for (const signal of SIGNALS) process.on(signal, interrupt);
  try {
    await work(undo => undoing.unshift(undo));
  } finally {
    await (undone ??= undoAll());
    for (const signal of SIGNALS) process.off(signal, interrupt);
  }
}
