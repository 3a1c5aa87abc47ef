import {
  acknowledgeNotifications,
  listNotifications,
} from '@guiche/core/api/sync';
import type {Call} from '../transport';

export const notificationsFacade = (call: Call) => ({
  waiting: () => call(listNotifications, {query: {}}),
  acknowledge: (ids: string[]) => call(acknowledgeNotifications, {body: {ids}}),
});
