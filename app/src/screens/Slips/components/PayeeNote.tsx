import type {Payee} from '@guiche/core/api/records';
import {formatTaxId} from '@guiche/core/documents/tax-id';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconTile} from '@/components/atoms/IconTile';
import {Stack} from '@/components/atoms/Stack';
import {Text} from '@/components/atoms/Text';
import {useTheme} from '@/theme/theme';

export function PayeeNote({
  payee,
  label,
}: {
  payee: Payee;
  label: string;
}): ReactElement {
  const {t} = useTranslation('slips');
  const {cramped} = useTheme();
  return (
    <Stack accessible row>
      {!cramped && <IconTile name="account-balance" />}
      <Stack grow gap="none">
        <Text variant="label" tone="secondary">
          {label}
        </Text>
        <Text variant="strong">{payee.name}</Text>
        <Text variant="small" tabular>
          {t('payee.cnpj', {cnpj: formatTaxId(payee.cnpj)})}
        </Text>
      </Stack>
    </Stack>
  );
}
