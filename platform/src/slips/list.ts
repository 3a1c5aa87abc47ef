import type {PlatformRecord} from '@guiche/core/connector/records';
import {slipStateOn} from '@guiche/core/debts/standing';
import {and, eq, inArray, sql, type SQL} from 'drizzle-orm';
import {isoOrNull, within, type Lister} from '../connector/reading';
import {payments, type Payment} from '../payments/tables';
import {heldRelationships, type Viewer} from '../people/viewer';
import {slips} from './tables';

/** Slips that the viewer asked for, of debts that they may still see. */
export function ownSlips(viewer: Viewer): SQL {
  return sql`${slips.document} = ${viewer.cpf}
    and ${slips.relationshipIds} <@ ${heldRelationships(viewer)}`;
}

function reviewOf(payment?: Payment): PlatformRecord<'slips'>['review'] {
  if (!payment?.reason) return null;
  const {reason, amountCents, paidAt} = payment;
  return {reason, amountCents, paidAt: paidAt.toISOString()};
}

export const listSlips: Lister<'slips'> = async (
  {db, viewer, today},
  slice,
) => {
  const rows = await db
    .select()
    .from(slips)
    .where(and(within(slips, viewer, slice), ownSlips(viewer)))
    .orderBy(slips.id)
    .limit(slice.limit);
  const ids = rows.map(row => row.id);
  // Read second: a review is never older than the version that it goes with.
  const reviews = await db
    .select()
    .from(payments)
    .where(and(inArray(payments.slipId, ids), eq(payments.state, 'review')))
    .orderBy(payments.paidAt);
  return rows.map(row => {
    const state = slipStateOn(row, today);
    return {
      ...row,
      state,
      version: row.version + (state === row.state ? 0 : 1),
      review: reviewOf(reviews.find(payment => payment.slipId === row.id)),
      issuedAt: row.issuedAt.toISOString(),
      paidAt: isoOrNull(row.paidAt),
    };
  });
};
