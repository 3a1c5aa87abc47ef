import type {GivenPayment} from '../intake';
import {readAmount} from '../values/amount';
import {readBarcode, readEndToEndId, readTxid} from '../values/payment';
import {readCode} from '../values/text';
import {asInstant, layout, optional, required} from './columns';
import {DEBT_ID_TITLES} from './debts';

export const paymentsLayout = layout(
  {
    txid: optional(readTxid, 'Txid'),
    barcode: optional(readBarcode, 'Linha digitável', 'Código de barras'),
    debtId: optional(cell => readCode(cell), ...DEBT_ID_TITLES),
    amountCents: required(readAmount, 'Valor pago', 'Valor recebido'),
    paidAt: required(asInstant, 'Data do pagamento', 'Pago em'),
    id: optional(readEndToEndId, 'EndToEndId', 'E2EID', 'ID da transação Pix'),
  },
  (row): GivenPayment => ({...row, id: row.id ?? null, source: 'spreadsheet'}),
);
