import {formatCnpj} from '@brazilian-utils/brazilian-utils/format-cnpj';
import {formatCpf} from '@brazilian-utils/brazilian-utils/format-cpf';
import {isValidCnpj} from '@brazilian-utils/brazilian-utils/is-valid-cnpj';
import {isValidCpf} from '@brazilian-utils/brazilian-utils/is-valid-cpf';

// Without this option the library refuses or deletes a CNPJ's letters.
const WITH_LETTERS = {version: 2} as const;

/** Drops only punctuation, including the dashes and marks that pasting brings. */
export function bareTaxId(typed: string): string {
  return typed
    .replace(/[\s.,/\-\u200b-\u200f\u2010-\u2015\u202a-\u202e]/g, '')
    .toUpperCase();
}

/** The 11 digits of a valid CPF, or null. */
export function readCpf(typed: string): string | null {
  const bare = bareTaxId(typed);
  return /^\d{11}$/.test(bare) && isValidCpf(bare) ? bare : null;
}

/** The 14 characters of a valid CNPJ, or null. */
export function readCnpj(typed: string): string | null {
  const bare = bareTaxId(typed);
  const wellFormed = /^[0-9A-Z]{12}\d{2}$/.test(bare);
  return wellFormed && isValidCnpj(bare, WITH_LETTERS) ? bare : null;
}

export function isCompany(taxId: string): boolean {
  return taxId.length === 14;
}

export function formatTaxId(taxId: string): string {
  return isCompany(taxId) ? formatCnpj(taxId, WITH_LETTERS) : formatCpf(taxId);
}
