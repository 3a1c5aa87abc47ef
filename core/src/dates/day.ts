import {addDays as addLocalDays} from 'date-fns/addDays';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';

/** A calendar day, `YYYY-MM-DD`. Days compare correctly as strings. */
export type Day = string;

const dayFormats = new Map<string, Intl.DateTimeFormat>();

function dayFormatFor(timeZone: string): Intl.DateTimeFormat {
  let format = dayFormats.get(timeZone);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    dayFormats.set(timeZone, format);
  }
  return format;
}

/** The day that an instant falls on in a municipality's time zone. */
export function dayIn(timeZone: string, instant: Date): Day {
  const parts = dayFormatFor(timeZone).formatToParts(instant);
  return ['year', 'month', 'day']
    .map(type => parts.find(part => part.type === type)?.value)
    .join('-');
}

export function addDays(day: Day, count: number): Day {
  const moved = addLocalDays(parseISO(day), count);
  return formatISO(moved, {representation: 'date'});
}

/** Positive when `to` is later than `from`. */
export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}

/** `31/01/2027`, as on the city's papers, in both languages. */
export function formatDay(day: Day): string {
  return `${day.slice(8, 10)}/${day.slice(5, 7)}/${day.slice(0, 4)}`;
}
