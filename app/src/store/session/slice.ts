import type {ServerInfo} from '@guiche/core/api/sync';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type Phase = 'signedOut' | 'binding' | 'bound' | 'deleted';

export interface Session {
  phase: Phase;
  /** Null while `binding` on a device that was replaced. */
  token: string | null;
  deviceId: string;
  /** When the binding code was mailed, so reopening does not mail another. */
  codeSentAt?: number;
  /** The server ended the last session. */
  expired?: boolean;
  receipt?: {protocol: string; deletionRequestedAt: string};
}

export interface SessionState {
  current: Session;
  /** Asked of the server by screens that show before the first sync. */
  server: ServerInfo | null;
}

const initialState: SessionState = {
  current: {phase: 'signedOut', token: null, deviceId: ''},
  server: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionChanged(state, {payload}: PayloadAction<Session>) {
      state.current = payload;
    },
    serverDescribed(state, {payload}: PayloadAction<ServerInfo>) {
      state.server = payload;
    },
  },
});

export const {sessionChanged, serverDescribed} = sessionSlice.actions;
