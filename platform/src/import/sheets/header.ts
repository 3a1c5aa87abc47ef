import type {Row} from '../files/table';
import type {Reading} from '../intake';
import {quote, Unreadable} from '../problems';
import {wordKey} from '../values/text';
import {servicesLayout} from './charter';
import type {Column} from './columns';
import {debtsLayout, offersLayout} from './debts';
import {paymentsLayout} from './payments';
import {
  peopleLayout,
  relationshipsLayout,
  representationsLayout,
} from './register';

export const LAYOUTS = {
  people: peopleLayout,
  representations: representationsLayout,
  relationships: relationshipsLayout,
  debts: debtsLayout,
  offers: offersLayout,
  payments: paymentsLayout,
  services: servicesLayout,
};

export type SheetKind = keyof typeof LAYOUTS;

export interface BoundColumn extends Column {
  field: string;
  index: number;
  /** As the file spells it. */
  header: string;
}

export interface Header {
  kind: SheetKind;
  cells: string[];
  columns: BoundColumn[];
}

type Mapping = Reading['mapping'];

const FIELDS_BY_TITLE = Object.entries(LAYOUTS).map(([kind, {columns}]) => ({
  kind: kind as SheetKind,
  fields: new Map(
    Object.entries(columns).flatMap(([field, column]) =>
      column.titles.map(title => [wordKey(title), {...column, field}] as const),
    ),
  ),
}));

export function isKnownTitle(title: string): boolean {
  return FIELDS_BY_TITLE.some(({fields}) => fields.has(wordKey(title)));
}

function missingFrom({kind, columns}: Header): Column[] {
  return Object.entries(LAYOUTS[kind].columns)
    .filter(([field]) => !columns.some(column => column.field === field))
    .map(([, column]) => column)
    .filter(column => column.required);
}

/** The row as a header of each kind, the one that knows most columns first. */
export function readingsOf(row: Row, mapping: Mapping): [Header, Header] {
  const cells = row.map(cell => String(cell ?? '').trim());
  const keys = cells.map(cell => {
    const key = wordKey(cell.slice(0, 200));
    return (
      mapping.get(key) ?? wordKey(cell.slice(0, 200).replace(/\(?R\$\)?/, ''))
    );
  });
  const readings = FIELDS_BY_TITLE.map(({kind, fields}) => ({
    kind,
    cells,
    columns: keys.flatMap((key, index) => {
      const column = fields.get(key);
      return column ? {...column, index, header: cells[index] ?? ''} : [];
    }),
  }));
  return readings.sort(
    (a, b) =>
      b.columns.length - a.columns.length ||
      missingFrom(a).length - missingFrom(b).length,
  ) as [Header, Header];
}

const USE_MAPPING = 'If the file has other names, give them with --mapping.';

export const NO_HEADER = `has no header with known column names. ${USE_MAPPING}`;

/** What keeps a header from being used, if anything does. */
export function faultOf([best, second]: [Header, Header]): Unreadable | null {
  const missing = missingFrom(best).map(({titles}) => quote(titles[0]));
  if (missing.length > 0) {
    return new Unreadable(
      `looks like a list of ${best.kind}, but lacks ${missing.join(', ')}. ${USE_MAPPING}`,
    );
  }
  const tied = second.columns.length === best.columns.length;
  if (tied && missingFrom(second).length === 0) {
    return new Unreadable(
      `could list ${best.kind} or ${second.kind}. Remove the columns that do not belong, or map them to null.`,
    );
  }
  for (const column of best.columns) {
    const first = best.columns.find(({field}) => field === column.field);
    if (first && first !== column) {
      return new Unreadable(
        `columns ${quote(first.header)} and ${quote(column.header)} both mean ${quote(column.titles[0])}. Remove one, or rename it with --mapping.`,
      );
    }
  }
  return null;
}
