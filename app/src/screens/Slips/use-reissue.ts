import type {Slip} from '@guiche/core/api/records';
import {sameIds} from '@guiche/core/payments/same-ids';
import {shallowEqual} from 'react-redux';
import {useAppSelector} from '@/hooks/store';
import {selectToday} from '@/store/clock/selectors';
import {selectRecord} from '@/store/records/selectors';
import {selectDebtsOf, selectQuote, type SlipChoice} from './selectors';

export interface Reissue {
  /** The slip's debts that are still owed, under its offer while that holds. */
  choice: SlipChoice;
  amountCents: number;
  underReview: boolean;
}

export function useReissue(slip: Slip): Reissue {
  const owed = useAppSelector(
    state =>
      selectDebtsOf(state, slip.debtIds).filter(
        debt => debt.status === 'pending',
      ),
    shallowEqual,
  );
  const offerId = useAppSelector(state => {
    const offer = selectRecord(state, 'offers', slip.offerId ?? '');
    const holds =
      offer &&
      offer.validUntil >= selectToday(state, slip.municipalityId) &&
      sameIds(
        offer.debtIds,
        owed.map(debt => debt.id),
      );
    return holds ? offer.id : undefined;
  });
  const choice = {debtIds: owed.map(debt => debt.id), offerId};
  const amountCents = useAppSelector(
    state => selectQuote(state, choice)?.amountCents ?? 0,
  );
  return {
    choice,
    amountCents,
    underReview: owed.some(debt => debt.underReview),
  };
}
