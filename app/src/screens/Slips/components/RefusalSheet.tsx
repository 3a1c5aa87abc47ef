import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/atoms/Button';
import {Text} from '@/components/atoms/Text';
import {Sheet} from '@/components/molecules/Sheet';
import {useAppSelector} from '@/hooks/store';
import {useSync} from '@/hooks/sync';
import {problemText} from '@/i18n/messages';
import type {ApiError, ErrorCode} from '@/services/result';
import {selectDebtsOf} from '../selectors';
import {CityContacts} from './CityContacts';

type NextStep = 'retry' | 'refresh' | 'contact' | 'choose';

/** Anything else is a passing fault, and asking again is safe. */
const NEXT_STEPS: Partial<Record<ErrorCode, NextStep>> = {
  not_found: 'refresh',
  invalid_request: 'refresh',
  debt_not_payable: 'refresh',
  offer_expired: 'refresh',
  payment_under_review: 'contact',
  amount_outdated: 'contact',
  slip_rejected: 'contact',
  service_not_offered: 'contact',
  municipality_unavailable: 'contact',
  mixed_municipalities: 'choose',
  amount_too_large: 'choose',
  too_large: 'choose',
};

interface Props {
  error: ApiError;
  debtIds: string[];
  busy: boolean;
  onRetry: () => void;
  onClose: () => void;
}

export function RefusalSheet(props: Props): ReactElement {
  const {error, debtIds, onClose} = props;
  const {t} = useTranslation('slips');
  const sync = useSync();
  const municipalityId = useAppSelector(
    state => selectDebtsOf(state, debtIds)[0]?.municipalityId,
  );
  const step = NEXT_STEPS[error.code] ?? 'retry';
  const actions = {
    retry: props.onRetry,
    refresh: () => sync.refresh().then(onClose),
    contact: onClose,
    choose: onClose,
  };

  return (
    <Sheet visible title={t('issue.failed')} onClose={onClose}>
      <Text role="alert">{problemText(error)}</Text>
      {(step === 'retry' || step === 'refresh') && (
        <Text variant="small" tone="secondary">
          {t(`issue.advice.${step}`)}
        </Text>
      )}
      {step === 'contact' && municipalityId && (
        <CityContacts municipalityId={municipalityId} />
      )}
      <Button
        label={t(`issue.next.${step}`)}
        busy={props.busy || sync.refreshing}
        onPress={actions[step]}
      />
    </Sheet>
  );
}
