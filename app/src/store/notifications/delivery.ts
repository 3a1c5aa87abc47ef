import {coalesced} from '@guiche/core/tasks/coalesced';
import {reportCrash} from '@/services/crashes/reporting';
import type {PushGateway} from '@/services/notifications/push-gateway';
import {selectPhase} from '../session/selectors';
import {syncNow} from '../sync/thunks';
import type {AppStore} from '../types';
import {watch} from '../watch';
import {createNotifier} from './notifier';

export interface Delivery {
  /** For an open app. Gives the way to stop. */
  start(): () => void;
  /** For a closed app: resolves when all is shown, scheduled and saved. */
  catchUp(): Promise<void>;
}

/** Calls back when a sync brings a new account or finishes with a city. */
export function watchSyncs(store: AppStore, onSync: () => void): () => void {
  const stops = [
    watch(store, state => state.account.snapshot, onSync),
    watch(store, state => state.sync.currentAt, onSync),
  ];
  return () => stops.forEach(stop => stop());
}

export function createDelivery(store: AppStore, push: PushGateway): Delivery {
  const notifier = createNotifier(store);
  const isBound = (): boolean => selectPhase(store.getState()) === 'bound';
  const reschedule = coalesced(() => notifier.reschedule().catch(reportCrash));

  function followPhase(): void {
    // Device binding registers again with the token, once it is allowed one.
    void (isBound() ? push.register(null) : push.unregister());
  }

  return {
    start() {
      const stops = [
        push.onNotification(notifier.announce),
        watch(store, selectPhase, followPhase),
        watchSyncs(store, reschedule),
        watch(store, state => state.records.shelves.debts, reschedule),
        () => void push.unregister(),
      ];
      followPhase();
      return () => stops.forEach(stop => stop());
    },
    async catchUp() {
      await store.dispatch(syncNow());
      if (!isBound()) return;
      // Its own function, so that stopping leaves an open app's in place.
      const stop = push.onNotification(one => notifier.announce(one));
      await push.register(null).finally(stop);
      await reschedule();
      await store.dispatch((_, __, {flush}) => flush());
    },
  };
}
