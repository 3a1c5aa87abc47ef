import {formatDay} from '@guiche/core/dates/day';
import {formatCents} from '@guiche/core/money/cents';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/atoms/Button';
import {RowCard} from '@/components/molecules/RowCard';
import {OfflineReason} from '@/components/organisms/OfflineReason';
import {RecordList} from '@/components/organisms/RecordList';
import {useOlderInvoices} from './use-older-invoices';

export function InvoiceList({
  municipalityId,
}: {
  municipalityId: string;
}): ReactElement {
  const {t} = useTranslation('invoices');
  const navigation = useNavigation();
  const older = useOlderInvoices(municipalityId);
  return (
    <RecordList
      collection="invoices"
      municipalityId={municipalityId}
      select={older.appendTo}
      onEndReached={older.loadMore}
      footer={
        older.remain && (
          <>
            <Button
              variant="secondary"
              label={t('older')}
              busy={older.busy}
              disabled={!older.online}
              onPress={older.loadMore}
            />
            <OfflineReason />
          </>
        )
      }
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
          onPress={() => navigation.navigate('Invoice', {invoiceId: item.id})}
        />
      )}
    />
  );
}
