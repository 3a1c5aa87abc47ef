import {openSealedDatabase} from './sealed-database.web';
import type {SealedStorage} from './storage';

export function openSealedStorage(): SealedStorage {
  return openSealedDatabase('guiche-cache');
}
