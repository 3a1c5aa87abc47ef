import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useStore} from 'react-redux';
import {useOnForeground} from '@/hooks/foreground';
import {selectNow} from '@/store/clock/selectors';
import type {RootState} from '@/store/types';
import {selectNote} from './selectors';
import {slipShown} from './slice';

/**
 * Remembers that this slip is on screen, in case the system closes the app.
 * True once the citizen may be back from paying it.
 */
export function useSlipVisit(slipId: string): boolean {
  const store = useStore<RootState>();
  const [back, setBack] = useState(() => {
    const state = store.getState();
    const resumed = state.slipNotes.open?.slipId === slipId;
    return resumed || (selectNote(state, slipId)?.taken ?? false);
  });
  useOnForeground(() => setBack(true));
  useFocusEffect(
    useCallback(() => {
      store.dispatch(slipShown({slipId, atMs: selectNow(store.getState())}));
      return () => {
        const stillOurs = store.getState().slipNotes.open?.slipId === slipId;
        if (stillOurs) store.dispatch(slipShown(null));
      };
    }, [store, slipId]),
  );
  return back;
}
