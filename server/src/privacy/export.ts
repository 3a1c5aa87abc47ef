import type {FileContent} from '@guiche/core/contract/route';
import {eq} from 'drizzle-orm';
import {accountOf, toUser} from '../accounts/accounts';
import {devices, prefs, sessions} from '../accounts/tables';
import type {ServerContext} from '../context';
import {spend} from '../limits/limiter';
import {EXPORTS} from '../limits/policy';
import {exportRecords} from '../records/export';
import {accessRecordsOf} from './access-records';
import {longJson} from './long-json';

/** A record is at `links[n].records[collection][n]`. */
const RECORD_DEPTH = 5;

/** Everything but what would let a reader in: hashes and device ids. */
export async function exportAccount(
  context: ServerContext,
  userId: string,
): Promise<FileContent> {
  const {db, clock, settings} = context;
  await spend(context, [[EXPORTS, userId]]);
  const account = await accountOf(db, userId);
  const {confirmedAt, vouchedBy} = account;
  const {name, platform, pushToken, boundAt, active} = devices;
  const {state, createdAt, expiresAt} = sessions;
  const [chosen] = await db
    .select()
    .from(prefs)
    .where(eq(prefs.userId, userId));
  const everything = {
    exportedAt: clock(),
    heldBy: settings.info.operatorName,
    privacyNotice: new URL('/privacidade', settings.publicUrl).href,
    user: {...toUser(account), confirmedAt, vouchedBy},
    prefs: chosen,
    devices: await db
      .select({name, platform, pushToken, boundAt, active})
      .from(devices)
      .where(eq(devices.userId, userId))
      .orderBy(boundAt),
    sessions: await db
      .select({state, createdAt, expiresAt})
      .from(sessions)
      .where(eq(sessions.userId, userId))
      .orderBy(createdAt),
    accessRecords: await accessRecordsOf(db, userId),
    ...(await exportRecords(context, userId)),
  };
  return {
    name: 'guiche-meus-dados.json',
    contentType: 'application/json; charset=utf-8',
    bytes: await longJson(everything, RECORD_DEPTH),
  };
}
