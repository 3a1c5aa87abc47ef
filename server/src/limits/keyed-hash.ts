import {createHmac} from 'node:crypto';
import type {ServerContext} from '../context';

/** For values so few that a plain hash could be reversed by trying them all. */
export function keyedHash(
  {settings}: Pick<ServerContext, 'settings'>,
  ...parts: string[]
): string {
  return createHmac('sha256', settings.secret)
    .update(JSON.stringify(parts))
    .digest('base64url');
}
