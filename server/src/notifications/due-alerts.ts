import type {Debt} from '@guiche/core/api/records';
import {isRefusal} from '@guiche/core/contract/problem';
import {dayIn, type Day} from '@guiche/core/dates/day';
import {alertDayOf} from '@guiche/core/notifications/due-alert';
import {rowsOf, type Db} from '@guiche/kit/database/types';
import {sql, type SQL} from 'drizzle-orm';
import {lockAccount} from '../accounts/accounts';
import type {ServerContext} from '../context';
import {municipalities} from '../municipalities/tables';
import {hasIdIn, takeTurn} from '../records/rows';
import {records} from '../records/tables';
import {createNotification} from './create';
import {claimAlerts, purgeSentAlerts} from './sent-alerts';

interface Candidate {
  linkId: string;
  userId: string;
  leadDays: number;
}

/** Narrows the search in `records r`; `alertDayOf` has the last word. */
function unalertedWithin(today: Day, leadDays: SQL): SQL {
  return sql`r.collection = 'debts' and r.status = 'pending' and not r.alerted
    and r.sort_key between ${today}
      and to_char(${today}::text::date + ${leadDays}, 'YYYY-MM-DD')`;
}

/** One alert for each due date, and each debt in only one alert, ever. */
async function alertLink(
  context: ServerContext,
  tx: Db,
  {linkId, userId, leadDays}: Candidate,
  today: Day,
): Promise<string[]> {
  // The account before its link, as an erasure locks them.
  await lockAccount(tx, userId);
  await takeTurn(tx, {linkId, collection: 'debts'});
  const rows = await rowsOf<{shown: string; platformId: string}>(
    tx,
    sql`select r.shown, r.platform_id as "platformId" from records r
      where r.link_id = ${linkId}
        and ${unalertedWithin(today, sql`${leadDays}::int`)}
      order by r.sort_key, r.id`,
  );
  const due = rows
    .map(({shown, platformId}) => ({
      ...(JSON.parse(shown) as Debt),
      platformId,
    }))
    .filter(debt => alertDayOf(debt, leadDays, today) === today);
  await tx
    .update(records)
    .set({alerted: true})
    .where(hasIdIn(due.map(({id}) => id)));
  const debts = await claimAlerts(context, tx, userId, due);
  const created: string[] = [];
  for (const dueDate of new Set(debts.map(debt => debt.dueDate))) {
    const recordIds = debts
      .filter(debt => debt.dueDate === dueDate)
      .map(({id}) => id);
    const alert = {linkId, recordIds, dueDate, createdAt: context.clock()};
    created.push(await createNotification(tx, {...alert, kind: 'due_soon'}));
  }
  return created;
}

async function alertCity(
  context: ServerContext,
  municipalityId: string,
  today: Day,
): Promise<void> {
  const {db, realtime} = context;
  const candidates = await rowsOf<Candidate>(
    db,
    sql`select l.id as "linkId", l.user_id as "userId", p.alert_lead_days as "leadDays"
        from links l join prefs p on p.user_id = l.user_id and p.notify_debts
        where l.municipality_id = ${municipalityId} and exists (
          select from records r where r.link_id = l.id
            and ${unalertedWithin(today, sql`p.alert_lead_days::int`)})`,
  );
  for (const candidate of candidates) {
    const created = await db
      .transaction(tx => alertLink(context, tx, candidate, today))
      .catch((error: unknown) => {
        // Unlinked or erased since the search.
        if (isRefusal(error, 'not_found', 'unauthenticated')) return [];
        throw error;
      });
    for (const notificationId of created) {
      realtime.emit(candidate.userId, 'new-item', {notificationId});
    }
  }
}

export async function sendDueAlerts(context: ServerContext): Promise<void> {
  await purgeSentAlerts(context);
  const {id, profile} = municipalities;
  const cities = await context.db.select({id, profile}).from(municipalities);
  for (const city of cities) {
    const today = dayIn(city.profile.timeZone, context.clock());
    await alertCity(context, city.id, today);
  }
}
