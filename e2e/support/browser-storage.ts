import type {Page} from 'playwright-core';

export interface BrowserStorage {
  /** The IndexedDB entries' names, as `database/key`. */
  entries: string[];
  /** Everything that is stored, as bytes read without any key. */
  raw: string;
  /** The entries, opened with the keys that the browser still holds. */
  decrypted: string;
  keysAreExtractable: boolean;
}

// Runs in the page, so it is text: the test runner would rewrite a function.
const READ_STORAGE = `(async () => {
  const done = request => new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
  const textOf = bytes => new TextDecoder().decode(bytes);
  const readable = (_, value) =>
    value instanceof ArrayBuffer || ArrayBuffer.isView(value) ? textOf(value) : value;
  const found = {entries: [], decrypted: '', keysAreExtractable: false};
  const raw = [{...localStorage}, {...sessionStorage}, document.cookie, await caches.keys(), history.state];
  for (const {name} of await indexedDB.databases()) {
    const database = await done(indexedDB.open(name));
    for (const storeName of database.objectStoreNames) {
      const store = database.transaction(storeName).objectStore(storeName);
      const [names, values] = await Promise.all([done(store.getAllKeys()), done(store.getAll())]);
      const key = values.find(value => value instanceof CryptoKey);
      found.keysAreExtractable ||= key?.extractable ?? false;
      found.entries.push(...names.map(entry => name + '/' + entry));
      raw.push(names, values);
      for (const [at, {iv, data}] of values.entries()) {
        if (!data) continue;
        const additionalData = new TextEncoder().encode(names[at]);
        found.decrypted += textOf(await crypto.subtle.decrypt({name: 'AES-GCM', iv, additionalData}, key, data));
      }
    }
    database.close();
  }
  return {...found, raw: JSON.stringify(raw, readable)};
})()`;

export function storageOf(page: Page): Promise<BrowserStorage> {
  return page.evaluate(READ_STORAGE);
}
