import type {decideSignature} from '@guiche/core/api/papers';
import type {SignatureRequest} from '@guiche/core/api/records';
import * as connector from '@guiche/core/connector/routes';
import {isRefusal, Refusal} from '@guiche/core/contract/problem';
import type {RouteRequest} from '@guiche/core/contract/route';
import {requireService} from '@guiche/core/municipalities/offered';
import type {Citizen, ServerContext} from '../context';
import {findRecord, type Found} from '../records/find';
import {derivedId} from '../records/ids';
import {pullRecords, storeAnswer} from '../sync/pull';
import {checkChallenge} from './challenge';

type Decision = RouteRequest<typeof decideSignature>['body'];

export function requireUndecided({record, link}: Found<'signatures'>): void {
  if (record.state === 'expired') throw new Refusal('request_expired');
  if (record.state !== 'pending') throw new Refusal('already_decided');
  requireService(link.city, 'signatures');
}

function isRepeat(
  {record, hidden}: Found<'signatures'>,
  asked: Decision,
): boolean {
  return asked.decision === 'sign'
    ? record.state === 'signed' &&
        hidden.documentSha256 === asked.documentSha256
    : record.state === 'declined' && record.declineReason === asked.reason;
}

async function reread(
  context: ServerContext,
  {link, platformId, record}: Found<'signatures'>,
): Promise<Found<'signatures'>> {
  await pullRecords(context, link, 'signatures', [platformId]);
  return findRecord(context, link.userId, 'signatures', record.id);
}

function send(
  context: ServerContext,
  {link, platformId}: Found<'signatures'>,
  asked: Decision,
): Promise<SignatureRequest> {
  const {city, personId} = link;
  const act =
    asked.decision === 'sign'
      ? {decision: asked.decision, documentSha256: asked.documentSha256}
      : {decision: asked.decision, reason: asked.reason};
  // The same act has the same id, so a retry after a lost answer repeats it.
  const requestId = derivedId(
    city.id,
    personId,
    platformId,
    ...Object.values(act),
  );
  return storeAnswer(context, link, 'signatures', async () => {
    const answer = await city.call(connector.decideSignature, {
      params: {personId, id: platformId},
      body: {...act, requestId, at: context.clock().toISOString()},
    });
    const state = asked.decision === 'sign' ? 'signed' : 'declined';
    if (answer.id === platformId && answer.state === state) return answer;
    const detail = 'the answer does not record the decision';
    throw new Refusal('platform_invalid', {detail});
  });
}

/** Nothing is signed or declined here until the platform says that it is. */
export async function decide(
  context: ServerContext,
  caller: Citizen,
  asked: Decision,
): Promise<SignatureRequest> {
  let found = await findRecord(context, caller.userId, 'signatures', asked.id);
  if (isRepeat(found, asked)) return found.record;
  requireUndecided(found);
  if (asked.decision === 'sign') {
    checkChallenge(context, caller, found.record.id, asked.challenge);
    const shown = asked.documentSha256;
    // The document is served live, so it may be newer than the stored hash.
    if (found.hidden.documentSha256 !== shown)
      found = await reread(context, found);
    if (found.hidden.documentSha256 !== shown)
      throw new Refusal('document_changed');
  }
  try {
    return await send(context, found, asked);
  } catch (error) {
    if (!isRefusal(error, 'already_decided', 'request_expired')) throw error;
    const latest = await reread(context, found);
    if (isRepeat(latest, asked)) return latest.record;
    throw error;
  }
}
