import {sql} from 'drizzle-orm';
import {noteImport} from '../../cities/store';
import {mergeFrom} from '../../register/merge';
import type {RegisterKind} from '../../register/records';
import {settleRegister} from '../../register/write';
import {EMAIL_NOT_GIVEN} from '../sheets/register';
import {REGISTER_KINDS, staged} from '../staging/layout';
import {applyCharter} from './charter';
import {checkAgainstRegister} from './checks';
import {enterInHistory} from './history';
import {applyPayments, type PaymentCounts} from './payments';
import type {Applying} from './step';
import {
  countWithdrawable,
  stageAsWithdrawn,
  withdrawMissing,
  type Withdrawal,
} from './withdraw';

export interface KindCounts extends Withdrawal {
  read: number;
  /** New or altered. */
  changed: number;
}

export interface Applied {
  kinds: Partial<Record<RegisterKind | 'services', KindCounts>>;
  payments?: PaymentCounts;
}

async function keepUnmentionedEmails({write}: Applying): Promise<void> {
  await write.tx.execute(sql`
    update staged_people given set email = (select email from people
      where ibge_code = ${write.city.ibgeCode} and document = given.document)
    where email = ${EMAIL_NOT_GIVEN}`);
}

async function mergeKind(
  applying: Applying,
  kind: RegisterKind,
): Promise<KindCounts> {
  const {write, stage, asOf, problems} = applying;
  await checkAgainstRegister(applying, kind);
  // Other kinds go on despite a problem, so that later ones can be checked.
  if (kind === 'debts') problems.refuseIfAny();
  const {supersededInFull} = await enterInHistory(applying, kind);
  if (supersededInFull) await stageAsWithdrawn(applying, kind);
  if (kind === 'people') await keepUnmentionedEmails(applying);
  const live = await countWithdrawable(applying, kind);
  const {changed} = await mergeFrom(write, kind, staged(kind), asOf);
  return {read: stage.rowsOf(kind), changed, withdrawn: 0, live};
}

/**
 * A slip's payment goes first, or a file that lists its debt as paid would make
 * it a second payment. One by debt id follows the debts, to meet their new
 * amounts. Both precede the withdrawal of what the city no longer lists.
 */
export async function applyStaged(
  applying: Applying,
  onStep: (step: string) => void,
): Promise<Applied> {
  const {write, stage, problems, asOf, full} = applying;
  const given = REGISTER_KINDS.filter(kind => stage.has(kind));
  const kinds: Applied['kinds'] = {};
  const payments = stage.has('payments')
    ? {settled: 0, review: 0, unmatched: 0, repeat: 0}
    : undefined;

  onStep('recording payments');
  if (payments) await applyPayments(applying, 'of slips', payments);
  for (const kind of given) {
    onStep(`saving ${stage.rowsOf(kind)} ${kind}`);
    kinds[kind] = await mergeKind(applying, kind);
  }
  problems.refuseIfAny();
  onStep('recording payments');
  if (payments) await applyPayments(applying, 'others', payments);

  onStep('finishing');
  for (const kind of given) {
    const counts = kinds[kind];
    if (counts?.live) counts.withdrawn = await withdrawMissing(applying, kind);
  }
  const {services, hasServices, rest} = stage.charter;
  if (hasServices || rest) {
    kinds.services = {read: services.size, ...(await applyCharter(applying))};
  }
  if (given.length > 0) await settleRegister(write);
  // Only debts make the amounts that citizens see, and certificates, current.
  if (stage.has('debts')) await noteImport(write, {asOf, full});
  return {kinds, payments};
}
