import * as z from 'zod';
import {cents, day, instant, recordId} from '../contract/fields';

// Fields that both APIs share. Each adds its own ids in api/ and connector/.

export const TAX_TYPES = ['IPTU', 'ISS', 'other'] as const;
export const DEBT_STATUSES = ['pending', 'paid', 'canceled'] as const;
export const MAX_DEBTS_PER_SLIP = 500;

export type TaxType = (typeof TAX_TYPES)[number];
export type DebtStatus = (typeof DEBT_STATUSES)[number];

/** The citizen, or a company that they represent. */
export const taxpayer = z.object({
  document: z.string().regex(/^(\d{11}|[0-9A-Z]{12}\d{2})$/),
  name: z.string(),
});

export type Taxpayer = z.infer<typeof taxpayer>;

export const relationshipFields = z.object({
  kind: z.enum(['property', 'business', 'purchase_order']),
  registration: z.string(),
  label: z.string(),
  taxpayer,
});

/** `amountCents` = principal + interest + fine - discount. */
export const breakdown = z.object({
  amountCents: cents,
  principalCents: cents,
  interestCents: cents,
  fineCents: cents,
  discountCents: cents,
});

export type Breakdown = z.infer<typeof breakdown>;

export function addsUp(parts: Breakdown): boolean {
  const charged = parts.principalCents + parts.interestCents + parts.fineCents;
  return charged - parts.discountCents === parts.amountCents;
}

export const debtFields = z.object({
  relationshipId: recordId,
  taxType: z.enum(TAX_TYPES),
  description: z.string(),
  year: z.int().min(1900).max(2200),
  instalment: z.int().min(1).max(999).nullable(),
  instalmentCount: z.int().min(1).max(999).nullable(),
  ...breakdown.shape,
  dueDate: day,
  /** The last day on which `amountCents` settles the debt. */
  amountValidUntil: day,
  status: z.enum(DEBT_STATUSES),
  paidAt: instant.nullable(),
  /** Collection is suspended (CTN art. 151), so it blocks no certificate. */
  suspended: z.boolean(),
  /** A payment awaits the city's decision, so no new slip can be issued. */
  underReview: z.boolean(),
});

/** Cota única: a discount for paying these instalments at once. Not a debt. */
export const offerFields = z.object({
  relationshipId: recordId,
  description: z.string(),
  debtIds: z.array(recordId).min(1),
  amountCents: cents,
  savingCents: cents,
  validUntil: day,
});

/** A debt as the slip charges it. An offer's saving is spread as discount. */
export const slipItem = z.object({
  debtId: recordId,
  description: z.string(),
  dueDate: day,
  ...breakdown.shape,
});

export const paymentReview = z.object({
  reason: z.enum(['late', 'short', 'excess', 'duplicate']),
  amountCents: cents,
  paidAt: instant,
});

export const slipFields = z.object({
  debtIds: z.array(recordId).min(1),
  offerId: recordId.nullable(),
  items: z.array(slipItem).min(1),
  amountCents: cents,
  dueDate: day,
  pixCode: z.string().max(512),
  /** 47 digits (bank boleto) or 48 (arrecadação), with no punctuation. */
  barcodeLine: z.string().max(60),
  state: z.enum(['issued', 'paid', 'expired']),
  /** Why an `expired` slip ended early; null when its due day passed. */
  retiredBy: z
    .enum([
      'replaced',
      'withdrawn',
      'debt_paid',
      'debt_canceled',
      'debt_changed',
      'review',
    ])
    .nullable(),
  /** The oldest payment of this slip that the city has yet to resolve. */
  review: paymentReview.nullable(),
  issuedAt: instant,
  paidAt: instant.nullable(),
});

export type SlipItem = z.infer<typeof slipItem>;
export type PaymentReview = z.infer<typeof paymentReview>;
