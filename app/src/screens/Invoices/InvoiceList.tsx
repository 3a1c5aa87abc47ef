import {formatCents} from '@guiche/core/money/cents';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Amount} from '@/components/atoms/Amount';
import {Button} from '@/components/atoms/Button';
import {RowCard} from '@/components/molecules/RowCard';
import {OfflineReason} from '@/components/organisms/OfflineReason';
import {RecordList} from '@/components/organisms/RecordList';
import {formatDay, spoken} from '@/i18n/format';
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
      renderItem={item => {
        const title = t('number', {number: item.number});
        const day = formatDay(item.issuedAt);
        const parties = t('parties', {
          issuer: item.issuerName,
          taker: item.takerName,
        });
        return (
          <RowCard
            title={title}
            subtitle={day}
            detail={parties}
            label={spoken(title, day, parties, formatCents(item.amountCents))}
            onPress={() =>
              navigation.navigate('Invoice', {invoiceId: item.id})
            }>
            <Amount variant="subheading" cents={item.amountCents} />
          </RowCard>
        );
      }}
    />
  );
}
