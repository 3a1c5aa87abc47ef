import type {Page} from 'playwright-core';
import {accessibilityFaults, screenshot, SMALL_PHONE} from '../support/browser';
import {layoutFaults, showOn, type Display} from './layout';

const LARGE: Display = {...SMALL_PHONE, textPercent: 200, colorScheme: 'light'};
/** Tall enough for a list to draw rows that a phone would scroll to. */
const UNROLLED: Display = {...LARGE, height: 2400};
const USUAL: Display = {...UNROLLED, textPercent: 100};

type Check = (page: Page) => Promise<string[]>;
const keyboardScrolls: Check = page =>
  accessibilityFaults(page, ['scrollable-region-focusable']);

// The page is left in the last, so the tour itself is walked with large text.
const VIEWS: Record<string, {on: Display; axe?: Check; layout?: Check}> = {
  dark: {on: {...USUAL, colorScheme: 'dark'}, axe: accessibilityFaults},
  light: {on: USUAL, axe: accessibilityFaults},
  unrolled: {on: UNROLLED, layout: layoutFaults},
  large: {on: LARGE, layout: layoutFaults, axe: keyboardScrolls},
};

/** Every fault of what is on screen. PICTURES=1 also saves each view. */
export async function inspect(
  page: Page,
  name: string,
  {withAxe = true} = {},
): Promise<string[]> {
  const faults: string[] = [];
  const {PICTURES} = process.env;
  for (const [view, {on, axe, layout}] of Object.entries(VIEWS)) {
    const checks = [layout, withAxe && axe].filter(check => !!check);
    if (checks.length === 0 && !PICTURES) continue;
    await showOn(page, on);
    if (PICTURES) await screenshot(page, `access/${view}/${name}`);
    for (const check of checks) {
      const found = await check(page);
      faults.push(...found.map(fault => `${name}, ${view}, ${fault}`));
    }
  }
  return faults;
}
