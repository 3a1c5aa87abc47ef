import {Refusal} from '@guiche/core/contract/problem';
import type {Db} from '@guiche/kit/database/types';
import {bearerOf} from '@guiche/kit/http/router';
import {sha256Hex} from '@guiche/kit/secrets';
import {eq} from 'drizzle-orm';
import type {FastifyRequest} from 'fastify';
import {cities, type City} from './tables';

/** The city whose connector key, or webhook key, the request carries. */
export async function authenticate(
  db: Db,
  request: FastifyRequest,
  hash: 'keyHash' | 'webhookKeyHash',
): Promise<{city: City; key: string}> {
  const key = bearerOf(request);
  if (!key) throw new Refusal('unauthenticated');
  const [city] = await db
    .select()
    .from(cities)
    .where(eq(cities[hash], sha256Hex(key)));
  if (!city) throw new Refusal('unauthenticated');
  return {city, key};
}
