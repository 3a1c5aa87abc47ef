import type {Prefs, User} from '@guiche/core/api/account';
import type {Link} from '@guiche/core/api/municipalities';
import type {Snapshot} from '@guiche/core/api/sync';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface AccountState {
  snapshot: Snapshot | null;
  /** Names the snapshot to the server; null once it was edited here. */
  stamp: string | null;
  /** Counts edits, so that a snapshot asked for before one is not applied. */
  edits: number;
}

const initialState: AccountState = {snapshot: null, stamp: null, edits: 0};

function edit<Payload>(apply: (snapshot: Snapshot, payload: Payload) => void) {
  return (state: AccountState, {payload}: PayloadAction<Payload>): void => {
    if (state.snapshot) apply(state.snapshot, payload);
    state.stamp = null;
    state.edits += 1;
  };
}

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    snapshotReceived(
      state,
      {payload}: PayloadAction<{snapshot: Snapshot; stamp: string}>,
    ) {
      state.snapshot = payload.snapshot;
      state.stamp = payload.stamp;
    },
    linkSaved: edit<Link>(({links}, link) => {
      const at = links.findIndex(
        ({municipalityId}) => municipalityId === link.municipalityId,
      );
      links[at < 0 ? links.length : at] = link;
    }),
    linkRemoved: edit<string>((snapshot, linkId) => {
      snapshot.links = snapshot.links.filter(({id}) => id !== linkId);
    }),
    prefsSaved: edit<Prefs>((snapshot, prefs) => {
      snapshot.prefs = prefs;
    }),
    userSaved: edit<User>((snapshot, user) => {
      snapshot.user = user;
    }),
  },
});

export const {snapshotReceived, linkSaved, linkRemoved, prefsSaved, userSaved} =
  accountSlice.actions;
