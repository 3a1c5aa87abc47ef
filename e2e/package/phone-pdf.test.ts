import {readFile} from 'node:fs/promises';
import {packagePath} from '@guiche/kit/paths';
import {renderPdf} from '@guiche/kit/pdf/document';
import {afterAll, expect, test} from 'vitest';
import {
  scriptToDraw,
  viewerPage,
} from '../../app/src/components/organisms/pdf/viewer-page';
import {launchBrowser, PHONE} from '../support/browser';

const browser = await launchBrowser();
afterAll(() => browser.close());

const DARK_PIXELS = `(canvas => canvas.getContext('2d')
  .getImageData(0, 0, canvas.width, canvas.height).data
  .filter(level => level < 100).length)(document.querySelector('canvas'))`;

/** Does what the phone's WebView does, with no network. */
async function openInViewer(pdf: Uint8Array) {
  const page = await browser.newPage({viewport: PHONE, offline: true});
  const packed = packagePath('app/src/generated/pdf.bin');
  await page.setContent(viewerPage(await readFile(packed, 'base64')));
  const outcome = await page.evaluate(`new Promise(postMessage => {
    window.ReactNativeWebView = {postMessage};
    ${scriptToDraw(pdf)}
  })`);
  return {page, outcome};
}

test("the phone's viewer unpacks itself and draws a PDF", async () => {
  const pdf = await renderPdf('Certidão', sheet =>
    sheet.font('regular').text('Certidão fictícia'),
  );
  const {page, outcome} = await openInViewer(pdf);
  expect(outcome).toBe('drawn');
  expect(await page.getByRole('img').getAttribute('aria-label')).toBe(
    'Certidão fictícia',
  );
  expect(await page.evaluate(DARK_PIXELS)).toBeGreaterThan(1000);
});

test("the phone's viewer says when it cannot draw", async () => {
  const {outcome} = await openInViewer(Buffer.from('not a PDF'));
  expect(outcome).toBe('failed');
});
