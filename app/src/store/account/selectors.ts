import type {Device, Prefs, User} from '@guiche/core/api/account';
import type {Link} from '@guiche/core/api/municipalities';
import type {ServerInfo} from '@guiche/core/api/sync';
import type {RootState} from '../types';

const NO_LINKS: Link[] = [];

export const selectAccountLoaded = (state: RootState): boolean =>
  state.account.snapshot !== null;

export const selectUser = (state: RootState): User | undefined =>
  state.account.snapshot?.user;

export const selectDevice = (state: RootState): Device | undefined =>
  state.account.snapshot?.device;

export const selectPrefs = (state: RootState): Prefs | undefined =>
  state.account.snapshot?.prefs;

export const selectLinks = (state: RootState): Link[] =>
  state.account.snapshot?.links ?? NO_LINKS;

export const selectLink = (
  state: RootState,
  municipalityId: string,
): Link | undefined =>
  selectLinks(state).find(link => link.municipalityId === municipalityId);

export const selectServerInfo = (state: RootState): ServerInfo | null =>
  state.account.snapshot?.server ?? state.session.server;

export const selectIsDemo = (state: RootState): boolean =>
  selectServerInfo(state)?.demo ?? false;

export const selectNotificationCount = (state: RootState): number =>
  state.account.snapshot?.notificationCount ?? 0;
