import * as z from 'zod';
import {instant} from '../contract/fields';
import {route} from '../contract/route';
import {MAX_DEBTS_PER_SLIP} from '../records/taxes';
import {fileRoute, idParams} from './files';
import {citizenRecords} from './records';

export const issueSlip = route({
  method: 'POST',
  path: '/slips',
  summary: 'Issue a slip, or return the live one for the same selection',
  access: 'device',
  body: z.object({
    debtIds: z.array(z.string().max(200)).min(1).max(MAX_DEBTS_PER_SLIP),
    /** Charges the offer's price; `debtIds` must be exactly its debts. */
    offerId: z.uuid().optional(),
    /** Retires overlapping slips instead of refusing with slip_overlap. */
    replace: z.boolean().default(false),
  }),
  response: citizenRecords.slips,
});

export const getSlip = route({
  method: 'GET',
  path: '/slips/:id',
  summary: 'One slip, checked with the city when it answers',
  access: 'device',
  params: idParams,
  response: citizenRecords.slips.extend({
    /** Null when the city did not answer in time, so the slip is as last seen. */
    checkedAt: instant.nullable(),
  }),
});

export const getSlipPdf = fileRoute('/slips/:id/pdf', 'A payable slip on A4');
export const getSlipReceipt = fileRoute(
  '/slips/:id/receipt',
  "A paid slip's receipt",
);
export const getDebtReceipt = fileRoute(
  '/debts/:id/receipt',
  "A paid debt's receipt",
);
