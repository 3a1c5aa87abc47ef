import type {Slip} from '@guiche/core/api/records';
import {formatDay} from '@guiche/core/dates/day';
import {barcodeOfLine} from '@guiche/core/payments/barcode';
import {lineGroups} from '@guiche/core/payments/format-line';
import {ITF_WIDTH, itfPath} from '@guiche/core/payments/itf';
import {renderPdf, type PdfDocument} from '@guiche/kit/pdf/document';
import {drawHeading, HEADING_END, type Parties} from './heading';
import {drawItems} from './items-table';
import {qrPath} from './qr-path';
import {LEFT, MUTED, rule, write, writeLabel, writeWhole} from './sheet';

const TITLE = 'Guia de pagamento';
const MM = 72 / 25.4;
const PIX_TOP = 492;
const QR_SIDE = 46 * MM;
const LINE_TOP = 706;
/** FEBRABAN's printed size. */
const BARS = {width: 103 * MM, height: 13 * MM};

const PIX_STEPS = [
  '1. No aplicativo do seu banco, escolha Pix e aponte a câmera para o QR Code. No celular, use o Pix Copia e Cola abaixo.',
  '2. Confira o valor, e o nome e o CNPJ do beneficiário no alto desta página. Se forem outros, não pague.',
  '3. Pague uma vez só: pelo Pix ou pelo código de barras.',
];

function drawPix(pdf: PdfDocument, code: string): void {
  const qr = qrPath(code);
  rule(pdf, PIX_TOP);
  pdf
    .save()
    .translate(LEFT, PIX_TOP + 22)
    .scale(QR_SIDE / qr.size);
  pdf.path(qr.path).fill('black').restore();
  const beside = {x: LEFT + QR_SIDE + 26, width: 355};
  write(pdf, 'Pague com Pix', {
    ...beside,
    y: PIX_TOP + 20,
    size: 14,
    bold: true,
  });
  PIX_STEPS.forEach((step, index) =>
    write(pdf, step, {...beside, y: PIX_TOP + 48 + index * 34, lines: 2}),
  );
  writeLabel(pdf, 'Pix Copia e Cola', {y: PIX_TOP + 174});
  // On one line, since a line break would be copied along and spoil the code.
  writeWhole(pdf, code, {y: PIX_TOP + 186, size: 8});
}

function drawLine(pdf: PdfDocument, line: string): void {
  rule(pdf, LINE_TOP);
  writeLabel(pdf, 'Linha digitável', {y: LINE_TOP + 10});
  const grouped = lineGroups(line).join('  ');
  writeWhole(pdf, grouped, {y: LINE_TOP + 21, size: 13, bold: true});
  pdf.save().translate(LEFT, LINE_TOP + 46);
  pdf.scale(BARS.width / ITF_WIDTH, BARS.height);
  pdf
    .path(itfPath(barcodeOfLine(line)))
    .fill('black')
    .restore();
}

export function slipPdf(slip: Slip, parties: Parties): Promise<Buffer> {
  const date = formatDay(slip.dueDate);
  return renderPdf(TITLE, pdf => {
    drawHeading(pdf, parties, {
      title: TITLE,
      amountLabel: slip.offerId ? 'Valor em cota única' : 'Valor a pagar',
      amountCents: slip.amountCents,
      dateLabel: 'Guia válida até',
      date,
    });
    drawItems(pdf, slip.items, HEADING_END, PIX_TOP - 6);
    drawPix(pdf, slip.pixCode);
    drawLine(pdf, slip.barcodeLine);
    const warning = `Não pague depois de ${date}: emita uma nova guia no Guichê.`;
    write(pdf, warning, {
      x: LEFT + 335,
      y: LINE_TOP + 50,
      width: 180,
      size: 9,
      lines: 3,
      color: MUTED,
    });
  });
}
