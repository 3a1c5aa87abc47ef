import type {SignatureRequest} from '@guiche/core/api/records';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '@/components/atoms/Badge';

const TONES = {
  pending: 'pending',
  signed: 'paid',
  declined: 'canceled',
  expired: 'overdue',
} as const;

export function StateBadge({
  state,
}: Pick<SignatureRequest, 'state'>): ReactElement {
  const {t} = useTranslation('signatures');
  return <Badge tone={TONES[state]} label={t(`state.${state}`)} />;
}
