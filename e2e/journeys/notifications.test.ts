import {addDays, dayIn} from '@guiche/core/dates/day';
import {sendDueAlerts} from '@guiche/server/notifications/due-alerts';
import {newPhone} from '@guiche/server/sync/testing/phone';
import {millisecondsInDay} from 'date-fns/constants';
import {expect, test} from 'vitest';
import {homeOf} from '../support/account-screens';
import {useAccountSystem} from '../support/account-system';

const system = useAccountSystem();

/** A headless browser has no tray, so this one keeps what it is given. */
const TRAY = `
  window.tray = [];
  window.Notification = class {
    static permission = 'granted';
    constructor(title) {
      this.title = title;
      tray.push(this);
    }
    close() {}
  };
`;

test('acceptance check 9: a debt due in 3 days is announced once, and not the next day', async () => {
  const rig = system.rig();
  const citizen = await newPhone(rig);
  const {context} = rig.server;
  const dueDate = addDays(dayIn('America/Rio_Branco', context.clock()), 3);
  await rig.write({debts: [citizen.debt('IPTU a vencer', {dueDate})]});
  await citizen.link();
  const [debt] = await citizen.list('debts');
  const page = await system.signIn(citizen);
  await page.addInitScript(TRAY);
  await page.reload();
  await homeOf(page).waitFor();
  const titles = () => page.evaluate('tray.map(one => one.title)');
  const patiently = {timeout: 30_000};

  await sendDueAlerts(context);
  await expect.poll(titles, patiently).toEqual(['Conta perto de vencer']);
  await expect.poll(() => rig.count('notifications'), patiently).toBe(0);
  await page.evaluate('tray[0].onclick()');
  await page.waitForURL(`**/debito/${debt.id}`);

  const tomorrow = new Date(context.clock().getTime() + millisecondsInDay);
  await sendDueAlerts({...context, clock: () => tomorrow});
  // They arrive in order, so a second alert would come before this one.
  const later = {dueDate: addDays(dueDate, 60)};
  await rig.write({debts: [citizen.debt('Taxa nova', later)]});
  await expect
    .poll(titles, patiently)
    .toEqual(['Conta perto de vencer', 'Novo débito']);
});
