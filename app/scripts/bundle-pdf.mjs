import {mkdir, readFile, writeFile} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import {gzipSync} from 'node:zlib';
import {build} from 'esbuild';

/** pdf.js as one script: plain for the browser, and gzipped for the WebView. */
export async function bundlePdf({script, packed}) {
  await build({
    entryPoints: [fileURLToPath(new URL('pdf-page.mjs', import.meta.url))],
    outfile: fileURLToPath(script),
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['chrome100', 'safari16'],
    logLevel: 'error',
  });
  await mkdir(new URL('.', packed), {recursive: true});
  await writeFile(packed, gzipSync(await readFile(script), {level: 9}));
}
