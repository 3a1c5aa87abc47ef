import {SetupError} from '@guiche/kit/config/setup-error';
import {seal, unseal} from '@guiche/kit/seal';

const labelOf = (ibgeCode: string): string => `city-key:${ibgeCode}`;

export function sealKey(secret: string, ibgeCode: string, key: string): string {
  return seal(secret, labelOf(ibgeCode), key);
}

export function openKey(
  secret: string,
  ibgeCode: string,
  sealedKey: string,
): string {
  const key = unseal(secret, labelOf(ibgeCode), sealedKey);
  if (key !== null) return key;
  throw new SetupError(
    `The key of ${ibgeCode} was saved under another server secret. Restore that secret, or save the key again.`,
  );
}
