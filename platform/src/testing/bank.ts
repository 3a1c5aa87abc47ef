import type {PlatformRecord} from '@guiche/core/connector/records';
import {readPix} from '@guiche/core/payments/read-pix';
import {randomText} from '@guiche/kit/secrets';
import type {PaymentReport} from '../payments/record';
import {READABLE} from '../random';
import {TEST_START} from './platform';

export function txidOf({pixCode}: PlatformRecord<'slips'>): string {
  const pix = readPix(pixCode);
  if (!pix.ok) throw new Error(pix.fault);
  return pix.txid;
}

/** The bank's report of a slip paid in full by Pix. */
export function pixFor(
  slip: PlatformRecord<'slips'>,
  fields: Partial<PaymentReport> = {},
): PaymentReport {
  return {
    id: randomText(READABLE, 32),
    source: 'pix',
    txid: txidOf(slip),
    amountCents: slip.amountCents,
    paidAt: new Date(TEST_START),
    ...fields,
  };
}
