import type {Day} from '@guiche/core/dates/day';

const offsets = new Map<string, string>();

function offsetOn(timeZone: string, day: Day): string {
  const key = `${timeZone} ${day}`;
  let offset = offsets.get(key);
  if (!offset) {
    const text = new Date(`${day}T15:00:00Z`).toLocaleString('en-US', {
      timeZone,
      timeZoneName: 'longOffset',
    });
    offset = /[+-]\d\d:\d\d/.exec(text)?.[0] ?? 'Z';
    offsets.set(key, offset);
  }
  return offset;
}

/** The instant at which a city's clocks show this `HH:mm:ss`. */
export function instantIn(timeZone: string, day: Day, time: string): Date {
  return new Date(`${day}T${time}${offsetOn(timeZone, day)}`);
}
