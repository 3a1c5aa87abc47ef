import {formatDay} from '@guiche/core/dates/day';
import {formatCents} from '@guiche/core/money/cents';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowCard} from '@/components/molecules/RowCard';
import {RecordList} from '@/components/organisms/RecordList';

export function InvoiceList({
  municipalityId,
}: {
  municipalityId?: string;
}): ReactElement {
  const {t} = useTranslation('invoices');
  return (
    <RecordList
      collection="invoices"
      municipalityId={municipalityId}
      empty={{icon: 'description', title: t('none'), message: t('noneHint')}}
      renderItem={item => (
        <RowCard
          icon="description"
          title={t('number', {number: item.number})}
          subtitle={`${formatDay(item.issuedAt)} · ${formatCents(item.amountCents)}`}
          detail={t('parties', {
            issuer: item.issuerName,
            taker: item.takerName,
          })}
        />
      )}
    />
  );
}
