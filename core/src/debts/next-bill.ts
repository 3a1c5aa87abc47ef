import type {Debt, Offer} from '../api/records';
import {byDueDate, type Calendar, isPayable} from './calendar';

/** The payable debt that fell, or falls, due first. Suspended ones can wait. */
export function nextBillOf(
  debts: readonly Debt[],
  calendar: Calendar,
): Debt | null {
  let next: Debt | null = null;
  for (const debt of debts) {
    if (debt.suspended || !isPayable(debt, calendar)) continue;
    if (!next || byDueDate(debt, next) < 0) next = debt;
  }
  return next;
}

/** Offers within their deadline whose every instalment is payable, soonest first. */
export function openOffersOf(
  offers: readonly Offer[],
  debts: readonly Debt[],
  calendar: Calendar,
): Offer[] {
  const current = offers.filter(offer => {
    const today = calendar[offer.municipalityId];
    return today !== undefined && offer.validUntil >= today;
  });
  if (current.length === 0) return [];
  const payable = new Set(
    debts.filter(debt => isPayable(debt, calendar)).map(debt => debt.id),
  );
  return current
    .filter(offer => offer.debtIds.every(id => payable.has(id)))
    .sort(
      (a, b) =>
        Number(a.validUntil > b.validUntil) -
          Number(a.validUntil < b.validUntil) || b.savingCents - a.savingCents,
    );
}

export function offerFor(debt: Debt, offers: readonly Offer[]): Offer | null {
  return offers.find(offer => offer.debtIds.includes(debt.id)) ?? null;
}
