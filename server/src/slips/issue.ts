import {randomUUID} from 'node:crypto';
import type {Slip} from '@guiche/core/api/records';
import {issueSlip} from '@guiche/core/connector/routes';
import {isRefusal, Refusal} from '@guiche/core/contract/problem';
import {sameIds} from '@guiche/core/payments/same-ids';
import type {ServerContext} from '../context';
import {derivedId, serverIdOf} from '../records/ids';
import {storeAnswer} from '../sync/pull';
import {rejectSlip, type PlatformSlip} from './admit';
import {refresh} from './refresh';
import {
  checkSelection,
  type PlatformSelection,
  type Selection,
} from './selection';

export interface SlipRequest extends Selection {
  replace: boolean;
  idempotencyKey?: string;
}

/** A late repeat of a replacement must not retire the slips issued since. */
function requestIdOf(
  {link, debtIds, offerId = ''}: PlatformSelection,
  {idempotencyKey, replace}: SlipRequest,
): string {
  if (!idempotencyKey) return randomUUID();
  const asked = [offerId, String(replace), ...debtIds.toSorted()];
  return derivedId(link.id, idempotencyKey, ...asked);
}

async function askPlatform(
  context: ServerContext,
  selection: PlatformSelection,
  request: SlipRequest,
): Promise<PlatformSlip> {
  const {link, debtIds, offerId} = selection;
  const requestId = requestIdOf(selection, request);
  const slip = await link.city.call(issueSlip, {
    params: {personId: link.personId},
    body: {requestId, debtIds, offerId, replace: request.replace},
  });
  const keepsOffer = offerId === undefined || slip.offerId === offerId;
  if (sameIds(slip.debtIds, debtIds) && keepsOffer) return slip;
  await rejectSlip(context, link, slip, 'not_the_selection');
  throw new Refusal('slip_rejected');
}

/** Catches up with what the platform knew, and speaks in the server's ids. */
async function explained(
  context: ServerContext,
  {link, debtIds, offerId}: PlatformSelection,
  refusal: Refusal,
): Promise<Refusal> {
  if (refusal.code === 'slip_overlap') {
    const {slipIds = [], heldByOther = false} = refusal.extras;
    await refresh(context, link, 'slips', slipIds);
    return new Refusal('slip_overlap', {
      heldByOther,
      slipIds: slipIds.map(id => serverIdOf(link.id, 'slips', id)),
    });
  }
  await Promise.all([
    refresh(context, link, 'debts', debtIds),
    offerId && refresh(context, link, 'offers', [offerId]),
  ]);
  return new Refusal(refusal.code);
}

/**
 * The platform alone keeps one live slip per debt, and answers a repeated
 * selection with the same slip; so a lost answer is mended by asking again.
 */
export async function issue(
  context: ServerContext,
  userId: string,
  request: SlipRequest,
): Promise<Slip> {
  const selection = await checkSelection(context, userId, request);
  const {link} = selection;
  try {
    const slip = await storeAnswer(context, link, 'slips', () =>
      askPlatform(context, selection, request),
    );
    if (request.replace) await refresh(context, link, 'slips', null);
    return slip;
  } catch (error) {
    const weWereBehind = isRefusal(
      error,
      'slip_overlap',
      'not_found',
      'debt_not_payable',
      'payment_under_review',
      'amount_outdated',
      'offer_expired',
    );
    throw weWereBehind ? await explained(context, selection, error) : error;
  }
}
