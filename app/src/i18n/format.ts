import {clockIn, formatDay} from '@guiche/core/dates/day';
import {i18n} from './i18n';

/** In a municipality's time zone, or the phone's when none is given. */
export function formatInstant(instant: string, timeZone?: string): string {
  const {day, time} = clockIn(timeZone, new Date(instant));
  return i18n.t('instant', {day: formatDay(day), time});
}

/** From `YYYY-MM`. */
export function formatMonth(month: string): string {
  const name = i18n.t('monthNames').split(' ')[Number(month.slice(5)) - 1];
  return i18n.t('month', {name: name ?? '', year: month.slice(0, 4)});
}

export function formatPercent(tenths: number): string {
  return i18n.t('percent', {
    whole: Math.floor(tenths / 10),
    tenth: tenths % 10,
  });
}

export function cityLabel(city: {name: string; state: string}): string {
  return `${city.name}/${city.state}`;
}

type Parts = (string | false | null | undefined)[];

/** Facts side by side on one line. */
export function dotted(...parts: Parts): string {
  return parts.filter(Boolean).join(' · ');
}

/** Facts as one label for a screen reader, which pauses at commas. */
export function spoken(...parts: Parts): string {
  return parts.filter(Boolean).join(', ');
}
