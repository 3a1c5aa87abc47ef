import {hash} from 'node:crypto';
import type {Collection} from '@guiche/core/records/collections';

/** A version 8 UUID that is the same whenever its parts are. */
export function derivedId(...parts: string[]): string {
  const hex = hash('sha256', JSON.stringify(parts));
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(12, 15)}-a${hex.slice(15, 18)}-${hex.slice(18, 30)}`;
}

/** Derived, so references need no look-up and ids outlast every refresh. */
export function serverIdOf(
  linkId: string,
  collection: Collection,
  platformId: string,
): string {
  return derivedId(linkId, collection, platformId);
}
