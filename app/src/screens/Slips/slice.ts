import type {Slip} from '@guiche/core/api/records';
import type {Breakdown} from '@guiche/core/records/taxes';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {cityDropped} from '@/store/actions';

const MOST_NOTES = 50;

/** What only this phone knows of a slip. */
export interface SlipNote extends Pick<Slip, 'id' | 'municipalityId'> {
  /** The amount that the citizen saw before asking for it. */
  quote?: Breakdown;
  /** Its code was copied, shared or saved, so it may have been paid. */
  taken?: boolean;
}

interface SlipNotesState {
  notes: SlipNote[];
  /** The slip on screen. It is still set at start if the app was closed there. */
  open: {slipId: string; atMs: number} | null;
}

export const slipNotesSlice = createSlice({
  name: 'slipNotes',
  initialState: {notes: [], open: null} as SlipNotesState,
  reducers: {
    slipNoted(state, {payload}: PayloadAction<SlipNote>) {
      const old = state.notes.find(({id}) => id === payload.id);
      const others = state.notes.filter(note => note !== old);
      state.notes = [{...old, ...payload}, ...others].slice(0, MOST_NOTES);
    },
    slipShown(state, {payload}: PayloadAction<SlipNotesState['open']>) {
      state.open = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(cityDropped, (state, {payload}) => {
      state.notes = state.notes.filter(note => note.municipalityId !== payload);
    }),
});

export const {slipNoted, slipShown} = slipNotesSlice.actions;
