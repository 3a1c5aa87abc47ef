const SHA256_IN_BASE64 = /^[A-Za-z0-9+/]{43}=$/;

/** The host that a release build talks to, and the keys it must present. */
function readReleaseServer({serverUrl = '', pins = ''}) {
  const [, host] =
    /^https:\/\/([\w.-]+)(?::\d+)?\/*$/.exec(serverUrl.trim()) ?? [];
  if (!host) {
    throw new Error(
      'Set EXPO_PUBLIC_SERVER_URL to an https:// address with no path, or GUICHE_BUILD=development.',
    );
  }
  const keys = [...new Set(pins.split(/[\s,]+/).filter(Boolean))];
  if (!keys.every(key => SHA256_IN_BASE64.test(key))) {
    throw new Error(
      'GUICHE_PINS takes base64 SHA-256 hashes of public keys, separated by commas.',
    );
  }
  if (keys.length === 1) {
    throw new Error(
      'Add a backup key to GUICHE_PINS: with one pin, losing that key locks every phone out.',
    );
  }
  return {host: host.toLowerCase(), pins: keys};
}

module.exports = {readReleaseServer};
