import {rowsOf} from '@guiche/kit/database/types';
import {and, eq, not, sql} from 'drizzle-orm';
import {
  isoOrNull,
  within,
  type Lister,
  type Reading,
} from '../connector/reading';
import {documentsOf, heldRelationships, taxpayerAmong} from '../people/viewer';
import {debts, offers, relationships} from './tables';

// Versions rise across a whole city, so a record put together from several
// rows takes the highest of theirs.

export const listRelationships: Lister<'relationships'> = async (
  {db, viewer},
  slice,
) => {
  const owned = sql`lateral (
    select array_agg(document) filter (where not withdrawn) as owners,
      max(version) as version
    from ownerships where ibge_code = ${viewer.ibgeCode}
      and relationship_id = relationships.id
      and document = any(${documentsOf(viewer)})) owned`;
  const rows = await db
    .select({
      row: relationships,
      owners: sql<string[]>`owned.owners`,
      version: sql`owned.version`.mapWith(Number),
    })
    .from(relationships)
    .innerJoin(owned, sql`true`)
    .where(
      and(
        within(relationships, viewer, slice),
        sql`${relationships.id} = any(${heldRelationships(viewer)})`,
      ),
    )
    .orderBy(relationships.id)
    .limit(slice.limit);
  return rows.map(({row, owners, version}) => ({
    ...row,
    taxpayer: taxpayerAmong(viewer, owners),
    version: Math.max(row.version, version, viewer.version),
  }));
};

export const MANY_RELATIONSHIPS = 1000;
export const MANY_DEBTS = 10_000;

async function holdsMany({db, viewer}: Reading): Promise<boolean> {
  // The offsets stop the count at the threshold, and keep it on the index.
  const [held] = await rowsOf<{many: boolean}>(
    db,
    sql`
      with held as materialized (select ${heldRelationships(viewer)} as ids)
      select cardinality(ids) > ${MANY_RELATIONSHIPS} or exists(
        select from unnest(ids) held_id, lateral (
          select from debts
          where ibge_code = ${viewer.ibgeCode} and relationship_id = held_id
          offset 0) own
        offset ${MANY_DEBTS}) as many
      from held`,
  );
  return held?.many ?? false;
}

/**
 * Most people's debts are gathered and sorted. That would be done anew for each
 * page of a great owner or debtor, so those walk the city's ids, once in all.
 */
export const listDebts: Lister<'debts'> = async (reading, slice) => {
  const {db, viewer} = reading;
  const held = heldRelationships(viewer);
  const walks = slice.cursor !== undefined && (await holdsMany(reading));
  // Each way is written so that the planner cannot take the other.
  const [isHeld, order] = walks
    ? [
        sql`(${debts.relationshipId} in (select unnest(${held}))) is true`,
        debts.id,
      ]
    : [sql`${debts.relationshipId} = any(${held})`, sql`${debts.id} || ''`];
  const rows = await db
    .select()
    .from(debts)
    .where(and(within(debts, viewer, slice), not(debts.withdrawn), isHeld))
    .orderBy(order)
    .limit(slice.limit);
  return rows.map(row => ({...row, paidAt: isoOrNull(row.paidAt)}));
};

/** An offer stands while all its instalments are open and it saves something. */
export const listOffers: Lister<'offers'> = async (
  {db, viewer, today},
  slice,
) => {
  const open = sql`lateral (
    select count(*) as count, sum(amount_cents) as cents,
      max(version) as version,
      least(min(amount_valid_until), offers.valid_until) as until
    from debts where ibge_code = offers.ibge_code and id = any(offers.debt_ids)
      and relationship_id = offers.relationship_id
      and status = 'pending' and not withdrawn) open`;
  const rows = await db
    .select({
      row: offers,
      cents: sql`open.cents`.mapWith(Number),
      version: sql`open.version`.mapWith(Number),
      validUntil: sql<string>`to_char(open.until, 'YYYY-MM-DD')`,
    })
    .from(offers)
    .innerJoin(open, eq(sql`open.count`, sql`cardinality(offers.debt_ids)`))
    .where(
      and(
        within(offers, viewer, slice),
        not(offers.withdrawn),
        sql`${offers.relationshipId} = any(${heldRelationships(viewer)})`,
        sql`open.until >= ${today} and open.cents > ${offers.amountCents}`,
      ),
    )
    .orderBy(sql`${offers.id} || ''`)
    .limit(slice.limit);
  return rows.map(({row, cents, version, validUntil}) => ({
    ...row,
    validUntil,
    savingCents: cents - row.amountCents,
    version: Math.max(row.version, version),
  }));
};
