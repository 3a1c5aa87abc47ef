import {phone} from '../phone';

export const secureStore = {
  getItemAsync: async (key: string) => phone.keychain.get(key) ?? null,
  setItemAsync: async (key: string, text: string) =>
    void phone.keychain.set(key, text),
  deleteItemAsync: async (key: string) => void phone.keychain.delete(key),
};

export const clipboard = {
  async setStringAsync(text: string): Promise<boolean> {
    phone.clipboard = text;
    return true;
  },
};

export const sharing = {
  shareAsync: async (uri: string) => void phone.sharedFiles.push(uri),
};

export const network = {
  getNetworkStateAsync: async () => ({isConnected: phone.isConnected}),
  addNetworkStateListener(listener: (state: {isConnected: boolean}) => void) {
    phone.networkListeners.add(listener);
    return {remove: () => phone.networkListeners.delete(listener)};
  },
};

export const notifications = {
  getPermissionsAsync: async () => phone.notifications,
  requestPermissionsAsync: async () =>
    (phone.notifications = {
      granted: phone.allowsNotifications,
      canAskAgain: false,
    }),
  getDevicePushTokenAsync: async () => ({data: 'push-token'}),
};
