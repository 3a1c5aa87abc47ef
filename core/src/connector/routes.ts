import * as z from 'zod';
import {
  codeField,
  cpfField,
  ibgeCode,
  instant,
  recordId,
  sha256,
  typedText,
} from '../contract/fields';
import {pageOf, pageQuery, route} from '../contract/route';
import {CERTIFICATE_TYPES, cityProfile} from '../records/city';
import {COLLECTIONS, type Collection} from '../records/collections';
import {MAX_DEBTS_PER_SLIP} from '../records/taxes';
import {platformRecords} from './records';

/** Where the reference platform serves these routes. */
export const CONNECTOR_PREFIX = '/connector/v1';

const person = z.object({personId: recordId});

/** Repeating a write with the same id repeats its answer, not its effect. */
const requestId = z.uuid();

export const getCity = route({
  method: 'GET',
  path: '/city',
  summary: 'The details of the municipality that the key belongs to',
  access: 'key',
  response: cityProfile.extend({ibgeCode, available: z.boolean()}),
});

export const lookUpPerson = route({
  method: 'POST',
  path: '/people/lookup',
  summary: 'Find a person by CPF, or refuse with no_record',
  access: 'key',
  body: z.object({cpf: cpfField}),
  response: z.object({
    personId: recordId,
    /** Null when there is none, or when it is on file for several CPFs. */
    email: z.string().nullable(),
  }),
});

export const redeemCode = route({
  method: 'POST',
  path: '/people/:personId/codes/redeem',
  summary: 'Spend a single-use code, or refuse with invalid_code',
  access: 'key',
  params: person,
  body: z.object({
    requestId,
    purpose: z.enum(['link', 'recovery']),
    code: codeField,
  }),
});

function listRoute<C extends Collection>(collection: C) {
  return route({
    method: 'GET',
    path: `/people/:personId/${collection}`,
    summary: `Page through a person's ${collection}, with their companies'`,
    access: 'key',
    params: person,
    query: pageQuery.extend({
      /** Only this record; an empty page means that it is no longer theirs. */
      id: recordId.optional(),
    }),
    response: pageOf(platformRecords[collection]),
  });
}

export const listRecords = Object.fromEntries(
  COLLECTIONS.map(collection => [collection, listRoute(collection)]),
) as {[C in Collection]: ReturnType<typeof listRoute<C>>};

export const issueSlip = route({
  method: 'POST',
  path: '/people/:personId/slips',
  summary: 'Issue a slip, or return the live one for the same selection',
  access: 'key',
  params: person,
  body: z.object({
    requestId,
    debtIds: z.array(recordId).min(1).max(MAX_DEBTS_PER_SLIP),
    /** Charges the offer's price; `debtIds` must be exactly its debts. */
    offerId: recordId.optional(),
    /** Retires overlapping slips instead of refusing with slip_overlap. */
    replace: z.boolean().default(false),
  }),
  response: platformRecords.slips,
});

export const withdrawSlip = route({
  method: 'POST',
  path: '/people/:personId/slips/:id/withdraw',
  summary: 'Retire a live slip; an ended one is returned as it is',
  access: 'key',
  params: person.extend({id: recordId}),
  response: platformRecords.slips,
});

export const requestCertificate = route({
  method: 'POST',
  path: '/people/:personId/certificates',
  summary: 'Issue or refuse a certificate',
  access: 'key',
  params: person,
  body: z.object({
    requestId,
    relationshipId: recordId,
    type: z.enum(CERTIFICATE_TYPES),
  }),
  response: platformRecords.certificates,
});

const act = z.object({requestId, at: instant});

export const decideSignature = route({
  method: 'POST',
  path: '/people/:personId/signatures/:id/decision',
  summary: 'Sign or decline; expiry is judged at the time of the act',
  access: 'key',
  params: person.extend({id: recordId}),
  body: z.discriminatedUnion('decision', [
    act.extend({decision: z.literal('sign'), documentSha256: sha256}),
    act.extend({
      decision: z.literal('decline'),
      reason: typedText(1000).min(1),
    }),
  ]),
  response: platformRecords.signatures,
});

export const getFile = route({
  method: 'GET',
  path: '/people/:personId/files/:id',
  summary: "A file of one of the person's records",
  access: 'key',
  params: person.extend({id: recordId}),
  response: 'file',
});

const noticeBase = z.object({id: z.uuid(), personId: recordId, at: instant});

export const notice = z.discriminatedUnion('kind', [
  noticeBase.extend({kind: z.literal('read_receipt'), messageId: recordId}),
  noticeBase.extend({kind: z.literal('unlink')}),
  noticeBase.extend({
    kind: z.literal('deletion_request'),
    protocol: typedText(40),
  }),
]);

export type Notice = z.infer<typeof notice>;

export const takeNotice = route({
  method: 'POST',
  path: '/notices',
  summary: 'Take a read receipt, an unlink or a deletion request, once per id',
  access: 'key',
  body: notice,
});

export const change = z.object({
  topic: z.enum([...COLLECTIONS, 'city', 'charter']),
  /** Null means anyone, as after a bulk import. */
  personId: recordId.nullable(),
  /** A payment or an act, which the server fetches ahead of bulk work. */
  urgent: z.boolean(),
  /** The records that changed; null means any of them. */
  ids: z.array(recordId).nullable(),
});

export type Change = z.infer<typeof change>;

export const listChanges = route({
  method: 'GET',
  path: '/changes',
  summary: 'Changes after a cursor; with none, no items and the latest cursor',
  access: 'key',
  query: pageQuery,
  response: z.object({items: z.array(change), nextCursor: z.string()}),
});
