import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
} from 'expo-crypto';
import {
  isFirstRow,
  readLongValue,
  removeLongValue,
  writeLongValue,
} from './long-values';
import {secureStorage} from './secure-storage';
import type {SealedStorage} from './storage';

const KEY_NAME = 'cache-key';
const PREFIX = 'sealed/';

const encode = (text: string) => new TextEncoder().encode(text);

/** On Android, `fromCombined` takes bytes only, whatever its type says. */
function bytesOf(base64: string): Uint8Array {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let at = 0; at < binary.length; at++) bytes[at] = binary.charCodeAt(at);
  return bytes;
}

async function loadOrCreateKey(): Promise<AESEncryptionKey> {
  const stored = await secureStorage.getItem(KEY_NAME);
  if (stored) return AESEncryptionKey.import(stored, 'hex');
  const key = await AESEncryptionKey.generate();
  await secureStorage.setItem(KEY_NAME, await key.encoded('hex'));
  return key;
}

/** AsyncStorage under AES-GCM, with the key in the phone's secure storage. */
export function openSealedStorage(): SealedStorage {
  let key: Promise<AESEncryptionKey> | undefined;
  const currentKey = () => (key ??= loadOrCreateKey());

  async function storedNames(): Promise<string[]> {
    const names = await AsyncStorage.getAllKeys();
    return names.filter(name => name.startsWith(PREFIX));
  }

  return {
    async getItem(name) {
      const stored = await readLongValue(PREFIX + name);
      if (stored === null) return null;
      const bytes = await aesDecryptAsync(
        AESSealedData.fromCombined(bytesOf(stored)),
        await currentKey(),
        {additionalData: encode(name)},
      );
      return new TextDecoder().decode(bytes);
    },
    async setItem(name, text) {
      const sealed = await aesEncryptAsync(encode(text), await currentKey(), {
        additionalData: encode(name),
      });
      await writeLongValue(PREFIX + name, await sealed.combined('base64'));
    },
    removeItem: name => removeLongValue(PREFIX + name),
    async keys() {
      return (await storedNames())
        .filter(isFirstRow)
        .map(name => name.slice(PREFIX.length));
    },
    async clear() {
      key = undefined;
      await secureStorage.removeItem(KEY_NAME);
      await AsyncStorage.multiRemove(await storedNames());
    },
  };
}
