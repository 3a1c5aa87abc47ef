import type {Rig} from '@guiche/server/sync/testing/rig';
import type {Locator, Page} from 'playwright-core';
import type {resources} from '@/i18n/resources';
import type {Accountant} from '../accountant';

/** What each leg of the tour is given. */
export interface Guide {
  page: Page;
  rig: Rig;
  me: Accountant;
  /** The app's texts, in the language of this tour. */
  words: typeof resources.pt;
  /** Inspects the screen, once the given text or element shows. */
  look(name: string, ready: string | RegExp | Locator): Promise<void>;
  /** Inspects the open sheet, and closes it. */
  lookAtSheet(name: string): Promise<void>;
}

/** Presses the first button whose label holds the text. */
export function open(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', {name}).first().click();
}

export function drawnPdf(page: Page): Locator {
  return page.getByRole('document').locator('canvas');
}
