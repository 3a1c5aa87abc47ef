import type {Invoice} from '@guiche/core/api/records';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {cityDropped} from '@/store/actions';

interface OlderPages {
  /** Where the cached invoices ended when these were fetched. */
  after: string;
  items: Invoice[];
  nextCursor: string | null;
}

type PageLoaded = PayloadAction<OlderPages & {municipalityId: string}>;

/** By city, the invoices beyond the cached recent ones. Kept in memory only. */
export const olderInvoicesSlice = createSlice({
  name: 'olderInvoices',
  initialState: {} as Record<string, OlderPages>,
  reducers: {
    olderPageLoaded(state, {payload: {municipalityId, ...page}}: PageLoaded) {
      const held = state[municipalityId];
      const earlier = held?.after === page.after ? held.items : [];
      state[municipalityId] = {...page, items: [...earlier, ...page.items]};
    },
  },
  extraReducers: builder =>
    builder.addCase(cityDropped, (state, {payload}) => {
      delete state[payload];
    }),
});

export const {olderPageLoaded} = olderInvoicesSlice.actions;
