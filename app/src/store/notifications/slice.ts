import type {Notification} from '@guiche/core/api/sync';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {cityDropped} from '../actions';

const REMEMBERED_IDS = 1000;

/** A due-date alert scheduled on the phone, at a time by the server's clock. */
export interface Reminder {
  id: string;
  municipalityId: string;
  recordIds: string[];
  at: number;
}

export interface NotificationsState {
  /** Kept because a lost acknowledgement delivers a notification again. */
  shownIds: string[];
  /** By debt, the municipality of those whose due date was announced. */
  reminded: Record<string, string>;
  scheduled: Reminder[];
}

const initialState: NotificationsState = {
  shownIds: [],
  reminded: {},
  scheduled: [],
};

function markReminded(
  state: NotificationsState,
  {recordIds, municipalityId}: Reminder | Notification,
): void {
  for (const id of recordIds) state.reminded[id] = municipalityId;
}

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    notificationShown(state, {payload}: PayloadAction<Notification>) {
      state.shownIds = [...state.shownIds, payload.id].slice(-REMEMBERED_IDS);
      if (payload.kind === 'due_soon') markReminded(state, payload);
    },
    /** The system shows a reminder without telling a closed app. */
    timePassed(state, {payload: now}: PayloadAction<number>) {
      const past = state.scheduled.filter(({at}) => at <= now);
      if (past.length === 0) return;
      for (const reminder of past) markReminded(state, reminder);
      state.scheduled = state.scheduled.filter(({at}) => at > now);
    },
    remindersScheduled(state, {payload}: PayloadAction<Reminder[]>) {
      state.scheduled = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(cityDropped, (state, {payload: municipalityId}) => {
      for (const [id, city] of Object.entries(state.reminded)) {
        if (city === municipalityId) delete state.reminded[id];
      }
    }),
});

export const {notificationShown, timePassed, remindersScheduled} =
  notificationsSlice.actions;
