import type {SignatureRequest} from '@guiche/core/api/records';
import type {FileContent} from '@guiche/core/contract/route';
import {sha256Of} from '@/services/device/digest';
import {papersFacade} from '@/services/facades/papers';
import type {Result} from '@/services/result';
import {recordSaved} from '@/store/records/slice';
import {syncNow} from '@/store/sync/thunks';
import type {AppThunk} from '@/store/types';

type Decided = AppThunk<Promise<Result<SignatureRequest>>>;

const settle =
  (answer: Result<SignatureRequest>): AppThunk<Result<SignatureRequest>> =>
  dispatch => {
    if (answer.ok)
      dispatch(recordSaved({collection: 'signatures', record: answer.value}));
    // The request may have expired, or been decided elsewhere.
    else void dispatch(syncNow());
    return answer;
  };

export const sign =
  (id: string, shown: FileContent, password?: string): Decided =>
  async (dispatch, _, {call}) => {
    const papers = papersFacade(call);
    const documentSha256 = await sha256Of(shown.bytes);
    const started = await papers.challenge(id, password);
    if (!started.ok) return dispatch(settle(started));
    const {challenge} = started.value;
    return dispatch(
      settle(
        await papers.decide({id, decision: 'sign', challenge, documentSha256}),
      ),
    );
  };

export const decline =
  (id: string, reason: string): Decided =>
  async (dispatch, _, {call}) =>
    dispatch(
      settle(
        await papersFacade(call).decide({id, decision: 'decline', reason}),
      ),
    );
