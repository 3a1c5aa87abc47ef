import type {CityCharter} from '@guiche/core/api/charter';
import type {CharterWords} from '@guiche/core/charter/wording';
import {useCallback, useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useOnForeground} from '@/hooks/foreground';
import {useAppDispatch, useAppSelector} from '@/hooks/store';
import {useOnline} from '@/hooks/sync';
import type {ApiError} from '@/services/result';
import {selectCharter} from './slice';
import {openCharter} from './thunks';

export interface OpenedCharter {
  charter: CityCharter | undefined;
  error: ApiError | null;
  refreshing: boolean;
  refresh(): Promise<void>;
}

export function useCharter(municipalityId: string): OpenedCharter {
  const dispatch = useAppDispatch();
  const charter = useAppSelector(state => selectCharter(state, municipalityId));
  const online = useOnline();
  const [error, setError] = useState<ApiError | null>(null);
  const [refreshing, setRefreshing] = useState(false);
  const open = useCallback(async () => {
    const failure = await dispatch(openCharter(municipalityId));
    setError(failure?.code === 'superseded' ? null : failure);
  }, [dispatch, municipalityId]);

  useEffect(() => void open(), [open, online]);
  useOnForeground(open);

  const refresh = useCallback(async () => {
    setRefreshing(true);
    setError(null);
    await open();
    setRefreshing(false);
  }, [open]);

  return {charter, error, refreshing, refresh};
}

export function useCharterWords(): CharterWords {
  const {t} = useTranslation('charter');
  // Each call copies the whole tree, so a list reads it once for its rows.
  return useMemo(() => t('words', {returnObjects: true}), [t]);
}
