import type {LockAnswer} from './owner-lock';

/** A browser has no lock of its own, so the account's password stands in. */
export async function confirmOwner(): Promise<LockAnswer> {
  return 'use_password';
}
