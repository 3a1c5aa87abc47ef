import {beforeAll, describe, expect, test} from 'vitest';
import {resources} from '@/i18n/resources';
import {press, sees} from '../support/account-screens';
import {useAccountSystem} from '../support/account-system';
import {newAccountant} from './accountant';
import {inspect} from './inspect';
import {screensMissing} from './routes';
import {account} from './tour/account';
import {cities} from './tour/cities';
import {entering} from './tour/entering';
import {paying} from './tour/paying';
import {addTown} from './town';

const system = useAccountSystem();
beforeAll(() => addTown(system.rig()));

describe.each(['pt', 'en'])('in %s', language => {
  const words = resources[language];
  const visited = [];

  async function walk(leg, me, page) {
    const faults = [];
    async function look(name, ready) {
      await (ready.waitFor ? ready.first().waitFor() : sees(page, ready));
      // The languages differ in how long their words are, not in their markup.
      const withAxe = language === 'pt';
      faults.push(...(await inspect(page, `${language}-${name}`, {withAxe})));
      visited.push(page.url());
    }
    async function lookAtSheet(name) {
      await look(name, page.getByRole('dialog'));
      await press(page, words.common.close);
    }
    try {
      await leg({page, me, words, look, lookAtSheet, rig: system.rig()});
    } finally {
      expect.soft(faults).toEqual([]);
    }
  }

  test('the way in has no fault', async () => {
    const page = await system.newPage({locale: language});
    await walk(entering, await newAccountant(system.rig()), page);
  });

  test.each(Object.entries({paying, cities, account}))(
    'the screens of %s have no fault',
    async (_, leg) => {
      const me = await newAccountant(system.rig());
      const page = await system.signIn(me);
      await press(page, 'Ajustes');
      const choice = words.settings.language[language];
      await page.getByRole('radio', {name: choice}).click();
      await press(page, words.common.back);
      await walk(leg, me, page);
    },
  );

  test('the tour left out no screen of the navigators', () => {
    expect(screensMissing([])).toEqual(
      expect.arrayContaining(['Welcome', 'Home', 'Slip', 'CityCharter']),
    );
    expect(screensMissing(visited)).toEqual([]);
  });
});
