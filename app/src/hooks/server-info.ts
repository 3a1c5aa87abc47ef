import type {ServerInfo} from '@guiche/core/api/sync';
import {useEffect} from 'react';
import {selectServerInfo} from '@/store/account/selectors';
import {selectPhase} from '@/store/session/selectors';
import {serverDescribed} from '@/store/session/slice';
import type {AppThunk} from '@/store/types';
import {useAppDispatch, useAppSelector} from './store';

const describeServer =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, {call}) => {
    const facades = await import('@/services/facades/sync').catch(() => null);
    const answer = await facades?.syncFacade(call).serverInfo();
    if (answer?.ok) dispatch(serverDescribed(answer.value));
  };

/** Who runs the server. A bound device learns it from sync instead of asking. */
export function useServerInfo(): ServerInfo | null {
  const dispatch = useAppDispatch();
  const info = useAppSelector(selectServerInfo);
  const phase = useAppSelector(selectPhase);
  const unknown = info === null;
  useEffect(() => {
    if (unknown && phase !== 'bound') void dispatch(describeServer());
  }, [dispatch, unknown, phase]);
  return info;
}
