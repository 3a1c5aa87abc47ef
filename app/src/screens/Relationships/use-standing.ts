import type {Debt, Relationship} from '@guiche/core/api/records';
import {financialStatusOf} from '@guiche/core/debts/standing';
import {weakMapMemoize} from '@reduxjs/toolkit';
import {useTranslation} from 'react-i18next';
import type {Props as BadgeProps} from '@/components/atoms/Badge';
import {useAppSelector} from '@/hooks/store';
import {selectToday} from '@/store/clock/selectors';
import {selectRecords, selectRecordsLoaded} from '@/store/records/selectors';

const LOOKS = {
  regular: {tone: 'paid', icon: 'check-circle'},
  pending: {tone: 'pending', icon: 'schedule'},
  overdue: {tone: 'overdue', icon: 'error-outline'},
} as const;

const byRelationship = weakMapMemoize((debts: Debt[]) => {
  const index = new Map<string, Debt[]>();
  for (const debt of debts) {
    const own = index.get(debt.relationshipId) ?? [];
    own.push(debt);
    index.set(debt.relationshipId, own);
  }
  return index;
});

/** From the cached debts, so that it turns overdue at midnight even offline. */
export function useStanding(relationship: Relationship): Required<BadgeProps> {
  const {t} = useTranslation('relationships');
  const {id, municipalityId: city} = relationship;
  const status = useAppSelector(state => {
    if (!selectRecordsLoaded(state, 'debts', city)) {
      return relationship.financialStatus;
    }
    const debts = byRelationship(selectRecords(state, 'debts', city)).get(id);
    return financialStatusOf(debts ?? [], selectToday(state, city));
  });
  return {...LOOKS[status], label: t(`status.${status}`)};
}
