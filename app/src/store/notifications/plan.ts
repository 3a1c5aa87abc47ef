import {addDays} from '@guiche/core/dates/day';
import {alertDayOf} from '@guiche/core/notifications/due-alert';
import {selectPrefs} from '../account/selectors';
import {selectToday} from '../clock/selectors';
import {selectRecords} from '../records/selectors';
import type {RootState} from '../types';
import type {Reminder} from './slice';

// Morning in all of Brazil's zones, and an hour after the server's own alert.
const TIME_OF_DAY = 'T13:00:00Z';

/** One for each city and due date, soonest first. The server covers missed days. */
export function planReminders(state: RootState, now: number): Reminder[] {
  const prefs = selectPrefs(state);
  if (!prefs?.notifyDebts) return [];
  const {alertLeadDays} = prefs;
  const plan = new Map<string, Reminder>();
  for (const debt of selectRecords(state, 'debts')) {
    const {municipalityId, dueDate} = debt;
    if (debt.id in state.notifications.reminded) continue;
    const today = selectToday(state, municipalityId);
    const day = alertDayOf(debt, alertLeadDays, today);
    if (!day || day !== addDays(dueDate, -alertLeadDays)) continue;
    const at = Date.parse(day + TIME_OF_DAY);
    if (at <= now) continue;
    const id = `due-${municipalityId}-${dueDate}`;
    const reminder = plan.get(id) ?? {id, municipalityId, recordIds: [], at};
    reminder.recordIds.push(debt.id);
    plan.set(id, reminder);
  }
  return [...plan.values()].sort((a, b) => a.at - b.at);
}
