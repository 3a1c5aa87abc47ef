import type {Debt} from '@guiche/core/api/records';
import type {ReactElement} from 'react';
import {DocumentButton} from './DocumentButton';

/** However the debt was paid: here, at a bank or at the city's counter. */
export function DebtReceiptButton({debt}: {debt: Debt}): ReactElement | null {
  if (debt.status !== 'paid') return null;
  return <DocumentButton document="debtReceipt" record={debt} />;
}
