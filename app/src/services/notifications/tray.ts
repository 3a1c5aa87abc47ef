import notifee, {
  AndroidImportance,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {wordsOf, type Alert} from './alert';

/** iOS keeps at most 64 scheduled notifications for an app. */
export const MOST_SCHEDULED: number = 60;

async function notificationOf(alert: Alert): Promise<Notification> {
  const {channel, title, body} = wordsOf(alert);
  const channelId = alert.kind;
  await notifee.createChannel({
    id: channelId,
    name: channel,
    importance: AndroidImportance.HIGH,
  });
  return {
    ...{id: alert.id, title, body, data: {...alert}},
    android: {
      channelId,
      // The expo-notifications plugin writes this drawable.
      smallIcon: 'notification_icon',
      pressAction: {id: 'default'},
    },
  };
}

export async function showAlert(alert: Alert): Promise<void> {
  await notifee.displayNotification(await notificationOf(alert));
}

/** Replaces one scheduled with the same id. The time is the phone's. */
export async function scheduleAlert(
  alert: Alert,
  timestamp: number,
): Promise<void> {
  await notifee.createTriggerNotification(await notificationOf(alert), {
    type: TriggerType.TIMESTAMP,
    timestamp,
  });
}

export function cancelScheduledAlert(id: string): Promise<void> {
  return notifee.cancelTriggerNotification(id);
}

/** Both those on show and those scheduled. */
export function cancelAllAlerts(): Promise<void> {
  return notifee.cancelAllNotifications();
}

/** Call once, as the app loads: the system may start it just to report a tap. */
export function onAlertTapped(open: (alert: Alert) => void): void {
  function tapped(notification?: Notification): void {
    if (notification?.data) open(notification.data as unknown as Alert);
  }
  async function onEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) tapped(detail.notification);
  }
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
  // iOS reports the tap that started the app as an ordinary event.
  if (Platform.OS !== 'android') return;
  void notifee.getInitialNotification().then(one => tapped(one?.notification));
}
