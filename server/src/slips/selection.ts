import {Refusal} from '@guiche/core/contract/problem';
import {dayIn} from '@guiche/core/dates/day';
import {slipObstacleOf} from '@guiche/core/debts/standing';
import {requireService} from '@guiche/core/municipalities/offered';
import {sameIds} from '@guiche/core/payments/same-ids';
import type {ServerContext} from '../context';
import type {HeldLink} from '../links/held';
import {findRecord, findRecords} from '../records/find';
import {refresh} from './refresh';

export interface Selection {
  debtIds: string[];
  offerId?: string;
}

/** A selection in the platform's ids. */
export interface PlatformSelection extends Selection {
  link: HeldLink;
}

async function read(
  context: ServerContext,
  userId: string,
  {debtIds, offerId}: Selection,
): Promise<{selection: PlatformSelection; obstacle?: Refusal}> {
  const debts = await findRecords(context, userId, 'debts', debtIds);
  const offer =
    offerId === undefined
      ? undefined
      : await findRecord(context, userId, 'offers', offerId);
  const link = debts[0]?.link;
  if (!link || debts.some(debt => debt.link.id !== link.id)) {
    throw new Refusal('mixed_municipalities');
  }
  requireService(link.city, 'slips');
  const ownIds = debts.map(({record}) => record.id);
  if (offer && !sameIds(offer.record.debtIds, ownIds)) {
    const fields = {debtIds: "must be exactly the offer's debts"};
    throw new Refusal('invalid_request', {fields});
  }
  const today = dayIn(link.city.profile.timeZone, context.clock());
  const code = debts
    .map(({record}) => slipObstacleOf(record, today))
    .find(obstacle => obstacle !== null);
  return {
    selection: {
      link,
      debtIds: debts.map(({platformId}) => platformId),
      offerId: offer?.platformId,
    },
    obstacle: code ? new Refusal(code) : undefined,
  };
}

/** Refuses all but the citizen's own payable debts of one municipality. */
export async function checkSelection(
  context: ServerContext,
  userId: string,
  chosen: Selection,
): Promise<PlatformSelection> {
  const {selection, obstacle} = await read(context, userId, chosen);
  if (!obstacle) return selection;
  // Our copy may be behind the city's, and must not keep anyone from paying.
  await refresh(context, selection.link, 'debts', selection.debtIds);
  const again = await read(context, userId, chosen);
  if (again.obstacle) throw again.obstacle;
  return again.selection;
}
