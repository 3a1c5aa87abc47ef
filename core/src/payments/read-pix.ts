import {isValidPixPayload} from '@brazilian-utils/brazilian-utils/is-valid-pix-payload';
import {decimalToCents} from '../money/cents';
import type {Reading} from './reading';

// The library checks the CRC and the required fields. But it trims the code,
// lets a repeated field win and sees one account only, where a bank app may
// pick another; so the fields are also walked here.

export type PixFault = 'pix_characters' | 'pix_structure' | 'pix_invalid';

export interface Pix {
  /** Of a static code. */
  key: string | null;
  /** Of a dynamic code, whose amount and txid are kept at this address. */
  url: string | null;
  name: string;
  city: string;
  amountCents: number | null;
  /** `***` when there is none. */
  txid: string;
  /** The code also names another account or payment scheme. */
  hasOtherAccount: boolean;
  /** Addresses at which the code asks to authorise recurring payments. */
  recurrenceUrls: string[];
}

type Fields = Map<string, string>;

const PIX_SCHEME = 'br.gov.bcb.pix';

/** Null when the lengths do not tile the text, or an id is repeated. */
function fieldsOf(text: string): Fields | null {
  const fields: Fields = new Map();
  let at = 0;
  while (at < text.length) {
    const head = /^(\d\d)(\d\d)$/.exec(text.slice(at, at + 4));
    const [, id, length] = head ?? [];
    if (!id || fields.has(id)) return null;
    const start = at + 4;
    at = start + Number(length);
    fields.set(id, text.slice(start, at));
  }
  return at === text.length ? fields : null;
}

function valuesBetween(fields: Fields, first: string, last: string): string[] {
  return [...fields]
    .filter(([id]) => id >= first && id <= last)
    .map(([, value]) => value);
}

/** Null when one of them is malformed. */
function pixTemplates(values: string[]): Fields[] | null {
  const templates = values
    .filter(value => value.toLowerCase().includes(`0014${PIX_SCHEME}`))
    .map(fieldsOf);
  return templates.every(template => template !== null) ? templates : null;
}

function isFramed(fields: Fields): boolean {
  const ids = [...fields.keys()];
  const endsInCrc = ids.at(-1) === '63' && fields.get('63')?.length === 4;
  return ids[0] === '00' && endsInCrc;
}

/** Reads a static or dynamic code exactly as given, without trimming it. */
export function readPix(code: string): Reading<Pix, PixFault> {
  if (!/^[\x20-\x7e]{1,512}$/.test(code)) {
    return {ok: false, fault: 'pix_characters'};
  }
  const fields = fieldsOf(code);
  if (!fields || !isFramed(fields)) return {ok: false, fault: 'pix_structure'};
  const account = pixTemplates(valuesBetween(fields, '26', '51'))?.[0];
  const recurrences = pixTemplates(valuesBetween(fields, '80', '99'));
  const additional = fieldsOf(fields.get('62') ?? '');
  if (!account || !recurrences || !additional) {
    return {ok: false, fault: 'pix_structure'};
  }
  if (!isValidPixPayload(code)) return {ok: false, fault: 'pix_invalid'};
  return {
    ok: true,
    key: account.get('01') ?? null,
    url: account.get('25') ?? null,
    name: fields.get('59') ?? '',
    city: fields.get('60') ?? '',
    amountCents: decimalToCents(fields.get('54') ?? ''),
    txid: additional.get('05') ?? '***',
    hasOtherAccount: valuesBetween(fields, '02', '51').length > 1,
    recurrenceUrls: recurrences.map(template => template.get('25') ?? ''),
  };
}
