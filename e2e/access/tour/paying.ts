import {payCode} from '@guiche/platform/payments/by-code';
import {reportPayments} from '@guiche/platform/payments/record';
import {pixFor} from '@guiche/platform/testing/bank';
import {button, press, sees} from '../../support/account-screens';
import {clipboardOf} from '../../support/browser';
import {openTab} from '../../support/debt-screens';
import {TOWN} from '../town';
import {open, type Guide} from './guide';

async function browse({page, words, look, lookAtSheet}: Guide): Promise<void> {
  const {common, debts, home} = words;
  await look('home', home.nextBill);
  await open(page, `${debts.filter.taxpayer}:`);
  await lookAtSheet('taxpayer-filter');
  await openTab(page, common.tabs.Debts);
  await look('debts', debts.status.overdue);
  await open(page, `${debts.filter.tax}:`);
  await lookAtSheet('tax-filter');
  await open(page, /^ISS sobre/);
  await look('debt', debts.detail.breakdown);
  await press(page, common.back);
}

async function pay(guide: Guide): Promise<void> {
  const {page, rig, words, look, lookAtSheet} = guide;
  const {common, debts, slips} = words;
  const tick = (name: string): Promise<void> =>
    page.getByRole('checkbox', {name}).click();
  await tick('ISS sobre');
  await look('debts-selected', debts.issue);
  await page.route('**/slips', route => route.abort());
  await press(page, debts.issue);
  await lookAtSheet('slip-refused');
  await page.unrouteAll();
  await press(page, debts.issue);
  await press(page, slips.pix.copy);
  await look('slip', slips.pix.copied);
  const code = await clipboardOf(page);

  await press(page, common.back);
  await tick('Taxa de licenciamento');
  await press(page, debts.issue);
  await look('slip-overlap', slips.overlap.title);
  await press(page, slips.overlap.open);
  await payCode(rig.platform.context, code);
  await look('slip-paid', slips.paid.title);
  await press(page, common.back);
}

async function endBadly({page, rig, me, words, look}: Guide): Promise<void> {
  const {debts, slips} = words;
  async function issueFor(name: RegExp): Promise<string> {
    await open(page, name);
    await press(page, debts.issue);
    await press(page, slips.pix.copy);
    await sees(page, slips.pix.copied);
    return clipboardOf(page);
  }
  const short = pixFor({
    pixCode: await issueFor(/^Taxa de licenc/),
    amountCents: 1000,
  });
  await reportPayments(rig.platform.context, TOWN.ibgeCode, [short]);
  await look('slip-review', slips.review.title);
  await press(page, words.common.back);
  await press(page, words.common.back);

  await issueFor(/^IPTU 2027, .* 1 \w+ 3/);
  await rig.write({debts: [me.debt('IPTU 1')]}, TOWN.ibgeCode);
  await page.getByRole('radio', {name: slips.reissue.no}).click();
  await look('slip-ended', slips.reissue.action);
  await press(page, words.common.back);
  await page.goto('/guias');
  await look('slips', slips.list.expired);

  await page.goto('/debitos');
  await page.getByRole('checkbox', {name: 'IPTU'}).first().click();
  await button(page, debts.issue).waitFor();
  await page.context().setOffline(true);
  await look('debts-offline', slips.issue.offline);
}

export async function paying(guide: Guide): Promise<void> {
  for (const step of [browse, pay, endBadly]) await step(guide);
}
