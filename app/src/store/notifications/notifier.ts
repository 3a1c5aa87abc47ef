import type {Notification} from '@guiche/core/api/sync';
import {WANTED_BY} from '@guiche/core/notifications/wanted';
import {alertOf} from '@/services/notifications/alert';
import * as tray from '@/services/notifications/tray';
import {selectPrefs} from '../account/selectors';
import {selectPhase} from '../session/selectors';
import type {AppStore, RootState} from '../types';
import {planReminders} from './plan';
import {notificationShown, remindersScheduled, timePassed} from './slice';

export interface Notifier {
  announce(notification: Notification): Promise<void>;
  /** Makes the phone's scheduled reminders match the cached debts. */
  reschedule(): Promise<void>;
}

function isNews(state: RootState, notification: Notification): boolean {
  const {id, kind, recordIds} = notification;
  const {shownIds, reminded} = state.notifications;
  if (shownIds.includes(id)) return false;
  if (selectPrefs(state)?.[WANTED_BY[kind]] === false) return false;
  return kind !== 'due_soon' || recordIds.some(debt => !(debt in reminded));
}

export function createNotifier({dispatch, getState}: AppStore): Notifier {
  const isBound = (): boolean => selectPhase(getState()) === 'bound';
  const now = (): number => Date.now() + getState().clock.offsetMs;
  let queue: Promise<unknown> = Promise.resolve();

  /** One task at a time, so that two cannot both find an alert unshown. */
  function inTurn(task: () => Promise<void>): Promise<void> {
    const done = queue.then(async () => {
      if (!isBound()) return;
      dispatch(timePassed(now()));
      await task();
      // A wipe meanwhile may have run before the system had the alert.
      if (!isBound()) await tray.cancelAllAlerts();
    });
    queue = done.catch(() => {});
    return done;
  }

  async function reschedule(): Promise<void> {
    const {notifications, clock} = getState();
    const before = notifications.scheduled;
    const plan = planReminders(getState(), now()).slice(0, tray.MOST_SCHEDULED);
    if (JSON.stringify(plan) === JSON.stringify(before)) return;
    for (const {id} of before) {
      if (!plan.some(kept => kept.id === id)) {
        await tray.cancelScheduledAlert(id);
      }
    }
    for (const reminder of plan) {
      const alert = alertOf({...reminder, kind: 'due_soon'});
      await tray.scheduleAlert(alert, reminder.at - clock.offsetMs);
    }
    if (isBound()) dispatch(remindersScheduled(plan));
  }

  async function announce(notification: Notification): Promise<void> {
    if (!isNews(getState(), notification)) return;
    await tray.showAlert(alertOf(notification));
    if (!isBound()) return;
    dispatch(notificationShown(notification));
    if (notification.kind === 'due_soon') await reschedule();
    await dispatch((_, __, {flush}) => flush());
  }

  return {
    announce: notification => inTurn(() => announce(notification)),
    reschedule: () => inTurn(reschedule),
  };
}
