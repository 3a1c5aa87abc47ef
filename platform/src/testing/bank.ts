import type {PlatformRecord} from '@guiche/core/connector/records';
import {centsToDecimal} from '@guiche/core/money/cents';
import {readPix} from '@guiche/core/payments/read-pix';
import {randomText} from '@guiche/kit/secrets';
import type {PaymentReport} from '../payments/record';
import {WEBHOOK_PATH} from '../payments/webhook';
import {READABLE} from '../random';
import {TEST_START} from './platform';

export function txidOf({pixCode}: {pixCode: string}): string {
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

/** Reports a Pix as the city's bank does. One slip always gives the same id. */
export async function reportPix(
  {platform, clock}: {platform: {origin: string}; clock: () => Date},
  webhookKey: string,
  slip: {pixCode: string; amountCents: number},
): Promise<void> {
  const txid = txidOf(slip);
  const pix = {
    endToEndId: txid.padStart(32, 'E'),
    txid,
    valor: centsToDecimal(slip.amountCents),
    horario: clock().toISOString(),
  };
  const answer = await fetch(platform.origin + WEBHOOK_PATH, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${webhookKey}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify({pix: [pix]}),
  });
  const text = await answer.text();
  if (!answer.ok) throw new Error(`The platform refused a payment: ${text}`);
}
