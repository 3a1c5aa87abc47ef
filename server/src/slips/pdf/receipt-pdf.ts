import {formatDay, type Day} from '@guiche/core/dates/day';
import {sumCents} from '@guiche/core/money/cents';
import type {Charged} from '@guiche/core/payments/breakdowns';
import {renderPdf} from '@guiche/kit/pdf/document';
import {drawHeading, HEADING_END, type Parties} from './heading';
import {drawItems} from './items-table';
import {MUTED, PAID, write} from './sheet';

const TITLE = 'Comprovante de pagamento';
const TABLE_BOTTOM = 740;

export interface Receipt {
  items: Charged[];
  /** Null when the city closed the debt without saying when it was paid. */
  paidOn: Day | null;
  printedOn: Day;
}

export function receiptPdf(
  receipt: Receipt,
  parties: Parties,
): Promise<Buffer> {
  const {items, paidOn, printedOn} = receipt;
  return renderPdf(TITLE, pdf => {
    drawHeading(pdf, parties, {
      title: TITLE,
      amountLabel: 'Valor quitado',
      amountCents: sumCents(items),
      dateLabel: 'Pago em',
      date: paidOn ? formatDay(paidOn) : 'Não informado',
      color: PAID,
    });
    const end = drawItems(pdf, items, HEADING_END, TABLE_BOTTOM);
    const note = `Emitido pelo Guichê em ${formatDay(printedOn)}, conforme os registros da prefeitura. Não substitui o comprovante do banco nem a certidão negativa de débitos.`;
    write(pdf, note, {y: end + 20, size: 9, lines: 3, color: MUTED});
  });
}
