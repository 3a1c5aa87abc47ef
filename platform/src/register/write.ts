import type {Day} from '@guiche/core/dates/day';
import {checkInput} from '@guiche/kit/http/router';
import {sql} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import * as z from 'zod';
import {writeCity, type CityWrite} from '../cities/write';
import type {PlatformContext} from '../context';
import {applyWaitingPayments} from '../payments/record';
import {retireOutdatedSlips} from '../slips/retire';
import {KINDS} from './kinds';
import {mergeFrom} from './merge';
import {
  registerRecords,
  type RegisterBatch,
  type RegisterKind,
  type RegisterRecord,
} from './records';

function rowOf(record: object): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(record).map(([name, value]) => [
      toSnakeCase(name),
      value instanceof Uint8Array
        ? `\\x${Buffer.from(value).toString('hex')}`
        : value,
    ]),
  );
}

/** Merges checked records. Of two with the same key, the later one counts. */
export async function mergeRecords<K extends RegisterKind>(
  write: CityWrite,
  kind: K,
  records: RegisterRecord<K>[],
  asOf: Day,
): Promise<{changed: number}> {
  if (records.length === 0) return {changed: 0};
  const {table, keys} = KINDS[kind];
  const byKey = new Map(
    records.map(rowOf).map(row => [keys.map(key => row[key]).join('\0'), row]),
  );
  const json = JSON.stringify([...byKey.values()]);
  const rows = sql`jsonb_populate_recordset(null::${table}, ${json}::text::jsonb)`;
  const merged = await mergeFrom(write, {kind, rows, asOf});
  if (kind === 'relationships') {
    const owned = (records as RegisterRecord<'relationships'>[]).flatMap(
      ({id: relationshipId, owners}) =>
        owners.map(document => ({document, relationshipId, withdrawn: false})),
    );
    await mergeRecords(write, 'ownerships', owned, asOf);
  }
  return merged;
}

/** Brings slips and payments into line with the register as it now stands. */
export async function settleRegister(write: CityWrite): Promise<void> {
  await retireOutdatedSlips(write);
  await applyWaitingPayments(write, 'unmatched');
}

const kinds = Object.keys(registerRecords) as RegisterKind[];

const batchSchema = z.strictObject(
  Object.fromEntries(
    kinds.map(kind => [kind, z.array(registerRecords[kind]).default([])]),
  ),
);

/** Checks and writes a batch, whole or not at all. */
export async function writeRegister(
  context: PlatformContext,
  ibgeCode: string,
  batch: RegisterBatch,
  asOf?: Day,
): Promise<void> {
  const checked = checkInput(batchSchema, batch);
  await writeCity(context, ibgeCode, async write => {
    for (const kind of kinds) {
      await mergeRecords(write, kind, checked[kind] ?? [], asOf ?? write.today);
    }
    await settleRegister(write);
  });
}
