import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {brotliCompressSync, constants, gzipSync} from 'node:zlib';

export function compressWebFiles(folder: string): void {
  const names = readdirSync(folder, {recursive: true, encoding: 'utf8'});
  for (const name of names.filter(name => /\.(m?js|html|ttf)$/.test(name))) {
    const path = join(folder, name);
    const content = readFileSync(path);
    const params = {[constants.BROTLI_PARAM_QUALITY]: 9};
    writeFileSync(`${path}.gz`, gzipSync(content));
    writeFileSync(`${path}.br`, brotliCompressSync(content, {params}));
  }
}
