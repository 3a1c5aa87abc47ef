import {
  getDebtReceipt,
  getSlip,
  getSlipPdf,
  getSlipReceipt,
  issueSlip,
} from '@guiche/core/api/slips';
import type {RouteInput} from '@guiche/core/contract/route';
import {newUuid} from '../device/random';
import type {Call} from '../transport';

export const slipsFacade = (call: Call) => ({
  issue: (body: RouteInput<typeof issueSlip>['body']) =>
    call(issueSlip, {body}, {idempotencyKey: newUuid()}),
  get: (id: string) => call(getSlip, {params: {id}}),
  slipPdf: (id: string) => call(getSlipPdf, {params: {id}}),
  slipReceipt: (id: string) => call(getSlipReceipt, {params: {id}}),
  debtReceipt: (id: string) => call(getDebtReceipt, {params: {id}}),
});
