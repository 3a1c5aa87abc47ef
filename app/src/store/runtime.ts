import AsyncStorage from '@react-native-async-storage/async-storage';
import {combineReducers, configureStore, type Reducer} from '@reduxjs/toolkit';
import {persistReducer, persistStore, type Persistor} from 'redux-persist';
import type {Backend} from '@/services/backend';
import {openSealedStorage} from '@/services/device/sealed-storage';
import type {TextStorage} from '@/services/device/storage';
import {createServices, type Services} from '@/services/services';
import {selectNotificationCount} from './account/selectors';
import {startTicker} from './clock/ticker';
import {displaySlice} from './display/slice';
import {slices} from './features';
import {
  createDelivery,
  watchSyncs,
  type Delivery,
} from './notifications/delivery';
import {dropUnlinkedCities} from './records/dropped-cities';
import {
  readShelves,
  restoreShelves,
  saveShelvesAsTheyChange,
} from './records/persistence';
import {selectSession} from './session/selectors';
import {sessionSlice} from './session/slice';
import {readSession} from './session/stored-session';
import {endRefusedSession, restoreSession} from './session/thunks';
import type {Syncer} from './sync/syncer';
import {syncWhileBound} from './sync/triggers';
import type {AppStore, RootState, ThunkTools} from './types';
import {createVault} from './vault';

export interface Runtime {
  store: AppStore;
  services: Services;
  notifications: Delivery;
  /** Starts the clock, the socket and syncing. Gives the way to stop them. */
  goLive(): () => void;
}

function createReducer(vault: TextStorage): Reducer<RootState> {
  const wipeable = Object.entries(slices).map(([name, kind]) => [
    name,
    kind(vault),
  ]);
  return combineReducers({
    ...Object.fromEntries(wipeable),
    session: sessionSlice.reducer,
    display: persistReducer(
      {key: 'display', storage: AsyncStorage, timeout: 0},
      displaySlice.reducer,
    ),
  }) as Reducer;
}

function createStore(vault: TextStorage, extraArgument: ThunkTools) {
  return configureStore({
    reducer: createReducer(vault),
    devTools: __DEV__,
    middleware: defaults =>
      defaults({
        thunk: {extraArgument},
        // Both would walk thousands of records on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

/** Builds the store and services, and reads the session and cache. No network. */
export async function openRuntime(backend: Backend): Promise<Runtime> {
  const vault = createVault(openSealedStorage());
  const services = createServices(
    backend,
    {
      credentials: () => selectSession(store.getState()),
      onRefused: code => void store.dispatch(endRefusedSession(code)),
    },
    {
      exists: () => selectNotificationCount(store.getState()) > 0,
      onSync: listener => watchSyncs(store, listener),
    },
  );
  let syncer: Syncer | undefined;
  const store = createStore(vault, {
    ...services,
    vault,
    async syncer(): Promise<Syncer> {
      const {createSyncer} = await import('./sync/syncer');
      return (syncer ??= createSyncer(store, services.call));
    },
    async flush(): Promise<void> {
      await persistor.flush();
      await vault.settled();
    },
    async clearCache(): Promise<void> {
      await persistor.flush();
      await vault.clear();
    },
  });
  const rehydrated = new Promise<Persistor>(resolve => {
    const started = persistStore(store, null, () => resolve(started));
  });

  const [persistor, session, shelves] = await Promise.all([
    rehydrated,
    readSession(),
    readShelves(vault),
  ]);
  restoreShelves(store, vault, shelves);
  await store.dispatch(restoreSession(session));
  saveShelvesAsTheyChange(store, vault);
  dropUnlinkedCities(store);
  const notifications = createDelivery(store, services.push);

  return {
    store,
    services,
    notifications,
    goLive() {
      const stops = [
        startTicker(store),
        notifications.start(),
        syncWhileBound(store, services.realtime),
      ];
      return () => stops.forEach(stop => stop());
    },
  };
}
