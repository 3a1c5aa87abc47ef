import {getPixKeyInfo} from '@brazilian-utils/brazilian-utils/get-pix-key-info';
import * as z from 'zod';
import {readOr, typedText} from '../contract/fields';
import {readCnpj} from '../documents/tax-id';
import {BANK_CODE, ISSUER_CODE} from './compose-line';

function canonical(read: (typed: string) => string | null, message: string) {
  return typedText(100).transform(readOr(read, message));
}

const cnpjField = canonical(readCnpj, 'is not a valid CNPJ');

export const pixKeyField = canonical(
  typed => getPixKeyInfo(typed)?.value ?? null,
  'is not a Pix key: a CNPJ, CPF, e-mail, mobile number or random key',
);

export const issuerCodeField = typedText(20).regex(
  ISSUER_CODE,
  'must be the 4-digit FEBRABAN issuer code',
);

export const bankField = typedText(20).regex(
  BANK_CODE,
  "must be the bank's 3-digit code",
);

const pixHostField = typedText(77)
  .toLowerCase()
  .regex(
    /^[a-z0-9-]+(\.[a-z0-9-]+)+$/,
    'must be a host name such as pix.example.com, with no scheme or path',
  );

/**
 * Where a city's money may go, as the server's operator set it. The platform
 * has no say in it, so a platform that is broken into cannot redirect payments.
 */
export const paymentTrust = z
  .object({
    payee: z.object({name: typedText(200).min(1, 'required'), cnpj: cnpjField}),
    /** For static Pix codes. */
    pixKeys: z.array(pixKeyField).default([]),
    /** For dynamic Pix codes. */
    pixHosts: z.array(pixHostField).default([]),
    /** For 48-digit lines of the city-hall segment. */
    issuerCodes: z.array(issuerCodeField).default([]),
    /** For 47-digit lines. */
    banks: z.array(bankField).default([]),
  })
  .refine(trust => trust.pixKeys.length + trust.pixHosts.length > 0, {
    path: ['pixKeys'],
    message: 'needs at least one Pix key or Pix host',
  })
  .refine(trust => trust.issuerCodes.length + trust.banks.length > 0, {
    path: ['issuerCodes'],
    message: 'needs at least one issuer code or bank',
  });

export type PaymentTrust = z.output<typeof paymentTrust>;
