import {BlockList, isIP} from 'node:net';
import {SetupError} from '../config/setup-error';

const loopback = new BlockList();
loopback.addSubnet('127.0.0.0', 8);
loopback.addAddress('::1', 'ipv6');

export function isLoopback(host: string): boolean {
  const bare = host.replace(/^\[|\]$/g, '').toLowerCase();
  const family = isIP(bare);
  if (family === 0) return bare === 'localhost';
  return loopback.check(bare, family === 6 ? 'ipv6' : 'ipv4');
}

/** Refuses an address that would carry cleartext off this machine. */
export function requireHttps(address: string, setting: string): URL {
  const url = URL.parse(address);
  if (url?.protocol === 'https:') return url;
  if (url?.protocol === 'http:' && isLoopback(url.hostname)) return url;
  throw new SetupError(
    `Set ${setting} to an https:// address. Cleartext is allowed only on loopback.`,
  );
}
