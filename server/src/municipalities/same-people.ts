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

interface Linked {
  cpf: string;
  personId: string;
}

const nullOn =
  (code: ProblemCode) =>
  (error: unknown): null => {
    if (isRefusal(error, code)) return null;
    throw error;
  };

async function requireOwnId(
  call: Call,
  {cpf, personId}: Linked,
): Promise<void> {
  const found = await call(lookUpPerson, {body: {cpf}}).catch(
    nullOn('no_record'),
  );
  if (found?.personId === personId) return;
  const someoneElses = await call(listRecords.relationships, {
    params: {personId},
    query: {limit: 1},
  }).catch(nullOn('not_found'));
  if (!someoneElses) return;
  throw new SetupError(
    `Nothing was saved. This platform has given a linked citizen's id, ${personId}, to someone else, whose records they would see. It must keep each person's id, or use another id that was never given.`,
  );
}

/** A link reads by the platform's id, which another system may have reused. */
export async function requireSamePeople(
  db: Db,
  call: Call,
  ibgeCode: string,
): Promise<void> {
  const linked = await db
    .select({cpf: users.cpf, personId: links.personId})
    .from(links)
    .innerJoin(users, eq(users.id, links.userId))
    .where(eq(links.municipalityId, ibgeCode));
  const limit = pLimit(CALLS_AT_ONCE);
  await limit
    .map(linked, person => requireOwnId(call, person))
    .finally(() => limit.clearQueue());
}
