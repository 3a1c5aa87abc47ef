import type {Notification, TimestampTrigger} from '@notifee/react-native';
import {phone} from '../phone';

export const AndroidImportance = {HIGH: 4};
export const EventType = {PRESS: 1};
export const TriggerType = {TIMESTAMP: 0};

export default {
  createChannel: async ({id}: {id: string}) => id,
  displayNotification: async (one: Notification) => void phone.tray.push(one),
  createTriggerNotification: async (
    {id = ''}: Notification,
    {timestamp}: TimestampTrigger,
  ) => void phone.scheduled.set(id, timestamp),
  cancelTriggerNotification: async (id: string) =>
    void phone.scheduled.delete(id),
  async cancelAllNotifications(): Promise<void> {
    phone.tray.length = 0;
    phone.scheduled.clear();
  },
  onForegroundEvent() {},
  onBackgroundEvent() {},
  getInitialNotification: async () => null,
};
