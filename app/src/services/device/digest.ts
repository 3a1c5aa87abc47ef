import {CryptoDigestAlgorithm, digest} from 'expo-crypto';

export async function sha256Of(bytes: Uint8Array): Promise<string> {
  const hash = await digest(
    CryptoDigestAlgorithm.SHA256,
    new Uint8Array(bytes),
  );
  return Array.from(new Uint8Array(hash), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}
