/** One run at a time; calls made meanwhile share the next. */
export function coalesced<T>(task: () => Promise<T>): () => Promise<T> {
  let running: Promise<unknown> = Promise.resolve();
  let next: Promise<T> | null = null;
  return () => {
    next ??= running.then(() => {
      next = null;
      return task();
    });
    running = next.catch(() => {});
    return next;
  };
}
