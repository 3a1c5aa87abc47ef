/** Text by key. Reading a value that cannot be decrypted rejects. */
export interface TextStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, text: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface SealedStorage extends TextStorage {
  keys(): Promise<string[]>;
  /** Destroys the encryption key, then every value. */
  clear(): Promise<void>;
}
