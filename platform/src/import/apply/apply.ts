import {noteImport} from '../../cities/store';
import {lockCity} from '../../cities/write';
import type {RegisterKind} from '../../register/records';
import {settleRegister} from '../../register/write';
import {REGISTER_KINDS} from '../staging/layout';
import {applyCharter} from './charter';
import {checkPaymentIds} from './payment-ids';
import {applyPayments, hasPayments, type PaymentCounts} from './payments';
import {saveKind, type KindCounts} from './save';
import type {Applying} from './step';
import {withdrawMissing} from './withdraw';

export interface Applied {
  kinds: Partial<Record<RegisterKind | 'services', KindCounts>>;
  payments?: PaymentCounts;
}

/** No citizen's act changes these, so the register's lock is enough for them. */
const UNDER_REGISTER_LOCK: RegisterKind[] = [
  ...(['people', 'representations', 'relationships', 'ownerships'] as const),
  ...(['debts', 'offers'] as const),
];

/** Gives the import with the city locked too, from the first call to the commit. */
function lateCityLock(applying: Applying): () => Promise<Applying> {
  const {tx, city, now} = applying.write;
  let locked: Applying | undefined;
  return async () =>
    (locked ??= {...applying, write: await lockCity(tx, city.ibgeCode, now)});
}

/**
 * A slip's payment goes first, or a file that lists its debt as paid would make
 * it a second payment. One by debt id follows the debts, to meet their new
 * amounts. Both precede the withdrawal of what the city no longer lists.
 *
 * Citizens get slips until the city is locked. Those on amounts that are being
 * replaced are retired under that lock, in the same commit.
 */
export async function applyStaged(
  applying: Applying,
  onStep: (step: string) => void,
): Promise<Applied> {
  const {stage, problems, asOf, full} = applying;
  const locked = lateCityLock(applying);
  const given = REGISTER_KINDS.filter(kind => stage.has(kind));
  const kinds: Applied['kinds'] = {};
  const payments = stage.has('payments')
    ? {settled: 0, review: 0, unmatched: 0, repeat: 0}
    : undefined;
  const pay = async (which: 'of slips' | 'others'): Promise<void> => {
    if (!payments || !(await hasPayments(applying, which))) return;
    onStep('recording payments');
    await applyPayments(await locked(), which, payments);
  };

  if (payments) await checkPaymentIds(applying);
  await pay('of slips');
  for (const kind of given) {
    onStep(`saving ${stage.rowsOf(kind)} ${kind}`);
    const step = UNDER_REGISTER_LOCK.includes(kind) ? applying : await locked();
    kinds[kind] = await saveKind(step, kind);
  }
  problems.refuseIfAny();
  await pay('others');

  onStep('finishing');
  for (const kind of given) {
    const counts = kinds[kind];
    if (counts?.live) counts.withdrawn = await withdrawMissing(applying, kind);
  }
  const last = await locked();
  const {services, hasServices, rest} = stage.charter;
  if (hasServices || rest) {
    kinds.services = {read: services.size, ...(await applyCharter(last))};
  }
  if (given.length > 0) await settleRegister(last.write);
  // Only debts make the amounts that citizens see, and certificates, current.
  if (stage.has('debts')) await noteImport(last.write, {asOf, full});
  return {kinds, payments};
}
