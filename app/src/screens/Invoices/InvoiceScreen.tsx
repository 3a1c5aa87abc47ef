import type {Invoice} from '@guiche/core/api/records';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Amount} from '@/components/atoms/Amount';
import {Card} from '@/components/atoms/Card';
import {Divider} from '@/components/atoms/Divider';
import {Fact} from '@/components/molecules/Fact';
import {Screen} from '@/components/molecules/Screen';
import {MissingRecord} from '@/components/organisms/MissingRecord';
import {RecordPdf} from '@/components/organisms/pdf/RecordPdf';
import {useAppSelector} from '@/hooks/store';
import {formatDay} from '@/i18n/format';
import type {ScreenProps} from '@/navigation/types';
import {selectRecord} from '@/store/records/selectors';
import type {RootState} from '@/store/types';

function selectInvoice(state: RootState, id: string): Invoice | undefined {
  return (
    selectRecord(state, 'invoices', id) ??
    Object.values(state.olderInvoices)
      .flatMap(pages => pages.items)
      .find(invoice => invoice.id === id)
  );
}

export function InvoiceScreen({route}: ScreenProps<'Invoice'>): ReactElement {
  const {t} = useTranslation('invoices');
  const invoice = useAppSelector(state =>
    selectInvoice(state, route.params.invoiceId),
  );
  if (!invoice) return <MissingRecord title={t('one')} collection="invoices" />;
  return (
    <Screen title={t('number', {number: invoice.number})}>
      <Card>
        <Amount variant="display" cents={invoice.amountCents} />
        <Divider />
        <Fact label={t('issuedAt')} value={formatDay(invoice.issuedAt)} />
        <Fact label={t('issuer')} value={invoice.issuerName} />
        <Fact label={t('taker')} value={invoice.takerName} />
      </Card>
      <RecordPdf document="invoicePdf" record={invoice} />
    </Screen>
  );
}
