import type {Slip} from '@guiche/core/api/records';
import {formatPhone} from '@guiche/core/documents/phone';
import type {SlipStanding} from '@guiche/core/payments/slip-standing';
import type {CityProfile} from '@guiche/core/records/city';
import type {TFunction} from 'i18next';
import type {Props as BadgeProps} from '@/components/atoms/Badge';
import {formatDay, formatInstant} from '@/i18n/format';

type T = TFunction<'slips'>;

const BADGES = {
  payable: {tone: 'pending', icon: 'schedule'},
  review: {tone: 'overdue', icon: 'hourglass-empty'},
  paid: {tone: 'paid', icon: 'check-circle'},
  expired: {tone: 'canceled', icon: 'block'},
} as const;

export function badgeOf(slip: Slip, standing: SlipStanding, t: T): BadgeProps {
  const early = standing === 'expired' && slip.retiredBy !== null;
  return {
    ...BADGES[standing],
    label: t(`badge.${early ? 'retired' : standing}`),
  };
}

export function subjectOf({items, offerId}: Slip, t: T): string {
  if (offerId) return t('subject.offer', {count: items.length});
  const first = items[0]?.description ?? '';
  return t('subject.debts', {first, count: items.length - 1});
}

/** The date that matters in the slip's present state. */
export function whenOf(
  slip: Slip,
  standing: SlipStanding,
  timeZone: string | undefined,
  t: T,
): string {
  const {paidAt} = slip;
  if (paidAt) return t('when.paid', {when: formatInstant(paidAt, timeZone)});
  if (slip.retiredBy || slip.review || standing === 'paid') {
    return t('when.issued', {when: formatInstant(slip.issuedAt, timeZone)});
  }
  const day = formatDay(slip.dueDate);
  return t(standing === 'payable' ? 'when.valid' : 'when.expired', {day});
}

export function confirmationOf(city: CityProfile | undefined, t: T): string {
  if (!city) return '';
  const {pixMinutes: minutes, barcodeBusinessDays} = city.confirmation;
  const hours = Math.ceil(minutes / 60);
  return t('confirmation.both', {
    pix:
      minutes < 120
        ? t('confirmation.minutes', {count: minutes})
        : t('confirmation.hours', {count: hours}),
    barcode: t('confirmation.days', {count: barcodeBusinessDays}),
  });
}

export function contactLines(city: CityProfile | undefined): string[] {
  const {phone, email, address, hours} = city?.contacts ?? {};
  return [phone && formatPhone(phone), email, address, hours].flatMap(
    line => line || [],
  );
}
