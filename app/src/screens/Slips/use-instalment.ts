import {useTranslation} from 'react-i18next';
import {useAppSelector} from '@/hooks/store';
import {unsaidInstalmentOf} from '@/screens/Debts/use-debt-facts';
import {selectRecord} from '@/store/records/selectors';

/** A carnê's debts share a description, and a slip's items carry no number. */
export function useInstalment(debtId: string | undefined): string | null {
  const {t} = useTranslation('debts');
  const debt = useAppSelector(state =>
    selectRecord(state, 'debts', debtId ?? ''),
  );
  return debt ? unsaidInstalmentOf(debt, t) : null;
}
