import type {Slip} from '@guiche/core/api/records';
import {getSlip, issueSlip} from '@guiche/core/api/slips';
import {payCode} from '@guiche/platform/payments/by-code';
import {newPhone} from '../../sync/testing/phone';
import type {Rig} from '../../sync/testing/rig';

/** A linked citizen with these debts, which are then named by description. */
export async function newPayer(rig: Rig, debts: Record<string, object>) {
  const phone = await newPhone(rig);
  const own = Object.entries(debts).map(([name, is]) => phone.debt(name, is));
  await rig.write({debts: own});
  await phone.link();

  async function idsOf(names: string[]): Promise<string[]> {
    const listed = await phone.list('debts', {limit: 1000});
    return listed
      .filter(debt => names.includes(debt.description))
      .map(debt => debt.id);
  }

  return {
    ...phone,
    idsOf,
    issue: async (names: string[], options = {}) =>
      phone.call(issueSlip, {body: {debtIds: await idsOf(names), ...options}}),
    open: ({id}: Slip) => phone.call(getSlip, {params: {id}}),
    pay: ({pixCode}: Slip) => payCode(rig.platform.context, pixCode),
  };
}
