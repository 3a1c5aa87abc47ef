import type {Slip} from '@guiche/core/api/records';
import {formatCents} from '@guiche/core/money/cents';
import {changesBetween, sumBreakdowns} from '@guiche/core/payments/breakdowns';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {Banner} from '@/components/molecules/Banner';
import {useAppSelector} from '@/hooks/store';
import {choiceOf, selectNote, selectQuote} from '../selectors';

/** Why the slip's amount is not the one that the list showed. */
export function AmountChange({slip}: {slip: Slip}): ReactElement | null {
  const {t} = useTranslation('slips');
  const quote = useAppSelector(
    state =>
      selectNote(state, slip.id)?.quote ?? selectQuote(state, choiceOf(slip)),
    shallowEqual,
  );
  if (!quote) return null;
  const changes = changesBetween(quote, sumBreakdowns(slip.items)).map(
    ({part, fromCents, toCents}) =>
      t('change.part', {
        part: t(`parts.${part}`),
        from: formatCents(fromCents),
        to: formatCents(toCents),
      }),
  );
  if (changes.length === 0) return null;
  const cause = t('change.cause', {listed: formatCents(quote.amountCents)});
  return (
    <Banner
      tone="warning"
      title={t('change.title')}
      message={[cause, ...changes].join('\n')}
    />
  );
}
