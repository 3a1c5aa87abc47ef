import {formatDay} from '@guiche/core/dates/day';
import {formatCents} from '@guiche/core/money/cents';
import {sumBreakdowns, type Charged} from '@guiche/core/payments/breakdowns';
import type {Breakdown} from '@guiche/core/records/taxes';
import type {PdfDocument} from '@guiche/kit/pdf/document';
import {LEFT, rule, write, writeLabel, writeWhole} from './sheet';

const ROW_HEIGHT = 15;
const DESCRIPTION_WIDTH = 178;
const DUE = {x: LEFT + 182, width: 56};
const AMOUNT_WIDTH = 55;
const AMOUNTS: [keyof Breakdown, string][] = [
  ['principalCents', 'Principal'],
  ['interestCents', 'Juros'],
  ['fineCents', 'Multa'],
  ['discountCents', 'Desconto'],
  ['amountCents', 'Total (R$)'],
];

interface Row extends Breakdown {
  description: string;
  dueDate?: string;
}

function amountColumn(index: number): {
  x: number;
  width: number;
  align: 'right';
} {
  return {
    x: LEFT + 240 + index * AMOUNT_WIDTH,
    width: AMOUNT_WIDTH,
    align: 'right',
  };
}

function drawRow(pdf: PdfDocument, row: Row, y: number, bold = false): void {
  const style = {y, size: 8, bold};
  write(pdf, row.description, {...style, width: DESCRIPTION_WIDTH});
  if (row.dueDate) write(pdf, formatDay(row.dueDate), {...style, ...DUE});
  AMOUNTS.forEach(([part], index) => {
    const figure = formatCents(row[part]).replace(/^R\$\s/, '');
    writeWhole(pdf, figure, {...style, ...amountColumn(index)});
  });
}

/** Debts that do not fit are summed in the last row. */
function rowsWithin(items: Charged[], room: number): Row[] {
  if (items.length <= room) return items;
  const rest = items.slice(room - 1);
  const description = `Mais ${rest.length} débitos, listados no aplicativo`;
  return [...items.slice(0, room - 1), {description, ...sumBreakdowns(rest)}];
}

/** Returns where the table ended, at or above `bottom`. */
export function drawItems(
  pdf: PdfDocument,
  items: Charged[],
  top: number,
  bottom: number,
): number {
  writeLabel(pdf, 'Débito', {y: top});
  writeLabel(pdf, 'Vencimento', {y: top, ...DUE});
  AMOUNTS.forEach(([, label], index) =>
    writeLabel(pdf, label, {y: top, ...amountColumn(index)}),
  );
  rule(pdf, top + 12);
  const room = Math.floor((bottom - top - 36) / ROW_HEIGHT);
  let y = top + 17;
  for (const row of rowsWithin(items, room)) {
    drawRow(pdf, row, y);
    y += ROW_HEIGHT;
  }
  rule(pdf, y);
  drawRow(pdf, {description: 'Total', ...sumBreakdowns(items)}, y + 5, true);
  return y + 19;
}
