import type {RootState} from '../types';
import type {Phase, Session} from './slice';

export const selectSession = (state: RootState): Session =>
  state.session.current;

export const selectPhase = (state: RootState): Phase =>
  selectSession(state).phase;
