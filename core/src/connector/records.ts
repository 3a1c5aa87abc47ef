import * as z from 'zod';
import {recordId, sha256} from '../contract/fields';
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

/** Ids are the platform's own, and never a CPF. Each change raises `version`. */
const identity = {id: recordId, version: z.int().min(0)};

export const platformRecords = {
  relationships: relationshipFields.extend(identity),
  debts: debtFields.extend(identity),
  offers: offerFields.extend(identity),
  slips: slipFields.extend(identity),
  invoices: invoiceFields.extend({...identity, fileId: recordId}),
  processes: processFields.extend(identity),
  signatures: signatureFields.extend({
    ...identity,
    fileId: recordId,
    documentSha256: sha256,
  }),
  messages: messageFields.extend({
    ...identity,
    body: z.string(),
    attachments: z.array(z.object({name: z.string(), fileId: recordId})),
  }),
  certificates: certificateFields.extend({
    ...identity,
    fileId: recordId.nullable(),
  }),
} satisfies Record<Collection, z.ZodObject>;

export type PlatformRecord<C extends Collection> = z.infer<
  (typeof platformRecords)[C]
>;
