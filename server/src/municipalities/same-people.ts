import {randomUUID} from 'node:crypto';
import {listRecords, lookUpPerson} from '@guiche/core/connector/routes';
import {isRefusal, type ProblemCode} from '@guiche/core/contract/problem';
import {SetupError} from '@guiche/kit/config/setup-error';
import type {Db} from '@guiche/kit/database/types';
import type {Call} from '@guiche/kit/http/client';
import {eq} from 'drizzle-orm';
import pLimit from 'p-limit';
import {users} from '../accounts/tables';
import {links} from '../links/tables';

const CALLS_AT_ONCE = 8;

export interface NewPersonId {
  linkId: string;
  personId: string;
}

interface Linked {
  linkId: string;
  cpf: string;
  personId: string;
}

const nullOn =
  (code: ProblemCode) =>
  (error: unknown): null => {
    if (isRefusal(error, code)) return null;
    throw error;
  };

async function newIdOf(
  call: Call,
  {linkId, cpf, personId}: Linked,
): Promise<NewPersonId | null> {
  const found = await call(lookUpPerson, {body: {cpf}}).catch(
    nullOn('no_record'),
  );
  if (found?.personId === personId) return null;
  const someoneElses = await call(listRecords.relationships, {
    params: {personId},
    query: {limit: 1},
  }).catch(nullOn('not_found'));
  // The old id is free there, and may yet be given to someone else.
  if (!someoneElses) return {linkId, personId: found?.personId ?? randomUUID()};
  throw new SetupError(
    `Nothing was saved. This platform has given a linked citizen's id, ${personId}, to someone else, whose records they would see. It must keep each person's id, or use another id that was never given.`,
  );
}

/**
 * A link reads by the platform's id, which another system may have reused.
 * Gives the links whose id must change: to the citizen's new one, or nobody's.
 */
export async function requireSamePeople(
  db: Db,
  call: Call,
  ibgeCode: string,
): Promise<NewPersonId[]> {
  const linked = await db
    .select({linkId: links.id, cpf: users.cpf, personId: links.personId})
    .from(links)
    .innerJoin(users, eq(users.id, links.userId))
    .where(eq(links.municipalityId, ibgeCode));
  const limit = pLimit(CALLS_AT_ONCE);
  const changed = await limit
    .map(linked, person => newIdOf(call, person))
    .finally(() => limit.clearQueue());
  return changed.filter(one => one !== null);
}
