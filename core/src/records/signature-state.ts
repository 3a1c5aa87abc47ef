import type {SignatureRequest} from '../api/records';

/** How long a check of the citizen's identity lets them sign. */
export const SIGNING_WINDOW_MS = 60_000;

/** A pending request expires by the clock, with no word from the platform. */
export function signatureStateAt(
  {state, expiresAt}: Pick<SignatureRequest, 'state' | 'expiresAt'>,
  now: Date,
): SignatureRequest['state'] {
  const lapsed = expiresAt !== null && new Date(expiresAt) <= now;
  return state === 'pending' && lapsed ? 'expired' : state;
}
