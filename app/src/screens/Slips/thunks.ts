import type {Slip} from '@guiche/core/api/records';
import type {slipsFacade} from '@/services/facades/slips';
import {failure, type Result, success} from '@/services/result';
import type {Call} from '@/services/transport';
import {selectRecord} from '@/store/records/selectors';
import {recordSaved} from '@/store/records/slice';
import {syncNow} from '@/store/sync/thunks';
import type {AppThunk} from '@/store/types';
import {selectQuote, type SlipChoice} from './selectors';
import {slipNoted} from './slice';

/** Loaded on first use, so that Home starts without the API's schemas. */
export function slipsOver(call: Call): ReturnType<typeof slipsFacade> {
  return require('@/services/facades/slips').slipsFacade(call);
}

export const issueSlip =
  (choice: SlipChoice, replace: boolean): AppThunk<Promise<Result<Slip>>> =>
  async (dispatch, getState, {call}) => {
    // Taken first: by the time the slip opens, the list may have caught up.
    const quote = selectQuote(getState(), choice);
    const answer = await slipsOver(call).issue({...choice, replace});
    if (answer.ok) {
      const {id, municipalityId} = answer.value;
      dispatch(slipNoted({id, municipalityId, quote}));
      dispatch(recordSaved({collection: 'slips', record: answer.value}));
    } else if (answer.error.code === 'slip_overlap') {
      await dispatch(syncNow());
    }
    return answer;
  };

/** Has the server ask the city about a slip, and gives the time of its answer. */
export const checkSlipNow =
  (id: string): AppThunk<Promise<Result<string>>> =>
  async (dispatch, getState, {call}) => {
    const cached = (): string =>
      JSON.stringify(selectRecord(getState(), 'slips', id));
    const before = cached();
    const answer = await slipsOver(call).get(id);
    if (!answer.ok) {
      if (answer.error.code === 'not_found') void dispatch(syncNow());
      return answer;
    }
    const {checkedAt, ...record} = answer.value;
    // A payment that arrived meanwhile is newer, and must not be undone.
    if (cached() === before) {
      dispatch(recordSaved({collection: 'slips', record}));
    }
    return checkedAt ? success(checkedAt) : failure('platform_unreachable');
  };
