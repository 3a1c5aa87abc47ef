import type {AppThunk} from '../types';
import {checkFinished} from './slice';

/** Resolves when the cache matches the server, or the attempt has failed. */
export const syncNow =
  (): AppThunk<Promise<void>> =>
  (dispatch, _, {syncer}) =>
    syncer().then(
      ({run}) => run(),
      // In a browser, the code that syncs is itself a download.
      () => void dispatch(checkFinished({code: 'offline'})),
    );
