import {listChanges, type Change} from '@guiche/core/connector/routes';
import {isRefusal} from '@guiche/core/contract/problem';
import {MAX_PAGE_SIZE} from '@guiche/core/contract/route';
import {and, eq, gt} from 'drizzle-orm';
import type {ServerContext} from '../context';
import type {Connector} from '../municipalities/connectors';
import {faultOf} from '../municipalities/platform-client';
import {municipalities} from '../municipalities/tables';
import {notices} from '../notices/tables';
import {wakePullers} from './puller';
import {queueChanges, TOPICS} from './queue';
import {pulls} from './tables';
import type {Workers} from './workers';

interface FeedPage {
  items: Change[];
  nextCursor: string;
}

const EVERYTHING: Change[] = TOPICS.map(topic => ({
  topic,
  personId: null,
  urgent: false,
  ids: null,
}));

async function nextChanges({call, feedCursor}: Connector): Promise<FeedPage> {
  try {
    const query = {cursor: feedCursor, limit: MAX_PAGE_SIZE};
    return await call(listChanges, {query});
  } catch (error) {
    if (!isRefusal(error) || error.extras.detail !== 'invalid_request') {
      throw error;
    }
    // The platform no longer knows the cursor, so anything may have changed.
    const {nextCursor} = await call(listChanges, {query: {}});
    return {items: EVERYTHING, nextCursor};
  }
}

/** Queued before the cursor moves: a crash repeats changes, and loses none. */
async function queueNextPage(
  {db, clock}: ServerContext,
  city: Connector,
): Promise<FeedPage> {
  const page = await nextChanges(city);
  await queueChanges(db, city.id, page.items, clock());
  return page;
}

async function noteFailure(
  {db, log, realtime}: ServerContext,
  {id, reachable}: Connector,
  error: unknown,
): Promise<void> {
  const lastFault = faultOf(error);
  await db
    .update(municipalities)
    .set({reachable: false, lastFault})
    .where(eq(municipalities.id, id));
  if (!reachable) return;
  log.warn({municipalityId: id, fault: lastFault}, 'platform unreachable');
  realtime.cityChanged(id);
}

async function noteRecovery(
  {db, log, realtime}: ServerContext,
  municipalityId: string,
): Promise<void> {
  for (const queue of [pulls, notices]) {
    await db
      .update(queue)
      .set({notBefore: null})
      .where(
        and(eq(queue.municipalityId, municipalityId), gt(queue.failures, 0)),
      );
  }
  log.info({municipalityId}, 'platform reachable again');
  realtime.cityChanged(municipalityId);
}

/** Reads one page of the feed into the queue, and says if more may follow. */
async function readFeed(
  context: ServerContext,
  workers: Workers,
  id: string,
): Promise<boolean> {
  const {db, clock, connectors} = context;
  const city = await connectors.get(id);
  const page = await queueNextPage(context, city).catch(error =>
    noteFailure(context, city, error),
  );
  if (!page) return false;
  const {items, nextCursor} = page;
  if (items.length > 0) wakePullers(context, workers, id);
  await db
    .update(municipalities)
    .set({
      feedCursor: nextCursor,
      reachable: true,
      reachedAt: clock(),
      lastFault: null,
    })
    .where(
      and(
        eq(municipalities.id, id),
        eq(municipalities.feedCursor, city.feedCursor),
      ),
    );
  if (!city.reachable) await noteRecovery(context, id);
  return (
    items !== EVERYTHING && items.length > 0 && nextCursor !== city.feedCursor
  );
}

export function followFeed(
  context: ServerContext,
  workers: Workers,
  id: string,
): void {
  workers.wake(`feed:${id}`, 1, () => readFeed(context, workers, id));
}

/** Waits for no platform, so that a slow one delays nobody's next poll. */
export async function followFeeds(
  context: ServerContext,
  workers: Workers,
): Promise<void> {
  const cities = await context.db
    .select({id: municipalities.id})
    .from(municipalities);
  for (const {id} of cities) followFeed(context, workers, id);
}
