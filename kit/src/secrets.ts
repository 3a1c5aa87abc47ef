import {createHash, randomBytes, timingSafeEqual} from 'node:crypto';

/** 256 random bits, for a token or a key. */
export function newSecret(): string {
  return randomBytes(32).toString('base64url');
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
