import {sql} from 'drizzle-orm';
import {imports} from '../tables';
import type {Applying} from './step';

export interface Precedence {
  /** A later import gave this kind. */
  superseded: boolean;
  /** A later full import gave it, so what that one lacked has ended. */
  supersededInFull: boolean;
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
  return {superseded, supersededInFull: asOf < (newest?.fullAsOf ?? asOf)};
}
