import type {SignatureRequest} from '../api/records';

/** A pending request expires by the clock, with no word from the platform. */
export function signatureStateAt(
  {state, expiresAt}: Pick<SignatureRequest, 'state' | 'expiresAt'>,
  now: Date,
): SignatureRequest['state'] {
  const lapsed = expiresAt !== null && new Date(expiresAt) <= now;
  return state === 'pending' && lapsed ? 'expired' : state;
}
