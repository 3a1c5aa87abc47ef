import {packagePath} from '@guiche/kit/paths';
import {startServer, type RunningServer} from '@guiche/server/start';
import {
  lastCode,
  newPhone as newTaxpayer,
  PASSWORD,
} from '@guiche/server/sync/testing/phone';
import {startRig, type Rig} from '@guiche/server/sync/testing/rig';
import type {Browser, BrowserContextOptions, Page} from 'playwright-core';
import {afterAll, afterEach, beforeAll} from 'vitest';
import {launchBrowser, newPhone} from './browser';
import {takeOverAccount} from './sign-in';

export const DEBT_NAME = 'IPTU da casa amarela';

interface Credentials {
  cpf: string;
  email: string;
  password: string;
}

/** A server, a platform and a browser for the tests of one file. */
export function useAccountSystem() {
  let rig: Rig;
  let web: RunningServer;
  let browser: Browser;

  beforeAll(async () => {
    [rig, browser] = await Promise.all([startRig(), launchBrowser()]);
    const webFolder = process.env.WEB_FOLDER ?? packagePath('app/dist/web');
    web = await startServer({...rig.server.context.settings, webFolder});
  });
  afterEach(() => Promise.all(browser.contexts().map(one => one.close())));
  afterAll(async () => {
    await browser.close();
    await web.close();
    await rig.close();
  });

  return {
    rig: () => rig,
    newPage: (options?: BrowserContextOptions) =>
      newPhone(browser, web.origin, options),
    mailTo: (email: string) => rig.mailbox.list(email),
    lastCode: (email: string) => lastCode(rig, email),
    /** Linked to a city, with a debt, and bound to some other device. */
    async newCitizen() {
      const citizen = await newTaxpayer(rig);
      await rig.write({debts: [citizen.debt(DEBT_NAME)]});
      await citizen.link();
      return {...citizen, password: PASSWORD};
    },
    /** Takes the account to a new phone, through the screens. */
    async signIn(citizen: Credentials): Promise<Page> {
      const page = await newPhone(browser, web.origin);
      await takeOverAccount(page, citizen, () => lastCode(rig, citizen.email));
      return page;
    },
  };
}
