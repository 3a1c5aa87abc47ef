/** The server's origin. Only a development build may use cleartext. */
export function readServerUrl(
  setting: string | undefined,
  development: boolean,
): string {
  const address = (setting ?? '').trim().replace(/\/+$/, '');
  const origin = /^(https?):\/\/[^\s/?#@]+$/.exec(address);
  if (origin && (development || origin[1] === 'https')) return address;
  throw new Error(
    'Set EXPO_PUBLIC_SERVER_URL to an https:// address with no path. Only a development build accepts http://.',
  );
}
