import {useCallback, useState} from 'react';
import type {ApiError} from '@/services/result';
import {selectOnline, selectSyncError} from '@/store/sync/selectors';
import {syncNow} from '@/store/sync/thunks';
import {useAppDispatch, useAppSelector} from './store';

export interface Sync {
  /** True only during a refresh that the citizen asked for. */
  refreshing: boolean;
  error: ApiError | null;
  refresh(): Promise<void>;
}

export function useOnline(): boolean {
  return useAppSelector(selectOnline);
}

export function useSync(): Sync {
  const dispatch = useAppDispatch();
  const error = useAppSelector(selectSyncError);
  const [refreshing, setRefreshing] = useState(false);
  const refresh = useCallback(async () => {
    setRefreshing(true);
    await dispatch(syncNow());
    setRefreshing(false);
  }, [dispatch]);
  return {refreshing, error, refresh};
}
