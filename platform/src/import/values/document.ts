import {bareTaxId, readCnpj, readCpf} from '@guiche/core/documents/tax-id';
import type {Cell} from '../files/table';
import {quote, Unreadable} from '../problems';
import {readCode} from './text';

export type PersonType = 'person' | 'company';

const NAMES = {person: 'CPF', company: 'CNPJ', either: 'CPF or CNPJ'};

/** Only a bare number loses its zeros: one with punctuation is as typed. */
function readings(text: string): Record<PersonType, string | null> {
  if (!/^[1-9]\d*$/.test(text)) {
    return {person: readCpf(text), company: readCnpj(text)};
  }
  return {
    person: readCpf(text.padStart(11, '0')),
    company: readCnpj(text.padStart(14, '0')),
  };
}

/**
 * One whole CPF in a hundred would also pass as a CNPJ that lost three zeros.
 * It is in doubt only if that CNPJ would be a head office (branch 0001).
 */
function isWholeCpf(text: string): boolean {
  return bareTaxId(text).length === 11 && text.slice(5, 9) !== '0001';
}

/** A CPF or CNPJ, with dropped zeros restored when only one reading is left. */
export function readDocument(
  cell: Cell,
  type?: PersonType | null,
  field?: string,
): string {
  const text = readCode(cell, field);
  const found = readings(text);
  if (!type && found.person && found.company && !isWholeCpf(text)) {
    throw new Unreadable(
      `${quote(text)} can be the CPF ${found.person} or the CNPJ ${found.company}. Write it in full with its punctuation, or add a "Tipo de pessoa" column.`,
      field,
    );
  }
  const document = type ? found[type] : (found.person ?? found.company);
  if (document) return document;
  const name = NAMES[type ?? 'either'];
  throw new Unreadable(`${quote(text)} is not a valid ${name}.`, field);
}
