import type {Debt} from '@guiche/core/api/records';
import type {ReactElement} from 'react';
import {Amount} from '@/components/atoms/Amount';
import {Badge} from '@/components/atoms/Badge';
import {Stack} from '@/components/atoms/Stack';
import {Text} from '@/components/atoms/Text';
import type {DebtFacts} from '../use-debt-facts';

interface Props {
  debt: Debt;
  facts: DebtFacts;
}

export function DebtSummary({debt, facts}: Props): ReactElement {
  return (
    <Stack gap="sm">
      <Stack gap="xs">
        <Text variant="subheading">{debt.description}</Text>
        <Text variant="small" tone="secondary">
          {facts.details}
        </Text>
      </Stack>
      <Stack row wrap gap="sm" justify="space-between">
        <Amount variant="display" cents={debt.amountCents} />
        <Stack style={{maxWidth: '100%'}}>
          <Badge {...facts.badge} />
        </Stack>
      </Stack>
    </Stack>
  );
}
