import {createHash, randomBytes, randomInt, timingSafeEqual} from 'node:crypto';

/** 256 random bits, for a token or a key. */
export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

export function randomText(alphabet: string, length: number): string {
  const pick = (): string => alphabet.charAt(randomInt(alphabet.length));
  return Array.from({length}, pick).join('');
}

export function sha256Hex(content: string | Uint8Array): string {
  return createHash('sha256').update(content).digest('hex');
}

export function sameSecret(given: string, expected: string): boolean {
  return timingSafeEqual(
    Buffer.from(sha256Hex(given)),
    Buffer.from(sha256Hex(expected)),
  );
}
