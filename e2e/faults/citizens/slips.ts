import {randomBytes, randomUUID} from 'node:crypto';
import {getSlip, issueSlip} from '@guiche/core/api/slips';
import {systemClock} from '@guiche/core/dates/clock';
import {centsToDecimal} from '@guiche/core/money/cents';
import {readPix} from '@guiche/core/payments/read-pix';
import {WEBHOOK_PATH} from '@guiche/platform/payments/webhook';
import {acknowledge, perhapsTwice, type Citizen} from './citizen';
import {insist} from './insist';
import {exchange, requireOk} from './phone';

/** Charges one or two debts, at times in place of a slip that holds one. */
export async function issue(citizen: Citizen): Promise<void> {
  const {phone, account, dice, ledger, marker} = citizen;
  const city = dice.pick([...account.links.keys()]) ?? '';
  const listed = await phone.list('debts', city);
  const charged = account.slips.flatMap(({debts}) => debts);
  const free = listed.filter(debt => !charged.includes(debt.description));
  const fresh = dice.shuffle(free).slice(0, dice.between(1, 2));
  if (fresh.length === 0) return;
  const live = account.slips.find(s => s.city === city && s.state === 'issued');
  const replaced = dice.chance(0.4) ? live : undefined;
  const chosen = [
    ...fresh,
    ...listed.filter(debt => replaced?.debts.includes(debt.description)),
  ];
  const body = {debtIds: chosen.map(({id}) => id), replace: Boolean(replaced)};
  const headers = {'idempotency-key': randomUUID()};
  const [{id, pixCode, amountCents}, ...repeats] = await perhapsTwice(
    citizen,
    () => phone.call(issueSlip, {body}, headers),
  );
  if (repeats.some(repeat => repeat.pixCode !== pixCode)) {
    ledger.violate('slip', `${marker} was given two slips for one request`);
  }
  if (replaced) replaced.state = 'expired';
  const debts = chosen.map(({description}) => description);
  account.slips.push({city, pixCode, amountCents, debts, state: 'issued'});
  acknowledge(citizen, 'slip');
  if (dice.chance(0.5)) await phone.call(getSlip, {params: {id}});
}

/** Plays the bank, which reports a Pix until the platform takes it. */
export async function pay(citizen: Citizen): Promise<void> {
  const {account, system, ledger} = citizen;
  const slip = account.slips.find(({state}) => state === 'issued');
  if (!slip) return;
  const pix = readPix(slip.pixCode);
  if (!pix.ok) throw new Error(pix.fault);
  const report = {
    endToEndId: randomBytes(16).toString('hex'),
    txid: pix.txid,
    valor: centsToDecimal(slip.amountCents),
    horario: systemClock().toISOString(),
  };
  const request = {
    method: 'POST',
    headers: {
      authorization: `Bearer ${system.keys.get(slip.city)?.webhookKey}`,
    },
    body: {pix: [report]},
  };
  await perhapsTwice(citizen, () =>
    insist(ledger, async () => {
      requireOk(await exchange(system.platform, WEBHOOK_PATH, request));
    }),
  );
  slip.state = 'paid';
  slip.paymentId = report.endToEndId;
  acknowledge(citizen, 'payment');
}
