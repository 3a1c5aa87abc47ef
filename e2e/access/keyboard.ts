import type {Locator, Page} from 'playwright-core';
import {PNG} from 'pngjs';

const MOST_STOPS = 30;
const LEAST_CONTRAST = 3;
/** A ring two pixels thick around the smallest button. */
const LEAST_PIXELS = 250;
/** A field's ring lies around its box, outside the input itself. */
const MARGIN = 8;

export function hasFocus(element: Locator): Promise<boolean> {
  return element.evaluate(one => one.matches(':focus'));
}

function luminance({data}: PNG, pixel: number): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, channel) => {
    const level = data[pixel * 4 + channel]! / 255;
    return sum + weight * ((level + 0.055) / 1.055) ** 2.4;
  }, 0.05);
}

/** Compares pictures of the focused control with and without the focus. */
export async function showsFocus(page: Page): Promise<boolean> {
  const control = (await page.locator(':focus').elementHandle())!;
  const {x, y, width, height} = (await control.boundingBox())!;
  const clip = {
    ...{x: x - MARGIN, y: y - MARGIN},
    ...{width: width + 2 * MARGIN, height: height + 2 * MARGIN},
  };
  const focused = PNG.sync.read(await page.screenshot({clip}));
  await control.evaluate(one => one.blur());
  const blurred = PNG.sync.read(await page.screenshot({clip}));
  await control.focus();
  let changed = 0;
  for (let pixel = 0; pixel < focused.width * focused.height; pixel++) {
    const ratio = luminance(focused, pixel) / luminance(blurred, pixel);
    if (Math.max(ratio, 1 / ratio) >= LEAST_CONTRAST) changed++;
  }
  return changed >= LEAST_PIXELS;
}

/** Presses Tab, or another key, until the target has the focus. */
export async function tabTo(target: Locator, key = 'Tab'): Promise<void> {
  await target.waitFor();
  for (let stops = 0; !(await hasFocus(target)); stops++) {
    if (stops === MOST_STOPS) throw new Error(`${key} misses ${target}`);
    await target.page().keyboard.press(key);
  }
}
