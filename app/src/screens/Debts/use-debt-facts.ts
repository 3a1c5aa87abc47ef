import type {Debt} from '@guiche/core/api/records';
import {type Day, daysBetween} from '@guiche/core/dates/day';
import {isOverdue} from '@guiche/core/debts/standing';
import {isCompany} from '@guiche/core/documents/tax-id';
import {formatCents} from '@guiche/core/money/cents';
import {fold} from '@guiche/core/text/fold';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import type {Props as BadgeProps} from '@/components/atoms/Badge';
import {useCityLabel} from '@/components/organisms/use-city-label';
import {useAppSelector} from '@/hooks/store';
import {dotted, formatDay, spoken} from '@/i18n/format';
import {selectToday} from '@/store/clock/selectors';
import {selectRecord} from '@/store/records/selectors';
import {selectTaxpayers} from './selectors';

type T = TFunction<'debts'>;

const SOON_DAYS = 7;

export interface DebtFacts {
  /** What it is for: tax, year, instalment, place, city and taxpayer. */
  details: string;
  badge: BadgeProps;
  /** In the order of a row, since voice control matches what is seen. */
  label: string;
}

export function instalmentOf(debt: Debt, t: T): string | null {
  const {instalment: number, instalmentCount: total} = debt;
  if (number === null) return null;
  return total ? t('instalmentOf', {number, total}) : t('instalment', {number});
}

const wordsOf = (text: string): string[] => fold(text).split(/[^a-z0-9]+/);

/** Null when the description says it already. */
export function unsaidInstalmentOf(debt: Debt, t: T): string | null {
  const said = wordsOf(debt.description);
  const saysIt =
    said.includes('parcela') && said.map(Number).includes(debt.instalment ?? 0);
  return saysIt ? null : instalmentOf(debt, t);
}

/** The tax, year and instalment, less what the description says already. */
function kindOf(debt: Debt, t: T): string {
  const said = wordsOf(debt.description);
  const tax = debt.taxType === 'other' ? '' : debt.taxType;
  const unsaid = [tax, String(debt.year)].filter(
    word => word && !said.includes(fold(word)),
  );
  return dotted(unsaid.join(' '), unsaidInstalmentOf(debt, t));
}

function badgeOf(debt: Debt, today: Day, t: T): BadgeProps {
  const day = formatDay(debt.dueDate);
  if (debt.status !== 'pending') {
    return {tone: debt.status, label: t(`due.${debt.status}`, {day})};
  }
  if (debt.underReview) return {tone: 'pending', label: t('due.underReview')};
  if (debt.suspended) return {tone: 'canceled', label: t('due.suspended')};
  if (isOverdue(debt, today)) {
    return {tone: 'overdue', label: t('due.overdue', {day})};
  }
  const count = daysBetween(today, debt.dueDate);
  const label =
    count > SOON_DAYS ? t('due.later', {day}) : t('due.soon', {count});
  return {tone: 'pending', label};
}

export function useDebtFacts(debt: Debt): DebtFacts {
  const {t} = useTranslation('debts');
  const city = useCityLabel(debt.municipalityId);
  const today = useAppSelector(state =>
    selectToday(state, debt.municipalityId),
  );
  const several = useAppSelector(state => selectTaxpayers(state).length > 1);
  const relationship = useAppSelector(state =>
    selectRecord(state, 'relationships', debt.relationshipId),
  );
  const owner = relationship?.taxpayer;
  const named = owner && (several || isCompany(owner.document));
  const taxpayer = named && owner.name !== relationship.label ? owner.name : '';
  const details = dotted(kindOf(debt, t), relationship?.label, city, taxpayer);
  const badge = badgeOf(debt, today, t);
  const amount = formatCents(debt.amountCents);
  const label = spoken(debt.description, amount, details, badge.label);
  return {details, badge, label};
}
