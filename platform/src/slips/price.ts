import {Refusal} from '@guiche/core/contract/problem';
import type {Day} from '@guiche/core/dates/day';
import {slipObstacleOf} from '@guiche/core/debts/standing';
import {sumCents} from '@guiche/core/money/cents';
import {sameIds} from '@guiche/core/payments/same-ids';
import {withSaving} from '@guiche/core/payments/saving';
import {slipItem, type SlipItem} from '@guiche/core/records/taxes';
import {and, eq, inArray, not, sql} from 'drizzle-orm';
import type {Reading} from '../connector/reading';
import {heldRelationships} from '../people/viewer';
import {listOffers} from '../register/lists';
import {debts, type DebtRow} from '../register/tables';

export interface Selection {
  debtIds: string[];
  offerId?: string;
}

export interface Priced {
  relationshipIds: string[];
  debtIds: string[];
  offerId: string | null;
  items: SlipItem[];
  amountCents: number;
  dueDate: Day;
}

async function ownDebts(
  {db, viewer}: Reading,
  debtIds: string[],
): Promise<DebtRow[]> {
  const rows = await db
    .select()
    .from(debts)
    .where(
      and(
        eq(debts.ibgeCode, viewer.ibgeCode),
        inArray(debts.id, debtIds),
        not(debts.withdrawn),
        sql`${debts.relationshipId} = any(${heldRelationships(viewer)})`,
      ),
    )
    .orderBy(debts.dueDate, debts.id);
  if (rows.length < new Set(debtIds).size) throw new Refusal('not_found');
  return rows;
}

async function savingOf(
  reading: Reading,
  offerId: string,
  debtIds: string[],
): Promise<{savingCents: number; validUntil: Day}> {
  const [offer] = await listOffers(reading, {id: offerId, limit: 1});
  if (offer && sameIds(offer.debtIds, debtIds)) return offer;
  throw new Refusal('offer_expired');
}

/** What a selection costs today, or why it cannot go on a slip. */
export async function price(
  reading: Reading,
  {debtIds: chosen, offerId}: Selection,
): Promise<Priced> {
  const rows = await ownDebts(reading, chosen);
  const obstacle = rows
    .map(debt => slipObstacleOf(debt, reading.today))
    .find(found => found !== null);
  // Past its deadline, an offer's first instalment is out of date too.
  if (obstacle && !(offerId && obstacle === 'amount_outdated')) {
    throw new Refusal(obstacle);
  }
  const debtIds = rows.map(debt => debt.id);
  const offer = offerId ? await savingOf(reading, offerId, debtIds) : undefined;
  const items = withSaving(
    rows.map(debt => slipItem.parse({...debt, debtId: debt.id})),
    offer?.savingCents ?? 0,
  );
  const earliest = rows
    .map(debt => debt.amountValidUntil)
    .reduce((one, other) => (one < other ? one : other));
  return {
    relationshipIds: [...new Set(rows.map(debt => debt.relationshipId))],
    debtIds,
    offerId: offerId ?? null,
    items,
    amountCents: sumCents(items),
    dueDate: offer?.validUntil ?? earliest,
  };
}
