import {addDays as addLocalDays} from 'date-fns/addDays';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';

/** A calendar day, `YYYY-MM-DD`. Days compare correctly as strings. */
export type Day = string;

export const BRASILIA = 'America/Sao_Paulo';

const clockFormats = new Map<string | undefined, Intl.DateTimeFormat>();

function clockFormatFor(timeZone: string | undefined): Intl.DateTimeFormat {
  let format = clockFormats.get(timeZone);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
    clockFormats.set(timeZone, format);
  }
  return format;
}

/** The day and `HH:MM` of an instant in a zone; with none, in the device's. */
export function clockIn(
  timeZone: string | undefined,
  instant: Date,
): {day: Day; time: string} {
  const parts = clockFormatFor(timeZone).formatToParts(instant);
  const read = (...types: string[]): (string | undefined)[] =>
    types.map(type => parts.find(part => part.type === type)?.value);
  return {
    day: read('year', 'month', 'day').join('-'),
    time: read('hour', 'minute').join(':'),
  };
}

/** The day that an instant falls on in a municipality's time zone. */
export function dayIn(timeZone: string, instant: Date): Day {
  // The Americas are 0 to 10 hours behind UTC, so from then on they share its
  // day. Starting Intl takes a tenth of the app's start.
  if (timeZone.startsWith('America/') && instant.getUTCHours() >= 10) {
    return instant.toISOString().slice(0, 10);
  }
  return clockIn(timeZone, instant).day;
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
