import {Refusal} from '@guiche/core/contract/problem';
import {readLine} from '@guiche/core/payments/read-line';
import {readPix} from '@guiche/core/payments/read-pix';
import {randomText} from '@guiche/kit/secrets';
import {eq, or} from 'drizzle-orm';
import type {PlatformContext} from '../context';
import {READABLE} from '../random';
import {slips} from '../slips/tables';
import {reportPayments, type PaymentOutcome} from './record';

/** Plays the bank for the demo: pays a Pix code or a typed line in full. */
export async function payCode(
  context: PlatformContext,
  code: string,
): Promise<PaymentOutcome> {
  const pix = readPix(code.trim());
  const line = readLine(code);
  const [slip] = await context.db
    .select()
    .from(slips)
    .where(
      or(
        eq(slips.txid, pix.ok ? pix.txid : ''),
        eq(slips.barcode, line.ok ? line.barcode : ''),
      ),
    );
  if (!slip) throw new Refusal('not_found', {detail: 'No slip has this code.'});
  const [outcome] = await reportPayments(context, slip.ibgeCode, [
    {
      id: `E${randomText(READABLE, 31)}`,
      ...(pix.ok
        ? {source: 'pix', txid: slip.txid}
        : {source: 'bank_file', barcode: slip.barcode}),
      amountCents: slip.amountCents,
      paidAt: context.clock(),
    },
  ]);
  return outcome as PaymentOutcome;
}
