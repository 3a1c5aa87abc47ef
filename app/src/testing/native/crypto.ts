import * as crypto from 'node:crypto';

// expo-crypto's own mock is empty, so this one does real AES-GCM.

const IV_BYTES = 12;
const TAG_BYTES = 16;

interface Options {
  additionalData: Uint8Array;
}

export const randomUUID = crypto.randomUUID;

export class AESEncryptionKey {
  constructor(readonly bytes: Buffer) {}

  static generate = async () => new AESEncryptionKey(crypto.randomBytes(32));
  static import = async (text: string, encoding: 'hex') =>
    new AESEncryptionKey(Buffer.from(text, encoding));

  encoded = async (encoding: 'hex') => this.bytes.toString(encoding);
}

export class AESSealedData {
  constructor(readonly bytes: Buffer) {}

  static fromCombined = (bytes: Uint8Array) =>
    new AESSealedData(Buffer.from(bytes));

  combined = async (encoding: 'base64') => this.bytes.toString(encoding);
}

export async function aesEncryptAsync(
  plain: Uint8Array,
  key: AESEncryptionKey,
  {additionalData}: Options,
): Promise<AESSealedData> {
  const iv = crypto.randomBytes(IV_BYTES);
  const cipher = crypto.createCipheriv('aes-256-gcm', key.bytes, iv);
  cipher.setAAD(additionalData);
  const parts = [iv, cipher.update(plain), cipher.final(), cipher.getAuthTag()];
  return new AESSealedData(Buffer.concat(parts));
}

export async function aesDecryptAsync(
  {bytes}: AESSealedData,
  key: AESEncryptionKey,
  {additionalData}: Options,
): Promise<Uint8Array> {
  const iv = bytes.subarray(0, IV_BYTES);
  const cipher = crypto.createDecipheriv('aes-256-gcm', key.bytes, iv);
  cipher.setAAD(additionalData).setAuthTag(bytes.subarray(-TAG_BYTES));
  const plain = cipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES));
  return new Uint8Array(Buffer.concat([plain, cipher.final()]));
}

export const CryptoDigestAlgorithm = {SHA256: 'SHA-256'};

export const digest = (algorithm: string, bytes: Uint8Array<ArrayBuffer>) =>
  crypto.webcrypto.subtle.digest(algorithm, bytes);
