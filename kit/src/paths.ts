import {fileURLToPath} from 'node:url';

/**
 * A path inside the guiche package. This file and the built command
 * (cli/dist/guiche.js) both sit two folders below its root.
 */
export function packagePath(relative: string): string {
  return fileURLToPath(new URL(`../../${relative}`, import.meta.url));
}
