import type {Slip} from '@guiche/core/api/records';
import {checkSlip} from '@guiche/core/payments/check-slip';
import type {PaymentTrust} from '@guiche/core/payments/trust';
import type {Db} from '@guiche/kit/database/types';
import {and, eq, inArray} from 'drizzle-orm';
import {links} from '../links/tables';
import {raiseVersion} from '../records/rows';
import {records} from '../records/tables';

const LINKS_AT_ONCE = 500;

const isIssuedSlip = and(
  eq(records.collection, 'slips'),
  eq(records.status, 'issued'),
);

function dropSlip(db: Db, linkId: string, id: string): Promise<void> {
  return db.transaction(async tx => {
    // First, as it waits for a listing that may be storing the payment.
    await raiseVersion(tx, {linkId, collection: 'slips'});
    await tx.delete(records).where(and(eq(records.id, id), isIssuedSlip));
  });
}

/**
 * Stops offering the stored codes that fail the new settings. The pull that
 * withdraws them may be hours away, or find the platform down.
 */
export async function dropDistrustedSlips(
  db: Db,
  municipalityId: string,
  trust: PaymentTrust,
): Promise<void> {
  const linked = await db
    .select({id: links.id})
    .from(links)
    .where(eq(links.municipalityId, municipalityId));
  for (let from = 0; from < linked.length; from += LINKS_AT_ONCE) {
    const linkIds = linked.slice(from, from + LINKS_AT_ONCE).map(({id}) => id);
    const issued = await db
      .select({id: records.id, linkId: records.linkId, shown: records.shown})
      .from(records)
      .where(and(inArray(records.linkId, linkIds), isIssuedSlip));
    for (const {id, linkId, shown} of issued) {
      const fault = checkSlip(JSON.parse(shown) as Slip, trust);
      if (fault !== null) await dropSlip(db, linkId, id);
    }
  }
}
