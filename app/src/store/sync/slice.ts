import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ApiError} from '@/services/result';
import {cityDropped} from '../actions';

export interface SyncState {
  hasNetwork: boolean;
  /** Why the last `GET /sync` failed. */
  error: ApiError | null;
  /** By municipality: why one of its lists could not be fetched. */
  cityErrors: Record<string, ApiError>;
  /** By municipality: when its cache last matched the server. */
  currentAt: Record<string, string>;
}

const initialState: SyncState = {
  hasNetwork: true,
  error: null,
  cityErrors: {},
  currentAt: {},
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    networkChanged(state, {payload}: PayloadAction<boolean>) {
      state.hasNetwork = payload;
    },
    checkFinished(state, {payload}: PayloadAction<ApiError | null>) {
      state.error = payload;
    },
    cityFailed(
      state,
      {payload}: PayloadAction<{municipalityId: string; error: ApiError}>,
    ) {
      state.cityErrors[payload.municipalityId] = payload.error;
    },
    /** A first sync that is cut short still has its debts' age to show. */
    debtsArrived(
      state,
      {payload}: PayloadAction<{municipalityId: string; at: string}>,
    ) {
      state.currentAt[payload.municipalityId] ??= payload.at;
    },
    citiesCaughtUp(
      state,
      {payload}: PayloadAction<{municipalityIds: string[]; at: string}>,
    ) {
      for (const municipalityId of payload.municipalityIds) {
        state.currentAt[municipalityId] = payload.at;
        delete state.cityErrors[municipalityId];
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(cityDropped, (state, {payload: municipalityId}) => {
      delete state.currentAt[municipalityId];
      delete state.cityErrors[municipalityId];
    }),
});

export const {
  networkChanged,
  checkFinished,
  cityFailed,
  debtsArrived,
  citiesCaughtUp,
} = syncSlice.actions;
