import type {Debt, Slip} from '@guiche/core/api/records';
import {quoteOf} from '@guiche/core/payments/breakdowns';
import {sameIds} from '@guiche/core/payments/same-ids';
import {
  type SlipStanding,
  standingOf,
} from '@guiche/core/payments/slip-standing';
import type {CityProfile} from '@guiche/core/records/city';
import type {Breakdown} from '@guiche/core/records/taxes';
import {selectLink} from '@/store/account/selectors';
import {selectToday} from '@/store/clock/selectors';
import {
  selectRecord,
  selectRecords,
  selectRecordsById,
} from '@/store/records/selectors';
import type {RootState} from '@/store/types';
import type {SlipNote} from './slice';

export interface SlipChoice {
  debtIds: string[];
  /** Cota única; `debtIds` are then exactly the offer's. */
  offerId?: string;
}

export function selectStanding(state: RootState, slip: Slip): SlipStanding {
  return standingOf(slip, selectToday(state, slip.municipalityId));
}

export function selectLiveSlip(
  state: RootState,
  {debtIds, offerId}: SlipChoice,
): Slip | undefined {
  return selectRecords(state, 'slips').find(
    slip =>
      slip.offerId === (offerId ?? null) &&
      selectStanding(state, slip) === 'payable' &&
      sameIds(slip.debtIds, debtIds),
  );
}

/** Those of these debts that the cache holds. */
export function selectDebtsOf(state: RootState, ids: string[]): Debt[] {
  const debts = selectRecordsById(state, 'debts');
  return ids.flatMap(id => debts.get(id) ?? []);
}

/** What the list shows for a choice, or undefined if it lacks part of it. */
export function selectQuote(
  state: RootState,
  {debtIds, offerId}: SlipChoice,
): Breakdown | undefined {
  const debts = selectDebtsOf(state, debtIds);
  const offer = offerId ? selectRecord(state, 'offers', offerId) : undefined;
  const whole = debts.length === debtIds.length && (!offerId || offer);
  return whole ? quoteOf(debts, offer) : undefined;
}

export function choiceOf({debtIds, offerId}: Slip): SlipChoice {
  return {debtIds, offerId: offerId ?? undefined};
}

export function selectNote(state: RootState, id: string): SlipNote | undefined {
  return state.slipNotes.notes.find(note => note.id === id);
}

export function selectProfile(
  state: RootState,
  municipalityId = '',
): CityProfile | undefined {
  return selectLink(state, municipalityId)?.municipality.profile;
}

/** The debts arrive apart from the slips, and may be first to tell of its end. */
export function selectOvertaken(state: RootState, slip: Slip): boolean {
  return selectDebtsOf(state, slip.debtIds).some(
    debt => debt.status !== 'pending' || debt.underReview,
  );
}
