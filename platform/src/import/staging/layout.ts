import {getTableColumns, sql, type Column, type SQL} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import {payments} from '../../payments/tables';
import {KINDS, sourceColumnsOf} from '../../register/kinds';
import {registerRecords, type RegisterKind} from '../../register/records';

export type StagedKind = RegisterKind | 'payments';

/** In an order where each kind refers only to those before it. */
export const REGISTER_KINDS = Object.keys(registerRecords) as RegisterKind[];

export const STAGED_KINDS: StagedKind[] = [...REGISTER_KINDS, 'payments'];

const PAYMENT_COLUMNS = 'id source txid barcode debt_id amount_cents paid_at';

export function staged(kind: StagedKind): SQL {
  return sql.raw(`staged_${kind}`);
}

function tableOf(kind: StagedKind): (typeof KINDS)[RegisterKind]['table'] {
  return kind === 'payments' ? payments : KINDS[kind].table;
}

export function columnsOf(kind: StagedKind): [field: string, column: Column][] {
  const wanted =
    kind === 'payments' ? PAYMENT_COLUMNS.split(' ') : sourceColumnsOf(kind);
  return Object.entries(getTableColumns(tableOf(kind))).filter(([field]) =>
    wanted.includes(toSnakeCase(field)),
  );
}

/** The real table's columns with no index, after each row's place in its file. */
export function createStaged(kind: StagedKind): SQL {
  const names = columnsOf(kind).map(([field]) => toSnakeCase(field));
  return sql`
    create temp table ${staged(kind)} on commit drop as
    select 0 as origin, 0 as file_row, ${sql.raw(names.join())}
    from ${tableOf(kind)} with no data`;
}
