import type {Debt, Relationship} from '../api/records';
import type {Taxpayer, TaxType} from '../records/taxes';
import {type Calendar, type Standing, standingOf} from './calendar';

/** Null lets everything through. */
export interface DebtFilter {
  /** Overdue debts are pending too, so `pending` keeps them. */
  status: Standing | null;
  taxType: TaxType | null;
  municipalityId: string | null;
  /** A CPF or a CNPJ. */
  taxpayer: string | null;
  relationshipId: string | null;
}

export const NO_FILTER: DebtFilter = {
  status: null,
  taxType: null,
  municipalityId: null,
  taxpayer: null,
  relationshipId: null,
};

export interface Ledger {
  calendar: Calendar;
  relationships: ReadonlyMap<string, Relationship>;
}

export function filterDebts(
  debts: readonly Debt[],
  filter: Partial<DebtFilter>,
  {calendar, relationships}: Ledger,
): Debt[] {
  const {status, taxType, municipalityId, taxpayer, relationshipId} = filter;
  return debts.filter(
    debt =>
      (!status ||
        status === debt.status ||
        status === standingOf(debt, calendar)) &&
      (!taxType || taxType === debt.taxType) &&
      (!municipalityId || municipalityId === debt.municipalityId) &&
      (!relationshipId || relationshipId === debt.relationshipId) &&
      (!taxpayer ||
        taxpayer === relationships.get(debt.relationshipId)?.taxpayer.document),
  );
}

/** Each taxpayer once, however many cities know them. */
export function taxpayersOf(
  relationships: readonly Relationship[],
): Taxpayer[] {
  const byDocument = new Map(
    relationships.map(({taxpayer}) => [taxpayer.document, taxpayer]),
  );
  return [...byDocument.values()];
}
