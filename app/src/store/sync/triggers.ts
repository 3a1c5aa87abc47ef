import {backoffMs} from '@/services/backoff';
import {watchForeground} from '@/services/device/foreground';
import {watchNetwork} from '@/services/device/network';
import type {Channel} from '@/services/realtime/channel';
import {selectAccountLoaded} from '../account/selectors';
import {selectPhase} from '../session/selectors';
import type {AppStore, RootState} from '../types';
import {watch} from '../watch';
import {selectSyncError} from './selectors';
import {networkChanged} from './slice';
import {syncNow} from './thunks';

// The first sync waits this long for the socket. Asked after it opens, one
// request is enough; asked before, a change could fall between the two.
const SOCKET_GRACE_MS = 3000;

const CHANNEL_EVENTS = [
  'connected',
  // Finds out that the server is down, and polls where WebSocket is blocked.
  'disconnected',
  'changed',
  'slip-paid',
  'new-item',
  'session-ended',
] as const;

const countEdits = ({account, records}: RootState): number =>
  account.edits + records.editCount;

function syncOnEveryCue(store: AppStore, channel: Channel): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let stopped = false;

  async function sync(): Promise<void> {
    clearTimeout(timer);
    await store.dispatch(syncNow());
    clearTimeout(timer);
    if (stopped) return;
    if (!selectSyncError(store.getState())) failures = 0;
    else timer = setTimeout(sync, backoffMs(failures++));
  }

  function resume(): void {
    channel.open();
    void sync();
  }

  const stops = [
    ...CHANNEL_EVENTS.map(name => channel.on(name, sync)),
    watch(store, countEdits, sync),
    watchForeground(resume),
    watchNetwork(connected => {
      if (connected === store.getState().sync.hasNetwork) return;
      store.dispatch(networkChanged(connected));
      if (connected) resume();
      else channel.close();
    }),
  ];
  const cached = selectAccountLoaded(store.getState());
  timer = setTimeout(sync, cached ? SOCKET_GRACE_MS : 0);
  channel.open();

  return () => {
    stopped = true;
    clearTimeout(timer);
    stops.forEach(stop => stop());
    channel.close();
  };
}

/** Keeps the socket open and the cache current while a device is bound. */
export function syncWhileBound(store: AppStore, channel: Channel): () => void {
  let stopSyncing: (() => void) | undefined;

  function follow(): void {
    stopSyncing?.();
    const bound = selectPhase(store.getState()) === 'bound';
    stopSyncing = bound ? syncOnEveryCue(store, channel) : undefined;
  }

  follow();
  const stopWatching = watch(store, selectPhase, follow);
  return () => {
    stopWatching();
    stopSyncing?.();
  };
}
