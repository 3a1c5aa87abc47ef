import {formatDay} from '@guiche/core/dates/day';
import {formatTaxId} from '@guiche/core/documents/tax-id';
import {centsToDecimal} from '@guiche/core/money/cents';
import {lineGroups} from '@guiche/core/payments/format-line';
import type {SlipItem} from '@guiche/core/records/taxes';
import type {Payment} from '../payments/tables';
import type {SlipRow} from '../slips/tables';
import type {CsvCell} from './csv';

// One row per debt. A total appears on its first row only, so columns add up.

export interface SlipEntry extends Pick<
  SlipRow,
  'id' | 'txid' | 'document' | 'items' | 'state'
> {
  offerId: string | null;
  barcodeLine: string;
  amountCents: number;
  dueDate: string;
  issuedAt: string;
  paidAt: string | null;
}

export interface PaymentEntry extends Pick<
  Payment,
  'id' | 'source' | 'state' | 'reason' | 'txid' | 'barcode' | 'note'
> {
  slipId: string | null;
  debtIds: string[];
  items: SlipItem[] | null;
  amountCents: number;
  refundedCents: number;
  paidAt: string;
}

const SLIP_STATES = {issued: 'emitida', paid: 'paga', expired: 'encerrada'};
const SOURCES: Record<Payment['source'], string> = {
  pix: 'Pix',
  bank_file: 'arquivo de retorno',
  spreadsheet: 'planilha',
};
const PAYMENT_STATES: Record<Payment['state'], string> = {
  received: 'recebido',
  settled: 'baixado',
  review: 'em análise',
  unmatched: 'não identificado',
  repeat: 'repetido',
  accepted: 'aceito',
  rejected: 'recusado',
};
const REASONS: Record<NonNullable<Payment['reason']>, string> = {
  late: 'fora do prazo',
  short: 'valor a menor',
  excess: 'valor a maior',
  duplicate: 'em duplicidade',
};
const PART_HEADERS = [
  'Principal',
  'Juros',
  'Multa',
  'Desconto',
  'Valor do débito',
];

function reais(cents: number | undefined): CsvCell {
  return cents === undefined ? null : centsToDecimal(cents).replace('.', ',');
}

function partsOf(item: SlipItem | undefined): CsvCell[] {
  return [
    item?.principalCents,
    item?.interestCents,
    item?.fineCents,
    item?.discountCents,
    item?.amountCents,
  ].map(reais);
}

export const SLIP_HEADERS = [
  ...['Guia', 'Situação', 'Emitida em', 'Vencimento', 'Paga em', 'CPF'],
  ...['Txid', 'Linha digitável', 'Código da oferta', 'Total da guia'],
  ...['Código do débito', 'Descrição', ...PART_HEADERS],
];

export function slipRows(slip: SlipEntry): CsvCell[][] {
  return slip.items.map((item, index) => [
    slip.id,
    SLIP_STATES[slip.state],
    slip.issuedAt,
    formatDay(slip.dueDate),
    slip.paidAt,
    formatTaxId(slip.document),
    slip.txid,
    lineGroups(slip.barcodeLine).join(' '),
    slip.offerId,
    index === 0 ? reais(slip.amountCents) : null,
    item.debtId,
    item.description,
    ...partsOf(item),
  ]);
}

export const PAYMENT_HEADERS = [
  ...['Pagamento', 'Origem', 'Situação', 'Motivo', 'Observação'],
  ...['Data do pagamento', 'Guia', 'Txid', 'Código de barras'],
  ...['Total recebido', 'Total devolvido', 'Código do débito', ...PART_HEADERS],
];

export function paymentRows(payment: PaymentEntry): CsvCell[][] {
  const debtIds = payment.debtIds.length > 0 ? payment.debtIds : [null];
  return debtIds.map((debtId, index) => [
    payment.id,
    SOURCES[payment.source],
    PAYMENT_STATES[payment.state],
    payment.reason && REASONS[payment.reason],
    payment.note,
    payment.paidAt,
    payment.slipId,
    payment.txid,
    payment.barcode,
    index === 0 ? reais(payment.amountCents) : null,
    index === 0 ? reais(payment.refundedCents) : null,
    debtId,
    ...partsOf(payment.items?.find(item => item.debtId === debtId)),
  ]);
}
