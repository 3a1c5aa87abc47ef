import * as SecureStore from 'expo-secure-store';
import type {TextStorage} from './storage';

// Never in a backup, and readable by a background fetch on a locked phone.
const options = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secureStorage: TextStorage = {
  getItem: key => SecureStore.getItemAsync(key, options),
  setItem: (key, text) => SecureStore.setItemAsync(key, text, options),
  removeItem: key => SecureStore.deleteItemAsync(key, options),
};
