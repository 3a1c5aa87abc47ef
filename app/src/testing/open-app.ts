import {listRoutes} from '@guiche/core/api/lists';
import type {Link} from '@guiche/core/api/municipalities';
import type {CitizenRecord} from '@guiche/core/api/records';
import {createSocketTicket, getServerInfo, sync} from '@guiche/core/api/sync';
import type {Snapshot} from '@guiche/core/api/sync';
import {COLLECTIONS, type Collection} from '@guiche/core/records/collections';
import {openRuntime, type Runtime} from '@/store/runtime';
import type {Phase} from '@/store/session/slice';
import {changeSession} from '@/store/session/thunks';
import {networkChanged} from '@/store/sync/slice';
import {syncNow} from '@/store/sync/thunks';
import {aSnapshot, NOW} from './fixtures';
import {phone} from './phone';
import {createScriptedBackend, type ScriptedBackend} from './scripted-backend';

export const TOKEN = 'token-of-maria';

/** What the scripted server holds. Tests change it, and sync finds out. */
export interface ServerData {
  snapshot: Snapshot;
  records: {[C in Collection]?: CitizenRecord<C>[]};
  now: string;
}

export interface AppOptions {
  links?: Link[];
  records?: ServerData['records'];
  snapshot?: Partial<Snapshot>;
  phase?: Phase;
  online?: boolean;
  /** Scripts more routes before anything renders. */
  answers?(backend: ScriptedBackend): void;
}

export interface TestApp extends Runtime {
  backend: ScriptedBackend;
  server: ServerData;
}

function serve(backend: ScriptedBackend, server: ServerData): void {
  backend.answer(getServerInfo, () => server.snapshot.server);
  backend.answer(createSocketTicket, () => ({ticket: 'ticket'}));
  backend.answer(sync, ({query}) => {
    const stamp = JSON.stringify(server.snapshot);
    const snapshot = query.stamp === stamp ? null : JSON.parse(stamp);
    return {stamp, now: server.now, snapshot};
  });
  for (const collection of COLLECTIONS) {
    backend.answer(listRoutes[collection], ({query}) => {
      const all = (server.records[collection] ?? []).filter(
        record => record.municipalityId === query.municipalityId,
      );
      const start = Number(query.cursor ?? 0);
      const end = start + Number(query.limit ?? all.length);
      const nextCursor = end < all.length ? String(end) : null;
      return {items: all.slice(start, end) as never[], nextCursor};
    });
  }
}

/** Starts the app on whatever the phone holds, as after it was closed. */
export async function startApp(backend: ScriptedBackend): Promise<Runtime> {
  const runtime = await openRuntime(backend);
  phone.onClose(() => runtime.store.dispatch((_, __, tools) => tools.flush()));
  return {
    ...runtime,
    goLive() {
      const stop = runtime.goLive();
      phone.onClose(async () => stop());
      return stop;
    },
  };
}

/** The real store, signed in and synced once. It syncs again only when live. */
export async function openApp(options: AppOptions = {}): Promise<TestApp> {
  const {links, phase = 'bound', online = true} = options;
  const backend = createScriptedBackend();
  const server = {
    snapshot: aSnapshot({...options.snapshot, ...(links && {links})}),
    records: options.records ?? {},
    now: NOW,
  };
  serve(backend, server);
  options.answers?.(backend);
  const runtime = await startApp(backend);
  const {dispatch} = runtime.store;
  const token = phase === 'bound' || phase === 'binding' ? TOKEN : null;
  await dispatch(changeSession({phase, token}));
  await dispatch(syncNow());
  dispatch(networkChanged(online));
  backend.requests.length = 0;
  return {...runtime, backend, server};
}
