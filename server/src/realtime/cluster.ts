import type {Database} from '@guiche/kit/database/types';
import type {Logger} from '@guiche/kit/log/logger';
import {createAdapter} from '@socket.io/postgres-adapter';

type Pool = NonNullable<Database['pool']>;

export interface Cluster {
  adapter: ReturnType<typeof createAdapter>;
  close(): Promise<void>;
}

/**
 * socket.io's adapter, with its listening connection under our control: left
 * alone it returns neither a dropped one nor one that is still connecting, and
 * the pool then never ends.
 */
export function joinCluster(
  pool: Pool,
  log: Logger,
  /** Events of other nodes may have been missed. */
  onReconnect: () => void,
): Cluster {
  let release: (() => void) | undefined;
  let connecting: Promise<unknown> = Promise.resolve();
  let lentOut = false;
  let closed = false;

  async function listener(): Promise<unknown> {
    lentOut = true;
    const client = await pool.connect().catch((error: unknown) => {
      lentOut = false;
      throw error;
    });
    const giveBack = client.release;
    let held = true;
    if (release) onReconnect();
    release = client.release = () => {
      if (!held) return;
      held = lentOut = false;
      giveBack(true);
    };
    client.once('error', release);
    return client;
  }

  const lent = {
    query: pool.query.bind(pool),
    // A connection lost during LISTEN makes the adapter ask for two.
    connect: () =>
      closed || lentOut ? new Promise(() => {}) : (connecting = listener()),
  };
  return {
    adapter: createAdapter(lent as unknown as Pool, {
      errorHandler: err => log.warn({err}, 'event not shared between nodes'),
    }),
    async close() {
      closed = true;
      await Promise.allSettled([connecting]);
      release?.();
    },
  };
}
