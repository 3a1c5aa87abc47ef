import {newUuid} from '@/services/device/random';
import type {SessionRefusal} from '@/services/transport';
import {wiped} from '../actions';
import {wipeSteps} from '../features';
import type {AppThunk} from '../types';
import {selectSession} from './selectors';
import {sessionChanged, type Session} from './slice';
import {saveSession, type StoredSession} from './stored-session';

type Done = AppThunk<Promise<void>>;

/** Saves first, so a screen never shows a step that a restart would undo. */
export const changeSession =
  (next: Omit<Session, 'deviceId'>): Done =>
  async (dispatch, getState) => {
    const before = selectSession(getState());
    const session = {...next, deviceId: before.deviceId};
    await saveSession(session);
    if (selectSession(getState()).token !== before.token) return;
    dispatch(sessionChanged(session));
  };

/**
 * The one wipe: token, cache, key, files and each feature's own step. The token
 * goes first and at once, which makes the transport drop replies in flight.
 */
export const wipe =
  (next: Omit<Session, 'token' | 'deviceId'> & {deviceId?: string}): Done =>
  async (dispatch, getState, {clearCache}) => {
    const {deviceId} = selectSession(getState());
    const session = {deviceId, ...next, token: null};
    dispatch(sessionChanged(session));
    dispatch(wiped());
    await saveSession({...session, wiping: true});
    const steps = [clearCache, ...wipeSteps].map(async step => step());
    const outcomes = await Promise.allSettled(steps);
    const complete = outcomes.every(({status}) => status === 'fulfilled');
    if (complete && selectSession(getState()) === session) {
      await saveSession(session);
    }
  };

export const endRefusedSession = (code: SessionRefusal): Done =>
  code === 'device_inactive'
    ? wipe({phase: 'binding'})
    : wipe({phase: 'signedOut', expired: true});

export const restoreSession =
  (stored: StoredSession | null): Done =>
  async dispatch => {
    if (!stored) {
      return dispatch(wipe({phase: 'signedOut', deviceId: newUuid()}));
    }
    const {wiping, ...session} = stored;
    if (wiping) await dispatch(wipe(session));
    else dispatch(sessionChanged(session));
  };
