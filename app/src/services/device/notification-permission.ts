import {
  getDevicePushTokenAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-notifications';
import {Linking} from 'react-native';

/** `blocked` can be undone only in the system's settings. */
export type NotificationPermission = 'granted' | 'askable' | 'blocked';

function permissionOf(status: {
  granted: boolean;
  canAskAgain: boolean;
}): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'askable' : 'blocked';
}

export function readNotificationPermission(): Promise<NotificationPermission> {
  return getPermissionsAsync().then(permissionOf);
}

export function askNotificationPermission(): Promise<NotificationPermission> {
  return requestPermissionsAsync().then(permissionOf);
}

/** Null where the system has no push service, as on Android without Firebase. */
export function readPushToken(): Promise<string | null> {
  return getDevicePushTokenAsync().then(
    ({data}) => String(data),
    () => null,
  );
}

/** Null where the app cannot open them. */
export const openSystemSettings: (() => Promise<void>) | null = () =>
  Linking.openSettings();
