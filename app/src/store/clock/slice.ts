import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface ClockState {
  /** The server's clock minus the phone's, which its owner can set at will. */
  offsetMs: number;
  /** The phone's clock at the last tick. */
  phoneMs: number;
}

export const clockSlice = createSlice({
  name: 'clock',
  initialState: (): ClockState => ({offsetMs: 0, phoneMs: Date.now()}),
  reducers: {
    clockTicked(state, {payload}: PayloadAction<number>) {
      state.phoneMs = payload;
    },
    clockCorrected(
      state,
      {payload}: PayloadAction<{serverMs: number; phoneMs: number}>,
    ) {
      state.phoneMs = payload.phoneMs;
      state.offsetMs = payload.serverMs - payload.phoneMs;
    },
  },
});

export const {clockTicked, clockCorrected} = clockSlice.actions;
