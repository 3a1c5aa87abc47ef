import {isRefusal} from '@guiche/core/contract/problem';
import {and, eq, exists, sql} from 'drizzle-orm';
import type {ServerContext} from '../context';
import {heldLink, type LinkKey} from '../links/held';
import {faultOf} from '../municipalities/platform-client';
import {municipalities} from '../municipalities/tables';
import {pullCity} from './city';
import {pullRecords} from './pull';
import {
  claimPulls,
  finishPulls,
  isCityTopic,
  postponePulls,
  spreadToLinks,
} from './queue';
import {isDue} from './retry';
import {pulls, type Lane, type Pull} from './tables';
import type {Workers} from './workers';

/** How many calls each lane may have open to one platform, per node. */
const LANES: [Lane, number][] = [
  ['urgent', 8],
  ['routine', 4],
  ['bulk', 2],
];

async function pullForCity(context: ServerContext, pull: Pull): Promise<void> {
  const {topic, municipalityId} = pull;
  if (topic === 'city') {
    await pullCity(context, await context.connectors.get(municipalityId));
  } else if (topic === 'charter') {
    await context.db
      .update(municipalities)
      .set({charterVersion: sql`${municipalities.charterVersion} + 1`})
      .where(eq(municipalities.id, municipalityId));
  } else {
    await spreadToLinks(context.db, pull, topic);
  }
}

/** Carries out pulls of one thing. After a failure they stay in the queue. */
export async function runPulls(
  context: ServerContext,
  claimed: [Pull, ...Pull[]],
): Promise<void> {
  const {db, clock, log, realtime} = context;
  const [{linkId, topic, municipalityId}] = claimed;
  const wasFailing = claimed.some(({failures}) => failures > 0);
  let link: LinkKey | undefined;
  const tellPhone = (): void =>
    link && realtime.emit(link.userId, 'changed', {linkId: link.id});
  try {
    if (linkId === null || isCityTopic(topic)) {
      await pullForCity(context, claimed[0]);
    } else {
      const held = (link = await heldLink(context, linkId));
      const ids = claimed.some(({platformIds}) => platformIds === null)
        ? null
        : claimed.flatMap(({platformIds}) => platformIds ?? []);
      await pullRecords(context, held, topic, ids);
    }
  } catch (error) {
    log.warn({municipalityId, topic, fault: faultOf(error)}, 'pull failed');
    await postponePulls(db, claimed, clock());
    if (!wasFailing) tellPhone();
    throw error;
  }
  await finishPulls(db, claimed);
  if (wasFailing) tellPhone();
}

export function wakePullers(
  context: ServerContext,
  workers: Workers,
  municipalityId: string,
): void {
  const {db, clock} = context;
  for (const [lane, size] of LANES) {
    workers.wake(`${lane}:${municipalityId}`, size, async found => {
      const claimed = await claimPulls(db, municipalityId, lane, clock());
      const [first, ...others] = claimed;
      if (!first) return false;
      found();
      try {
        await runPulls(context, [first, ...others]);
        return true;
      } catch (error) {
        if (!isRefusal(error)) throw error;
        // A platform that is down is not asked once for each of its people.
        return lane !== 'bulk' || error.code !== 'platform_unreachable';
      }
    });
  }
}

/** Picks up retries, and whatever a node that died left behind. */
export async function resumePulls(
  context: ServerContext,
  workers: Workers,
): Promise<void> {
  const {db, clock} = context;
  const {id} = municipalities;
  const due = and(
    eq(pulls.municipalityId, id),
    isDue(pulls.notBefore, clock()),
  );
  const waiting = await db
    .select({id})
    .from(municipalities)
    .where(exists(db.select().from(pulls).where(due)));
  for (const city of waiting) wakePullers(context, workers, city.id);
}
