import type {Debt} from '@guiche/core/api/records';
import {formatCents} from '@guiche/core/money/cents';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@/components/atoms/Card';
import {Divider} from '@/components/atoms/Divider';
import {Text} from '@/components/atoms/Text';
import {Fact} from '@/components/molecules/Fact';
import {formatDay} from '@/i18n/format';

export function Breakdown({debt}: {debt: Debt}): ReactElement {
  const {t} = useTranslation('debts', {keyPrefix: 'detail'});
  return (
    <Card>
      <Fact label={t('principal')} value={formatCents(debt.principalCents)} />
      <Fact label={t('interest')} value={formatCents(debt.interestCents)} />
      <Fact label={t('fine')} value={formatCents(debt.fineCents)} />
      <Fact
        label={t('discount')}
        value={formatCents(-debt.discountCents)}
        tone={debt.discountCents > 0 ? 'paid' : 'text'}
      />
      <Divider />
      <Fact strong label={t('total')} value={formatCents(debt.amountCents)} />
      {debt.status === 'pending' && (
        <Text variant="small" tone="secondary">
          {t('validUntil', {day: formatDay(debt.amountValidUntil)})}
        </Text>
      )}
    </Card>
  );
}
