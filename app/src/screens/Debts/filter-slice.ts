import {type DebtFilter, NO_FILTER} from '@guiche/core/debts/filter';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {cityDropped} from '@/store/actions';

/** Home and Debts share it. It may hold a CPF, so it stays out of addresses. */
export const debtFilterSlice = createSlice({
  name: 'debtFilter',
  initialState: NO_FILTER,
  reducers: {
    filterChanged: (filter, {payload}: PayloadAction<Partial<DebtFilter>>) => ({
      ...filter,
      ...payload,
    }),
  },
  extraReducers: builder => builder.addCase(cityDropped, () => NO_FILTER),
});

export const {filterChanged} = debtFilterSlice.actions;
