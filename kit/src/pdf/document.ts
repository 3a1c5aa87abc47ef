import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {buffer} from 'node:stream/consumers';
import type {Font} from 'fontkit';

export type PdfDocument = PDFKit.PDFDocument;

const {resolve} = createRequire(import.meta.url);

// Shared by all documents: reading a font's tables costs more than a page.
let fonts: Promise<[Font, Font]> | undefined;

/**
 * Inter without its contextual forms, which would redraw the `x` and `*` of a
 * payment code. They are turned off here because pdfkit remembers no word's
 * layout when it is given features itself.
 */
async function openInter(weight: string): Promise<Font> {
  const {create} = await import('fontkit');
  const file = `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`;
  const font = create(await readFile(resolve(file))) as Font;
  const layout = font.layout.bind(font);
  font.layout = text => layout(text, {calt: false});
  return font;
}

/** An A4 PDF with the embedded fonts `regular` and `bold`. */
export async function renderPdf(
  title: string,
  draw: (pdf: PdfDocument) => void,
): Promise<Buffer> {
  const {default: PDFDocument} = await import('pdfkit');
  fonts ??= Promise.all([openInter('400Regular'), openInter('700Bold')]);
  // pdfkit takes an opened font, though its types name only files.
  const [regular, bold] = (await fonts) as unknown as [string, string];
  const pdf = new PDFDocument({
    size: 'A4',
    margin: 40,
    lang: 'pt-BR',
    font: regular,
    info: {Title: title},
  });
  pdf.registerFont('regular', regular);
  pdf.registerFont('bold', bold);
  draw(pdf);
  pdf.end();
  return buffer(pdf);
}
