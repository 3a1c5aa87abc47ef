import {
  charterService,
  commitments,
  lexicon,
  serviceInput,
} from '@guiche/core/charter/schema';
import {cents, instant, typedText} from '@guiche/core/contract/fields';
import * as z from 'zod';
import {registerRecords} from '../../register/records';
import {checked} from '../checked';
import type {RecordKind, Records} from '../intake';
import {quote, Unreadable} from '../problems';
import {EMAIL_NOT_GIVEN} from '../sheets/register';
import {readDocument} from '../values/document';
import {readBarcode, readEndToEndId, readTxid} from '../values/payment';

export const KIND_OF_TYPE = new Map<unknown, RecordKind>([
  ['person', 'people'],
  ['representation', 'representations'],
  ['relationship', 'relationships'],
  ['ownership', 'ownerships'],
  ['debt', 'debts'],
  ['offer', 'offers'],
  ['payment', 'payments'],
  ['file', 'files'],
  ['invoice', 'invoices'],
  ['process', 'processes'],
  ['signature', 'signatures'],
  ['message', 'messages'],
  ['service', 'services'],
  ['charter', 'charter'],
]);

const code = typedText(200).min(1).nullish();

const payment = z
  .object({
    endToEndId: code,
    txid: code,
    line: code,
    debtId: code,
    amountCents: cents,
    paidAt: instant,
  })
  .transform(({endToEndId, txid, line, ...rest}): Records['payments'] => ({
    ...rest,
    id: endToEndId ? readEndToEndId(endToEndId) : null,
    txid: txid && readTxid(txid),
    barcode: line && readBarcode(line),
    source: 'spreadsheet',
  }));

const SCHEMAS = {
  ...registerRecords,
  payments: payment,
  services: serviceInput,
  charter: z.object({commitments, lexicon}).partial(),
};

function fieldsOf(kind: RecordKind): Set<string> {
  const schema = kind === 'services' ? charterService : SCHEMAS[kind];
  const {shape} = 'in' in schema ? schema.in : schema;
  return new Set(['type', ...Object.keys(shape)]);
}

const FIELDS = new Map([...KIND_OF_TYPE.values()].map(k => [k, fieldsOf(k)]));
const compiled: Partial<Record<RecordKind, (typeof SCHEMAS)[RecordKind]>> = {};
const DOCUMENT_FIELDS = ['document', 'cpf', 'cnpj', 'issuerDoc', 'takerDoc'];

/** The register's schemas check a document's shape, not its check digits. */
function checkDocuments(given: Record<string, unknown>): void {
  const read = (value: unknown, field: string): unknown =>
    typeof value === 'string' ? readDocument(value, null, field) : value;
  for (const field of DOCUMENT_FIELDS) {
    if (field in given) given[field] = read(given[field], field);
  }
  if (Array.isArray(given.owners)) {
    given.owners = given.owners.map(owner => read(owner, 'owners'));
  }
}

export function recordOf(
  kind: RecordKind,
  given: Record<string, unknown>,
): Records[RecordKind] {
  // Ignored, a misspelt "status" would turn a paid debt into a pending one.
  for (const field in given) {
    if (FIELDS.get(kind)?.has(field)) continue;
    throw new Unreadable(`is not a field of ${quote(given.type)}.`, field);
  }
  checkDocuments(given);
  const record = checked((compiled[kind] ??= z.compile(SCHEMAS[kind])), given);
  const keepsEmail = kind === 'people' && !('email' in given);
  return keepsEmail ? {...record, email: EMAIL_NOT_GIVEN} : record;
}
