import {standingOf} from '@guiche/core/debts/calendar';
import {filterDebts} from '@guiche/core/debts/filter';
import {nextBillOf, offerFor, openOffersOf} from '@guiche/core/debts/next-bill';
import {slipStateOn} from '@guiche/core/debts/standing';
import {totalsOf} from '@guiche/core/debts/totals';
import {sumCents} from '@guiche/core/money/cents';
import {createSelector} from '@reduxjs/toolkit';
import {
  selectDebtFilter,
  selectDebts,
  selectLedger,
} from '@/screens/Debts/selectors';
import {selectNow, selectToday} from '@/store/clock/selectors';
import {selectRecords} from '@/store/records/selectors';
import type {RootState} from '@/store/types';

/** Home follows the chosen city and taxpayer, but shows every status and tax. */
export const selectOverview = createSelector(
  [
    selectDebts,
    (state: RootState) => selectRecords(state, 'offers'),
    selectLedger,
    (state: RootState) => selectDebtFilter(state).municipalityId,
    (state: RootState) => selectDebtFilter(state).taxpayer,
  ],
  (all, allOffers, ledger, municipalityId, taxpayer) => {
    const {calendar} = ledger;
    const debts = filterDebts(all, {municipalityId, taxpayer}, ledger);
    const overdue = debts.filter(
      debt => standingOf(debt, calendar) === 'overdue',
    );
    const bill = nextBillOf(debts, calendar);
    const offers = openOffersOf(allOffers, debts, calendar);
    return {
      count: debts.length,
      totals: totalsOf(debts),
      overdue: {count: overdue.length, cents: sumCents(overdue)},
      bill,
      // An old debt at the head of the queue must not hide a discount.
      offer: (bill && offerFor(bill, offers)) ?? offers[0] ?? null,
    };
  },
);

export type Overview = ReturnType<typeof selectOverview>;

export function selectCounters(
  state: RootState,
): Record<
  'slips' | 'payableSlips' | 'processes' | 'registrations' | 'signatures',
  number
> {
  const slips = selectRecords(state, 'slips');
  const now = selectNow(state);
  return {
    slips: slips.length,
    payableSlips: slips.filter(
      slip =>
        slipStateOn(slip, selectToday(state, slip.municipalityId)) === 'issued',
    ).length,
    processes: selectRecords(state, 'processes').length,
    registrations: selectRecords(state, 'relationships').length,
    signatures: selectRecords(state, 'signatures').filter(
      ({state: status, expiresAt}) =>
        status === 'pending' && (!expiresAt || Date.parse(expiresAt) > now),
    ).length,
  };
}
