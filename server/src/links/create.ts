import type {Link} from '@guiche/core/api/municipalities';
import {isRefusal, Refusal} from '@guiche/core/contract/problem';
import {COLLECTIONS} from '@guiche/core/records/collections';
import {millisecondsInHour} from 'date-fns/constants';
import {accountOf, lockAccount} from '../accounts/accounts';
import type {ServerContext} from '../context';
import type {Asker} from '../limits/asker';
import {countingFailures, type Quota} from '../limits/limiter';
import {FAILURES_PER_NETWORK} from '../limits/policy';
import {collections} from '../records/tables';
import {pullCity} from '../sync/city';
import {leaseEnd} from '../sync/retry';
import {pulls} from '../sync/tables';
import type {Workers} from '../sync/workers';
import {linkOf} from './describe';
import {existingLink, firstPull, type NewLink} from './first-pull';
import {attemptOf, provePerson, type Claim} from './proof';
import {linkAttempts, links} from './tables';

const REFUSED_LINKS = {name: 'links', max: 60, windowMs: millisecondsInHour};

export interface LinkRequest {
  userId: string;
  municipalityId: string;
  code?: string;
  asker: Asker;
}

/** The first pulls are queued with the link, so a crash only delays them. */
function insertLink(
  {db, clock}: ServerContext,
  {account, city}: Claim,
  personId: string,
): Promise<NewLink | undefined> {
  const now = clock();
  const municipalityId = city.id;
  return db.transaction(async tx => {
    await lockAccount(tx, account.id);
    const [link] = await tx
      .insert(links)
      .values({userId: account.id, municipalityId, personId, linkedAt: now})
      .onConflictDoNothing()
      .returning();
    if (!link) return undefined;
    const linkId = link.id;
    await tx
      .insert(collections)
      .values(COLLECTIONS.map(collection => ({linkId, collection})));
    const leased = {queuedAt: now, notBefore: leaseEnd(now)};
    const pull = {municipalityId, linkId, lane: 'routine' as const, ...leased};
    const queued = await tx
      .insert(pulls)
      .values(COLLECTIONS.map(topic => ({...pull, topic})))
      .returning();
    return {linkId, userId: account.id, queued};
  });
}

async function proveClaim(
  context: ServerContext,
  {userId, municipalityId, code, asker}: LinkRequest,
): Promise<{claim: Claim; personId: string}> {
  const account = await accountOf(context.db, userId);
  const known = await context.connectors.get(municipalityId);
  const quotas: Quota[] = [
    [REFUSED_LINKS, userId],
    [FAILURES_PER_NETWORK, asker.network],
  ];
  return countingFailures(context, quotas, async () => {
    const city = await pullCity(context, known);
    if (!city.available) throw new Refusal('municipality_unavailable');
    const claim = {account, city, asker, code};
    return {claim, personId: await provePerson(context, claim)};
  });
}

/** Answers once the debts can be read, or links nothing. */
export async function linkMunicipality(
  context: ServerContext,
  workers: Workers,
  request: LinkRequest,
): Promise<Link> {
  const existing = await existingLink(context, request);
  if (existing) return existing;
  try {
    const {claim, personId} = await proveClaim(context, request);
    const created = await insertLink(context, claim, personId);
    if (!created) return await linkMunicipality(context, workers, request);
    await firstPull(context, workers, created);
    await context.db.delete(linkAttempts).where(attemptOf(claim));
    return await linkOf(context, request.userId, created.linkId);
  } catch (error) {
    // A repeat of this request may have spent the code meanwhile.
    const made =
      isRefusal(error, 'invalid_code') &&
      (await existingLink(context, request));
    if (made) return made;
    throw error;
  }
}
