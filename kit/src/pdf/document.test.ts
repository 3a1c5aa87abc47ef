import {execFileSync} from 'node:child_process';
import {expect, test} from 'vitest';
import {renderPdf} from './document';

async function readBack(text: string): Promise<string> {
  const input = await renderPdf('Teste', pdf => void pdf.text(text));
  return execFileSync('pdftotext', ['-', '-'], {input}).toString().trim();
}

test('a document is unmarked by those that shared its font before', async () => {
  // Embedding "Ú" and "ẽ" opens the glyphs of "U" and "e" with no character.
  expect(await readBack('Úẽ')).toBe('Úẽ');
  expect(await readBack('Use 3x4 ***')).toBe('Use 3x4 ***');
});
