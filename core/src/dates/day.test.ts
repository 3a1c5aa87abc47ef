import {afterEach, describe, expect, test, vi} from 'vitest';
import {addDays, clockIn, dayIn, daysBetween, formatDay} from './day';

afterEach(() => vi.unstubAllEnvs());

describe.for([
  'UTC',
  'America/Sao_Paulo',
  'America/Rio_Branco',
  'America/New_York',
  'Pacific/Kiritimati',
])('on a machine in %s', machineZone => {
  test.for([
    ['America/Noronha', '02'],
    ['America/Sao_Paulo', '03'],
    ['America/Manaus', '04'],
    ['America/Rio_Branco', '05'],
  ])('the day ends in %s at %s:00 UTC, summer or not', ([zone, hour]) => {
    vi.stubEnv('TZ', machineZone);
    for (const month of ['2027-02', '2027-07']) {
      const midnight = new Date(`${month}-11T${hour}:00:00Z`);
      expect(dayIn(zone, new Date(midnight - 1))).toBe(`${month}-10`);
      expect(dayIn(zone, midnight)).toBe(`${month}-11`);
    }
  });

  test('days are counted and shown whole, across clock changes', () => {
    vi.stubEnv('TZ', machineZone);
    for (let count = -800; count < 4000; count++) {
      const utc = new Date(Date.UTC(2018, 10, 4 + count));
      const day = utc.toISOString().slice(0, 10);
      expect(addDays('2018-11-04', count)).toBe(day);
      expect(daysBetween('2018-11-04', day)).toBe(count);
    }
    expect(formatDay('2027-02-10')).toBe('10/02/2027');
  });
});

test('every zone has the day that its clock shows, at every hour', () => {
  for (const zone of Intl.supportedValuesOf('timeZone')) {
    const instants = [0, 6].flatMap(month =>
      Array.from(
        {length: 24},
        (_, hour) => new Date(Date.UTC(2027, month, 31, hour)),
      ),
    );
    expect(
      instants.map(instant => dayIn(zone, instant)),
      zone,
    ).toEqual(instants.map(instant => clockIn(zone, instant).day));
  }
});
