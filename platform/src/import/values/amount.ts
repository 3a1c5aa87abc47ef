import {cents} from '@guiche/core/contract/fields';
import {decimalToCents} from '@guiche/core/money/cents';
import type {Cell} from '../files/table';
import {quote, Unreadable} from '../problems';

const MAX_CENTS = cents.maxValue ?? 0;
const PLAIN = /^\d{1,9}[.,]\d\d$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const SPELLINGS = [
  /^(\d+)(?:[.,](\d+))?$/,
  /^()[.,](\d+)$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d+))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d+))?$/,
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d+))?$/,
];

/**
 * Past 15 digits a spreadsheet's number is noise: 19.989999999999998. A
 * difference keeps the noise of its larger terms: 34.559999999999945.
 */
function withoutNoise(value: number): string {
  return String(Number(Number(value.toPrecision(15)).toFixed(7)));
}

function decimalOf(cell: Cell): string {
  if (typeof cell === 'number') return withoutNoise(cell);
  const text = String(cell).replace(/^(R\$|BRL)\s*|\s*(R\$|BRL)$/i, '');
  // The accounting format shows zero as a dash.
  if (/^[-–]$/.test(text)) return '0';
  if (THOUSANDS_OR_DECIMALS.test(text)) {
    const whole = text.replace(/\D/, '');
    throw new Unreadable(
      `${quote(cell)} is ambiguous. Write it with two decimals, such as ${whole},00.`,
    );
  }
  for (const spelling of SPELLINGS) {
    const [, whole, fraction = '0'] = spelling.exec(text) ?? [];
    if (whole === undefined) continue;
    const decimal = `${whole.replace(/\D/g, '') || '0'}.${fraction}`;
    return withoutNoise(Number(decimal));
  }
  return '';
}

function whyNotAnAmount(cell: Cell, decimal: string): string {
  if (/^(R\$\s*)?[-−(].*\d|\d-$/.test(String(cell))) return 'is negative';
  if (/^\d+\.\d{3,}$/.test(decimal)) return 'has a fraction of a cent';
  if (Number(decimal) * 100 > MAX_CENTS) return 'is above R$ 999.999.999,99';
  return 'is not an amount such as 1.234,56 or 1234.56';
}

/** Reais, as a person or a spreadsheet writes them, in cents. */
export function readAmount(cell: Cell): number {
  if (typeof cell === 'string' && PLAIN.test(cell)) {
    return Number(cell.slice(0, -3)) * 100 + Number(cell.slice(-2));
  }
  const decimal = decimalOf(cell);
  const amount = decimalToCents(decimal);
  if (amount !== null && amount <= MAX_CENTS) return amount;
  throw new Unreadable(`${quote(cell)} ${whyNotAnAmount(cell, decimal)}.`);
}
