import {
  getDebtReceipt,
  getSlip,
  getSlipPdf,
  getSlipReceipt,
  issueSlip,
} from '@guiche/core/api/slips';
import type {Http, ServerContext} from '../context';
import {debtReceipt, printableSlip, slipReceipt} from './documents';
import {issue} from './issue';
import {freshSlip} from './refresh';

export async function installSlips(
  context: ServerContext,
  {serve}: Http,
): Promise<void> {
  serve(issueSlip, ({caller, body, request}) => {
    const idempotencyKey = request.headers['idempotency-key']?.toString();
    return issue(context, caller.userId, {...body, idempotencyKey});
  });

  serve(getSlip, async ({caller, params}) => {
    const {record, checked} = await freshSlip(
      context,
      caller.userId,
      params.id,
    );
    return {
      ...record,
      checkedAt: checked ? context.clock().toISOString() : null,
    };
  });

  serve(getSlipPdf, ({caller, params}) =>
    printableSlip(context, caller.userId, params.id),
  );
  serve(getSlipReceipt, ({caller, params}) =>
    slipReceipt(context, caller.userId, params.id),
  );
  serve(getDebtReceipt, ({caller, params}) =>
    debtReceipt(context, caller.userId, params.id),
  );
}
