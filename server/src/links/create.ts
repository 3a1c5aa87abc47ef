import {setTimeout as delay} from 'node:timers/promises';
import type {Link} from '@guiche/core/api/municipalities';
import {Refusal} from '@guiche/core/contract/problem';
import {COLLECTIONS, type Collection} from '@guiche/core/records/collections';
import {millisecondsInHour} from 'date-fns/constants';
import {eq} from 'drizzle-orm';
import {accountOf, lockAccount} from '../accounts/accounts';
import type {ServerContext} from '../context';
import type {Asker} from '../limits/asker';
import {countingFailures, type Quota} from '../limits/limiter';
import {FAILURES_PER_NETWORK} from '../limits/policy';
import {collections} from '../records/tables';
import {pullCity} from '../sync/city';
import {pullRecords} from '../sync/pull';
import {runPulls} from '../sync/puller';
import {leaseEnd} from '../sync/retry';
import {pulls, type Pull} from '../sync/tables';
import type {Workers} from '../sync/workers';
import {linkOf, linksOf} from './describe';
import {heldLink} from './held';
import {attemptOf, provePerson, type Claim} from './proof';
import {linkAttempts, links} from './tables';

const ESSENTIAL: Collection[] = ['relationships', 'debts'];
const PATIENCE_MS = 2000;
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
): Promise<{linkId: string; queued: Pull[]} | undefined> {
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
    return {linkId, queued};
  });
}

async function firstPull(
  context: ServerContext,
  workers: Workers,
  queued: Pull[],
): Promise<void> {
  const isEssential = ({topic}: Pull): boolean =>
    ESSENTIAL.some(collection => collection === topic);
  const run = (pull: Pull): Promise<void> => runPulls(context, [pull]);
  await Promise.all(queued.filter(isEssential).map(run));
  const rest = Promise.allSettled(queued.filter(p => !isEssential(p)).map(run));
  workers.adopt(rest);
  await Promise.race([rest, delay(PATIENCE_MS, undefined, {ref: false})]);
}

/** A repeated request may find a link whose first pull has not ended. */
async function existingLink(
  context: ServerContext,
  {userId, municipalityId}: LinkRequest,
): Promise<Link | undefined> {
  const all = await linksOf(context, userId);
  const link = all.find(one => one.municipalityId === municipalityId);
  const missing = ESSENTIAL.filter(one => link?.versions[one] === 0);
  if (!link || missing.length === 0) return link;
  const held = await heldLink(context, link.id);
  await Promise.all(missing.map(one => pullRecords(context, held, one, null)));
  return linkOf(context, userId, link.id);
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
  const {db, realtime} = context;
  const existing = await existingLink(context, request);
  if (existing) return existing;
  const {claim, personId} = await proveClaim(context, request);
  const created = await insertLink(context, claim, personId);
  if (!created) return linkMunicipality(context, workers, request);
  const {linkId, queued} = created;
  try {
    await firstPull(context, workers, queued);
  } catch (error) {
    await db.delete(links).where(eq(links.id, linkId));
    realtime.emit(request.userId, 'changed', {linkId});
    throw error;
  }
  await db.delete(linkAttempts).where(attemptOf(claim));
  return linkOf(context, request.userId, linkId);
}
