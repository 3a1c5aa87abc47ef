import type {DebtFilter} from '@guiche/core/debts/filter';
import {TAX_TYPES} from '@guiche/core/records/taxes';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipRow} from '@/components/molecules/ChipRow';
import {PickerChip} from '@/components/molecules/PickerChip';
import {type Props, ScopeChips} from './ScopeChips';

const STANDINGS: NonNullable<DebtFilter['status']>[] = [
  'pending',
  'overdue',
  'paid',
  'canceled',
];

export function DebtFilters(props: Props): ReactElement {
  const {t} = useTranslation('debts');
  const {filter, onFilter} = props;
  return (
    <ChipRow>
      <PickerChip
        label={t('filter.status')}
        allLabel={t('filter.anyStatus')}
        options={STANDINGS.map(value => ({value, label: t(`status.${value}`)}))}
        value={filter.status ?? null}
        onChange={status => onFilter({status})}
      />
      <PickerChip
        label={t('filter.tax')}
        allLabel={t('filter.anyTax')}
        options={TAX_TYPES.map(value => ({
          value,
          label: t(`tax.${value}`),
          detail: t(`taxMeaning.${value}`),
        }))}
        value={filter.taxType ?? null}
        onChange={taxType => onFilter({taxType})}
      />
      <ScopeChips {...props} />
    </ChipRow>
  );
}
