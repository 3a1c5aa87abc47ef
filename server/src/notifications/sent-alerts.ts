import type {Debt} from '@guiche/core/api/records';
import {addDays} from '@guiche/core/dates/day';
import {rowsOf, type Db} from '@guiche/kit/database/types';
import {lte, sql} from 'drizzle-orm';
import type {ServerContext} from '../context';
import {keyedHash} from '../limits/keyed-hash';
import {sentAlerts} from './tables';

type DueDebt = Debt & {platformId: string};

/** Of these debts, those that no earlier link of the citizen's was alerted to. */
export async function claimAlerts(
  context: ServerContext,
  tx: Db,
  userId: string,
  debts: DueDebt[],
): Promise<DueDebt[]> {
  const keyOf = ({municipalityId, platformId}: DueDebt): string =>
    keyedHash(context, 'alert', userId, municipalityId, platformId);
  // By then the due date has ended in every zone.
  const ends = debts.map(({dueDate}) => `${addDays(dueDate, 1)}T12:00:00Z`);
  const claimed = await rowsOf<{debt: string}>(
    tx,
    sql`insert into sent_alerts (user_id, debt, kept_until)
      select ${userId}::uuid, * from unnest(
        ${sql.param(debts.map(keyOf))}::text[], ${sql.param(ends)}::timestamptz[])
      on conflict do nothing returning debt`,
  );
  const keys = new Set(claimed.map(({debt}) => debt));
  return debts.filter(debt => keys.has(keyOf(debt)));
}

export async function purgeSentAlerts({
  db,
  clock,
}: ServerContext): Promise<void> {
  await db.delete(sentAlerts).where(lte(sentAlerts.keptUntil, clock()));
}
