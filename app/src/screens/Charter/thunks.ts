import {charterFacade} from '@/services/facades/charter';
import type {ApiError} from '@/services/result';
import type {AppThunk} from '@/store/types';
import {keep, readKept} from './keeping';
import {charterOpened, chartersKept, selectCharter, selectKept} from './slice';

/** Shows the copy on the phone, then downloads the charter if it changed. */
export function openCharter(id: string): AppThunk<Promise<ApiError | null>> {
  return async (dispatch, getState, {call, vault}) => {
    const shown = () => selectCharter(getState(), id);
    const kept = selectKept(getState()).find(city => city.id === id);
    if (kept && !shown()) {
      const charter = await readKept(vault, kept);
      if (charter && !shown()) dispatch(charterOpened({id, charter}));
    }
    const result = await charterFacade(call).newerThan(id, shown()?.version);
    if (!result.ok) return result.error;
    const {charter} = result.value;
    if (charter && charter.version !== shown()?.version) {
      dispatch(charterOpened({id, charter}));
      dispatch(chartersKept(keep(vault, selectKept(getState()), id, charter)));
    }
    return null;
  };
}
