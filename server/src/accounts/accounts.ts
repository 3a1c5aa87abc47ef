import type {Device, User} from '@guiche/core/api/account';
import {Refusal} from '@guiche/core/contract/problem';
import type {Db} from '@guiche/kit/database/types';
import {
  and,
  eq,
  getTableColumns,
  isNotNull,
  isNull,
  sql,
  type SQL,
} from 'drizzle-orm';
import {devices, users, type Account} from './tables';

type DeviceRow = typeof devices.$inferSelect;

const notLeaving = isNull(users.deletionRequestedAt);

function present([account]: Account[]): Account {
  if (!account) throw new Refusal('unauthenticated');
  return account;
}

/** Refuses once the account is erased or about to be. */
export async function accountOf(db: Db, userId: string): Promise<Account> {
  const wanted = and(eq(users.id, userId), notLeaving);
  return present(await db.select().from(users).where(wanted));
}

/** Like `accountOf`, and makes changes to one account take turns. */
export async function lockAccount(tx: Db, userId: string): Promise<Account> {
  const wanted = and(eq(users.id, userId), notLeaving);
  return present(
    await tx.select().from(users).where(wanted).for('no key update'),
  );
}

/** Makes claims to one CPF take turns. Take it before any account's lock. */
export async function lockCpf(tx: Db, cpf: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(${cpf}::bigint)`);
}

export interface Holder extends Account {
  boundDeviceId: string | null;
}

/** The one confirmed account of a CPF. */
export async function holderOf(
  db: Db,
  cpf: string,
): Promise<Holder | undefined> {
  const [holder] = await db
    .select({...getTableColumns(users), boundDeviceId: devices.deviceId})
    .from(users)
    .leftJoin(devices, activeDeviceOf(users.id))
    .where(and(eq(users.cpf, cpf), isNotNull(users.confirmedAt), notLeaving));
  return holder;
}

export function unconfirmedWith(cpf: string): SQL | undefined {
  return and(eq(users.cpf, cpf), isNull(users.confirmedAt));
}

export function activeDeviceOf(
  userId: string | typeof users.id,
): SQL | undefined {
  return and(eq(devices.userId, userId), eq(devices.active, true));
}

export async function boundDeviceOf(
  db: Db,
  userId: string,
): Promise<DeviceRow | undefined> {
  const [device] = await db
    .select()
    .from(devices)
    .where(activeDeviceOf(userId));
  return device;
}

export function toUser(account: Account): User {
  const {id, cpf, name, email, phone, createdAt} = account;
  return {id, cpf, name, email, phone, createdAt: createdAt.toISOString()};
}

export function toDevice({name, platform, boundAt}: DeviceRow): Device {
  return {name, platform, boundAt: boundAt.toISOString()};
}

export async function storePushToken(
  db: Db,
  userId: string,
  pushToken: string | null,
  /** Leaves it alone unless this is the bound device. */
  deviceId?: string,
): Promise<void> {
  const same = deviceId ? eq(devices.deviceId, deviceId) : undefined;
  await db
    .update(devices)
    .set({pushToken})
    .where(and(activeDeviceOf(userId), same));
}
