import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  randomBytes,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

// Derived per label, so what is sealed for one use opens for no other.
function keyFor(secret: string, label: string): Buffer {
  return createHmac('sha256', secret).update(label).digest();
}

export function seal(secret: string, label: string, text: string): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, keyFor(secret, label), iv);
  const sealed = [cipher.update(text), cipher.final()];
  return Buffer.concat([iv, cipher.getAuthTag(), ...sealed]).toString('base64');
}

/** Null when it was sealed under another secret or label, or altered. */
export function unseal(
  secret: string,
  label: string,
  sealed: string,
): string | null {
  const bytes = Buffer.from(sealed, 'base64');
  const iv = bytes.subarray(0, IV_BYTES);
  try {
    const cipher = createDecipheriv(CIPHER, keyFor(secret, label), iv);
    cipher.setAuthTag(bytes.subarray(IV_BYTES, IV_BYTES + TAG_BYTES));
    const text = cipher.update(bytes.subarray(IV_BYTES + TAG_BYTES));
    return Buffer.concat([text, cipher.final()]).toString();
  } catch {
    return null;
  }
}
