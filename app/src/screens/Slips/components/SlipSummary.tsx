import type {Slip} from '@guiche/core/api/records';
import type {ReactElement} from 'react';
import {Amount} from '@/components/atoms/Amount';
import {Badge} from '@/components/atoms/Badge';
import {Stack} from '@/components/atoms/Stack';
import {Text} from '@/components/atoms/Text';
import {dotted} from '@/i18n/format';
import {useSlipFacts} from '../use-slip-facts';

export function SlipSummary({slip}: {slip: Slip}): ReactElement {
  const {subject, city, when, badge} = useSlipFacts(slip);
  return (
    <Stack accessible gap="xs">
      <Badge {...badge} />
      <Amount variant="display" cents={slip.amountCents} />
      <Text variant="smallStrong">{when}</Text>
      <Text variant="small" tone="secondary">
        {dotted(subject, city)}
      </Text>
    </Stack>
  );
}
