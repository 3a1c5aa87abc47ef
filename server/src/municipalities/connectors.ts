import {Refusal} from '@guiche/core/contract/problem';
import type {Database} from '@guiche/kit/database/types';
import type {Call} from '@guiche/kit/http/client';
import {eq} from 'drizzle-orm';
import {openKey} from './keys';
import {platformClient, type ConnectorSettings} from './platform-client';
import {municipalities} from './tables';

type MunicipalityRow = typeof municipalities.$inferSelect;

/** A municipality as last heard of, and the way to call its platform. */
export interface Connector extends Omit<MunicipalityRow, 'sealedKey'> {
  call: Call;
}

export interface Connectors {
  find(ibgeCode: string): Promise<Connector | null>;
  /** Refuses a municipality that is on no platform. */
  get(ibgeCode: string): Promise<Connector>;
}

export function createConnectors(
  {db}: Pick<Database, 'db'>,
  settings: ConnectorSettings,
): Connectors {
  // Read afresh each time, so every node sees a rotated key at once.
  async function find(ibgeCode: string): Promise<Connector | null> {
    const [row] = await db
      .select()
      .from(municipalities)
      .where(eq(municipalities.id, ibgeCode));
    if (!row) return null;
    const {sealedKey, ...city} = row;
    // Opened only to call, so a key that will not open shows as a failed call.
    const call: Call = async (...args) => {
      const key = openKey(settings.secret, ibgeCode, sealedKey);
      return platformClient(settings, row.platformUrl, key)(...args);
    };
    return {...city, call};
  }

  return {
    find,
    async get(ibgeCode) {
      const connector = await find(ibgeCode);
      if (!connector) throw new Refusal('municipality_unavailable');
      return connector;
    },
  };
}
