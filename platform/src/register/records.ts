import {
  cents,
  day,
  emailField,
  instant,
  typedText,
} from '@guiche/core/contract/fields';
import {
  debtFields,
  MAX_DEBTS_PER_SLIP,
  relationshipFields,
  taxpayer,
} from '@guiche/core/records/taxes';
import {signatureFields} from '@guiche/core/records/papers';
import {sha256Hex} from '@guiche/kit/secrets';
import * as z from 'zod';

// What a city gives. Ids are its own, and people go by their CPF or CNPJ.

export const MAX_FILE_BYTES = 20 * 1024 * 1024;

const id = typedText(200).min(1);
const line = typedText(500).min(1);
const {document} = taxpayer.shape;
const flag = z.boolean().default(false);
const optional = <Schema extends z.ZodType>(schema: Schema) =>
  schema.nullable().default(null);

const debt = z
  .object({
    id,
    relationshipId: id,
    taxType: debtFields.shape.taxType,
    description: line,
    year: debtFields.shape.year.optional(),
    instalment: debtFields.shape.instalment.default(null),
    instalmentCount: debtFields.shape.instalmentCount.default(null),
    amountCents: cents,
    principalCents: cents.optional(),
    interestCents: cents.default(0),
    fineCents: cents.default(0),
    discountCents: cents.default(0),
    dueDate: day,
    amountValidUntil: day.optional(),
    status: debtFields.shape.status.default('pending'),
    paidAt: optional(instant),
    suspended: flag,
    withdrawn: flag,
  })
  .transform((given, context) => {
    const {amountCents, interestCents, fineCents, discountCents} = given;
    const rest = amountCents - interestCents - fineCents + discountCents;
    if (rest < 0 || rest !== (given.principalCents ?? rest)) {
      context.addIssue({
        code: 'custom',
        path: ['amountCents'],
        message: 'is not principal + interest + fine - discount',
      });
    }
    // In place: this object is ours, and copying a million of them is slow.
    return Object.assign(given, {
      principalCents: rest,
      year: given.year ?? Number(given.dueDate.slice(0, 4)),
      amountValidUntil: given.amountValidUntil ?? given.dueDate,
    });
  });

const file = z
  .object({
    id,
    name: line,
    contentType: z
      .string()
      .regex(/^[\w.+-]+\/[\w.+-]+$/)
      .default('application/pdf'),
    bytes: z
      .custom<Uint8Array>(value => value instanceof Uint8Array)
      .refine(({length}) => length <= MAX_FILE_BYTES, 'is over 20 MB'),
  })
  .transform(given => ({...given, sha256: sha256Hex(given.bytes)}));

export const registerRecords = {
  people: z.object({document, name: line, email: optional(emailField)}),
  representations: z.object({
    cpf: document.length(11),
    cnpj: document.length(14),
    withdrawn: flag,
  }),
  relationships: z.object({
    id,
    kind: relationshipFields.shape.kind,
    registration: line,
    label: line,
    /** Added to its owners. To end an ownership, withdraw it. */
    owners: z.array(document).default([]),
  }),
  ownerships: z.object({document, relationshipId: id, withdrawn: flag}),
  debts: debt,
  offers: z.object({
    id,
    relationshipId: id,
    description: line,
    debtIds: z.array(id).min(1).max(MAX_DEBTS_PER_SLIP),
    amountCents: cents.min(1),
    validUntil: day,
    withdrawn: flag,
  }),
  files: file,
  invoices: z.object({
    id,
    number: line,
    issuedAt: day,
    issuerDoc: document,
    issuerName: line,
    takerDoc: document,
    takerName: line,
    amountCents: cents,
    fileId: id,
  }),
  processes: z.object({
    id,
    document,
    number: line,
    subject: line,
    step: line,
    movements: z
      .array(z.object({at: instant, text: typedText(5000)}))
      .default([]),
  }),
  signatures: z.object({
    id,
    document,
    title: line,
    fileId: id,
    state: signatureFields.shape.state.default('pending'),
    requestedAt: instant,
    expiresAt: optional(instant),
    actedAt: optional(instant),
    declineReason: optional(typedText(1000)),
  }),
  messages: z.object({
    id,
    document,
    subject: line,
    body: typedText(100_000),
    attachments: z.array(z.object({name: line, fileId: id})).default([]),
    sentAt: instant,
    readAt: optional(instant),
    deemedServedOn: optional(day),
  }),
};

type Schemas = typeof registerRecords;

export type RegisterKind = keyof Schemas;
export type RegisterInput<K extends RegisterKind> = z.input<Schemas[K]>;
export type RegisterRecord<K extends RegisterKind> = z.output<Schemas[K]>;
export type RegisterBatch = {[K in RegisterKind]?: RegisterInput<K>[]};
