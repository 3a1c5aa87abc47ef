import type {PlatformRecord} from '@guiche/core/connector/records';
import {withdrawSlip} from '@guiche/core/connector/routes';
import {isRefusal} from '@guiche/core/contract/problem';
import {checkParts, checkSlip} from '@guiche/core/payments/check-slip';
import type {ServerContext} from '../context';
import type {HeldLink} from '../links/held';

export type PlatformSlip = PlatformRecord<'slips'>;

type Logging = Pick<ServerContext, 'log'>;

/** Tells the operator, and frees the slip's debts for a sound one. */
export async function rejectSlip(
  {log}: Logging,
  {city, personId}: HeldLink,
  slip: PlatformSlip,
  fault: string,
): Promise<void> {
  const facts = {municipalityId: city.id, platformSlipId: slip.id};
  const live = slip.state === 'issued';
  log[live ? 'error' : 'warn']({...facts, fault}, 'slip rejected');
  if (!live) return;
  try {
    await city.call(withdrawSlip, {params: {personId, id: slip.id}});
  } catch (error) {
    if (!isRefusal(error)) throw error;
    // It is still live at the platform, so the next pull tries again.
    log.error({...facts, fault: error.code}, 'rejected slip not withdrawn');
  }
}

/** A payment must stay on record after its city moves to another account. */
function recordsAPayment(slip: PlatformSlip): boolean {
  const ended = slip.state !== 'issued';
  const paid = slip.state === 'paid' || slip.review !== null;
  return ended && paid && checkParts(slip) === null;
}

/**
 * The only way in for a platform's slips: returns those that may be stored.
 * It may call the platform, so it must not run inside a transaction.
 */
export async function admitSlips(
  context: Logging,
  link: HeldLink,
  slips: readonly PlatformSlip[],
): Promise<PlatformSlip[]> {
  const admitted: PlatformSlip[] = [];
  for (const slip of slips) {
    const fault = checkSlip(slip, link.city.trust);
    if (fault === null) {
      admitted.push(slip);
    } else if (recordsAPayment(slip)) {
      admitted.push({...slip, pixCode: '', barcodeLine: ''});
    } else {
      await rejectSlip(context, link, slip, fault);
    }
  }
  return admitted;
}
