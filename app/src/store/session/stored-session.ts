import AsyncStorage from '@react-native-async-storage/async-storage';
import {secureStorage} from '@/services/device/secure-storage';
import type {Session} from './slice';

const SESSION_KEY = 'session';
// The iOS keychain outlives an uninstall; this mark does not.
const INSTALL_MARK = 'installed';

export interface StoredSession extends Session {
  /** Set while a wipe runs, so that one cut short is finished at start. */
  wiping?: boolean;
}

let saving: Promise<unknown> = Promise.resolve();

/** Null on a first run, or when the secure storage lost the session. */
export async function readSession(): Promise<StoredSession | null> {
  try {
    const [installed, stored] = await Promise.all([
      AsyncStorage.getItem(INSTALL_MARK),
      secureStorage.getItem(SESSION_KEY),
    ]);
    return installed && stored ? JSON.parse(stored) : null;
  } catch {
    return null;
  }
}

/** A session that cannot be saved lasts until the app is closed. */
export async function saveSession(session: StoredSession): Promise<void> {
  // The deletion protocol is shown once, and kept only in the e-mail.
  const {receipt, ...kept} = session;
  const phase = receipt ? 'signedOut' : session.phase;
  saving = saving
    .then(async () => {
      const text = JSON.stringify({...kept, phase});
      await secureStorage.setItem(SESSION_KEY, text);
      await AsyncStorage.setItem(INSTALL_MARK, 'yes');
    })
    .catch(() => secureStorage.removeItem(SESSION_KEY))
    .catch(() => {});
  await saving;
}
