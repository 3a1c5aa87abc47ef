import {formatCents} from '@guiche/core/money/cents';
import {PARTS} from '@guiche/core/payments/breakdowns';
import type {SlipItem as Item} from '@guiche/core/records/taxes';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Stack} from '@/components/atoms/Stack';
import {Text} from '@/components/atoms/Text';
import {Fact} from '@/components/molecules/Fact';
import {useAppSelector} from '@/hooks/store';
import {dotted, formatDay} from '@/i18n/format';
import {selectRecord} from '@/store/records/selectors';
import {useInstalment} from '../use-instalment';

/** One debt as the slip charges it. Parts that are zero are left out. */
export function SlipItem({item}: {item: Item}): ReactElement {
  const {t} = useTranslation('slips');
  const place = useAppSelector(state => {
    const {relationshipId = ''} =
      selectRecord(state, 'debts', item.debtId) ?? {};
    return selectRecord(state, 'relationships', relationshipId)?.label;
  });
  const instalment = useInstalment(item.debtId);
  const parts = PARTS.filter(part => item[part] > 0);
  return (
    <Stack accessible gap="xs">
      <Text variant="strong">{dotted(item.description, instalment)}</Text>
      <Text variant="small" tone="secondary">
        {dotted(t('items.due', {day: formatDay(item.dueDate)}), place)}
      </Text>
      {parts.map(part => {
        const off = part === 'discountCents';
        return (
          <Fact
            key={part}
            label={t(`parts.${part}`)}
            value={formatCents(off ? -item[part] : item[part])}
            tone={off ? 'paid' : undefined}
          />
        );
      })}
      {parts.length > 1 && (
        <Fact
          label={t('items.subtotal')}
          value={formatCents(item.amountCents)}
        />
      )}
    </Stack>
  );
}
