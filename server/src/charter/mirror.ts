import {getCharter} from '@guiche/core/connector/charter';
import {sha256Hex} from '@guiche/kit/secrets';
import {and, eq, isNull, lt, lte, or} from 'drizzle-orm';
import type {ServerContext} from '../context';
import {municipalities} from '../municipalities/tables';
import {charters} from './tables';

type Mirroring = Pick<ServerContext, 'db' | 'connectors'>;

async function pull(
  {db, connectors}: Mirroring,
  ibgeCode: string,
): Promise<void> {
  const city = await connectors.get(ibgeCode);
  const content = await city.call(getCharter, {});
  const row = {
    pulledVersion: city.charterVersion,
    digest: sha256Hex(JSON.stringify(content)),
    content,
  };
  await db
    .insert(charters)
    .values({municipalityId: ibgeCode, ...row})
    .onConflictDoUpdate({
      target: charters.municipalityId,
      set: row,
      setWhere: lte(charters.pulledVersion, row.pulledVersion),
    });
}

const latestPulls = new WeakMap<Mirroring['db'], Map<string, Promise<void>>>();

function pullsOf({db}: Mirroring): Map<string, Promise<void>> {
  const pulls = latestPulls.get(db) ?? new Map<string, Promise<void>>();
  latestPulls.set(db, pulls);
  return pulls;
}

/**
 * Pulls a city's charter now, after any pull under way, which may have read an
 * older one. A failure leaves the last copy in place.
 */
export function refreshCharter(
  context: Mirroring,
  ibgeCode: string,
): Promise<void> {
  const pulls = pullsOf(context);
  const latest = Promise.allSettled([pulls.get(ibgeCode)])
    .then(() => pull(context, ibgeCode))
    .finally(() => {
      if (pulls.get(ibgeCode) === latest) pulls.delete(ibgeCode);
    });
  pulls.set(ibgeCode, latest);
  return latest;
}

/** Like `refreshCharter`, but many callers share one pull. */
export function catchUp(context: Mirroring, ibgeCode: string): Promise<void> {
  return pullsOf(context).get(ibgeCode) ?? refreshCharter(context, ibgeCode);
}

/** Cities whose feed has told of a charter that is not yet mirrored. */
export async function citiesBehind({db}: Mirroring): Promise<string[]> {
  const rows = await db
    .select({id: municipalities.id, profile: municipalities.profile})
    .from(municipalities)
    .leftJoin(charters, eq(charters.municipalityId, municipalities.id))
    .where(
      and(
        eq(municipalities.available, true),
        or(
          isNull(charters.municipalityId),
          lt(charters.pulledVersion, municipalities.charterVersion),
        ),
      ),
    );
  return rows
    .filter(({profile}) => profile.services.includes('charter'))
    .map(({id}) => id);
}
