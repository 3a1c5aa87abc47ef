import {selectChosenId, selectMarks} from '@/screens/Charter/slice';
import {selectNow} from '@/store/clock/selectors';
import {selectLanguage} from '@/store/display/slice';
import {selectLastUpdated} from '@/store/sync/selectors';
import type {RootState} from '@/store/types';

/** Years wrong, so that every date shown rests on the cached correction. */
export const PHONE_TIME = Date.parse('2020-01-01T00:00:00Z');

/** What only the phone knows, and no sync could bring back. */
export function habitsOf(state: RootState): Record<string, unknown> {
  const charterCity = selectChosenId(state) ?? '';
  const {shownIds, reminded, scheduled} = state.notifications;
  const {notes, open} = state.slipNotes;
  return {
    language: selectLanguage(state),
    now: selectNow(state),
    lastUpdated: selectLastUpdated(state),
    charterCity,
    marks: selectMarks(state, charterCity),
    slipNotes: notes,
    openSlip: open,
    shownIds,
    reminded,
    scheduled,
  };
}
