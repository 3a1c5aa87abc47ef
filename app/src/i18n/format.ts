import {clockIn, formatDay as formatBrazilianDay} from '@guiche/core/dates/day';
import {i18n} from './i18n';

/** From a day or a month, `YYYY-MM…`. */
function monthName(date: string): string {
  return i18n.t('monthNames').split(' ')[Number(date.slice(5, 7)) - 1] ?? '';
}

/** English names the month, since many would read 10/02 as October. */
export function formatDay(day: string): string {
  if (i18n.language !== 'en') return formatBrazilianDay(day);
  const month = monthName(day).slice(0, 3);
  return [Number(day.slice(8)), month, day.slice(0, 4)].join(' ');
}

/** In a municipality's time zone, or the phone's when none is given. */
export function formatInstant(instant: string, timeZone?: string): string {
  const {day, time} = clockIn(timeZone, new Date(instant));
  return i18n.t('instant', {day: formatDay(day), time});
}

/** From `YYYY-MM`. */
export function formatMonth(month: string): string {
  return i18n.t('month', {name: monthName(month), year: month.slice(0, 4)});
}

export function formatPercent(tenths: number): string {
  return i18n.t('percent', {
    whole: Math.floor(tenths / 10),
    tenth: tenths % 10,
  });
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
