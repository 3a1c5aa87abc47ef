import type {Slip} from '@guiche/core/api/records';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Amount} from '@/components/atoms/Amount';
import {Card} from '@/components/atoms/Card';
import {Divider} from '@/components/atoms/Divider';
import {IconTile} from '@/components/atoms/IconTile';
import {Stack} from '@/components/atoms/Stack';
import {Text} from '@/components/atoms/Text';
import {useSlipFacts} from '../use-slip-facts';
import {DocumentButton} from './DocumentButton';
import {PayeeNote} from './PayeeNote';

export function PaidSlip({slip}: {slip: Slip}): ReactElement {
  const {t} = useTranslation('slips');
  const {when} = useSlipFacts(slip);
  return (
    <Card gap="lg">
      <Stack accessible role="alert" align="center">
        <IconTile large name="check-circle" tone="paid" />
        <Stack gap="xs" align="center">
          <Text variant="subheading" tone="paid" heading={2} center>
            {t('paid.title')}
          </Text>
          <Amount variant="display" cents={slip.amountCents} />
          <Text variant="small" tone="secondary" center>
            {when}
          </Text>
        </Stack>
      </Stack>
      <Divider />
      <PayeeNote payee={slip.payee} label={t('payee.paid')} />
      <DocumentButton variant="primary" document="slipReceipt" record={slip} />
    </Card>
  );
}
