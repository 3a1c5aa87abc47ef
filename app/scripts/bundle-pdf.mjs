import {mkdir, readFile, writeFile} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import {build} from 'esbuild';

const POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; img-src data: blob:; font-src data:";

/** pdf.js as one script for the browser, and as one page for the WebView. */
export async function bundlePdf({script, page}) {
  await build({
    entryPoints: [fileURLToPath(new URL('pdf-page.mjs', import.meta.url))],
    outfile: fileURLToPath(script),
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['chrome100', 'safari16'],
    logLevel: 'error',
  });
  await mkdir(new URL('.', page), {recursive: true});
  await writeFile(
    page,
    `<!doctype html><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<body style="margin:0"><script>${await readFile(script, 'utf8')}</script>`,
  );
}
