import * as z from 'zod';
import {cents, day, instant, recordId} from '../contract/fields';
import {CERTIFICATE_TYPES} from './city';
import {taxpayer} from './taxes';

// Fields that both APIs share. Each adds its own ids in api/ and connector/.

export const invoiceFields = z.object({
  number: z.string(),
  issuedAt: day,
  issuerDoc: z.string(),
  issuerName: z.string(),
  takerDoc: z.string(),
  takerName: z.string(),
  amountCents: cents,
});

export const processFields = z.object({
  taxpayer,
  number: z.string(),
  subject: z.string(),
  step: z.string(),
  movements: z.array(z.object({at: instant, text: z.string()})),
});

export const signatureFields = z.object({
  taxpayer,
  title: z.string(),
  state: z.enum(['pending', 'signed', 'declined', 'expired']),
  requestedAt: instant,
  expiresAt: instant.nullable(),
  actedAt: instant.nullable(),
  declineReason: z.string().nullable(),
});

export const messageFields = z.object({
  taxpayer,
  subject: z.string(),
  sentAt: instant,
  readAt: instant.nullable(),
  /** The day on which it counts as served even if it is never opened. */
  deemedServedOn: day.nullable(),
});

export const certificateFields = z.object({
  relationshipId: recordId,
  type: z.enum(CERTIFICATE_TYPES),
  state: z.enum(['issued', 'refused']),
  /** Of an issued clearance: CTN art. 205, or art. 206. */
  effect: z.enum(['negative', 'positive_with_negative_effect']).nullable(),
  blockingDebtIds: z.array(recordId),
  requestedAt: instant,
  validUntil: day.nullable(),
});
