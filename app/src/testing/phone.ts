function newPhone() {
  const closers: (() => Promise<void>)[] = [];
  return {
    keychain: new Map<string, string>(),
    files: new Map<string, Uint8Array>(),
    clipboard: '',
    /** The URIs given to the share sheet. */
    sharedFiles: [] as string[],
    notifications: {granted: false, canAskAgain: true},
    /** What the citizen answers to the system's question. */
    allowsNotifications: true,
    tray: [] as {title?: string}[],
    /** When each scheduled notification is due, by its id. */
    scheduled: new Map<string, number>(),
    isConnected: true,
    networkListeners: new Set<(state: {isConnected: boolean}) => void>(),
    onClose: (close: () => Promise<void>) => closers.push(close),
    async closeApps(): Promise<void> {
      for (const close of closers.splice(0)) await close();
    },
  };
}

/** The state behind the native modules that Jest replaces. */
export const phone = newPhone();

export function resetPhone(): void {
  Object.assign(phone, newPhone());
}

export function setConnected(isConnected: boolean): void {
  phone.isConnected = isConnected;
  for (const listener of phone.networkListeners) listener({isConnected});
}
