import {getAttachment} from '@guiche/core/api/papers';
import type {CitizenRecord} from '@guiche/core/api/records';
import {dayIn} from '@guiche/core/dates/day';
import {financialStatusOf, slipStateOn} from '@guiche/core/debts/standing';
import type {Collection} from '@guiche/core/records/collections';
import {signatureStateAt} from '@guiche/core/records/signature-state';
import {rowsOf} from '@guiche/kit/database/types';
import {sql} from 'drizzle-orm';
import type {ServerContext} from '../context';
import {fileUrl, type Hidden} from './translate';

// What depends on the time of reading, or on an act not yet delivered, is
// worked out here, so that no stored record has to change at midnight.

export interface StoredRecord {
  id: string;
  linkId: string;
  platformId: string;
  shown: string;
  hidden: string;
  openedAt: string | null;
  timeZone: string;
}

/** Selects a `StoredRecord` from `records r` and `municipalities m`. */
export const STORED_COLUMNS = `
  r.id, r.link_id as "linkId", r.platform_id as "platformId",
  r.shown, r.hidden,
  to_json(r.opened_at) as "openedAt", m.profile->>'timeZone' as "timeZone"`;

interface Reading {
  now: Date;
  /** Each relationship's earliest pending due date. */
  firstDue: Map<string, string>;
}

type Finisher<C extends Collection> = (
  record: CitizenRecord<C>,
  row: StoredRecord,
  reading: Reading,
) => CitizenRecord<C>;

const finishers: {[C in Collection]?: Finisher<C>} = {
  relationships(relationship, {timeZone}, {now, firstDue}) {
    const dueDate = firstDue.get(relationship.id);
    const debts = dueDate ? [{status: 'pending' as const, dueDate}] : [];
    const financialStatus = financialStatusOf(debts, dayIn(timeZone, now));
    return {...relationship, financialStatus};
  },
  slips: (slip, {timeZone}, {now}) => ({
    ...slip,
    state: slipStateOn(slip, dayIn(timeZone, now)),
  }),
  signatures: (request, _, {now}) => ({
    ...request,
    state: signatureStateAt(request, now),
  }),
  messages(message, {hidden, openedAt}) {
    const readAt =
      message.readAt ?? (openedAt && new Date(openedAt).toISOString());
    if (!readAt) return message;
    const {body, attachments} = JSON.parse(hidden) as Hidden<'messages'>;
    return {
      ...message,
      readAt,
      body,
      attachments: attachments.map(({name}, index) => ({
        name,
        url: fileUrl(getAttachment, {id: message.id, index}),
      })),
    };
  },
};

/** Whether the stored JSON is already what the citizen gets. */
export function isShownAsStored(collection: Collection): boolean {
  return !finishers[collection];
}

async function firstDueDates(
  {db}: ServerContext,
  rows: StoredRecord[],
): Promise<Map<string, string>> {
  const linkIds = [...new Set(rows.map(({linkId}) => linkId))];
  const found = await rowsOf<{id: string; due: string}>(
    db,
    sql`select relationship_id as id, min(sort_key) as due from records
        where link_id = any(${sql.param(linkIds)}::uuid[])
          and collection = 'debts' and status = 'pending'
        group by relationship_id`,
  );
  return new Map(found.map(({id, due}) => [id, due]));
}

/** The function that turns any of these rows into the citizen's record. */
export async function presenterFor<C extends Collection>(
  context: ServerContext,
  collection: C,
  rows: StoredRecord[],
): Promise<(row: StoredRecord) => CitizenRecord<C>> {
  const reading: Reading = {
    now: context.clock(),
    firstDue:
      collection === 'relationships'
        ? await firstDueDates(context, rows)
        : new Map(),
  };
  const finish: Finisher<C> | undefined = finishers[collection];
  return row => {
    const record = JSON.parse(row.shown) as CitizenRecord<C>;
    return finish ? finish(record, row, reading) : record;
  };
}
