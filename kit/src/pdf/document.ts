import {createRequire} from 'node:module';
import {buffer} from 'node:stream/consumers';

export type PdfDocument = PDFKit.PDFDocument;

const {resolve} = createRequire(import.meta.url);
const INTER = '@expo-google-fonts/inter';

/** An A4 PDF with the embedded fonts `regular` and `bold`. */
export async function renderPdf(
  title: string,
  draw: (pdf: PdfDocument) => void,
): Promise<Buffer> {
  const {default: PDFDocument} = await import('pdfkit');
  const regular = resolve(`${INTER}/400Regular/Inter_400Regular.ttf`);
  const pdf = new PDFDocument({
    size: 'A4',
    margin: 40,
    lang: 'pt-BR',
    font: regular,
    info: {Title: title},
  });
  pdf.registerFont('regular', regular);
  pdf.registerFont('bold', resolve(`${INTER}/700Bold/Inter_700Bold.ttf`));
  draw(pdf);
  pdf.end();
  return buffer(pdf);
}
