import {readFileSync} from 'node:fs';
import type {Page} from 'playwright-core';

// Runs in the page, so it is read as text: the test runner would rewrite it.
const PROBE = readFileSync(new URL('layout-probe.js', import.meta.url), 'utf8');

/** Text that is cut off, overlapping or broken mid-word, and controls out of reach. */
export function layoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(`(${PROBE.trim().replace(/;$/, '')})()`);
}

// Frames alone are not enough: React may be drawing, in slices, between them.
const SETTLE = `(async () => {
  const frame = () => new Promise(requestAnimationFrame);
  const idle = () => scheduler.postTask(() => {}, {priority: 'background'});
  const state = () => document.body.innerHTML.length;
  for (let calm = 0; calm < 3; ) {
    const before = state();
    await frame();
    await idle();
    calm = before === state() ? calm + 1 : 0;
  }
})()`;

export interface Display {
  width: number;
  height: number;
  textPercent: number;
  colorScheme: 'light' | 'dark';
}

/** Returns once the page has stopped changing, as a list does after its last batch. */
export async function showOn(page: Page, display: Display): Promise<void> {
  const {width, height, textPercent, colorScheme} = display;
  await page.setViewportSize({width, height});
  await page.emulateMedia({colorScheme});
  await page.evaluate(
    `document.documentElement.style.fontSize = '${textPercent}%'; ${SETTLE}`,
  );
}
