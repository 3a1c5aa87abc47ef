import type {Slip} from '@guiche/core/api/records';
import {formatCents} from '@guiche/core/money/cents';
import type {ReactElement} from 'react';
import {Amount} from '@/components/atoms/Amount';
import {Badge} from '@/components/atoms/Badge';
import {Stack} from '@/components/atoms/Stack';
import {RowCard} from '@/components/molecules/RowCard';
import {spoken} from '@/i18n/format';
import {useSlipFacts} from '../use-slip-facts';

interface Props {
  slip: Slip;
  onOpen: (slipId: string) => void;
}

export function SlipCard({slip, onOpen}: Props): ReactElement {
  const {subject, city, when, badge} = useSlipFacts(slip);
  const amount = formatCents(slip.amountCents);
  return (
    <RowCard
      title={subject}
      subtitle={city}
      detail={when}
      label={spoken(subject, city, when, amount, badge.label)}
      onPress={() => onOpen(slip.id)}>
      <Stack row wrap gap="sm" justify="space-between">
        <Amount variant="subheading" cents={slip.amountCents} />
        <Badge {...badge} />
      </Stack>
    </RowCard>
  );
}
