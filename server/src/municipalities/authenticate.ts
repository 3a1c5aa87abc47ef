import {announceChanges} from '@guiche/core/api/municipalities';
import {Refusal} from '@guiche/core/contract/problem';
import {bearerOf} from '@guiche/kit/http/router';
import {sameSecret} from '@guiche/kit/secrets';
import {eq} from 'drizzle-orm';
import type {FastifyRequest} from 'fastify';
import type {Callers, ServerContext} from '../context';
import {openKey} from './keys';
import {municipalities} from './tables';

/** A platform presents the key of the municipality named in the path. */
export function platformAuthenticator({
  db,
  settings,
}: ServerContext): (request: FastifyRequest) => Promise<Callers['key']> {
  return async request => {
    const given = bearerOf(request);
    const id = announceChanges.params.safeParse(request.params).data?.ibgeCode;
    if (!given || !id) throw new Refusal('unauthenticated');
    const [city] = await db
      .select({sealedKey: municipalities.sealedKey})
      .from(municipalities)
      .where(eq(municipalities.id, id));
    const key = city && openKey(settings.secret, id, city.sealedKey);
    if (!key || !sameSecret(given, key)) throw new Refusal('unauthenticated');
    return {municipalityId: id};
  };
}
