import {announceChanges} from '@guiche/core/api/municipalities';
import {API_PREFIX} from '@guiche/core/api/prefix';
import {isRefusal} from '@guiche/core/contract/problem';
import {rowsOf} from '@guiche/kit/database/types';
import {createClient} from '@guiche/kit/http/client';
import {sha256Hex} from '@guiche/kit/secrets';
import {sql} from 'drizzle-orm';
import type {PlatformContext} from '../context';
import {repeatEvery, type Repeating} from '../repeat';

/** Tells each city's server that its feed has news, whoever wrote them. */
export interface Herald extends Repeating {
  /** Keys are stored only as hashes, so it uses the one the server sent. */
  remember(ibgeCode: string, key: string): void;
}

interface Unread {
  ibgeCode: string;
  serverUrl: string;
  keyHash: string;
  /** Differs whenever the set of unread entries does. */
  mark: string;
}

interface Server {
  key: string;
  /** The mark last announced. */
  told?: string;
  calls: number;
  quietUntil: number;
}

const LOOK_MS = 200;
const RETRY_MS = 2000;
const CALL_TIMEOUT_MS = 5000;
const MAX_CALLS_AT_ONCE = 4;

const UNREAD = sql`
  select ibge_code as "ibgeCode", settings ->> 'serverUrl' as "serverUrl",
    key_hash as "keyHash", mark
  from cities, lateral (
    select max(id) || '/' || count(*) as mark from changes
    where ibge_code = cities.ibge_code and position is null) unread
  where mark is not null and settings ->> 'serverUrl' is not null`;

export function startHerald(
  {db, log}: PlatformContext,
  privateCa?: string,
): Herald {
  const servers = new Map<string, Server>();

  async function tell(server: Server, unread: Unread): Promise<void> {
    const {ibgeCode, serverUrl, mark} = unread;
    server.told = mark;
    server.calls += 1;
    try {
      const call = createClient({
        baseUrl: serverUrl + API_PREFIX,
        settingName: '--server-url',
        headers: {authorization: `Bearer ${server.key}`},
        privateCa,
        timeoutMs: CALL_TIMEOUT_MS,
      });
      await call(announceChanges, {params: {ibgeCode}});
    } catch (error) {
      const reason = isRefusal(error) ? error.extras.detail : undefined;
      log.warn(
        {err: error, city: ibgeCode, reason},
        'could not announce changes',
      );
      server.told = undefined;
      server.quietUntil = performance.now() + RETRY_MS;
    } finally {
      server.calls -= 1;
    }
  }

  async function look(): Promise<void> {
    if (servers.size === 0) return;
    for (const unread of await rowsOf<Unread>(db, UNREAD)) {
      const server = servers.get(unread.ibgeCode);
      const due =
        server &&
        server.told !== unread.mark &&
        server.calls < MAX_CALLS_AT_ONCE &&
        server.quietUntil <= performance.now() &&
        sha256Hex(server.key) === unread.keyHash;
      // Not awaited: a slow server must not hold back another city's news.
      if (due) void tell(server, unread);
    }
  }

  return {
    ...repeatEvery(LOOK_MS, look, log),
    remember(ibgeCode, key) {
      if (servers.get(ibgeCode)?.key === key) return;
      servers.set(ibgeCode, {key, calls: 0, quietUntil: 0});
    },
  };
}
