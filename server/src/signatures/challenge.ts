import {Refusal} from '@guiche/core/contract/problem';
import {SIGNING_WINDOW_MS} from '@guiche/core/records/signature-state';
import {sameSecret} from '@guiche/kit/secrets';
import type {Citizen, ServerContext} from '../context';
import {keyedHash} from '../limits/keyed-hash';

// A challenge needs no table: it names one session and one request, and a
// request can be decided only once.

function challengeUntil(
  context: ServerContext,
  {sessionId}: Citizen,
  requestId: string,
  expiry: number,
): string {
  const parts = [sessionId, requestId, String(expiry)];
  return `${expiry}.${keyedHash(context, 'signature', ...parts)}`;
}

export function issueChallenge(
  context: ServerContext,
  caller: Citizen,
  requestId: string,
): {challenge: string; expiresAt: string} {
  const expiry = +context.clock() + SIGNING_WINDOW_MS;
  return {
    challenge: challengeUntil(context, caller, requestId, expiry),
    expiresAt: new Date(expiry).toISOString(),
  };
}

export function checkChallenge(
  context: ServerContext,
  caller: Citizen,
  requestId: string,
  given: string,
): void {
  const expiry = Number.parseInt(given, 10);
  const expected = challengeUntil(context, caller, requestId, expiry);
  if (!sameSecret(given, expected) || !(+context.clock() < expiry)) {
    throw new Refusal('challenge_invalid');
  }
}
