import {BRASILIA, dayIn, type Day} from '@guiche/core/dates/day';
import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {millisecondsInMinute} from 'date-fns/constants';
import {shallowEqual} from 'react-redux';
import {selectLinks} from '../account/selectors';
import type {RootState} from '../types';

/** The server's time in milliseconds, rounded down to the minute. */
export function selectNow({clock}: RootState): number {
  return (
    Math.floor((clock.phoneMs + clock.offsetMs) / millisecondsInMinute) *
    millisecondsInMinute
  );
}

export const selectTodayByCity = createSelector(
  [selectLinks, selectNow],
  (links, now): Record<string, Day> =>
    Object.fromEntries(
      links.map(({municipalityId, municipality}) => [
        municipalityId,
        dayIn(municipality.profile.timeZone, new Date(now)),
      ]),
    ),
  {memoize: lruMemoize, memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

/** A city that is no longer linked, whose screen is closing, gets Brasília's. */
export function selectToday(state: RootState, municipalityId: string): Day {
  return (
    selectTodayByCity(state)[municipalityId] ??
    dayIn(BRASILIA, new Date(selectNow(state)))
  );
}
