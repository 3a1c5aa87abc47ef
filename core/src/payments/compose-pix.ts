import {generatePixPayload} from '@brazilian-utils/brazilian-utils/generate-pix-payload';
import {Refusal} from '../contract/problem';

export const MAX_PIX_CENTS = 999_999_999_999;

export interface PixCharge {
  key: string;
  name: string;
  city: string;
  amountCents?: number;
  /** 1 to 25 letters or digits; the bank repeats it in the payment report. */
  txid?: string;
}

/** Bank apps differ on punctuation, and refuse accents. */
function plain(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[^A-Za-z0-9]+/g, ' ');
}

/** A static Pix code: the QR's content and the "copia e cola" text. */
export function composePix(charge: PixCharge): string {
  const {key, name, city, amountCents, txid} = charge;
  if (amountCents !== undefined && amountCents > MAX_PIX_CENTS) {
    throw new Refusal('amount_too_large');
  }
  const code = generatePixPayload({
    key,
    txid,
    merchantName: plain(name),
    merchantCity: plain(city),
    amount: amountCents === undefined ? undefined : amountCents / 100,
  });
  if (code === null || !Number.isInteger(amountCents ?? 0)) {
    throw new RangeError(
      'A Pix code needs a valid key, a name, a city, a positive whole number of cents and a txid of 1 to 25 letters or digits.',
    );
  }
  return code;
}
