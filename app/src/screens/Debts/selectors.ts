import type {Debt} from '@guiche/core/api/records';
import {
  type DebtFilter,
  type Ledger,
  taxpayersOf,
} from '@guiche/core/debts/filter';
import {compareNames} from '@guiche/core/municipalities/order';
import {createSelector} from '@reduxjs/toolkit';
import {selectTodayByCity} from '@/store/clock/selectors';
import {selectRecords, selectRecordsById} from '@/store/records/selectors';
import type {RootState} from '@/store/types';

export const selectDebts = (state: RootState): Debt[] =>
  selectRecords(state, 'debts');

export const selectLedger = createSelector(
  [
    selectTodayByCity,
    (state: RootState) => selectRecordsById(state, 'relationships'),
  ],
  (calendar, relationships): Ledger => ({calendar, relationships}),
);

export const selectTaxpayers = createSelector(
  [(state: RootState) => selectRecords(state, 'relationships')],
  relationships =>
    taxpayersOf(relationships).sort((a, b) => compareNames(a, b)),
);

/** A company that the citizen stops representing must not hide every debt. */
export const selectDebtFilter = createSelector(
  [(state: RootState) => state.debtFilter, selectTaxpayers],
  (filter, taxpayers): DebtFilter =>
    taxpayers.some(({document}) => document === filter.taxpayer)
      ? {...filter}
      : {...filter, taxpayer: null},
);
