import {useNavigation} from '@react-navigation/native';
import {millisecondsInDay} from 'date-fns/constants';
import {useEffect} from 'react';
import {useStore} from 'react-redux';
import {selectNow} from '@/store/clock/selectors';
import {selectRecord} from '@/store/records/selectors';
import type {RootState} from '@/store/types';

/** After this long, the citizen is no longer on the way back from the bank. */
const RESUME_WITHIN_MS = millisecondsInDay;

/** Reopens the slip that was on screen when the system closed the app. */
export function useResumeSlip(): void {
  const navigation = useNavigation();
  const store = useStore<RootState>();
  useEffect(() => {
    const state = store.getState();
    const {open} = state.slipNotes;
    if (!open || !navigation.isFocused()) return;
    const recent = selectNow(state) - open.atMs < RESUME_WITHIN_MS;
    if (recent && selectRecord(state, 'slips', open.slipId)) {
      navigation.navigate('Slip', {slipId: open.slipId});
    }
  }, [navigation, store]);
}
