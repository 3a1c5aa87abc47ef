import type {Link} from '@guiche/core/api/municipalities';
import {createSelector} from '@reduxjs/toolkit';
import type {ApiError} from '@/services/result';
import {selectLinks} from '../account/selectors';
import type {RootState} from '../types';

export const selectOnline = ({sync}: RootState): boolean =>
  sync.hasNetwork && sync.error?.code !== 'offline';

export const selectSyncError = ({sync}: RootState): ApiError | null =>
  sync.error ?? Object.values(sync.cityErrors)[0] ?? null;

/** Cities whose records are old although the server answers. */
export const selectStaleLinks = createSelector(
  [selectLinks, (state: RootState) => state.sync.cityErrors],
  (links, errors): Link[] =>
    links.filter(link => !link.reachable || link.municipalityId in errors),
);

/** When one city's records, or the oldest city's, were last known to be true. */
export function selectLastUpdated(
  state: RootState,
  municipalityId?: string,
): string | null {
  const times = selectLinks(state)
    .filter(link => !municipalityId || link.municipalityId === municipalityId)
    .flatMap(link => {
      const cachedAt = state.sync.currentAt[link.municipalityId];
      if (!cachedAt) return [];
      return link.reachable ? [cachedAt] : [cachedAt, link.reachedAt];
    });
  return times.sort((a, b) => Date.parse(a) - Date.parse(b))[0] ?? null;
}
