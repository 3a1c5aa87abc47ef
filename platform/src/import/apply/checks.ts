import {rowsOf} from '@guiche/kit/database/types';
import {sql, type SQL} from 'drizzle-orm';
import {KINDS} from '../../register/kinds';
import type {RegisterKind} from '../../register/records';
import {MAX_PROBLEMS, quote} from '../problems';
import {staged} from '../staging/layout';
import type {StagedPlace} from '../staging/stage';
import {storedBefore, withoutNestedLoops, type Applying} from './step';

// What a row must agree with in the register, earlier kinds of this import
// included.

interface Reference {
  column: string;
  to: RegisterKind;
  /** SQL for the values, when the column holds several. */
  values?: string;
}

const person = {column: 'document', to: 'people'} as const;
const relationship = {column: 'relationship_id', to: 'relationships'} as const;
const file = {column: 'file_id', to: 'files'} as const;

const REFERENCES: Partial<Record<RegisterKind, Reference[]>> = {
  representations: [
    {...person, column: 'cpf'},
    {...person, column: 'cnpj'},
  ],
  ownerships: [person, relationship],
  debts: [relationship],
  offers: [
    relationship,
    {column: 'debt_ids', to: 'debts', values: 'unnest(debt_ids)'},
  ],
  invoices: [file],
  processes: [person],
  signatures: [person, file],
  messages: [
    person,
    {
      column: 'attachments',
      to: 'files',
      values: `jsonb_array_elements(attachments) ->> 'fileId'`,
    },
  ],
};

/** Reports each (origin, file_row, value) that a query finds. */
async function report(
  {write, stage, problems}: Applying,
  column: string,
  why: string,
  faults: SQL,
): Promise<void> {
  const found = await rowsOf<StagedPlace & {value: string}>(
    write.tx,
    sql`select * from (${faults}) faults
      order by origin, file_row limit ${MAX_PROBLEMS}`,
  );
  for (const fault of found) {
    problems.add(stage.placeOf(fault, column), `${quote(fault.value)} ${why}`);
  }
}

async function checkReference(
  applying: Applying,
  kind: RegisterKind,
  {column, to, values = column}: Reference,
): Promise<void> {
  const {tx, city} = applying.write;
  const {table, keys} = KINDS[to];
  const given = sql`(
    select origin, file_row, ${sql.raw(values)} as value from ${staged(kind)})`;
  // One look-up in the key for each distinct value, whatever the statistics.
  const missing = await rowsOf<{value: string}>(
    tx,
    sql`
      select value from (select distinct value from ${given} given) wanted
      where not exists (
        select from ${table} where ibge_code = ${city.ibgeCode}
          and ${sql.raw(keys.join())} = wanted.value offset 0)
      limit ${MAX_PROBLEMS}`,
  );
  if (missing.length === 0) return;
  await report(
    applying,
    column,
    `is not among the city's ${to}, here or in earlier imports.`,
    sql`select * from ${given} given
      where value = any(${sql.param(missing.map(row => row.value))}::text[])`,
  );
}

/** Taken as new, "123" beside a stored "000123" would be charged twice. */
async function checkLeadingZeros(
  applying: Applying,
  kind: RegisterKind,
): Promise<void> {
  const {tx, city} = applying.write;
  const stored = sql`${KINDS[kind].table} stored
    where stored.ibge_code = ${city.ibgeCode} and ${storedBefore(applying, kind)}`;
  const newNumbers = sql`
    select origin, file_row, id as value from ${staged(kind)} given
    where id ~ '^[0-9]+$'
      and not exists (select from ${stored} and stored.id = given.id)`;
  await withoutNestedLoops(tx, () =>
    report(
      applying,
      'id',
      'differs from a stored code only in its leading zeros. Export it again with the column formatted as text.',
      sql`select * from (${newNumbers}) new where ltrim(value, '0') in (
        select ltrim(stored.id, '0') from ${stored})`,
    ),
  );
}

/** Merging a shop into a house would show each one's debts to the other. */
function checkKindKept(applying: Applying): Promise<void> {
  return report(
    applying,
    'id',
    'already names another type of relationship. Tell them apart with a "Código do cadastro" column.',
    sql`
      select origin, file_row, id as value from staged_relationships given
      where kind <> (select kind from relationships
        where ibge_code = ${applying.write.city.ibgeCode} and id = given.id)`,
  );
}

async function checkOfferedDebts(applying: Applying): Promise<void> {
  const offered = (what: SQL): SQL => sql`(
    select ${what} from debts where id = any(given.debt_ids)
      and ibge_code = ${applying.write.city.ibgeCode})`;
  const offersWhere = (fault: SQL): SQL => sql`
    select origin, file_row, id as value from staged_offers given
    where not withdrawn and ${fault}`;
  await report(
    applying,
    'debt_ids',
    'lists a debt of another relationship.',
    offersWhere(
      offered(sql`bool_or(relationship_id <> given.relationship_id)`),
    ),
  );
  await report(
    applying,
    'amount_cents',
    'costs more than its debts together.',
    offersWhere(
      sql`amount_cents > ${offered(sql`case
        when count(*) = cardinality(given.debt_ids) and bool_and(status = 'pending')
        then sum(amount_cents) end`)}`,
    ),
  );
}

export async function checkAgainstRegister(
  applying: Applying,
  kind: RegisterKind,
): Promise<void> {
  for (const reference of REFERENCES[kind] ?? []) {
    await checkReference(applying, kind, reference);
  }
  if (kind === 'relationships') await checkKindKept(applying);
  if (kind === 'offers') await checkOfferedDebts(applying);
  if (kind === 'relationships' || kind === 'debts') {
    await checkLeadingZeros(applying, kind);
  }
}
