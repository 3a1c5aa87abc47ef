import type {SealedStorage} from '@/services/device/storage';

export interface Vault extends SealedStorage {
  settled(): Promise<void>;
}

/**
 * The cache's storage. Changes apply in order, so nothing asked before a wipe
 * lands after it. A value that cannot be read or saved is dropped, and sync
 * fetches it again.
 */
export function createVault(storage: SealedStorage): Vault {
  let changes = Promise.resolve();

  function inTurn(change: () => Promise<void>): Promise<void> {
    const done = changes.then(change);
    changes = done.catch(() => {});
    return done;
  }

  const drop = (key: string) => storage.removeItem(key).catch(() => {});

  return {
    getItem: key =>
      storage.getItem(key).catch(async () => {
        await inTurn(() => drop(key));
        return null;
      }),
    setItem: (key, text) =>
      inTurn(() => storage.setItem(key, text).catch(() => drop(key))),
    removeItem: key => inTurn(() => drop(key)),
    settled: () => changes,
    keys: () => storage.keys().catch(() => []),
    clear: () => inTurn(() => storage.clear()),
  };
}
