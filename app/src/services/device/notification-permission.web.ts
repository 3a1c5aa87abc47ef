import type {NotificationPermission} from './notification-permission';

const PERMISSIONS = {
  granted: 'granted',
  default: 'askable',
  denied: 'blocked',
} as const;

// Safari on a phone has no Notification outside an installed page.
const isSupported = (): boolean => 'Notification' in window;

export async function readNotificationPermission(): Promise<NotificationPermission> {
  return isSupported() ? PERMISSIONS[Notification.permission] : 'blocked';
}

export async function askNotificationPermission(): Promise<NotificationPermission> {
  if (isSupported()) await Notification.requestPermission();
  return readNotificationPermission();
}

export async function readPushToken(): Promise<string | null> {
  return null;
}

export const openSystemSettings = null;
