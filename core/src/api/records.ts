import * as z from 'zod';
import {ibgeCode} from '../contract/fields';
import type {Collection} from '../records/collections';
import {
  certificateFields,
  invoiceFields,
  messageFields,
  processFields,
  signatureFields,
} from '../records/papers';
import {
  debtFields,
  offerFields,
  relationshipFields,
  slipFields,
} from '../records/taxes';

/** Ids, and the ids that records refer to, are the server's. */
const identity = {id: z.uuid(), municipalityId: ibgeCode};

/** A path on the server, such as `/api/v1/invoices/<id>/pdf`. */
const fileUrl = z.string();

export const payee = z.object({name: z.string(), cnpj: z.string()});

export const citizenRecords = {
  relationships: relationshipFields.extend({
    ...identity,
    financialStatus: z.enum(['regular', 'pending', 'overdue']),
  }),
  debts: debtFields.extend(identity),
  offers: offerFields.extend(identity),
  slips: slipFields.extend({...identity, payee}),
  invoices: invoiceFields.extend({...identity, pdfUrl: fileUrl}),
  processes: processFields.extend(identity),
  signatures: signatureFields.extend({...identity, documentUrl: fileUrl}),
  messages: messageFields.extend({
    ...identity,
    /** Null, and `attachments` empty, until the message is opened. */
    body: z.string().nullable(),
    attachments: z.array(z.object({name: z.string(), url: fileUrl})),
  }),
  certificates: certificateFields.extend({
    ...identity,
    pdfUrl: fileUrl.nullable(),
  }),
} satisfies Record<Collection, z.ZodObject>;

export type CitizenRecord<C extends Collection> = z.infer<
  (typeof citizenRecords)[C]
>;

export type Payee = z.infer<typeof payee>;
export type Relationship = CitizenRecord<'relationships'>;
export type Debt = CitizenRecord<'debts'>;
export type Offer = CitizenRecord<'offers'>;
export type Slip = CitizenRecord<'slips'>;
export type Invoice = CitizenRecord<'invoices'>;
export type Process = CitizenRecord<'processes'>;
export type SignatureRequest = CitizenRecord<'signatures'>;
export type Message = CitizenRecord<'messages'>;
export type Certificate = CitizenRecord<'certificates'>;
