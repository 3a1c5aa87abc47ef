import type {Slip} from '@guiche/core/api/records';
import {centsToDecimal} from '@guiche/core/money/cents';
import {WEBHOOK_PATH} from '@guiche/platform/payments/webhook';
import {txidOf} from '@guiche/platform/testing/bank';
import type {System} from './system';

/** Reports a Pix as the city's bank does. One slip always gives the same report. */
export async function reportPix(
  {platform, clock}: System,
  webhookKey: string,
  slip: Pick<Slip, 'pixCode' | 'amountCents'>,
): Promise<void> {
  const txid = txidOf(slip);
  const pix = {
    endToEndId: txid.padStart(32, 'E'),
    txid,
    valor: centsToDecimal(slip.amountCents),
    horario: clock().toISOString(),
  };
  const {status} = await fetch(platform.origin + WEBHOOK_PATH, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${webhookKey}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify({pix: [pix]}),
  });
  if (status !== 200) throw new Error(`The webhook answered ${status}.`);
}
