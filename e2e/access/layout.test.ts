import {afterAll, beforeAll, expect, test} from 'vitest';
import {launchBrowser, SMALL_PHONE} from '../support/browser';
import {layoutFaults} from './layout';

let browser, page;
beforeAll(async () => {
  browser = await launchBrowser();
  page = await browser.newPage({viewport: SMALL_PHONE});
});
afterAll(() => browser.close());

async function faultsOf(body) {
  await page.setContent(
    `<!doctype html><body style="font: 32px/40px sans-serif">${body}`,
  );
  return layoutFaults(page);
}

const box = (style, content = 'Pagar guia') =>
  `<div style="${style}">${content}</div>`;
const BUTTON = '<button>Pagar</button>';
const GAP = box('height: 900px', '');

test.each([
  ['cut off', 'by its box', box('height: 20px; overflow: hidden')],
  ['cut off', 'by the screen', box('margin-left: 250px; white-space: nowrap')],
  [
    'cut off',
    'by an ellipsis',
    box(
      'width: 90px; white-space: nowrap; overflow: hidden; text-overflow: ellipsis',
    ),
  ],
  ['cut off', 'by its card', box('width: 40px; border-radius: 8px')],
  ['cut off', 'in a field', '<input placeholder="Nome da cidade" size="3">'],
  [
    'broken mid-word',
    'in a column',
    box('width: 50px; overflow-wrap: anywhere'),
  ],
  ['overlapping', 'its neighbour', box('height: 8px') + box('')],
  [
    'out of reach',
    'under a bar',
    BUTTON + box('position: fixed; inset: 0', ''),
  ],
  [
    'out of reach',
    'where nothing scrolls',
    box('height: 300px; overflow: hidden', GAP + BUTTON),
  ],
  [
    'only 100 px',
    'of body',
    box('height: 100px; overflow: auto', GAP + BUTTON),
  ],
])('the check finds "%s" %s', async (fault, _, body) => {
  expect(await faultsOf(body)).toContainEqual(expect.stringContaining(fault));
});

test('text that wraps and a control that is scrolled to are no fault', async () => {
  const words = 'Pague a guia com Pix, sem fila e sem papel';
  const body = box('height: 400px; overflow: auto', words + GAP + BUTTON);
  expect(await faultsOf(body)).toEqual([]);
});
