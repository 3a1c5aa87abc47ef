import {randomInt} from 'node:crypto';

/** Crockford's base 32: nothing that reads like another character. */
export const READABLE = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export function randomText(alphabet: string, length: number): string {
  return Array.from({length}, () => alphabet[randomInt(alphabet.length)]).join(
    '',
  );
}
