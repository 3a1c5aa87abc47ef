import type {Slip} from '@guiche/core/api/records';
import {useAppSelector} from '@/hooks/store';
import {selectLiveSlip, type SlipChoice} from './selectors';

/** The payable slip for exactly this choice, which opens offline too. */
export function useLiveSlip(choice: SlipChoice): Slip | undefined {
  return useAppSelector(state => selectLiveSlip(state, choice));
}
