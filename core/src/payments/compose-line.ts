import {Refusal} from '../contract/problem';
import type {Day} from '../dates/day';
import {digitsOf} from '../text/fold';
import {lineOfBarcode, withGeneralDigit} from './barcode';
import {dueFactorOf} from './due-factor';

/** Who collects: a city with its FEBRABAN issuer code, or a bank. */
export type LineIssuer =
  | {kind: 'arrecadacao'; code: string; modulus?: 10 | 11}
  | {kind: 'bank'; code: string};

export interface LineCharge {
  amountCents: number;
  dueDate: Day;
  /** Up to 17 digits that tell this slip from the issuer's others. */
  reference: string;
}

export const CITY_HALL_SEGMENT = '1';
export const ISSUER_CODE = /^\d{4}$/;
/** Only an arrecadação barcode starts with 8. */
export const BANK_CODE = /^[0-79]\d\d$/;
export const MAX_LINE_CENTS = {
  arrecadacao: 99_999_999_999,
  bank: 9_999_999_999,
};

function requireValid(issuer: LineIssuer, charge: LineCharge): void {
  const {amountCents, dueDate, reference} = charge;
  if (amountCents > MAX_LINE_CENTS[issuer.kind]) {
    throw new Refusal('amount_too_large');
  }
  const valid =
    (issuer.kind === 'bank' ? BANK_CODE : ISSUER_CODE).test(issuer.code) &&
    Number.isInteger(amountCents) &&
    amountCents > 0 &&
    /^\d{4}-\d\d-\d\d$/.test(dueDate) &&
    /^\d{1,17}$/.test(reference);
  if (!valid) {
    throw new RangeError(
      'A line needs a 4-digit issuer code or a 3-digit bank, a positive whole number of cents, a due date and a reference of up to 17 digits.',
    );
  }
}

/** The typed line, with no punctuation: 48 digits, or a bank's 47. */
export function composeLine(issuer: LineIssuer, charge: LineCharge): string {
  requireValid(issuer, charge);
  const {amountCents, dueDate, reference} = charge;
  const parts =
    issuer.kind === 'bank'
      ? [
          `${issuer.code}9`,
          dueFactorOf(dueDate),
          String(amountCents).padStart(10, '0'),
          reference.padStart(25, '0'),
        ]
      : [
          `8${CITY_HALL_SEGMENT}${issuer.modulus === 11 ? 8 : 6}`,
          String(amountCents).padStart(11, '0'),
          issuer.code,
          digitsOf(dueDate),
          reference.padStart(17, '0'),
        ];
  return lineOfBarcode(withGeneralDigit(parts.join('')));
}
