import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {TextStorage} from '@/services/device/storage';
import type {Services} from '@/services/services';
import type {DisplayState} from './display/slice';
import type {slices} from './features';
import type {SessionState} from './session/slice';
import type {Syncer} from './sync/syncer';

type Slices = typeof slices;

export type RootState = {
  [Name in keyof Slices]: ReturnType<ReturnType<Slices[Name]>>;
} & {session: SessionState; display: DisplayState};

export interface ThunkTools extends Services {
  /** For what is too large to be read at every start. */
  vault: TextStorage;
  syncer(): Promise<Syncer>;
  /** Resolves when every change so far is in storage. */
  flush(): Promise<void>;
  /** Removes the cache and its key, once pending saves are done. */
  clearCache(): Promise<void>;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkTools, UnknownAction>;
export type AppThunk<Outcome = void> = ThunkAction<
  Outcome,
  RootState,
  ThunkTools,
  UnknownAction
>;

export interface AppStore {
  dispatch: AppDispatch;
  getState(): RootState;
  subscribe(listener: () => void): () => void;
}
