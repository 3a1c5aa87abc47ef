import {
  barcodeOfLine,
  hasRightGeneralDigit,
  isArrecadacao,
  lineOfBarcode,
} from './barcode';
import type {Reading} from './reading';

export type LineFault =
  'line_characters' | 'line_length' | 'line_structure' | 'line_check_digit';

export type Line = {
  /** 47 or 48 digits. */
  line: string;
  barcode: string;
  /** The FEBRABAN issuer code within its segment, or the bank. */
  issuerCode: string;
  /** Null when the value is an index or another currency, not reais. */
  amountCents: number | null;
} & (
  {kind: 'arrecadacao'; segment: string} | {kind: 'bank'; dueFactor: number}
);

function contentOf(line: string, barcode: string): Line {
  if (isArrecadacao(barcode)) {
    const inReais = ['6', '8'].includes(barcode.charAt(2));
    return {
      kind: 'arrecadacao',
      line,
      barcode,
      segment: barcode.charAt(1),
      issuerCode: barcode.slice(15, 19),
      amountCents: inReais ? Number(barcode.slice(4, 15)) : null,
    };
  }
  const inReais = barcode.charAt(3) === '9';
  return {
    kind: 'bank',
    line,
    barcode,
    issuerCode: barcode.slice(0, 3),
    dueFactor: Number(barcode.slice(5, 9)),
    amountCents: inReais ? Number(barcode.slice(9, 19)) : null,
  };
}

/** Reads a typed line, however it is grouped, or a scanned barcode's digits. */
export function readLine(typed: string): Reading<Line, LineFault> {
  const digits = typed.replace(/[\s.\-\u2010-\u2015]/g, '');
  if (/\D/.test(digits)) return {ok: false, fault: 'line_characters'};
  const scanned = digits.length === 44;
  if (!scanned && digits.length !== (isArrecadacao(digits) ? 48 : 47)) {
    return {ok: false, fault: 'line_length'};
  }
  if (isArrecadacao(digits) && !/^8[1-79][6-9]/.test(digits)) {
    return {ok: false, fault: 'line_structure'};
  }
  const barcode = scanned ? digits : barcodeOfLine(digits);
  const line = lineOfBarcode(barcode);
  if (!hasRightGeneralDigit(barcode) || (!scanned && line !== digits)) {
    return {ok: false, fault: 'line_check_digit'};
  }
  return {ok: true, ...contentOf(line, barcode)};
}
