import {i18n} from './i18n';

const formats = new Map<string | undefined, Intl.DateTimeFormat>();

function partsOf(instant: string, timeZone?: string): Record<string, string> {
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formats.set(timeZone, format);
  const parts = format.formatToParts(new Date(instant));
  return Object.fromEntries(parts.map(part => [part.type, part.value]));
}

/** In a municipality's time zone, or the phone's when none is given. */
export function formatInstant(instant: string, timeZone?: string): string {
  const {day, month, year, hour, minute} = partsOf(instant, timeZone);
  return i18n.t('instant', {
    day: `${day}/${month}/${year}`,
    time: `${hour}:${minute}`,
  });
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
