import {readFile, realpath, stat} from 'node:fs/promises';
import {dirname, join, resolve, sep} from 'node:path';
import {MAX_FILE_BYTES} from '../../register/records';
import {quote, Unreadable} from '../problems';

/** Citizens can download it, so a record may not reach outside its folder. */
export async function readAttachment(
  listPath: string,
  path: unknown,
): Promise<Buffer> {
  const refuse = (why: string): never => {
    throw new Unreadable(`${quote(path)} ${why}.`, 'path');
  };
  if (typeof path !== 'string') return refuse('is not a path');
  const folder = await realpath(dirname(listPath));
  const target = await realpath(
    resolve(folder, path.replaceAll('\\', '/')),
  ).catch(() => refuse('was not found'));
  if (!target.startsWith(join(folder, sep))) {
    refuse('is outside the folder of the JSON Lines file');
  }
  const found = await stat(target);
  if (!found.isFile() || found.size === 0) refuse('is empty or not a file');
  if (found.size > MAX_FILE_BYTES) {
    refuse(`is larger than ${MAX_FILE_BYTES / 2 ** 20} MB`);
  }
  return readFile(target).catch(() => refuse('cannot be read'));
}
