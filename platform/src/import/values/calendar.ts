import {day as daySchema} from '@guiche/core/contract/fields';
import type {Day} from '@guiche/core/dates/day';
import {fold} from '@guiche/core/text/fold';
import {quote, Unreadable} from '../problems';

export const DATE_ORDERS = ['day-first', 'month-first'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

export interface WrittenDay {
  day: Day;
  /**
   * `plain` starts with the year or names the month. `proof` has a day above
   * 12, `either` reads the same both ways, and the other two do not.
   */
  form: 'plain' | 'proof' | 'either' | 'padded' | 'unpadded';
}

const MONTHS =
  'jan fev|feb mar abr|apr mai|may jun jul ago|aug set|sep out|oct nov dez|dec'
    .split(' ')
    .map(names => new RegExp(`^(${names})`));
const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const YEAR_LAST = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4}|\d\d)$/;
const NAMED =
  /^(\d\d?)o?(?: de |[-/ ])([a-z]{3,9})\.?(?: de |[-/ ])(\d{4}|\d\d)$/;

function dayOf(year = '', month = '', date = ''): Day | null {
  const century = year.length === 4 ? '' : year < '70' ? '20' : '19';
  const day = `${century}${year}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`;
  const real =
    day >= '1901' && day < '2200' && daySchema.safeParse(day).success;
  return real ? day : null;
}

function plainDay(text: string, order: DateOrder): Day | null {
  const iso = YEAR_FIRST.exec(text);
  if (iso) return dayOf(iso[1], iso[2], iso[3]);
  const [, date, name, year] = NAMED.exec(fold(text)) ?? [];
  if (name) {
    const month = MONTHS.findIndex(names => names.test(name)) + 1;
    return dayOf(year, String(month), date);
  }
  if (!/^\d{8}$/.test(text)) return null;
  const yearFirst = dayOf(text.slice(0, 4), text.slice(4, 6), text.slice(6));
  const pairs = [text.slice(0, 2), text.slice(2, 4)];
  if (order === 'day-first') pairs.reverse();
  const yearLast = dayOf(text.slice(4), ...pairs);
  // No month is 19, 20 or 21, so at most one of them is a date.
  return yearFirst ?? yearLast;
}

export function readWrittenDay(
  text: string,
  order: DateOrder = 'day-first',
): WrittenDay {
  const [, first = '', second = '', year] = YEAR_LAST.exec(text) ?? [];
  const [date, month] =
    order === 'day-first' ? [first, second] : [second, first];
  const day = year ? dayOf(year, month, date) : plainDay(text, order);
  if (!day) {
    throw new Unreadable(
      dayOf(year, date, month)
        ? `${quote(text)} is not a ${order} date. If the whole file has the other order, say so with --dates.`
        : `${quote(text)} is not a date such as 31/01/2027 or 2027-01-31.`,
    );
  }
  if (!year) return {day, form: 'plain'};
  if (Number(date) === Number(month)) return {day, form: 'either'};
  if (Number(date) > 12) return {day, form: 'proof'};
  return {day, form: (first + second).length === 4 ? 'padded' : 'unpadded'};
}
