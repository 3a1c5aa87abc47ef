import type {PdfDocument} from '@guiche/kit/pdf/document';

// Points on an A4 page. Everything is placed in a box of its own, so that no
// text from a platform can push the codes aside or start a second page.

export const LEFT = 40;
export const WIDTH = 515;
export const INK = '#0B1623';
export const MUTED = '#52647A';
export const ALERT = '#B4232A';
export const PAID = '#1E7A3A';
const RULE = '#C5CEDA';

export interface Box {
  x?: number;
  y: number;
  width?: number;
  size?: number;
  lines?: number;
  bold?: boolean;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

export function write(pdf: PdfDocument, text: string, box: Box): void {
  const {x = LEFT, y, width = WIDTH, size = 10, lines = 1, align} = box;
  pdf
    .font(box.bold ? 'bold' : 'regular')
    .fontSize(size)
    .fillColor(box.color ?? INK);
  const height = pdf.currentLineHeight(true) * (lines + 0.5);
  const shown = text.slice(0, 600).replace(/[\t-\r\x85\u2028\u2029]+/g, ' ');
  pdf.text(shown, x, y, {width, height, align, ellipsis: true});
}

/** For amounts and codes, which shrink rather than lose a character. */
export function writeWhole(pdf: PdfDocument, text: string, box: Box): void {
  const {width = WIDTH, size = 10} = box;
  pdf.font(box.bold ? 'bold' : 'regular').fontSize(size);
  const natural = pdf.widthOfString(text);
  const fitting = (size * width * 0.97) / natural;
  write(pdf, text, {...box, size: Math.min(size, fitting)});
}

export function writeLabel(pdf: PdfDocument, label: string, box: Box): void {
  write(pdf, label.toUpperCase(), {...box, size: 7, bold: true, color: MUTED});
}

export function rule(pdf: PdfDocument, y: number): void {
  pdf
    .moveTo(LEFT, y)
    .lineTo(LEFT + WIDTH, y)
    .lineWidth(0.6)
    .stroke(RULE);
}
