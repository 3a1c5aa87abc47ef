import {expect, test} from 'vitest';
import {alertDayOf} from './due-alert';

const debt = {
  status: 'pending',
  dueDate: '2028-03-02',
  underReview: false,
  amountCents: 100,
};

test.each([
  [1, '2028-03-01'],
  [3, '2028-02-28'],
  [7, '2028-02-24'],
])('a lead of %i days falls on %s', (lead, day) => {
  expect(alertDayOf(debt, lead, '2028-01-01')).toBe(day);
  expect(alertDayOf(debt, lead, day)).toBe(day);
});

test('a missed day is made up for until the due date, and no later', () => {
  expect(alertDayOf(debt, 3, '2028-02-29')).toBe('2028-02-29');
  expect(alertDayOf(debt, 3, '2028-03-02')).toBe('2028-03-02');
  expect(alertDayOf(debt, 3, '2028-03-03')).toBeNull();
});

test.each([
  {status: 'paid'},
  {status: 'canceled'},
  {underReview: true},
  {amountCents: 0},
])('there is no alert for %o', change => {
  expect(alertDayOf({...debt, ...change}, 3, '2028-02-28')).toBeNull();
});
