import * as idb from 'idb-keyval';
import type {SealedStorage} from './storage';

const KEY_NAME = '#key';
const IV_BYTES = 12;

interface Sealed {
  iv: Uint8Array<ArrayBuffer>;
  data: ArrayBuffer;
}

const encode = (text: string) => new TextEncoder().encode(text);

/** The entry's name is authenticated, so values cannot change places. */
function cipherFor(name: string, iv: Sealed['iv']): AesGcmParams {
  return {name: 'AES-GCM', iv, additionalData: encode(name)};
}

/** IndexedDB under AES-GCM, with a key that no script can export. */
export function openSealedDatabase(databaseName: string): SealedStorage {
  const store = idb.createStore(databaseName, 'entries');
  let readingKey: Promise<CryptoKey | undefined> | undefined;

  async function writingKey(): Promise<CryptoKey> {
    let key = await idb.get<CryptoKey>(KEY_NAME, store);
    if (key) return key;
    const fresh = await crypto.subtle.generateKey(
      {name: 'AES-GCM', length: 256},
      false,
      ['encrypt', 'decrypt'],
    );
    // Another tab may have made one meanwhile.
    await idb.update<CryptoKey>(KEY_NAME, old => (key = old ?? fresh), store);
    readingKey = undefined;
    return key ?? fresh;
  }

  let batch:
    {names: string[]; values: Promise<(Sealed | undefined)[]>} | undefined;

  /** Reads asked for together share a transaction: a start makes hundreds. */
  async function read(name: string): Promise<Sealed | undefined> {
    if (!batch) {
      const names: string[] = [];
      const values = Promise.resolve().then(() => {
        batch = undefined;
        return idb.getMany<Sealed>(names, store);
      });
      batch = {names, values};
    }
    const at = batch.names.push(name) - 1;
    return (await batch.values)[at];
  }

  return {
    async getItem(name) {
      const [key, sealed] = await Promise.all([
        (readingKey ??= idb.get<CryptoKey>(KEY_NAME, store)),
        read(name),
      ]);
      if (!sealed) return null;
      if (!key) throw new Error('The storage key is gone');
      const cipher = cipherFor(name, sealed.iv);
      const bytes = await crypto.subtle.decrypt(cipher, key, sealed.data);
      return new TextDecoder().decode(bytes);
    },
    async setItem(name, text) {
      const key = await writingKey();
      const iv = crypto.getRandomValues(new Uint8Array(IV_BYTES));
      const cipher = cipherFor(name, iv);
      const data = await crypto.subtle.encrypt(cipher, key, encode(text));
      await idb.set(name, {iv, data} satisfies Sealed, store);
    },
    removeItem: name => idb.del(name, store),
    async keys() {
      const names = await idb.keys<string>(store);
      return names.filter(name => name !== KEY_NAME);
    },
    async clear() {
      readingKey = undefined;
      await idb.clear(store);
    },
  };
}
