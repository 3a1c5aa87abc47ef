import {showToast} from '@/components/molecules/toast';
import {readNotificationPermission} from '../device/notification-permission';
import {wordsOf, type Alert} from './alert';

/** A closed page runs nothing, so due dates come from the server alone. */
export const MOST_SCHEDULED = 0;

const shown = new Set<Notification>();
let openAlert: ((alert: Alert) => void) | undefined;

function showInBrowser(alert: Alert): void {
  const {title, body} = wordsOf(alert);
  const notification = new Notification(title, {body, tag: alert.id});
  shown.add(notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    openAlert?.(alert);
  };
}

export async function showAlert(alert: Alert): Promise<void> {
  const {title} = wordsOf(alert);
  const allowed = (await readNotificationPermission()) === 'granted';
  if (!allowed) return showToast(title);
  try {
    showInBrowser(alert);
  } catch {
    // Chrome on Android grants the permission, yet refuses the constructor.
    showToast(title);
  }
}

export async function scheduleAlert(): Promise<void> {}

export async function cancelScheduledAlert(): Promise<void> {}

export async function cancelAllAlerts(): Promise<void> {
  shown.forEach(notification => notification.close());
  shown.clear();
}

export function onAlertTapped(open: (alert: Alert) => void): void {
  openAlert = open;
}
