import {and, eq, sql} from 'drizzle-orm';
import {within, type Lister} from '../connector/reading';
import {heldRelationships} from '../people/viewer';
import {certificates} from './tables';

export const listCertificates: Lister<'certificates'> = async (
  {db, viewer},
  slice,
) => {
  const rows = await db
    .select()
    .from(certificates)
    .where(
      and(
        within(certificates, viewer, slice),
        eq(certificates.document, viewer.cpf),
        sql`${certificates.relationshipId} = any(${heldRelationships(viewer)})`,
      ),
    )
    .orderBy(certificates.id)
    .limit(slice.limit);
  return rows.map(row => ({
    ...row,
    requestedAt: row.requestedAt.toISOString(),
  }));
};
