import type {Day} from '@guiche/core/dates/day';
import type {Db} from '@guiche/kit/database/types';
import {and, eq, gt, sql} from 'drizzle-orm';
import {imports} from '../tables';
import type {Applying} from './step';

export interface Precedence {
  /** A later import gave this kind. */
  superseded: boolean;
  /** A later full import gave it, so what that one lacked has ended. */
  supersededInFull: boolean;
  /** Of the latest full import that gave it, this one included. */
  fullAsOf?: Day | null;
}

export async function hasLaterFullImport(
  db: Db,
  {ibgeCode, asOf}: {ibgeCode: string; asOf: Day},
  kind: string,
): Promise<boolean> {
  const later = and(
    eq(imports.ibgeCode, ibgeCode),
    eq(imports.kind, kind),
    gt(imports.fullAsOf, asOf),
  );
  return (await db.$count(imports, later)) > 0;
}

/** Records that this import gives a kind, and compares it with earlier ones. */
export async function enterInHistory(
  {write, asOf, full, notes}: Applying,
  kind: string,
): Promise<Precedence> {
  const {ibgeCode} = write.city;
  const [newest] = await write.tx
    .insert(imports)
    .values({ibgeCode, kind, asOf, fullAsOf: full ? asOf : null})
    .onConflictDoUpdate({
      target: [imports.ibgeCode, imports.kind],
      set: {
        asOf: sql`greatest(${imports.asOf}, excluded.as_of)`,
        fullAsOf: sql`greatest(${imports.fullAsOf}, excluded.full_as_of)`,
      },
    })
    .returning();
  const superseded = asOf < (newest?.asOf ?? asOf);
  if (superseded) {
    notes.push(`${kind}: data of ${newest?.asOf} is newer, and was kept.`);
  }
  const fullAsOf = newest?.fullAsOf;
  return {superseded, supersededInFull: asOf < (fullAsOf ?? asOf), fullAsOf};
}
