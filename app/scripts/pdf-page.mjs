// Runs in the phone's WebView and in the browser, bundled by bundle-pdf.mjs.
/* global devicePixelRatio, document, IntersectionObserver */
import {getDocument} from 'pdfjs-dist/legacy/build/pdf.mjs';
import * as worker from 'pdfjs-dist/legacy/build/pdf.worker.mjs';

// A page made from a string cannot start a worker, so it runs in this thread.
globalThis.pdfjsWorker = worker;

const ZOOM_ROOM = 2;
const MOST_PIXELS = 1600;

async function addSheet(box, page) {
  const sharp = (box.clientWidth || MOST_PIXELS) * devicePixelRatio * ZOOM_ROOM;
  const scale =
    Math.min(sharp, MOST_PIXELS) / page.getViewport({scale: 1}).width;
  const viewport = page.getViewport({scale});
  const {items} = await page.getTextContent();
  const text = items.map(item => item.str).join(' ');
  const sheet = box.appendChild(document.createElement('div'));
  sheet.setAttribute('role', 'img');
  sheet.setAttribute('aria-label', text.trim() || String(page.pageNumber));
  sheet.style.aspectRatio = `${viewport.width} / ${viewport.height}`;
  sheet.style.flex = 'none';
  const paint = () => {
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    canvas.style.cssText = 'display:block;width:100%';
    sheet.replaceChildren(canvas);
    return page.render({canvas, viewport}).promise;
  };
  return {sheet, paint};
}

/** Only pages in view hold a canvas, so a long document fits in memory. */
function paintInView({sheet, paint}) {
  new IntersectionObserver(entries => {
    if (entries.at(-1).isIntersecting) paint();
    else sheet.replaceChildren();
  }).observe(sheet);
}

/** Resolves once the first page is painted, with a function that frees it all. */
globalThis.drawPdf = async (box, data) => {
  // Its decoder is not bundled, and pdf.js would show such a scan as a blank
  // page, which a citizen could then sign.
  if (new TextDecoder('latin1').decode(data).includes('/JPXDecode')) {
    throw new Error('JPEG 2000 images cannot be drawn');
  }
  const task = getDocument({data, isEvalSupported: false, useWasm: false});
  const pdf = await task.promise;
  for (let number = 1; number <= pdf.numPages; number++) {
    const sheet = await addSheet(box, await pdf.getPage(number));
    if (number === 1) await sheet.paint();
    else paintInView(sheet);
  }
  return () => task.destroy();
};
