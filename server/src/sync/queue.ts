import {change, type Change} from '@guiche/core/connector/routes';
import type {Collection} from '@guiche/core/records/collections';
import type {Db} from '@guiche/kit/database/types';
import {sql} from 'drizzle-orm';
import {isDue, leaseEnd, retryTime} from './retry';
import {pulls, type Lane, type Pull} from './tables';

// Rows are only ever appended, and merged when claimed, so that queueing a
// payment never waits on a row that bulk work has locked.

export const TOPICS = change.shape.topic.options;

type Topic = Change['topic'];

export function isCityTopic(topic: Topic): topic is 'city' | 'charter' {
  return topic === 'city' || topic === 'charter';
}

export async function queueForCity(
  db: Db,
  municipalityId: string,
  topics: readonly Topic[],
  queuedAt: Date,
): Promise<void> {
  if (topics.length === 0) return;
  await db.insert(pulls).values(
    [...new Set(topics)].map(topic => {
      const lane: Lane = isCityTopic(topic) ? 'routine' : 'bulk';
      return {municipalityId, lane, topic, queuedAt};
    }),
  );
}

/** Queues a page of the feed. People who have no link leave no trace. */
export async function queueChanges(
  db: Db,
  municipalityId: string,
  changes: Change[],
  now: Date,
): Promise<void> {
  const general = (one: Change): boolean =>
    one.personId === null || isCityTopic(one.topic);
  const personal = changes.filter(one => !general(one));
  if (personal.length > 0) {
    await db.execute(sql`
      insert into pulls (municipality_id, lane, link_id, topic, platform_ids, queued_at)
      select l.municipality_id, case when c.urgent then 'urgent' else 'routine' end,
        l.id, c.topic, c.ids, ${now}::timestamptz
      from json_to_recordset(${JSON.stringify(personal)}::text::json)
        c ("personId" text, topic text, ids text[], urgent boolean)
      join links l on l.municipality_id = ${municipalityId} and l.person_id = c."personId"
      for key share of l`);
  }
  const topics = changes.filter(general).map(({topic}) => topic);
  await queueForCity(db, municipalityId, topics, now);
}

/** Turns a pull for everyone into one per link that has none waiting. */
export async function spreadToLinks(
  db: Db,
  {municipalityId, queuedAt}: Pull,
  collection: Collection,
): Promise<void> {
  await db.execute(sql`
    insert into pulls (municipality_id, lane, link_id, topic, queued_at)
    select l.municipality_id, 'bulk', l.id, ${collection}, ${queuedAt}::timestamptz
    from links l
    where l.municipality_id = ${municipalityId} and not exists (
      select from pulls p
      where p.link_id = l.id and p.topic = ${collection}
        and p.platform_ids is null and p.not_before is null)
    for key share of l`);
  // Until it learns that the queue is long, PostgreSQL reads it all at each claim.
  await db.execute(sql`analyze (skip_locked) pulls`);
}

/** Leases the oldest due pull of a lane, with every other of the same thing. */
export async function claimPulls(
  db: Db,
  municipalityId: string,
  lane: Lane,
  now: Date,
): Promise<Pull[]> {
  const due = sql`lane = ${lane} and ${isDue(pulls.notBefore, now)}`;
  // News may be the cure for a pull that failed; a payment goes alone.
  const joining = lane === 'urgent' ? due : sql`(${due}) or failures > 0`;
  const claimed = sql`
    with oldest as (
      select link_id, topic from pulls
      where municipality_id = ${municipalityId} and ${due}
      order by id limit 1 for update skip locked)
    select id from pulls
    where topic = (select topic from oldest) and (${joining})
      and (link_id = (select link_id from oldest)
        or link_id is null and municipality_id = ${municipalityId}
          and (select link_id is null from oldest))
    for update skip locked`;
  // One statement, since a payment waits for each trip to the database.
  return db
    .update(pulls)
    .set({notBefore: leaseEnd(now)})
    .where(sql`${pulls.id} = any(array(${claimed}))`)
    .returning();
}

const amongThese = (claimed: Pull[]) =>
  sql`${pulls.id} = any(${sql.param(claimed.map(({id}) => id))}::bigint[])`;

export async function finishPulls(db: Db, claimed: Pull[]): Promise<void> {
  await db.delete(pulls).where(amongThese(claimed));
}

export async function postponePulls(
  db: Db,
  claimed: Pull[],
  now: Date,
): Promise<void> {
  const failures = claimed.reduce((most, p) => Math.max(most, p.failures), 0);
  await db
    .update(pulls)
    .set({failures: failures + 1, notBefore: retryTime(now, failures)})
    .where(amongThese(claimed));
}
