import fc from 'fast-check';
import {expect, test} from 'vitest';
import {addDays} from '../dates/day';
import {sumCents} from '../money/cents';
import {filterDebts} from './filter';
import {groupDebts} from './groups';
import {nextBillOf, openOffersOf} from './next-bill';
import {currentSelection, extendSelection} from './selection';
import {tenthsOfPercent, totalsOf} from './totals';

// Acre is still on the day before.
const calendar = {east: '2027-03-10', acre: '2027-03-09'};
const day = fc.integer({min: -40, max: 40}).map(n => addDays('2027-03-10', n));
const rarely = fc.constantFrom(false, false, false, true);
const debts = fc.uniqueArray(
  fc.record({
    id: fc.uuid(),
    municipalityId: fc.constantFrom('east', 'acre'),
    relationshipId: fc.constantFrom('house', 'shop'),
    taxType: fc.constantFrom('IPTU', 'ISS', 'other'),
    description: fc.constantFrom('A', 'B'),
    amountCents: fc.integer({min: 1, max: 99_999_999_999}),
    status: fc.constantFrom('pending', 'pending', 'paid', 'canceled'),
    dueDate: day,
    amountValidUntil: day,
    suspended: rarely,
    underReview: rarely,
  }),
  {selector: debt => debt.id, maxLength: 40, size: 'max'},
);
const forAnyDebts = check =>
  fc.assert(fc.property(debts, check), {seed: 2027, numRuns: 200});

const late = debt =>
  debt.status === 'pending' && debt.dueDate < calendar[debt.municipalityId];
const payable = debt =>
  debt.status === 'pending' &&
  !debt.underReview &&
  debt.amountValidUntil >= calendar[debt.municipalityId];
const aDebt = (id, changes = {}) => ({
  ...{id, municipalityId: 'east', status: 'pending', amountCents: 100},
  ...{dueDate: '2027-04-01', amountValidUntil: '2027-04-01', ...changes},
});

test.each([
  [100, 500, 200],
  [1, 3, 333],
  [2, 3, 667],
  [35, 10_000, 4],
  [0, 0, 0],
  [250_000_000_000_000, 500_000_000_000_000, 500],
])('%d of %d is %d tenths of a percent', (part, whole, tenths) => {
  expect(tenthsOfPercent(part, whole)).toBe(tenths);
});

test('totals count every cent once, and each share is the nearest tenth', () =>
  forAnyDebts(all => {
    for (const [status, total] of Object.entries(totalsOf(all))) {
      const own = all.filter(debt => debt.status === status);
      expect(total).toMatchObject({cents: sumCents(own), count: own.length});
      const exact = (1000 * total.cents) / (sumCents(all) || 1);
      expect(Math.abs(total.tenths - exact)).toBeLessThan(0.500001);
    }
  }));

test('groups hold each debt once, overdue first, whatever the input order', () =>
  forAnyDebts(all => {
    const groups = groupDebts(all, calendar);
    const listed = groups.flatMap(group => group.debts);
    expect(listed).toHaveLength(all.length);
    expect(new Set(listed)).toEqual(new Set(all));
    expect(sumCents(groups)).toBe(sumCents(all));
    expect(listed.slice(0, all.filter(late).length).every(late)).toBe(true);
    const coming = listed
      .filter(debt => debt.status === 'pending' && !late(debt))
      .map(debt => debt.dueDate);
    expect(coming).toEqual(coming.toSorted());
    expect(groupDebts(all.toReversed(), calendar)).toEqual(groups);
  }));

test('filters combine, and pending includes overdue', () =>
  forAnyDebts(all => {
    const relationships = new Map([['shop', {taxpayer: {document: 'X'}}]]);
    const only = filter => filterDebts(all, filter, {calendar, relationships});
    expect(only({})).toEqual(all);
    expect(only({status: 'overdue'})).toEqual(all.filter(late));
    expect(only({status: 'pending', taxType: 'ISS'})).toEqual(
      all.filter(debt => debt.status === 'pending' && debt.taxType === 'ISS'),
    );
    expect(only({taxpayer: 'X', municipalityId: 'acre'})).toEqual(
      all.filter(
        debt =>
          debt.relationshipId === 'shop' && debt.municipalityId === 'acre',
      ),
    );
  }));

test('the next bill is the earliest that can be paid and is not suspended', () =>
  forAnyDebts(all => {
    const due = all.filter(debt => payable(debt) && !debt.suspended);
    const bill = nextBillOf(all, calendar);
    expect(bill?.dueDate).toBe(due.map(debt => debt.dueDate).sort()[0]);
    expect(bill === null || due.includes(bill)).toBe(true);
  }));

test("a selection takes the payable debts of the first one's city, once", () =>
  forAnyDebts(all => {
    const city = all.find(payable)?.municipalityId;
    const wanted = all.filter(
      one => payable(one) && one.municipalityId === city,
    );
    const result = extendSelection([], [...all, ...all], calendar);
    expect(result.selected).toEqual(wanted);
    expect(result.obstacle === null).toBe(wanted.length === all.length);
  }));

test('a selection stops at what one slip holds', () => {
  const many = Array.from({length: 501}, (_, index) => aDebt(String(index)));
  const {selected, obstacle} = extendSelection([], many, calendar);
  expect([selected.length, obstacle]).toEqual([500, 'too_many']);
});

test('a selection drops what was paid or removed, and takes new amounts', () => {
  const now = [aDebt('a', {status: 'paid'}), aDebt('b', {amountCents: 7})];
  const byId = new Map(now.map(debt => [debt.id, debt]));
  expect(currentSelection(['a', 'b', 'c'], byId, calendar)).toEqual([now[1]]);
});

test('an offer is open through its last day, while every instalment is unpaid', () => {
  const all = [aDebt('a'), aDebt('b'), aDebt('c', {status: 'paid'})];
  const offers = [
    {validUntil: '2027-03-10', debtIds: ['a', 'b']},
    {validUntil: '2027-03-09', debtIds: ['a', 'b']},
    {validUntil: '2027-03-20', debtIds: ['a', 'c']},
  ].map(offer => ({...offer, municipalityId: 'east'}));
  expect(openOffersOf(offers, all, calendar)).toEqual([offers[0]]);
});
