import {newPhone} from '@guiche/server/sync/testing/phone';
import {ACRE, CAMPINAS} from '@guiche/server/sync/testing/rig';
import {expect, test} from 'vitest';
import {press, sees} from '../support/account-screens';
import {useAccountSystem} from '../support/account-system';
import {debtBox, openTab, pick} from '../support/debt-screens';

const system = useAccountSystem();
const LATER_DEBTS = 120;

/** A long list that begins with three debts of one month, then another city's. */
async function openDebts() {
  const rig = system.rig();
  const me = await newPhone(rig, {cities: [ACRE, CAMPINAS]});
  const owed = (name, amountCents, dueDate = '2027-02-10') =>
    me.debt(name, {amountCents, dueDate});
  const later = Array.from({length: LATER_DEBTS}, (_, at) =>
    owed(`Taxa ${at}`, 100_000, '2027-09-10'),
  );
  await rig.write({
    debts: [owed('Casa', 101), owed('Loja', 202), owed('Lote', 404), ...later],
  });
  await rig.write({debts: [owed('Sítio', 808, '2027-03-10')]}, CAMPINAS);
  await me.link(ACRE);
  await me.link(CAMPINAS);
  const page = await system.signIn(me);
  await openTab(page, 'Débitos');
  await debtBox(page, 'Sítio').waitFor();
  return {page, owed};
}

/** After each change to the page, notes the ticks' sum and the bar's, in cents. */
async function watchSums(page) {
  await page.evaluate(() => {
    const cents = text =>
      Number(/R\$\s([\d.,]+\d)/.exec(text)[1].replace(/\D/g, ''));
    const all = selector => [...document.querySelectorAll(selector)];
    window.sums = new Set();
    new MutationObserver(() => {
      const bar = all('[role=status]').find(one =>
        one.textContent.includes('selecionado'),
      );
      const ticks = all('[role=checkbox][aria-checked=true]');
      const ticked = ticks.reduce((sum, box) => sum + cents(box.ariaLabel), 0);
      if (bar) window.sums.add(`${ticked} = ${cents(bar.textContent)}`);
    }).observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
  });
  return () => page.evaluate('[...sums]');
}

async function issueSlip(page) {
  const answered = page.waitForResponse(
    answer =>
      answer.request().method() === 'POST' && /slips$/.test(answer.url()),
  );
  await press(page, 'Emitir guia');
  return (await answered).json();
}

test('on a slow phone, the ticks add up to the total at every moment, and to the slip', async () => {
  const {page} = await openDebts();
  const sums = await watchSums(page);
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setCPUThrottlingRate', {rate: 6});
  await debtBox(page, 'Casa').click();
  await sees(page, /^1 selecionado/);
  await press(page, /^Marcar todos: fevereiro/i);
  await debtBox(page, 'Loja').click({clickCount: 3});
  await debtBox(page, 'Sítio').click();
  await debtBox(page, 'Casa').click();
  expect(await issueSlip(page)).toMatchObject({amountCents: 404});
  expect(await sums()).toEqual([
    '101 = 101',
    '707 = 707',
    '505 = 505',
    '404 = 404',
  ]);
});

test('ticks outlast a filter and a long scroll, and follow what the city changes', async () => {
  const {page, owed} = await openDebts();
  await press(page, /^Marcar todos: fevereiro/i);
  await pick(page, 'Cidade', 'Campinas');
  await sees(page, /^3 selecionados.*3 fora do filtro/);
  await pick(page, 'Cidade', 'Todas as cidades');

  const wheelUntil = (pixels, boxes) =>
    expect
      .poll(async () => {
        await debtBox(page).first().waitFor();
        await page.mouse.move(200, 400);
        await page.mouse.wheel(0, pixels);
        return debtBox(page, 'Taxa 10,').count();
      })
      .toBe(boxes);
  await debtBox(page, 'Taxa 10,').click();
  await wheelUntil(1500, 0);
  await wheelUntil(-1500, 1);
  expect(await debtBox(page, 'Taxa 10,').isChecked()).toBe(true);
  await debtBox(page, 'Taxa 10,').click();
  await sees(page, /^3 selecionados/);

  const paid = {status: 'paid', paidAt: '2027-01-05T15:00:00Z'};
  await system.rig().write({
    debts: [{...owed('Casa', 101), ...paid}, owed('Loja', 250)],
  });
  await system.rig().server.context.jobs.run('feeds');
  await page.getByRole('status').getByText(/6,54/).waitFor();
  expect(await issueSlip(page)).toMatchObject({amountCents: 654});
});
