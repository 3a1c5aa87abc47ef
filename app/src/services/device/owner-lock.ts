import {SIGNING_WINDOW_MS} from '@guiche/core/records/signature-state';
import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';

export type LockAnswer = 'passed' | 'failed' | 'no_lock' | 'use_password';

let passedAt = -Infinity;

/** Biometrics or the phone's PIN. A pass holds for a minute. */
export async function confirmOwner(promptMessage: string): Promise<LockAnswer> {
  const age = Date.now() - passedAt;
  if (age >= 0 && age < SIGNING_WINDOW_MS) return 'passed';
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'no_lock';
  const {success} = await authenticateAsync({promptMessage});
  if (!success) return 'failed';
  passedAt = Date.now();
  return 'passed';
}
